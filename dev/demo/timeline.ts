import { dayInZone, localDateOfDay, shiftDay, utcOffsetMinutes } from '@toeboard/domain';
import type { Time } from '@toeboard/server';
import { isWeekend } from 'date-fns/isWeekend';
import { TIME_ZONE } from './found-company';

export const WORKING_DAYS = 15;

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

  function timeOf([daysAgo, hour, minute]: Moment) {
    const onTheWall = Date.parse(workingDay(daysAgo)) + (hour * 60 + minute) * 60_000;
    return onTheWall - utcOffsetMinutes(onTheWall, TIME_ZONE) * 60_000;
  }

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
