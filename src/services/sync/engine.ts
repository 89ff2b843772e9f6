import { backoffMs, isClockWrong, type PullPage } from '@toeboard/domain';
import { createStore } from 'zustand/vanilla';
import { failureCodeOf, type Failure, type FailureCode } from '~/api/failure';
import type { Context } from '../context';
import { isUnseenConflict } from '../outbox/delivery';
import { blockAccount, type Account } from './block';
import { requeueRefused } from './handover';
import { openSyncLog } from './log';
import type { Round } from './round';
import { createSetbacks, type Setback } from './setbacks';
import { createSteps } from './steps';

const POLL_MS = 30_000;

export interface SyncStatus {
  running: boolean;
  /** What the system says of the network. */
  connected: boolean;
  onWifi: boolean;
  /** Why the last try failed, or null if it worked. `signed_out` asks for the password. */
  trouble: FailureCode | null;
  nextTryAtMs: number | null;
  /** From 0 to 1 while a pull runs to several pages. */
  historyProgress: number | null;
  wrongClock: boolean;
  /** For `setbackOf`. */
  setbacks: ReadonlyMap<string, Setback>;
}

export type SyncEngine = Awaited<ReturnType<typeof createSyncEngine>>;

/** Decides when to sync: on any trigger, after each backoff, and by polling. One round runs at a time. */
export async function createSyncEngine(
  context: Context,
  account: Account,
  app: Pick<Round, 'openProjectId'> & { onSynced(): void; onBlocked(): Promise<void> },
) {
  const { device, outbox } = context;
  const { time } = device;
  const log = await openSyncLog(context);
  const setbacks = createSetbacks(time);
  const status = createStore<SyncStatus>(() => ({
    running: false,
    connected: true,
    onWifi: false,
    trouble: null,
    nextTryAtMs: null,
    historyProgress: null,
    wrongClock: false,
    setbacks: new Map(),
  }));

  let running: Promise<void> | null = null;
  let wanted = false;
  let hurried = false;
  let stopped = true;
  let failures = 0;
  let historyLength = 0;
  let cancelTimer: (() => void) | undefined;
  let unsubscribers: (() => void)[] = [];

  async function block(refusal: Failure) {
    await blockAccount(context.cache, account, refusal);
    await app.onBlocked();
  }

  const syncOnce = createSteps(account, block, ({ more, remaining, serverTime }: PullPage) => {
    historyLength = more ? Math.max(historyLength, remaining, 1) : 0;
    status.setState({
      trouble: null,
      historyProgress: more ? 1 - remaining / historyLength : null,
      wrongClock: isClockWrong(time.now() - Date.parse(serverTime)),
    });
  });

  async function runRound() {
    const startedAtMs = time.now();
    const shouldYield = () => wanted || stopped || time.now() - startedAtMs > POLL_MS;
    // Not done at the trigger, since a request that is in flight then may yet fail and start a wait.
    if (hurried) setbacks.endWaits();
    wanted = hurried = false;
    try {
      const finished = await syncOnce({
        ...context,
        log,
        setbacks,
        shouldYield,
        openProjectId: app.openProjectId,
        maySend: () => true,
      });
      failures = 0;
      status.setState({ trouble: null });
      if (finished) app.onSynced();
      else wanted = true;
    } catch (error) {
      failures++;
      status.setState({ trouble: failureCodeOf(error) });
      log.add({ event: 'failed', code: failureCodeOf(error) });
    }
    status.setState({ setbacks: setbacks.snapshot() });
    await log.save();
    return startedAtMs;
  }

  async function runWhileWanted() {
    cancelTimer?.();
    status.setState({ running: true, nextTryAtMs: null });
    let lastStartMs: number;
    do lastStartMs = await runRound();
    while (wanted && !stopped);
    running = null;

    const untilRetry = Math.max(0, setbacks.nextAfter(lastStartMs) - time.now());
    const delayMs = failures > 0 ? backoffMs(failures) : Math.min(POLL_MS, untilRetry);
    if (!stopped) cancelTimer = time.after(delayMs, () => void wake());
    status.setState({ running: false, nextTryAtMs: time.now() + delayMs });
  }

  async function wake() {
    if (stopped) return;
    wanted = true;
    await (running ??= runWhileWanted());
  }

  /** Ends every wait and syncs. It never rejects: a failure shows in the status. */
  function tryAtOnce() {
    hurried = true;
    return wake();
  }

  const hashesOf = (itemId: string) =>
    outbox
      .items()
      .get(itemId)
      ?.writes.map(({ hash }) => hash) ?? [];

  /** Also has refused items judged afresh: all of them, or the one named. */
  async function syncNow(itemId?: string) {
    const hashes = itemId ? hashesOf(itemId) : null;
    await requeueRefused(outbox, ({ hash }) => hashes?.includes(hash) ?? true).catch(() => false);
    await tryAtOnce();
  }

  return {
    status,
    log: log.state,
    tryAtOnce,
    syncNow,
    block,

    /** The person has seen this item's conflict, so it no longer needs their attention. */
    async dismissConflict(itemId: string) {
      const hashes = hashesOf(itemId);
      await outbox.mark(
        (write) => hashes.includes(write.hash) && isUnseenConflict(write) && { dismissed: true },
      );
    },

    /** Resolves once no sync is running. */
    async idle() {
      await outbox.flush();
      while (running) await running;
    },

    /** It may follow `stop` while the last round is still ending. */
    start() {
      if (!stopped) return;
      let wasConnected: boolean | undefined;
      stopped = false;
      wanted = true;
      running ??= requeueRefused(outbox).then(runWhileWanted, runWhileWanted);
      unsubscribers = [
        device.system.subscribeToForeground((inForeground) => inForeground && void tryAtOnce()),
        device.network.subscribe((connected, onWifi = false) => {
          status.setState({ connected, onWifi });
          // The first try on a new link often fails, and must not be followed by a long wait.
          if (connected && wasConnected === false) failures = 0;
          if (connected && wasConnected !== undefined) void tryAtOnce();
          wasConnected = connected;
        }),
      ];
    },

    stop() {
      stopped = true;
      cancelTimer?.();
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
}
