import { expect, test } from 'vitest';
import { minutes } from '../../src/durations';
import { inspectionFields, serverForFile } from '../support';
import { office, pluck } from './support';

const server = await serverForFile();

const publishCheck = (by, assetType: string) =>
  server.setUp.publishTemplate(by, {
    kind: 'assetCheck',
    title: 'Daily check',
    fields: inspectionFields,
    assetType,
  });

test('the register is searched and filtered, and takes spellings of a type as one', async () => {
  const { ada, by, addAsset, addProject } = await office(server);
  const { id: projectId } = await addProject();
  const plate = await addAsset({
    tag: '00123',
    name: 'Rüttelplatte',
    type: 'Compactor',
    projectId,
  });
  for (const [tag, type] of Object.entries({ E1: 'Excavator', E2: 'EXCAVATOR', E3: 'Excavator' })) {
    await addAsset({ tag, type });
  }
  await publishCheck(by, 'excavator');
  await publishCheck(by, 'Hoist');

  const tags = async (query) => pluck(await ada.list('listAssets', query), 'tag').join();
  expect(await tags({})).toBe('00123,E1,E2,E3');
  expect(await tags({ type: 'excavator' })).toBe('E1,E2,E3');
  for (const query of [{ search: 'ruttel 123' }, { projectId }, { ids: [plate.id] }]) {
    expect(await tags(query)).toBe('00123');
  }
  expect(await ada.call('listAssetTypes')).toEqual([
    { type: 'Compactor', assets: 1, hasCheck: false },
    { type: 'Excavator', assets: 3, hasCheck: true },
    { type: 'Hoist', assets: 0, hasCheck: true },
  ]);
});

test('an edit reaches a phone that has already synced, unless its tag is taken', async () => {
  const { ada, wendy, addAsset } = await office(server);
  const [asset, other] = [await addAsset(), await addAsset()];
  const { cursor } = await wendy.pull();
  const retag = (tag: string) =>
    ada.tries('updateAsset', { params: asset, body: { ...asset, tag } });
  expect([await retag(other.tag), await retag('007')]).toEqual(['tag_taken', 'ok']);
  expect((await wendy.pull({ since: cursor })).assets).toEqual([{ ...asset, tag: '007' }]);
});

test('an asset’s history follows it from project to project', async () => {
  const { ada, by, wendy, projectId, addProject, inspection, defect, ago } = await office(server);
  const yard = await addProject();
  const details = { tag: 'D1', name: 'Dumper', type: 'Dumper' };
  const asset = await ada.call('addAsset', { body: { ...details, projectId } });
  const ofAsset = {
    assetId: asset.id,
    kind: 'assetCheck',
    templateId: (await publishCheck(by, 'Dumper')).id,
  };
  for (const step of [
    () => wendy.write('record', inspection({ safe: 'no' }, ofAsset)),
    () => wendy.write('defect', defect({ assetId: asset.id, createdAt: ago() })),
    () => ada.call('moveAsset', { params: asset, body: { projectId: yard.id } }),
    () => ada.call('updateAsset', { params: asset, body: details }),
  ]) {
    server.skipTime(minutes(1));
    await step();
  }

  expect(await ada.list('getAssetHistory', {}, asset)).toMatchObject([
    { type: 'edited', projectId: yard.id },
    { type: 'moved', fromProjectId: projectId, projectId: yard.id, actorName: 'Ada' },
    { type: 'defect', defect: { title: 'Loose board' } },
    {
      type: 'check',
      projectId,
      actorName: 'Wendy',
      record: { title: 'Daily check', failedItems: 1 },
    },
    { type: 'added', projectId },
  ]);
  expect(await ada.call('getAsset', { params: asset })).toMatchObject({
    projectId: yard.id,
    openDefects: 1,
  });
});
