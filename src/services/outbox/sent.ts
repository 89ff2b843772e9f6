import { shiftDay } from '@toeboard/domain';
import { keys } from '~/models/keys';
import type { SentWrite } from '~/models/outbox';
import { nullIfDamaged, type Store } from '../storage/store';

const KEPT_DAYS = 30;

// Days come from the server's clock, so a phone set a year ahead does not throw everything away.
const keyOfDay = (serverTime: string) => keys.sent + serverTime.slice(0, 10);

const readDay = async (store: Store, key: string) =>
  (await store.get<SentWrite[]>(key).catch(nullIfDamaged)) ?? [];

/** Oldest first. */
export async function readSent(store: Store): Promise<SentWrite[]> {
  const days = await Promise.all(store.keys(keys.sent).map((key) => readDay(store, key)));
  return [...new Map(days.flat().map((sent) => [sent.write.hash, sent])).values()];
}

export async function keepSent(store: Store, sent: readonly SentWrite[], serverTime: string) {
  const key = keyOfDay(serverTime);
  await store.set(key, [...(await readDay(store, key)), ...sent]);
}

export async function expireSent(store: Store, serverTime: string) {
  const oldestKept = keyOfDay(shiftDay(serverTime.slice(0, 10), -KEPT_DAYS));
  await store.remove(store.keys(keys.sent).filter((key) => key < oldestKept));
}
