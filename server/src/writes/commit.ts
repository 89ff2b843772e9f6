import { trustedTime, type WriteResult, type WriteType } from '@toeboard/domain';
import type { JournalAction } from '@toeboard/domain/admin';
import { lookupById, type Db } from '../database/statements';
import type { CommitAfter } from '../database/transactions';
import { accountRefusal, describeWrite } from '../handover/admission';
import { tryLocking } from '../journal/held-locks';
import { lockedJournal, lockJournals, saveJournals } from '../journal/journal';
import { openClaims } from '../media/claims';
import { anonymiseArrivals, mayHoldDetails } from '../privacy/arrivals';
import { findStandings } from '../projects/sql';
import { Refusal, refuseIf } from '../refusal';
import type { Backend } from '../services';
import { openResends } from './resends';
import { refusedResult, storedResult } from './results';
import { findPasts, identityOf, insertWrites, type Outcome, type WriteRow } from './sql';
import {
  journalsOf,
  standingsNeeded,
  type Admitted,
  type AnyBody,
  type Item,
  type Subject,
  type Verdict,
} from './subject';

function actionOf(type: WriteType, { takenIn }: Admitted, { conflict }: Verdict): JournalAction {
  if (conflict) return `${type}.conflicted`;
  return takenIn ? `${type}.takenIn` : `${type}.accepted`;
}

/**
 * Judges and stores any number of writes, from any number of people, in two round trips: lock
 * and read, then write and commit.
 */
export function createCommitter<Body extends AnyBody>(backend: Backend, subject: Subject<Body>) {
  const { type, singleUseTable } = subject;
  const findUsedIds = singleUseTable
    ? lookupById(`select from ${singleUseTable} where id = wanted.id`)
    : null;

  async function settleAll(
    db: Db,
    items: Item<Body>[],
    projectIds: (string | undefined)[],
    journalIds: string[],
    commitAfter: CommitAfter,
  ): Promise<WriteResult[]> {
    const orgIds = items.map(({ author }) => author.user.orgId);
    const ids = items.map(({ body }) => body.id);
    // These run in order, so everything is read under the locks.
    const [journals, standingOf, pasts, usedIds, claims, batch] = await Promise.all([
      lockJournals(db, journalIds, orgIds, backend.time.now()),
      findStandings(db, standingsNeeded(items, projectIds)),
      findPasts(db, items),
      findUsedIds?.(db, ids).then((used) => new Set(used.keys())),
      openClaims(db, items),
      subject.open(db, items),
    ]);
    const resends = await openResends(db, journals, items, projectIds);
    const writes: WriteRow[] = [];

    function store(item: Admitted<Body>): Outcome {
      const { author, body, frozen } = item;
      if (usedIds?.has(body.id)) throw new Refusal('id_taken');
      const verdict = batch.judge(item);
      // This is the last step that can refuse, and the first that changes anything.
      if (subject.filesOf) claims.claim(item, subject.filesOf, verdict);

      const place = item.journal.append({
        actorId: author.user.id,
        action: actionOf(type, item, verdict),
        subjectId: verdict.ownerId,
        contentHash: frozen.hash,
      });
      const reference = verdict.apply(place.position, journals);
      const conflict = verdict.conflict ?? null;
      writes.push({
        project_id: item.projectId,
        position: place.position,
        author_id: author.user.id,
        id: body.id,
        hash: frozen.hash,
        type,
        owner_id: verdict.ownerId,
        reference,
        conflict,
        taken_in: item.takenIn,
        acted_at: item.actedAt,
        received_at: item.receivedAt,
        clock_error_ms: item.arrival.clockErrorMs,
        body: frozen.json,
      });
      usedIds?.add(body.id);
      return { conflict, reference, place, takenIn: item.takenIn, arrival: item.arrival };
    }

    function settle(item: Item<Body>, projectId: string | undefined): () => WriteResult {
      const { author, body, frozen, voucher } = item;
      const past = pasts.get(identityOf(item));
      const earlier = past?.outcome ?? null;
      const asShown =
        !past?.shown_as || past.shown_as === describeWrite(type, projectId, body.kind);
      const taken = Boolean(past?.taken) && asShown;
      const standing = projectId ? standingOf(author.user.id, projectId) : undefined;
      const barred = accountRefusal(author, standing);
      if (!taken) refuseIf(barred);
      if (!projectId) throw new Refusal('predecessor_missing');
      if (!standing) throw new Refusal('not_member');
      const first = resends.firstStoringOf(item);
      const refusal = barred ?? batch.refusal(body, standing.access, (earlier ?? first) !== null);
      if (!taken) refuseIf(refusal);
      const journal = lockedJournal(journals, projectId);
      const answer = (outcome: Outcome) => () =>
        storedResult(journal, item, outcome, claims.missing(item));
      if (earlier) return answer(earlier);

      const { arrival } = first ?? item;
      const deviceTime = subject.deviceTime(body);
      const outcome = store({
        author,
        body,
        frozen,
        voucher,
        projectId,
        standing,
        journal,
        first,
        arrival,
        takeReference: () => resends.takeReference(item, journal),
        actedAt: new Date(deviceTime ? trustedTime(deviceTime, arrival) : arrival.receivedAtMs),
        receivedAt: new Date(arrival.receivedAtMs),
        takenIn: refusal !== null || Boolean(first?.takenIn),
      });
      pasts.set(identityOf(item), { outcome, taken });
      return answer(outcome);
    }

    const answers = items.map((item, index) => {
      try {
        return settle(item, projectIds[index]);
      } catch (error) {
        const refused = refusedResult(item.body.id, error);
        return () => refused;
      }
    });
    const saving = Promise.all([
      // Vouchers are signed once the statements have gone, while the database works.
      Promise.resolve().then(() => answers.map((answer) => answer())),
      saveJournals(db, journals),
      insertWrites(db, writes),
      batch.save(db),
      claims.save(db),
    ]);
    if (!writes.some(mayHoldDetails)) await commitAfter(saving);
    const [results] = await saving;
    await anonymiseArrivals(db, writes, backend.time.now());
    return results;
  }

  return async (items: Item<Body>[]): Promise<WriteResult[]> => {
    const bodies = items.map(({ body }) => body);
    const located = await subject.locate(backend.pool, bodies);
    const ids = journalsOf(located);
    return tryLocking(backend.pool, ids, (db, commitAfter) =>
      settleAll(db, items, located.projectIds, ids, commitAfter),
    );
  };
}
