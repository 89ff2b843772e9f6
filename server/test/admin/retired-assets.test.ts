import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setRetired } from '../../src/assets/operations';
import { days } from '../../src/durations';
import { readCsv } from '../exports/reading';
import { download } from '../exports/support';
import { serverForFile } from '../support';
import { office, pluck } from './support';

const NOW = Date.parse('2027-06-23T12:00Z');
const server = await serverForFile({ time: { now: () => NOW } });
const daysAgo = (count: number) => ({ ...server.services, time: { now: () => NOW - days(count) } });

async function withDigger() {
  const site = await office(server);
  const { ada, wendy, projectId, ago } = site;
  const fields = [{ key: 'safe', label: 'Safe?', type: 'yesNoNa', required: true, critical: true }];
  const type = { assetType: 'Excavator' };
  const { id: templateId, kind } = await server.setUp.publishTemplate(site.by, {
    ...type,
    kind: 'assetCheck',
    title: 'Daily',
    fields,
  });
  await ada.call('scheduleAssetType', { body: { ...type, validDays: 1 } });
  const digger = await site.addAsset();
  return {
    ...site,
    digger,
    check: (safe: string, updatedAt = ago(30)) =>
      wendy.write(
        'record',
        site.inspection({ safe }, { kind, templateId, assetId: digger.id, updatedAt }),
      ),
    sight: (at: string, more = {}) =>
      wendy.write('siteAsset', { ...digger, id: randomUUID(), at, ...more }),
    // The digest counts from the same reading.
    counts: async () => (await ada.call('getReadiness', { params: { id: projectId } })).counts,
    exported: async (name: string) =>
      readCsv(await download(ada, `/projects/${projectId}/${name}.csv`)),
  };
}

test('a retired asset leaves phones and due lists, and comes back when it is restored', async () => {
  const { ada, wendy, projectId, digger, counts, exported } = await withDigger();
  const { cursor } = await wendy.pull();
  const owed = await counts();
  expect(owed.due + owed.overdue).toBe(1);

  await ada.call('retireAsset', { params: digger });
  await ada.call('retireAsset', { params: digger });
  const gone = await wendy.pull({ since: cursor });
  expect(gone).toMatchObject({ assets: [], removals: [{ type: 'asset', id: digger.id }] });
  expect(await counts()).toEqual({ doNotUse: 0, overdue: 0, due: 0, ready: 0 });
  const lists = [
    (await wendy.pull()).assets,
    await ada.list('listAssets'),
    await exported('due-work'),
    await exported('plant-status'),
  ];
  expect(lists.flat()).toEqual([]);
  for (const query of [{ retired: true }, { search: digger.tag }])
    expect(await ada.list('listAssets', query)).toMatchObject([
      { retiredAt: new Date(NOW).toISOString() },
    ]);
  expect(await ada.tries('moveAsset', { params: digger, body: { projectId } })).toBe(
    'asset_retired',
  );

  await ada.call('restoreAsset', { params: digger });
  for (const since of [cursor, gone.cursor])
    expect(await wendy.pull({ since })).toMatchObject({
      assets: [{ id: digger.id }],
      removals: [],
    });
  expect(await counts()).toEqual(owed);
  expect(pluck(await ada.list('getAssetHistory', {}, digger), 'type').sort()).toEqual([
    'added',
    'restored',
    'retired',
  ]);
});

test('work from a phone that did not know is accepted, and does not bring it back', async () => {
  const { ada, wendy, digger, check, sight, defect, ago, exported } = await withDigger();
  await ada.call('retireAsset', { params: digger });
  const results = [
    await sight(ago(40)),
    await check('no'),
    await wendy.write('defect', defect({ assetId: digger.id })),
  ];
  expect(pluck(results, 'status')).toEqual([200, 200, 200]);
  expect((await wendy.pull()).assets).toEqual([]);
  expect(await exported('check-register')).toMatchObject([{ Result: 'Failed', By: 'Wendy' }]);
});

test('one that is found on a site again comes back there, with its faults', async () => {
  const { by, wendy, digger, check, sight, ago, addProject, join } = await withDigger();
  await check('no');
  await setRetired(daysAgo(1), by, digger.id, true);
  const { id: projectId } = await addProject();
  await join(wendy, projectId);
  expect(await sight(ago(), { projectId })).toMatchObject({ status: 200 });
  expect((await wendy.pull()).assets).toMatchObject([
    { id: digger.id, projectId, safety: { failures: [{ critical: true }] } },
  ]);
});

test('its register keeps earlier gaps, and needs no check while it was retired', async () => {
  const { ada, by, digger, check } = await withDigger();
  await check('yes', '2027-06-17T08:00:00Z');
  for (const [ago, retired] of [
    [4, true],
    [2, false],
    [1, true],
  ] as const)
    await setRetired(daysAgo(ago), by, digger.id, retired);
  const register = await ada.call('getCheckRegister', { params: digger });
  expect(pluck(register.days, 'cover').join(' ')).toBe(
    'checked uncovered notNeeded notNeeded uncovered notNeeded notNeeded',
  );
});
