import { beforeEach, expect, test } from 'vitest';
import { onBothServers } from '../support/both-servers';
import {
  answered,
  bytesOn,
  inspect,
  mend,
  punch,
  raiseDefect,
  recordOn,
  review,
  startInspection,
  stepDefect,
  syncInTurn,
  defectOn,
} from '../support/capture';
import { codeOf } from '../support/code-of';
import { atEachWrite } from '../support/each-write';
import { DAY, SECOND } from '../support/manual-clock';
import { createPhone } from '../support/phone';

onBothServers((newSite) => {
  let site, worker, supervisor;
  beforeEach(async () => {
    site = await newSite();
    worker = await site.phoneOf(site.worker, 'ios');
    supervisor = await site.phoneOf(site.supervisor, 'android');
  });

  const crewClockEvents = (phone) => phone.app.cache.project(site.projectId).clockEvents.all();

  test('what the app showed as saved survives a kill at any moment', async () => {
    for (const phone of [worker, supervisor]) {
      await atEachWrite(async (nth) => {
        const draft = await startInspection(phone);
        let shown = '';
        const killed = await phone.killDuring(nth, async () => {
          for (const notes of ['B', 'Ba', 'Bay']) {
            await phone.app.drafts.save(answered(draft, { notes }));
            shown = notes;
          }
        });
        await phone.launch();
        const found = phone.app.drafts.find('record', draft.subject.id);
        expect(found?.value.answers.notes ?? '').toContain(shown);
        return killed;
      });
    }
  });

  test('"synced" means that the server holds the item and every file that it names', async () => {
    const isLastPhoto = () => worker.link.callsTo('upload').length > 1;
    worker.link.tell({ drop: 'before' }, { on: 'upload', when: isLastPhoto });
    const id = await inspect(worker, { photos: 2 });
    await syncInTurn(worker, supervisor);
    const { media, syncState } = await recordOn(worker, id);
    const fetchAll = () => Promise.all(media.map((each) => codeOf(bytesOn(supervisor, each))));
    expect([syncState, await fetchAll()]).toEqual(['pending', [null, 'not_uploaded']]);

    worker.link.heal();
    await worker.sync();
    await supervisor.setOnline(false);
    expect(await fetchAll()).toEqual([null, 'unreachable']);
    await supervisor.setOnline(true);
    expect([(await recordOn(worker, id)).syncState, await fetchAll()]).toEqual([
      'synced',
      [null, null],
    ]);
  });

  test('any request can be repeated, even concurrently, with one effect', async () => {
    const thrice = ([name, call]) => [
      name,
      async (...args) => (await Promise.all([call(...args), call(...args), call(...args)]))[2],
    ];
    const connect = (device) =>
      Object.fromEntries(Object.entries(site.connect(device)).map(thrice));
    const phone = createPhone({ ...site, connect });
    await phone.launch();
    await phone.signIn(site.supervisor);
    phone.link.tell({ drop: 'after' }, { on: 'send', times: 3 });
    phone.link.tell({ drop: 'after' }, { on: 'upload', times: 1 });
    const [recordId, defectId] = [await inspect(phone, { photos: 1 }), await raiseDefect(phone)];
    await review(phone, recordId, 'approved');
    await stepDefect(phone, defectId, 'assign', { assigneeId: site.worker.id });
    await punch(phone, 'in');
    await syncInTurn(phone, phone, phone, supervisor);

    expect(phone.app.outbox.items().size).toBe(0);
    const references = (await supervisor.rows(site.projectId)).map(({ reference }) => reference);
    expect(references.sort()).toEqual([1, 2]);
    expect((await recordOn(supervisor, recordId)).history).toHaveLength(2);
    expect((await defectOn(supervisor, defectId)).events).toHaveLength(1);
    expect(await crewClockEvents(supervisor)).toHaveLength(1);
  });

  test('once faults stop, every item is synced or visibly refused, unaided', async () => {
    supervisor.kill();
    worker.link.tell({ answer: 500 });
    await inspect(worker, { photos: 2 });
    await raiseDefect(worker, { photos: 1 });
    await punch(worker, 'in');
    await site.admin.setModules(['forms', 'defects']);
    await worker.settle();
    expect(worker.counts.pending).toBe(3);

    worker.link.heal();
    await site.clock.advance(worker.status.nextTryAtMs - site.clock.now());
    await worker.settle();
    expect(worker.counts).toMatchObject({ pending: 0, refused: 1 });
    expect(worker.app.sync.log.getState().entries).toContainEqual(
      expect.objectContaining({ event: 'refused', type: 'clockEvent', code: 'module_off' }),
    );
  });

  test('after syncing, a phone holds exactly what its user may see, and their own work', async () => {
    const recordId = await inspect(supervisor, { photos: 1 });
    const defectId = await raiseDefect(supervisor);
    const { event } = await punch(supervisor, 'in');
    const ownId = await raiseDefect(worker);
    await syncInTurn(supervisor, worker);
    const [photo] = (await recordOn(worker, recordId)).media;
    await bytesOn(worker, photo);

    async function held() {
      await worker.sync();
      const everything = [...worker.disk.rows.values(), ...worker.disk.files.keys()].join();
      return [ownId, recordId, photo.id, defectId, event.id].filter((id) =>
        everything.includes(id),
      );
    }
    expect(await held()).toEqual([ownId, recordId, photo.id, defectId]);
    await site.admin.setModules(['forms']);
    expect(await held()).toEqual([ownId, recordId, photo.id]);
    await site.admin.removeMember({ projectId: site.projectId, userId: site.worker.id });
    expect(await held()).toEqual([ownId]);
  });

  test('approved content never changes, and every losing copy can still be viewed', async () => {
    const id = await inspect(worker);
    await syncInTurn(worker, supervisor);
    await review(supervisor, id, 'returned', 'Which bay?');
    await syncInTurn(supervisor, worker);
    const tablet = await site.phoneOf(site.worker);
    await tablet.setOnline(false);
    await mend(worker, id, { notes: 'Approved as this' });
    await syncInTurn(worker, supervisor);
    await review(supervisor, id, 'approved');
    await supervisor.settle();
    await site.clock.advance(SECOND);
    await mend(tablet, id, { notes: 'Too late' });
    await tablet.setOnline(true);

    for (const phone of [tablet, await site.phoneOf(site.worker)]) {
      expect(await recordOn(phone, id)).toMatchObject({
        status: 'approved',
        syncState: 'conflict',
        answers: { notes: 'Approved as this' },
        conflicts: [{ content: { answers: { notes: 'Too late' } } }],
      });
    }
  });

  test('no work is sent under another user’s name', async () => {
    const phone = worker;
    await phone.setOnline(false);
    await phone.app.drafts.save(await startInspection(phone));
    await inspect(phone, { photos: 1 });
    await raiseDefect(phone);
    await punch(phone, 'in');
    await phone.session.signOut();

    await phone.setOnline(true);
    await phone.signIn(site.supervisor);
    await phone.launch();
    expect(phone.counts.unsynced).toBe(0);
    expect(await phone.rows(site.projectId)).toEqual([]);
    await phone.session.signOut();

    await phone.signIn(site.worker);
    await supervisor.sync();
    expect(phone.counts).toMatchObject({ drafts: 1, unsynced: 1 });
    const own = { authorId: site.worker.id };
    expect(await supervisor.rows(site.projectId)).toMatchObject([own, own]);
    expect(await crewClockEvents(supervisor)).toMatchObject([{ userId: site.worker.id }]);
  });

  test('after a server restore, phones resend their last 30 days’ work', async () => {
    const restore = await site.backUp();
    const ids = [];
    while (ids.length < 5) ids.push(await inspect(worker, { photos: 1 }));
    await worker.settle();
    for (const phone of [worker, supervisor]) phone.kill();
    await site.clock.advance(29 * DAY);
    await worker.launch();

    await restore();
    await supervisor.launch();
    for (let count = 0; count < 12; count++) await raiseDefect(supervisor);
    await supervisor.settle();
    await worker.launch();
    await supervisor.sync();

    expect(await worker.rows(site.projectId)).toHaveLength(17);
    for (const id of ids) {
      const [photo] = (await recordOn(supervisor, id)).media;
      expect(await bytesOn(supervisor, photo)).toEqual(await bytesOn(worker, photo));
    }
  });
});
