import type { ApiClient } from '~/api/client';
import type { Authorise } from '~/api/token-refresh';
import type { Device } from '~/device/types';
import type { Cache } from './cache/cache';
import type { Outbox } from './outbox/outbox';
import type { ScopedStore } from './storage/scoped-store';

/** What one user's services share. Nothing in it can reach another user's work or tokens. */
export interface Context {
  device: Device;
  deviceId: string;
  scope: string;
  store: ScopedStore;
  api: ApiClient;
  authorise: Authorise;
  cache: Cache;
  outbox: Outbox;
}
