import { freeze, limits, writeRoutes } from '@toeboard/domain';
import { expect, test, vi } from 'vitest';
import { anonymiseWork } from '../../src/privacy/job';
import { verify } from '../../src/verify/verify';
import { pluck } from '../admin/support';
import { download, submit } from '../exports/support';
import { clientOf, PASSWORD, post, serverForFile, times, verdictOf } from '../support';
import { allAnonymised, newName, officeWithZoe, placesHolding, scrawl } from './support';

const mailer = { send: ({ to }) => Promise.reject(new Error(`550 <${to}>: no such mailbox`)) };
const server = await serverForFile({ mailer, settings: { logLevel: 'silent' } });
const countOf = async (from: string) => (await server.pool.query(`select from ${from}`)).rowCount;

const heldOf = (body) => ({
  ...body,
  type: 'record',
  hash: freeze(writeRoutes.record.schema.parse(body)).hash,
  queuedAt: body.updatedAt,
  files: 1,
});

test('it is refused for oneself and for an account in use, and cannot be undone', async () => {
  const { ada, zoe, appoint, anonymise } = await officeWithZoe(server);
  const tries = (params) => ada.tries('anonymisePerson', { params, body: { abandonPhones: true } });
  expect([await tries(ada), await tries(zoe), await tries(await appoint('Bea'))]).toEqual([
    'own_account',
    'person_active',
    'person_active',
  ]);
  await anonymise();
  expect(await ada.tries('updatePerson', { params: zoe, body: { active: true } })).toBe(
    'person_anonymised',
  );
  expect(
    verdictOf(await post(server, '/auth/login', { email: zoe.email, password: PASSWORD })),
  ).toBe('401 wrong_credentials');
});

test('unsent work must be decided on first, and what is taken in later arrives anonymised', async () => {
  const { ada, sam, zoe, inspection } = await officeWithZoe(server);
  const signed = scrawl();
  const body = inspection(
    { signed: signed.id },
    { lat: 53.4809876, lng: -2, media: [signed.media] },
  );
  await zoe.write('record', inspection());
  const signings = pluck((await ada.call('listSignings', { params: zoe })).questions, 'id');
  const writes = [heldOf(body)];
  await zoe.post('/sync/held', { drafts: 0, writes });
  await ada.call('updatePerson', { params: zoe, body: { active: false } });
  const tries = () =>
    ada.tries('anonymisePerson', { params: zoe, body: { abandonPhones: true, signings } });
  expect(await tries()).toBe('work_undecided');
  const params = { userId: zoe.id, id: zoe.device.id };
  await ada.call('decideHandover', { params, body: { decision: 'take', writes } });
  expect(await tries()).toBe('ok');
  await allAnonymised(server);

  const phone = clientOf(server, (await post(server, '/auth/refresh', zoe)).json().handover.token);
  expect(await phone.write('record', body)).toMatchObject({ status: 200 });
  expect((await phone.upload(body.id, signed)).statusCode).toBe(200);
  expect(await sam.record(body.id)).toMatchObject({ takenIn: true, answers: { safe: 'yes' } });
  expect(await placesHolding(server, [body.lat, signed.content])).toEqual([]);
});

test.each([
  ['holds a draft', (zoe) => zoe.post('/sync/held', { drafts: 1, writes: [] })],
  ['is signed out', (zoe) => post(server, '/auth/logout', zoe)],
])('a phone that %s must be given up knowingly', async (_name, leave) => {
  const { ada, zoe } = await officeWithZoe(server);
  await leave(zoe);
  await ada.call('updatePerson', { params: zoe, body: { active: false } });
  const tries = (body) => ada.tries('anonymisePerson', { params: zoe, body });
  expect([await tries({}), await tries({ abandonPhones: true })]).toEqual(['work_at_risk', 'ok']);
});

test('what an offline phone sends afterwards is accepted, without their details', async () => {
  const { sam, zoe, surname, briefing, daywork, anonymise } = await officeWithZoe(server);
  const files = times(3, scrawl);
  const [awaited, late, unlisted] = files.map((file) => briefing([zoe, file]));
  const worked = daywork(zoe.name);
  const [, { revision }] = await sam.writeAll('record', [awaited, worked]);
  const label = await anonymise();

  const sent = [late, { ...unlisted, media: undefined }, { ...worked, baseRevision: revision }];
  expect(pluck(await sam.writeAll('record', sent), 'status')).toEqual([200, 200, 200]);
  const uploads = [awaited, late, unlisted].map(({ id }, index) => sam.upload(id, files[index]));
  expect(pluck(await Promise.all(uploads), 'statusCode')).toEqual([200, 200, 400]);
  expect(await sam.record(late.id)).toMatchObject({
    attendees: [{ name: label }],
    media: [{ erased: true }],
  });
  expect(await placesHolding(server, [surname, ...pluck(files, 'content')])).toEqual([]);
  await verify(server.services);
});

test('two people can be anonymised at once, while briefings that name both keep arriving', async () => {
  const { sam, zoe, surname, hire, briefing, anonymise } = await officeWithZoe(server);
  const other = await hire(newName());
  const files = [];
  async function brief() {
    const signed = times(2, scrawl);
    files.push(...signed);
    await submit(sam, briefing([zoe, signed[0]], [other, signed[1]]), signed);
  }
  await Promise.all(times(30, brief));
  let ended = false;
  const both = Promise.all([anonymise(), anonymise(other)]).finally(() => (ended = true));
  while (!ended) await brief();
  await both;
  expect(await placesHolding(server, [surname, other.name, ...pluck(files, 'content')])).toEqual(
    [],
  );
  await verify(server.services);
});

test('a namesake keeps their name, whether they were there before or join later', async () => {
  const { sam, zoe, hire, briefing, daywork, anonymise, ago } = await officeWithZoe(server);
  const twin = await hire(zoe.name);
  const [both, worked] = [briefing([zoe, scrawl()], [twin, scrawl()]), daywork(zoe.name)];
  await sam.writeAll('record', [both, worked]);
  const label = await anonymise();
  expect(pluck((await sam.record(both.id)).attendees, 'name')).toEqual([label, zoe.name]);
  expect((await sam.record(worked.id)).lines[0].operatives).toBe(zoe.name);

  await anonymise(twin);
  server.skipTime(1_000);
  const later = await sam.write('record', { ...daywork(zoe.name), createdAt: ago() });
  expect((await sam.record(later.id)).lines[0].operatives).toBe(zoe.name);
});

test('a signature that belongs to another record is never erased', async () => {
  const { ada, sam, wendy, zoe, briefing, inspection, anonymise } = await officeWithZoe(server);
  const wendys = scrawl();
  await submit(sam, briefing([wendy, wendys]), [wendys]);
  await zoe.write('record', inspection({ signed: wendys.id }, { media: undefined }));
  await anonymise(zoe, pluck((await ada.call('listSignings', { params: zoe })).questions, 'id'));
  expect(await download(sam, `/media/${wendys.id}`)).toEqual(wendys.content);
});

test('a full list of operatives still fits its limit', async () => {
  const { sam, hire, daywork, anonymise } = await officeWithZoe(server);
  const rest = ', '.padEnd(limits.labelCharacters - 2, 'x');
  const { id } = await sam.write('record', daywork(`Al${rest}`));
  await anonymise(await hire('Al'));
  expect((await sam.record(id)).lines[0].operatives).toBe(`*${rest}`);
});

test('a visitor is found by name, and taken off briefings and dayworks', async () => {
  const { ada, sam, zoe, briefing, daywork, anonymise } = await officeWithZoe(server);
  const [name, company] = [newName(), newName()];
  const [attended, countersigned, sams, zoes] = times(4, scrawl);
  const talk = await submit(sam, briefing([{ name, company }, attended], [zoe, zoes]), [
    attended,
    zoes,
  ]);
  const client = { clientName: name, clientCompany: company };
  await submit(sam, daywork('Wendy', [sams, countersigned], client), [sams, countersigned]);
  await anonymise();

  expect(await ada.tries('anonymiseVisitor', { body: { name: 'wendy' } })).toBe(
    'visitor_has_account',
  );
  expect(await ada.call('findVisitor', { query: { name: name.slice(0, 8) } })).toMatchObject({
    total: 0,
  });
  const { records } = await ada.call('findVisitor', { query: { name } });
  expect(pluck(records, 'kind')).toEqual(['briefing', 'daywork']);
  await ada.call('anonymiseVisitor', { body: { name } });
  await allAnonymised(server);
  expect(
    await placesHolding(server, [name, company, attended.content, countersigned.content]),
  ).toEqual([]);
  expect(await download(sam, `/media/${sams.id}`)).toEqual(sams.content);
  expect(await sam.record(talk.id)).toMatchObject({ anonymisedFrom: talk.revision });
  await verify(server.services);
});

test('mail that failed leaves no address in the queue, and no count of attempts stays', async () => {
  const { zoe, anonymise } = await officeWithZoe(server);
  await server.pool.query('delete from throttles');
  await post(server, '/auth/login', { email: zoe.email, password: 'wrong' });
  await post(server, '/auth/forgot', zoe);
  // As after its last try.
  const giveUp = `graphile_worker.reschedule_jobs(array(
    select id from graphile_worker.jobs where last_error like '550%'), attempts => 25)`;
  await vi.waitUntil(() => countOf(giveUp), { timeout: 30_000 });
  expect(await placesHolding(server, [zoe.email])).toContain('graphile_worker._private_jobs');
  await anonymise();
  expect([await placesHolding(server, [zoe.email]), await countOf('throttles')]).toEqual([[], 0]);
});

test('a run that fails part of the way holds nobody up, and repeating it does each thing once', async () => {
  const { ada, sam, zoe, punch } = await officeWithZoe(server);
  const punches = times(60, () => punch('in', { lat: 53.4805555, lng: -2.24 }));
  await zoe.writeAll('clockEvent', punches);
  await server.pool.query(`create trigger outage before update on clock_events for each row
    when (old.id = '${punches[40].id}') execute function refuse_change()`);
  await ada.call('updatePerson', { params: zoe, body: { active: false } });
  await ada.call('anonymisePerson', { params: zoe, body: {} });
  await expect(anonymiseWork(server.services, zoe)).rejects.toThrow('not allowed');

  const done = () => countOf(`redactions where anonymisation_id = '${zoe.id}'`);
  expect(await done()).toBe(25);
  expect(await ada.call('getPerson', { params: zoe })).toMatchObject({ status: 'anonymising' });
  expect(await sam.write('clockEvent', punch())).toMatchObject({ status: 200 });
  await verify(server.services);

  await server.pool.query('drop trigger outage on clock_events');
  await ada.call('anonymisePerson', { params: zoe, body: {} });
  await Promise.all(times(2, () => anonymiseWork(server.services, zoe)));
  expect([await done(), await placesHolding(server, [53.4805555])]).toEqual([60, []]);
});

test('anonymising does not make good what was tampered with before', async () => {
  const { zoe, punch, anonymise } = await officeWithZoe(server);
  const { id } = await zoe.write('clockEvent', punch('in', { lat: 53, lng: -2, mocked: true }));
  await server.pool.query(`begin; set local session_replication_role = replica;
    update writes set body = replace(body, '"mocked":true', format('"anonymisedFrom":"%s"', hash))
    where id = '${id}'; commit`);
  await anonymise();
  await expect(verify(server.services)).rejects.toThrow(`${id}) was changed`);
});
