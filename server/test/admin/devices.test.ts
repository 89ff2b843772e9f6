import { freeze, writeRoutes } from '@toeboard/domain';
import { expect, test } from 'vitest';
import { clientOf, photo, serverForFile, signIn } from '../support';
import { codeOf, office, pluck } from './support';

const server = await serverForFile();

/** Wendy's phone reports two inspections that it has not delivered. */
async function withUnsentWork() {
  const site = await office(server);
  const { ada, wendy } = site;
  const bodies = [site.inspection(), site.inspection()];
  const writes = bodies.map((body) => {
    const { hash } = freeze(writeRoutes.record.schema.parse(body));
    return { ...body, hash, type: 'record', queuedAt: body.updatedAt, files: 0 };
  });
  const report = (phone) => phone.post('/sync/held', { drafts: 3, writes });
  await report(wendy);
  const params = { userId: wendy.id, id: wendy.device.id };
  const decide = (decision, write) =>
    ada.tries('decideHandover', { params, body: { decision, writes: [write] } });
  return { ...site, bodies, writes, report, params, decide };
}

test('an admin takes in some of a disabled worker’s work, and discards the rest', async () => {
  const { ada, wendy, bodies, writes, report, params, decide } = await withUnsentWork();
  await ada.call('updatePerson', { params: wendy, body: { active: false } });
  expect(await ada.list('listDevices')).toMatchObject([
    {
      userName: 'Wendy',
      name: 'Site phone',
      userActive: false,
      drafts: 3,
      unsent: 2,
      undecided: 2,
    },
    { userName: 'Sam', signedIn: true, unsent: 0, reportedAt: null },
  ]);

  await decide('take', writes[0]);
  await decide('discard', writes[1]);
  expect(await ada.call('getDevice', { params })).toMatchObject({
    undecided: 0,
    held: [{ decision: 'take' }, { decision: 'discard' }],
  });
  const phone = clientOf(server, (await wendy.get('/sync/pull')).json().handover.token);
  expect(pluck((await report(phone)).json().decisions, 'decision')).toEqual(['take', 'discard']);
  expect(pluck(await phone.writeAll('record', bodies), 'status')).toEqual([200, 403]);
  expect(await ada.list('listRecords')).toMatchObject([{ authorName: 'Wendy', takenIn: true }]);
});

test('only work that the phone holds and cannot send may be decided on', async () => {
  const { ada, wendy, writes, decide, leave, join } = await withUnsentWork();
  const undecided = async () =>
    pluck(await ada.list('listDevices', { holding: true }), 'undecided');
  expect([await decide('discard', writes[0]), await undecided()]).toEqual(['not_stranded', [0]]);
  await leave(wendy);
  expect(await decide('take', { ...writes[0], hash: 'f'.repeat(64) })).toBe('not_stranded');
  expect([await decide('take', writes[0]), await undecided()]).toEqual(['ok', [1]]);
  await join(wendy);
  expect(await undecided()).toEqual([0]);
});

test('work that the server will never accept can be discarded, though its author has access', async () => {
  const { wendy, writes, report, decide } = await withUnsentWork();
  writes[0].refusal = 'unknown_template';
  writes[1].refusal = 'not_member';
  await report(wendy);
  expect(await decide('discard', writes[0])).toBe('ok');
  expect(await decide('discard', writes[1])).toBe('not_stranded');
});

test('signing one phone out leaves the same person’s other phone signed in', async () => {
  const { ada, wendy, params } = await withUnsentWork();
  const spare = await signIn(server, wendy.email);
  expect(await ada.call('signDeviceOut', { params })).toMatchObject({ signedIn: false, unsent: 2 });
  expect(codeOf(await wendy.get('/sync/pull'))).toBe('signed_out');
  expect(codeOf(await wendy.post('/auth/refresh', wendy))).toBe('signed_out');
  await spare.pull();
  expect(await ada.list('listDevices', { search: 'wendy' })).toMatchObject([
    { signedIn: false, lastSyncAt: null },
    { signedIn: true, lastSyncAt: expect.any(String) },
  ]);
});

test('taking work in admits only what the admin was shown', async () => {
  const site = await office(server);
  const { ada, wendy, projectId } = site;
  const own = await wendy.write('record', site.inspection());
  const elsewhere = await site.addProject();
  const forbidden = [
    ['review', site.review(own)],
    ['record', site.diary()],
    ['record', site.inspection({}, { projectId: elsewhere.id })],
  ] as const;
  const writes = forbidden.map(([type, body]) => ({
    type: 'record',
    kind: 'inspection',
    projectId,
    id: body.id,
    hash: freeze(writeRoutes[type].schema.parse(body)).hash,
    queuedAt: site.ago(),
    files: 0,
  }));
  await site.leave(wendy);
  await wendy.post('/sync/held', { drafts: 0, writes });
  await ada.call('decideHandover', {
    params: { userId: wendy.id, id: wendy.device.id },
    body: { decision: 'take', writes },
  });
  for (const [type, body] of forbidden)
    expect(await wendy.write(type, body)).toMatchObject({ code: 'not_member' });
});

test('a phone that relabels its work, before or after the decision, gains nothing', async () => {
  const { ada, wendy, writes, report, params, decide, diary, leave } = await withUnsentWork();
  const forbidden = diary();
  const shown = { ...writes[0], hash: freeze(writeRoutes.record.schema.parse(forbidden)).hash };
  const label = (kind: string) => {
    writes[0] = { ...shown, kind };
    return report(wendy);
  };
  await leave(wendy);
  await label('diary');
  expect(await decide('take', shown)).toBe('not_stranded');

  await label('inspection');
  expect(await decide('take', shown)).toBe('ok');
  await label('diary');
  expect((await ada.call('getDevice', { params })).held[0]).toMatchObject({
    kind: 'diary',
    decision: null,
  });
  expect(await wendy.write('record', forbidden)).toMatchObject({ code: 'not_member' });
});

test('a file is taken in only with a write that is what the admin was shown', async () => {
  const { wendy, writes, report, decide, withPhotos, leave } = await withUnsentWork();
  const file = await photo();
  const { id, revision: hash } = await wendy.write('record', withPhotos([file]));
  await leave(wendy);
  for (const [kind, answer] of Object.entries({ form: 'not_member', inspection: 'ok' })) {
    writes[0] = { ...writes[0], hash, kind };
    await report(wendy);
    await decide('take', writes[0]);
    expect(codeOf(await wendy.upload(id, file))).toBe(answer);
  }
});
