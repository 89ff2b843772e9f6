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
import { allOf, type Condition } from '../database/lists';
import { checkViewAccess } from '../projects/view-access';
import { projectsSeenBy } from '../projects/visible';
import { refuseIf } from '../refusal';
import type { Backend } from '../services';
import { updateListings } from './follow';
import { searchListings, type Filters } from './search';
import { is, NEEDS_FIXING, type ListingType } from './sql';

// Grants decide what a member may do, never what they see.
const asMember = ({ user }: Caller) => accessOf(user, { grants: [] });

/** Brings the listings up to date, and adds the filters that records and defects share. */
async function openList(
  { pool }: Backend,
  caller: Caller,
  type: ListingType,
  query: RecordsQuery | DefectsQuery,
  ...conditions: Condition[]
): Promise<Filters> {
  const { user, oversees } = caller;
  if (query.projectId) await checkViewAccess(pool, caller, query.projectId);
  const idsSeen = async () => (await projectsSeenBy(pool, caller)).map(({ id }) => id);
  const [projectIds] = await Promise.all([
    query.projectId ? [query.projectId] : oversees ? undefined : idsSeen(),
    updateListings(pool, user.orgId),
  ]);
  const where = allOf(
    is('type', type),
    is('author_id', query.authorId),
    is('asset_id', query.assetId),
    is('status', query.status),
    query.from && sql`l.date >= ${query.from}`,
    query.to && sql`l.date <= ${query.to}`,
    ...conditions,
  );
  return { orgId: user.orgId, projectIds, where, search: query.search };
}

export function recordFilters(backend: Backend, caller: Caller, query: RecordsQuery) {
  const visible = visibleRecordKinds(asMember(caller));
  const seesEveryKind = caller.oversees || visible.length === recordKindSchema.options.length;
  return openList(
    backend,
    caller,
    'record',
    query,
    !seesEveryKind && is('kind', visible),
    is('kind', query.kind),
    is('template_id', query.templateId),
    (query.failed || query.question) && sql`l.failed_items > 0`,
    query.question && sql`l.failed_keys @> ${[query.question]}`,
  );
}

export const listRecords = async (backend: Backend, caller: Caller, query: RecordsQuery) =>
  searchListings<RecordRow>(backend.pool, await recordFilters(backend, caller, query), query);

export async function defectFilters(backend: Backend, caller: Caller, query: DefectsQuery) {
  if (!caller.oversees) refuseIf(viewRefusal(asMember(caller), 'defect'));
  const projects = query.overdue ? await projectsSeenBy(backend.pool, caller) : [];
  const todayAt = Object.fromEntries(
    projects.map(({ id, timeZone }) => [id, dayInZone(backend.time.now(), timeZone)]),
  );
  return openList(
    backend,
    caller,
    'defect',
    query,
    is('severity', query.severity),
    is('assignee_id', query.assigneeId),
    query.overdue &&
      sql`${raw(NEEDS_FIXING)} and l.due_date < (${todayAt}::jsonb ->> l.project_id::text)::date`,
  );
}

export const listDefects = async (backend: Backend, caller: Caller, query: DefectsQuery) =>
  searchListings<DefectRow>(backend.pool, await defectFilters(backend, caller, query), query);
