import { readFile } from 'node:fs/promises';
import {
  act,
  button,
  chooseFiles,
  confirm,
  dialog,
  expect,
  expectAccessible,
  fileOf,
  fill,
  link,
  rows,
  test,
} from './support';

test('documents are uploaded together, revised, renamed and withdrawn', async ({ desk }) => {
  const page = await desk('admin', 'documents');
  await button(page, 'Upload files').click();
  await fill(dialog(page), { Folder: 'Permits / Hot works' });
  await chooseFiles(
    page,
    'Choose files',
    ...['A', 'B', 'C'].map((name) => fileOf(`${name}.txt`, `First ${name}`)),
  );
  const held = new Promise((resolve) => page.route(/name=B\.txt/, resolve, { times: 1 }));
  await button(page, 'Upload 3 files').click();
  await expect(dialog(page)).toContainText('2 of 3 uploaded');
  await expect(page.getByRole('progressbar', { name: 'B.txt' })).toBeVisible();
  await (await held).abort();
  await expect(dialog(page).getByRole('alert')).toContainText('could not be reached');
  await expectAccessible(page);
  await confirm(page, 'Upload 1 file');

  await act(page, 'Permits', 'Rename or move');
  await fill(dialog(page), { Folder: 'Live permits' });
  await confirm(page, 'Save');
  await link(page, 'Live permits').click();
  await link(page, 'Hot works').click();
  await expect(rows(page)).toHaveText([/A\.txt/, /B\.txt/, /C\.txt/]);

  await act(page, 'A.txt', 'Upload new revision');
  await chooseFiles(page, 'Choose a file', fileOf('A final.txt', 'Second A'));
  await confirm(page, 'Upload 1 file');
  await button(page, 'Upload files').click();
  await chooseFiles(page, 'Choose files', fileOf('A.txt', 'Third A'));
  await expect(dialog(page)).toContainText('Replaces revision 2');
  await confirm(page, 'Upload 1 file');

  await act(page, 'A.txt', 'Revisions');
  await expect(dialog(page).getByRole('listitem')).toHaveCount(3);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    link(dialog(page), 'Download A.txt, revision 2').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toBe('Second A');
  await confirm(page, 'Close');

  await act(page, 'B.txt', 'Rename or move');
  await fill(dialog(page), { Name: 'Roof.txt' });
  await confirm(page, 'Save');
  await act(page, 'C.txt', 'Withdraw');
  await confirm(page, 'Withdraw');
  await expect(rows(page)).toHaveText([/A\.txt/, /Roof\.txt/]);
  await button(page, 'Withdrawn').click();
  await expect(rows(page)).toHaveText([/C\.txt/]);
});
