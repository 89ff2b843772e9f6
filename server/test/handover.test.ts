import { freeze, writeRoutes } from '@toeboard/domain';
import { expect, test } from 'vitest';
import { days } from '../src/durations';
import { clientOf, company, photo, serverForFile, signIn, verdictOf } from './support';

const server = await serverForFile();
const { setUp } = server;

const hashOf = (type, body) => freeze(writeRoutes[type].schema.parse(body)).hash;
const decision = (type, body, decided = 'take') => ({
  hash: hashOf(type, body),
  decision: decided,
});
const reportOf = (...records) => ({
  drafts: 1,
  writes: records.map((record) => ({
    ...record,
    type: 'record',
    hash: hashOf('record', record),
    queuedAt: record.updatedAt,
    files: 0,
  })),
});

async function disable({ wendy, by }) {
  await setUp.disablePerson(by, wendy.id);
  return clientOf(server, (await wendy.get('/sync/pull')).json().handover.token);
}

test('an admin takes in exactly the chosen work of someone who was disabled', async () => {
  const site = await company(server);
  const { wendy, sam, by, projectId } = site;
  const file = await photo();
  const [wanted, unwanted] = [site.withPhotos([file]), site.inspection()];
  const phone = await disable(site);
  const report = async () => (await phone.post('/sync/held', reportOf(wanted, unwanted))).json();
  expect(await report()).toEqual({ decisions: [] });
  expect((await phone.write('record', wanted)).code).toBe('account_disabled');

  const decisions = [decision('record', wanted), decision('record', unwanted, 'discard')];
  await setUp.decideHandover({ ...by, id: sam.id }, wendy.id, decisions);
  expect(await report()).toEqual({ decisions });
  const results = await phone.writeAll('record', [
    site.edit(wanted, null, 'Altered'),
    unwanted,
    wanted,
    wanted,
  ]);
  expect(results.map(({ status }) => status)).toEqual([403, 403, 200, 200]);
  expect((await phone.upload(wanted.id, file)).statusCode).toBe(200);
  expect((await sam.pull()).records).toMatchObject([
    { id: wanted.id, authorId: wendy.id, takenIn: true },
  ]);

  const { rows } = await server.pool.query(
    `select action from journal_entries where journal_id in ($1, $2) and action ~ 'handover|takenIn' order by action`,
    [by.orgId, projectId],
  );
  expect(rows.map(({ action }) => action)).toEqual([
    'handover.discard',
    'handover.take',
    'media.takenIn',
    'record.takenIn',
  ]);
});

test('the files of a write that arrived before its author was disabled need a decision too', async () => {
  const site = await company(server);
  const file = await photo();
  const record = site.withPhotos([file]);
  await site.wendy.write('record', record);
  const phone = await disable(site);
  expect(verdictOf(await phone.upload(record.id, file))).toBe('403 account_disabled');
  await setUp.decideHandover(site.by, site.wendy.id, [decision('record', record)]);
  expect((await phone.upload(record.id, file)).statusCode).toBe(200);
});

test('work of every kind is taken in from someone who left the project', async () => {
  const { wendy, sam, by, leave, ...make } = await company(server);
  const defect = make.defect();
  const writes = Object.entries({
    record: make.diary(),
    review: make.review(await wendy.write('record', make.inspection())),
    defect,
    defectEvent: make.step(defect, 'assign', { assigneeId: wendy.id }),
    clockEvent: make.punch(),
  });
  await leave(sam);
  for (const [type, body] of writes) {
    expect((await sam.write(type, body)).code).toBe('not_member');
    await setUp.decideHandover(by, sam.id, [decision(type, body)]);
    expect((await sam.write(type, body)).status).toBe(200);
  }
  expect(await wendy.defect(defect.id)).toMatchObject({ takenIn: true, assigneeId: wendy.id });
});

test('a decision counts for one person, and inside their own organisation', async () => {
  const [{ wendy, sam, by, diary }, theirs] = [await company(server), await company(server)];
  const [ours, abroad] = [diary(), theirs.diary()];
  await setUp.decideHandover(by, sam.id, [decision('record', ours), decision('record', abroad)]);
  expect((await wendy.write('record', ours)).code).toBe('supervisor_only');
  expect((await sam.write('record', abroad)).code).toBe('not_member');
  const overruled = setUp.decideHandover(theirs.by, sam.id, [decision('record', ours, 'discard')]);
  await expect(overruled).rejects.toMatchObject({ code: 'not_found' });
});

test('a report replaces the last one from that phone, and no other phone’s', async () => {
  const { wendy, inspection } = await company(server);
  const spare = await signIn(server, wendy.email);
  for (const phone of [wendy, spare])
    await phone.post('/sync/held', reportOf(inspection(), inspection()));
  await wendy.post('/sync/held', reportOf());
  const { rows } = await server.pool.query(
    `select id, jsonb_array_length(held -> 'writes') as count from devices where user_id = $1 order by count`,
    [wendy.id],
  );
  expect(rows).toEqual([
    { id: wendy.device.id, count: 0 },
    { id: spare.device.id, count: 2 },
  ]);
});

test('a handover token gains nothing when the account is enabled, and lasts 30 days', async () => {
  const site = await company(server);
  const phone = await disable(site);
  await setUp.updatePerson(site.by, site.wendy.id, { active: true });
  expect((await phone.write('record', site.inspection())).code).toBe('token_expired');
  expect(verdictOf(await phone.get('/sync/pull'))).toBe('401 token_expired');
  server.skipTime(days(29));
  expect((await phone.post('/sync/held', reportOf())).statusCode).toBe(200);
  server.skipTime(days(1));
  expect(verdictOf(await phone.post('/sync/held', reportOf()))).toBe('401 token_expired');
});
