import { beforeEach, expect, test } from 'vitest';
import { onBothServers } from '../support/both-servers';
import { bodiesFor, signIn } from '../support/caller';
import { HOUR, SECOND } from '../support/manual-clock';

onBothServers((newSite) => {
  let site, worker, supervisor, make, restore;
  beforeEach(async () => {
    site = await newSite();
    [worker, supervisor] = [await signIn(site, site.worker), await signIn(site, site.supervisor)];
    make = bodiesFor(site);
    restore = await site.backUp();
  });

  /** Resolves with the result, and a way to send the write again as its phone would. */
  async function store(caller, type, body) {
    const result = await caller.send(type, body);
    await site.clock.advance(SECOND);
    return {
      ...result,
      resend: (voucher = result.voucher) => caller.send(type, { ...body, voucher }),
    };
  }
  const pulled = async (list) => (await supervisor.pull({ since: undefined }))[list];

  test('records and defects get their own references back in any order, and new work follows', async () => {
    const record = await store(worker, 'record', make.inspection());
    const defect = await store(worker, 'defect', make.defect());
    await restore();
    expect((await defect.resend()).reference).toBe(2);
    expect((await worker.send('record', make.inspection())).reference).toBe(3);
    expect((await record.resend()).reference).toBe(1);
  });

  test('a reference that new work has taken stays with it', async () => {
    const record = await store(worker, 'record', make.inspection());
    await restore();
    await supervisor.send('defect', make.defect());
    expect(await record.resend()).toMatchObject({ status: 200, reference: 2 });
  });

  test('a voucher gives nothing to another write or author, or once it is altered', async () => {
    const bodies = Array.from({ length: 9 }, () => make.inspection());
    const results = await worker.api.send(worker.token, 'record', bodies);
    const [seventh, eighth, ninth] = results.slice(6).map(({ voucher }) => voucher);
    await restore();
    const tries = [
      [worker, { ...make.inspection(), voucher: ninth }],
      [supervisor, { ...bodies[8], voucher: ninth }],
      [worker, { ...bodies[7], voucher: eighth.slice(0, 22) + seventh.slice(22) }],
      [worker, { ...bodies[6], voucher: { reference: 7 }, reference: 7 }],
    ];
    for (const [index, [caller, body]] of tries.entries())
      expect(await caller.send('record', body)).toMatchObject({
        status: 200,
        reference: index + 1,
      });
  });

  test('a repeat carries the voucher of the first storing', async () => {
    const punch = await store(worker, 'clockEvent', make.punch());
    expect((await punch.resend(null)).voucher).toBe(punch.voucher);
  });

  test('a clock event keeps its time of receipt, and the error of a clock since put right', async () => {
    worker.hardware.clockErrorMs = -HOUR;
    const punch = await store(worker, 'clockEvent', make.punch());
    const before = await pulled('clockEvents');
    worker.hardware.clockErrorMs = 0;
    await restore();
    await punch.resend();
    expect(await pulled('clockEvents')).toEqual([{ ...before[0], clockErrorMs: -HOUR }]);
  });

  test('a Return that comes back after the edit and its approval takes its place in the history', async () => {
    const body = make.inspection();
    const record = await store(worker, 'record', body);
    const returned = await store(supervisor, 'review', make.review(record, 'returned'));
    const edit = await store(worker, 'record', { ...body, baseRevision: record.revision });
    const approval = await store(supervisor, 'review', make.review(edit, 'approved'));
    const before = await pulled('records');
    await restore();
    for (const write of [record, edit, approval]) await write.resend();
    await supervisor.pull();

    expect((await returned.resend()).status).toBe(200);
    expect((await supervisor.pull()).records).toEqual(before);
  });

  test('a copy or a review that had lost cannot win by coming back first', async () => {
    const diary = await store(supervisor, 'record', make.diary('Approved'));
    const approval = await store(supervisor, 'review', make.review(diary, 'approved'));
    const lateReturn = await store(supervisor, 'review', make.review(diary, 'returned'));
    const lateCopy = await store(supervisor, 'record', make.diary('Newer'));
    const before = await pulled('records');
    await restore();

    expect((await lateCopy.resend()).code).toBe('predecessor_missing');
    for (const write of [diary, lateCopy, lateReturn, approval])
      expect((await write.resend()).code).toBe(write.code);
    expect(await pulled('records')).toEqual(before);
  });

  test('a defect’s steps come back in any order, and wait for none that never does', async () => {
    const defect = await store(worker, 'defect', make.defect());
    const steps = [];
    for (const [caller, action, more] of [
      [supervisor, 'assign', { assigneeId: site.worker.id, dueDate: '2027-03-14' }],
      [worker, 'start'],
      [worker, 'resolve'],
      [supervisor, 'reopen'],
      [worker, 'resolve'],
      [supervisor, 'assign', { assigneeId: site.supervisor.id, reopenCount: 1 }],
      [supervisor, 'start', { reopenCount: 1 }],
    ]) {
      const body = make.step(defect, action, { followsEventId: steps.at(-1)?.id, ...more });
      steps.push(await store(caller, 'defectEvent', body));
    }
    const before = await pulled('defects');
    await restore();

    for (const write of [defect, ...steps.toReversed()])
      expect((await write.resend()).code).toBe(write.code);
    expect(await pulled('defects')).toEqual(before);
  });
});
