import { expect, test } from 'vitest';
import { createApiKey } from '../../src/api-keys/operations';
import { commandOf } from '../../src/operator/commands';
import { office, pluck, useLink } from '../admin/support';
import { clientOf, serverForFile, verdictOf } from '../support';
import { readCsv } from './reading';
import { download, submit } from './support';

const server = await serverForFile();

async function withKey() {
  const site = await office(server);
  const key = await site.ada.call('createApiKey', { body: { name: 'Payroll' } });
  return { ...site, key, tool: clientOf(server, key.secret) };
}

test('a key is shown once and stored hashed, and its use, making and revoking are on record', async () => {
  const { ada, wendy, inspection, key, tool } = await withKey();
  await submit(wendy, inspection());
  const listed = await ada.call('listApiKeys');
  expect(listed).toMatchObject([
    { name: 'Payroll', ending: key.secret.slice(-4), status: 'active', lastUsedAt: null },
  ]);
  const { rows } = await server.pool.query('select * from api_keys');
  expect(JSON.stringify([listed, rows])).not.toContain(key.secret.slice(-12));

  const [project] = (await tool.get('/projects')).json();
  expect(readCsv(await download(tool, `/projects/${project.id}/records.csv`))).toMatchObject([
    { 'Submitted by': 'Wendy' },
  ]);

  await ada.call('revokeApiKey', { params: key });
  await ada.call('revokeApiKey', { params: key });
  expect(await ada.call('listApiKeys')).toMatchObject([
    { status: 'revoked', lastUsedAt: expect.any(String) },
  ]);
  expect(await ada.list('listAudit', { topic: ['apiKey'] })).toMatchObject([
    { action: 'apiKey.revoked', actorName: 'Ada', subject: { name: 'Payroll' } },
    { action: 'apiKey.created', actorName: 'Ada' },
  ]);
});

const change = (body: object) => (bea, params) => bea.call('updatePerson', { params, body });
const linkFor = (bea, params, name = 'resendLink') =>
  bea.call(name, { params, body: { delivery: 'link' } });

test.each([
  ['has their password reset', (bea, ada) => linkFor(bea, ada, 'resetPassword')],
  ['chooses a new password', async (bea, ada) => useLink(server, (await linkFor(bea, ada)).link)],
  ['is disabled', change({ active: false })],
  ['stops being an admin', change({ admin: false })],
])('a key ends for good when its maker %s', async (_name, happen) => {
  const { ada, appoint, tool } = await withKey();
  const bea = await appoint('Bea');
  await bea.call('createApiKey', { body: { name: 'Reports' } });
  await change({ name: 'Ada King' })(bea, ada);
  await linkFor(bea, ada);
  expect((await tool.get('/projects')).statusCode).toBe(200);

  await happen(bea, ada);
  // A request that was let in just before.
  const session = ada.headers.cookie.split('=')[1];
  await expect(createApiKey(server.services, ada, session, 'Late')).rejects.toMatchObject({
    code: 'signed_out',
  });
  await change({ active: true, admin: true })(bea, ada);
  expect(verdictOf(await tool.get('/projects'))).toBe('401 key_ended');
  expect(await bea.call('listApiKeys')).toMatchObject([
    { name: 'Reports', status: 'active' },
    { name: 'Payroll', status: 'revoked' },
  ]);
  expect(pluck(await bea.list('listAudit', { topic: ['apiKey'] }), 'action')).toContain(
    'apiKey.revoked',
  );
});

test('the after-restore command ends every key', async () => {
  const { tool } = await withKey();
  await commandOf(['after-restore'])(server.services);
  expect(verdictOf(await tool.get('/projects'))).toBe('401 key_ended');
});
