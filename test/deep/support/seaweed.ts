import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { execa } from 'execa';
import getPort from 'get-port';
import { vi } from 'vitest';
import which from 'which';

const HOST = '127.0.0.1';

export const WEED = await which('weed', { nothrow: true });

/** A SeaweedFS of the caller's own, on free ports of 127.0.0.1, with its telemetry off. */
export async function startSeaweed() {
  const folder = await mkdtemp(join(tmpdir(), 'toeboard-weed-'));
  const credentials = { accessKeyId: randomUUID(), secretAccessKey: randomUUID() };
  const identity = {
    name: 'toeboard',
    actions: ['Admin'],
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
  };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const flags = {
    dir: folder,
    ip: HOST,
    'ip.bind': HOST,
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 256,
    'volume.max': 100,
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': 's3.json',
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const port of ['port', 'port.grpc'])
      flags[`${part}.${port}`] = await getPort({ host: HOST });
  }
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const weed = execa(WEED, ['-logtostderr', 'server', ...args], {
    cwd: folder,
    killSignal: 'SIGKILL',
    reject: false,
  });

  const address = { endpoint: `http://${HOST}:${flags['s3.port']}`, region: 'site' };
  const client = new S3({
    ...address,
    credentials,
    forcePathStyle: true,
    defaultsMode: 'standard',
  });

  return {
    client,
    async addBucket() {
      const name = randomUUID();
      await vi.waitFor(() => client.createBucket({ Bucket: name }), {
        timeout: 90_000,
        interval: 200,
      });
      const environment = {
        FILES_DIR: '',
        S3_ENDPOINT: address.endpoint,
        S3_REGION: address.region,
        S3_BUCKET: name,
        S3_ACCESS_KEY_ID: credentials.accessKeyId,
        S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      };
      return { ...address, ...credentials, name, environment };
    },
    async stop() {
      weed.kill();
      await weed;
      await rm(folder, { recursive: true });
    },
  };
}
