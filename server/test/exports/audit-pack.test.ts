import { randomUUID } from 'node:crypto';
import { limits } from '@toeboard/domain';
import { auditPackUrl } from '@toeboard/domain/admin';
import { expect, test } from 'vitest';
import { progressReporter } from '../../src/audit-pack/progress';
import { commandOf } from '../../src/operator/commands';
import { office, pluck } from '../admin/support';
import { photo, serverForFile, times, verdictOf } from '../support';
import { readCsv, readPack, sha256 } from './reading';
import { download, submit } from './support';

const server = await serverForFile({ listen: true });
const progressOf = (who, id: string) => who.call('getPackProgress', { params: { id } });

test('a pack holds its period’s work, and passes every check that its README gives', async () => {
  const { ada, appoint, projectId, wendy, sam, inspection, withPhotos, review, edit, defect } =
    await office(server);
  const [shot, awaited] = [await photo(), { ...(await photo()), content: null }];
  const body = withPhotos([shot, awaited]);
  const record = await submit(wendy, body, [shot, awaited]);
  await sam.write('review', review(record));
  await wendy.write('record', edit(body, record.revision, 'A losing copy'));
  await submit(wendy, inspection({ notes: 'Before the period' }, { date: '2020-01-01' }));
  await wendy.write('defect', defect());

  const [query, progressId] = [{ from: '2021-01-01' }, randomUUID()];
  expect(await ada.call('previewPack', { params: { id: projectId }, query })).toEqual({
    records: 1,
    defects: 1,
    files: 1,
    fileBytes: shot.content.length,
    filesAwaited: 1,
  });
  const { files, manifest, trueManifest } = readPack(
    await download(ada, auditPackUrl(projectId, { ...query, progressId })),
  );

  const paths = Object.keys(files).map((path) =>
    path.replace(/\/.*(inspection|defect)-\d\b/, '/…').replace(/writes\/\d+/, 'writes/N'),
  );
  expect(paths.filter((path) => path.includes('/'))).toEqual([
    'records/….pdf',
    'records/…/writes/N-record.json',
    'records/…/writes/N-review.json',
    `records/…/files/${shot.id}.jpg`,
    'defects/….pdf',
    'defects/…/writes/N-defect.json',
  ]);
  for (const list of ['records', 'defects', 'daywork-lines', 'attendance', 'timesheets']) {
    expect(paths).toContain(`${list}.csv`);
  }
  expect(Object.values(files).join()).not.toMatch(/A losing copy|Before the period/);
  expect(readCsv(files['missing-files.csv'])).toMatchObject([
    { id: awaited.id, reason: 'Not uploaded yet' },
  ]);

  expect(manifest).toBe(trueManifest);
  expect(await progressOf(ada, progressId)).toEqual({
    stage: 'sent',
    manifestHash: sha256(manifest),
    filesMissing: 1,
  });
  expect(await progressOf(await appoint('Bea'), progressId)).toEqual({ stage: 'unstarted' });

  const journal = readCsv(files['journal.csv']);
  for (const [path, content] of Object.entries(files).filter(([name]) =>
    /\/(files|writes)\//.test(name),
  )) {
    expect(pluck(journal, 'content_hash'), path).toContain(sha256(content));
  }
  const head = journal.reduce(
    (before, row) =>
      sha256(
        [
          before,
          row.position,
          row.actor_id,
          row.action,
          row.subject_id,
          row.at,
          row.content_hash,
        ].join('\n'),
      ),
    sha256(projectId),
  );
  const command = /operate -- (.*)/.exec(files['README.txt'].toString())[1].split(' ');
  expect(command.at(-1)).toBe(`${projectId}:${journal.length}:${head}`);
  expect(await commandOf(command)(server.services)).toContain('still holds the anchor’s history');
});

test('a supervisor’s pack leaves out the modules that are off, and says so', async () => {
  const { by, projectId, sam, defect } = await office(server);
  await sam.write('defect', defect());
  await server.setUp.setModules(by, [
    'forms',
    'briefings',
    'diary',
    'daywork',
    'assets',
    'documents',
  ]);
  const { files } = readPack(await download(sam, auditPackUrl(projectId, {})));
  expect(Object.keys(files).join()).not.toMatch(/defects|timesheets/);
  expect(files['README.txt'].toString()).toContain('Defects, Clock (turned off)');
});

test('a download that is cancelled, or whose server has gone quiet, shows as stopped', async () => {
  const { ada, projectId, wendy, inspection } = await office(server);
  await wendy.writeAll(
    'record',
    times(200, () => inspection()),
  );
  const [cancelled, orphaned] = [randomUUID(), randomUUID()];
  const reply = await fetch(server.url + auditPackUrl(projectId, { progressId: cancelled }), {
    headers: ada.headers,
  });
  expect(await progressOf(ada, cancelled)).toMatchObject({ stage: 'packing', total: 200 });
  await reply.body.cancel();
  await expect
    .poll(() => progressOf(ada, cancelled), { timeout: 30_000 })
    .toEqual({ stage: 'stopped' });

  await progressReporter(
    server.services,
    ada.id,
    orphaned,
  )({ stage: 'packing', done: 1, total: 2 });
  server.skipTime(4 * 60_000);
  expect(await progressOf(ada, orphaned)).toEqual({ stage: 'stopped' });
});

test('a pack past its limit is refused before anything is made', async () => {
  const { ada, projectId, wendy, inspection } = await office(server);
  const { id } = await submit(wendy, inspection());
  await ada.call('listRecords');
  await server.pool.query(
    `insert into listings select copy.* from listings l, generate_series(1, $2) n,
       json_populate_record(l, json_build_object('id', gen_random_uuid(), 'reference', n + 1)) copy
     where l.id = $1`,
    [id, limits.auditPackItems],
  );
  expect(verdictOf(await ada.get(auditPackUrl(projectId, {})))).toBe('413 pack_too_large');
});
