import { sha256OfText } from '@toeboard/domain';
import { beforeEach, expect, test } from 'vitest';
import { onBothServers } from '../support/both-servers';
import { codeOf } from '../support/code-of';
import { bodiesFor, signIn } from '../support/caller';

const idsOf = (list) => list.map(({ id }) => id).sort();
const pdf = (text) => ({ mime: 'application/pdf', content: [Buffer.from(text)] });

onBothServers((newSite) => {
  let site, projectId, worker, supervisor, make;
  beforeEach(async () => {
    site = await newSite();
    ({ projectId } = site);
    [worker, supervisor] = [await signIn(site, site.worker), await signIn(site, site.supervisor)];
    make = bodiesFor(site);
  });

  test('the first page has the user’s own projects, with roster, grants and templates', async () => {
    await site.addProject('B');
    const page = await supervisor.pull();
    expect(page).toMatchObject({
      more: false,
      restored: false,
      serverTime: site.clock.iso(),
      projectIds: [projectId],
      resetProjectIds: [projectId],
      projects: [{ code: 'A', geofenceM: 300, grants: ['approve', 'closeDefect'] }],
      templates: [site.inspection],
    });
    expect(idsOf(page.projects[0].roster)).toEqual(idsOf([site.worker, site.supervisor]));
    expect(await supervisor.pull()).toMatchObject({
      projects: [],
      templates: [],
      resetProjectIds: [],
    });
  });

  test('small pages miss nothing, even what changes between them', async () => {
    const sent = await worker.api.send(
      worker.token,
      'record',
      Array.from({ length: 7 }, () => make.inspection()),
    );
    const seen = new Map();
    for (let pages = 0, more = true; more; pages++) {
      if (pages === 2) await supervisor.send('review', make.review(sent[0], 'approved'));
      const page = await worker.pull({ limit: 2 });
      expect(page.records.length).toBeLessThanOrEqual(2);
      for (const { id, status } of page.records) seen.set(id, status);
      ({ more } = page);
    }
    expect(sent.map(({ id }) => seen.get(id))).toEqual(['approved', ...Array(6).fill('submitted')]);
  });

  test('joining a project brings its whole history, each time', async () => {
    await supervisor.send('record', make.inspection());
    const member = { projectId, userId: site.worker.id };
    for (let round = 0; round < 2; round++) {
      await site.admin.removeMember(member);
      expect(await worker.pull()).toMatchObject({ projectIds: [], records: [] });
      await site.admin.setMember(member);
      expect(await worker.pull()).toMatchObject({ resetProjectIds: [projectId], records: [{}] });
    }
  });

  test('a module that is turned off takes its data with it', async () => {
    await worker.send('record', make.inspection());
    await worker.send('defect', make.defect());
    await worker.pull();
    await site.admin.setModules(['defects']);
    expect(await worker.pull()).toMatchObject({
      resetProjectIds: [projectId],
      records: [],
      defects: [{}],
    });
  });

  test('clock events go to their owner and to supervisors', async () => {
    const [own, other] = [make.punch(), make.punch()];
    await worker.send('clockEvent', own);
    await supervisor.send('clockEvent', other);
    expect(idsOf((await worker.pull()).clockEvents)).toEqual([own.id]);
    expect(idsOf((await supervisor.pull()).clockEvents)).toEqual(idsOf([own, other]));
  });

  test('a correction goes only to supervisors and the person whose shift it is', async () => {
    const [event, { id }] = [make.punch(), make.punch()];
    await worker.send('clockEvent', event);
    const shift = { projectId, userId: site.worker.id, shiftId: event.id, followsId: null };
    const correction = { id, ...shift, times: null, reason: 'Pressed by mistake' };
    await site.admin.correctShift(site.supervisor.id, correction);
    expect((await worker.pull()).shiftCorrections).toMatchObject([
      { ...correction, authorId: site.supervisor.id, authorName: site.supervisor.name },
    ]);
    expect((await supervisor.pull()).shiftCorrections).toMatchObject([correction]);
    const workmate = await signIn(site, await site.addPerson('Ann Lee', 'worker'));
    expect((await workmate.pull()).shiftCorrections).toEqual([]);
  });

  test('the latest of a project can come early, to its members only, and comes again in turn', async () => {
    const records = Array.from({ length: 6 }, () => make.inspection());
    const restore = await site.backUp();
    const { cursor: since } = await worker.pull();
    for (const record of records) await worker.send('record', record);

    const early = await worker.pull({ since, limit: 2, latestOf: projectId });
    expect([idsOf(early.records), early.more]).toEqual([idsOf(records.slice(-2)), true]);
    expect(idsOf((await worker.pull({ since: early.cursor })).records)).toEqual(idsOf(records));

    await site.admin.removeMember({ projectId, userId: site.supervisor.id });
    expect((await supervisor.pull({ latestOf: projectId })).records).toEqual([]);
    await restore();
    expect((await worker.pull({ since: early.cursor })).restored).toBe(true);
  });

  test('a new version of a template leaves the old one, unpublished', async () => {
    await worker.pull();
    await site.admin.publishTemplate(site.inspection);
    const { templates } = await worker.pull();
    expect(templates.map(({ version, published }) => `${version} ${published}`).sort()).toEqual([
      '1 false',
      '2 true',
    ]);
  });

  test('an asset that moves away and a withdrawn document come as removals', async () => {
    const asset = await site.admin.addAsset({
      projectId,
      tag: 'EX-01',
      name: 'Digger',
      type: 'Excavator',
    });
    const { id } = await site.admin.addDocument({ projectId, name: 'Plan.pdf', ...pdf('A') });
    await site.admin.reviseDocument(id, pdf('B'));
    const sha256 = sha256OfText('B');
    expect(await worker.pull()).toMatchObject({
      assets: [asset],
      documents: [{ id, revision: 2, sha256 }],
    });
    expect(await worker.download('document', id)).toBe(sha256);

    await site.admin.moveAsset(asset.id, (await site.addProject('B')).id);
    await site.admin.withdrawDocument(id);
    expect(idsOf((await worker.pull()).removals)).toEqual(idsOf([asset, { id }]));
    expect(await codeOf(worker.download('document', id))).toBe('not_found');
  });

  test.each(['cursor', 'receipt'])(
    'a restore shows in a %s, even after later writes',
    async (proof) => {
      await worker.pull();
      const restore = await site.backUp();
      const { receipt } = await worker.send('record', make.inspection());
      if (proof === 'cursor')
        expect((await worker.pull({ receipts: receipt })).restored).toBe(false);
      await restore();
      await supervisor.api.send(supervisor.token, 'defect', [make.defect(), make.defect()]);

      const page = await worker.pull(proof === 'receipt' ? { receipts: receipt } : {});
      expect(page).toMatchObject({
        restored: true,
        templates: [{}],
        records: [],
        defects: [{}, {}],
      });
      expect((await worker.pull()).restored).toBe(false);
    },
  );
});
