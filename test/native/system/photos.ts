import { randomBytes, randomUUID } from 'node:crypto';
import { readFile, writeTemporary } from './files';

const CAMERA_SIZE = { width: 3000, height: 4000 };

export const savedJpegs = [];

const newJpeg = () =>
  writeTemporary(`${randomUUID()}.jpg`, Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, ...randomBytes(600)));

/** A native object, which throws if it is used after its release. */
function shared(object) {
  const { proxy, revoke } = Proxy.revocable({ ...object, release: () => revoke() }, {});
  return proxy;
}

function manipulate(source) {
  if (typeof source === 'string') readFile(source);
  let { width, height } = typeof source === 'string' ? CAMERA_SIZE : source;
  return shared({
    resize(to) {
      [width, height] = [
        to.width ?? (width * to.height) / height,
        to.height ?? (height * to.width) / width,
      ];
    },
    renderAsync: async () =>
      shared({
        width,
        height,
        async saveAsync(options) {
          savedJpegs.push({ width, height, ...options });
          return { uri: newJpeg(), width, height };
        },
      }),
  });
}

const picked = (length) => ({
  canceled: false,
  assets: Array.from({ length }, () => ({ uri: newJpeg(), ...CAMERA_SIZE })),
});

export const photoModules = {
  ExponentImagePicker: {
    requestCameraPermissionsAsync: async () => ({ granted: true }),
    launchCameraAsync: jest.fn(async () => picked(1)),
    launchImageLibraryAsync: async ({ allowsMultipleSelection }) =>
      picked(allowsMultipleSelection ? 2 : 1),
    ...(host.platform === 'android' && { getPendingResultAsync: async () => picked(1) }),
  },
  ExpoImageManipulator: { manipulate },
};
