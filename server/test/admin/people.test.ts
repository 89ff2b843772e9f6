import { expect, test } from 'vitest';
import { days } from '../../src/durations';
import { PASSWORD, post, serverForFile, signIn } from '../support';
import { codeOf, invitation, office, pluck, useLink } from './support';

const server = await serverForFile();
const byLink = { delivery: 'link' } as const;

test('someone invited by mail chooses a password, and finds their project on the phone', async () => {
  const { ada, projectId } = await office(server);
  const memberships = [{ projectId, grants: ['approve'] }];
  const body = invitation({ delivery: 'mail', role: 'supervisor', memberships });
  const { person, link } = await ada.call('invitePerson', { body });
  expect({ ...person, link }).toMatchObject({ status: 'invited', memberships, link: null });

  const mail = await server.mail.nextTo(person.email);
  expect(mail.subject).toBe('Acme Build has invited you to Toeboard');
  expect(await useLink(server, mail.links[0])).toBe('ok');
  const { projects } = await (await signIn(server, person.email)).pull();
  expect(projects).toMatchObject([{ id: projectId, grants: ['approve'] }]);
  expect(await ada.call('getPerson', { params: person })).toMatchObject({
    status: 'active',
    lastSyncAt: expect.any(String),
  });
});

test('a refused invitation adds nobody', async () => {
  const { ada, wendy } = await office(server);
  const memberships = [{ projectId: wendy.id, grants: [] }];
  expect(await ada.tries('invitePerson', { body: invitation({ memberships }) })).toBe('not_found');
  expect(await ada.tries('invitePerson', { body: invitation({ email: wendy.email }) })).toBe(
    'email_taken',
  );
  expect((await ada.call('listPeople')).total).toBe(3);
});

test('a reset ends the password and every sign-in at once, which a plain link does not', async () => {
  const { ada, wendy } = await office(server);
  const standing = async () => [
    codeOf(await wendy.get('/sync/pull')),
    codeOf(await post(server, '/auth/login', { email: wendy.email, password: PASSWORD })),
  ];
  await ada.call('resendLink', { params: wendy, body: byLink });
  expect(await standing()).toEqual(['ok', 'ok']);
  await ada.call('resetPassword', { params: wendy, body: { delivery: 'mail' } });
  expect(await standing()).toEqual(['signed_out', 'wrong_credentials']);
  await useLink(server, (await server.mail.nextTo(wendy.email)).links[0]);
  expect(await standing()).toEqual(['signed_out', 'ok']);
});

test('someone who was reset shows as such, and is no admin to hand over to', async () => {
  const { ada, sam } = await office(server);
  const stepDown = () => ada.tries('updatePerson', { params: ada, body: { admin: false } });
  await ada.call('updatePerson', { params: sam, body: { admin: true } });
  const { person, link } = await ada.call('resetPassword', { params: sam, body: byLink });
  expect([person.status, await stepDown()]).toEqual(['reset', 'last_admin']);
  await useLink(server, link);
  expect((await ada.call('getPerson', { params: sam })).status).toBe('active');
  expect(await stepDown()).toBe('ok');
});

test('a disabled person is blocked and gets no link, until they are enabled', async () => {
  const { ada, wendy } = await office(server);
  const setActive = (active: boolean) =>
    ada.call('updatePerson', { params: wendy, body: { active } });
  expect((await setActive(false)).status).toBe('disabled');
  expect(codeOf(await wendy.get('/sync/pull'))).toBe('account_disabled');
  expect(await ada.tries('resendLink', { params: wendy, body: byLink })).toBe('person_disabled');
  await setActive(true);
  expect(codeOf(await wendy.get('/sync/pull'))).toBe('ok');
});

test('the last admin stays, and one who is only invited does not count', async () => {
  const { ada } = await office(server);
  const { link } = await ada.call('invitePerson', { body: invitation({ admin: true }) });
  const stepDown = (body) => ada.tries('updatePerson', { params: ada, body });
  expect([await stepDown({ admin: false }), await stepDown({ active: false })]).toEqual([
    'last_admin',
    'last_admin',
  ]);
  await useLink(server, link);
  expect(await stepDown({ admin: false })).toBe('ok');
});

test('of two admins who step down at once, one stays', async () => {
  const { ada, appoint } = await office(server);
  const answers = await Promise.all(
    [ada, await appoint('Abe')].map((admin) =>
      admin.tries('updatePerson', { params: admin, body: { admin: false } }),
    ),
  );
  expect(answers.sort()).toEqual(['last_admin', 'ok']);
});

test('the list is in name order, and is searched without case or accents', async () => {
  const { ada, projectId } = await office(server);
  for (const name of ['Émile Zoë', 'de Vries', 'de Vries']) {
    await ada.call('invitePerson', { body: invitation({ name }) });
  }
  const names = async (query) => pluck(await ada.list('listPeople', query), 'name').join();
  expect(await names({})).toBe('Ada,de Vries,de Vries,Émile Zoë,Sam,Wendy');
  expect(await names({ search: 'ZOE emil' })).toBe('Émile Zoë');
  expect(await names({ search: '%' })).toBe('');
  expect(await names({ projectId })).toBe('Sam,Wendy');
  expect(await names({ notOnProjectId: projectId, status: 'active' })).toBe('Ada');
  expect(await names({ role: 'worker', admin: false, status: 'active' })).toBe('Wendy');
});

test('a new link ends the one before it, and lasts seven days', async () => {
  const { ada, wendy } = await office(server);
  const first = await ada.call('invitePerson', { body: invitation() });
  const second = await ada.call('resendLink', { params: first.person, body: byLink });
  const wendys = await ada.call('resendLink', { params: wendy, body: byLink });
  server.skipTime(days(6.9));
  expect(await useLink(server, first.link)).toBe('link_expired');
  expect(await useLink(server, second.link)).toBe('ok');
  server.skipTime(days(0.2));
  expect(await useLink(server, wendys.link)).toBe('link_expired');
});
