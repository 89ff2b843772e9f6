import { setUp } from '@toeboard/server';
import logins from '../../../../dev/logins.json' with { type: 'json' };
import type { TestServer } from '../../support';

/** An organisation that has nothing but its admin, whose login this gives. */
export async function foundEmptyOrganisation({ services }: TestServer) {
  const { id } = await setUp.createOrganisation(services, { name: 'Fenwick Groundworks' });
  const login = { email: 'ada@fenwick.example', password: crypto.randomUUID() };
  await setUp.addPerson(
    services,
    { orgId: id, id: null },
    { name: 'Ada Fenwick', role: 'supervisor', admin: true, ...login },
  );
  return login;
}

/** The worker's phone reports a draft, an unsent inspection and a defect that was refused. */
export async function holdWorkOnPhone(server: TestServer) {
  const [{ id: projectId }] = await server.rows(`select id from projects where code = 'HL-214'`);
  const post = (path: string, body: object, headers = {}) =>
    fetch(server.url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  const login = await post('/auth/login', {
    ...logins.worker,
    device: { id: crypto.randomUUID(), name: 'Pixel 8' },
  });
  const headers = { authorization: `Bearer ${(await login.json()).accessToken}` };
  const writes = [
    ['record', 'inspection'],
    ['defect', 'defect'],
  ].map(([type, kind], index) => ({
    type,
    kind,
    projectId,
    id: crypto.randomUUID(),
    hash: String(index).repeat(64),
    queuedAt: new Date().toISOString(),
    files: index,
    refusal: type === 'defect' ? 'invalid' : null,
  }));
  const report = () => post('/sync/held', { drafts: 1, writes }, headers);
  await report();
  return { projectId, writes, report };
}
