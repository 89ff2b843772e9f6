import { beforeEach, expect, test } from 'vitest';
import { forYou } from '~/services/records/digests';
import { onBothServers } from '../support/both-servers';
import {
  answered,
  bytesOn,
  defectOn,
  edited,
  inspect,
  mend,
  projectOf,
  punch,
  raiseDefect,
  recordOn,
  review,
  signed,
  startInspection,
  stepDefect,
  submit,
  syncInTurn,
  withPhotos,
  writeDiary,
} from '../support/capture';
import { codeOf } from '../support/code-of';
import { DAY } from '../support/manual-clock';
import { field } from '../support/site';

onBothServers((newSite) => {
  let site, worker, supervisor;
  beforeEach(async () => {
    site = await newSite();
    worker = await site.phoneOf(site.worker, 'android');
    supervisor = await site.phoneOf(site.supervisor, 'ios');
  });

  async function waitingOn(phone) {
    const overview = phone.app.overviewOf(site.projectId);
    await phone.settle();
    return forYou(overview.getState(), phone.app.cache.accessTo(site.projectId));
  }

  async function returnedInspection() {
    const id = await inspect(worker);
    await syncInTurn(worker, supervisor);
    await review(supervisor, id, 'returned', 'Which bay?');
    await syncInTurn(supervisor, worker);
    return id;
  }

  test('an inspection goes from a phone with no signal to a supervisor’s approval', async () => {
    const { fields } = site.inspection;
    await worker.setOnline(false);
    const draft = await signed(
      worker,
      await withPhotos(worker, await startInspection(worker), 1),
      fields,
    );
    await worker.app.drafts.save(draft);
    await worker.launch();
    const id = await submit(worker, worker.app.drafts.find('record', draft.subject.id));
    expect(await worker.rows(site.projectId)).toMatchObject([
      { id, syncState: 'pending', reference: null },
    ]);

    await worker.setOnline(true);
    await supervisor.sync();
    expect((await waitingOn(supervisor)).toReview.rows).toMatchObject([{ id, reference: 1 }]);
    for (const media of draft.value.media) {
      expect(await bytesOn(supervisor, media)).toEqual(await bytesOn(worker, media));
    }
    expect(await codeOf(review(worker, id, 'approved'))).toBe('supervisor_only');
    await review(supervisor, id, 'returned', 'Which bay?');
    await syncInTurn(supervisor, worker);

    expect((await waitingOn(worker)).returned.rows).toMatchObject([{ id }]);
    const edit = answered(await worker.app.records.amend(await recordOn(worker, id)), {
      notes: 'Bay 4',
    });
    expect(await worker.app.drafts.submit(edit)).toEqual([
      { path: 'answers.signature', code: 'sign_again' },
    ]);
    await submit(worker, await signed(worker, edit, fields));
    await syncInTurn(worker, supervisor);
    await review(supervisor, id, 'approved');
    await syncInTurn(supervisor, worker);

    const record = await recordOn(worker, id);
    expect(record).toMatchObject({
      status: 'approved',
      syncState: 'synced',
      answers: { notes: 'Bay 4' },
    });
    expect(record.history.map(({ action }) => action).join(' ')).toBe(
      'submitted returned submitted approved',
    );
    const first = await supervisor.app.records.fetchRevision(id, record.history[0].revision);
    expect(first.content.answers).toEqual(draft.value.answers);
    expect(await codeOf(worker.app.records.amend(record))).toBe('not_author');
  });

  test.each(['older', 'newer'])(
    'of two edits the newer wins, when the %s arrives first',
    async (first) => {
      const id = await returnedInspection();
      const tablet = await site.phoneOf(site.worker);
      for (const [phone, notes] of [
        [worker, 'Older'],
        [tablet, 'Newer'],
      ]) {
        await phone.setOnline(false);
        await site.clock.advance(1000);
        await mend(phone, id, { notes });
      }
      for (const phone of first === 'older' ? [worker, tablet] : [tablet, worker])
        await phone.setOnline(true);

      for (const phone of [worker, tablet]) {
        await phone.app.sync.dismissConflict(id);
        await phone.sync();
        expect(await recordOn(phone, id)).toMatchObject({
          syncState: 'conflict',
          answers: { notes: 'Newer' },
          conflicts: [{ content: { answers: { notes: 'Older' } } }],
        });
        expect(phone.app.outbox.items().size).toBe(0);
      }
    },
  );

  test('the second of two reviews is told that it came too late', async () => {
    const other = await site.phoneOf(await site.addPerson('Owen Rees', 'supervisor', ['approve']));
    const id = await inspect(worker);
    await syncInTurn(worker, supervisor, other);
    await review(supervisor, id, 'approved');
    await supervisor.settle();
    await review(other, id, 'returned', 'Not good enough');
    await other.settle();
    expect(await recordOn(other, id)).toMatchObject({ status: 'approved', syncState: 'conflict' });

    await other.app.sync.dismissConflict(id);
    expect((await recordOn(other, id)).syncState).toBe('synced');
  });

  test('two diaries for one day become one, and the other can still be read', async () => {
    const tablet = await site.phoneOf(site.supervisor);
    await tablet.setOnline(false);
    const id = await writeDiary(supervisor, 'Morning');
    await supervisor.settle();
    await site.clock.advance(1000);
    const secondId = await writeDiary(tablet, 'Evening');
    await tablet.setOnline(true);
    await supervisor.sync();

    for (const phone of [supervisor, tablet]) {
      expect(await phone.rows(site.projectId)).toMatchObject([{ id, excerpt: 'Evening' }]);
      expect(await phone.app.records.openDiary(projectOf(phone), '2027-03-01')).toBe(id);
      const { conflicts } = await recordOn(phone, secondId);
      expect(conflicts).toMatchObject([{ content: { answers: { notes: 'Morning' } } }]);
    }
  });

  test('a record keeps the template version that it started with, at every step', async () => {
    await worker.setOnline(false);
    const draft = await startInspection(worker);
    await worker.app.drafts.save(draft);
    await site.admin.publishTemplate({
      ...site.inspection,
      fields: [field('ties', 'number', { required: true })],
    });
    await worker.setOnline(true);
    const id = await submit(worker, draft);
    await syncInTurn(worker, supervisor);
    await review(supervisor, id, 'returned', 'Look again');
    await syncInTurn(supervisor, worker);
    await mend(worker, id, { secure: 'no' });
    await worker.settle();

    const newPhone = await site.phoneOf(site.supervisor);
    expect(await newPhone.rows(site.projectId)).toMatchObject([
      { status: 'submitted', failedItems: 1 },
    ]);
    expect((await recordOn(newPhone, id)).templateVersion).toBe(1);
    expect((await startInspection(worker)).value.templateVersion).toBe(2);
  });

  test.each(['1970', 'a year ahead'])(
    'with the phone set to %s, work lands and no pull is missed',
    async (setting) => {
      const id = await returnedInspection();
      const clockErrorMs = setting === '1970' ? -site.clock.now() : 365 * DAY;
      worker.hardware.clockErrorMs = clockErrorMs;
      await punch(worker, 'in');
      await mend(worker, id, { notes: 'Bay 4' });
      await raiseDefect(supervisor);
      await syncInTurn(supervisor, worker);

      expect(await recordOn(worker, id)).toMatchObject({
        status: 'submitted',
        syncState: 'synced',
      });
      expect(await worker.rows(site.projectId)).toHaveLength(2);
      const at = new Date(site.clock.now() + clockErrorMs).toISOString();
      expect(await worker.app.cache.ownClockEvents.all()).toMatchObject([
        { at, clockErrorMs, receivedAt: site.clock.iso() },
      ]);
      expect([worker.status.wrongClock, supervisor.status.wrongClock]).toEqual([true, false]);
    },
  );

  test('a defect is assigned, fixed with proof and closed', async () => {
    const id = await raiseDefect(supervisor);
    await stepDefect(supervisor, id, 'assign', {
      assigneeId: site.worker.id,
      dueDate: '2027-03-14',
    });
    await syncInTurn(supervisor, worker);
    expect((await waitingOn(worker)).myDefects.rows).toMatchObject([{ id, dueDate: '2027-03-14' }]);
    await stepDefect(worker, id, 'start');
    const fix = worker.app.defects.beginStep(await defectOn(worker, id), 'resolve');
    await submit(worker, await withPhotos(worker, edited(fix, { note: 'Refixed' }), 1));
    await syncInTurn(worker, supervisor);
    expect(await codeOf(stepDefect(worker, id, 'close'))).toBe('supervisor_only');
    await stepDefect(supervisor, id, 'close');
    await supervisor.settle();

    const { status, syncState, assigneeName, events } = await defectOn(supervisor, id);
    expect([status, syncState, assigneeName]).toEqual(['closed', 'synced', site.worker.name]);
    const [proof] = events[2].media;
    expect(await bytesOn(supervisor, proof)).toEqual(await bytesOn(worker, proof));
  });
});
