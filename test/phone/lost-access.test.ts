import { limits } from '@toeboard/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { refusalOf } from '~/services/outbox/delivery';
import { onBothServers } from '../support/both-servers';
import {
  bytesOn,
  inspect,
  punch,
  raiseDefect,
  recordOn,
  shiftsOn,
  startInspection,
  syncInTurn,
} from '../support/capture';
import { codeOf } from '../support/code-of';
import { addHistory } from '../support/history';
import { createPhone } from '../support/phone';

onBothServers((newSite) => {
  let site, phone, supervisor, recordId, member;

  // The worker is offline, with a draft, an inspection and a clock-in that only the phone holds.
  beforeEach(async () => {
    site = await newSite();
    member = { projectId: site.projectId, userId: site.worker.id };
    supervisor = await site.phoneOf(site.supervisor);
    await raiseDefect(supervisor, { title: 'Project data' });
    await supervisor.settle();
    phone = await site.phoneOf(site.worker);
    await phone.setOnline(false);
    await phone.app.drafts.save(await startInspection(phone));
    recordId = await inspect(phone, { photos: 1 });
    await punch(phone, 'in');
  });

  const setActive = (active) => site.admin.updatePerson(site.worker.id, { active });
  const holdsProjectData = () =>
    [...phone.disk.rows.values()].some((row) => row.includes('Project data'));

  async function takeRecordAndDiscardClockIn() {
    const decisions = phone.app.outbox.queue().map(({ write }) => ({
      hash: write.hash,
      decision: write.type === 'record' ? 'take' : 'discard',
    }));
    await site.admin.decideHandover(site.worker.id, decisions);
    await syncInTurn(phone, supervisor);

    expect(phone.counts).toMatchObject({ drafts: 1, unsynced: 1 });
    const record = await recordOn(supervisor, recordId);
    expect(record).toMatchObject({ takenIn: true, authorId: site.worker.id });
    expect(await bytesOn(supervisor, record.media[0])).toHaveLength(record.media[0].bytes);
    expect(await supervisor.app.cache.project(site.projectId).clockEvents.all()).toEqual([]);
  }

  async function expectAllSynced() {
    expect(phone.phase).toBe('signedIn');
    expect(phone.counts).toMatchObject({ drafts: 1, unsynced: 1 });
    expect(await phone.rows(site.projectId)).toHaveLength(3);
    expect((await recordOn(phone, recordId)).takenIn).toBeFalsy();
  }

  describe('an account disabled while offline', () => {
    beforeEach(() => setActive(false));

    test('works until the next check, then is blocked and keeps only unsent work', async () => {
      await phone.launch();
      expect([phone.phase, holdsProjectData()]).toEqual(['signedIn', true]);
      await phone.setOnline(true);
      await phone.setOnline(false);
      await phone.launch();
      expect([phone.phase, holdsProjectData()]).toEqual(['blocked', false]);
      expect(phone.counts.unsynced).toBe(3);

      await phone.session.signOut();
      expect(await codeOf(phone.signIn(site.worker))).toBe('first_sign_in_offline');
    });

    test('hands over exactly what an admin takes in, and drops what they discard', async () => {
      await phone.setOnline(true);
      await takeRecordAndDiscardClockIn();
      expect(phone.phase).toBe('blocked');
    });

    test('can sign in only to hand work over', async () => {
      await phone.session.signOut();
      await phone.setOnline(true);
      await phone.signIn(site.worker);
      await phone.launch();
      expect([phone.phase, holdsProjectData()]).toEqual(['blocked', false]);
      await takeRecordAndDiscardClockIn();

      const otherPhone = createPhone(site);
      await otherPhone.launch();
      expect(await codeOf(otherPhone.signIn(site.worker))).toBe('account_disabled');
      expect(otherPhone.phase).toBe('signedOut');
    });

    test('carries on unaided once it is enabled again', async () => {
      await phone.setOnline(true);
      await setActive(true);
      await phone.sync();
      await expectAllSynced();
    });

    test('asks for the password if its sign-in has ended meanwhile', async () => {
      await phone.session.signOut();
      await phone.setOnline(true);
      await phone.signIn(site.worker);
      await setActive(true);
      await phone.launch();
      expect([phone.phase, phone.status.trouble]).toEqual(['blocked', 'signed_out']);

      await phone.session.confirmPassword(site.worker.password);
      await phone.settle();
      await expectAllSynced();
    });
  });

  test('a clock-out that arrived just before its owner left the project still ends their shift', async () => {
    await phone.setOnline(true);
    phone.link.tell({ meanwhile: () => site.admin.removeMember(member) }, { on: 'pull' });
    await punch(phone, 'out');
    await phone.settle();
    await phone.launch();
    expect(await shiftsOn(phone)).toMatchObject([{ out: { syncState: 'synced' } }]);
  });

  test('work refused while its module was briefly off syncs, though no pull saw the change', async () => {
    const { modules } = phone.app.cache.user();
    await site.admin.setModules([]);
    phone.link.tell({ meanwhile: () => site.admin.setModules(modules) }, { on: 'pull', times: 1 });
    await phone.setOnline(true);
    await expectAllSynced();
  });

  describe('someone removed from a project while offline', () => {
    beforeEach(async () => {
      await site.admin.removeMember(member);
      await phone.setOnline(true);
    });

    test('loses its data, and keeps their own work with the reason', async () => {
      await phone.launch();
      expect(phone.app.cache.setup.getState().projects).toEqual([]);
      expect(holdsProjectData()).toBe(false);
      const reasons = phone.app.outbox.queue().map(({ write }) => refusalOf(write));
      expect(reasons).toEqual(['not_member', 'not_member']);
    });

    test('finds each refusal in the log once, however often it is judged', async () => {
      await phone.launch();
      const { entries } = phone.app.sync.log.getState();
      const refused = entries.filter(({ event }) => event === 'refused');
      expect(refused.map(({ type }) => type).sort()).toEqual(['clockEvent', 'record']);
    });

    test('hands that work over in the same way', takeRecordAndDiscardClockIn);

    test('syncs it and gets the whole history once they are back', async () => {
      await site.admin.setMember(member);
      await phone.sync();
      await expectAllSynced();
    });

    test('syncs it even if the pull that brought them back was cut short', async () => {
      await site.admin.setMember(member);
      await addHistory(site, limits.pullPageItems);
      const isBack = () => phone.app.cache.setup.getState().projects.length > 0;
      phone.link.tell({ answer: 500 }, { on: 'pull', when: isBack, times: 1 });
      await phone.sync();
      expect(phone.status.trouble).toBe('internal');
      await phone.sync();
      expect(phone.counts).toMatchObject({ drafts: 1, unsynced: 1 });
    });
  });
});
