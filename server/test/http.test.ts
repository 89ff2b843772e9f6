import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { errorBodySchema, healthSchema } from '@toeboard/domain';
import { expect, test, vi } from 'vitest';
import { createServer } from '../src';
import { company, PASSWORD, post, serverForFile, verdictOf } from './support';

const lines: string[] = [];
const server = await serverForFile({
  listen: true,
  settings: { logLevel: 'debug' },
  logStream: { write: (line) => lines.push(line) },
});

test('live answers without the database, and ready only with it', async () => {
  healthSchema.parse((await server.app.inject('/health/ready')).json());
  const query = vi.spyOn(server.pool, 'query').mockRejectedValue(new Error('Connection refused'));
  const [live, ready] = [
    await server.app.inject('/health/live'),
    await server.app.inject('/health/ready'),
  ];
  query.mockRestore();
  healthSchema.parse(live.json());
  expect(verdictOf(ready)).toBe('503 unavailable');
});

test('when PostgreSQL drops every connection, writes and mail come back unaided', async () => {
  const { wendy, inspection } = await company(server);
  await server.pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  const record = inspection();
  const write = async () => (await wendy.post('/records', record)).statusCode;
  await expect.poll(write, { timeout: 20_000 }).toBe(200);
  await post(server, '/auth/forgot', wendy);
  expect((await server.mail.nextTo(wendy.email)).links).toHaveLength(1);
});

test('the framework’s own errors come from the catalogue too', async () => {
  const { wendy } = await company(server);
  const json = { 'content-type': 'application/json' };
  const cases = [
    ['404 not_found', await wendy.get('/nowhere')],
    ['404 not_found', await wendy.get(`/media/${randomUUID()}`)],
    ['400 invalid', await wendy.get('/media/not-an-id')],
    ['400 invalid', await wendy.get('/media/%E0%A4%A')],
    ['400 invalid', await wendy.get('/sync/pull?limit=0')],
    ['400 invalid', await wendy.post('/records', '{"id":', json)],
    ['400 invalid', await wendy.post('/records', '', json)],
    ['400 invalid', await wendy.post('/records', '<a/>', { 'content-type': 'text/xml' })],
    ['400 invalid', await post(server, '/auth/login', { email: 5 })],
    ['413 request_too_large', await post(server, '/auth/login', { email: 'x'.repeat(20_000) })],
  ] as const;
  expect(cases.map(([, reply]) => verdictOf(reply))).toEqual(cases.map(([verdict]) => verdict));
  for (const [, reply] of cases) errorBodySchema.strict().parse(reply.json());
});

test('so do answers to what is not HTTP, or has too many headers', async () => {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.write('HELLO\r\n\r\n');
  expect(await text(socket)).toMatch(/^HTTP\/1.1 400 .*"code":"invalid"/s);
  const long = await fetch(`${server.url}/sync/pull?since=${'A'.repeat(20_000)}`);
  expect(await long.json()).toMatchObject({ code: 'request_too_large' });
});

test('OpenAPI describes bodies and replies from the domain’s schemas', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  const schemaIn = ({ content }) => content['application/json'].schema;
  expect(schemaIn(paths['/auth/login'].post.requestBody).required).toEqual(['email', 'password']);
  expect(schemaIn(paths['/records'].post.requestBody).anyOf[0].required).toContain('answers');
  expect(schemaIn(paths['/sync/pull'].get.responses[200]).required).toContain('cursor');
});

test('behind a proxy, only what that proxy received over TLS is served', async () => {
  const { services } = server;
  const app = await createServer({
    ...services,
    settings: { ...services.settings, trustedProxy: '127.0.0.1' },
  });
  const ask = async (url, remoteAddress, protocol) =>
    (await app.inject({ url, remoteAddress, headers: { 'x-forwarded-proto': protocol } }))
      .statusCode;
  const statuses = [
    await ask('/openapi.json', '127.0.0.1', 'https'),
    await ask('/openapi.json', '127.0.0.1', 'http'),
    await ask('/openapi.json', '127.0.0.2', 'https'),
    await ask('/health/live', '127.0.0.2', 'http'),
  ];
  await app.close();
  expect(statuses).toEqual([200, 503, 503, 200]);
});

test('logs hold no password, token or link, and a server error tells the caller nothing', async () => {
  const { wendy } = await company(server);
  await wendy.pull();
  await post(server, '/auth/refresh', wendy);
  await wendy.post('/auth/login', `{"password":"${PASSWORD}"`, {
    'content-type': 'application/json',
  });
  await post(server, '/auth/forgot', wendy);
  const [link] = (await server.mail.nextTo(wendy.email)).links;
  const token = new URL(link).searchParams.get('token');
  for (const address of [
    link,
    link.replace('?', '%3F'),
    link.replace('?', '/'),
    link.replace('password', 'gone'),
  ]) {
    await (await fetch(address)).text();
  }
  // PostgreSQL quotes the whole failing row, password hash included, in this error's detail.
  await server.pool.query(`alter table users add check (id <> '${wendy.id}') not valid`);
  const failed = await post(server, '/auth/reset', { token, password: PASSWORD });
  expect(failed.json()).toEqual({
    code: 'internal',
    message: 'The server had a problem. Try again.',
  });

  const log = lines.join('');
  for (const expected of ['/auth/password', 'violates check constraint', wendy.id])
    expect(log).toContain(expected);
  for (const secret of [
    PASSWORD,
    token,
    wendy.accessToken,
    wendy.refreshToken,
    wendy.email,
    '$argon2',
  ]) {
    expect(log).not.toContain(secret);
  }
});

test('closing waits for a request whose caller has hung up', async () => {
  const app = await createServer(server.services);
  const steps = [];
  app.get('/slow', async ({ socket }) => {
    socket.destroy();
    await once(app.server, 'close');
    await server.pool.query('select pg_sleep(1)');
    steps.push('finished');
    return steps;
  });
  await expect(fetch(`${await app.listen({ host: '127.0.0.1', port: 0 })}/slow`)).rejects.toThrow();
  await app.close();
  expect(steps).toEqual(['finished']);
});
