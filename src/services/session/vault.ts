import { failAs } from '~/api/failure';
import type { Secrets } from '~/device/types';

export type Vault = ReturnType<typeof openVault>;

/** JSON in the secure store. iOS keeps that after an uninstall, so each value names its install. */
export function openVault(secrets: Secrets, deviceId: string) {
  const remove = (key: string) => secrets.remove(key).catch(failAs('not_saved'));

  return {
    async get<T>(key: string): Promise<T | null> {
      const json = await secrets.get(key).catch(failAs('unreadable'));
      if (json === null) return null;
      const entry = JSON.parse(json) as { deviceId: string; value: T };
      if (entry.deviceId === deviceId) return entry.value;
      await remove(key);
      return null;
    },
    set: (key: string, value: object) =>
      secrets.set(key, JSON.stringify({ deviceId, value })).catch(failAs('not_saved')),
    remove,
  };
}
