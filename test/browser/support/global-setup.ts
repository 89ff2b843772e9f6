import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildConsole } from '../../../dev/console';
import { throwawayDatabase } from '../../../dev/database';
import { exportWebApp } from '../../../dev/expo';
import { siteDay, startTestBackend, type Run } from './server';

/** Builds both front ends and seeds the demo data once, for every test to copy. */
export default async function setUpRun() {
  const template = await throwawayDatabase();
  const folder = await mkdtemp(path.join(tmpdir(), 'toeboard-browser-'));
  const cleanUp = async () => {
    await Promise.all([template.drop(), rm(folder, { recursive: true, force: true })]);
  };

  const given = process.env.WEB_APP ?? path.join(folder, 'web');
  const isMetro = given.startsWith('http://');
  const run: Run = {
    folder,
    webApp: isMetro ? given : path.resolve(given),
    consoleDir: path.join(folder, 'console'),
    demo: { databaseUrl: template.url, filesFolder: path.join(folder, 'demo-files') },
    seededOn: siteDay(),
  };
  process.env.TOEBOARD_RUN_DETAILS = JSON.stringify(run);

  try {
    await Promise.all([
      startTestBackend(run.demo).then((seeded) => seeded.close()),
      buildConsole(run.consoleDir),
      isMetro || existsSync(run.webApp) || exportWebApp(run.webApp),
    ]);
  } catch (error) {
    await cleanUp();
    throw error;
  }
  return cleanUp;
}
