import type { Fix, Location } from '~/device/types';
import type { Controls } from '../controls';

const OPEN_SKY_ACCURACY_M = 8;

export function createLocation({ conditions }: Controls): Location {
  return {
    requestPermission: () => Promise.resolve(!conditions().locationDenied),
    servicesEnabled: () => Promise.resolve(conditions().position !== 'servicesOff'),
    currentFix: () =>
      new Promise<Fix>((resolve, reject) => {
        const { position, locationDenied } = conditions();
        if (locationDenied || position === 'servicesOff') {
          reject(new Error('Location is unavailable'));
        } else if (position !== 'noFix') {
          const { lat, lng, accuracyM = OPEN_SKY_ACCURACY_M, mocked = false } = position;
          resolve({ lat, lng, accuracyM, takenAtMs: Date.now(), mocked });
        }
      }),
  };
}
