import { limits } from '@toeboard/domain';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { serverForFile } from '../support';
import { office, pluck } from './support';

const { ada, projectId } = await office(await serverForFile());

const upload = (body, query = {}) => ({
  params: { subject: 'assets' },
  query: { projectId, ...query },
  body,
});
const preview = (body, query?: object) => ada.call('previewImport', upload(body, query));
const refusalOf = (body, query?: object) => ada.tries('previewImport', upload(body, query));

const PLATE = {
  tag: '00123',
  name: 'Rüttelplatte, 18" ’09',
  type: 'Compactor',
  project: 'Mill Street',
};
const NAME = '"Rüttelplatte, 18"" ’09"';
const CLEAN = `Tag,Name,Type\n00123,${NAME},Compactor\n`;

describe('a CSV file', () => {
  test.each([
    ['nothing odd', CLEAN],
    [
      'a byte-order mark and mixed line ends',
      `\ufeff"Tag",Name,Type\r\n\n00123,${NAME},Compactor\r`,
    ],
    ['semicolons', `sep=;\nTag;Name;Type\n00123;${PLATE.name};Compactor`],
    ['tabs and an empty column', `Tag\t\tName\tType\n00123\t\t${PLATE.name}\tCompactor`],
    [
      'a title with commas',
      `Plant, tools, and so on\nSite:;Mill Street\n;;\nTag;Name;Type\n00123;${NAME};Compactor\n;;`,
    ],
    [
      'other headers',
      `CATEGORY *,Model,asset_tag,Asset Name (required)\nCompactor,M1,00123,${NAME}`,
    ],
    ['padding', `Tag, Name, Type\n 00123\u00a0, ${NAME} , Compactor\u200b,,`],
    ['a protected tag and a repeated header', `${CLEAN.replace('00123', '="00123"')}Tag,Name,Type`],
    ['decomposed accents', CLEAN.normalize('NFD')],
  ])('with %s reads the same', async (_name, text) => {
    expect((await preview(text)).rows).toMatchObject([{ outcome: 'new', values: PLATE }]);
  });

  test.each([
    ['windows-1252', Buffer.from(CLEAN.replace('’', '\x92'), 'latin1')],
    ['utf-16le', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ])('in %s is refused as UTF-8, and exact once that is chosen', async (encoding, bytes) => {
    expect(await refusalOf(bytes)).toBe('wrong_encoding');
    expect(pluck((await preview(bytes, { encoding })).rows, 'values')).toEqual([PLATE]);
  });

  test('with a quotation that never ends is refused by its row', async () => {
    const reply = await ada.send('previewImport', upload(`${CLEAN}\n2,"Pump,Pump\n3,Saw,Saw\n`));
    expect(reply.json().message).toMatch(/^Row 4 /);
  });
});

describe('a workbook', async () => {
  const workbook = await writeWorkbook([
    { sheet: 'Notes', data: [['Read me first']] },
    {
      sheet: 'Plant',
      data: [
        ['Plant register'],
        [],
        [null, 'Tag', 'Name', 'Type'],
        [null, { value: 123, format: '00000' }, PLATE.name, 'Compactor'],
        [null, 5012345678900, 'Saw & blade', 'Saw'],
        [null, { value: 4200, format: '#,##0.00' }, 'Saw', 'Saw'],
        [null, 1e17, 'Saw', 'Saw'],
      ],
    },
  ]).toBuffer();
  const withSheet = (xml: string) =>
    Buffer.from(zipSync({ ...unzipSync(workbook), 'xl/worksheets/sheet2.xml': Buffer.from(xml) }));

  test('is read from its likeliest sheet, with numeric tags as they are printed', async () => {
    expect(await preview(workbook)).toMatchObject({
      sheets: ['Notes', 'Plant'],
      sheet: 'Plant',
      rows: [
        { row: 4, values: PLATE },
        { values: { tag: '5012345678900', name: 'Saw & blade' } },
        { values: { tag: '4200' } },
        { problems: [{ code: 'spoilt_value' }] },
      ],
    });
    expect((await preview(workbook, { sheet: 'Notes' })).missing).toContain('tag');
  });

  test('that unpacks to far more than its size is refused, whatever size it states', async () => {
    const swollen = withSheet(`<a>${' '.repeat(4_000_000)}</a>`);
    expect(await refusalOf(swollen)).toBe('import_too_large');
    const statedSize = swollen.lastIndexOf('xl/worksheets/sheet2.xml') - 22;
    swollen.writeUInt32LE(100, statedSize);
    expect(await refusalOf(swollen)).toBe('import_unreadable');
  });

  test('that is damaged, or reaches to the last cell, is refused', async () => {
    const farthest = withSheet('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');
    expect(await refusalOf(farthest, { sheet: 'Plant' })).toBe('import_too_large');
    expect(await refusalOf(withSheet('<row><c>'))).toBe('import_unreadable');
    expect(await refusalOf(workbook.subarray(0, 500))).toBe('import_unreadable');
  });
});

test.each([
  ['no rows', '\n,,\n', 'import_empty'],
  ['an old XLS file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'import_unreadable'],
  ['one endless row', ','.repeat(2_000_000), 'import_unreadable'],
  ['too many bytes', Buffer.alloc(limits.importBytes + 1, 'a'), 'import_too_large'],
  [
    'too many rows',
    `Tag,Name,Type\n${'1,a,b\n'.repeat(limits.importRows + 1)}`,
    'import_too_large',
  ],
  ['too many columns', 'a,'.repeat(limits.importColumns + 1), 'import_too_large'],
])('%s is refused by name', async (_name, body, code) => {
  expect(await refusalOf(body)).toBe(code);
});
