import { Readable } from 'node:stream';
import { limits, moduleSchema, SENT_AT_HEADER } from '@toeboard/domain';
import { CSRF_HEADER, UPLOAD_TYPE } from '@toeboard/domain/admin';
import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { withValueAt } from '../access/places';
import { messageFor, serverWithRoutes } from '../access/routes';
import { isRead, requestOf, rightfulHeaders, table } from '../access/table';
import { createWorld } from '../access/world';
import { oddChanges } from './odd-requests';
import { damages, expectClearAnswer, forAll, oneOf } from './support';

const { server, routes } = await serverWithRoutes();
const world = await createWorld(server);
const headersFor = rightfulHeaders(world);

const send = async (message) => expectClearAnswer(await server.app.inject(message));

const ODD_HEADERS = {
  'content-type': [
    ...['text/plain', 'application/json; charset=utf-16', 'application/x-www-form-urlencoded'],
    ...['application/json', 'multipart/form-data', 'multipart/form-data; boundary=', UPLOAD_TYPE],
  ],
  'content-length': ['0', '1', '99999'],
  'content-encoding': ['gzip', 'br'],
  'accept-encoding': ['*;q=0', 'identity;q=0', 'zstd', ',;q='],
  authorization: ['Bearer', 'Bearer a b', 'Basic YTpi', `Bearer ${'a'.repeat(8_000)}`],
  cookie: ['__Host-toeboard=%E0%A4%A', '__Host-toeboard=%00', '=;;='],
  range: ['bytes=', 'bytes=-0', 'bytes=5-1', 'bytes=0-0,2-', `bytes=${'9'.repeat(400)}-`],
  'if-range': ['"a"'],
  'if-none-match': ['*'],
  [CSRF_HEADER]: ['undefined'],
  [SENT_AT_HEADER]: ['1000-01-01T00:00:00+23:59', '9998-12-31T23:59:59-23:59', '0'],
};
const oddHeaders = oneOf(
  Object.entries(ODD_HEADERS).flatMap(([name, values]) =>
    [...values, 'ÿ;="'].map((value) => ({ [name]: value })),
  ),
);

// An odd value that was accepted may have shut the next route's caller out.
afterEach(async () => {
  await server.setUp.setModules(world.by, moduleSchema.options);
  await server.setUp.updateProject(world.by, world.projectId, { archived: false });
});

test.each(table.map((row) => [row[0], row]))('%s answers bad input clearly', async (route, row) => {
  const headers = await headersFor(row);
  let request = await requestOf(row, world);
  async function sendChanged(change: (message) => object, changed = request) {
    const reply = await send(change(messageFor(route, changed, headers)));
    if (reply.statusCode < 400 && !isRead(route)) request = await requestOf(row, world);
    return reply;
  }

  const changes = oddChanges(routes.get(route), request);
  if (changes) {
    await forAll(changes, 5, ({ place, value }) =>
      sendChanged((message) => message, withValueAt(request, place, value)),
    );
  }
  await forAll(fc.tuple(oddHeaders, oddHeaders), 2, (odd) =>
    sendChanged((message) => ({ ...message, headers: Object.assign(message.headers, ...odd) })),
  );
  if (request.body === undefined && request.file === undefined) return;

  await forAll(damages, 3, (damage) =>
    sendChanged((message) => ({ ...message, payload: damage(message.payload) })),
  );
  // Nothing is ever sent, so the answer cannot have waited for the body.
  const vast = await sendChanged((message) => ({
    ...message,
    headers: { ...message.headers, 'content-length': String(limits.documentBytes + 1) },
    payload: Readable.from([]),
  }));
  expect(vast.statusCode).toBe(413);
});

test('whatever was accepted above can still be read, by phones and in the console', async () => {
  await world.ada.call('setLogo', { body: world.file.content });
  expect((await world.sam.pullPages()).at(-1).more).toBe(false);
  for (const row of table.filter(([route]) => isRead(route))) {
    const reply = await send(
      messageFor(row[0], await requestOf(row, world), await headersFor(row)),
    );
    expect(reply.statusCode, row[0]).toBeLessThan(400);
  }
});
