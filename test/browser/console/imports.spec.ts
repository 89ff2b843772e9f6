import {
  button,
  card,
  chooseFiles,
  expect,
  expectAccessible,
  fileOf,
  link,
  row,
  rows,
  test,
} from './support';

const REGISTER = fileOf(
  'plant.csv',
  Buffer.from(
    [
      'Plant register;;',
      '',
      'TAG;Bezeichnung;type',
      '00123;Rüttelplatte;Compactor',
      ';No tag;Pump',
      '00123;Again;Pump',
      '12345;Known;Excavator',
    ].join('\r\n'),
    'latin1',
  ),
);

test('a register is imported as Excel saved it, and a second import adds nothing', async ({
  desk,
  server,
}) => {
  const page = await desk('admin', 'assets/import');
  async function preview(chooser: string) {
    await chooseFiles(page, chooser, REGISTER);
    await expect(page.getByRole('alert')).toContainText('not in this text encoding');
    await page.getByLabel('Text encoding').selectOption('windows-1252');
    await page.getByLabel('Use of Bezeichnung').selectOption('Name');
    await expect(page.getByText('No column is matched to Project')).toBeVisible();
    await page.getByLabel('Project, if a row has none').selectOption('Calico Wharf');
  }

  await preview('Choose a file');
  await expect(rows(card(page, 'Rows'))).toHaveText([/^5.*Tag is empty/, /^6.*same as in row 4/]);
  await expectAccessible(page);
  await button(page, 'Add 1 asset').click();
  await expect(page.getByRole('heading', { name: '1 asset added' })).toBeVisible();
  expect(await server.rows(`select name from assets where tag = '00123'`)).toEqual([
    { name: 'Rüttelplatte' },
  ]);

  await preview('Choose another file');
  await expect(button(page, 'Nothing to add')).toBeDisabled();
});

test('people are imported on to their projects, and invited', async ({ desk, server }) => {
  const page = await desk('admin', 'people');
  await link(page, 'Import').click();
  await chooseFiles(
    page,
    'Choose a file',
    fileOf(
      'crew.csv',
      'First name,Last name,Email,Role,Project\nŁucja,Wójcik,LUCJA@harbourline.example,supervisor,HL-214\n',
    ),
  );
  await button(page, 'Add 1 person').click();
  await link(page, 'View people').click();
  await expect(row(page, 'Łucja Wójcik')).toContainText(/Supervisor.*Calico Wharf.*Invited/);
  expect((await server.mail.nextTo('lucja@harbourline.example')).links[0]).toContain(server.url);
});
