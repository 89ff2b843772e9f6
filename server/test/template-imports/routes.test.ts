import { limits } from '@toeboard/domain';
import { LOSSES_SHOWN } from '@toeboard/domain/admin';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { office } from '../admin/support';
import { damages, expectClearAnswer, forAll } from '../bad-input/support';
import { serverForFile, times } from '../support';
import { workbookOf } from './workbook';

const { ada, wendy, inspection } = await office(await serverForFile());

const PASTED = { pasted: true };
const linesOf = (count: number, make: (index: number) => string) => times(count, make).join('\n');
const questions = (count: number) => linesOf(count, (index) => `Is bay ${index} clear?`);

test('a preview stores nothing, and its draft can be stored, published and filled in', async () => {
  const body = 'Tower\nQuestion,Type\nCastors locked?,\nHeight,Number';
  const { kind, draft } = await ada.call('previewTemplateImport', { body });
  expect(await ada.call('listTemplates')).toHaveLength(1);

  const template = await ada.call('importTemplate', { body: { kind, draft } });
  expect(template).toMatchObject({ title: 'Tower', kind: 'inspection', status: 'draft', draft });
  expect((await wendy.pull()).templates).toHaveLength(1);

  await ada.call('publishTemplate', { params: template, body: template });
  const record = inspection({}, { templateId: template.id, answers: { q1: 'no', q2: 4 } });
  expect((await wendy.write('record', record)).status).toBe(200);
});

test('the most questions that a template can have are imported', async () => {
  const body = await ada.call('previewTemplateImport', {
    body: questions(limits.templateFields),
    query: PASTED,
  });
  expect((await ada.call('importTemplate', { body })).fieldCount).toBe(limits.templateFields);
});

test('every loss is counted, though not every one is listed', async () => {
  const body = `Question,Type\nSafe?\n${linesOf(LOSSES_SHOWN + 5, () => ',Text')}`;
  const { counts, losses } = await ada.call('previewTemplateImport', { body });
  expect([counts.leftOut, losses.length]).toEqual([LOSSES_SHOWN + 5, LOSSES_SHOWN]);
});

const sharingOneLongList = await workbookOf({
  survey: `type ¦ name\n${linesOf(200, (index) => `select_one plots ¦ q${index}`)}`,
  choices: `list_name ¦ name\n${linesOf(1_000, (index) => `plots ¦ Plot ${index}`)}`,
});

test.each([
  ['one question too many', questions(limits.templateFields + 1), PASTED, 'template_too_large'],
  ['too many rows', linesOf(limits.templateImportRows + 1, () => '1'), {}, 'template_too_large'],
  [
    'too much pasted text',
    'a'.repeat(limits.importedTemplateBytes + 1),
    PASTED,
    'template_too_large',
  ],
  ['a small file that makes a vast draft', sharingOneLongList, {}, 'template_too_large'],
  ['too large a file', Buffer.alloc(limits.importBytes + 1), {}, 'import_too_large'],
  ['a blank list', ' \n\n', PASTED, 'import_empty'],
  ['the wrong encoding', Buffer.from('Geländer fest?', 'latin1'), {}, 'wrong_encoding'],
  ['an XLS file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), {}, 'import_unreadable'],
  ['two columns of questions', 'a,b', { columns: ['question', 'question'] }, 'invalid'],
])('%s is refused', async (_name, body, query, code) => {
  expect(await ada.tries('previewTemplateImport', { body, query })).toBe(code);
});

test('a damaged file gets a draft or a clear refusal', () => {
  const file = Buffer.from(
    'Site: ___\nQuestion,Type,Options,Min,Points\n1. Tied? *,Y/N,,,3\n"If no, why?",Choice,"A, B",1',
  );
  return forAll(fc.tuple(damages, fc.boolean()), 100, async ([damage, pasted]) =>
    expectClearAnswer(
      await ada.send('previewTemplateImport', { body: damage(file), query: { pasted } }),
    ),
  );
});
