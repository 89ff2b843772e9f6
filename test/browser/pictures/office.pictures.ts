import type { Locator } from '@playwright/test';
import {
  button,
  card,
  confirm,
  dialog,
  expect,
  fill,
  goTo,
  link,
  row,
  rows,
  test,
  tick,
} from '../console/support';
import { foundEmptyOrganisation, holdWorkOnPhone } from '../console/support/arrivals';
import { savePicture } from './save-picture';

/** Takes the picture once this is on the page, and everything has loaded. */
async function photograph(subject: Locator) {
  const page = subject.page();
  await subject.waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page.getByRole('status').filter({ hasText: /./ })).toHaveCount(0);
  await page.waitForFunction(() => [...document.images].every(({ complete }) => complete));
  await page.mouse.move(0, 0);
  return page.screenshot({ animations: 'disabled' });
}

const save = async (name: string, subject: Locator) =>
  savePicture(`office-${name}`, [await photograph(subject)]);

test('setting up', async ({ desk, server }) => {
  await save('first-steps', card(await desk(await foundEmptyOrganisation(server)), '0 of 4 done'));

  const page = await desk('admin', 'people');
  await button(page, 'Invite person').click();
  await fill(dialog(page), { 'Full name': 'Inés Ortega', Email: 'ines@harbourline.example' });
  await page.getByRole('radio', { name: 'Supervisor' }).check();
  for (const name of ['Calico Wharf', 'Approve records']) await tick(page, name).check();
  await save('invite', dialog(page));
  await confirm(page, 'Invite');

  await page.goto('templates');
  await link(page, 'Scaffold inspection').click();
  await button(page, /Yes\/No.*Fails on/)
    .first()
    .click();
  await save('template', button(page, 'Delete question'));

  const { projectId } = await holdWorkOnPhone(server);
  await page.goto(`projects/${projectId}`);
  await button(page, 'Take Tomasz Nowak off Calico Wharf').click();
  await confirm(page, 'Take off project');
  await page.goto('devices');
  await rows(page).click();
  await save('unsent-work', button(page, 'Take in'));
});

test('running a site', async ({ desk }) => {
  const page = await desk('supervisor');
  await save('dashboard', card(page, 'Due and out of use'));

  await link(page, 'Hired high-tip skip loader').click();
  await save('plant', card(page, 'Day by day'));

  await goTo(page, 'Timesheets');
  await button(page, 'Earlier week').click();
  await save('timesheets', row(page, 'Everyone'));

  await page.goto('records?status=submitted&failed=true');
  await row(page, 'Calico Wharf').first().click();
  await save('review', card(page, 'History'));

  await page.goto('preferences');
  await page.getByRole('radio', { name: 'Dark' }).check();
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.evaluate(() => scrollTo(0, 0));
  const atDesk = await photograph(card(page, 'Idioma'));
  await page.setViewportSize({ width: 390, height: 800 });
  await page.goto('dashboard');
  await savePicture('office-preferences', [atDesk, await photograph(card(page, 'Por aprobar'))]);
});
