import { shiftDay } from '@toeboard/domain';
import { keys } from '~/models/keys';
import type { SentWrite } from '~/models/outbox';
import type { Store } from '../storage/store';

const KEPT_DAYS = 30;

// Days come from the server's clock, so a phone set a year ahead does not throw everything away.
const keyOfDay = (serverTime: string) => keys.sent + serverTime.slice(0, 10);

/** Oldest first. */
export async function readSent(store: Store): Promise<SentWrite[]> {
  const days = await store.getMany<SentWrite[]>(store.keys(keys.sent));
  const all = days.flatMap((day) => day ?? []);
  return [...new Map(all.map((sent) => [sent.write.hash, sent])).values()];
}

export async function keepSent(store: Store, sent: readonly SentWrite[], serverTime: string) {
  const key = keyOfDay(serverTime);
  await store.set(key, [...((await store.get<SentWrite[]>(key)) ?? []), ...sent]);
}

export async function expireSent(store: Store, serverTime: string) {
  const oldestKept = keyOfDay(shiftDay(serverTime.slice(0, 10), -KEPT_DAYS));
  await store.remove(store.keys(keys.sent).filter((key) => key < oldestKept));
}
