import { utcOffsetMinutes } from '@toeboard/domain';
import { minutes } from '../durations';

/** Writes instants as a site's clock showed them: "2027-03-14 07:05:00". */
export const wallClock =
  (timeZone: string) => (instant: string | number | Date | null | undefined) => {
    if (instant == null) return null;
    const ms = new Date(instant).getTime();
    const text = new Date(ms + minutes(utcOffsetMinutes(ms, timeZone))).toISOString();
    return `${text.slice(0, 10)} ${text.slice(11, 19)}`;
  };
