import { Readable } from 'node:stream';
import { createPool, createServer } from '@toeboard/server';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { openFileStore } from '../../server/src/files/open-file-store';
import { s3FileStore } from '../../server/src/files/s3-file-store';
import { office } from '../../server/test/admin/support';
import { testFileStore } from '../../server/test/file-store-suite';
import { startServer } from '../../server/test/harness';
import { times } from '../../server/test/support';
import { runSeed } from '../simulation/run';
import { openStage } from '../simulation/stage';
import { balanced, eventually, openDeployment, sweepForADay } from './support/deployment';
import { startLoad } from './support/load';
import { startSeaweed, WEED } from './support/seaweed';

const SEEDS = Number(process.env.S3_SEEDS ?? 3);

if (!WEED) console.warn('Skipping the S3 tests: SeaweedFS’s `weed` is not on PATH.');

describe.runIf(WEED)('with files in SeaweedFS', () => {
  let seaweed, bucket;
  beforeAll(async () => {
    seaweed = await startSeaweed();
    bucket = await seaweed.addBucket();
  });
  afterAll(() => seaweed.stop());

  testFileStore(() => s3FileStore(bucket));

  test.each(['name', 'secretAccessKey'])(
    'a wrong %s stops the server as it starts',
    async (key) => {
      await expect(openFileStore({ ...bucket, [key]: 'wrong' })).rejects.toThrow(
        /^S3_BUCKET cannot be read: \w/,
      );
    },
  );

  test('downloads that nobody is reading hold up no upload', async () => {
    const files = s3FileStore(bucket);
    const put = () => files.put(Readable.from([Buffer.alloc(1_000_000)]));
    const key = await put();
    const stalled = await Promise.all(times(60, () => files.read(key)));
    expect(await put()).not.toBe(key);
    for (const download of stalled) download.destroy();
  });

  test('two processes lose nothing when one is killed under load, and what it left is swept', async ({
    annotate,
  }) => {
    const own = await seaweed.addBucket();
    const { addServer, pool } = await openDeployment(own.environment);
    const servers = await Promise.all(times(2, () => addServer()));
    const { ada, projectId } = await office(servers[0]);
    const load = await startLoad(balanced(servers));
    const unfinished = async () =>
      (await seaweed.client.listMultipartUploads({ Bucket: own.name })).Uploads ?? [];

    const endless = new ReadableStream({ start: (body) => body.enqueue(Buffer.alloc(12_000_000)) });
    const call = { params: { projectId }, query: { name: 'Plan' }, body: endless };
    const cutOff = ada.tries('addDocument', call).catch(() => 'cut off');
    await eventually(async () => expect(await unfinished()).toHaveLength(1));
    await load.progress();
    await servers[0].kill();
    expect(await cutOff).toBe('cut off');
    await load.progress();
    servers.shift();
    const keys = await load.finish();

    await sweepForADay(pool, s3FileStore(own));
    const { Contents } = await seaweed.client.listObjectsV2({ Bucket: own.name });
    expect([Contents.map(({ Key }) => Key).sort(), await unfinished()]).toEqual([keys, []]);
    await annotate(JSON.stringify(load.tally));
  });

  test(
    'the simulation keeps all eight promises on two servers',
    { timeout: SEEDS * 120_000 },
    async () => {
      const stage = await openStage(async (time) => {
        const files = s3FileStore(bucket);
        const first = await startServer({ listen: true, time, files });
        const pool = createPool(first.databaseUrl, 6);
        const second = await createServer({ ...first.services, pool, files: s3FileStore(bucket) });
        const urls = [first.url, await second.listen({ host: '127.0.0.1', port: 0 })];
        const close = () =>
          second
            .close()
            .then(() => pool.end())
            .then(first.close);
        return { urls, pool: first.pool, files, close };
      });
      onTestFinished(stage.close);
      for (let seed = 1; seed <= SEEDS; seed++) {
        expect.soft((await runSeed(stage, seed)).violations, `Seed ${seed}`).toEqual([]);
      }
    },
  );
});
