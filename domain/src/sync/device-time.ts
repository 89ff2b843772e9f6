/** Carries the phone's time of sending, which stays out of the body so that retries hash alike. */
export const SENT_AT_HEADER = 'x-sent-at';

const TOLERATED_ERROR_MS = 5 * 60_000;

export const isClockWrong = (clockErrorMs: number | null) =>
  Math.abs(clockErrorMs ?? 0) > TOLERATED_ERROR_MS;

export interface Arrival {
  receivedAtMs: number;
  /** How far ahead the sender's clock is, or null when it did not say. */
  clockErrorMs: number | null;
}

export const arrivalOf = (sentAt: string | undefined, receivedAtMs: number): Arrival => ({
  receivedAtMs,
  clockErrorMs: sentAt ? Date.parse(sentAt) - receivedAtMs : null,
});

/** A device time on the server's clock: corrected for the measured error, and never in the future. */
export const trustedTime = (deviceTime: string, { receivedAtMs, clockErrorMs }: Arrival) =>
  Math.max(0, Math.min(Date.parse(deviceTime) - (clockErrorMs ?? 0), receivedAtMs));
