import { randomUUID } from 'node:crypto';
import { freeze, limits } from '@toeboard/domain';
import { beforeEach, expect, test } from 'vitest';
import { onBothServers } from '../support/both-servers';
import { codeOf } from '../support/code-of';
import { ON_SITE } from '../support/device';
import { DAY, MINUTE } from '../support/manual-clock';
import { bodiesFor, signIn, withPhoto } from '../support/caller';

onBothServers((newSite) => {
  let site, worker, supervisor, make;
  beforeEach(async () => {
    site = await newSite();
    [worker, supervisor] = [await signIn(site, site.worker), await signIn(site, site.supervisor)];
    make = bodiesFor(site);
  });
  const answering = (body, secure, more = {}) => ({ ...body, answers: { secure }, ...more });
  const pulledRecord = async (caller) => (await caller.pull()).records[0];

  test('an accepted write is answered with its hash and the project’s next reference', async () => {
    const [record, defect] = [make.inspection(), make.defect()];
    const accepted = (body, reference) => ({
      id: body.id,
      status: 200,
      revision: freeze(body).hash,
      reference,
    });
    expect(await worker.send('record', record)).toMatchObject(accepted(record, 1));
    expect(await worker.send('defect', defect)).toMatchObject(accepted(defect, 2));
  });

  test('each item of a list is judged alone', async () => {
    const huge = Array.from({ length: 30 }, (_, i) => [`q${i}`, 'x'.repeat(limits.textCharacters)]);
    const items = [
      [make.inspection({ answers: {} }), 'invalid'],
      [make.inspection({ createdAt: 'yesterday' }), 'invalid'],
      [make.inspection({ templateVersion: 9 }), 'unknown_template'],
      [make.inspection({ assetId: randomUUID() }), 'unknown_asset'],
      [make.inspection({ answers: Object.fromEntries(huge) }), 'record_too_large'],
      [make.inspection({ projectId: (await site.addProject('B')).id }), 'not_member'],
      [make.inspection({ baseRevision: 'a'.repeat(64) }), 'predecessor_missing'],
      [make.diary('Not a worker’s job'), 'supervisor_only'],
      [make.inspection(), undefined],
    ];
    const results = await worker.api.send(
      worker.token,
      'record',
      items.map(([body]) => body),
    );
    expect(results.map(({ code }) => code)).toEqual(items.map(([, code]) => code));
    expect((await worker.pull()).records).toMatchObject([{ reference: 1 }]);
  });

  test('a list that is too long is refused whole', async () => {
    const list = Array.from({ length: limits.listItems + 1 }, () => make.punch());
    expect(await codeOf(worker.api.send(worker.token, 'clockEvent', list))).toBe('list_too_long');
  });

  test('a refused write is judged afresh', async () => {
    const punch = make.punch();
    await site.admin.setModules(['forms']);
    expect(await worker.send('clockEvent', punch)).toMatchObject({
      status: 403,
      code: 'module_off',
    });
    await site.admin.setModules(['clock']);
    expect(await worker.send('clockEvent', punch)).toMatchObject({ status: 200 });
  });

  test('an id cannot be used for something else, or by someone else', async () => {
    const [record, defect, punch] = [make.inspection(), make.defect(), make.punch()];
    await worker.send('record', record);
    await worker.send('defect', defect);
    await worker.send('clockEvent', punch);
    expect((await supervisor.send('record', record)).code).toBe('not_author');
    expect((await supervisor.send('defect', defect)).code).toBe('id_taken');
    expect((await worker.send('clockEvent', { ...punch, type: 'out' })).code).toBe('id_taken');
  });

  test('a review needs the role, the grant and the current revision', async () => {
    const sent = await worker.send('record', make.inspection());
    const ungranted = await signIn(site, await site.addPerson('Owen Rees', 'supervisor'));
    const codeFor = async (caller, seen = sent) =>
      (await caller.send('review', make.review(seen, 'approved'))).code;
    expect(await codeFor(worker)).toBe('supervisor_only');
    expect(await codeFor(ungranted)).toBe('grant_missing');
    expect(await codeFor(supervisor, { ...sent, id: randomUUID() })).toBe('predecessor_missing');
    expect(await codeFor(supervisor, { ...sent, revision: 'a'.repeat(64) })).toBe(
      'predecessor_missing',
    );
    expect(await codeFor(supervisor)).toBeUndefined();
    expect(await codeFor(supervisor)).toBe('review_stale');
  });

  test('a late retry cannot undo a Return', async () => {
    const body = make.inspection();
    const sent = await worker.send('record', body);
    await supervisor.send('review', make.review(sent, 'returned'));
    expect(await worker.send('record', body)).toEqual(sent);
    expect(await pulledRecord(worker)).toMatchObject({ status: 'returned', reviewComment: 'Seen' });
  });

  test('approved wins, and only the author gets the losing copy', async () => {
    const body = make.inspection();
    const sent = await worker.send('record', body);
    await supervisor.send('review', make.review(sent, 'approved'));
    const edit = answering(body, 'no', { baseRevision: sent.revision });
    const lost = await worker.send('record', edit);
    expect(lost).toMatchObject({ status: 409, code: 'record_approved' });
    expect(await worker.send('record', edit)).toEqual(lost);

    const copy = { revision: lost.revision, content: edit };
    expect(await pulledRecord(worker)).toMatchObject({ answers: body.answers, conflicts: [copy] });
    expect((await pulledRecord(supervisor)).conflicts ?? []).toEqual([]);
    const fetchAs = ({ api, token }) => api.recordCopy(token, body.id, lost.revision);
    expect(await fetchAs(worker)).toMatchObject(copy);
    expect(await codeOf(fetchAs(supervisor))).toBe('not_author');
  });

  test('the edit that was really made later wins, whatever a phone’s clock says', async () => {
    const body = make.inspection();
    const { revision: baseRevision } = await worker.send('record', body);
    const yearAhead = await signIn(site, site.worker);
    yearAhead.hardware.clockErrorMs = 365 * DAY;
    const updatedAt = new Date(site.clock.now() + 365 * DAY).toISOString();
    const earlier = answering(body, 'no', { baseRevision, updatedAt });
    await site.clock.advance(MINUTE);
    await worker.send(
      'record',
      answering(body, 'na', { baseRevision, updatedAt: site.clock.iso() }),
    );

    expect((await yearAhead.send('record', earlier)).code).toBe('record_changed');
    expect((await pulledRecord(worker)).answers).toEqual({ secure: 'na' });
  });

  test('a second diary for a day becomes a revision of the first, under either id', async () => {
    const first = make.diary('Morning');
    await supervisor.send('record', first);
    await site.clock.advance(MINUTE);
    const photo = supervisor.newPhoto();
    const second = make.diary('Evening', { media: [photo] });
    second.answers.photos = [photo.id];
    const sent = await supervisor.send('record', second);
    await supervisor.upload(photo, second.id);
    await supervisor.send('review', make.review(sent, 'approved'));

    expect((await supervisor.pull()).records).toMatchObject([
      {
        id: first.id,
        reference: sent.reference,
        aliases: [second.id],
        status: 'approved',
        answers: second.answers,
        conflicts: [{ content: first }],
      },
    ]);
  });

  test('a defect moves only by the right hands, and a stale step cannot undo a reopen', async () => {
    const defect = make.defect({ assigneeId: site.worker.id });
    const steps = [
      [supervisor, 'start', 'not_assignee'],
      [worker, 'resolve', 'defect_changed'],
      [worker, 'start'],
      [worker, 'resolve'],
      [worker, 'close', 'supervisor_only'],
      [worker, 'start', 'predecessor_missing', 1],
      [supervisor, 'reopen'],
      [worker, 'start', 'defect_changed'],
    ];
    await worker.send('defect', defect);
    for (const [caller, action, code, reopenCount = 0] of steps) {
      const result = await caller.send('defectEvent', make.step(defect, action, { reopenCount }));
      expect([action, result.code]).toEqual([action, code]);
    }
    const [{ status, reopenCount, events }] = (await worker.pull()).defects;
    expect([status, reopenCount]).toEqual(['open', 1]);
    expect(events.map(({ applied }) => applied)).toEqual([false, true, true, true, false]);
  });

  test('every clock event is kept, with its own time, the clock’s error and the fence', async () => {
    worker.hardware.clockErrorMs = -DAY;
    const at = new Date(site.clock.now() - DAY).toISOString();
    await worker.send('clockEvent', make.punch({ at, sequence: 1, ...ON_SITE }));
    await worker.send(
      'clockEvent',
      make.punch({ at, sequence: 2, ...ON_SITE, lat: ON_SITE.lat + 0.009 }),
    );
    await worker.send('clockEvent', make.punch({ at, sequence: 3 }));
    const events = (await worker.pull()).clockEvents.sort((a, b) => a.sequence - b.sequence);
    expect(events).toMatchObject([
      { at, receivedAt: site.clock.iso(), clockErrorMs: -DAY, outsideFence: false, distanceM: 0 },
      { outsideFence: true, distanceM: expect.closeTo(1000, -1) },
      { outsideFence: false, distanceM: null },
    ]);
  });

  test('a file follows its write, comes only from its author, and is only those bytes', async () => {
    const [photo, other] = [worker.newPhoto(), worker.newPhoto()];
    const body = make.inspection(withPhoto(photo));
    expect(await codeOf(worker.upload(photo, body.id))).toBe('predecessor_missing');
    expect((await worker.send('record', body)).missingMedia).toEqual([photo.id]);

    supervisor.hardware.disk.files.set(photo.id, worker.hardware.disk.files.get(photo.id));
    expect(await codeOf(supervisor.upload(photo, body.id))).toBe('not_author');
    expect(await codeOf(worker.upload(photo, body.id, other.id))).toBe('file_mismatch');
    expect(await codeOf(worker.upload(photo, body.id, 'gone'))).toBe('file_missing');
    expect(await codeOf(supervisor.download('media', photo.id))).toBe('not_uploaded');

    expect(await worker.upload(photo, body.id)).toEqual(await worker.upload(photo, body.id));
    expect((await worker.send('record', body)).missingMedia).toEqual([]);
    expect(await supervisor.download('media', photo.id)).toBe(photo.sha256);

    await site.admin.removeMember({ projectId: site.projectId, userId: site.supervisor.id });
    expect(await codeOf(supervisor.download('media', photo.id))).toBe('unexpected_reply');
  });
});
