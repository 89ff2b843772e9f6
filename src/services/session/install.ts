import { Failure } from '~/api/failure';
import type { Device } from '~/device/types';
import type { Install } from '~/models/install';
import { INSTALL_KEY, STORAGE_FORMAT } from '~/models/keys';
import { newId } from '../ids';
import { nullIfDamaged, openStore } from '../storage/store';

export type OpenInstall = Awaited<ReturnType<typeof openInstall>>;

export async function openInstall(device: Device) {
  const store = await openStore(device);
  // Losing it costs only a sign-in, after which each user finds their work again.
  const stored = await store.get<Install>(INSTALL_KEY).catch(nullIfDamaged);
  if (stored && stored.format !== STORAGE_FORMAT) throw new Failure('unreadable');
  let install = stored ?? {
    format: STORAGE_FORMAT,
    deviceId: newId(device),
    serverUrl: null,
    scope: null,
  };

  async function update(change: Partial<Install>) {
    await store.set(INSTALL_KEY, { ...install, ...change });
    install = { ...install, ...change };
  }

  if (!stored) await update({});
  return { store, current: () => install, update };
}
