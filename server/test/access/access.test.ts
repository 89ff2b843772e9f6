import { idSchema, statusOf } from '@toeboard/domain';
import { describe, expect, test } from 'vitest';
import { backUp } from '../../../test/support/backup';
import { messageOf } from '../../src/refusal';
import { callers } from './callers';
import { watchChanges } from './changes';
import { placesIn, valueAt, withValueAt } from './places';
import { messageFor, serverWithRoutes } from './routes';
import {
  expectedAnswer,
  isRead,
  requestOf,
  rightfulCaller,
  rightfulHeaders,
  SIGN_OUT,
  table,
} from './table';
import { createWorld } from './world';

const { server, routes } = await serverWithRoutes();
const changes = await watchChanges(server);

const guarded = table.filter(([, { takes }]) => takes);
const send = (...call: Parameters<typeof messageFor>) => server.app.inject(messageFor(...call));
const answerOf = (reply) => (reply.statusCode < 400 ? 'ok' : reply.json().code);
const found = (secrets: string[], text: string) => secrets.filter((one) => text.includes(one));

const world = await createWorld(server);
const requests = new Map();
for (const row of table) requests.set(row, await requestOf(row, world));
await changes.forget();
const rewind = await backUp(server.pool);

test('the table has a row for every route, and for nothing else', () => {
  const registered = [...routes.keys()].map((route) => route.replace(/^HEAD/, 'GET'));
  expect(new Set(table.map(([route]) => route)), 'See server/test/access/rows').toEqual(
    new Set(registered),
  );
});

test('the open routes need no sign-in, and show no work', async () => {
  await rewind();
  for (const row of table.filter((each) => !guarded.includes(each))) {
    const reply = await send(row[0], requests.get(row));
    expect([answerOf(reply), ...found(world.secrets.project, reply.body)], row[0]).toEqual(['ok']);
  }
});

test.each(Object.keys(callers))('every route answers rightly for %s', async (name) => {
  await changes.forget();
  await rewind();
  const calls = guarded.map((row) => ({
    route: row[0],
    request: requests.get(row),
    answer: expectedAnswer(row, name),
  }));
  const headers = await callers[name].enter(world);
  const { headers: plain } = await server.app.inject('/nowhere');
  await changes.forget();

  for (const { route, request, answer } of calls.filter((call) => call.answer !== 'ok')) {
    const reply = await send(route, request, headers);
    expect.soft(answerOf(reply), route).toBe(answer);
    expect.soft(await changes.take(), route).toEqual([]);
    if (answerOf(reply) !== answer) continue;
    // A write's result repeats its id and status, and a disabled account is given its token.
    const { id, status, handover, ...told } = reply.json();
    expect.soft(told, route).toEqual({ code: answer, message: messageOf(answer) });
    expect
      .soft(
        Object.keys(reply.headers).filter((key) => !(key in plain) && key !== 'vary'),
        route,
      )
      .toEqual([]);
    if (!isRead(route) || !routes.has(route.replace('GET', 'HEAD'))) continue;
    const head = await send(route.replace('GET', 'HEAD'), request, headers);
    expect.soft(head.statusCode, `HEAD of ${route}`).toBe(statusOf(answer));
  }

  const turnOf = ({ route }) => (isRead(route) ? 0 : route === SIGN_OUT ? 2 : 1);
  const allowed = calls.filter(({ answer }) => answer === 'ok');
  const secrets = world.secrets[callers[name].outside] ?? [];
  for (const { route, request } of allowed.sort((a, b) => turnOf(a) - turnOf(b))) {
    const reply = await send(route, request, headers);
    expect.soft([answerOf(reply), ...found(secrets, reply.body)], route).toEqual(['ok']);
  }
});

// These may have left a project while a phone was offline, so they need only be the organisation's.
const ORGANISATION_WIDE = /\.(templateId|assetId|userId|assigneeId)$/;

describe.each(['organisation', 'project'])('an id from another %s', (scope) => {
  test('is refused wherever it stands in a request, and reveals and changes nothing', async () => {
    const ours = await createWorld(server);
    const theirs = await createWorld(server, scope === 'project' ? ours.by : undefined);
    const [ourHeaders, theirHeaders] = [ours, theirs].map(rightfulHeaders);
    let swaps = 0;

    for (const row of guarded) {
      if (scope === 'project' && !rightfulCaller(row).includes('supervisor')) continue;
      const [route, { ignores = [] }] = row;
      const [own, other] = [await requestOf(row, ours), await requestOf(row, theirs)];
      const places = placesIn(own).filter((at) => idSchema.safeParse(valueAt(own, at)).success);
      // Once their write is stored, the ids that it made up are in use too.
      if (other.body?.id) await send(route, other, await theirHeaders(row));
      const headers = await ourHeaders(row);
      await changes.forget();

      for (const place of places) {
        const [label, id] = [`${route} ${place.join('.')}`, valueAt(other, place)];
        if (scope === 'project' && !isRead(route) && ORGANISATION_WIDE.test(label)) continue;
        const reply = await send(route, withValueAt(own, place, id), headers);
        const isFilter = isRead(route) && place[0] === 'query';
        if (!isFilter && !ignores.includes(place.join('.'))) {
          expect.soft(`${reply.statusCode}`, label).toMatch(/^4/);
        }
        const unsent = theirs.secrets[scope].filter((secret) => isRead(route) || secret !== id);
        expect.soft([...found(unsent, reply.body), ...(await changes.take())], label).toEqual([]);
        swaps += 1;
      }
    }
    expect(swaps).toBeGreaterThan(30);
  });
});
