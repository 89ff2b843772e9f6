import type { Camera } from '~/device/types';
import type { Controls } from '../controls';

function chooseImages(limit: number) {
  return new Promise<string[]>((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = limit > 1;
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      input.remove();
      const chosen = Array.from(input.files ?? []).slice(0, limit);
      resolve(chosen.map((file) => URL.createObjectURL(file)));
    };
    document.body.append(input);
    input.click();
  });
}

export function createCamera(controls: Controls): Camera {
  return {
    requestPermission: () => Promise.resolve(!controls.conditions().cameraDenied),
    async takePhoto() {
      if (controls.conditions().cameraDenied) throw new Error('The camera permission is denied');
      return (await chooseImages(1))[0] ?? null;
    },
    pickPhotos: chooseImages,
    pendingPhotos: () => Promise.resolve([controls.conditions().pendingPhoto ?? []].flat()),
  };
}
