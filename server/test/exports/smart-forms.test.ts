import { expect, test } from 'vitest';
import { company, photo, serverForFile } from '../support';
import { readCsv, readPdf, readXlsx } from './reading';
import { download, submit } from './support';

const server = await serverForFile();
const { by, wendy, sam, inspection, defect } = await company(server);

const field = (label: string, type, more = {}) => ({
  key: label.toLowerCase(),
  label,
  type,
  required: false,
  ...more,
});
const template = await server.setUp.publishTemplate(by, {
  kind: 'inspection',
  title: 'Manhole',
  fields: [
    field('Tested', 'date', { section: 'The job', withTime: true }),
    field('Work', 'choice', { options: ['Survey', 'Jetting'], multiple: true }),
    field('Oxygen', 'number', { section: 'Air', passMin: 19.5, critical: true, weight: 3 }),
    field('Fan', 'yesNoNa', { section: 'Ventilation', showIf: { key: 'oxygen', test: 'failed' } }),
  ],
});

async function markedPhoto() {
  const file = await photo();
  const marks = [
    { shape: 'circle', x: 500, y: 300, radius: 80 },
    { shape: 'arrow', x: 400, y: 300, tailX: 100, tailY: 100 },
  ];
  return { ...file, media: { ...file.media, markup: { width: 1000, height: 750, marks } } };
}

const filled = (answers, remarks?) => inspection({}, { templateId: template.id, answers, remarks });
const shot = await markedPhoto();
const failed = await submit(
  wendy,
  filled(
    { tested: '2027-03-28T01:30', work: ['Survey', 'Jetting'], oxygen: 18, fan: 'yes' },
    { oxygen: { note: 'Low at the bottom', photos: [shot.id] } },
  ),
  [shot],
);
const passed = await submit(wendy, filled({ oxygen: 21, fan: 'no' }, { fan: { note: 'Stale' } }));
const pdfOf = async (path: string) => readPdf(await download(wendy, `/${path}/pdf`));

test('a PDF has the score, sections, notes, and each marked photo beside its original', async () => {
  const { text, images, signatures: strokes } = await pdfOf(`records/${failed.id}`);
  expect(text).toContain('25% (1 of 4 points)');
  expect(text).toMatch(
    /The job Tested 28 Mar 2027, 01:30 Work Survey; Jetting Air Oxygen Critical item · Passes at 19.5 or more 18 · Failed Note Low at the bottom.*With marks.*Original.*Ventilation Fan Yes/,
  );
  expect([images.length, strokes]).toEqual([2, 2]);
  expect((await pdfOf(`records/${passed.id}`)).text).not.toMatch(/Ventilation|Fan|Stale|Failed/);
});

test('an export has the score and the notes, and tells a hidden question from a blank one', async () => {
  expect(readCsv(await download(sam, '/exports/records.csv'))).toMatchObject([
    {
      'Score (%)': '25',
      'Critical failures': '1',
      Work: 'Survey; Jetting',
      Fan: 'Yes',
      'Item notes': '[Oxygen] Low at the bottom (1 photo)',
    },
    { 'Score (%)': '100', 'Failed items': '0', Work: '', Fan: '(not asked)', 'Item notes': '' },
  ]);
  const [row] = await readXlsx(await download(sam, '/exports/records.xlsx'));
  expect(row).toMatchObject({ Tested: new Date('2027-03-28T01:30Z'), 'Score (%)': 25 });
});

test('a defect’s PDF and export say what was found', async () => {
  const body = defect({ description: 'Low at the bottom' });
  await submit(wendy, body, [await markedPhoto()], 'defect');
  expect((await pdfOf(`defects/${body.id}`)).text).toMatch(/Low at the bottom.*With marks/);
  expect(readCsv(await download(sam, '/exports/defects.csv'))).toMatchObject([
    { 'What was found': 'Low at the bottom' },
  ]);
});
