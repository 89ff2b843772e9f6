import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { describe, expect, onTestFinished, test } from 'vitest';
import { connectionOf, createServer } from '../src';
import { readEnvironment } from '../src/environment';
import { smtpOptionsOf } from '../src/mail/mailer';
import { company, serverForFile } from './support';

const server = await serverForFile();
const MAIN = fileURLToPath(new URL('../src/main.ts', import.meta.url));

const environment = {
  DATABASE_URL: server.databaseUrl,
  DATABASE_POOL_SIZE: '4',
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://toeboard.example',
  FILES_DIR: server.folder,
  SMTP_URL: server.mail.url,
  MAIL_FROM: 'no-reply@toeboard.example',
  TRUSTED_PROXY: '127.0.0.1',
};

function runMain(changes = {}) {
  const env = { ...process.env, ...environment, ...changes };
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], { env });
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, exit: once(child, 'exit') };
}

describe('settings', () => {
  test('without a certificate or a proxy, the server refuses to start and says why', async () => {
    const { child, exit } = runMain({ TRUSTED_PROXY: '' });
    expect(await text(child.stderr)).toContain(
      'set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUSTED_PROXY',
    );
    expect(await exit).toEqual([1, null]);
  });

  test.each([
    ['DATABASE_URL', ''],
    ['PORT', 'eighty'],
    ['PUBLIC_URL', 'http://toeboard.example'],
    ['PUBLIC_URL', 'https://toeboard.example/console/'],
    ['SMTP_URL', 'mail.example'],
    ['TRUSTED_PROXY', 'true'],
    ['TRUSTED_PROXY', '0.0.0.0/0'],
    ['TLS_CERT_FILE', 'missing.pem'],
  ])('%s=%s is refused by name', (name, value) => {
    expect(() => readEnvironment({ ...environment, [name]: value })).toThrow(
      new RegExp(`^${name} `),
    );
  });

  const bucket = {
    FILES_DIR: '',
    S3_ENDPOINT: 'https://files.example',
    S3_REGION: 'site',
    S3_BUCKET: 'toeboard',
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
  };

  test.each([
    ...Object.entries(bucket).map(([name, value]) => [name, value ? '' : 'files']),
    ['S3_ENDPOINT', 'http://files.example'],
  ])('with a bucket, %s=%s is refused by name', (name, value) => {
    const settings = { ...environment, ...bucket };
    expect(readEnvironment(settings).filesAt).toMatchObject({ name: 'toeboard' });
    expect(() => readEnvironment({ ...settings, [name]: value })).toThrow(new RegExp(`^${name} `));
  });

  test('PostgreSQL and SMTP use TLS by default off loopback', () => {
    const sslFor = (rest: string) => connectionOf(`postgres://toeboard@${rest}`).ssl;
    expect(['db.example/t', '127.0.0.1.example/t'].map(sslFor)).toEqual([true, true]);
    expect(
      ['localhost/t', '[::1]/t', '%2Frun/t', 'db.example/t?sslmode=disable'].map(sslFor),
    ).not.toContain(true);
    expect(smtpOptionsOf('smtp://mail.example').requireTLS).toBe(true);
    expect(smtpOptionsOf(server.mail.url).requireTLS).toBe(false);
  });
});

describe('shutting down', () => {
  test('the process serves until SIGTERM, and then ends by itself', async () => {
    const { child, exit } = runMain();
    const [line] = await once(createInterface(child.stdout), 'line');
    const [url] = /http:[^"]+/.exec(line);
    expect((await fetch(`${url}/health/ready`)).status).toBe(200);
    child.kill('SIGTERM');
    // Windows has no signals, so there the process is simply ended.
    expect(await exit).toEqual(process.platform === 'win32' ? [null, 'SIGTERM'] : [0, null]);
  });

  test('a write that is under way is finished and answered first', async () => {
    const { wendy, projectId, inspection } = await company(server);
    const app = await createServer(server.services);
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    const blocker = await server.pool.connect();
    await blocker.query(`begin; select from journals where id = '${projectId}' for update`);

    const reply = fetch(`${url}/records`, {
      method: 'POST',
      headers: { authorization: `Bearer ${wendy.accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify(inspection()),
    });
    await once(app.server, 'request');
    const closed = app.close();
    await expect.poll(() => app.server.listening, { timeout: 20_000 }).toBe(false);
    await blocker.query('rollback');
    blocker.release();

    expect(await (await reply).json()).toMatchObject({ status: 200 });
    await closed;
    expect((await wendy.pull()).records).toHaveLength(1);
  });
});
