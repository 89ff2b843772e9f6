import { readdir } from 'node:fs/promises';
import { diskFileStore } from '@toeboard/server';
import { expect, test } from 'vitest';
import { company, post } from '../../server/test/support';
import { startCluster } from './support/cluster';
import { eventually, openDeployment, sweepForADay } from './support/deployment';
import { startLoad } from './support/load';
import { startRelay } from './support/relay';

test('a server that is killed under load loses nothing, and what it left is swept', async ({
  annotate,
}) => {
  const { addServer, pool, folder } = await openDeployment();
  const server = await addServer();
  const files = diskFileStore(folder);
  const load = await startLoad(server);
  let kills = 0;
  for (; kills < 3 || (await files.pendingKeys()).length === 0; kills++) {
    if (kills > 0) await server.start();
    await load.progress();
    await eventually(async () => expect(await files.pendingKeys()).not.toEqual([]));
    await server.kill();
  }
  const strays = (await files.pendingKeys()).length;
  await server.start();
  const keys = await load.finish();

  await sweepForADay(pool, files);
  const left = await readdir(folder, { recursive: true, withFileTypes: true });
  expect(
    left
      .filter((entry) => entry.isFile())
      .map(({ name }) => name)
      .sort(),
  ).toEqual(keys.map((key) => key.split('/')[1]));
  await annotate(JSON.stringify({ kills, strays, ...load.tally }));
});

test('PostgreSQL crashing under load loses nothing, and the same process carries on', async ({
  annotate,
}) => {
  // So tuned, it forgets its last ten seconds of commits unless a transaction asks otherwise.
  const cluster = await startCluster({ synchronous_commit: 'off', wal_writer_delay: '10s' });
  const { addServer, mail } = await openDeployment({ DATABASE_URL: cluster.url });
  const smtp = await startRelay(mail.url);
  const server = await addServer({ SMTP_URL: smtp.url });
  const { wendy, sam } = await company(server);
  const load = await startLoad(server);
  const readiness = async () => (await server.app.inject({ url: '/health/ready' })).statusCode;

  for (let round = 0; round < 2; round++) {
    await load.progress();
    await cluster.killWalWriter();
    await load.progress();

    // A job ends while the database is away, so its end cannot be recorded.
    const [letMailThrough] = await Promise.all([
      smtp.holdNext(),
      post(server, '/auth/forgot', wendy),
    ]);
    await cluster.crash();
    letMailThrough();
    await mail.nextTo(wendy.email);
    expect(await readiness()).toBe(503);
    await cluster.start();
  }
  await load.progress();
  await load.finish();
  expect(await readiness()).toBe(200);
  await post(server, '/auth/forgot', sam);
  expect((await mail.nextTo(sam.email)).links).toHaveLength(1);
  expect(load.tally.failed).toBeGreaterThan(0);
  await annotate(JSON.stringify(load.tally));
});
