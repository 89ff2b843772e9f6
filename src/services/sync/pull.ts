import { limits, REQUEST_TIMEOUT_MS, type PullPage, type PullQuery } from '@toeboard/domain';
import { applyPage } from '../cache/apply-page';
import { nowIso } from '../ids';
import { resendDelivered, retireWrites, trimSent } from './retire';
import { blameRequest, type Round } from './round';

// A page that came this quickly would still be in good time at twice the size.
const QUICK_PAGE_MS = REQUEST_TIMEOUT_MS / 4;

const changeCount = (page: PullPage) =>
  [
    page.templates,
    page.assets,
    page.documents,
    page.records,
    page.defects,
    page.clockEvents,
    page.shiftCorrections,
  ].reduce((count, list) => count + list.length, 0);

/** Pulls pages, and remembers between rounds how large a page the link can carry. */
export function createPuller(onPage: (page: PullPage) => void) {
  let limit: number = limits.pullPageItems;
  const fetchedEarly = new Set<string>();

  async function fetchPage(round: Round, question: PullQuery) {
    for (;;) {
      const query = { ...question, limit };
      const quickUntilMs = round.device.time.now() + QUICK_PAGE_MS;
      try {
        const page = await round.authorise((token) => round.api.pull(token, query));
        if (round.device.time.now() < quickUntilMs)
          limit = Math.min(2 * limit, limits.pullPageItems);
        return page;
      } catch (error) {
        const timedOut = (await blameRequest(round, error)) === 'unreachable';
        limit = Math.ceil(limit / 2);
        if (!timedOut || query.limit === 1) throw error;
      }
    }
  }

  /** History comes oldest first, so while it loads, the open project's latest is fetched once. */
  function wantedEarly({ cache, openProjectId }: Round, last: PullPage | undefined) {
    const id = openProjectId();
    const isLoading = last && last.records.length > 0 && last.remaining > limits.pullPageItems;
    if (!id || !isLoading || fetchedEarly.has(id) || cache.position.getState().syncedAt[id]) return;
    return id;
  }

  async function pullPage(round: Round, unverified: string[], latestOf: string | undefined) {
    const receipts = unverified.join(',') || undefined;
    const { cache } = round;
    const { cursor, furthest } = cache.position.getState();
    const since = (!cache.damage.found && cursor) || undefined;
    const seen = furthest ?? cursor ?? undefined;
    let page = await fetchPage(round, { since: seen, receipts, latestOf });
    // That page only served to ask whether the server still has the history that the phone saw.
    if (seen !== since && !page.restored) page = await fetchPage(round, { since, receipts });
    const fromNothing = page.restored || !since;
    // Without a cursor a restore would go unnoticed, so that counts as one too.
    if (fromNothing) await resendDelivered(round, page);
    await applyPage(cache, page, { fromNothing, at: nowIso(round.device) });
    for (const id of page.resetProjectIds) fetchedEarly.delete(id);
    if (latestOf) fetchedEarly.add(latestOf);
    if (changeCount(page) > 0) round.log.add({ event: 'received', count: changeCount(page) });
    onPage(page);
    return page;
  }

  /** Resolves false if there is more to do at once. */
  return async function pull(round: Round): Promise<boolean> {
    const unverified = [...new Set(round.outbox.queue().flatMap(({ write }) => write.receipts))];
    const pending = () =>
      round.outbox.queue().filter(({ write }) => write.state === 'pending').length;
    const pendingBefore = pending();
    for (let page: PullPage | undefined; ;) {
      const receipts = unverified.slice(0, limits.receiptsPerPull);
      page = await pullPage(round, receipts, wantedEarly(round, page));
      if (page.restored || pending() > pendingBefore) return false;
      if (page.more && round.shouldYield()) return false;
      // Only a cursor at the journal's end can vouch for a receipt from then on.
      if (!page.more) unverified.splice(0, limits.receiptsPerPull);
      if (page.more || unverified.length > 0) continue;
      // Everything acknowledged before this pull began is now both verified and cached.
      limit = limits.pullPageItems;
      await retireWrites(round, page.serverTime);
      await round.outbox.mark(({ receipts }) => receipts.length > 0 && { receipts: [] });
      await trimSent(round, page.serverTime);
      return true;
    }
  };
}
