import { cp, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { dayInZone } from '@toeboard/domain';
import getPort from 'get-port';
import { startBackend } from '../../../dev/backend';
import { throwawayDatabase } from '../../../dev/database';
import { TIME_ZONE } from '../../../dev/demo/found-company';
import { startGateway } from '../../../dev/gateway';

interface Stores {
  databaseUrl: string;
  filesFolder: string;
}

export interface Run {
  folder: string;
  webApp: string;
  consoleDir: string;
  demo: Stores;
  seededOn: string;
}

export const siteDay = (aheadMs = 0) => dayInZone(Date.now() + aheadMs, TIME_ZONE);

export const thisRun = (): Run => JSON.parse(process.env.TOEBOARD_RUN_DETAILS!);

export async function startTestBackend(stores: Stores, consoleDir?: string) {
  return startBackend({
    ...stores,
    consoleDir,
    url: `http://127.0.0.1:${await getPort({ host: '127.0.0.1' })}`,
  });
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A real server on its own copy of the demo data, with the phone app in front of it. */
export async function startTestServer() {
  const run = thisRun();
  // The demo is dated from today. Past midnight the server starts empty, and seeds it again.
  const isCurrent = run.seededOn === siteDay();
  const database = await throwawayDatabase(isCurrent ? run.demo.databaseUrl : undefined);
  const filesFolder = await mkdtemp(path.join(run.folder, 'files-'));
  if (isCurrent) await cp(run.demo.filesFolder, filesFolder, { recursive: true });

  const backend = await startTestBackend(
    { databaseUrl: database.url, filesFolder },
    run.consoleDir,
  );
  const gateway = await startGateway({ backend, webApp: run.webApp, port: 0 });

  return {
    ...backend,
    appUrl: gateway.url,
    rows: async (sql: string, values?: unknown[]) =>
      (await backend.services.pool.query(sql, values)).rows,
    async close() {
      await gateway.close();
      await backend.close();
      await Promise.all([database.drop(), rm(filesFolder, { recursive: true })]);
    },
  };
}
