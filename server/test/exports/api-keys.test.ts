import { expect, test } from 'vitest';
import { commandOf } from '../../src/operator/commands';
import { office, pluck } from '../admin/support';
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

test('a key is suspended while its maker is disabled', async () => {
  const { by, ada, appoint, tool } = await withKey();
  const bea = await appoint('Bea');
  await server.setUp.disablePerson(by, ada.id);
  expect(pluck(await bea.call('listApiKeys'), 'status')).toEqual(['suspended']);
  await server.setUp.updatePerson(by, ada.id, { active: true });
  expect((await tool.get('/projects')).statusCode).toBe(200);
});

test('the after-restore command ends every key', async () => {
  const { tool } = await withKey();
  await commandOf(['after-restore'])(server.services);
  expect(verdictOf(await tool.get('/projects'))).toBe('401 key_ended');
});
