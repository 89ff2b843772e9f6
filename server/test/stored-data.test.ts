import {
  dayInZone,
  defectStatusSchema,
  fieldTypeSchema,
  openShift,
  pairShifts,
  recordKindSchema,
  sha256Hex,
} from '@toeboard/domain';
import { describe, expect, test } from 'vitest';
import { throwawayDatabase } from '../../dev/database';
import { seedDemo } from '../../dev/demo';
import logins from '../../dev/logins.json' with { type: 'json' };
import { createPool, migrate } from '../src';
import { entryHash, genesisHash } from '../src/journal/journal';
import { clientOf, post, serverForFile, times, verdictOf } from './support';

const server = await serverForFile();
await seedDemo(server.services);

const rowsOf = async (sql: string) => (await server.pool.query(sql)).rows;
const valuesOf = (list, key: string) => new Set(list.map((each) => each[key]));
const as = async (who: keyof typeof logins) =>
  clientOf(server, (await post(server, '/auth/login', logins[who])).json().accessToken);

describe('the schema', () => {
  test('processes that start together migrate once', async () => {
    const database = await throwawayDatabase();
    const pools = times(3, () => createPool(database.url, 2));
    try {
      await Promise.all(pools.map(migrate));
      const applied = 'select name from migrations order by id';
      expect((await pools[0].query(applied)).rows).toEqual(await rowsOf(applied));
    } finally {
      await Promise.all(pools.map((pool) => pool.end()));
      await database.drop();
    }
  });

  test('every foreign key has an index that starts with its first column', async () => {
    const unindexed = `
      select conname from pg_constraint
      where contype = 'f' and connamespace = 'public'::regnamespace and not exists (
        select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]
          and coalesce(pg_get_expr(indpred, indrelid) like '%IS NOT NULL)', true))`;
    await rowsOf('create table planted (user_id uuid references users)');
    expect(await rowsOf(unindexed)).toEqual([{ conname: 'planted_user_id_fkey' }]);
  });

  test.each([
    ...['journal_entries', 'writes', 'reviews', 'defect_events', 'clock_events'].flatMap(
      (table) => [
        `update ${table} set position = position`,
        `delete from ${table}`,
        `truncate ${table} cascade`,
      ],
    ),
    ...['template_versions', 'records', 'defects', 'media', 'document_revisions'].map(
      (table) => `delete from ${table}`,
    ),
    `update template_versions set fields = '[]'`,
    `update records set content = '{}' where status = 'approved'`,
    `update records set status = 'submitted', reviewer_id = null where status = 'approved'`,
    `update records set reference = reference + 1000 where status = 'submitted'`,
    `update defects set content = '{}'`,
    `update media set remote_key = 'other'`,
  ])('refuses: %s', async (sql) => {
    await expect(rowsOf(sql)).rejects.toThrow('is not allowed');
  });

  test.each([
    ['members', 'user_id', 'users'],
    ['defects', 'assignee_id', 'users'],
    ['records', 'asset_id', 'assets'],
    ['assets', 'project_id', 'projects'],
  ])('keeps %s.%s within one organisation', async (table, column, target) => {
    const sql = `update ${table} t set ${column} = (select id from ${target} where org_id <> t.org_id limit 1)
      where ctid = (select ctid from ${table} one where to_jsonb(one) ->> 'status' is distinct from 'approved' limit 1)`;
    await expect(rowsOf(sql)).rejects.toThrow('violates foreign key');
  });
});

describe('the journal', () => {
  test('each chain runs unbroken from its start to its head', async () => {
    const heads = new Map<string, string>();
    for (const entry of await rowsOf(
      'select *, iso_instant(at) as at from journal_entries order by position',
    )) {
      const previous = heads.get(entry.journal_id) ?? genesisHash(entry.journal_id);
      expect(entry.hash).toBe(entryHash(previous, entry));
      heads.set(entry.journal_id, entry.hash);
    }
    const journals = await rowsOf('select id, hash from journals');
    expect(heads).toEqual(new Map(journals.map(({ id, hash }) => [id, hash])));
  });

  test('every stored write hashes to its entry', async () => {
    const matches = await rowsOf(`
      select distinct encode(sha256(convert_to(w.body, 'UTF8')), 'hex') = e.content_hash as same
      from writes w join journal_entries e on e.journal_id = w.project_id and e.position = w.position`);
    expect(matches).toEqual([{ same: true }]);
  });
});

describe('the demo data', () => {
  test('its logins are who they say', async () => {
    expect(verdictOf(await post(server, '/auth/login', logins.disabled))).toBe(
      '403 account_disabled',
    );
    expect((await (await as('unassigned')).pull()).projects).toEqual([]);
    expect((await (await as('admin')).pull()).user.admin).toBe(true);
    expect((await (await as('otherOrg')).pull()).user.modules).not.toContain('clock');
    const { records } = await (await as('worker')).pull();
    expect(records.flatMap(({ conflicts }) => conflicts ?? [])).toHaveLength(1);
  });

  test('it shows every kind in every status, and leaves the logins’ day free', async () => {
    const { records, defects, clockEvents, templates } = await (await as('supervisor')).pull();
    for (const kind of recordKindSchema.options) {
      const statuses = valuesOf(
        records.filter((record) => record.kind === kind),
        'status',
      );
      expect(statuses, kind).toEqual(new Set(['submitted', 'approved', 'returned']));
    }
    expect(valuesOf(defects, 'status')).toEqual(new Set(defectStatusSchema.options));
    expect(templates.map(({ fields }) => valuesOf(fields, 'type'))).toContainEqual(
      new Set(fieldTypeSchema.options),
    );
    const diaries = records.filter(({ kind }) => kind === 'diary');
    expect(valuesOf(diaries, 'date')).not.toContain(dayInZone(Date.now(), 'Europe/London'));
    for (const who of ['worker', 'supervisor'] as const) {
      const userId = (await (await as(who)).pull()).user.id;
      expect(
        openShift(pairShifts(clockEvents.filter((event) => event.userId === userId))),
      ).toBeNull();
    }
  });

  test('every file that it names downloads', async () => {
    const worker = await as('worker');
    const { records, defects, documents } = await worker.pull();
    const media = [...records, ...defects, ...defects.flatMap(({ events }) => events)].flatMap(
      (each) => each.media,
    );
    const files = [
      ...media.map(({ id, sha256 }) => [`/media/${id}`, sha256]),
      ...documents.map(({ id, sha256 }) => [`/documents/${id}/file`, sha256]),
    ];
    expect(files.length).toBeGreaterThan(50);
    for (const [url, sha256] of files)
      expect(sha256Hex((await worker.get(url)).rawPayload)).toBe(sha256);
  });

  test('seeding again adds nothing', async () => {
    await seedDemo(server.services);
    expect(await rowsOf('select from organisations')).toHaveLength(2);
  });
});
