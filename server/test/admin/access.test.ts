import { endpoints } from '@toeboard/domain/admin';
import { describe, expect, test } from 'vitest';
import { photo, serverForFile, signIn, SITE, storedFileCount } from '../support';
import { browserOf, codeOf, invitation, newEmail, office, openConsole } from './support';

const server = await serverForFile();
const { setUp } = server;

/** A call to every endpoint about one company's things, in an order in which its admin's all succeed. */
async function callsAbout(site) {
  const { ada, wendy, projectId } = site;
  const { content: image } = await photo();
  await ada.call('setLogo', { body: image });
  const [asset, document, spare] = [
    await site.addAsset(),
    await site.addDocument(),
    await site.addProject(),
  ];
  const { draft, revision } = await ada.call('getTemplate', { params: site.template });
  const hash = 'a'.repeat(64);
  const held = { ...site.punch(), type: 'clockEvent', kind: 'clock', hash, files: 0 };
  await wendy.post('/sync/held', {
    drafts: 0,
    writes: [{ ...held, projectId: spare.id, queuedAt: held.at }],
  });

  const on = (params, body?: unknown, query?: object) => ({ params, body, query });
  const project = { id: projectId, projectId };
  const member = { projectId, userId: wendy.id };
  const device = { userId: wendy.id, id: wendy.device.id };
  const details = { tag: 'T1', name: 'Dumper', type: 'Dumper' };
  const people = on({ subject: 'people' }, `Name,Email\nIan,${newEmail()}`, { projectId });
  return {
    getSession: {},
    getOrganisation: {},
    updateOrganisation: { body: { name: 'Acme', address: '' } },
    setLogo: { body: image },
    getLogo: {},
    removeLogo: {},
    listPeople: {},
    invitePerson: { body: invitation({ memberships: [{ projectId, grants: [] }] }) },
    getPerson: on(wendy),
    updatePerson: on(wendy, { name: 'Gwen' }),
    resendLink: on(wendy, { delivery: 'link' }),
    listProjects: {},
    createProject: { body: { ...SITE, code: 'N1', name: 'New', geofenceM: 100 } },
    getProject: on(project),
    updateProject: on(project, { name: 'Renamed' }),
    getRoster: on(project),
    setMember: on(member, { grants: [] }),
    removeMember: on(member),
    listTemplates: {},
    createTemplate: { body: { kind: 'form', title: 'New' } },
    getTemplate: on(site.template),
    getTemplateVersion: on(site.template),
    saveDraft: on(site.template, { revision, draft }),
    discardDraft: on(site.template, { revision }),
    withdrawTemplate: on(site.template),
    publishTemplate: on(site.template, { revision }),
    duplicateTemplate: on(site.template, { title: 'Copy' }),
    listAssets: {},
    listAssetTypes: {},
    addAsset: { body: { ...details, projectId } },
    getAsset: on(asset),
    updateAsset: on(asset, { ...details, tag: 'T2' }),
    moveAsset: on(asset, { projectId: spare.id }),
    getAssetHistory: on(asset),
    listDocuments: on(project),
    addDocument: on(project, 'Text', { folder: 'Old', name: 'New.txt' }),
    moveFolder: on(project, { from: 'Old', to: 'New' }),
    moveDocument: on(document, { folder: '', name: 'Moved.txt' }),
    reviseDocument: on(document, 'Text'),
    listRevisions: on(document),
    getRevisionFile: on(document),
    withdrawDocument: on(document),
    previewImport: people,
    commitImport: people,
    listRecords: { query: { projectId } },
    getRecord: on(await wendy.write('record', site.inspection())),
    listDefects: { query: { projectId } },
    getDefect: on(await wendy.write('defect', site.defect())),
    listDevices: {},
    getDevice: on(device),
    decideHandover: on(device, { decision: 'take', hashes: [hash] }),
    signDeviceOut: on(device),
    resetPassword: on(wendy, { delivery: 'link' }),
    listAudit: {},
    setModules: { body: { modules: [] } },
    signOut: {},
  };
}

const guarded = Object.keys(endpoints).filter((name) => name !== 'signIn');
const all = (names: string[], code: string) =>
  Object.fromEntries(names.map((name) => [name, code]));

const READS = guarded.filter((name) => /^(get|list)/.test(name));
const ANY_STAFF = ['getSession', 'getOrganisation', 'getLogo', 'signOut'];
const PROJECT_WORK = ['getRoster', 'listRecords', 'getRecord', 'listDefects', 'getDefect'];
const NAMING_NOTHING = [
  ...ANY_STAFF,
  ...[
    'updateOrganisation',
    'setLogo',
    'removeLogo',
    'setModules',
    'createProject',
    'createTemplate',
  ],
  ...['People', 'Projects', 'Templates', 'Assets', 'AssetTypes', 'Devices', 'Audit'].map(
    (what) => `list${what}`,
  ),
];

const adaAfter = (changes) => async (site) => {
  await site.appoint('Abe');
  await setUp.updatePerson(site.by, site.ada.id, changes);
  return site.ada;
};
const samAfter = (change) => async (site) => {
  await change(site);
  return openConsole(server, site.sam);
};
const supervising = (code: string) => ({ ...all(ANY_STAFF, 'ok'), ...all(PROJECT_WORK, code) });

async function adasPhone({ ada }) {
  const { accessToken } = await signIn(server, ada.email);
  return browserOf(server, { authorization: `Bearer ${accessToken}` });
}

test.each([
  ['an admin', ({ ada }) => ada, 'ok', {}],
  ['nobody', () => browserOf(server), 'signed_out', {}],
  ['an admin’s phone', adasPhone, 'signed_out', {}],
  [
    'a cookie without its CSRF token',
    ({ ada }) => browserOf(server, { cookie: ada.headers.cookie }),
    'csrf_failed',
    all(READS, 'ok'),
  ],
  ['an admin who was just disabled', adaAfter({ active: false }), 'account_disabled', {}],
  ['a worker who was just an admin', adaAfter({ admin: false }), 'no_console_access', {}],
  [
    'another organisation’s admin',
    async () => (await office(server)).ada,
    'not_found',
    all(NAMING_NOTHING, 'ok'),
  ],
  ['a supervisor', samAfter(() => null), 'admin_only', supervising('ok')],
  [
    'a supervisor who has left',
    samAfter(({ leave, sam }) => leave(sam)),
    'admin_only',
    supervising('not_member'),
  ],
  [
    'the supervisor of an archived project',
    samAfter(({ by, projectId }) => setUp.updateProject(by, projectId, { archived: true })),
    'admin_only',
    supervising('not_member'),
  ],
  [
    'a supervisor whose modules are off',
    samAfter(({ by }) => setUp.setModules(by, [])),
    'admin_only',
    { ...supervising('module_off'), getRoster: 'ok', listRecords: 'ok' },
  ],
])('every endpoint answers rightly for %s', async (_name, callerFor, usually, exceptions) => {
  const site = await office(server);
  const calls = await callsAbout(site);
  const caller = await callerFor(site);
  const answers = {};
  for (const [name, call] of Object.entries(calls)) answers[name] = await caller.tries(name, call);
  expect(answers).toEqual({ ...all(guarded, usually), ...exceptions });
});

describe('ids from another organisation', async () => {
  const [theirs, ours] = await Promise.all([office(server), office(server)]);
  const { getAsset, listRevisions } = await callsAbout(theirs);
  const { ada } = ours;

  test.each([
    ['listPeople', { projectId: theirs.projectId }],
    ['listPeople', { search: theirs.wendy.email }],
    ['listAssets', { ids: [getAsset.params.id] }],
    ['listAssets', { projectId: theirs.projectId }],
    ['listRecords', { authorId: theirs.wendy.id }],
    ['listDefects', { search: 'loose' }],
    ['listDevices', { userId: theirs.wendy.id }],
    ['listAudit', { projectId: theirs.projectId }],
    ['listAudit', { subjectId: theirs.wendy.id }],
    ['listAudit', { actorId: theirs.wendy.id }],
  ])('find nothing in %s', async (name, query) => {
    expect(await theirs.ada.list(name, query)).not.toEqual([]);
    expect(await ada.list(name, query)).toEqual([]);
  });

  test('cannot be mixed with our own, and leave no file behind', async () => {
    const files = await storedFileCount(server);
    const grants = { grants: [] };
    const answers = await Promise.all([
      ada.tries('setMember', { params: { ...ours, userId: theirs.wendy.id }, body: grants }),
      ada.tries('setMember', { params: { ...theirs, userId: ada.id }, body: grants }),
      ada.tries('moveAsset', { ...getAsset, body: { projectId: ours.projectId } }),
      ada.tries('moveAsset', {
        params: await ours.addAsset(),
        body: { projectId: theirs.projectId },
      }),
      ada.tries('reviseDocument', { ...listRevisions, body: 'Text' }),
    ]);
    expect(new Set(answers)).toEqual(new Set(['not_found']));
    expect(await storedFileCount(server)).toBe(files);
  });
});

test('on the phone’s routes an admin’s cookie reads everything, and acts only as a member could', async () => {
  const site = await office(server);
  const { by, ada, wendy, projectId } = site;
  const file = await photo();
  const record = await wendy.write('record', site.withPhotos([file]));
  await wendy.upload(record.id, file);
  const defect = await wendy.write('defect', site.defect());
  const reads = [
    `/media/${file.id}`,
    `/documents/${(await site.addDocument()).id}/file`,
    `/records/${record.id}/revisions/${record.revision}`,
  ];
  const readAs = async ({ get }) =>
    new Set((await Promise.all(reads.map((url) => get(url)))).map(codeOf));
  expect(await readAs(ada)).toEqual(new Set(['ok']));
  expect(await readAs(await openConsole(server, site.sam))).toEqual(new Set(['ok']));
  expect(await readAs(await adasPhone(site))).toEqual(new Set(['not_member']));
  expect(await readAs((await office(server)).ada)).toEqual(new Set(['not_found']));

  const act = async () => [
    codeOf(await ada.post('/reviews', site.review(record))),
    codeOf(await ada.post('/defect-events', site.step(defect, 'assign'))),
  ];
  expect(await act()).toEqual(['not_member', 'not_member']);
  await site.join(ada);
  expect(await act()).toEqual(['supervisor_only', 'supervisor_only']);
  await setUp.updatePerson(by, ada.id, { role: 'supervisor' });
  expect(await act()).toEqual(['grant_missing', 'ok']);
  await setUp.setMember(by, { projectId, userId: ada.id, grants: ['approve'] });
  expect(await act()).toEqual(['ok', 'ok']);

  expect(codeOf(await ada.post('/records', site.inspection()))).toBe('token_expired');
  expect(codeOf(await ada.get('/sync/pull'))).toBe('token_expired');
});

test('no odd value in any query causes a server error', async () => {
  const site = await office(server);
  const calls = await callsAbout(site);
  const cursor = (place) => Buffer.from(JSON.stringify(place)).toString('base64url');
  const { id } = site.ada;
  const odd = [
    ...['\0', "' & !:* \\ %_", '#99999999999', '-1', '0000-01-01', 'x'.repeat(3_000), id],
    ...['2027-01-01T00:00:00+23:59', cursor(['\0', id]), cursor({}), cursor([null, null, null])],
    cursor(['2027-01-01T00:00:00+23:59', id, 1]),
    cursor(['2027-01-01', '2027-01-01T00:00:00+23:59', id]),
  ];
  for (const name of READS) {
    for (const key of Object.keys(endpoints[name].query?.shape ?? {})) {
      const replies = await Promise.all(
        odd.map((value) => site.ada.send(name, { ...calls[name], query: { [key]: value } })),
      );
      expect(replies.map(codeOf), `${name} ${key}`).not.toContain('internal');
    }
  }
});
