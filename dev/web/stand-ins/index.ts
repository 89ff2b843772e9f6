import { bytesToHex } from '@noble/hashes/utils.js';
import { subscribeToForeground } from '~/device/foreground';
import { systemTime } from '~/device/time';
import type { Device, DeviceViews } from '~/device/types';
import type { Controls } from '../controls';
import { createCamera } from './camera';
import { openDisk } from './disk';
import { createFiles } from './files';
import { images } from './images';
import { createLocation } from './location';
import { createNetwork } from './network';
import { createScanner } from './scanner';
import { createSecrets, createStorage } from './storage';
import { Viewer } from './viewer';

export function createStandIns(
  phoneName: string,
  controls: Controls,
): { device: Device; views: DeviceViews } {
  const disk = openDisk(phoneName);
  return {
    device: {
      storage: createStorage(disk.storage),
      secrets: createSecrets(disk.secrets),
      files: createFiles(disk.files),
      camera: createCamera(controls),
      images,
      location: createLocation(controls),
      network: createNetwork(controls),
      system: {
        deviceName: `Browser (${phoneName})`,
        locales: navigator.languages,
        subscribeToForeground,
        openSettings() {
          if (window.confirm('Phone settings: let Toeboard use the camera and location?')) {
            controls.change({ cameraDenied: false, locationDenied: false });
          }
          return Promise.resolve();
        },
      },
      background: { schedule: (work) => void controls.onBackgroundRun(() => void work()) },
      time: systemTime,
      crypto: {
        randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
        sha256: async (bytes) =>
          bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice()))),
      },
    },
    views: { Scanner: createScanner(controls), Viewer },
  };
}
