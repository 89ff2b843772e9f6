import type { setUp } from '@toeboard/server';
import type { ApiClient } from '~/api/client';
import type { Device } from '~/device/types';
import type { ManualClock } from './manual-clock';

type Bound<Operation> = Operation extends (
  backend: never,
  by: never,
  ...rest: infer Rest
) => infer R
  ? (...rest: Rest) => R
  : never;

/** The server's set-up operations, as one admin of one organisation. */
export type Admin = { [Name in keyof typeof setUp]: Bound<(typeof setUp)[Name]> };

/** One empty organisation on a server, fake or real. */
export interface TestServer {
  url: string;
  clock: ManualClock;
  admin: Admin;
  connect(device: Device): ApiClient;
  /** Resolves with a function that restores this backup. */
  backUp(): Promise<() => Promise<void>>;
}
