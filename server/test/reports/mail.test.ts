import { beforeEach, describe, expect, test } from 'vitest';
import { backUp } from '../../../test/support/backup';
import { queueDigests } from '../../src/notices/digest';
import { newEmail, pluck } from '../admin/support';
import { serverForFile, times } from '../support';
import { siteOffice } from './support';

let now = '2027-06-09T15:00Z';
const server = await serverForFile({ time: { now: () => Date.parse(now) } });
const { pool, setUp, app } = server;

const QUEUED = `select id from graphile_worker.jobs where task_identifier ~ '^(notice|digest)_mail'`;
const queued = async () => (await pool.query(QUEUED)).rowCount;

/** Lets the queue empty, and gives what was sent since the last call. */
async function sent() {
  await expect.poll(queued, { timeout: 30_000, interval: 20 }).toBe(0);
  return server.mail.messages.splice(0);
}

/** Sends nothing until `meanwhile` is over. */
async function withMailHeld(meanwhile) {
  await pool.query(`
    create function hold() returns trigger language plpgsql as $$ begin new.run_at = 'infinity'; return new; end $$;
    create trigger hold before insert on graphile_worker._private_jobs for each row execute function hold()`);
  await meanwhile();
  await pool.query(`drop function hold cascade;
    select graphile_worker.reschedule_jobs(array(${QUEUED}), run_at := now())`);
}

let site, wendy, sam;
beforeEach(async () => {
  now = '2027-06-09T15:00Z';
  site = await siteOffice(server);
  ({ wendy, sam } = site);
});

const addressed = async () => (await sent()).map(({ to, subject }) => [...to, subject]);
const critical = (more = {}) => site.defect({ severity: 'critical', ...more });

describe('mail about a write', () => {
  test('a critical defect reaches the project’s other supervisors, once', async () => {
    const [sue, gone, off] = await Promise.all(
      ['Sue', 'Gone', 'Off'].map((name) => site.hire(name, 'supervisor')),
    );
    await site.leave(gone);
    await setUp.disablePerson(site.by, off.id);
    await site.join(
      await setUp.addPerson(site.by, { name: 'Invited', email: newEmail(), role: 'supervisor' }),
    );
    const defect = critical({ assigneeId: sue.id });
    await Promise.all(times(3, () => sam.writeAll('defect', [defect, defect])));
    expect(await addressed()).toEqual([[sue.email, 'Critical defect at Mill Street: Loose board']]);
    await sam.write('defect', defect);
    expect(await sent()).toEqual([]);
  });

  test('an assignee and a returned record’s author are told', async () => {
    const defect = await sam.write('defect', site.defect());
    await sam.write('defectEvent', site.step(defect, 'assign', { assigneeId: wendy.id }));
    await sam.write(
      'defectEvent',
      site.step(defect, 'assign', { assigneeId: wendy.id, dueDate: '2027-06-11' }),
    );
    expect(await addressed()).toEqual([
      [wendy.email, 'Assigned to you at Mill Street: Loose board'],
    ]);

    const record = await wendy.write('record', site.inspection());
    await sam.writeAll(
      'review',
      times(2, () => site.review(record, 'returned', 'Add a photo')),
    );
    const [mail, ...more] = await sent();
    expect(more).toEqual([]);
    expect(mail).toMatchObject({
      to: [wendy.email],
      subject: 'Returned to you at Mill Street: Trench',
    });
    expect(mail.text).toContain('> Add a photo');
    expect(mail.text).not.toContain('/console/');
  });

  test('ordinary writes, one’s own doing and a commit that fails queue nothing', async () => {
    await withMailHeld(async () => {
      const [hers, his] = [
        await wendy.write('record', site.inspection()),
        await sam.write('record', site.diary()),
      ];
      await sam.writeAll('review', [site.review(hers), site.review(his, 'returned', 'Wrong day')]);
      await sam.write('defect', critical({ assigneeId: sam.id }));
      await wendy.write('defect', site.defect());
      await pool.query(`create constraint trigger fail after insert on defects deferrable initially deferred
        for each row execute function refuse_change()`);
      app.log.level = 'silent';
      expect((await wendy.write('defect', critical())).code).toBe('internal');
      app.log.level = 'error';
      await pool.query('drop trigger fail on defects');
      expect(await queued()).toBe(0);
    });
  });

  test('a mail is dropped if its reader loses access, or its news goes stale, while it waits', async () => {
    const ned = await site.hire('Ned');
    await withMailHeld(async () => {
      await sam.write('defect', site.defect({ assigneeId: ned.id }));
      const defect = await sam.write('defect', site.defect({ assigneeId: wendy.id }));
      await sam.write('defectEvent', site.step(defect, 'assign', { assigneeId: sam.id }));
      await site.leave(ned);
      expect(await queued()).toBe(2);
    });
    expect(await sent()).toEqual([]);
  });

  test('a write that is resent after a restore is not announced again', async () => {
    const restore = await backUp(pool);
    const defect = critical();
    const { voucher } = await wendy.write('defect', defect);
    expect(await sent()).toHaveLength(1);
    await restore();
    expect(await wendy.defect(defect.id)).toBeUndefined();
    await wendy.write('defect', { ...defect, voucher });
    expect(await wendy.defect(defect.id)).toBeDefined();
    expect(await sent()).toEqual([]);
  });

  test('users’ text stays text', async () => {
    const title = '<img src=x> Żuraw\r\nBcc: someone@else.example';
    await wendy.write(
      'defect',
      critical({ title, locationNote: '<a href="//else.example">here</a>' }),
    );
    const [mail] = await sent();
    expect(mail.to).toEqual([sam.email]);
    expect(mail.headers).not.toHaveProperty('bcc');
    expect(mail.subject).toContain('<img src=x> Żuraw Bcc: someone@else.example');
    expect(mail.html).toContain('&lt;img src=x&gt; Żuraw');
    expect(mail.html).not.toMatch(/<img|href="\/\/else/);
  });
});

describe('turning mail off', () => {
  const submit = (url, payload) =>
    app.inject({
      method: 'POST',
      url,
      payload,
      headers:
        typeof payload === 'string' ? { 'content-type': 'application/x-www-form-urlencoded' } : {},
    });
  const wanted = async () => (await site.desk.call('getMailSettings')).wanted;

  test('opening a link changes nothing, and one click stops only that kind', async () => {
    await wendy.write('defect', critical());
    const [{ headers, links }] = await sent();
    const unsubscribe = headers['list-unsubscribe'].slice(1, -1);
    expect(headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click');
    for (const url of [unsubscribe, links.at(-1)])
      expect((await app.inject(url)).statusCode).toBe(200);
    expect(await wanted()).toHaveLength(4);

    const multipart = new FormData();
    multipart.set('List-Unsubscribe', 'One-Click');
    for (const body of [multipart, 'List-Unsubscribe=One-Click'])
      expect((await submit(unsubscribe, body)).statusCode).toBe(200);
    expect(await wanted()).toEqual(['defectAssigned', 'recordReturned', 'digest']);
    await wendy.writeAll('defect', [critical(), critical({ assigneeId: sam.id })]);
    expect(pluck(await sent(), 'subject')).toEqual(['Assigned to you at Mill Street: Loose board']);
  });

  test('the page and the console share one setting, and a link ends with its address', async () => {
    await wendy.write('defect', critical());
    const link = (await sent())[0].links.at(-1);
    await submit(link, 'digest=on');
    expect(await wanted()).toEqual(['digest']);
    await submit(link, '');
    expect(await wanted()).toEqual([]);
    await site.desk.call('setMailSettings', { body: { wanted: ['recordReturned'] } });
    expect((await app.inject(link)).body.match(/\w+" checked/g)).toEqual([
      'recordReturned" checked',
    ]);

    await setUp.updatePerson(site.by, sam.id, { email: newEmail() });
    expect((await submit(link, '')).body).toContain('This link no longer works');
  });
});

test('the digest comes once, in each project’s morning, when there is something to say', async () => {
  const [sydney, quiet] = [
    await site.addProject({ name: 'Sydney', timeZone: 'Australia/Sydney' }),
    await site.addProject(),
  ];
  for (const { id } of [sydney, quiet]) await site.join(sam, id);
  await site.hire('No grants', 'supervisor');
  await wendy.writeAll(
    'record',
    times(2, () => site.inspection()),
  );
  await sam.write('defect', site.defect({ projectId: sydney.id, dueDate: '2027-06-01' }));
  async function digestsAt(instant) {
    now = instant;
    await Promise.all(times(3, () => queueDigests(server.services)));
    const ours = (await sent()).filter(({ text }) =>
      [site.projectId, sydney.id, quiet.id].some((id) => text.includes(id)),
    );
    return ours.map(({ to, subject }) => [...to, subject]);
  }

  expect(await digestsAt('2027-06-09T15:00Z')).toEqual([]);
  expect(await digestsAt('2027-06-10T04:45Z')).toEqual([]);
  expect(await digestsAt('2027-06-10T05:00Z')).toEqual([
    [sam.email, 'Mill Street this morning: 2 records await review'],
  ]);
  expect(await digestsAt('2027-06-10T05:15Z')).toEqual([]);
  expect(await digestsAt('2027-06-10T20:00Z')).toEqual([
    [sam.email, 'Sydney this morning: 1 defect is overdue'],
  ]);
  expect(await digestsAt('2027-06-11T13:00Z')).toEqual([]);
});
