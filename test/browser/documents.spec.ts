import type { Page } from '@playwright/test';
import { setUp } from '@toeboard/server';
import { expect, makePhoto, type Phone } from './support';
import { goBack, openTab, syncInPlace } from './support/browsing';
import { button, shown } from './support/filling';
import { test as base } from './support/new-site';

const DOWNLOADS = '**/documents/*/file';

const test = base.extend<{ worker: Phone }>({
  async worker({ syncedPhone }, use) {
    const phone = await syncedPhone('worker');
    await button(phone.page, /^Calico Wharf/).click();
    await openTab(phone.page, 'Documents');
    await use(phone);
  },
});

const row = (page: Page, hasText: string) => page.getByTestId('document-row').filter({ hasText });
const open = (page: Page, name: string) => button(page, new RegExp(`^${name}`)).click();
const save = (page: Page, name: string) => button(page, `Save ${name} for offline use`).click();
const painted = (page: Page) => page.frameLocator('iframe').locator('canvas').first();

test(
  'a document saved for offline use opens in airplane mode',
  { tag: '@acceptance' },
  async ({ worker }) => {
    const { page } = worker;
    const name = 'Drainage method statement.pdf';
    await open(page, 'Method statements');
    await save(page, name);
    await expect(row(page, name)).toContainText('Saved offline');
    await worker.expectAccessible();

    await worker.setAirplaneMode(true);
    await worker.restart();
    await openTab(page, 'Documents');
    await page.getByRole('searchbox').fill('drainage');
    await expect(page.getByTestId('document-row')).toHaveCount(2);
    await open(page, name);
    await expect(shown(page, 'Page 1 of 2')).toBeVisible();
    const fitted = (await painted(page).boundingBox())!;
    await worker.expectAccessible();
    await button(page, 'Zoom in').click();
    await expect
      .poll(async () => (await painted(page).boundingBox())?.width)
      .toBeGreaterThan(fitted.width);
  },
);

test('a folder is saved with all inside it, and once removed its files need a connection', async ({
  worker,
}) => {
  const { page } = worker;
  await worker.setAirplaneMode(true);
  await save(page, 'Drawings');
  await expect(row(page, 'Drawings')).toContainText('0 of 2 saved');
  await worker.setAirplaneMode(false);
  await expect(row(page, 'Drawings')).toContainText('Saved offline');
  await worker.expectAccessible();

  await worker.setAirplaneMode(true);
  const handedOver = page.waitForEvent('download');
  for (const name of ['Drawings', 'Drainage', 'Manhole schedule.csv']) await open(page, name);
  expect((await handedOver).suggestedFilename()).toBe('Manhole schedule.csv');
  await goBack(page);
  await button(page, 'Back to Drawings').click();
  await button(page, 'Back to All documents').click();

  await button(page, 'Remove Drawings from this phone').click();
  await button(page, 'Remove').click();
  await expect(row(page, 'Drawings')).not.toContainText('Saved');
  for (const name of ['Drawings', 'Site plan.pdf']) await open(page, name);
  await expect(shown(page, 'This document needs a connection')).toBeVisible();
  await worker.expectAccessible();
  await worker.setAirplaneMode(false);
  await expect(painted(page)).toBeVisible();
});

test('a download can be cancelled, and one that a Wi-Fi portal answers can be tried again', async ({
  worker,
}) => {
  const { page } = worker;
  const name = 'Site rules.pdf';
  await page.route(DOWNLOADS, () => undefined);
  await save(page, name);
  await expect(page.getByRole('progressbar', { name: `Downloading ${name}` })).toBeVisible();
  await worker.expectAccessible();
  await button(page, `Cancel download of ${name}`).click();

  await page.route(DOWNLOADS, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );
  await save(page, name);
  await expect(row(page, name).getByRole('alert')).toBeVisible();
  await expect(row(page, name)).toContainText('Waiting to download');
  await worker.expectAccessible();
  await page.unroute(DOWNLOADS);
  await button(page, 'Try again').click();
  await expect(row(page, name)).toContainText('Saved offline');
});

test('a superseded copy still opens, marked out of date, until the new one arrives', async ({
  worker,
  server,
  site,
}) => {
  const { page } = worker;
  const name = 'Scaffold edge protection.jpg';
  await open(page, 'Safety');
  await save(page, name);
  await expect(row(page, name)).toContainText('Saved offline');

  await page.route(DOWNLOADS, (route) => route.abort());
  const revised = { mime: 'image/jpeg', content: [(await makePhoto()).buffer] };
  const [{ id }] = await server.rows(
    `select d.id from documents d join projects p on p.id = d.project_id
     where d.name = $1 and p.name = 'Calico Wharf'`,
    [name],
  );
  await setUp.reviseDocument(server.services, { orgId: site.worker.org_id, id: null }, id, revised);
  await syncInPlace(worker);
  await expect(row(page, name)).toContainText('Out of date');
  await worker.setAirplaneMode(true);
  await open(page, name);
  await expect(page.getByRole('alert')).toContainText(
    'This is revision 1. Revision 2 has replaced it.',
  );
  await expect(painted(page)).toBeVisible();
  await worker.expectAccessible();

  await page.unroute(DOWNLOADS);
  await worker.setAirplaneMode(false);
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(shown(page, /^Rev 2/)).toBeVisible();
});
