import { expect, test } from 'vitest';
import { company, times } from '../../server/test/support';
import { startCluster } from './support/cluster';
import { eventually, openDeployment } from './support/deployment';
import { startRelay } from './support/relay';

test('when every connection to PostgreSQL falls silent, as in a failover, the server opens new ones', async () => {
  const { url } = await startCluster();
  const { addServer } = await openDeployment({ DATABASE_URL: url });
  const relay = await startRelay(url);
  const { wendy, inspection } = await company(await addServer({ DATABASE_URL: relay.url }));
  await Promise.all(times(20, () => wendy.pull()));

  relay.silence();
  await Promise.all(
    times(10, () => inspection()).map((record) =>
      eventually(async () => expect((await wendy.post('/records', record)).statusCode).toBe(200)),
    ),
  );
  await eventually(async () => expect((await wendy.pull()).records).toHaveLength(10));
});
