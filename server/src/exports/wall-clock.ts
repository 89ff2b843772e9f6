import { utcOffsetMinutes } from '@toeboard/domain';
import { LRUCache } from 'lru-cache';
import { minutes } from '../durations';

// Asking a zone for its offset is slow, and clocks change only on a quarter of an hour.
const STEP_MS = minutes(15);

/** Writes instants as a site's clock showed them: "2027-03-14 07:05:00". */
export function wallClock(timeZone: string) {
  const offsets = new LRUCache<number, number>({
    max: 100,
    memoMethod: (step) => minutes(utcOffsetMinutes(step * STEP_MS, timeZone)),
  });
  return (instant: string | number | Date | null | undefined) => {
    if (instant == null) return null;
    const ms = new Date(instant).getTime();
    const text = new Date(ms + offsets.memo(Math.floor(ms / STEP_MS))).toISOString();
    return `${text.slice(0, 10)} ${text.slice(11, 19)}`;
  };
}
