import type { Page } from '@playwright/test';
import { expect, ON_SITE, type Phone } from './support';
import {
  cards,
  countTaps,
  expectAllSynced,
  goBack,
  openCard,
  openTab,
  syncInPlace,
} from './support/browsing';
import { button, openTile, option, shown, textbox } from './support/filling';
import { test } from './support/new-site';

const TITLE = 'Handrail loose at the slipway';

async function beginDefect({ page, takePhoto }: Phone, photos = 0) {
  await openTile(page, 'Defect');
  await textbox(page, 'Title').click();
  await page.keyboard.insertText(TITLE);
  for (let taken = 1; taken <= photos; taken++) {
    await takePhoto(button(page, 'Take photo'));
    await button(page, `Photo ${taken} of ${taken}`).waitFor();
  }
}

async function assignTo(page: Page, name: string) {
  await button(page, /^Assigned to:/).click();
  await page.getByRole('radio', { name }).click();
}

const entry = (page: Page, hasText: string) => page.getByRole('listitem').filter({ hasText });

test(
  'a defect with 2 photos waits in airplane mode, then syncs',
  { tag: '@acceptance' },
  async ({ onSite, site, server }) => {
    const worker = await onSite('worker');
    const { page } = worker;
    await worker.setAirplaneMode(true);
    await beginDefect(worker, 2);
    await option(page, 'Severity', 'High').click();
    await textbox(page, 'Where is it?').fill('Top of the steps');
    await worker.expectAccessible();
    await button(page, 'Raise defect').click();
    await openTab(page, 'Records');
    await expect(cards(page, TITLE)).toContainText(/Pending.*0 of 2 photos/);
    await worker.expectAccessible();
    expect(await site.defects()).toEqual([]);

    await worker.setAirplaneMode(false);
    await expect(cards(page, TITLE)).toContainText(/Defect #1.*Synced/, { timeout: 60_000 });
    const [defect] = await site.defects();
    expect(defect).toMatchObject({
      title: TITLE,
      severity: 'high',
      locationNote: 'Top of the steps',
      ...ON_SITE,
    });
    const uploaded = 'select from media where defect_id = $1 and remote_key is not null';
    expect(await server.rows(uploaded, [defect.id])).toHaveLength(2);
  },
);

test('a defect with a photo takes at most 5 taps from a launch', async ({ onSite, site }) => {
  const worker = await onSite('worker');
  await worker.page.getByRole('tablist').waitFor();
  await worker.restart();
  const taps = await countTaps(worker.page);
  await beginDefect(worker, 1);
  await button(worker.page, 'Raise defect').click();
  await expect.poll(site.defects).toMatchObject([{ media: [{ kind: 'photo' }] }]);
  expect(await taps()).toBe(4);
});

test('a defect needs neither the camera nor a location, and only a touched one is kept as a draft', async ({
  onSite,
  site,
}) => {
  const worker = await onSite('worker');
  const { page } = worker;
  await openTile(page, 'Defect');
  await expect(shown(page, /^GPS location added/)).toBeVisible();
  await button(page, 'Raise defect').click();
  await expect(shown(page, 'This is required.')).toBeInViewport();
  await goBack(page);

  await worker.deny('camera');
  await worker.deny('location');
  await beginDefect(worker);
  await button(page, 'Take photo').click();
  await expect(page.getByRole('alert')).toContainText([
    /Camera access is off.*Open settings/,
    /no location.*Open settings/,
  ]);
  await worker.expectAccessible();
  await button(page, 'Save draft').click();
  await openTab(page, 'Records');
  await expect(cards(page)).toContainText([/Draft.*On this phone/]);
  await expect(cards(page)).toHaveCount(1);

  await worker.allow('location');
  await worker.setPosition('noFix');
  await cards(page, TITLE).click();
  await expect(shown(page, /^Finding your location/)).toBeVisible();
  await button(page, 'Raise defect').evaluate((element: HTMLElement) =>
    [1, 2, 3].forEach(() => element.click()),
  );
  await cards(page, 'Synced').click();
  await expect(shown(page, 'No location')).toBeVisible();
  const defects = await site.defects();
  expect(defects).toHaveLength(1);
  expect(defects[0]).not.toHaveProperty('lat');
});

test('a defect goes from raised to closed across two phones, with a reopening', async ({
  onSite,
  site,
}) => {
  const [worker, supervisor] = await Promise.all([onSite('worker'), onSite('supervisor')]);
  async function handOver(from: Phone, to: Phone, done: string) {
    await expect(entry(from.page, done)).toBeVisible();
    await expectAllSynced(from.page);
    await syncInPlace(to);
  }
  async function fix(note: string) {
    await button(worker.page, 'Start work').click();
    await button(worker.page, 'Resolve').click();
    await textbox(worker.page, 'What was done?').fill(note);
    await worker.takePhoto(button(worker.page, 'Take photo'));
    await worker.expectAccessible();
    await button(worker.page, 'Mark resolved').click();
    await handOver(worker, supervisor, note);
  }

  await beginDefect(worker, 1);
  await button(worker.page, 'Raise defect').click();
  await openCard(worker.page, TITLE);
  await expect(shown(worker.page, /A supervisor must assign it/)).toBeVisible();
  await handOver(worker, supervisor, 'Raised by Tomasz Nowak');

  await openCard(supervisor.page, TITLE);
  await button(supervisor.page, 'Assign').click();
  await assignTo(supervisor.page, 'Tomasz Nowak');
  await option(supervisor.page, 'Due date', 'Tomorrow').click();
  await supervisor.expectAccessible();
  await button(supervisor.page, 'Save assignment').click();
  await expect(shown(supervisor.page, 'Waiting for Tomasz Nowak to start work.')).toBeVisible();
  await handOver(supervisor, worker, 'Assigned to Tomasz Nowak');

  await fix('Tightened the top bracket');
  await expect(shown(worker.page, /^Waiting for a supervisor/)).toBeVisible();
  await expect(button(worker.page, /Close defect|Reopen/)).toHaveCount(0);
  await expect(entry(supervisor.page, 'Tightened the top bracket').locator('img')).toBeVisible();
  await supervisor.expectAccessible();
  await button(supervisor.page, 'Reopen').click();
  await textbox(supervisor.page, 'What is still wrong?').fill('The foot still moves');
  await goBack(supervisor.page);
  await button(supervisor.page, 'Continue note').click();
  await button(supervisor.page, 'Reopen defect').click();
  await handOver(supervisor, worker, 'The foot still moves');

  await fix('New anchors at the foot');
  await button(supervisor.page, 'Close defect').click();
  await expect
    .poll(site.defects)
    .toMatchObject([{ status: 'closed', reopen_count: 1, assignee_id: site.worker.id }]);
});

test('a step that came too late changes nothing, and stays in the timeline', async ({
  onSite,
  site,
}) => {
  const [worker, supervisor] = await Promise.all([onSite('worker'), onSite('supervisor')]);
  await beginDefect(worker);
  await assignTo(worker.page, 'Tomasz Nowak (you)');
  await button(worker.page, 'Raise defect').click();
  await openCard(worker.page, 'Synced');
  await worker.setAirplaneMode(true);
  await button(worker.page, 'Start work').click();

  const otherPhone = await onSite('worker');
  await openCard(otherPhone.page, TITLE);
  for (const step of ['Start work', 'Resolve', 'Mark resolved'])
    await button(otherPhone.page, step).click();
  await expect.poll(site.defects).toMatchObject([{ status: 'resolved' }]);
  await syncInPlace(supervisor);
  await openCard(supervisor.page, 'Resolved');
  for (const step of ['Reopen', 'Reopen defect']) await button(supervisor.page, step).click();
  await expect.poll(site.defects).toMatchObject([{ reopen_count: 1 }]);

  await worker.setAirplaneMode(false);
  await expect(entry(worker.page, 'Sarah Okafor reopened it')).toBeVisible();
  await expect(worker.page.getByRole('listitem').last()).toContainText(
    /started work.*Too late to count/,
  );
  await worker.expectAccessible();
  await button(worker.page, 'Dismiss').click();
  await expectAllSynced(worker.page);
  expect(await site.defects()).toMatchObject([{ status: 'open' }]);
});

test('a defect that a failed check filled in is kept, even if it is left untouched', async ({
  onSite,
  site,
}) => {
  const worker = await onSite('worker');
  const { page } = worker;
  await openTile(page, 'Asset check');
  await worker.scan(site.pump.tag);
  await option(page, 'Any fuel leaks?', 'Yes').click();
  await button(page.getByRole('alertdialog'), 'Raise defect').click();
  await expect(shown(page, 'From a failed check')).toBeVisible();
  await expect(shown(page, 'Saved')).toBeVisible();

  await worker.restart();
  await openCard(page, /Any fuel leaks.*Draft/);
  await expect(shown(page, `${site.pump.name} (${site.pump.tag})`)).toBeVisible();
});
