import { shiftDay } from '@toeboard/domain';
import { keys } from '~/models/keys';
import type { SentWrite } from '~/models/outbox';
import { nullIfDamaged, type Store } from '../storage/store';

const KEPT_DAYS = 30;
// Adding to a part rewrites it, so a busy day has several.
const FULL_PART = 32;

// Days come from the server's clock, so a phone set a year ahead does not throw everything away.
const keyOfDay = (serverTime: string) => keys.sent + serverTime.slice(0, 10);

const readPart = async (store: Store, key: string) =>
  (await store.get<SentWrite[]>(key).catch(nullIfDamaged)) ?? [];

/** Oldest first. */
export async function readSent(store: Store): Promise<SentWrite[]> {
  const byHash = new Map<string, SentWrite>();
  for (const key of store.keys(keys.sent)) {
    for (const sent of await readPart(store, key)) byHash.set(sent.write.hash, sent);
  }
  return [...byHash.values()];
}

export async function keepSent(store: Store, sent: readonly SentWrite[], serverTime: string) {
  const day = keyOfDay(serverTime);
  const keyOfPart = (part: number) => `${day}/${String(part).padStart(4, '0')}`;
  const last = Math.max(0, store.keys(day).length - 1);
  const earlier = await readPart(store, keyOfPart(last));
  if (earlier.length < FULL_PART) await store.set(keyOfPart(last), [...earlier, ...sent]);
  else await store.set(keyOfPart(last + 1), sent);
}

export async function expireSent(store: Store, serverTime: string) {
  const oldestKept = keyOfDay(shiftDay(serverTime.slice(0, 10), -KEPT_DAYS));
  await store.remove(store.keys(keys.sent).filter((key) => key < oldestKept));
}
