import { expect, test } from 'vitest';
import { queueDigests } from '../../src/notices/digest';
import { browserOf, invitation, office } from '../admin/support';
import { company, PASSWORD, serverForFile, times } from '../support';
import { accepting, expectFilledIn, TRICKY } from './support';

let now = '2027-06-09T15:00Z';
const server = await serverForFile({ time: { now: () => Date.parse(now) } });

async function send(url, payload, tags = '') {
  const reply = await server.app.inject({ method: 'POST', url, payload, headers: accepting(tags) });
  expect(reply.statusCode, reply.body).toBe(200);
  return reply.json();
}
const signIn = ({ email }, language, tags?) =>
  send('/auth/login', { email, password: PASSWORD, language }, tags);

async function nextTo({ email }) {
  const mail = await server.mail.nextTo(email);
  expectFilledIn(mail.subject + mail.text);
  return mail;
}

test('a notice is in the language of its reader’s phone', async () => {
  const { wendy, hire, defect } = await company(server);
  const assigner = await hire(TRICKY, 'supervisor');
  async function assigned() {
    await assigner.write(
      'defect',
      defect({ title: TRICKY, assigneeId: wendy.id, dueDate: '2027-06-11' }),
    );
    return nextTo(wendy);
  }
  const { refreshToken } = wendy;

  await signIn(wendy, 'es');
  await send('/auth/refresh', { refreshToken }, 'en');
  const { subject, text, html } = await assigned();
  expect(subject).toBe(`Asignado a usted en Mill Street: ${TRICKY}`);
  expect(text).toContain(`${TRICKY} le asignó este defecto.`);
  expect(text).toContain('Vence: viernes, 11 de junio de 2027');
  expect(html).toContain('<html lang="es-ES">');

  await send('/auth/refresh', { refreshToken, language: 'en' }, 'en-US');
  expect((await assigned()).text).toContain('Due: Friday, June 11, 2027');
});

test('a phone that only syncs does not undo a choice that was made elsewhere', async () => {
  const { ada } = await office(server);
  const { refreshToken } = await signIn(ada, 'es');
  const afterRefresh = async (language, tags?) => {
    await send('/auth/refresh', { refreshToken, language }, tags);
    return (await server.pool.query('select locale from users where id = $1', [ada.id])).rows[0]
      .locale;
  };
  await ada.call('setLanguage', { body: { language: 'en' } });
  expect([
    await afterRefresh('es'),
    await afterRefresh(undefined),
    await afterRefresh('es'),
  ]).toEqual(Array(3).fill('en-GB'));
  expect(await afterRefresh('es', 'es-MX')).toBe('es-MX');
  await signIn(ada, 'en');
  expect(await afterRefresh('es', 'es-MX')).toBe('en-GB');
});

test('an invitation is in the inviter’s language, which the console sets', async () => {
  const { ada } = await office(server);
  async function invited() {
    const { person } = await ada.call('invitePerson', { body: invitation({ delivery: 'mail' }) });
    return (await nextTo(person)).subject;
  }
  await ada.call('setLanguage', { body: { language: 'es' } });
  expect(await invited()).toBe('Invitación de Acme Build a Toeboard');
  await browserOf(server).call('signIn', {
    body: { email: ada.email, password: PASSWORD, language: 'en' },
  });
  expect(await invited()).toBe('Acme Build has invited you to Toeboard');
});

test('a forgotten password follows the request, or else the person, and changes neither', async () => {
  const { wendy } = await company(server);
  async function asked(tags) {
    await send('/auth/forgot', { email: wendy.email }, tags);
    return (await nextTo(wendy)).subject;
  }
  await signIn(wendy, 'es');
  expect(await asked('en')).toBe('Reset your Toeboard password');
  expect(await asked('*')).toBe('Restablezca su contraseña de Toeboard');
});

test('each supervisor’s digest is in their own language', async () => {
  const { wendy, sam, hire, inspection, defect } = await company(server);
  const sue = await hire('Sue', 'supervisor');
  await signIn(sam, 'es');
  await wendy.writeAll(
    'record',
    times(2, () => inspection()),
  );
  await sam.write('defect', defect({ dueDate: '2027-06-01' }));
  await queueDigests(server.services);
  now = '2027-06-10T06:00Z';
  await queueDigests(server.services);

  const { subject, text } = await nextTo(sam);
  expect(subject).toBe('Mill Street esta mañana: 1 defecto está vencido');
  expect(text).toContain('2 registros están por aprobar');
  expect((await nextTo(sue)).subject).toBe('Mill Street this morning: 1 defect is overdue');
});
