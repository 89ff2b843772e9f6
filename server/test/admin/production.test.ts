import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { createServer } from '../../src';
import { commandOf } from '../../src/operator/commands';
import { clientOf, serverForFile, signIn } from '../support';
import { codeOf, invitation, newEmail, office, openConsole, useLink } from './support';

const server = await serverForFile();
const operate = async (...args: string[]) => commandOf(args)(server.services);
const linkIn = (output: string) => /https:\S+/.exec(output)[0];
const count = async (table: string) => (await server.pool.query(`select from ${table}`)).rowCount;

test('a new server has no account until the operator creates an organisation, once', async () => {
  expect(await count('users')).toBe(0);
  const email = newEmail();
  const create = (address: string) =>
    operate(
      'create-organisation',
      '--name',
      'Acme',
      '--admin-name',
      'Ada',
      '--admin-email',
      address,
    );
  await expect(create('ada')).rejects.toThrow(/^admin-email: [^]*Usage/);
  await useLink(server, linkIn(await create(email)));
  expect(await openConsole(server, { email })).toMatchObject({ orgName: 'Acme', admin: true });
  await expect(create(email)).rejects.toThrow('already has this email');
  expect(await count('organisations')).toBe(1);
});

test('the operator can let a locked-out admin back in, but nobody else', async () => {
  const { ada, sam } = await office(server);
  await expect(operate('admin-link', '--email', sam.email)).rejects.toThrow('No admin');
  await useLink(
    server,
    linkIn(await operate('admin-link', '--email', ada.email)),
    'three new words',
  );
  const again = await openConsole(server, ada, 'three new words');
  expect(await again.list('listAudit', { subjectId: ada.id })).toContainEqual(
    expect.objectContaining({ action: 'person.linkHandedOver', actorId: null }),
  );
});

test('after a restore, every sign-in and link has ended, and references skip ahead', async () => {
  const { ada, by, wendy, sam, inspection } = await office(server);
  await wendy.write('record', inspection());
  const { link } = await ada.call('invitePerson', { body: invitation() });
  await server.setUp.disablePerson(by, sam.id);
  const handingOver = clientOf(server, (await sam.get('/sync/pull')).json().handover.token);

  await operate('after-restore');
  expect([
    await ada.tries('getSession'),
    codeOf(await wendy.get('/sync/pull')),
    codeOf(await wendy.post('/auth/refresh', wendy)),
    codeOf(await handingOver.post('/sync/held', { drafts: 0, writes: [] })),
    await useLink(server, link),
  ]).toEqual(['signed_out', 'signed_out', 'signed_out', 'token_expired', 'link_expired']);
  const back = await signIn(server, wendy.email);
  expect((await back.write('record', inspection())).reference).toBe(10_002);
});

describe('the built console', async () => {
  const consoleDir = join(server.folder, 'console');
  await mkdir(join(consoleDir, 'static'), { recursive: true });
  for (const name of ['index.html', 'icon.svg', 'static/app-1a2b.js', '../private.txt']) {
    await writeFile(join(consoleDir, name), name);
  }
  const { services } = server;
  const app = await createServer({ ...services, settings: { ...services.settings, consoleDir } });
  afterAll(() => app.close());

  test.each([
    ['/console/', 'index.html', 'no-cache'],
    ['/console/assets/v1.2?type=a', 'index.html', 'no-cache'],
    ['/console/icon.svg', 'icon.svg', 'no-cache'],
    ['/console/static/app-1a2b.js', 'static/app-1a2b.js', 'public, max-age=31536000, immutable'],
  ])('answers %s with %s, under HSTS and a strict policy', async (url, file, caching) => {
    const { body, headers } = await app.inject(url);
    expect([body, headers['cache-control']]).toEqual([file, caching]);
    expect(headers['strict-transport-security']).toContain('max-age=31536000');
    expect(headers['content-security-policy']).toMatch(/^default-src 'none'; script-src 'self';/);
  });

  test.each([
    'static/gone.js',
    'static/',
    'static/..%2f..%2fprivate.txt',
    'static/%00',
    '../admin/gone',
  ])('refuses %s, and lets nobody cache that', async (path) => {
    const reply = await app.inject(`/console/${path}`);
    expect(['not_found', 'invalid']).toContain(codeOf(reply));
    expect(reply.headers['cache-control']).toBe('no-store');
  });

  test('is where the server’s own address leads', async () => {
    expect((await app.inject('/')).headers.location).toBe('/console/');
  });
});
