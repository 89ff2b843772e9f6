import type { PullPage } from '@toeboard/domain';
import { Failure, failureCodeOf } from '~/api/failure';
import type { Setup } from '~/models/cache';
import type { QueuedWrite } from '~/models/outbox';
import { nowIso } from '../ids';
import { isDelivered } from '../outbox/delivery';
import type { Account } from './block';
import { createReporter, requeueRefused } from './handover';
import { createPuller } from './pull';
import { pushWrites } from './push';
import { retireWrites } from './retire';
import type { Round } from './round';
import { uploadFiles } from './upload';

async function deliver(round: Round) {
  await pushWrites(round);
  return uploadFiles(round);
}

/** What a sync does, in order. The engine decides when. */
export function createSteps(
  account: Account,
  block: (refusal: Failure) => Promise<void>,
  onPage: (page: PullPage) => void,
) {
  const pull = createPuller(onPage);
  const report = createReporter();
  // Kept between rounds, since a pull can change the set-up and then fail.
  let judgedUnder: Setup | undefined;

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
    const requeued = judgedUnder !== setup() && (await requeueRefused(round.outbox));
    judgedUnder = setup();
    if (requeued) return false;
    return (await deliverTakenWork(round)) && uploaded && pulled;
  }

  async function handOver(round: Round) {
    const token = await account.handoverToken();
    if (!token) throw new Failure('signed_out');
    const finished = await deliverTakenWork({ ...round, authorise: (call) => call(token) });
    // No pull will come to verify these.
    await retireWrites(round, isDelivered, nowIso(round.device));
    return finished;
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
