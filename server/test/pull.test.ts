import { gunzipSync } from 'node:zlib';
import { limits, moduleSchema } from '@toeboard/domain';
import pg from 'pg';
import { describe, expect, test, vi } from 'vitest';
import { minutes } from '../src/durations';
import { decodeCursor, encodeCursor } from '../src/pull/cursor';
import { company, idsOf, serverForFile, times } from './support';

const server = await serverForFile();
const { setUp } = server;

const LISTS = [
  'projects',
  'templates',
  'assets',
  'documents',
  'removals',
  'records',
  'defects',
  'clockEvents',
];
const contentsOf = (page) => LISTS.flatMap((list) => page[list].map(() => list));

/** Pulls on from wherever it last stopped. */
async function following(person) {
  let { cursor } = await person.pull();
  return async () => {
    const page = await person.pull({ since: cursor });
    cursor = page.cursor;
    return page;
  };
}

async function busySite() {
  const site = await company(server);
  await site.wendy.write('record', site.inspection());
  await site.sam.write('record', site.diary());
  await site.wendy.write('defect', site.defect());
  await site.wendy.write('clockEvent', site.punch());
  await site.sam.write('clockEvent', site.punch());
  return { ...site, asset: await site.addAsset(), document: await site.addDocument() };
}

describe('promise 5: a phone gets exactly what its user may see', () => {
  test('nothing of other projects or organisations, and only their own clock events for a worker', async () => {
    await busySite();
    const { wendy, sam, projectId, addProject, join, inspection } = await busySite();
    const elsewhere = (await addProject()).id;
    await join(sam, elsewhere);
    await sam.write('record', inspection({}, { projectId: elsewhere }));

    const page = await wendy.pull();
    expect(page.projectIds).toEqual([projectId]);
    expect(contentsOf(page).join()).toBe(
      'projects,templates,assets,documents,records,records,defects,clockEvents',
    );
    expect(page.clockEvents[0].userId).toBe(wendy.id);
    expect((await sam.pull()).clockEvents).toHaveLength(2);
  });

  test('a change of modules, role or grants starts the project again', async () => {
    const { wendy, by, projectId } = await busySite();
    const next = await following(wendy);
    await setUp.setModules(by, ['diary']);
    const reduced = await next();
    expect(reduced).toMatchObject({
      resetProjectIds: [projectId],
      restored: false,
      records: [{ kind: 'diary' }],
    });
    expect(contentsOf(reduced)).toEqual(['projects', 'records']);

    await setUp.setModules(by, moduleSchema.options);
    expect((await next()).clockEvents).toHaveLength(1);
    await setUp.updatePerson(by, wendy.id, { role: 'supervisor' });
    expect((await next()).clockEvents).toHaveLength(2);
    await setUp.setMember(by, { projectId, userId: wendy.id, grants: ['approve'] });
    expect(await next()).toMatchObject({
      resetProjectIds: [projectId],
      projects: [{ grants: ['approve'] }],
    });
    expect((await next()).resetProjectIds).toEqual([]);
  });

  test('leaving or archiving drops a project, and each return brings a full backfill', async () => {
    const { wendy, by, projectId, leave, join } = await busySite();
    const next = await following(wendy);
    const archive = (archived) => () => setUp.updateProject(by, projectId, { archived });
    for (const [go, comeBack] of [
      [leave, join],
      [archive(true), archive(false)],
    ]) {
      await go(wendy);
      expect(await next()).toMatchObject({ projectIds: [], projects: [], records: [] });
      await comeBack(wendy);
      expect(await next()).toMatchObject({
        resetProjectIds: [projectId],
        records: [{}, {}],
        assets: [{}],
      });
    }
  });
});

test('16 writers on one project, and a puller beside them misses nothing', async () => {
  const { wendy, sam, inspection, defect } = await company(server);
  let writing = true;
  const writers = Promise.all(
    times(16, async (writer) => {
      for (let count = 0; count < 30; count += 1) {
        await (writer % 2 ? wendy.write('record', inspection()) : wendy.write('defect', defect()));
      }
    }),
  ).finally(() => (writing = false));

  const references: number[] = [];
  let since: string | undefined;
  for (let finished = false; !finished;) {
    const wasWriting = writing;
    const page = await sam.pull({ since, limit: 25 });
    references.push(...[...page.records, ...page.defects].map(({ reference }) => reference));
    since = page.cursor;
    finished = !wasWriting && !page.more;
  }
  await writers;
  expect(references.sort((a, b) => a - b)).toEqual(times(480, (index) => index + 1));
});

test('work captured on Monday and sent on Friday reaches a phone that pulled on Wednesday', async () => {
  const { wendy, sam, inspection, ago } = await company(server);
  const next = await following(sam);
  const { id } = await wendy.write(
    'record',
    inspection({}, { createdAt: ago(6000), updatedAt: ago(6000) }),
  );
  expect(idsOf((await next()).records)).toEqual([id]);
});

describe('pages', () => {
  test('set-up for every project comes before any history, and progress only goes down', async () => {
    const { wendy, addProject, addAsset, join } = await busySite();
    const projectId = (await addProject()).id;
    await join(wendy, projectId);
    await addAsset({ projectId });
    const pages = await wendy.pullPages({ limit: 1 });
    expect(pages.map((page) => contentsOf(page).join())).toEqual([
      ...['projects,projects', 'templates', 'assets', 'documents', 'assets'],
      ...['records', 'records', 'defects', 'clockEvents'],
    ]);
    expect(pages.map(({ resetProjectIds }) => resetProjectIds.length)).toEqual([
      2,
      ...times(8, () => 0),
    ]);
    expect(pages.some(({ restored }) => restored)).toBe(false);
    const remaining = pages.map((page) => page.remaining);
    expect(remaining).toEqual(remaining.toSorted((a, b) => b - a));
  });

  test('a page holds about 1 MB, compressed, but always one item', async () => {
    const { wendy, by, inspection } = await company(server);
    const label = 'é'.repeat(limits.labelCharacters);
    const fields = times(700, (n) => ({
      key: `q${n}`,
      label,
      type: 'text' as const,
      required: false,
    }));
    await setUp.publishTemplate(by, { kind: 'form', title: 'Huge', fields });
    await wendy.writeAll(
      'record',
      times(120, () => inspection({ notes: 'x'.repeat(20_000) })),
    );

    const pages = await wendy.pullPages();
    const oversized = pages.filter((page) => Buffer.byteLength(JSON.stringify(page)) > 1024 * 1024);
    expect(oversized.map(contentsOf)).toEqual([['templates']]);
    expect(pages.flatMap(({ records }) => records)).toHaveLength(120);
    const zipped = await wendy.get(`/sync/pull?since=${pages.at(-2).cursor}`, {
      'accept-encoding': 'gzip',
    });
    expect(JSON.parse(gunzipSync(zipped.rawPayload).toString()).more).toBe(false);
  });

  test('no key is written twice, although stored JSON is joined without parsing', async () => {
    const { sam, diary, defect, ago } = await busySite();
    await sam.write('record', diary({ status: 'submitted', submittedAt: ago(), media: null }));
    await sam.write(
      'defect',
      defect({ status: 'open', assigneeId: sam.id, dueDate: null, media: null }),
    );
    const { body } = await sam.get('/sync/pull');
    const keyCount = (json) => json.match(/"\w+" ?:/g).length;
    expect(keyCount(body)).toBe(keyCount(JSON.stringify(JSON.parse(body))));
  });
});

describe('set-up changes', () => {
  test('a template version is sent again when it stops being the published one', async () => {
    const { wendy, by, template } = await company(server);
    const next = await following(wendy);
    const second = await setUp.publishTemplate(by, template);
    expect((await next()).templates).toEqual([{ ...template, published: false }, second]);
    await setUp.withdrawTemplate(by, template.id);
    expect((await next()).templates).toEqual([{ ...second, published: false }]);
  });

  test('the roster follows its people, without starting the project again', async () => {
    const { wendy, sam, by } = await company(server);
    const next = await following(sam);
    await setUp.disablePerson(by, wendy.id);
    const { projects, resetProjectIds } = await next();
    expect(projects[0].roster).toEqual([{ id: sam.id, name: 'Sam', role: 'supervisor' }]);
    expect([projects[0].memberIds.length, resetProjectIds]).toEqual([2, []]);
  });

  test('a moved asset and a withdrawn document are removals, until the asset comes back', async () => {
    const { wendy, sam, by, projectId, asset, document, addProject } = await busySite();
    const [next, nextForSam] = [await following(wendy), await following(sam)];
    await setUp.moveAsset(by, asset.id, (await addProject()).id);
    await setUp.withdrawDocument(by, document.id);
    const removals = [
      { type: 'asset', projectId, id: asset.id },
      { type: 'document', projectId, id: document.id },
    ];
    expect(await next()).toMatchObject({ removals, assets: [], documents: [] });
    await setUp.moveAsset(by, asset.id, projectId);
    expect(await nextForSam()).toMatchObject({ removals: [removals[1]], assets: [asset] });
  });
});

describe('cursors', () => {
  test('one stays under 4 kB at 200 projects, each far behind a long journal', () => {
    const marks = times(201, (n) => ({
      number: n * 50,
      grants: 3,
      position: 200_000_000,
      trailing: n,
      hash: 'ffffffff',
    }));
    const cursor = { fingerprint: '01234567', marks };
    expect(encodeCursor(cursor).length).toBeLessThan(4000);
    expect(decodeCursor(encodeCursor(cursor))).toEqual(cursor);
  });

  test('an unreadable one starts from nothing', async () => {
    const { wendy, projectId } = await busySite();
    const { cursor } = await wendy.pull();
    for (const since of ['2027-01-01T00:00:00Z', '0', '\0', cursor.slice(0, -3), `${cursor}AAAA`]) {
      expect(await wendy.pull({ since })).toMatchObject({
        cursor,
        restored: false,
        resetProjectIds: [projectId],
        records: [{}, {}],
      });
    }
  });
});

test('a pull with nothing new is one prepared query, and notes the sync only now and then', async () => {
  const { wendy } = await busySite();
  const next = await following(wendy);
  const lastSync = async () =>
    (await server.pool.query('select last_sync_at from devices where id = $1', [wendy.device.id]))
      .rows[0].last_sync_at;
  const first = await lastSync();

  const query = vi.spyOn(pg.Client.prototype, 'query');
  const page = await next();
  const ours = query.mock.calls.filter(
    ([config]) => !JSON.stringify(config).includes('graphile_worker'),
  );
  query.mockRestore();
  expect(contentsOf(page)).toEqual([]);
  expect(ours.map(([config]) => config)).toMatchObject([{ name: expect.any(String) }]);

  server.skipTime(minutes(6));
  await next();
  expect((await lastSync()) - first).toBeGreaterThanOrEqual(minutes(6));
});
