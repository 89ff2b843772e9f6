import {
  accessOf,
  dayInZone,
  recordKindSchema,
  viewRefusal,
  visibleRecordKinds,
} from '@toeboard/domain';
import type { DefectRow, DefectsQuery, RecordRow, RecordsQuery } from '@toeboard/domain/admin';
import sql, { raw } from 'sql-template-tag';
import type { Caller } from '../auth/callers';
import { allOf } from '../database/lists';
import { checkViewAccess } from '../projects/view-access';
import { projectsSeenBy } from '../projects/visible';
import { refuseIf } from '../refusal';
import type { Backend } from '../services';
import { updateListings } from './follow';
import { searchListings } from './search';
import { NEEDS_FIXING, type ListingType } from './sql';

/** One value is compared plainly, since only then can an index give the rows in order. */
function is(column: string, wanted: string | readonly string[] | undefined) {
  if (wanted === undefined) return null;
  const values = [wanted].flat();
  return sql`l.${raw(column)} = ${values.length === 1 ? values[0] : sql`any (${values})`}`;
}

// Grants decide what a member may do, never what they see.
const asMember = ({ user }: Caller) => accessOf(user, { grants: [] });

/** Brings the listings up to date, and gives the filters that records and defects share. */
async function openList(
  { pool }: Backend,
  caller: Caller,
  type: ListingType,
  query: RecordsQuery | DefectsQuery,
) {
  const { user, oversees } = caller;
  if (query.projectId) await checkViewAccess(pool, caller, query.projectId);
  const [projects] = await Promise.all([
    projectsSeenBy(pool, caller),
    updateListings(pool, user.orgId),
  ]);
  const shared = allOf(
    is('org_id', user.orgId),
    is('type', type),
    is('project_id', query.projectId ?? (oversees ? undefined : projects.map(({ id }) => id))),
    is('author_id', query.authorId),
    is('asset_id', query.assetId),
    is('status', query.status),
    query.from && sql`l.date >= ${query.from}`,
    query.to && sql`l.date <= ${query.to}`,
  );
  return { projects, shared };
}

export async function recordFilters(backend: Backend, caller: Caller, query: RecordsQuery) {
  const { shared } = await openList(backend, caller, 'record', query);
  const visible = visibleRecordKinds(asMember(caller));
  const seesEveryKind = caller.oversees || visible.length === recordKindSchema.options.length;
  return allOf(
    shared,
    !seesEveryKind && is('kind', visible),
    is('kind', query.kind),
    is('template_id', query.templateId),
    (query.failed || query.question) && sql`l.failed_items > 0`,
    query.question && sql`${query.question} = any (l.failed_keys)`,
  );
}

export const listRecords = async (backend: Backend, caller: Caller, query: RecordsQuery) =>
  searchListings<RecordRow>(backend.pool, await recordFilters(backend, caller, query), query);

export async function defectFilters(backend: Backend, caller: Caller, query: DefectsQuery) {
  if (!caller.oversees) refuseIf(viewRefusal(asMember(caller), 'defect'));
  const { shared, projects } = await openList(backend, caller, 'defect', query);
  const todayAt = () =>
    Object.fromEntries(
      projects.map(({ id, timeZone }) => [id, dayInZone(backend.time.now(), timeZone)]),
    );
  return allOf(
    shared,
    is('severity', query.severity),
    is('assignee_id', query.assigneeId),
    query.overdue &&
      sql`${raw(NEEDS_FIXING)} and l.due_date < (${todayAt()}::jsonb ->> l.project_id::text)::date`,
  );
}

export const listDefects = async (backend: Backend, caller: Caller, query: DefectsQuery) =>
  searchListings<DefectRow>(backend.pool, await defectFilters(backend, caller, query), query);
