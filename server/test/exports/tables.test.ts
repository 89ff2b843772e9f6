import { limits } from '@toeboard/domain';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { recordsExport } from '../../src/exports/records';
import { writeXlsx } from '../../src/exports/xlsx';
import { wordsIn } from '../../src/locales/words';
import { office, pluck } from '../admin/support';
import { company, inspectionFields, serverForFile, times } from '../support';
import { readCsv, readXlsx } from './reading';
import { download, submit, submitBriefing, submitDaywork } from './support';

const server = await serverForFile({ listen: true, logStream: { write() {} } });
const csv = async (who, path: string) => readCsv(await download(who, `/exports/${path}`));

test('columns cover every version, each row names its own, and not asked is not blank', async () => {
  const { by, projectId, template, wendy, sam, inspection, diary } = await company(server);
  await submit(wendy, inspection({ depth: 0 }));
  const [safe, , notes] = inspectionFields;
  const fields = [
    { ...safe, label: 'Shored?' },
    notes,
    { ...notes, key: 'more' },
    { key: 'due', label: 'Status', type: 'date' as const, required: false },
  ];
  await server.setUp.publishTemplate(by, {
    id: template.id,
    kind: 'inspection',
    title: 'Trench',
    fields,
  });
  await submit(wendy, inspection({ safe: 'no', due: '2027-03-14' }, { templateVersion: 2 }));

  const safeTitle = 'Shored? (up to v1: Safe?)';
  expect(readCsv(await download(sam, `/projects/${projectId}/records.csv`))).toMatchObject([
    {
      'Template version': '1',
      [safeTitle]: 'Yes',
      Depth: '0',
      Notes: '',
      'Notes (2)': '(not asked)',
      'Failed items': '0',
    },
    {
      'Template version': '2',
      [safeTitle]: 'No',
      Depth: '(not asked)',
      'Notes (2)': '',
      Status: 'Submitted',
      'Failed items': '1',
    },
  ]);
  const cells = await readXlsx(await download(sam, '/exports/records.xlsx'));
  expect(pluck(cells, 'Status (2)')).toEqual(['(not asked)', new Date('2027-03-14')]);

  await submit(sam, diary());
  expect((await csv(sam, 'records.csv')).at(-1)).toMatchObject({
    'Diary: Weather': 'Rain',
    'Trench: Depth': '(not asked)',
  });
});

test('any text comes back as it was, no text becomes a formula, and -5 stays a number', async () => {
  const { by, wendy, inspection } = await company(server);
  const fields = [
    { key: 'notes', label: 'Notes', type: 'text' as const, required: false },
    { key: 'level', label: '=Level', type: 'number' as const, required: false },
  ];
  const { id: templateId } = await server.setUp.publishTemplate(by, {
    kind: 'inspection',
    title: 'Levels',
    fields,
  });
  const plain = [
    'Zażółć gęślą jaźń',
    'مرحبا بالعالم',
    'One, "two"\r\nthree\nfour',
    '00123',
    '-5',
    '<b>&amp; 👍',
    '2027-03-14',
  ];
  const formulas = ['=1+1', '+44 161', '-2+3', '@SUM(A1)', '\t=1', ' \n=1', '＝1'];
  const notes = [...plain, ...formulas];
  await wendy.writeAll(
    'record',
    notes.map((text) => inspection({}, { templateId, answers: { notes: text, level: -5 } })),
  );

  const text = await download(wendy, '/exports/records.csv');
  expect(text.toString('hex', 0, 3)).toBe('efbbbf');
  expect(pluck(readCsv(text), 'Notes')).toEqual([...plain, ...formulas.map((each) => `'${each}`)]);
  expect(readCsv(text)[0]["'=Level"]).toBe('-5');

  const workbook = await download(wendy, '/exports/records.xlsx');
  const rows = await readXlsx(workbook);
  expect(pluck(rows, 'Notes').map((each) => each.replace('\r', ''))).toEqual(
    notes.map((each) => each.replace('\r', '')),
  );
  expect(rows[0]['=Level']).toBe(-5);
  expect(strFromU8(unzipSync(workbook)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
});

test('times are on each project’s own clock, on both sides of a change, and days never move', async () => {
  const { wendy, inspection, addProject, join } = await company(server);
  const nepal = await addProject({ code: 'z', timeZone: 'Asia/Kathmandu' });
  await join(wendy, nepal.id);
  const at = (submittedAt: string, more = {}) =>
    inspection({}, { submittedAt, date: '2026-03-14', ...more });
  await wendy.writeAll('record', [
    at('2026-03-29T00:59:00Z'),
    at('2026-03-29T01:00:00Z'),
    at('2026-03-29T20:15:00Z', { projectId: nepal.id }),
  ]);

  const rows = await csv(wendy, 'records.csv');
  expect(pluck(rows, 'Submitted at')).toEqual([
    '2026-03-29 00:59:00',
    '2026-03-29 02:00:00',
    '2026-03-30 02:00:00',
  ]);
  const [cells] = await readXlsx(await download(wendy, `/projects/${nepal.id}/records.xlsx`));
  expect(cells).toMatchObject({
    'Working day': new Date('2026-03-14'),
    Reference: 1,
    'Time zone': 'Asia/Kathmandu',
  });
  expect(cells['Submitted at'] / 1000).toBeCloseTo(Date.parse('2026-03-30T02:00Z') / 1000);
});

test('an export holds exactly what its list shows', async () => {
  const { ada, wendy, sam, inspection, diary, review, defect } = await office(server);
  await sam.write(
    'review',
    review(await submit(wendy, inspection({ notes: 'Water in the sump' }))),
  );
  await submit(wendy, inspection({ safe: 'no' }));
  await submit(sam, diary());
  await wendy.writeAll('defect', [
    defect({ dueDate: '2020-01-01' }),
    defect({ severity: 'low', assigneeId: sam.id }),
  ]);

  const filters = {
    records: [
      'search=sump',
      'search=%232',
      'status=approved',
      'kind=diary',
      'failed=true',
      `authorId=${sam.id}`,
      'from=2027-03-14&to=2027-03-14&kind=diary',
    ],
    defects: ['overdue=true', 'severity=low', `assigneeId=${sam.id}`],
  };
  for (const [list, queries] of Object.entries(filters)) {
    for (const query of queries) {
      const { items } = (await ada.get(`/admin/${list}?${query}`)).json();
      expect(items, query).toHaveLength(1);
      expect(pluck(await csv(ada, `${list}.csv?${query}`), 'Reference'), query).toEqual([
        `${items[0].reference}`,
      ]);
    }
  }
});

test('a defect’s row tells who fixed it, until it is reopened', async () => {
  const { wendy, sam, inspection, defect, step, addAsset } = await company(server);
  const [source, asset] = [await submit(wendy, inspection()), await addAsset({ tag: '00482' })];
  const raised = await wendy.write(
    'defect',
    defect({ assigneeId: wendy.id, sourceRecordId: source.id, assetId: asset.id }),
  );
  await wendy.writeAll('defectEvent', [
    step(raised, 'start'),
    step(raised, 'resolve', { note: 'Nailed' }),
  ]);
  await sam.write('defectEvent', step(raised, 'close'));
  expect(await readXlsx(await download(sam, '/exports/defects.xlsx'))).toMatchObject([
    {
      Status: 'Closed',
      'Resolved by': 'Wendy',
      'What was done': 'Nailed',
      'Closed by': 'Sam',
      'Raised from record': 1,
      'Asset tag': '00482',
    },
  ]);
  await sam.write('defectEvent', step(raised, 'reopen'));
  expect(await csv(sam, 'defects.csv')).toMatchObject([
    { Status: 'Open', 'Resolved by': '', 'Closed at': '', 'Times reopened': '1' },
  ]);
});

test('dayworks give a row for each line, and briefings one for each attendee', async () => {
  const site = await company(server);
  await submitDaywork(site, [
    { type: 'labour', label: 'Joiner', qty: 7.5, unit: 'h', operatives: 'Wendy' },
    { type: 'material', label: 'Ply', qty: 3, unit: 'sheets' },
  ]);
  await submitBriefing(server, site, [
    { name: 'Wendy', userId: site.wendy.id },
    { name: '王伟', company: 'Lifts Ltd' },
  ]);

  expect(await csv(site.sam, 'daywork-lines.csv')).toMatchObject([
    {
      Reference: '1',
      Type: 'Labour',
      Item: 'Joiner',
      Quantity: '7.5',
      Operatives: 'Wendy',
      'Signed by client': 'No',
    },
    { Reference: '1', Type: 'Material', Unit: 'sheets', 'Description of work': 'Dug a trial pit' },
  ]);
  expect(await csv(site.sam, 'attendance.csv')).toMatchObject([
    {
      Topic: 'Working at height',
      Attendee: 'Wendy',
      Visitor: 'No',
      'Signed at': '2026-07-01 07:30:00',
    },
    { Attendee: '王伟', Company: 'Lifts Ltd', Visitor: 'Yes' },
  ]);
  expect(await csv(site.sam, 'attendance.csv?kind=diary')).toEqual([]);
});

test('pages are bounded in rows and bytes, and work that arrives meanwhile shifts no row', async () => {
  const { wendy, inspection, edit } = await company(server);
  const bodies = times(400, (index) => inspection({ notes: index < 80 ? 'x'.repeat(20_000) : '' }));
  const [first] = await wendy.writeAll('record', bodies.slice(0, 200));
  await wendy.writeAll('record', bodies.slice(200));

  const pages = [];
  for await (const page of (await recordsExport.open(server.services, { user: wendy }, {})).pages) {
    pages.push(pluck(page, 'reference'));
    await wendy.writeAll('record', [inspection(), edit(bodies[0], first.revision, 'Changed')]);
  }
  expect(pages.flat()).toEqual(times(400, (index) => index + 1));
  expect(pages[0].length).toBeLessThan(60);
  expect(pages).toHaveLength(3);
});

test.each(['identity', 'gzip', 'br'])(
  'a CSV that fails part of the way never looks whole (%s)',
  async (encoding) => {
    const { wendy, inspection } = await company(server);
    const { id } = await submit(wendy, inspection());
    await csv(wendy, 'records.csv');
    await server.pool.query('update listings set reference = 99 where id = $1', [id]);
    const headers = { authorization: `Bearer ${wendy.accessToken}`, 'accept-encoding': encoding };
    const seemsWhole = await fetch(`${server.url}/exports/records.csv`, { headers })
      .then((reply) => reply.text().then(() => reply.ok))
      .catch(() => false);
    expect(seemsWhole).toBe(false);
  },
);

test('a workbook past its limits is refused, by its count or as its rows arrive', async () => {
  const refusalOf = async (value: string, rest) =>
    writeXlsx(
      'big',
      { columns: [{ title: 'notes', value: () => value }], ...rest },
      wordsIn(),
      new AbortController().signal,
    );
  const refusal = { code: 'workbook_too_large' };
  await expect(
    refusalOf('', { pages: [], rowCount: limits.workbookCells + 1 }),
  ).rejects.toMatchObject(refusal);
  await expect(
    refusalOf('', { pages: [Array(limits.workbookCells + 1).fill(0)] }),
  ).rejects.toMatchObject(refusal);
  await expect(
    refusalOf('x'.repeat(20_000), { pages: [times(2_000, Number)] }),
  ).rejects.toMatchObject(refusal);
});
