import { folders, mediaFileName } from '~/models/keys';
import type { Context } from '../context';
import { mediaOf } from './delivery';

/** Of these files of the user's own, removes those that no draft, queued write or kept copy names. */
export async function removeIfUnnamed({ device, scope, store, outbox }: Context, names: string[]) {
  if (names.length === 0) return;
  // The outbox is read first, since writes move from there to the kept copies.
  const unsent = [...outbox.items().values()].flatMap(({ draft, writes }) => [
    ...(draft?.value.media ?? []),
    ...writes.flatMap(mediaOf),
  ]);
  const kept = (await outbox.sent.all()).flatMap(({ write }) => mediaOf(write));
  const named = new Set([...unsent, ...kept].map(mediaFileName));
  store.assertOpen();
  for (const name of names.filter((each) => !named.has(each))) {
    await device.files.remove(`${folders.ownMedia(scope)}/${name}`);
  }
}
