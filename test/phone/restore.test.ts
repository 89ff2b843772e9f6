import { beforeEach, expect, test } from 'vitest';
import { setbackOf } from '~/services/sync/setbacks';
import { onBothServers } from '../support/both-servers';
import {
  bytesOn,
  defectOn,
  inspect,
  mend,
  raiseDefect,
  recordOn,
  review,
  stepDefect,
  submit,
  syncInTurn,
  withPhotos,
} from '../support/capture';

onBothServers((newSite) => {
  let site, worker, supervisor;
  beforeEach(async () => {
    site = await newSite();
    [worker, supervisor] = [await site.phoneOf(site.worker), await site.phoneOf(site.supervisor)];
  });

  test.each(['record', 'photo'])(
    'a lost %s is resent, though no pull had followed it',
    async (lost) => {
      let restore;
      const backUp = async () => (restore = await site.backUp());
      worker.link.tell(
        { meanwhile: backUp },
        { on: lost === 'record' ? 'send' : 'upload', times: 1 },
      );
      worker.link.tell({ meanwhile: () => restore() }, { on: 'pull', times: 1 });
      const id = await inspect(worker, { photos: 1 });
      await syncInTurn(worker, supervisor);

      const [photo] = (await recordOn(supervisor, id)).media;
      expect(await bytesOn(supervisor, photo)).toEqual(await bytesOn(worker, photo));
      expect(worker.link.callsTo('upload')).toHaveLength(2);
    },
  );

  test('one receipt shows that a restore lost part of a long list', async () => {
    worker.link.tell({ drop: 'after' }, { on: 'send', times: 1 });
    await inspect(worker);
    await worker.settle();
    const restore = await site.backUp();
    await worker.setOnline(false);
    for (let count = 0; count < 60; count++) await inspect(worker);
    await worker.settle();
    worker.link.calls.length = 0;
    worker.link.tell({ meanwhile: restore }, { on: 'pull', times: 1 });
    await worker.setOnline(true);
    await supervisor.sync();

    expect(worker.link.callsTo('pull')[0].args[1].receipts).not.toContain(',');
    expect(await supervisor.rows(site.projectId)).toHaveLength(61);
  });

  test('an approval waits visibly for its record to be resent', async () => {
    const restore = await site.backUp();
    const id = await inspect(worker);
    await syncInTurn(worker, supervisor);
    await review(supervisor, id, 'returned', 'Which bay?');
    await syncInTurn(supervisor, worker);
    await mend(worker, id, { notes: 'Bay 4' });
    await syncInTurn(worker, supervisor);
    await review(supervisor, id, 'approved');
    await syncInTurn(supervisor, worker);
    await restore();

    await supervisor.sync();
    const [{ write }] = supervisor.app.outbox.queue();
    expect(setbackOf(supervisor.status.setbacks, write).code).toBe('predecessor_missing');
    const [, report] = supervisor.link.callsTo('reportHeld').at(-1).args;
    expect(report.writes[0].refusal).toBe('predecessor_missing');
    await syncInTurn(worker, supervisor, worker);
    expect(await recordOn(worker, id)).toMatchObject({
      status: 'approved',
      answers: { notes: 'Bay 4' },
    });
    expect((await recordOn(worker, id)).history[1].comment).toBe('Which bay?');
    expect(supervisor.counts).toMatchObject({ unsynced: 0, conflict: 0 });
  });

  test('a defect is resent before its steps, even if its photo had come after them', async () => {
    const restore = await site.backUp();
    worker.link.tell({ answer: 500 }, { on: 'upload' });
    const id = await raiseDefect(worker, { photos: 1, assigneeId: site.worker.id });
    await stepDefect(worker, id, 'start');
    await worker.settle();
    worker.link.heal();
    await worker.sync();
    await restore();
    await syncInTurn(worker, supervisor);

    expect((await defectOn(supervisor, id)).status).toBe('inProgress');
    expect(worker.counts.unsynced).toBe(0);
  });

  test.each(['worker', 'supervisor'])(
    'a closed defect is closed again when the %s resends first',
    async (first) => {
      const id = await raiseDefect(worker);
      await syncInTurn(worker, supervisor);
      const restore = await site.backUp();
      await stepDefect(supervisor, id, 'assign', { assigneeId: site.worker.id });
      await syncInTurn(supervisor, worker);
      await stepDefect(worker, id, 'start');
      await stepDefect(worker, id, 'resolve');
      await syncInTurn(worker, supervisor);
      await stepDefect(supervisor, id, 'close');
      await syncInTurn(supervisor, worker);
      await restore();

      const phones = first === 'worker' ? [worker, supervisor] : [supervisor, worker];
      await syncInTurn(...phones, ...phones, ...phones);
      for (const phone of phones) {
        expect(await defectOn(phone, id)).toMatchObject({ status: 'closed', syncState: 'synced' });
      }
    },
  );

  test('a restore is noticed by a phone that was blocked, even for a project since left', async () => {
    const restore = await site.backUp();
    await inspect(worker);
    await worker.settle();
    await site.admin.updatePerson(site.worker.id, { active: false });
    await worker.sync();
    await restore();
    await site.admin.removeMember({ projectId: site.projectId, userId: site.worker.id });
    await worker.sync();
    expect(worker.counts.refused).toBe(1);
  });

  test('an edit that waits for the other phone’s photo resends its own lost one', async () => {
    worker.link.tell({ answer: 500 }, { on: 'upload' });
    const id = await inspect(worker, { photos: 1 });
    await syncInTurn(worker, supervisor);
    await review(supervisor, id, 'returned', 'Show the ties');
    await supervisor.settle();
    const second = await site.phoneOf(site.worker);
    const restore = await site.backUp();
    const draft = await second.app.records.amend(await recordOn(second, id));
    await submit(second, await withPhotos(second, draft, 1));
    await second.settle();
    second.link.tell({ meanwhile: restore }, { on: 'pull', times: 1 });
    worker.link.heal();
    await syncInTurn(second, worker, second, supervisor);

    const { media } = await recordOn(supervisor, id);
    expect(await bytesOn(supervisor, media[1])).toEqual(await bytesOn(second, media[1]));
  });

  test('resent work that an admin discards never comes back', async () => {
    const member = { projectId: site.projectId, userId: site.worker.id };
    const restore = await site.backUp();
    await inspect(worker);
    await worker.settle();
    await restore();
    await site.admin.removeMember(member);
    await worker.sync();
    const [{ write }] = worker.app.outbox.queue();
    await site.admin.decideHandover(site.worker.id, [{ hash: write.hash, decision: 'discard' }]);
    await worker.sync();

    await site.admin.setMember(member);
    worker.disk.damage('/cursor');
    await worker.launch();
    expect(await worker.rows(site.projectId)).toEqual([]);
  });

  test('a record on a lost template version syncs once that is published again', async () => {
    const restore = await site.backUp();
    await site.admin.publishTemplate(site.inspection);
    await worker.sync();
    await inspect(worker);
    await worker.settle();
    await restore();
    await worker.sync();
    expect(worker.counts.refused).toBe(1);

    await site.admin.publishTemplate(site.inspection);
    await worker.sync();
    expect(worker.counts.unsynced).toBe(0);
  });

  test('what the backup held is not sent twice over', async () => {
    const kept = await inspect(worker, { photos: 1 });
    await worker.settle();
    const restore = await site.backUp();
    await inspect(worker);
    await worker.settle();
    await restore();
    await worker.sync();

    expect(worker.link.callsTo('upload')).toHaveLength(1);
    expect((await recordOn(worker, kept)).history).toHaveLength(1);
    expect(await worker.rows(site.projectId)).toHaveLength(2);
  });
});
