import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { REPOSITORY } from '../../../dev/expo';

const FOLDER = path.join(REPOSITORY, 'docs', 'pictures');
const GAP = 24;

/** Sets screenshots side by side, at the height of the first, in docs/pictures/<name>.png. */
export async function savePicture(name: string, screenshots: Buffer[]) {
  const { height } = await sharp(screenshots[0]).metadata();
  const layers = [];
  let left = GAP;
  for (const screenshot of screenshots) {
    const { data, info } = await sharp(screenshot)
      .resize({ height })
      .toBuffer({ resolveWithObject: true });
    layers.push({ input: data, left, top: GAP });
    left += info.width + GAP;
  }
  await mkdir(FOLDER, { recursive: true });
  await sharp({
    create: { width: left, height: height + 2 * GAP, channels: 3, background: '#dbe2ec' },
  })
    .composite(layers)
    .png({ palette: true, dither: 0 })
    .toFile(path.join(FOLDER, `${name}.png`));
}
