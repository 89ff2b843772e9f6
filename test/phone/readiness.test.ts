import { clearableFailures, missingFrom } from '@toeboard/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  answered,
  punch,
  raiseDefect,
  recordOn,
  review,
  startRecord,
  stepDefect,
  submit,
  syncInTurn,
} from '../support/capture';
import { HOUR } from '../support/manual-clock';
import { addDumper, plantOn } from '../support/plant';
import { openSite } from '../support/site';

let site, dumper, worker, supervisor;
beforeEach(async () => {
  site = await openSite();
  ({ dumper } = await addDumper(site));
  [worker, supervisor] = [await site.phoneOf(site.worker), await site.phoneOf(site.supervisor)];
});

const scan = async (phone, tag = dumper.tag) =>
  (await plantOn(phone, site.projectId, site.clock.now())).find((asset) => asset.tag === tag);
const statusOn = async (phone) => (await scan(phone)).status;
const startCheck = (phone, brakes, assetId = dumper.id) =>
  startRecord(phone, 'assetCheck', { assetId, answers: { brakes } });
const check = async (phone, ...given) => submit(phone, await startCheck(phone, ...given));
const addHired = (phone) =>
  phone.app.plant.add(site.projectId, { tag: 'H-9', name: 'Hired', type: 'Dumper' });

async function returnToService(phone) {
  const asset = await scan(phone);
  await phone.app.plant.returnToService(asset, clearableFailures(asset.safety), 'New pads');
}

describe('with no signal', () => {
  beforeEach(() => supervisor.setOnline(false));

  test('a draft can stop an asset, through a kill, but only a submitted check makes it ready', async () => {
    const draft = await startCheck(supervisor, 'no');
    await supervisor.app.drafts.save(draft);
    await supervisor.launch();
    expect((await scan(supervisor)).reasons[0]).toMatchObject({
      code: 'criticalFailure',
      held: 'draft',
    });
    const corrected = answered(draft, { brakes: 'yes' });
    await supervisor.app.drafts.save(corrected);
    expect(await statusOn(supervisor)).toBe('checkDue');
    await submit(supervisor, corrected);
    expect(await statusOn(supervisor)).toBe('ready');
  });

  test('failure, fix and return to service each count at once, and the server agrees later', async () => {
    await check(supervisor, 'no');
    const id = await raiseDefect(supervisor, {
      assetId: dumper.id,
      severity: 'high',
      assigneeId: site.supervisor.id,
    });
    expect((await scan(supervisor)).reasons).toMatchObject([
      { held: 'unsent' },
      { held: 'unsent' },
    ]);
    for (const action of ['start', 'resolve']) await stepDefect(supervisor, id, action);
    expect(await statusOn(supervisor)).toBe('doNotUse');
    await returnToService(supervisor);
    expect(await statusOn(supervisor)).toBe('ready');

    await supervisor.setOnline(true);
    await worker.sync();
    expect([await statusOn(supervisor), await statusOn(worker)]).toEqual(['ready', 'ready']);
    await supervisor.setOnline(false);
    await stepDefect(supervisor, id, 'reopen');
    expect(await statusOn(supervisor)).toBe('doNotUse');
  });

  test('a return to service that the server refuses stops counting', async () => {
    await check(supervisor, 'no');
    await returnToService(supervisor);
    await site.admin.updatePerson(site.supervisor.id, { role: 'worker' });
    await supervisor.setOnline(true);
    expect([supervisor.counts.refused, await statusOn(supervisor)]).toEqual([1, 'doNotUse']);
    await expect(returnToService(supervisor)).rejects.toThrow('supervisor_only');
  });

  test('hired plant is checked at once, and a draft on it survives the merge with another phone’s', async () => {
    const own = await addHired(supervisor);
    await check(supervisor, 'yes', own.id);
    expect((await scan(supervisor, own.tag)).status).toBe('ready');
    const draft = await startCheck(supervisor, 'no', own.id);
    await supervisor.app.drafts.save(draft);
    const theirs = await addHired(worker);
    await worker.settle();

    await supervisor.setOnline(true);
    expect(await scan(supervisor, own.tag)).toMatchObject({ id: theirs.id, status: 'doNotUse' });
    await submit(supervisor, draft);
    await syncInTurn(supervisor, worker);
    expect(await scan(worker, own.tag)).toMatchObject({ aliases: [own.id], status: 'doNotUse' });
  });
});

test('mending the paperwork of a cleared failure does not stop the asset again', async () => {
  const id = await check(worker, 'no');
  await syncInTurn(worker, supervisor);
  await returnToService(supervisor);
  await review(supervisor, id, 'returned', 'Add a photo');
  await syncInTurn(supervisor, worker);
  await worker.app.drafts.save(await worker.app.records.amend(await recordOn(worker, id)));
  expect(await statusOn(worker)).toBe('ready');
});

test('after a restore, a check waits for the plant that another phone added', async () => {
  const restore = await site.backUp();
  const hired = await addHired(supervisor);
  await syncInTurn(supervisor, worker);
  await check(worker, 'no', hired.id);
  await worker.settle();
  await restore();

  await worker.sync();
  expect(worker.counts).toMatchObject({ pending: 1, refused: 0 });
  await syncInTurn(supervisor, worker, supervisor);
  expect(worker.counts.unsynced).toBe(0);
  expect((await scan(supervisor, hired.tag)).status).toBe('doNotUse');
});

test('an asset that moves away while the disk is full is gone once there is room', async () => {
  await scan(worker);
  await site.admin.moveAsset(dumper.id, (await site.addProject('B')).id);
  const { assets } = worker.app.cache.project(site.projectId);
  const { freeBytes } = worker.disk;
  worker.disk.freeBytes = 0;
  await expect(assets.remove([dumper.id])).rejects.toThrow();
  worker.disk.freeBytes = freeBytes;
  await worker.sync();
  expect(await scan(worker)).toBeUndefined();
  await worker.launch();
  expect(await scan(worker)).toBeUndefined();
});

describe('roll call', () => {
  const call = () => supervisor.app.rollCalls.state.getState()[site.projectId];
  const missing = () => missingFrom(call()).map(({ name }) => name);

  test('works offline as of the last sync, survives a kill, and takes in a later sync', async () => {
    const { projectId } = site;
    worker.hardware.clockErrorMs = -400 * 24 * HOUR;
    await punch(worker, 'in');
    await syncInTurn(worker, supervisor);
    const syncedAt = site.clock.iso();
    await supervisor.setOnline(false);
    await site.clock.advance(HOUR);
    const latecomer = await site.phoneOf(await site.addPerson('Ann Lee', 'worker'));
    for (const phone of [latecomer, supervisor]) await punch(phone, 'in');

    await supervisor.app.rollCalls.start(projectId);
    expect([call().asOf, missing()]).toEqual([syncedAt, ['Sarah Okafor', 'Tomasz Nowak']]);
    await Promise.all([
      supervisor.app.rollCalls.mark(projectId, site.supervisor.id, true),
      supervisor.app.rollCalls.add(projectId, { name: 'Driver', here: false }),
    ]);
    await supervisor.launch();
    await supervisor.app.rollCalls.start(projectId);
    expect(missing()).toEqual(['Tomasz Nowak', 'Driver']);

    await supervisor.setOnline(true);
    await supervisor.app.rollCalls.update(projectId);
    expect(missing()).toEqual(['Tomasz Nowak', 'Driver', 'Ann Lee']);
  });

  test('is a supervisor’s, and goes when they leave the project', async () => {
    await expect(worker.app.rollCalls.start(site.projectId)).rejects.toThrow('supervisor_only');
    await supervisor.app.rollCalls.start(site.projectId);
    await site.admin.removeMember({ projectId: site.projectId, userId: site.supervisor.id });
    await supervisor.sync();
    await supervisor.launch();
    expect(call()).toBeUndefined();
  });
});
