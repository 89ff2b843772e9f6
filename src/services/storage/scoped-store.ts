import { Failure } from '~/api/failure';
import type { Store } from './store';

export interface ScopedStore extends Store {
  /** Refuses later writes, so a reply that arrives after sign-out cannot overwrite newer work. */
  close(): void;
  assertOpen(): void;
}

/** One user's part of the store. */
export function scopeStore(store: Store, scope: string): ScopedStore {
  const full = (key: string) => `${scope}/${key}`;
  let closed = false;
  const assertOpen = () => {
    if (closed) throw new Failure('signed_out');
  };
  const whileOpen = async (write: () => Promise<void>) => {
    assertOpen();
    await write();
  };

  return {
    keys: (prefix) => store.keys(full(prefix)).map((key) => key.slice(scope.length + 1)),
    get: (key) => store.get(full(key)),
    getMany: (keys) => store.getMany(keys.map(full)),
    set: (key, value) => whileOpen(() => store.set(full(key), value)),
    setMany: (entries) =>
      whileOpen(() => store.setMany(entries.map(([key, value]) => [full(key), value]))),
    remove: (keys) => whileOpen(() => store.remove(keys.map(full))),
    close() {
      closed = true;
    },
    assertOpen,
  };
}
