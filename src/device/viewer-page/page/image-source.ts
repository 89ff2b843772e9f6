import { readRange } from './bridge';
import type { Sheet, Source } from './source';

export async function openImage(bytes: number): Promise<Source> {
  const image = await createImageBitmap(new Blob([await readRange(0, bytes)]));
  const sheet: Sheet = {
    width: image.width,
    height: image.height,
    async paint(canvas, { scale, left, top }) {
      const context = canvas.getContext('2d')!;
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, -left, -top, image.width * scale, image.height * scale);
    },
  };
  return { pages: 1, sheet: async () => sheet };
}
