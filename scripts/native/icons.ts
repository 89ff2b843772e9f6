import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { REPOSITORY } from '../../dev/expo';

const SIDE = 16;
/** Out of 255. Scaling and compression move a shade by less. */
const TOLERANCE = 24;

const thumbnail = async (file: string) =>
  sharp(await readFile(file))
    .flatten()
    .resize(SIDE, SIDE)
    .greyscale()
    .raw()
    .toBuffer();

/** The template has icons of its own, so a file's being there shows nothing. */
export async function assertLooksLike(icon: string, asset: string) {
  const [made, ours] = await Promise.all([
    thumbnail(icon),
    thumbnail(path.join(REPOSITORY, 'assets', asset)),
  ]);
  const alike = made.every((shade, at) => Math.abs(shade - ours.readUInt8(at)) < TOLERANCE);
  assert(alike, `${path.basename(icon)} does not look like assets/${asset}`);
}
