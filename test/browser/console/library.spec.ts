import { setUp } from '@toeboard/server';
import logins from '../../../dev/logins.json' with { type: 'json' };
import { workbookOf } from '../../../server/test/template-imports/workbook';
import {
  button,
  card,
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

test('a new organisation is led to the library, and adds templates from it once', async ({
  desk,
  server,
}) => {
  const { id: orgId } = await setUp.createOrganisation(server.services, { name: 'Newly Built' });
  const founder = { email: 'nell@newly.example', password: logins.admin.password };
  await setUp.addPerson(
    server.services,
    { orgId, id: null },
    { ...founder, name: 'Nell', role: 'supervisor', admin: true },
  );

  const page = await desk(founder);
  await link(page, 'Open the library').click();
  await expect(page.getByText('An AI model wrote this library')).toBeVisible();
  await tick(page, 'Dumper pre-use check').check();
  await tick(page, 'Site induction').check();
  await expectAccessible(page);

  await link(page, 'Preview Scaffold inspection report').click();
  await expect(card(page, 'Before you use it')).toContainText('an interval that you choose');
  await tick(page, 'Tick to add with others').check();
  await expectAccessible(page);
  await link(page, 'Starter library').click();

  await button(page, 'Add 3 templates').click();
  await page.getByRole('radio', { name: 'Published' }).check();
  await fill(dialog(page), { 'Dumper pre-use check': ' ' });
  await button(page, 'Add and publish').click();
  await expect(dialog(page).getByRole('alert')).toHaveText('This is required.');
  await fill(dialog(page), { 'Dumper pre-use check': 'Site dumper' });
  await expectAccessible(page);
  await confirm(page, 'Add and publish');
  await expect(rows(page)).toHaveText([
    /Site dumper.*Published/,
    /^Scaffold.*Published/,
    /^Site induction.*Published/,
  ]);

  await link(page, 'Starter library').click();
  await expect(page.getByText('Already added')).toHaveCount(3);
  await tick(page, 'Site induction').check();
  await button(page, 'Add 1 template').click();
  await expect(dialog(page)).toContainText('You already have Site induction');
  await confirm(page, 'Add as a draft');
  await expect(row(page, 'Site induction (2)')).toContainText('Draft');
});

test('a list, a checklist and an XLSForm are previewed by row, and become drafts', async ({
  desk,
}) => {
  const page = await desk('admin', 'templates/import');
  const losses = card(page, 'What could not be carried over');

  await textbox(page, 'One question on each line').fill(
    'Tower check\nBase:\n- Castors locked\n- Any damage?',
  );
  await button(page, 'Preview the list').click();
  await expect(rows(losses)).toHaveText([/^4.*Any damage\?.*Yes fails it/]);
  await button(page, 'Create the draft').click();
  await expect(button(page, 'Publish')).toBeVisible();

  await goTo(page, 'Templates');
  await expect(row(page, 'Tower check')).toContainText('Draft');
  await link(page, 'Import').click();
  await chooseFiles(
    page,
    'Choose a file',
    fileOf('plate.csv', Buffer.from('Item;Hinweis\nRüttelplatte;Look underneath', 'latin1')),
  );
  await expect(page.getByRole('alert')).toContainText('not in this text encoding');
  await page.getByLabel('Text encoding').selectOption('windows-1252');
  await expect(rows(losses)).toHaveText([/^2.*Nothing in column “Hinweis” is used/]);
  await page.getByLabel('Use of Hinweis').selectOption('Guidance');
  await expect(card(page, 'Questions')).toContainText(/Rüttelplatte.*Look underneath/);

  await button(page, 'Start again').click();
  const survey = `type ¦ name ¦ label::English ¦ label::Polski ¦ required ¦ relevant
    decimal ¦ depth ¦ Depth ¦ Głębokość ¦ yes

    text ¦ support ¦ Support ¦ Obudowa ¦ yes ¦ \${depth} * 2 > 3`;
  await chooseFiles(page, 'Choose a file', fileOf('Wykop.xlsx', await workbookOf({ survey })));
  await page.getByLabel('Language').selectOption('Polski');
  await expect(rows(losses)).toHaveText([/^4.*Obudowa.*always shown and is optional/]);
  await expectAccessible(page);
  await button(page, 'Create the draft').click();
  await button(page, 'Publish').click();
  await confirm(page, 'Publish version 1');
  await goTo(page, 'Templates');
  await expect(row(page, 'Wykop')).toContainText('Published');
});
