import { auditPackUrl } from '@toeboard/domain/admin';
import { expect, test } from 'vitest';
import { office, pluck } from '../admin/support';
import { readCsv, readPack, readPdf, readXlsx } from '../exports/reading';
import { download, submitDaywork } from '../exports/support';
import { serverForFile } from '../support';
import { accepting, expectFilledIn, speaking, TRICKY } from './support';

const server = await serverForFile({ time: { now: () => Date.parse('2027-01-20T15:30Z') } });
const site = await office(server);
const { ada, sam, projectId } = site;
const inSpanish = speaking(server, ada, 'es-ES');

const asset = await site.addAsset();
const inspection = await sam.write('record', site.inspection({ safe: 'no', depth: 2.125 }));
const diary = await sam.write('record', site.diary({ date: '2027-01-19' }));
const daywork = await submitDaywork(site, [{ type: 'plant', label: 'Grúa', qty: 1.5, unit: 'h' }]);
const defect = await sam.write('defect', site.defect({ dueDate: '2027-01-10' }));
await sam.write(
  'defectEvent',
  site.step(defect, 'assign', { assigneeId: (await site.hire(TRICKY)).id }),
);
await sam.writeAll('clockEvent', [site.punch('in', { at: site.ago(90) }), site.punch('out')]);

const printed = async (who, url) =>
  (await readPdf(await download(who, url))).text.replace(/\s/g, ' ');

test.each([
  ['', 'Submitted 20 Jan 2027, 15:30', '2.125'],
  ['de, es;q=0', 'Submitted 20 Jan 2027, 15:30', '2.125'],
  [';;q=x,,-', 'Submitted 20 Jan 2027, 15:30', '2.125'],
  ['en-US', 'Submitted Jan 20, 2027, 3:30 PM', '2.125'],
  ['en;q=0.5, fr, es-ES;q=0.8', 'Enviado 20 ene 2027, 15:30', '2,125'],
  ['es-MX', 'Enviado 20 ene 2027', '2.125'],
])('a PDF for “%s” says “%s” and %s', async (tags, when, depth) => {
  const text = await printed(speaking(server, ada, tags), `/records/${inspection.id}/pdf`);
  expect(text).toContain(when);
  expect(text).toContain(`Depth ${depth}`);
});

test.each([
  ['an inspection', `/records/${inspection.id}/pdf`, ['Inspección #', 'Safe? No · No conforme']],
  ['a diary', `/records/${diary.id}/pdf`, ['Diario de obra', 'Clima Lluvia', 'Personas en obra 4']],
  [
    'a daywork',
    `/records/${daywork.id}/pdf`,
    ['Total de maquinaria 1,5 h', 'Firma del supervisor'],
  ],
  ['a defect', `/defects/${defect.id}/pdf`, ['Gravedad alta', 'Vencido', `A ${TRICKY}`]],
  ['a register', `/assets/${asset.id}/register.pdf`, ['Historial de revisiones', 'al 20 ene 2027']],
])('%s prints in Spanish, with people’s own words as they were', async (_name, url, phrases) => {
  const text = await printed(inSpanish, url);
  for (const phrase of phrases) expect(text).toContain(phrase);
  expectFilledIn(text);
});

test('a spreadsheet’s words are translated, and its numbers and dates are not', async () => {
  expect(readCsv(await download(inSpanish, '/exports/records.csv'))).toMatchObject([
    {
      Tipo: 'Inspección',
      Estado: 'Enviado',
      'Enviado el': '2027-01-20 15:30:00',
      'Trench: Depth': '2.125',
      'Diario: Clima': '(no se preguntó)',
    },
    { 'Día de trabajo': '2027-01-19', 'Diario: Clima': 'Lluvia' },
    { 'Trabajo extra: Firma del supervisor': 'Firmado' },
  ]);
  expect(await readXlsx(await download(inSpanish, '/exports/defects.xlsx'))).toMatchObject([
    { Gravedad: 'Alta', Vencido: 'Sí', 'Fecha límite': new Date('2027-01-10') },
  ]);
  expect(readCsv(await download(inSpanish, '/exports/weekly-hours.csv'))).toMatchObject([
    { Miércoles: '1.5', Incidencias: 'Sin ubicación' },
  ]);
});

test('an audit pack follows its link’s locale, and keeps its paths and a title for each column', async () => {
  const packIn = async (locale) =>
    readPack(await download(ada, auditPackUrl(projectId, { locale }))).files;
  const [english, spanish] = [await packIn(undefined), await packIn('es-MX')];
  expect(Object.keys(spanish)).toEqual(Object.keys(english));
  expect(spanish['journal.csv']).toEqual(english['journal.csv']);
  const titlesIn = (file) => new Set(String(file).split('\r\n')[0].split(',')).size;
  for (const path of Object.keys(english).filter((each) => each.endsWith('.csv'))) {
    expect(titlesIn(spanish[path]), path).toBe(titlesIn(english[path]));
  }
  const readMe = String(spanish['README.txt']);
  expect(readMe).toMatch(/^Registros: +3$/m);
  expect(readMe).toContain('ejecute:  sha256sum -c manifest.sha256');
  expectFilledIn(readMe);
});

test('an error keeps its code, and its message follows the request', async () => {
  const refusal = async (headers) => (await site.wendy.get('/nowhere', headers)).json();
  expect(await refusal({})).toEqual({ code: 'not_found', message: 'Not found.' });
  expect(await refusal(accepting('es'))).toEqual({ code: 'not_found', message: 'No se encontró.' });
});

test.each([
  ['inspección', inspection],
  ['INSPECCION', inspection],
  ['diario', diary],
  ['diary', diary],
  ['trabajo extra grua', daywork],
])('a search for “%s” finds its kind', async (search, { id }) => {
  expect(pluck(await ada.list('listRecords', { search }), 'id')).toEqual([id]);
});
