import {
  act,
  button,
  card,
  confirm,
  dialog,
  expect,
  expectAccessible,
  fill,
  goTo,
  link,
  row,
  rows,
  test,
  tick,
} from './support';
import { downloadFrom, readCsv, readPack } from './support/downloads';

test('an admin exports a leaver’s data, and then anonymises them @console', async ({
  desk,
  server,
}) => {
  const [{ id }] = await server.rows(`select id from users where name = 'Tomasz Nowak'`);
  const [talk] = await server.rows(
    `select id from records where kind = 'briefing' and content like '%Tomasz%'`,
  );
  await server.rows(`insert into devices (user_id, id, name) values ($1, $1, 'Pixel 8')`, [id]);
  const page = await desk('admin', `people/${id}`);

  await button(page, 'Export data').click();
  await expect(dialog(page)).toContainText('Read it before you hand it over');
  await tick(page, /Inspector’s signature/)
    .first()
    .check();
  const { name, content } = await downloadFrom(page, () => confirm(page, 'Download ZIP'));
  expect(name).toBe('tomasz-nowak-personal-data.zip');
  const { files } = readPack(content);
  expect(readCsv(files['profile.csv'])).toMatchObject([{ Name: 'Tomasz Nowak' }]);
  expect(Object.keys(files).join()).toMatch(/inspection-\d+\/files\/[\w-]+\.svg/);

  await expect(card(page, 'Personal data')).toContainText('Disable their account first');
  await expect(button(page, 'Anonymise')).toBeDisabled();
  await act(page, 'Tomasz Nowak', 'Disable account');
  await confirm(page, 'Disable account');
  await button(page, 'Anonymise').click();
  await expect(dialog(page)).toContainText(
    /Removed.*signatures.*Kept.*hours.*Not reached.*backups/,
  );
  await tick(page, /cannot be undone/).check();
  await expect(button(page, 'Anonymise for good')).toBeDisabled();
  await tick(page, /1 phone of theirs is signed out/).check();
  await expect(dialog(page)).toContainText('Which of these signatures are theirs?');
  await expectAccessible(page);
  await confirm(page, 'Anonymise for good');

  await expect(card(page, 'Personal data')).toContainText('Done.', { timeout: 60_000 });
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/^Anonymous \w{6}$/);
  await expect(page.getByRole('main')).not.toContainText(/Tomasz|Pixel|@/);
  await expectAccessible(page);
  await button(page, 'Review signatures').click();
  await expect(button(page, 'Erase for good')).toBeDisabled();
  for (const kept of await dialog(page).getByRole('checkbox').all()) await kept.check();
  await confirm(page, 'Erase for good');
  const signaturesKept = () =>
    server.rows(
      `select from media where author_id = $1 and kind = 'signature' and erased_by is null`,
      [id],
    );
  await expect.poll(signaturesKept, { timeout: 60_000 }).toEqual([]);

  await page.goto(`records/${talk.id}`);
  await expect(row(page, 'Anonymous')).toContainText('Signature removed');
  await expect(page.getByText('Personal details removed')).toBeVisible();
});

test('a visitor’s records are shown before they are anonymised', async ({ desk, server }) => {
  const page = await desk('admin', 'people');
  await button(page, 'Anonymise a visitor').click();
  await fill(page, { 'Full name': 'Dennis' });
  await button(page, 'Find records').click();
  await expect(page.getByText('No briefing or daywork names “Dennis”')).toBeVisible();
  await fill(page, { 'Full name': 'dennis achebe' });
  await button(page, 'Find records').click();
  await expect(dialog(page)).toContainText(/1 record has this name.*Briefing #\d+ · Calico Wharf/);
  await tick(page, /cannot be undone/).check();
  await expectAccessible(page);
  await confirm(page, 'Anonymise for good');
  const stillNamedBy = () =>
    server.rows(`select o.name from records r join organisations o on o.id = r.org_id
      where content like '%Achebe%'`);
  await expect.poll(stillNamedBy, { timeout: 60_000 }).toEqual([{ name: 'Pennine Civils' }]);
});

test('off-hired plant is retired, and restored', async ({ desk }) => {
  const page = await desk('admin', 'assets');
  const name = 'Hired high-tip skip loader';
  await act(page, name, 'Retire');
  await expect(dialog(page)).toContainText('leaves phones, due lists and the digest');
  await confirm(page, 'Retire asset');
  await expect(row(page, name)).toHaveCount(0);

  await page.goto('assets?retired=true');
  await expect(rows(page)).toHaveText([/skip loader.*Retired/]);
  await link(page, name).click();
  await expect(page.getByText(/^Retired on/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Restore').click();
  await confirm(page, 'Restore asset');
  await expect(card(page, 'History')).toContainText(/Restored.*Retired/);
  await goTo(page, 'Assets');
  await expect(row(page, name)).toBeVisible();
});
