import { idSchema } from '@toeboard/domain';
import {
  actionsOf,
  auditTopicSchema,
  type auditEndpoints,
  type AuditQuery,
} from '@toeboard/domain/admin';
import sql from 'sql-template-tag';
import { z } from 'zod';
import type { Handlers } from '../admin/handlers';
import {
  allOf,
  instantKey,
  orderOf,
  pastCursor,
  readPage,
  rowsToRead,
  type List,
} from '../database/lists';
import { updateListings } from '../listings/follow';
import { ENTRY_JSON } from './entry-json';

const newestFirst = {
  order: { 'e.at': instantKey, 'e.journal_id': idSchema, 'e.position': z.int32() },
  descending: true,
};

// `offset 0` stops the planner from walking the whole trail in order to find a subject's few entries.
const entriesAbout = (subjectId: string | undefined) =>
  subjectId
    ? sql`(select * from journal_entries
           where subject_id = ${subjectId} and changes_set_up(action) offset 0)`
    : sql`journal_entries`;

/** Merges the newest page of each action, so that a rare topic is found as quickly as a common one. */
function trailOf(orgId: string, query: AuditQuery): List {
  const filters = allOf(
    sql`e.org_id = ${orgId} and e.action = wanted.action`,
    query.projectId && sql`e.journal_id = ${query.projectId}`,
    query.actorId && sql`e.actor_id = ${query.actorId}`,
    query.since && sql`e.at >= ${new Date(query.since)}`,
    query.before && sql`e.at < ${new Date(query.before)}`,
    pastCursor(newestFirst, query),
  );
  const from = sql`(
    select newest.*
    from unnest(${actionsOf([...new Set(query.topic ?? auditTopicSchema.options)])}::text[])
      wanted (action),
    lateral (
      select * from ${entriesAbout(query.subjectId)} e where ${filters}
      order by ${orderOf(newestFirst)} limit ${rowsToRead(query)}) newest)`;
  return { ...newestFirst, item: ENTRY_JSON, alias: 'e', from, where: allOf() };
}

export const auditHandlers: Handlers<typeof auditEndpoints> = ({ pool }) => ({
  async listAudit({ by, query }) {
    await updateListings(pool, by.orgId);
    return readPage(pool, trailOf(by.orgId, query), query);
  },
});
