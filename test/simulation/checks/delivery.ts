import type { Handset } from '../handset';
import { describe, type Act } from '../ledger';
import { groundsAgainst } from '../rights';
import type { ServerView } from '../server-view';
import { actsOn, queuedAs } from './phone-view';
import { tagOf } from './plant';
import { copiesOf, showsAsSynced } from './watch';

// The fields by which a write names something that must reach the server before it.
const PREDECESSORS = ['baseRevision', 'revision', 'recordId', 'defectId', 'followsEventId'];

const lackedFiles = (act: Act, server: ServerView) =>
  act.files.filter((id) => !server.files.some((file) => file.id === id));

/** Why this act may rightly be undelivered. Whatever it waits for needs a reason of its own. */
function excuseFor(act: Act, { item, write }: ReturnType<typeof queuedAs>, server: ServerView) {
  const { ledger } = act.handset.world;
  const refusal =
    write.state === 'refused'
      ? write.code
      : write.unsentFiles.find((file) => file.refusal)?.refusal;
  if (refusal) {
    const grounds = groundsAgainst(ledger.rights, act.person.id, act);
    const reassigned = refusal === 'not_assignee' && !act.synced;
    // A restore can lose the move that brought the plant to the supervisor's project.
    const neverCame =
      act.type === 'serviceReturn' &&
      refusal === 'grant_missing' &&
      !act.synced &&
      ledger.restores.length > 0;
    return (grounds.length > 0 || reassigned || neverCame) && 'refused';
  }
  const isMissing = (name) => name && !server.writes.some((w) => w.id === name || w.hash === name);
  const lacked = lackedFiles(act, server);
  const waits =
    PREDECESSORS.some((key) => isMissing(write.body[key])) ||
    (write.body.assetId && !tagOf(server, write.body.assetId)) ||
    item.writes.slice(0, item.writes.indexOf(write)).some(({ state }) => state === 'pending') ||
    (lacked.length > 0 && lacked.every((id) => ledger.files.get(id).handset !== act.handset));
  return waits && 'waiting for other work';
}

function fateOf(act: Act, server: ServerView) {
  const { ledger, violate } = act.handset.world;
  if (ledger.discarded.has(act.hash)) return 'discarded by an admin';
  if (!ledger.rights.people[act.person.id].active) return 'by a disabled account';
  const queued = queuedAs(act);
  if (!showsAsSynced(queued)) {
    const { state, code = '' } = queued.write;
    const stuck = `${describe(act)} is stuck: ${state} ${code}`;
    return excuseFor(act, queued, server) || violate(act.synced ? 8 : 4, stuck);
  }
  const [copy] = copiesOf(act, server);
  if (copy && lackedFiles(act, server).length === 0)
    return copy.conflict ? 'in conflict' : 'synced';
  const lostByRestore = act.synced && ledger.restores.length > 0;
  return violate(lostByRestore ? 8 : 2, `${describe(act)} is not whole on the server`);
}

/** Promises 4 and 8: at rest, everything saved is on the server, or shows why it is not. */
export function checkDelivery(handset: Handset, server: ServerView) {
  for (const act of actsOn(handset).filter(({ saved }) => saved)) {
    handset.world.count('saved work at the end', fateOf(act, server) ?? 'broken');
  }
}
