import { positionSchema, type Position } from '@toeboard/domain';
import type { Device } from '~/device/types';

const WAIT_MS = 10_000;
// A fix from well before the tap, or from after a spell in a pocket, is of some other place.
const FRESH_MS = 2 * 60_000;

export type Located =
  | { position: Position; mocked: boolean }
  | { position: null; reason: 'denied' | 'servicesOff' | 'noFix' };

const NO_FIX: Located = { position: null, reason: 'noFix' };

async function readFix({ location }: Device, askedAtMs: number): Promise<Located> {
  if (!(await location.servicesEnabled())) return { position: null, reason: 'servicesOff' };
  const fix = await location.currentFix();
  if (Math.abs(fix.takenAtMs - askedAtMs) > FRESH_MS) return NO_FIX;
  return { position: positionSchema.parse(fix), mocked: fix.mocked };
}

/** Asks for permission if need be, then waits at most 10 s. It never rejects: saving never needs GPS. */
export async function locate(device: Device): Promise<Located> {
  const askedAtMs = device.time.now();
  const allowed = await device.location.requestPermission().catch(() => false);
  if (!allowed) return { position: null, reason: 'denied' };
  return new Promise((resolve) => {
    const cancel = device.time.after(WAIT_MS, () => resolve(NO_FIX));
    void readFix(device, askedAtMs)
      .catch(() => NO_FIX)
      .then(resolve)
      .finally(cancel);
  });
}
