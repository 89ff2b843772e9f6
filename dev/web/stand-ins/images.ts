import type { Images, OpenImage } from '~/device/types';

function scaleOf(bitmap: ImageBitmap, resize: Parameters<OpenImage['saveJpeg']>[0]) {
  if (!resize) return 1;
  return 'width' in resize ? resize.width / bitmap.width : resize.height / bitmap.height;
}

export const images: Images = {
  async open(uri) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    return {
      width: bitmap.width,
      height: bitmap.height,
      async saveJpeg(resize, quality) {
        const scaled = (side: number) => Math.max(1, Math.round(side * scaleOf(bitmap, resize)));
        const canvas = new OffscreenCanvas(scaled(bitmap.width), scaled(bitmap.height));
        canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
        return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
      },
      release: () => bitmap.close(),
    };
  },
};
