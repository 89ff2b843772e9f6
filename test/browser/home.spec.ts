import { setUp } from '@toeboard/server';
import { expect, ON_SITE, test, type Phone } from './support';
import { cards, openTab } from './support/browsing';
import { button } from './support/filling';
import { arrive, heading, membershipOf, openMe } from './support/shell';

const WORKER_TILES = ['Inspection/Form', 'Defect', 'Asset check'];
const SUPERVISOR_TILES = [...WORKER_TILES, 'Briefing', 'Diary', 'Daywork'];

const expectTiles = ({ page }: Phone, titles: string[]) =>
  expect(page.getByRole('group', { name: 'Capture' }).getByRole('button')).toHaveText(
    titles.map((title) => new RegExp(title)),
  );

test(
  '3. an organisation without the clock module has no Clock tile',
  { tag: '@acceptance' },
  async ({ phone }) => {
    const supervisor = await arrive(await phone(), 'otherOrg', 'Colden Beck Culvert');
    await expectTiles(supervisor, SUPERVISOR_TILES);
    await expect(button(supervisor.page, /^Clock/)).toHaveCount(0);
  },
);

test('tiles and tabs follow the role and the modules as an admin changes them', async ({
  phone,
  server,
}) => {
  const worker = await arrive(await phone(), 'worker');
  const tabs = worker.page.getByRole('tab');
  await expectTiles(worker, ['Clock', ...WORKER_TILES]);
  await expect(tabs).toHaveText([/Capture/, /Records/, /Documents/, /Me/]);
  await worker.expectAccessible();

  const { by } = await membershipOf(server, 'worker');
  await setUp.setModules(server.services, by, ['documents']);
  await worker.restart();
  await expect(tabs).toHaveText([/Documents/, /Me/]);

  await setUp.setModules(server.services, by, ['clock']);
  await openMe(worker);
  await button(worker.page, 'Sync now').click();
  await expect(tabs).toHaveText([/Capture/, /Me/]);
  await openTab(worker.page, 'Capture');
  await expectTiles(worker, ['Clock']);
});

test('a launch opens the last project on Capture, with Clock in reach on a small phone', async ({
  phone,
}) => {
  const supervisor = await arrive(
    await phone({ viewport: { width: 360, height: 640 } }),
    'supervisor',
  );
  await supervisor.expectAccessible();
  await openMe(supervisor);
  await expect(heading(supervisor, 'Sarah Okafor')).toBeVisible();
  await supervisor.expectAccessible();
  await button(supervisor.page, /^Change project Calico/).click();
  await button(supervisor.page, /^Moss Lane/).click();
  await expect(heading(supervisor, 'Moss Lane')).toBeVisible();
  await expectTiles(supervisor, ['Clock', ...SUPERVISOR_TILES]);

  await supervisor.setAirplaneMode(true);
  await supervisor.restart();
  await expect(heading(supervisor, 'Moss Lane')).toBeVisible();
  await expect(heading(supervisor, 'For you')).toBeVisible();
  await expect(button(supervisor.page, /^Clock/)).toBeInViewport({ ratio: 1 });
  await button(supervisor.page, /^Clock Not clocked in/).click();
  await button(supervisor.page, 'Clock in').click();
  await button(supervisor.page, 'Back').click();
  await expect(button(supervisor.page, /^Clock Clocked in since \d\d:\d\d/)).toBeVisible();
  await supervisor.expectAccessible();
});

test('a long list of projects can be searched by name or code', async ({ phone, server }) => {
  const { by, userId } = await membershipOf(server, 'worker');
  for (let phase = 1; phase <= 6; phase++) {
    const { id } = await setUp.createProject(server.services, by, {
      code: `SQ-90${phase}`,
      name: `Salford Quays eastern footbridge and towpath renewal, phase ${phase}`,
      siteLat: ON_SITE.lat,
      siteLng: ON_SITE.lng,
      timeZone: 'Europe/London',
    });
    await setUp.setMember(server.services, by, { projectId: id, userId });
  }
  const worker = await arrive(await phone(), 'worker');
  await button(worker.page, 'Change project').click();
  await expect(button(worker.page, /^Calico Wharf.*Open now/)).toBeVisible();
  await worker.expectAccessible();

  const search = worker.page.getByRole('searchbox', { name: 'Search projects' });
  await search.fill('tunnel');
  await expect(heading(worker, 'No project matches')).toBeVisible();
  await search.fill('sq-904');
  await button(worker.page, /^Salford/).click();
  await expect(heading(worker, 'phase 4')).toBeVisible();
  await expect(heading(worker, 'For you')).toHaveCount(0);
  await worker.expectAccessible();
});

test('For you leads to a lone item, or to the list of several', async ({ phone }) => {
  const worker = await arrive(await phone(), 'worker');
  await button(worker.page, 'Returned to you Excavation inspection').click();
  await expect(worker.page).toHaveURL(/\/record\//);
  await button(worker.page, 'Back').click();

  await button(worker.page, /^2 defects to fix.*1 overdue/).click();
  await expect(worker.page.getByRole('tab', { name: 'Records', selected: true })).toBeVisible();
  await expect(cards(worker.page)).toHaveCount(2);
});

test('after a kill behind the camera, Capture asks for the photo again', async ({ phone }) => {
  const worker = await arrive(await phone(), 'worker');
  const title = worker.page.getByRole('textbox', { name: 'Title' });
  await button(worker.page, /^Defect/).click();
  await title.fill('Loose toeboard');
  await Promise.all([
    worker.page.waitForEvent('filechooser'),
    button(worker.page, /^Take photo/).click(),
  ]);
  await worker.restart();

  await expect(worker.page.getByRole('alert')).toContainText('Take your last photo again');
  await expect(button(worker.page, 'Resume draft Loose toeboard')).toBeVisible();
  await worker.expectAccessible();
  await button(worker.page, 'Open draft').click();
  await expect(title).toHaveValue('Loose toeboard');
});
