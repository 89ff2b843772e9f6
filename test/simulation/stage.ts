import { Agent } from 'node:http';
import type { FileStore, Time } from '@toeboard/server';
import type { Pool } from 'pg';
import { startServer } from '../../server/test/harness';
import { backUp } from '../support/backup';
import { manualClock } from '../support/manual-clock';
import { foundCompany } from './company';

/** Any number of servers on one empty, migrated database that nothing else uses. */
export interface Servers {
  urls: string[];
  pool: Pool;
  files: FileStore;
  close(): Promise<unknown>;
}

export type Stage = Awaited<ReturnType<typeof openStage>>;

async function oneServer(time: Time): Promise<Servers> {
  const mailer = { send: async () => undefined };
  const { url, pool, services, close } = await startServer({ listen: true, time, mailer });
  return { urls: [url], pool, files: services.files, close };
}

/** Servers and a company, on which seeds run one after another. The servers must keep `time`. */
export async function openStage(startServers = oneServer) {
  let clock = manualClock();
  const time = { now: () => clock.now() };
  const { urls, pool, files, close } = await startServers(time);
  const backend = { pool, files, time };
  const agent = new Agent({ keepAlive: true, timeout: 30_000 });
  try {
    const company = await foundCompany(backend);
    const restoreFounding = await backUp(pool);
    return {
      urls,
      agent,
      backend,
      company,
      /** Goes back to the company's first morning, and resolves with that day's clock. */
      async rewind() {
        await restoreFounding();
        return (clock = manualClock());
      },
      close() {
        agent.destroy();
        return close();
      },
    };
  } catch (error) {
    await close();
    throw error;
  }
}
