import { setImmediate } from 'node:timers/promises';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type ManualClock = ReturnType<typeof manualClock>;

/** Lets everything run that waits for neither a timer nor a socket. */
export const drainPromises = () => setImmediate();

/** True time, shared by a server and its phones. It moves only when a test moves it. */
export function manualClock(start = '2027-03-01T08:00:00Z') {
  let nowMs = Date.parse(start);
  const timers = new Set<{ atMs: number; callback(): unknown }>();

  return {
    now: () => nowMs,
    iso: () => new Date(nowMs).toISOString(),

    after(delayMs: number, callback: () => unknown) {
      const timer = { atMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    cancelTimers: () => timers.clear(),

    /** Time passes with every app suspended, so their timers fire late. */
    skip: (byMs: number) => void (nowMs += byMs),

    /** Fires each timer at its own time. Time stands still until its work has run. */
    async advance(byMs: number) {
      const endMs = nowMs + byMs;
      for (;;) {
        await drainPromises();
        const [next] = [...timers].sort((a, b) => a.atMs - b.atMs);
        if (!next || next.atMs > endMs) break;
        timers.delete(next);
        nowMs = Math.max(nowMs, next.atMs);
        await next.callback();
      }
      nowMs = endMs;
    },
  };
}
