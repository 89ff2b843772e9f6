import type { Page } from '@playwright/test';
import { setUp } from '@toeboard/server';
import { expect, type Phone } from './support';
import { cards, goBack, openTab, syncInPlace } from './support/browsing';
import { button, fillDiary, openTile, shown, textbox } from './support/filling';
import { test as base } from './support/new-site';

const test = base.extend<{ atWharf: (who: 'worker' | 'supervisor') => Promise<Phone> }>({
  atWharf: ({ syncedPhone }, use) =>
    use(async (who) => {
      const phone = await syncedPhone(who);
      await button(phone.page, /^Calico Wharf/).click();
      return phone;
    }),
});

async function find(page: Page, words: string) {
  await openTab(page, 'Records');
  await expect(page.getByTestId('filter-summary')).toBeHidden();
  await page.getByRole('searchbox').fill(words);
  await expect(cards(page)).toHaveCount(1);
  await cards(page).click();
}

const answer = (page: Page, name: string) => page.getByRole('group', { name });
const tick = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true }).click();

test(
  'a worker gets no Approve or Return on a submitted record',
  { tag: '@acceptance' },
  async ({ atWharf }) => {
    for (const [who, buttons] of [
      ['supervisor', 2],
      ['worker', 0],
    ] as const) {
      const { page, expectAccessible } = await atWharf(who);
      await find(page, 'scaffold inspection canal side');
      await expect(shown(page, 'Submitted by Tomasz Nowak')).toBeVisible();
      await expect(shown(page, 'Submitted')).toBeVisible();
      await expect(button(page, /^(Approve|Return)$/)).toHaveCount(buttons);
      await expectAccessible();
    }
  },
);

test('filters and search narrow the list, say what is on, and clear', async ({
  atWharf,
  server,
  site,
}) => {
  const worker = await atWharf('worker');
  const { page } = worker;
  const summary = page.getByTestId('filter-summary');
  const clear = () => button(page, 'Clear search and filters').click();
  async function followMyDefects() {
    await openTab(page, 'Capture');
    await button(page, /^2 defects/).click();
    await expect(summary).toHaveText('2 results · Defect · Open, In progress · Assigned to me');
  }

  await followMyDefects();
  await tick(page, 'Overdue');
  await expect(cards(page)).toHaveText([/Timber stacked.*Overdue/]);
  await worker.expectAccessible();
  await page.getByRole('searchbox').fill('no such words');
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await followMyDefects();
  await clear();
  await expect(summary).toBeHidden();
  await worker.expectAccessible();

  await button(page, 'Type').click();
  await tick(page, 'Inspection');
  await worker.expectAccessible();
  await button(page, /^Show \d+ results/).click();
  await tick(page, 'Mine');
  await button(page, 'Status').click();
  await tick(page, 'Returned');
  await button(page, 'Show 1 result').click();
  await expect(cards(page)).toHaveText([/Excavation inspection.*Tomasz Nowak.*1 failed/]);
  await button(page, 'Date').click();
  await tick(page, 'Today');
  await expect(button(page, 'Show 0 results')).toBeVisible();
  await tick(page, 'Last 30 days');
  await worker.expectAccessible();
  await button(page, 'Show 1 result').click();
  await clear();

  await page.getByRole('searchbox').fill('#2');
  await expect(cards(page)).toHaveText([/#2\D/]);
  await clear();

  await find(page, 'HYDRAULIC liam');
  await button(page, /^Raised from/).click();
  await expect(cards(page)).toHaveText([/Hydraulic leak/]);
  await worker.expectAccessible();
  await button(page, /^Asset .*12345/).click();
  await expect(summary).toHaveText(/^\d+ results · 12345$/);
  await expect(cards(page).filter({ hasNotText: '12345' })).toHaveCount(0);

  await clear();
  await setUp.setModules(server.services, { orgId: site.worker.org_id, id: null }, ['daywork']);
  await syncInPlace(worker);
  await expect(cards(page).filter({ hasNotText: 'Daywork #' })).toHaveCount(0);
  await expect(cards(page, 'SI-021')).toBeVisible();
  await button(page, 'Type').click();
  await expect(page.getByRole('dialog').getByRole('checkbox')).toHaveText([/Daywork/]);
});

test('the author opens a conflict copy in full, which settles the conflict for good', async ({
  atWharf,
}) => {
  const worker = await atWharf('worker');
  const { page } = worker;
  await worker.setAirplaneMode(true);
  await find(page, 'stair core tower');
  await expect(answer(page, 'lifts')).toContainText('4');
  await expect(shown(page, 'Conflict')).toBeVisible();
  await worker.expectAccessible();
  await button(page, /^Open copy/).click();
  await expect(answer(page, 'lifts')).toContainText('5');
  await worker.expectAccessible();
  await goBack(page);
  await expect(shown(page, 'Synced')).toBeVisible();

  await worker.restart();
  await find(page, 'stair core tower');
  await expect(button(page, /^Open copy/)).toBeVisible();
  await expect(shown(page, 'Synced')).toBeVisible();
});

test('an earlier version opens only with a connection', async ({ atWharf }) => {
  const { page, setAirplaneMode } = await atWharf('supervisor');
  await setAirplaneMode(true);
  await find(page, 'scaffold inspection east elevation');
  await button(page, 'View this version').click();
  await expect(shown(page, 'Earlier versions need a connection.')).toBeVisible();
  await setAirplaneMode(false);
  await button(page, 'Try again').click();
  await expect(answer(page, 'Photos')).toContainText('Not answered');
});

test('returning needs a comment, which no stray tap loses, and self-approval is labelled', async ({
  atWharf,
  server,
}) => {
  const { page, expectAccessible } = await atWharf('supervisor');
  const comment = 'Who was driving?';
  await find(page, 'near miss dumper reversed');
  await button(page, 'Return').click();
  await button(page, 'Return record').click();
  await expect(shown(page, 'Say what needs changing.')).toBeVisible();
  await expectAccessible();
  await textbox(page, 'What needs changing?').fill(comment);
  await page.mouse.click(5, 5);
  await button(page, 'Cancel').click();
  await goBack(page);
  await cards(page).click();
  await button(page, 'Return').click();
  await button(page, 'Return record').click();
  await expect(page.getByRole('alert')).toContainText(`Returned by Sarah Okafor${comment}`);
  await expect
    .poll(() => server.rows('select status from records where review_comment = $1', [comment]))
    .toEqual([{ status: 'returned' }]);

  await goBack(page);
  await button(page, 'Clear search').click();
  await find(page, 'SI-021 substation');
  await button(page, 'Approve').click();
  await button(page, 'Approve record').click();
  await expect(page.getByRole('listitem').last()).toContainText('Self-approved');
  await expectAccessible();
});

test('a version that arrives during a review cannot be approved unseen', async ({
  onSite,
  server,
  site,
}) => {
  const by = { orgId: site.worker.org_id, id: null };
  await setUp.updatePerson(server.services, by, site.worker.id, { role: 'supervisor' });
  const [first, second, reviewer] = await Promise.all([
    onSite('worker'),
    onSite('worker'),
    onSite('supervisor'),
  ]);
  const { page } = reviewer;
  await second.setAirplaneMode(true);
  for (const [phone, people] of [
    [first, '7'],
    [second, '19'],
  ] as const) {
    await openTile(phone.page, 'Diary');
    await button(phone.page, /^Today/).click();
    await fillDiary(phone.page, people);
    await button(phone.page, 'Submit').click();
    await expect.poll(site.records).toHaveLength(1);
  }
  await syncInPlace(reviewer);
  await find(page, '#1');
  await button(page, 'Approve').click();

  await second.setAirplaneMode(false);
  await expect.poll(site.records).toMatchObject([{ answers: { labourCount: 19 } }]);
  await syncInPlace(reviewer);
  await expect(shown(page, 'Tomasz Nowak sent a newer version')).toBeVisible();
  await expect(button(page, /^Approve/)).toHaveCount(0);
  await expect(answer(page, 'People on site')).toContainText('7');
  await reviewer.expectAccessible();

  await button(page, 'Read the new version').click();
  await expect(answer(page, 'People on site')).toContainText('19');
  await button(page, 'Approve').click();
  await button(page, 'Approve record').click();
  await expect
    .poll(site.records)
    .toMatchObject([{ status: 'approved', answers: { labourCount: 19 } }]);
});
