import { moduleOfKind, type PullPage } from '@toeboard/domain';
import { Failure, failureCodeOf } from '~/api/failure';
import type { Setup } from '~/models/cache';
import type { QueuedWrite } from '~/models/outbox';
import { refusalOf } from '../outbox/delivery';
import type { Account } from './block';
import { createReporter, requeueRefused } from './handover';
import { createPuller } from './pull';
import { pushWrites } from './push';
import type { Round } from './round';
import { uploadFiles } from './upload';

async function deliver(round: Round) {
  await pushWrites(round);
  return uploadFiles(round);
}

/** A module that was turned off and on again between two pulls shows in neither as a change. */
const isModuleBack = ({ outbox, cache }: Round) =>
  outbox
    .queue()
    .some(
      ({ item, write }) =>
        refusalOf(write) === 'module_off' && cache.user().modules.includes(moduleOfKind[item.kind]),
    );

/** What a sync does, in order. The engine decides when. */
export function createSteps(
  account: Account,
  block: (refusal: Failure) => Promise<void>,
  onPage: (page: PullPage) => void,
) {
  // Kept between rounds, since a pull can change the set-up and then fail.
  let judgedUnder: Setup | undefined;
  let templatesChanged = false;
  const report = createReporter();
  const pull = createPuller((page) => {
    templatesChanged ||= page.templates.length > 0;
    onPage(page);
  });

  async function deliverTakenWork(round: Round) {
    const taken = await report(round);
    if (taken.size === 0) return true;
    const maySend = ({ hash }: QueuedWrite) => taken.has(hash);
    await requeueRefused(round.outbox, maySend);
    const finished = await deliver({ ...round, maySend });
    await report(round);
    return finished;
  }

  async function syncActive(round: Round) {
    const setup = round.cache.setup.getState;
    judgedUnder ??= setup();
    // A blocked phone sends nothing until a pull shows that its account is back.
    const uploaded = !setup().blocked && (await deliver(round));
    const pulled = await pull(round);
    const changed = judgedUnder !== setup() || templatesChanged || isModuleBack(round);
    const requeued = changed && (await requeueRefused(round.outbox));
    judgedUnder = setup();
    templatesChanged = false;
    if (requeued) return false;
    return (await deliverTakenWork(round)) && uploaded && pulled;
  }

  async function handOver(round: Round) {
    const token = await account.handoverToken();
    if (!token) throw new Failure('signed_out');
    // What it delivers stays in the outbox, for a pull to verify if the account comes back.
    return deliverTakenWork({ ...round, authorise: (call) => call(token) });
  }

  /** Resolves false if there is more to do at once. */
  return async function syncOnce(round: Round): Promise<boolean> {
    try {
      return await syncActive(round);
    } catch (error) {
      if (error instanceof Failure && error.code === 'account_disabled') {
        await block(error);
        return handOver(round);
      }
      if (failureCodeOf(error) !== 'signed_out' || !round.cache.setup.getState().blocked)
        throw error;
      // Work can still be handed over, but only the password can show that the account is back.
      if (await handOver(round).catch(() => true)) throw error;
      return false;
    }
  };
}
