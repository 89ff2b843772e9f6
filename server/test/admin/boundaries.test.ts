import { endpoints } from '@toeboard/domain/admin';
import { describe, expect, test } from 'vitest';
import { photo, serverForFile, signIn, storedFileCount } from '../support';
import { browserOf, codeOf, office, openConsole } from './support';

const server = await serverForFile();
const { setUp } = server;

async function adasPhone({ ada }) {
  const { accessToken } = await signIn(server, ada.email);
  return browserOf(server, { authorization: `Bearer ${accessToken}` });
}

describe('ids from another organisation', async () => {
  const [theirs, ours] = await Promise.all([office(server), office(server)]);
  const [asset, document] = [await theirs.addAsset(), await theirs.addDocument()];
  await theirs.wendy.write('record', theirs.inspection());
  await theirs.wendy.write('defect', theirs.defect());
  const { ada } = ours;

  test.each([
    ['listPeople', { projectId: theirs.projectId }],
    ['listPeople', { search: theirs.wendy.email }],
    ['listAssets', { ids: [asset.id] }],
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
      ada.tries('moveAsset', { params: asset, body: { projectId: ours.projectId } }),
      ada.tries('moveAsset', {
        params: await ours.addAsset(),
        body: { projectId: theirs.projectId },
      }),
      ada.tries('reviseDocument', { params: document, body: 'Text' }),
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

test('no odd value or cursor in a list’s query causes a server error', async () => {
  const site = await office(server);
  const lists = Object.keys(endpoints).filter((name) => /^list/.test(name));
  const paramsOf = {
    ...Object.fromEntries(
      lists.map((name) => [name, { id: site.projectId, projectId: site.projectId }]),
    ),
    getAssetHistory: await site.addAsset(),
  };
  const cursor = (place) => Buffer.from(JSON.stringify(place)).toString('base64url');
  const { id } = site.ada;
  const odd = [
    ...['\0', "' & !:* \\ %_", '#99999999999', '-1', '0000-01-01', 'x'.repeat(3_000), id],
    ...['2027-01-01T00:00:00+23:59', cursor(['\0', id]), cursor({}), cursor([null, null, null])],
    cursor(['2027-01-01T00:00:00+23:59', id, 1]),
    cursor(['2027-01-01', '2027-01-01T00:00:00+23:59', id]),
  ];
  for (const [name, params] of Object.entries(paramsOf)) {
    for (const key of Object.keys(endpoints[name].query?.shape ?? {})) {
      const replies = await Promise.all(
        odd.map((value) => site.ada.send(name, { params, query: { [key]: value } })),
      );
      expect(replies.map(codeOf), `${name} ${key}`).not.toContain('internal');
    }
  }
});
