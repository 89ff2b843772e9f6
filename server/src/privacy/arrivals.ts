import type { RecordWrite } from '@toeboard/domain';
import { statement, type Db } from '../database/statements';
import type { WriteRow } from '../writes/sql';
import { namesIn } from './details';
import { nameHash } from './names';
import { redact, redacting, type Anonymisation } from './redact';

type Arrived = Pick<WriteRow, 'project_id' | 'position' | 'author_id' | 'taken_in' | 'body'>;

const NAMES_OTHERS = /"kind":"(briefing|daywork)"/;

/** An anonymised person's own work can only be taken in. */
export const mayHoldDetails = ({ taken_in, body }: Arrived) => taken_in || NAMES_OTHERS.test(body);

const selectOrganisations = statement<{ id: string; org_id: string }>(`
  select id, org_id from projects p
  where id = any ($1) and exists (select from anonymisations where org_id = p.org_id)`);

const selectNamed = statement<Anonymisation>(
  'select * from anonymisations where org_id = $1 and (id = any ($2) or name_hashes && $3)',
);

/**
 * A phone that was offline still sends the details of people who have since been anonymised. This
 * takes them out of the writes that a transaction has just stored, before it commits.
 */
export async function anonymiseArrivals(db: Db, writes: readonly Arrived[], nowMs: number) {
  const arrived = writes.filter(mayHoldDetails);
  if (arrived.length === 0) return;
  const projectIds = arrived.map(({ project_id }) => project_id);
  for (const { id: projectId, org_id } of await selectOrganisations(db, projectIds)) {
    const own = arrived.filter(({ project_id }) => project_id === projectId);
    const bodies = own.map(({ body }) => JSON.parse(body) as Partial<RecordWrite>);
    const ids = [
      ...own.map(({ author_id }) => author_id),
      ...bodies.flatMap(({ attendees }) => attendees ?? []).flatMap(({ userId }) => userId ?? []),
    ];
    const hashes = [...new Set(bodies.flatMap(namesIn))].map((name) => nameHash(org_id, name));
    const positions = own.map(({ position }) => position);
    for (const person of await selectNamed(db, org_id, ids, hashes)) {
      await redacting({ db, person, projectId }, nowMs, (scope) => redact(scope, positions));
    }
  }
}
