import { randomUUID } from 'node:crypto';
import { dayInZone, instantInZone, shiftDay } from '@toeboard/domain';
import { createWriters } from '@toeboard/server';
import { mergeTests } from '@playwright/test';
import { mailDigest } from '../../server/src/notices/digest';
import { expectAccessible, test as atDesk } from './console/support';
import { expect, type Phone } from './support';
import { expectAllSynced, goBack, syncInPlace } from './support/browsing';
import { button, openTile, option, shown, textbox } from './support/filling';
import { field, test as onNewSite } from './support/new-site';

const test = mergeTests(onNewSite, atDesk);

const ZONE = 'Europe/London';
const BRAKES = 'Do the brakes and steering work?';

const verdict = ({ page }: Phone) => page.getByTestId('verdict').filter({ visible: true });

async function scan(phone: Phone, tag: string) {
  await openTile(phone.page, 'Asset check');
  await phone.scan(tag);
}

test(
  'an operator fails a dumper’s brakes offline; a second phone says Do not use after syncing, and still does offline; it says Ready only after the fix and the return to service',
  { tag: '@readiness' },
  async ({ onSite, site }) => {
    const type = 'Skip dumper';
    const fields = [field('brakes', BRAKES, 'yesNoNa', { critical: true })];
    await site.publish({ kind: 'assetCheck', title: 'Skip dumper check', assetType: type, fields });
    const { tag } = await site.addAsset('SD-3', '3-tonne skip dumper', type);
    const [operator, second] = [await onSite('worker'), await onSite('supervisor')];

    await operator.setAirplaneMode(true);
    await scan(operator, tag);
    await expect(verdict(operator)).toContainText('Check due');
    await option(operator.page, BRAKES, 'No').click();
    await button(operator.page.getByRole('alertdialog'), 'Raise defect').click();
    await expect(textbox(operator.page, 'Title')).toBeVisible();
    await button(operator.page, 'Raise defect').click();
    await expect(verdict(operator)).toContainText('Do not use');
    await operator.expectAccessible();
    await button(operator.page, 'Submit').click();
    await expect(button(operator.page, /^Do not use 3-tonne skip dumper/)).toBeVisible();
    expect(await site.records()).toEqual([]);
    await operator.setAirplaneMode(false);
    await expectAllSynced(operator.page);

    const { page } = second;
    await syncInPlace(second);
    await expect(button(page, /^Do not use 3-tonne skip dumper/)).toBeVisible();
    await scan(second, tag);
    await expect(verdict(second)).toContainText(/Do not use.*As of the last sync/);

    await second.setAirplaneMode(true);
    await second.restart();
    await expect(page.getByTestId('sync-banner')).toContainText('Offline');
    await scan(second, tag);
    await expect(verdict(second)).toContainText('Do not use');
    await expect(shown(page, /^Critical item failed · Tomasz Nowak/)).toBeVisible();
    await expect(button(page, 'Return to service')).toBeHidden();
    await second.expectAccessible();

    await button(page, /Critical defect not fixed/).click();
    await button(page, 'Assign').click();
    await button(page, /^Assigned to:/).click();
    await page.getByRole('radio', { name: /^Sarah Okafor/ }).click();
    for (const step of ['Save assignment', 'Start work', 'Resolve', 'Mark resolved'])
      await button(page, step).click();
    await expect(button(page, 'Reopen')).toBeVisible();
    await goBack(page);
    await expect(button(page, 'Return to service')).toBeVisible();
    await expect(verdict(second)).toContainText('Do not use');

    await button(page, 'Return to service').click();
    await button(page, 'Confirm it is safe').click();
    await expect(shown(page, 'Say what was mended or tested.')).toBeVisible();
    await second.expectAccessible();
    await textbox(page, 'What was done?').fill('New pads. It holds on the ramp.');
    await button(page, 'Confirm it is safe').click();
    await expect(verdict(second)).toContainText('Ready');

    await scan(operator, tag);
    await expect(verdict(operator)).toContainText('Do not use');
    await second.setAirplaneMode(false);
    await expect(async () => {
      await syncInPlace(operator);
      await expect(verdict(operator)).toContainText('Ready', { timeout: 2_000 });
    }).toPass();
    await expect(shown(operator.page, /Sarah Okafor\s+New pads/)).toBeVisible();
  },
);

test(
  'a scaffold last inspected 8 days ago is overdue everywhere',
  { tag: '@readiness' },
  async ({ onSite, site, server, desk }) => {
    const { projectId, supervisor } = site;
    const fields = [field('ties', 'Are all ties in place?', 'yesNoNa')];
    const templates = [
      await site.publish({
        kind: 'assetCheck',
        title: 'Tower check',
        assetType: 'Scaffold',
        fields,
      }),
      await site.publish({ kind: 'inspection', title: 'Quay scaffold inspection', fields }),
    ];
    const tower = await site.addAsset('SC-1', 'Stair tower scaffold', 'Scaffold');
    const today = dayInZone(Date.now(), ZONE);
    const then = instantInZone(shiftDay(today, -8), '09:00', ZONE);
    await createWriters(server.services, console.error).record(
      { user: { ...supervisor, orgId: supervisor.org_id }, handingOver: false },
      templates.map(({ id: templateId, kind }) => ({
        ...{ id: randomUUID(), projectId, kind, templateId, templateVersion: 1 },
        ...{ answers: { ties: 'yes' }, createdAt: then, updatedAt: then },
        assetId: kind === 'assetCheck' ? tower.id : null,
      })),
    );

    const office = await desk('admin', `schedules?projectId=${projectId}`);
    for (const name of ['Scaffold', 'Quay scaffold inspection']) {
      await button(office, `Set the schedule for ${name}`).click();
      await textbox(office, 'Days between checks').fill('7');
      await button(office, 'Save').click();
      await expect(button(office, `Change the schedule for ${name}`)).toBeVisible();
    }
    await expectAccessible(office);

    for (const [path, overdue] of [
      [`dashboard?projectId=${projectId}`, 2],
      [`readiness?projectId=${projectId}`, 2],
      [`assets?projectId=${projectId}`, 1],
      [`readiness/${tower.id}`, 1],
    ] as const) {
      await office.goto(path);
      await expect(office.getByText('1 day overdue')).toHaveCount(overdue);
      await expectAccessible(office);
    }
    await expect(office.getByRole('img', { name: /: Uncovered$/ })).toHaveCount(1);

    await mailDigest(server.services, { userId: supervisor.id, projectId, day: today });
    expect((await server.mail.nextTo(supervisor.email)).subject).toContain(
      '2 checks and inspections are overdue',
    );

    const worker = await onSite('worker');
    const { page } = worker;
    await worker.setAirplaneMode(true);
    await openTile(page, 'Inspection/Form');
    await page.getByRole('searchbox').fill('Quay');
    await expect(button(page, /^Quay scaffold inspection.*1 day overdue/)).toBeVisible();
    await goBack(page);
    await button(page, /^2 checks due.*2 overdue/).click();
    await expect(shown(page, '1 day overdue')).toHaveCount(2);
    await worker.expectAccessible();
    await button(page, /^Quay scaffold inspection/).click();
    await option(page, 'Are all ties in place?', 'Yes').click();
    await button(page, 'Submit').click();

    await expect(button(page, /^Check due Stair tower scaffold 1 overdue/)).toBeVisible();
    await scan(worker, tower.tag);
    await expect(verdict(worker)).toContainText(/Check due.*Check overdue/);
  },
);

test('hired plant is added from its tag and checked with no signal', async ({
  onSite,
  site,
  server,
}) => {
  const worker = await onSite('worker');
  const { page } = worker;
  await worker.setAirplaneMode(true);
  await scan(worker, 'HIRE-0042');
  await button(page, 'Add as new plant').click();
  await button(page, 'Add and check').click();
  await expect(shown(page, 'Choose a type.')).toBeVisible();
  await worker.expectAccessible();
  await textbox(page, 'What is it?').fill('Hired dumper');
  await option(page, 'Type', 'Dumper').click();
  await button(page, 'Add and check').click();
  await expect(verdict(worker)).toContainText(/Check due.*history not yet known/);
  for (const question of [BRAKES, 'Are the tyres', 'Is the roll bar'])
    await option(page, question, 'Yes').click();
  await option(page, 'Any fuel', 'No').click();
  await button(page, 'Submit').click();

  await worker.setAirplaneMode(false);
  await expectAllSynced(page);
  const [hired] = await server.rows(`select id from assets where tag = 'HIRE-0042'`);
  expect(await site.records()).toMatchObject([{ asset_id: hired.id }]);
});

test('a roll call counts who is missing, offline and through a kill', async ({ onSite }) => {
  const worker = await onSite('worker');
  await openTile(worker.page, 'Clock');
  await button(worker.page, 'Clock in').click();
  await expect(shown(worker.page, 'Synced')).toBeVisible();
  await expect(button(worker.page, /^Roll call/)).toBeHidden();

  const supervisor = await onSite('supervisor');
  const { page } = supervisor;
  await supervisor.setAirplaneMode(true);
  await openTile(page, 'Clock');
  await button(page, /^Roll call/).click();
  await button(page, 'Start roll call').click();
  await expect(shown(page, /^As of the sync at \d\d:\d\d/)).toBeVisible();
  await button(page, 'Add someone').click();
  await option(page, 'Where are they?', 'Missing').click();
  await textbox(page, 'Name').fill('Skip lorry driver');
  await supervisor.expectAccessible();
  await button(page, 'Add to the list').click();
  await expect(shown(page, '2 missing')).toBeVisible();
  await page.getByRole('checkbox', { name: /^Tomasz Nowak/ }).click();
  await expect(shown(page, '1 missing')).toBeVisible();
  await supervisor.expectAccessible();

  await supervisor.restart();
  await openTile(page, 'Clock');
  await button(page, /^Roll call In progress · 1 missing/).click();
  await button(page, 'Finish').click();
  await expect(page.getByRole('alertdialog')).toContainText('Not accounted for: Skip lorry driver');
  await button(page, 'Keep looking').click();
  await page.getByRole('checkbox', { name: /^Skip lorry driver/ }).click();
  await expect(shown(page, 'Everyone is here')).toBeVisible();
  await button(page, 'Finish').click();
  await button(page, 'Start roll call').click();
  await button(page, 'Cancel').click();
  await expect(shown(page, 'Everyone is here')).toBeVisible();
});
