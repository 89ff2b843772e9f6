import { hash } from 'node:crypto';
import { syncStateOf } from '~/services/outbox/delivery';
import type { Handset } from '../handset';
import { describe, type Act, type DraftState } from '../ledger';
import { readServer, type ServerView } from '../server-view';
import type { World } from '../world';
import { actsOn, fileOn, queuedAs } from './phone-view';

// The promises that must hold at every moment, faults or no faults.

export const copiesOf = ({ type, mark }: Act, { writes }: ServerView) =>
  writes.filter((write) => write.type === type && write.body.includes(mark));

/** The word on the item's pill. It is the claim under test, and decides nothing. */
export const showsAsSynced = (queued: ReturnType<typeof queuedAs>) =>
  !queued || ['synced', 'conflict'].includes(syncStateOf([queued.write]));

/** Notes what the server holds, and checks that nothing approved has changed. */
export async function lookAtServer(world: World, more: string[] = []) {
  const { ledger, stage } = world;
  const server = await readServer(stage.backend.pool, ['writes', 'files', 'records', ...more]);
  for (const act of ledger.acts) {
    act.held = copiesOf(act, server)[0] ?? act.held;
    act.hash ??= act.held?.hash;
  }
  for (const { id } of server.files) ledger.uploaded.add(id);
  for (const { id, reference, status, revision, content } of server.records) {
    const now = [status, revision, content].join();
    if ((ledger.approved.get(id) ?? now) !== now)
      world.violate(6, `Record #${reference} changed after it was approved`);
    if (status === 'approved') ledger.approved.set(id, now);
  }
  return server;
}

const isWhole = (handset: Handset, id: string) => {
  const file = handset.world.ledger.files.get(id);
  return file.handset !== handset || hash('sha256', fileOn(handset, id) ?? '') === file.sha256;
};

function checkReopened(handset: Handset) {
  const { world, app, name } = handset;
  const drafts = world.ledger.draftsOn(handset);
  const wasSubmitted = (state: DraftState) => state?.act && (state.act.held || queuedAs(state.act));
  for (const [id, states] of drafts) {
    const draft = app.outbox.items().get(id)?.draft;
    const text = JSON.stringify(draft?.value);
    const isThis = (state: DraftState) =>
      state?.mark &&
      text.includes(state.mark) &&
      state.files.every((file) => text.includes(file) && isWhole(handset, file));
    const right = draft
      ? states.some(isThis) && !states.some(wasSubmitted)
      : states.includes(null) || states.some(wasSubmitted);
    const wanted = states.map((state) => state?.mark ?? (state ? 'submitted' : 'gone'));
    if (!right) world.violate(1, `A draft on ${name} is not ${wanted.join(' or ')}`);
    drafts.set(id, [(draft && states.find(isThis)) ?? null]);
  }
  for (const act of actsOn(handset).filter(
    ({ saved, hash }) => saved && !world.ledger.discarded.has(hash),
  )) {
    if (!act.files.every((id) => isWhole(handset, id)))
      world.violate(act.synced ? 8 : 1, `${describe(act)} has lost a file on the phone`);
  }
}

function checkSynced(world: World, act: Act) {
  const { uploaded } = world.ledger;
  if (!act.held) world.violate(queuedAs(act) ? 2 : 1, `${describe(act)} never reached the server`);
  else if (act.files.every((id) => uploaded.has(id))) act.synced = act.held;
  else world.violate(2, `${describe(act)} shows as synced, but the server lacks a file of it`);
}

const seenWorkspaces = new WeakSet<object>();

/** Looks at every open app, as its user could at this moment. */
export async function watch(world: World) {
  const open = world.handsets.filter(({ app }) => app);
  const reopened = open.filter(({ app }) => !seenWorkspaces.has(app));
  const claims = open.flatMap(actsOn).filter((act) => {
    if (act.synced || world.ledger.discarded.has(act.hash)) return false;
    const queued = queuedAs(act);
    if (queued) Object.assign(act, { saved: true, hash: queued.write.hash });
    return act.saved && showsAsSynced(queued);
  });
  if (claims.length + reopened.length === 0) return;

  await lookAtServer(world);
  for (const act of claims) checkSynced(world, act);
  for (const handset of reopened) {
    seenWorkspaces.add(handset.app);
    checkReopened(handset);
  }
}
