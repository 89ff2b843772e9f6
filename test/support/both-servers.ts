import { afterAll, afterEach, beforeAll, describe } from 'vitest';
import { startRealServer } from './real-server';
import { openSite, type Site } from './site';

/** Runs one suite twice. `newSite` gives each test an organisation of its own. */
export function onBothServers(suite: (newSite: () => Promise<Omit<Site, 'tables'>>) => void) {
  describe('on the fake', () => suite(() => openSite()));

  describe('on the real server', () => {
    let server: Awaited<ReturnType<typeof startRealServer>>;
    beforeAll(async () => void (server = await startRealServer()));
    afterEach(() => server.clock.cancelTimers());
    afterAll(() => server.close());
    suite(async () => openSite(await server.addOrganisation()));
  });
}
