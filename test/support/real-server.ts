import { setUp, type FileBackend } from '@toeboard/server';
import { createHttpClient } from '~/api/http-client';
import { startServer } from '../../server/test/harness';
import { backUp } from './backup';
import { manualClock, type ManualClock } from './manual-clock';
import type { Admin, TestServer } from './server';

export async function adminOfNewOrganisation(backend: FileBackend): Promise<Admin> {
  const { id: orgId } = await setUp.createOrganisation(backend, { name: 'Harbourline' });
  const bind = ([name, run]) => [name, run.bind(null, backend, { id: null, orgId })];
  return Object.fromEntries(Object.entries(setUp).map(bind));
}

export const addOrganisation = async (
  backend: FileBackend & { time: ManualClock },
  url: string,
): Promise<TestServer> => ({
  url,
  clock: backend.time,
  admin: await adminOfNewOrganisation(backend),
  connect: (device) => createHttpClient(url, device),
  backUp: () => backUp(backend.pool),
});

/** The real server on PostgreSQL, reached by the app's own HTTP client over loopback. */
export async function startRealServer() {
  const clock = manualClock();
  const { url, services, close } = await startServer({ listen: true, time: clock });
  return { clock, addOrganisation: () => addOrganisation(services, url), close };
}
