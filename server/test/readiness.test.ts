import { randomUUID } from 'node:crypto';
import { gapsIn } from '@toeboard/domain';
import { beforeAll, expect, test } from 'vitest';
import { verify } from '../src/verify/verify';
import { pluck } from './admin/support';
import { readCsv, readPdf } from './exports/reading';
import { siteOffice } from './reports/support';
import { serverForFile } from './support';

// Sign-ins last only minutes, so past work is sent late instead of the clock being moved.
const server = await serverForFile({ time: { now: () => Date.parse('2027-06-23T12:00Z') } });

let site, asset, template;
const act = (at: string) => ({ id: randomUUID(), projectId: site.projectId, at });
const check = (at: string, brakes = 'yes', assetId = asset.id) =>
  site.wendy.write(
    'record',
    site.inspection(
      {},
      {
        kind: 'assetCheck',
        templateId: template.id,
        assetId,
        answers: { brakes },
        createdAt: at,
        updatedAt: at,
      },
    ),
  );
const exported = async (name: string) =>
  readCsv((await site.desk.get(`/projects/${site.projectId}/${name}.csv`)).rawPayload);

beforeAll(async () => {
  site = await siteOffice(server);
  const { ada, wendy, by, projectId } = site;
  const fields = [
    { key: 'brakes', label: 'Brakes', type: 'yesNoNa', required: true, critical: true },
  ];
  template = await server.setUp.publishTemplate(by, {
    kind: 'assetCheck',
    title: 'Weekly',
    assetType: 'Dumper',
    fields,
  });
  asset = await site.addAsset({ tag: 'D-1', name: 'Yellow dumper', type: 'Dumper' });
  await ada.call('scheduleAssetType', { body: { assetType: 'Dumper', validDays: 7 } });
  await ada.call('scheduleTemplate', {
    body: { projectId, templateId: site.template.id, validDays: 7 },
  });
  await wendy.write('record', site.inspection({}, { date: '2027-06-15' }));

  // It is already 31 May in London.
  await check('2027-05-30T23:30:00Z');
  const again = { ...act('2027-06-11T08:00:00Z'), tag: 'D-1', name: 'Hired', type: 'Dumper' };
  await wendy.write('siteAsset', again);
  const failed = await check('2027-06-11T08:00:00Z', 'no', again.id);
  const clears = [{ recordId: failed.id, fieldKey: 'brakes' }];
  await site.desk.post('/service-returns', {
    ...act('2027-06-21T08:00:00Z'),
    assetId: asset.id,
    note: '=New pads',
    clears,
  });
});

test('the register tells uncovered days from days out of use, in the project’s zone', async () => {
  const { days, entries } = await site.desk.call('getCheckRegister', { params: asset });
  expect(days[0]).toEqual({ day: '2027-05-31', cover: 'checked' });
  expect(gapsIn(days)).toEqual([
    { from: '2027-06-07', to: '2027-06-10' },
    { from: '2027-06-21', to: '2027-06-22' },
  ]);
  expect(entries).toMatchObject([
    { type: 'return', byName: site.sam.name, cleared: ['Brakes'] },
    { type: 'check', failed: [{ label: 'Brakes', critical: true }] },
    { type: 'check', failed: [] },
  ]);

  const query = { from: '2027-06-06', to: '2027-06-07' };
  const part = await site.desk.call('getCheckRegister', { params: asset, query });
  expect([pluck(part.days, 'cover'), part.entries]).toEqual([['covered', 'uncovered'], []]);
});

test('the PDF and the exports say the same', async () => {
  const { text } = await readPdf(
    (await site.desk.get(`/assets/${asset.id}/register.pdf`)).rawPayload,
  );
  for (const words of ['Yellow dumper', 'Check due', '7 Jun 2027', 'Critical: Brakes', 'New pads'])
    expect(text).toContain(words);

  const register = await exported('check-register');
  expect(pluck(register, 'Result')).toEqual([
    'Passed',
    'Uncovered',
    'Failed',
    'Returned to service',
    'Uncovered',
  ]);
  expect(register[1]).toMatchObject({ Date: '2027-06-07', 'Days uncovered': '4' });
  expect(register[3].Findings).toBe("'=New pads; Cleared: Brakes");
  expect(await exported('plant-status')).toMatchObject([{ Tag: 'D-1', Status: 'Check due' }]);
  expect(pluck(await exported('due-work'), 'Days overdue')).toEqual(['1', '5']);
});

test('an expired certificate stops an asset, and only null clears it', async () => {
  const { ada, params } = site;
  const { tag, name, type } = asset;
  const update = async (more) =>
    (await ada.call('updateAsset', { params: asset, body: { tag, name, type, ...more } })).readiness
      .status;
  const counts = async () => (await ada.call('getReadiness', { params })).counts;
  expect(await update({ certificateExpiresOn: '2027-06-22' })).toBe('doNotUse');
  expect(await update({})).toBe('doNotUse');
  expect(await counts()).toEqual({ doNotUse: 1, overdue: 1, due: 0, ready: 0 });
  expect(await update({ certificateExpiresOn: null })).toBe('checkDue');
  expect(await counts()).toEqual({ doNotUse: 0, overdue: 2, due: 0, ready: 0 });
});

test('an asset check is scheduled by its type, never by project', async () => {
  const body = { projectId: site.projectId, templateId: template.id, validDays: 1 };
  expect(await site.ada.tries('scheduleTemplate', { body })).toBe('not_found');
});

test('the audit trail names each act', async () => {
  const entries = await site.ada.list('listAudit', {
    topic: ['serviceReturn', 'siteAsset', 'schedule'],
  });
  expect(entries.map(({ action, subject }) => `${action} ${subject.name}`).sort()).toEqual([
    `schedule.set ${site.template.title} (Mill Street)`,
    'schedule.set dumper',
    'serviceReturn.accepted Yellow dumper (D-1)',
    'siteAsset.accepted Yellow dumper (D-1)',
  ]);
});

test('verifying finds a failure that was erased, and a clearance that nobody made', async () => {
  await verify(server.services);
  await server.pool.query(`
    alter table check_failures disable trigger append_only; delete from check_failures;
    insert into clearances select asset_id, record_id, 'horn', return_id, at from clearances`);
  await expect(verify(server.services)).rejects.toThrow(/check result.*service return/s);
});
