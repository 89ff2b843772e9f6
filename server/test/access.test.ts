import { expect, test } from 'vitest';
import { clientOf, company, photo, serverForFile } from './support';

const server = await serverForFile();
const { setUp } = server;

/** What each route that needs a token answers to one caller, about a company's work. */
async function answersTo(callerFor) {
  const site = await company(server);
  const author = await site.hire('Alex');
  const file = await photo();
  const record = await author.write('record', site.withPhotos([file]));
  await author.upload(record.id, file);
  const defect = await author.write('defect', site.defect());
  const document = await site.addDocument();

  const caller = await callerFor(site);
  const replies = {
    '/sync/pull': await caller.get('/sync/pull'),
    '/sync/held': await caller.post('/sync/held', { drafts: 0, writes: [] }),
    '/records': await caller.post('/records', site.inspection()),
    '/reviews': await caller.post('/reviews', site.review(record)),
    '/defects': await caller.post('/defects', site.defect()),
    '/defect-events': await caller.post('/defect-events', site.step(defect, 'assign')),
    '/clock-events': await caller.post('/clock-events', site.punch()),
    '/media': await caller.upload(record.id, file),
    '/media/{id}': await caller.get(`/media/${file.id}`),
    '/documents/{id}/file': await caller.get(`/documents/${document.id}/file`),
    '/records/{id}/revisions/{revision}': await caller.get(
      `/records/${record.id}/revisions/${record.revision}`,
    ),
  };
  return Object.fromEntries(
    Object.entries(replies).map(([path, reply]) => [
      path,
      reply.statusCode === 200 ? 'ok' : reply.json().code,
    ]),
  );
}

const OWN_SYNC = { '/sync/pull': 'ok', '/sync/held': 'ok' };
const OTHERS_FILE = { '/media': 'not_author' };
const reads = (code) => ({
  '/media/{id}': code,
  '/documents/{id}/file': code,
  '/records/{id}/revisions/{revision}': code,
});

const samAfter = (change) => async (site) => {
  await change(site);
  return site.sam;
};
const disabledSam = samAfter(({ by, sam }) => setUp.disablePerson(by, sam.id));

async function handingOver(site) {
  const refusal = await (await disabledSam(site)).get('/sync/pull');
  return clientOf(server, refusal.json().handover.token);
}

test.each([
  ['nobody', () => clientOf(server, ''), 'token_expired', {}],
  ['a refresh token', ({ sam }) => clientOf(server, sam.refreshToken), 'token_expired', {}],
  ['someone signed out', samAfter(({ sam }) => sam.post('/auth/logout', sam)), 'signed_out', {}],
  ['a disabled account', disabledSam, 'account_disabled', {}],
  [
    'a handover token',
    handingOver,
    'account_disabled',
    { ...reads('token_expired'), '/sync/pull': 'token_expired', '/sync/held': 'ok' },
  ],
  [
    'another organisation',
    async () => (await company(server)).sam,
    'not_member',
    { ...OWN_SYNC, ...reads('not_found') },
  ],
  ['a non-member', samAfter(({ sam, leave }) => leave(sam)), 'not_member', OWN_SYNC],
  [
    'an archived project’s member',
    samAfter(({ by, projectId }) => setUp.updateProject(by, projectId, { archived: true })),
    'not_member',
    OWN_SYNC,
  ],
  ['modules that are off', samAfter(({ by }) => setUp.setModules(by, [])), 'module_off', OWN_SYNC],
  [
    'a worker with grants',
    ({ hire }) => hire('Will', 'worker', ['approve']),
    'ok',
    { ...OTHERS_FILE, '/reviews': 'supervisor_only', '/defect-events': 'supervisor_only' },
  ],
  [
    'a supervisor without grants',
    ({ hire }) => hire('Sue', 'supervisor'),
    'ok',
    { ...OTHERS_FILE, '/reviews': 'grant_missing' },
  ],
  ['a supervisor with grants', ({ sam }) => sam, 'ok', OTHERS_FILE],
])('every route answers rightly for %s', async (_name, callerFor, usually, exceptions) => {
  const answers = await answersTo(callerFor);
  const expected = Object.fromEntries(Object.keys(answers).map((path) => [path, usually]));
  expect(answers).toEqual({ ...expected, ...exceptions });
});

test('the table above holds every route that OpenAPI says needs a token', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  const guarded = Object.keys(paths).filter((path) =>
    Object.values(paths[path]).some(({ security }) => !security),
  );
  expect(Object.keys(await answersTo(({ sam }) => sam)).sort()).toEqual(guarded.sort());
});
