import { randomUUID } from 'node:crypto';
import { setUp } from '@toeboard/server';
import { kilometreNorthOf, ON_SITE, type TestServer } from '../../support';
import { membershipOf } from '../../support/shell';
import type { Stop } from '../visitor';

async function strikeOutLastShift(server: TestServer) {
  const { by, userId, projectId } = await membershipOf(server, 'worker');
  const supervisor = await membershipOf(server, 'supervisor');
  const [{ id: shiftId }] = await server.rows(
    'select id from clock_events where project_id = $1 order by position desc limit 1',
    [projectId],
  );
  await setUp.correctShift(server.services, by, supervisor.userId, {
    ...{ id: randomUUID(), projectId, userId, shiftId, followsId: null, times: null },
    reason: 'Clocked in by mistake on a day off.',
  });
}

export const clock: Stop[] = [
  [
    'clocked out',
    'clock.week.total',
    async ({ arrive, open }) => {
      await arrive('worker');
      await open('terms.kind.clock');
    },
  ],
  ['out with no in', 'clock.refusal.notIn', ({ tap }) => tap('clock.out')],
  [
    'clocked in',
    'clock.place.onSite',
    async ({ tap, see }) => {
      await tap('clock.in');
      await see('common.syncState.synced');
    },
  ],
  ['already clocked in', 'clock.refusal.stayIn', ({ tap }) => tap('clock.in')],
  [
    'outside the fence',
    'clock.warning.outside.title',
    async ({ setAirplaneMode, setPosition, tap }) => {
      await setAirplaneMode(true);
      await setPosition({ ...kilometreNorthOf(ON_SITE), mocked: true });
      await tap('clock.refusal.stayIn', 'clock.out');
    },
  ],
  ['flagged shift', 'terms.shiftNote.mockLocation', ({ scrollTo }) => scrollTo('clock.week.total')],
  [
    'corrected shift',
    'terms.shiftNote.lateEvent',
    async ({ server, setAirplaneMode, see, scrollTo }) => {
      await strikeOutLastShift(server);
      await setAirplaneMode(false);
      await see('clock.correction.struckOut');
      await scrollTo('clock.week.total');
    },
  ],
  [
    'clocked with no location',
    'clock.noLocation.title',
    async ({ deny, tap }) => {
      await deny('location');
      await tap('clock.in');
    },
  ],
  [
    'wrong clock',
    'clock.wrongClock',
    async ({ page, restart, open }) => {
      await page.clock.setSystemTime(Date.now() + 3_600_000);
      await restart();
      await open('terms.kind.clock');
    },
  ],
];
