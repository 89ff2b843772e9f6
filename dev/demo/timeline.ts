import { dayInZone, localDateOfDay, shiftDay, utcOffsetMinutes } from '@toeboard/domain';
import type { Time } from '@toeboard/server';
import { isWeekend } from 'date-fns/isWeekend';
import { TIME_ZONE } from './found-company';

export const WORKING_DAYS = 15;

const SHIFT_MS = 9 * 3_600_000;

/** So many working days ago, and the time on the site's clock. */
export type Moment = readonly [daysAgo: number, hour: number, minute: number];

/** It yields the moment at which it goes on. */
export type Story = AsyncGenerator<Moment, void>;

export type Timeline = ReturnType<typeof createTimeline>;

/** Plays the stories of the last three weeks side by side, on a clock of its own. */
export function createTimeline(nowMs: number) {
  const today = dayInZone(nowMs, TIME_ZONE);

  function workingDay(daysAgo: number) {
    let day = today;
    for (let left = daysAgo; left > 0;) {
      day = shiftDay(day, -1);
      if (!isWeekend(localDateOfDay(day))) left -= 1;
    }
    return day;
  }

  function plannedTimeOf([daysAgo, hour, minute]: Moment) {
    const onTheWall = Date.parse(workingDay(daysAgo)) + (hour * 60 + minute) * 60_000;
    return onTheWall - utcOffsetMinutes(onTheWall, TIME_ZONE) * 60_000;
  }

  // Today's story takes the hour from 07:00. It slides, to be over by now but still within a shift.
  const sinceItEndedMs = nowMs - plannedTimeOf([0, 8, 0]);
  const slideMs = Math.min(sinceItEndedMs, Math.max(0, sinceItEndedMs - SHIFT_MS));
  const timeOf = (moment: Moment) =>
    moment[0] > 0
      ? plannedTimeOf(moment)
      : Math.max(plannedTimeOf([0, 0, 0]), plannedTimeOf(moment) + slideMs);

  let currentMs = timeOf([WORKING_DAYS + 2, 9, 0]);
  const time: Time = { now: () => currentMs };

  return {
    time,
    today,
    workingDay,
    async play(stories: Story[]) {
      const waiting = stories.map((story) => ({ story, atMs: currentMs }));
      for (let next = waiting.shift(); next; next = waiting.shift()) {
        currentMs = next.atMs;
        const step = await next.story.next();
        if (!step.done) waiting.push({ story: next.story, atMs: timeOf(step.value) });
        waiting.sort((a, b) => a.atMs - b.atMs);
      }
    },
  };
}
