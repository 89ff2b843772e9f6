import { makePhoto } from '../support';
import {
  button,
  chooseFiles,
  confirm,
  dialog,
  expect,
  expectAccessible,
  fileOf,
  fill,
  goTo,
  link,
  row,
  rows,
  test,
  textbox,
  tick,
} from './support';

test('a project is created from a pasted position, staffed and archived', async ({
  desk,
  server,
}) => {
  const page = await desk('admin', 'projects');
  await button(page, 'New project').click();
  await fill(dialog(page), {
    Name: 'Quay Wall',
    Code: 'HL-214',
    'Site position': '153.4, -2.2',
    'Geofence in metres': '1,500',
  });
  await button(page, 'Create project').click();
  await expect(dialog(page).getByRole('alert')).toHaveText([
    /latitude and a longitude/,
    /number only/,
  ]);
  await expectAccessible(page);

  await fill(dialog(page), { 'Site position': '40.4168, -3.7038', 'Geofence in metres': '1500' });
  await page.getByLabel('Time zone').selectOption('Europe/Madrid');
  await button(page, 'Create project').click();
  await expect(textbox(page, 'Code')).toHaveAccessibleDescription(/already has this code/);
  await fill(dialog(page), { Code: 'HL-300' });
  await confirm(page, 'Create project');

  await button(page, 'Add members').click();
  for (const name of ['Sarah Okafor', 'Amir Rahman', 'Approve records'])
    await tick(page, name).check();
  await confirm(page, 'Add');
  await tick(page, /^Close defects: Sarah/).check();
  await button(page, 'Take Amir Rahman off Quay Wall').click();
  await confirm(page, 'Take off project');
  await expect(rows(page)).toHaveCount(1);
  await expectAccessible(page);
  expect(
    await server.rows(`select site_lat, site_lng, geofence_m, time_zone, grants
      from projects p join members m on m.project_id = p.id where code = 'HL-300'`),
  ).toEqual([
    {
      site_lat: 40.4168,
      site_lng: -3.7038,
      geofence_m: 1500,
      time_zone: 'Europe/Madrid',
      grants: ['approve', 'closeDefect'],
    },
  ]);

  await button(page, 'Archive').click();
  await confirm(page, 'Archive project');
  await goTo(page, 'Projects');
  await expect(link(page, 'Calico Wharf')).toBeVisible();
  await expect(row(page, 'Quay Wall')).toBeHidden();
  await button(page, 'Archived').click();
  await expect(rows(page)).toHaveText([/Quay Wall/]);
});

test('the organisation’s name, logo and modules are changed', async ({ desk }) => {
  const page = await desk('admin', 'organisation');
  await fill(page, { Name: 'Harbourline Group' });
  const diary = page.getByRole('switch', { name: 'Diary' });
  await diary.click();
  await confirm(page, 'Turn off');
  await expect(diary).not.toBeChecked();
  await button(page, 'Save').click();
  await expect(page.getByRole('banner')).toContainText('Harbourline Group');

  await diary.click();
  await chooseFiles(page, 'Choose an image', fileOf('logo.png', 'not a picture'));
  await expect(page.getByRole('alert')).toContainText('A logo must be');
  await chooseFiles(page, 'Choose an image', await makePhoto());
  await expect(page.getByRole('img', { name: 'Logo' })).not.toHaveJSProperty('naturalWidth', 0);
  await goTo(page, 'Audit trail');
  await expect(row(page, 'Helen Marsh changed the logo of Harbourline Group')).toBeVisible();
  await page.goto('organisation');
  await expect(diary).toBeChecked();
});
