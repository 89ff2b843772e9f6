import { dayInZone } from '@toeboard/domain';
import { expect, onTestFinished, test } from 'vitest';
import { updateAllListings } from '../../src/listings/follow';
import { photo, serverForFile, times } from '../support';
import { office, openConsole, pluck } from './support';

const server = await serverForFile();
const { setUp } = server;

const referencesIn =
  (browser, name: string) =>
  async (query = {}) =>
    pluck(await browser.list(name, query), 'reference').join();

test('records come newest first, and every filter narrows them', async () => {
  const { ada, wendy, sam, template, inspection, diary, review } = await office(server);
  const first = await wendy.write('record', inspection({ safe: 'no' }, { date: '2026-05-02' }));
  await sam.write('record', diary({ date: '2026-05-03' }));
  await sam.write('record', inspection({}, { date: '2026-05-01' }));
  const found = referencesIn(ada, 'listRecords');
  expect(await found({ status: ['submitted'] })).toBe('2,1,3');

  await sam.write('review', review(first));
  expect(await found({ status: ['approved', 'returned'] })).toBe('1');
  expect(await found({ kind: ['diary'] })).toBe('2');
  expect(await found({ templateId: template.id, authorId: sam.id })).toBe('3');
  expect(await found({ from: '2026-05-02', to: '2026-05-02' })).toBe('1');
  expect(await found({ failed: true })).toBe('1');
});

test('a search finds the starts of words in any script, and people and assets by their present names', async () => {
  const { ada, wendy, sam, inspection, diary, addAsset } = await office(server);
  const asset = await addAsset({ tag: 'TH-207' });
  await wendy.write('record', inspection({ notes: 'Żuraw near the café; 脚手架松动; السقالة' }));
  await sam.write('record', inspection({ notes: 'x'.repeat(20_000) }, { assetId: asset.id }));
  await sam.write('record', diary());
  const search = (text: string) => referencesIn(ada, 'listRecords')({ search: text });
  for (const text of ['CAFE zur', '松动', 'السقالة', 'wendy trench', '#1'])
    expect(await search(text), text).toBe('1');
  expect([await search('th-207'), await search('diary rain'), await search('yes')]).toEqual([
    '2',
    '3',
    '',
  ]);

  await ada.call('updatePerson', { params: wendy, body: { name: 'Gwen' } });
  await ada.call('updateAsset', { params: asset, body: { ...asset, tag: 'ZX-9' } });
  expect(await Promise.all(['wendy', 'gwen', 'th-207', 'zx-9'].map(search))).toEqual([
    '',
    '1',
    '',
    '2',
  ]);
  for (const body of [
    { name: 'Olwen', active: false },
    { name: 'Bronwen', active: true },
  ]) {
    await ada.call('updatePerson', { params: wendy, body });
    expect(await search(body.name), body.name).toBe('1');
  }
});

test('paging through a long history, while more arrives, repeats and misses nothing', async () => {
  const { ada, wendy, inspection, ago } = await office(server);
  const updatedAt = ago(5);
  for (let list = 0; list < 11; list += 1) {
    const notes = (index: number) => ({ notes: index % 2 ? 'odd' : 'even' });
    await wendy.writeAll(
      'record',
      times(200, (index) => inspection(notes(index), { updatedAt })),
    );
  }
  const first = await ada.call('listRecords');
  await wendy.write('record', inspection());
  const rest = await ada.call('listRecords', { query: { after: first.next, limit: 1_000 } });
  const whole = pluck(await ada.list('listRecords', { limit: 1_000 }), 'id');
  expect(new Set(whole).size).toBe(2_201);
  expect(pluck([...first.items, ...rest.items], 'id')).toEqual(whole.slice(1, 1_051));
  const odd = await ada.list('listRecords', { search: 'odd', limit: 500 });
  expect([odd.length, new Set(pluck(odd, 'id')).size]).toEqual([1_100, 1_100]);
});

test('a search pages through every match in order, however rare or old, and on any projects', async () => {
  const { ada, wendy, sam, projectId, addProject, join, inspection } = await office(server);
  const [second, third] = [(await addProject()).id, (await addProject()).id];
  await join(sam, second);
  const { id } = await wendy.write('record', inspection());
  await ada.call('listRecords');
  const { rows } = await server.pool.query(
    `insert into listings select copy.* from listings l, generate_series(1, 6500) n,
       jsonb_populate_record(l, jsonb_build_object(
         'id', gen_random_uuid(), 'project_id', ($2::uuid[])[n % 3 + 1], 'reference', n + 1,
         'date', l.date - greatest(n / 100, n - 6000), 'at', l.at - n * interval '1 minute',
         'words', concat_ws(' ', case when n % 50 = 0 then 'often' end,
           case when n % 100 = 0 and n > 4800 then 'seldom' end))) copy
     where l.id = $1 order by n returning id, reference, project_id, words`,
    [id, [projectId, second, third]],
  );
  onTestFinished(() =>
    server.pool.query('delete from listings where id = any ($1)', [pluck(rows, 'id')]),
  );
  const views = [
    [ada, {}, [projectId, second, third]],
    [ada, { projectId: third }, [third]],
    [await openConsole(server, sam), {}, [projectId, second]],
  ];
  for (const [browser, filter, seen] of views) {
    for (const search of ['often', 'seldom']) {
      const matching = rows.filter(
        (row) => seen.includes(row.project_id) && row.words.includes(search),
      );
      expect(matching.length).toBeGreaterThan(4);
      expect(
        await referencesIn(
          browser,
          'listRecords',
        )({ ...filter, search, limit: search === 'often' ? 30 : 4 }),
      ).toBe(pluck(matching, 'reference').join());
    }
  }
});

test('a change that leaves a name alone rewrites no listing', async () => {
  const { ada, wendy, sam, projectId, inspection, defect, addAsset } = await office(server);
  const asset = await addAsset();
  await wendy.write('record', inspection({}, { assetId: asset.id }));
  await sam.write('defect', defect({ assigneeId: wendy.id }));
  async function rowVersions() {
    await ada.call('listRecords');
    const select = 'select xmin from listings where project_id = $1 order by type';
    return pluck((await server.pool.query(select, [projectId])).rows, 'xmin');
  }
  const before = await rowVersions();
  await ada.call('updatePerson', { params: wendy, body: { role: 'supervisor' } });
  await ada.call('updateAsset', { params: asset, body: { ...asset, type: 'Dumper' } });
  expect([before.length, await rowVersions()]).toEqual([2, before]);

  await ada.call('updatePerson', { params: wendy, body: { name: 'Gwen' } });
  expect(await referencesIn(ada, 'listDefects')({ search: 'gwen' })).toBe('2');
});

test('a supervisor lists their own projects and the modules that are on; an admin lists everything', async () => {
  const { ada, by, sam, wendy, addProject, join, inspection, diary } = await office(server);
  const { id: projectId } = await addProject();
  await join(wendy, projectId);
  await wendy.writeAll('record', [inspection(), inspection({}, { projectId })]);
  await sam.write('record', diary());
  await setUp.setModules(by, ['forms']);
  expect(await ada.list('listRecords')).toHaveLength(3);
  const [only, ...others] = await (await openConsole(server, sam)).list('listRecords');
  expect([only.kind, only.projectId === projectId, others]).toEqual(['inspection', false, []]);
});

test('defects are filtered as they stand now, and are overdue by their own site’s date', async () => {
  const { ada, wendy, sam, addProject, join, defect, step } = await office(server);
  const dueDate = dayInZone(Date.now(), 'Pacific/Pago_Pago');
  const raised = [];
  for (const [timeZone, severity] of [
    ['Pacific/Pago_Pago', 'low'],
    ['Pacific/Kiritimati', 'critical'],
  ]) {
    const { id: projectId } = await addProject({ timeZone });
    for (const person of [wendy, sam]) await join(person, projectId);
    raised.push(
      await sam.write('defect', defect({ projectId, severity, dueDate, assigneeId: wendy.id })),
    );
  }
  const severities = async (query) =>
    pluck(await ada.list('listDefects', query), 'severity')
      .sort()
      .join();
  expect(await severities({ overdue: true })).toBe('critical');
  expect(await severities({ search: 'wendy board', severity: ['low'] })).toBe('low');

  await wendy.writeAll('defectEvent', [step(raised[1], 'start'), step(raised[1], 'resolve')]);
  await sam.write('defectEvent', step(raised[0], 'assign', { assigneeId: sam.id }));
  expect(await severities({ overdue: true })).toBe('');
  expect(await severities({ status: ['resolved'] })).toBe('critical');
  expect(await severities({ assigneeId: sam.id })).toBe('low');
});

test('a record’s detail is what a phone pulls, with its own template version and its defects', async () => {
  const { ada, by, wendy, sam, template, withPhotos, defect, edit, ago } = await office(server);
  const [sent, unsent] = [await photo(), await photo()];
  const body = withPhotos([sent, unsent]);
  const raised = await wendy.write('defect', defect({ sourceRecordId: body.id }));
  expect((await ada.call('getDefect', { params: raised })).source).toBeNull();
  await wendy.write('record', body);
  await wendy.upload(body.id, sent);
  expect((await wendy.write('record', edit(body, null, 'A losing copy', ago(30)))).status).toBe(
    409,
  );
  await setUp.publishTemplate(by, { ...template, title: 'Trench, revised' });

  const detail = await ada.call('getRecord', { params: body });
  expect(detail.record).toEqual(await sam.record(body.id));
  expect(detail).toMatchObject({
    record: { conflicts: null },
    template: { version: 1, title: 'Trench' },
    missingMedia: [unsent.id],
    defects: [{ id: raised.id }],
  });
  expect(await ada.call('getDefect', { params: raised })).toMatchObject({
    defect: await sam.defect(raised.id),
    source: { id: body.id, title: 'Trench' },
  });
});

test('the listings can be emptied, and the job builds the same ones again', async () => {
  const { wendy, inspection } = await office(server);
  await wendy.write('record', inspection());
  const rebuilt = async () => {
    await updateAllListings(server.pool, new AbortController().signal);
    return (await server.pool.query('select * from listings order by id')).rows;
  };
  const before = await rebuilt();
  await server.pool.query('truncate listing_marks, listings');
  expect(before).not.toEqual([]);
  expect(await rebuilt()).toEqual(before);
});
