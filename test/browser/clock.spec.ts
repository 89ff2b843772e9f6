import { setUp } from '@toeboard/server';
import { expect, kilometreNorthOf, ON_SITE } from './support';
import { countTaps } from './support/browsing';
import { button, openTile, shown } from './support/filling';
import { SITE_NAME, test as base } from './support/new-site';

const test = base.extend<{ clockEvents: () => Promise<unknown[]> }>({
  clockEvents: ({ server, site }, use) =>
    use(() =>
      server.rows('select * from clock_events where project_id = $1 order by position', [
        site.projectId,
      ]),
    ),
});

test(
  'a second In is refused with "Already clocked in"',
  { tag: '@acceptance' },
  async ({ onSite, clockEvents }) => {
    const worker = await onSite('worker');
    const { page } = worker;
    await openTile(page, 'Clock');
    await expect(page.getByTestId('clock-state')).toContainText('Not clocked in');
    await worker.expectAccessible();
    await button(page, 'Clock in').click();
    await expect(page.getByTestId('clock-state')).toContainText(/On site.*Synced/);
    await worker.expectAccessible();

    await button(page, 'Clock in').click();
    await expect(page.getByRole('alertdialog')).toContainText(
      new RegExp(`Already clocked in.*${SITE_NAME} since \\d\\d:\\d\\d`),
    );
    await worker.expectAccessible();
    await button(page, 'Stay clocked in').click();
    await button(page, 'Clock out').click();
    await expect
      .poll(clockEvents)
      .toMatchObject([{ type: 'in', outside_fence: false }, { type: 'out' }]);
  },
);

test(
  'clocking in 1 km from the site warns, and is saved as outside the fence',
  { tag: '@acceptance' },
  async ({ onSite, clockEvents }) => {
    const worker = await onSite('worker');
    await worker.setPosition(kilometreNorthOf(ON_SITE));
    await openTile(worker.page, 'Clock');
    await button(worker.page, 'Clock in').click();

    await expect(worker.page.getByRole('alert')).toContainText(
      /outside the site boundary.*1 km from the site/,
    );
    await expect
      .poll(clockEvents)
      .toMatchObject([{ type: 'in', outside_fence: true, distance_m: expect.closeTo(1000, -1) }]);
    await worker.expectAccessible();
  },
);

test('the geofence warning outlasts a second tap that is refused', async ({ onSite }) => {
  const { page, setPosition } = await onSite('worker');
  const warning = shown(page, 'You are outside the site boundary');
  await setPosition(kilometreNorthOf(ON_SITE));
  await openTile(page, 'Clock');
  await button(page, 'Clock in').click();
  await expect(warning).toBeVisible();
  await button(page, 'Clock in').click();
  await button(page, 'Stay clocked in').click();
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await expect(warning).toBeVisible();

  await setPosition(ON_SITE);
  await button(page, 'Clock out').click();
  await expect(shown(page, /^Clocked out at/)).toBeVisible();
  await expect(warning).toBeHidden();
});

test('clocking in takes 2 taps from a launch', async ({ onSite, clockEvents }) => {
  const { page, restart } = await onSite('worker');
  await page.getByRole('tablist').waitFor();
  await restart();
  const taps = await countTaps(page);
  await openTile(page, 'Clock');
  await button(page, 'Clock in').click();
  await expect.poll(clockEvents).toMatchObject([{ type: 'in' }]);
  expect(await taps()).toBe(2);
});

test('an Out needs an In, and neither a denied nor a vague location shows as on site', async ({
  onSite,
  clockEvents,
}) => {
  const worker = await onSite('worker');
  const { page } = worker;
  await worker.deny('location');
  await openTile(page, 'Clock');
  await button(page, 'Clock out').click();
  await expect(page.getByRole('alert')).toContainText('You are not clocked in');

  await button(page, 'Clock in').evaluate((element: HTMLElement) =>
    [1, 2, 3].forEach(() => element.click()),
  );
  await expect(page.getByRole('alert')).toContainText(/Saved with no location.*not allowed/);
  await expect(page.getByTestId('clock-state')).toContainText('No location');
  await worker.expectAccessible();

  page.once('dialog', (settings) => settings.accept());
  await button(page, 'Open settings').click();
  await worker.setPosition({ ...ON_SITE, accuracyM: 2000 });
  await button(page, 'Clock in').click();
  await button(page, 'Clock out and in again').click();
  await expect(page.getByRole('alert')).toContainText('within 2 km');
  await expect(page.getByTestId('clock-state')).toContainText('Location uncertain');
  await expect
    .poll(clockEvents)
    .toMatchObject([
      { type: 'in', distance_m: null },
      { type: 'out' },
      { type: 'in', distance_m: 0 },
    ]);
});

test('a week adds up finished shifts, flags odd ones and keeps refused ones apart', async ({
  onSite,
  server,
  site,
}) => {
  const setServerTime = (at: string) => (server.services.time = { now: () => Date.parse(at) });
  setServerTime('2040-03-20T07:00Z');
  const worker = await onSite('worker');
  const { page } = worker;
  const shifts = page.getByTestId('shift');
  const total = page.getByTestId('week-total');
  async function work(from: string, to: string) {
    for (const [at, press, state] of [
      [from, 'Clock in', 'Since'],
      [to, 'Clock out', 'Not clocked in'],
    ] as const) {
      setServerTime(at);
      await page.clock.setSystemTime(at);
      await button(page, press).click();
      await expect(page.getByTestId('clock-state')).toContainText(state);
    }
  }
  await page.clock.setSystemTime('2040-03-20T07:00Z');
  await openTile(page, 'Clock');
  await work('2040-03-20T07:00Z', '2040-03-21T07:00:20Z');
  const pulledBack = page.waitForResponse(
    async (reply) =>
      reply.url().includes('/sync/pull') && (await reply.text()).includes('"at":"2040-03-25T05'),
  );
  // British Summer Time begins during this night.
  await work('2040-03-24T22:00Z', '2040-03-25T05:00:20Z');
  await expect(shifts).toContainText([/22:00 – 06:007 h.*Clocks changed/, /24 h.*Long shift/]);
  await expect(total).toContainText('31 h');
  await pulledBack;

  const by = { orgId: site.worker.org_id, id: null };
  const elsewhere = await setUp.createProject(server.services, by, {
    code: 'Y-1',
    name: 'Yard',
    siteLat: 0,
    siteLng: 0,
    timeZone: 'Europe/London',
  });
  await setUp.setMember(server.services, by, { projectId: elsewhere.id, userId: site.worker.id });
  const membership = { projectId: site.projectId, userId: site.worker.id };
  await worker.setAirplaneMode(true);
  await work('2040-03-25T12:00Z', '2040-03-25T14:00:10Z');
  await expect(total).toContainText('33 h');
  await setUp.removeMember(server.services, by, membership);
  await worker.setAirplaneMode(false);
  await button(page, /^Yard/).click();
  await openTile(page, 'Clock');
  await expect(shown(page, 'Refused, and not in the total')).toBeVisible();
  await expect(shifts.last()).toContainText('You are not assigned to this project.');
  await expect(total).toContainText('31 h');
  await worker.expectAccessible();

  await setUp.setMember(server.services, by, membership);
  await button(page, 'Retry').click();
  await expect(total).toContainText('33 h');
  await button(page, 'Earlier week').click();
  await expect(shifts.first()).toContainText('Calico Wharf');
});
