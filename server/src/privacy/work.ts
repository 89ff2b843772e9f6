import {
  fieldsOf,
  recordTitle,
  trustedTime,
  type CorrectionWrite,
  type ErrorCode,
  type Field,
  type Write,
} from '@toeboard/domain';
import { lookup, statement, type Db } from '../database/statements';
import { createTemplateFinder } from '../templates/cache';
import { concerns } from './details';
import type { Sought } from './names';

interface Stored {
  project_id: string;
  position: number;
  author_id: string;
  owner_id: string;
  reference: number | null;
  conflict: ErrorCode | null;
  acted_at: Date;
  received_at: Date;
  clock_error_ms: number | null;
  json: string;
}

type Parsed = Stored & (Write | { type: 'correction'; body: CorrectionWrite });

/** A write or a shift correction. Only a record has a title, fields, and a start before its receipt. */
export type Work = Parsed & { title: string; fields: Field[]; startedAtMs: number };
export type WorkOf<Type extends Work['type']> = Extract<Work, { type: Type }>;

const WORK = `(
  select project_id, position, type, author_id, owner_id, reference, conflict, acted_at, received_at,
    clock_error_ms::float8, body as json
  from writes
  union all
  select project_id, position, 'correction', author_id, user_id, null, null, made_at, made_at, null, body
  from shift_corrections) w`;

const selectWork = lookup<Pick<Stored, 'project_id' | 'position'>, Stored>(
  'project_id uuid, position integer',
  `select * from ${WORK} where w.project_id = wanted.project_id and w.position = wanted.position`,
);

export async function readWork(db: Db, orgId: string, project_id: string, positions: number[]) {
  const keys = positions.map((position) => ({ project_id, position }));
  const rows = (await selectWork(db, keys)).map(
    (row) => ({ ...row, body: JSON.parse(row.json) as unknown }) as Parsed,
  );
  const records = rows.flatMap((row) => (row.type === 'record' ? row.body : []));
  const templateOf = await createTemplateFinder()(db, records);
  return rows.map((row): Work => {
    const arrival = { receivedAtMs: row.received_at.getTime(), clockErrorMs: row.clock_error_ms };
    if (row.type !== 'record')
      return { ...row, title: '', fields: [], startedAtMs: arrival.receivedAtMs };
    const template = templateOf(orgId, row.body);
    return {
      ...row,
      title: recordTitle(row.body, template),
      fields: fieldsOf(row.body.kind, template) ?? [],
      startedAtMs: trustedTime(row.body.createdAt, arrival),
    };
  });
}

const ENTRIES_PER_SEARCH = 2_000;
const WORK_PER_PAGE = 25;

/** Stretches of a journal: past the first position, up to and including the second. */
export function* stretchesTo(end: number) {
  for (let after = 0; after < end; after += ENTRIES_PER_SEARCH) {
    yield [after, Math.min(after + ENTRIES_PER_SEARCH, end)] as const;
  }
}

export function* inPages<Item>(items: Item[]) {
  for (let start = 0; start < items.length; start += WORK_PER_PAGE) {
    yield items.slice(start, start + WORK_PER_PAGE);
  }
}

const selectCandidates = statement<{ position: number }>(`
  select position from ${WORK}
  where project_id = $1 and position > $2 and position <= $3 and case
    when $4::uuid in (author_id, owner_id) then true
    when type in ('defect', 'defectEvent') then strpos(json, $4::text) > 0
    when type = 'record' then (select kind from records where id = owner_id) in ('briefing', 'daywork')
  end
  order by position`);

/** All of a project's work that concerns a person, up to a position. It holds no connection between pages. */
export async function* findWork(db: Db, person: Sought, projectId: string, end: number) {
  for (const stretch of stretchesTo(end)) {
    const candidates = await selectCandidates(db, projectId, ...stretch, person.id);
    for (const positions of inPages(candidates.map(({ position }) => position))) {
      const page = await readWork(db, person.org_id, projectId, positions);
      yield page.filter((work) => concerns(person, work));
    }
  }
}
