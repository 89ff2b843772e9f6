import { heldReplySchema, type HeldReply } from '@toeboard/domain';
import type { ShownWrite } from '@toeboard/domain/admin';
import { bulk } from '../database/statements';
import { changeSetUp, type Actor } from '../journal/set-up-change';
import { parseOrRefuse } from '../refusal';
import type { Backend } from '../services';
import { describeWrite } from './admission';

const upsertDecisions = bulk(
  'handover_decisions',
  `insert into handover_decisions select * from given on conflict (user_id, hash)
   do update set decision = excluded.decision, position = excluded.position, org_id = excluded.org_id,
     shown_as = excluded.shown_as`,
);

/** Says what becomes of writes that a person's phone holds and may no longer send. */
export async function decideHandover(
  backend: Backend,
  by: Actor,
  userId: string,
  input: HeldReply['decisions'],
  shown: readonly ShownWrite[] = [],
) {
  const decisions = parseOrRefuse(heldReplySchema.shape.decisions, input);
  const lastByHash = new Map(decisions.map(({ hash, decision }) => [hash, decision]));
  const shownAs = new Map(
    shown.map(({ hash, type, projectId, kind }) => [hash, describeWrite(type, projectId, kind)]),
  );
  await changeSetUp(backend, by, [], async ({ db, log }) => {
    const rows = [...lastByHash].map(([hash, decision]) => {
      const position = log(by.orgId, `handover.${decision}`, userId, { hash });
      return {
        user_id: userId,
        hash,
        org_id: by.orgId,
        decision,
        position,
        shown_as: shownAs.get(hash),
      };
    });
    await upsertDecisions(db, rows);
  });
}
