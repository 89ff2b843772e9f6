import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { onBothServers } from '../support/both-servers';
import { punch, syncInTurn } from '../support/capture';
import { MINUTE } from '../support/manual-clock';

onBothServers((newSite) => {
  let site, worker, correction;
  const correct = () => site.admin.correctShift(site.supervisor.id, correction);
  const held = () => worker.app.cache.ownCorrections.all();

  beforeEach(async () => {
    site = await newSite();
    worker = await site.phoneOf(site.worker);
    const { event } = await punch(worker, 'in');
    await worker.sync();
    const shift = { projectId: site.projectId, userId: site.worker.id, shiftId: event.id };
    correction = { id: randomUUID(), ...shift, followsId: null, times: null, reason: 'Not in' };
  });

  test('a correction ends an open shift, so that the next In is taken', async () => {
    await expect(punch(worker, 'in')).rejects.toMatchObject({ code: 'already_clocked_in' });
    await correct();
    await worker.sync();
    await expect(punch(worker, 'in')).resolves.toMatchObject({ event: { type: 'in' } });
  });

  test('someone corrected as having left is not on a new roll call, and is marked on a running one', async () => {
    const [early, late] = [
      await site.phoneOf(site.supervisor),
      await site.phoneOf(site.supervisor),
    ];
    const listedOn = ({ app }) => app.rollCalls.state.getState()[site.projectId].people;
    await early.app.rollCalls.start(site.projectId);
    const inAt = site.clock.iso();
    site.clock.skip(MINUTE);
    correction.times = { inAt, outAt: site.clock.iso() };
    await correct();
    await syncInTurn(early, late);
    await early.app.rollCalls.update(site.projectId);
    await late.app.rollCalls.start(site.projectId);

    expect(listedOn(early)).toMatchObject([{ id: site.worker.id, clockedOut: true }]);
    expect(listedOn(late)).toEqual([]);
    expect(await late.app.cache.ownCorrections.all()).toEqual([]);

    await worker.sync();
    await punch(worker, 'in');
    await syncInTurn(worker, late);
    await late.app.rollCalls.update(site.projectId);
    expect(listedOn(late)).toMatchObject([{ id: site.worker.id }]);
  });

  test('a correction stays, like its events, after the worker leaves the project', async () => {
    await correct();
    await worker.sync();
    await site.admin.removeMember({ projectId: site.projectId, userId: site.worker.id });
    await worker.sync();
    expect(await held()).toMatchObject([correction]);
  });

  test('a correction that a restore lost leaves the phone too', async () => {
    const restore = await site.backUp();
    await correct();
    await worker.sync();
    expect(await held()).toHaveLength(1);
    await restore();
    await worker.sync();
    expect(await held()).toEqual([]);
  });
});
