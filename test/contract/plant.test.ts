import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { onBothServers } from '../support/both-servers';
import { bodiesFor, signIn } from '../support/caller';
import { SECOND } from '../support/manual-clock';
import { addDumper } from '../support/plant';

onBothServers((newSite) => {
  let site, worker, supervisor, make, dumper, template, elsewhere;
  beforeEach(async () => {
    site = await newSite();
    ({ dumper, template } = await addDumper(site));
    elsewhere = (await site.addProject('B')).id;
    await site.admin.setMember({ projectId: elsewhere, userId: site.supervisor.id });
    [worker, supervisor] = [await signIn(site, site.worker), await signIn(site, site.supervisor)];
    make = bodiesFor(site);
  });

  async function store(caller, type, body) {
    const result = await caller.send(type, body);
    expect(result.code).toBeUndefined();
    await site.clock.advance(SECOND);
    return { ...body, revision: result.revision };
  }
  const act = () => ({ id: randomUUID(), projectId: site.projectId, at: site.clock.iso() });
  const checkOf = (answers, assetId = dumper.id) =>
    make.inspection({ kind: 'assetCheck', templateId: template.id, assetId, answers });
  const check = (...given) => store(worker, 'record', checkOf(...given));
  const returnOf = ({ id: recordId }) => ({
    ...act(),
    assetId: dumper.id,
    note: 'New pads',
    clears: [{ recordId, fieldKey: 'brakes' }],
  });
  const sighting = (tag: string) => ({ ...act(), tag, name: 'Hired', type: 'Dumper' });
  /** Only if it has changed since the last look. */
  const pulled = async (tag = dumper.tag) =>
    (await supervisor.pull()).assets.find((asset) => asset.tag === tag);

  test('a critical failure outlasts an edit, a later pass and a move', async () => {
    const failed = await check({ brakes: 'no', mirror: 'no' });
    await store(worker, 'record', {
      ...failed,
      baseRevision: failed.revision,
      answers: { brakes: 'yes' },
    });
    expect((await pulled()).safety.failures).toMatchObject([
      { critical: true },
      { critical: false },
    ]);
    const passed = await check({ brakes: 'yes' });
    await site.admin.moveAsset(dumper.id, elsewhere);
    expect(await pulled()).toMatchObject({
      projectId: elsewhere,
      safety: {
        lastCheck: { recordId: passed.id },
        failures: [
          { recordId: failed.id, label: 'brakes', byName: 'Tomasz Nowak', at: failed.updatedAt },
        ],
      },
    });
  });

  test('a stopped machine keeps its faults when its tag is added again in another letter case', async () => {
    await check({ brakes: 'no' });
    const again = await store(supervisor, 'siteAsset', {
      ...sighting('d-1'),
      projectId: elsewhere,
    });
    expect(await pulled()).toMatchObject({
      projectId: elsewhere,
      aliases: [again.id],
      safety: { failures: [{ critical: true }] },
    });
  });

  test('a check for another type reports its failures, but leaves the asset unchecked', async () => {
    const crane = await site.admin.addAsset({
      projectId: site.projectId,
      tag: 'C-1',
      name: 'Crane',
      type: 'Crane',
    });
    await check({ brakes: 'yes' }, crane.id);
    await check({ brakes: 'no' }, crane.id);
    expect(await pulled('C-1')).toMatchObject({
      lastCheckAt: null,
      safety: { lastCheck: null, failures: [{ critical: true }] },
    });
  });

  test('an edit can add a failure, and brings back none that was cleared', async () => {
    const first = await check({ brakes: 'yes' });
    await pulled();
    const edit = await store(worker, 'record', {
      ...first,
      baseRevision: first.revision,
      answers: { brakes: 'no' },
    });
    expect(await pulled()).toMatchObject({
      lastCheckAt: first.updatedAt,
      safety: { failures: [{ critical: true }] },
    });
    await store(supervisor, 'serviceReturn', returnOf(first));
    await store(worker, 'record', { ...edit, baseRevision: edit.revision });
    expect((await pulled()).safety.failures).toEqual([]);
  });

  test('a return to service is a supervisor’s, and a late or repeated one clears no newer failure', async () => {
    const late = returnOf(await check({ brakes: 'no' }));
    const newer = await check({ brakes: 'no' });
    expect((await worker.send('serviceReturn', late)).code).toBe('supervisor_only');
    expect(await supervisor.send('serviceReturn', late)).toEqual(
      await supervisor.send('serviceReturn', late),
    );
    expect((await pulled()).safety).toMatchObject({
      failures: [{ recordId: newer.id }],
      lastReturn: { id: late.id, byName: 'Sarah Okafor', note: 'New pads' },
    });
  });

  test('a project can return only plant that it has had, and clear only that plant’s checks', async () => {
    const failed = await check({ brakes: 'no' });
    const unrelated = await store(worker, 'record', make.inspection());
    const codeOf = async (body) => (await supervisor.send('serviceReturn', body)).code;
    expect(await codeOf(returnOf(unrelated))).toBe('invalid');
    expect(await codeOf({ ...returnOf(failed), projectId: elsewhere })).toBe('grant_missing');
    await site.admin.moveAsset(dumper.id, elsewhere);
    await pulled();
    await store(supervisor, 'serviceReturn', returnOf(failed));
    expect((await pulled()).safety.failures).toEqual([]);
  });

  test('after a restore, a return to service may come back before its check', async () => {
    const restore = await site.backUp();
    const failed = await check({ brakes: 'no' });
    const returned = await store(supervisor, 'serviceReturn', returnOf(failed));
    const { safety } = await pulled();
    await restore();
    await store(supervisor, 'serviceReturn', returned);
    await store(worker, 'record', failed);
    expect((await pulled()).safety).toEqual({ ...safety, failures: [] });
  });

  test('a serious defect reaches the project that has the asset now, until it is fixed', async () => {
    await site.admin.moveAsset(dumper.id, elsewhere);
    await store(worker, 'defect', make.defect({ assetId: dumper.id, severity: 'medium' }));
    expect((await pulled()).safety.defects).toEqual([]);
    const defect = await store(
      worker,
      'defect',
      make.defect({ assetId: dumper.id, assigneeId: site.worker.id }),
    );
    const listed = [{ id: defect.id, projectId: site.projectId, title: 'Gap', severity: 'high' }];
    expect((await pulled()).safety.defects).toMatchObject(listed);
    for (const action of ['start', 'resolve'])
      await store(worker, 'defectEvent', make.step(defect, action));
    expect((await pulled()).safety.defects).toEqual([]);
    await store(supervisor, 'defectEvent', make.step(defect, 'reopen'));
    expect((await pulled()).safety.defects).toMatchObject(listed);
  });

  test('two phones that add one tag get one asset, with the work of both', async () => {
    const [first, second] = [sighting('H-9'), sighting('H-9')];
    expect((await worker.send('record', checkOf({}, first.id))).code).toBe('unknown_asset');
    await Promise.all([
      worker.send('siteAsset', first),
      supervisor.send('siteAsset', { ...second, projectId: elsewhere }),
    ]);
    await worker.api.send(
      worker.token,
      'record',
      [first, second].map(({ id }) => checkOf({ brakes: 'no' }, id)),
    );
    for (const { id } of [first, second])
      await store(worker, 'defect', make.defect({ assetId: id }));

    const { id, aliases, safety } = await pulled('H-9');
    expect([id, ...aliases].sort()).toEqual([first.id, second.id].sort());
    expect([safety.failures.length, safety.defects.length]).toEqual([2, 2]);
    expect((await worker.send('siteAsset', { ...sighting('H-10'), id: aliases[0] })).code).toBe(
      'id_taken',
    );
  });

  test('a tag from another project brings its asset here with its faults, unless it has moved since', async () => {
    await check({ brakes: 'no' });
    const stale = sighting(dumper.tag);
    await site.clock.advance(SECOND);
    await site.admin.moveAsset(dumper.id, elsewhere);
    await store(worker, 'siteAsset', stale);
    expect((await pulled()).projectId).toBe(elsewhere);

    await store(worker, 'siteAsset', sighting(dumper.tag));
    expect(await supervisor.pull()).toMatchObject({
      assets: [
        {
          id: dumper.id,
          name: 'Dumper',
          projectId: site.projectId,
          safety: { failures: [{ critical: true }] },
        },
      ],
      removals: [{ id: dumper.id, projectId: elsewhere }],
    });
  });

  test('a type’s schedule goes to every project, and a template’s to its own', async () => {
    const schedules = async () =>
      (await supervisor.pull()).projects.map((project) =>
        project.schedules.map(({ validDays }) => validDays),
      );
    expect(await schedules()).toEqual([[1], [1]]);
    await site.admin.scheduleTemplate({
      projectId: elsewhere,
      templateId: site.inspection.id,
      validDays: 7,
    });
    expect(await schedules()).toEqual([[1, 7]]);
    await site.admin.scheduleAssetType({ assetType: ' DUMPER', validDays: null });
    expect(await schedules()).toEqual([[], [7]]);
  });
});
