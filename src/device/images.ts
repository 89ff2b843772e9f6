import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { Images, OpenImage } from './types';

async function render(source: string | ImageRef, resize: Parameters<OpenImage['saveJpeg']>[0]) {
  const context = ImageManipulator.manipulate(source);
  try {
    if (resize) context.resize(resize);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export const images: Images = {
  async open(uri) {
    const original = await render(uri, null);
    return {
      width: original.width,
      height: original.height,
      async saveJpeg(resize, quality) {
        const scaled = await render(original, resize);
        try {
          return (await scaled.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
        } finally {
          scaled.release();
        }
      },
      release() {
        original.release();
        // The picker's full-size copy, EXIF and all, would otherwise stay in the cache.
        const file = new File(uri);
        if (file.exists) file.delete();
      },
    };
  },
};
