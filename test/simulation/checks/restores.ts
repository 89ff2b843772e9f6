import { describe, type Act } from '../ledger';
import type { ServerView } from '../server-view';
import type { World } from '../world';
import { copiesOf } from './watch';

const writesOf = ({ writes }: ServerView, id: string) => writes.filter((w) => w.ownerId === id);
const ownerOf = ({ records, defects }: ServerView, id: string) =>
  [...records, ...defects].find((owner) => owner.id === id);

function checkResent({ ledger, violate }: World, act: Act, server: ServerView) {
  const [first, [now]] = [act.synced, copiesOf(act, server)];
  if (!now || ledger.strays.has(now.hash)) return;
  const complain = (what: string) => violate(8, `${describe(act)} came back ${what}`);
  if (now.arrival !== first.arrival) complain('with other times');
  if (first.conflict && !now.conflict) complain('as a winner, though it had lost');

  // Unless the operator has left room, new work may take a lost item's number.
  const roomLeft = ledger.restores.every(({ settled }) => settled);
  const siblings = writesOf(server, now.ownerId);
  const founds = siblings[0] === now;
  if (roomLeft && founds && now.reference !== first.reference)
    complain(`as #${now.reference}, not #${first.reference}`);

  const { decision, revision } = JSON.parse(now.body);
  const current = siblings
    .slice(0, siblings.indexOf(now))
    .findLast(({ type, conflict }) => type === 'record' && !conflict);
  const answered = decision === 'returned' && current.hash !== revision;
  if (answered && now.conflict && !first.conflict) complain('outside its record’s history');
}

/** An item whose writes all came back, with nothing new among them, stands as it stood. */
function checkRebuilt(world: World, { before, synced }, between: ServerView[], server: ServerView) {
  const hashesOf = (view, id) => writesOf(view, id).map(({ hash }) => hash);
  for (const owner of [...before.records, ...before.defects]) {
    const hashes = hashesOf(before, owner.id).sort();
    const id = server.writes.find(({ hash }) => hash === hashes[0])?.ownerId;
    const same = hashesOf(server, id).sort().join() === hashes.join();
    if (!same || !hashes.every((hash) => synced.has(hash) && !world.ledger.strays.has(hash)))
      continue;
    // New work may have overtaken it between two restores, and then been lost in its turn.
    const isNew = (hash: string) => !hashes.includes(hash);
    if (between.some((view) => hashesOf(view, id).some(isNew))) continue;
    world.count('compared', 'items across a restore');
    const both = [owner, ownerOf(server, id)];
    // An assignment to someone who is not on the project at that moment is one to nobody.
    const assigned = both.every(({ assigneeId }) => assigneeId);
    const [was, is] = both.map((each) =>
      [each.status, assigned ? each.assigneeId : each.revision].join(' '),
    );
    if (was !== is) world.violate(8, `${owner.kind} #${owner.reference} was ${was}, and is ${is}`);
  }
}

/** Promise 8: what was resent is what it was, and not merely there. */
export function checkRestores(world: World, server: ServerView) {
  const { acts, restores } = world.ledger;
  if (restores.length === 0) return;
  for (const act of acts.filter(({ synced }) => synced)) checkResent(world, act, server);
  for (const [index, restore] of restores.entries()) {
    const between = restores.slice(index + 1).map(({ before }) => before);
    checkRebuilt(world, restore, between, server);
  }
}
