import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import { buffer } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createHttpClient } from '~/api/http-client';
import { syncCondition } from '~/components/sync/sync-condition';
import { inspect } from '../support/capture';
import { codeOf } from '../support/code-of';
import { createHardware, jpegBytes, startProcess } from '../support/device';
import { manualClock, MINUTE, SECOND } from '../support/manual-clock';
import { createPhone } from '../support/phone';
import { openSite } from '../support/site';

async function listen(handler?, tls?) {
  const server = (tls ? createTlsServer(tls, handler) : createServer(handler)).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { server, url: `${tls ? 'https' : 'http'}://127.0.0.1:${server.address().port}` };
}

const SIGN_IN_PAGE = '<html>Sign in to the site Wi-Fi</html>';
const answer =
  (status, body = SIGN_IN_PAGE) =>
  (_, response) =>
    response.writeHead(status).end(body);

const { cert, private: key } = await generate([{ name: 'commonName', value: 'wifi.example' }]);

test.each([
  ['with its own certificate', () => expect.unreachable('It got a request'), { cert, key }],
  ['200 and HTML', answer(200)],
  ['200 and nothing', answer(200, '')],
  ['200 and its own JSON', answer(200, '{"ok":true}')],
  ['511', answer(511)],
  ['401', answer(401)],
  ['403 and its own JSON', answer(403, '{"code":"forbidden","message":"Accept the terms"}')],
  [
    'a redirect',
    ({ url }, response) =>
      response.writeHead(url === '/wifi' ? 200 : 302, { location: '/wifi' }).end(SIGN_IN_PAGE),
  ],
])('a Wi-Fi portal that answers %s changes nothing', async (_, handler, tls = null) => {
  const site = await openSite();
  const portal = await listen(handler, tls);
  let captive = false;
  const phone = createPhone({
    ...site,
    connect(device) {
      const [direct, intercepted] = [site.connect(device), createHttpClient(portal.url, device)];
      const route = (name) => [name, (...args) => (captive ? intercepted : direct)[name](...args)];
      return Object.fromEntries(Object.keys(direct).map(route));
    },
  });
  const content = [Buffer.alloc(SIGN_IN_PAGE.length)];
  await site.admin.addDocument({
    projectId: site.projectId,
    name: 'Plan',
    mime: 'application/pdf',
    content,
  });
  phone.hardware.onWifi = true;
  await phone.launch();
  await phone.signIn(site.worker);
  phone.link.tell({ drop: 'before' }, { on: 'upload', times: 1 });
  await inspect(phone, { photos: 1 });
  await phone.settle();
  const position = phone.app.cache.position.getState();

  captive = true;
  await phone.sync();
  await inspect(phone);
  await phone.settle();
  const [document] = await phone.app.cache.project(site.projectId).documents.all();
  expect(await codeOf(phone.app.documents.fetch(document))).toMatch(
    tls ? /unreachable/ : /download_damaged|unexpected_reply/,
  );
  expect([...phone.disk.files.values()].join()).not.toContain(SIGN_IN_PAGE);
  expect([phone.phase, phone.status.trouble]).toEqual([
    'signedIn',
    tls ? 'unreachable' : 'unexpected_reply',
  ]);
  expect(phone.counts).toMatchObject({ pending: 2, refused: 0 });
  expect(syncCondition(phone.status, { pending: 2, attention: 0, caughtUp: true })).toBe('portal');
  expect(phone.app.cache.position.getState()).toEqual(position);

  await phone.session.signOut();
  await phone.signIn(site.worker);
  captive = false;
  await phone.sync();
  expect(phone.counts.unsynced).toBe(0);
});

describe('the 20 s limit', () => {
  /** Starts a call, and resolves once the mock has its request. */
  async function begin(call, fileBytes = 500_000) {
    const { server, url } = await listen();
    const clock = manualClock();
    const hardware = createHardware(clock, 'android');
    hardware.disk.files.set('photo', jpegBytes(fileBytes));
    const extensions = vi.spyOn(clock, 'after');
    const outcome = codeOf(call(createHttpClient(url, startProcess(hardware).device)));
    const [request, response] = await once(server, 'request');
    /** Resolves once the client has seen the transfer move. */
    const moved = async () => {
      await vi.waitUntil(() => extensions.mock.calls.length > 1, { interval: 5, timeout: MINUTE });
      extensions.mock.calls.length = 1;
    };
    return { clock, outcome, request, response, moved };
  }

  const upload = (api) =>
    api.upload('token', {
      media: { id: randomUUID(), mime: 'image/jpeg' },
      ownerId: randomUUID(),
      name: 'photo',
    });
  const download = (api) =>
    api.download('token', { of: 'document', id: randomUUID(), name: 'plan' });
  const UPLOADED = JSON.stringify({ remoteKey: 'key', receipt: 'receipt' });

  test.each([
    [19, null],
    [20, 'unreachable'],
  ])(
    'is the total for a JSON call: a reply that drips for %i s gives %s',
    async (seconds, code) => {
      const { clock, outcome, response } = await begin((api) => api.ping());
      for (let second = 0; second < seconds; second++) {
        response.write(' ');
        await clock.advance(SECOND);
      }
      response.end('{"ok":true,"service":"toeboard"}');
      expect(await outcome).toBe(code);
    },
  );

  test('lets a 500 kB photo take 40 s, though the system took all of it at once', async () => {
    const { clock, outcome, request, response, moved } = await begin(upload);
    await moved();
    for await (const chunk of request) await clock.advance((chunk.length / 500_000) * 40 * SECOND);
    response.end(UPLOADED);
    expect(await outcome).toBeNull();
  });

  test('ends an upload that gets no reply', async () => {
    const { clock, outcome, request } = await begin(upload, 600);
    await buffer(request);
    await clock.advance(MINUTE);
    expect(await outcome).toBe('unreachable');
  });

  test.each([
    [19, null],
    [20, 'unreachable'],
  ])('starts again as a download moves: a last pause of %i s gives %s', async (seconds, code) => {
    const { clock, outcome, response, moved } = await begin(download);
    for (const pause of [19, 19, 19, seconds]) {
      response.write('more');
      await moved();
      await clock.advance(pause * SECOND);
    }
    response.end();
    expect(await outcome).toBe(code);
  });
});

test('a failed sign-in keeps no trace of the password in its error', async () => {
  const { url } = await listen((request) => request.destroy());
  const api = createHttpClient(url, startProcess(createHardware(manualClock(), 'ios')).device);
  const error = await api.login({ email: 'a@site.example', password: 'secret' }).catch((e) => e);
  expect([error.code, error.cause]).toEqual(['unreachable', undefined]);
});
