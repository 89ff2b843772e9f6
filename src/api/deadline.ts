import { REQUEST_TIMEOUT_MS } from '@toeboard/domain';
import type { Time } from '~/device/types';

export interface Deadline {
  signal: AbortSignal;
  /** Starts the limit again, because the transfer has moved. */
  extend(this: void, extraMs?: number): void;
  abort(this: void): void;
}

/** Aborts a request that outlasts the limit. axios's own timeout differs between iOS and Android. */
export async function withDeadline<T>(
  time: Time,
  request: (deadline: Deadline) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let cancel: (() => void) | null = time.after(REQUEST_TIMEOUT_MS, abort);
  const extend = (extraMs = 0) => {
    cancel?.();
    cancel &&= time.after(REQUEST_TIMEOUT_MS + extraMs, abort);
  };
  try {
    return await request({ signal: controller.signal, extend, abort });
  } finally {
    cancel();
    cancel = null;
  }
}

const SOCKET_BUFFER_BYTES = 512 * 1024;
const SLOWEST_BYTES_PER_MS = 5;

/** Upload progress counts bytes handed to the system, which on 2G still needs this long to send them. */
export const bufferDrainMs = (bytesHandedOver: number) =>
  Math.min(bytesHandedOver, SOCKET_BUFFER_BYTES) / SLOWEST_BYTES_PER_MS;
