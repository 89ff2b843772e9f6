import { describe, expect, test } from 'vitest';
import { readServerAddress } from '~/services/session/server-address';
import { inspect, punch, startInspection } from '../support/capture';
import { codeOf } from '../support/code-of';
import { atEachWrite } from '../support/each-write';
import { DAY, drainPromises, HOUR, MINUTE, SECOND } from '../support/manual-clock';
import { createPhone } from '../support/phone';
import { openSite } from '../support/site';

async function signedOutOffline() {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker);
  await phone.session.signOut();
  await phone.setOnline(false);
  await phone.launch();
  const guess = () => codeOf(phone.signIn({ ...site.worker, password: 'a guess' }));
  return { site, phone, guess };
}

describe('with no signal', () => {
  test('someone who has signed in here before can again, and their work follows', async () => {
    const { site, phone, guess } = await signedOutOffline();
    expect(await codeOf(phone.signIn(site.supervisor))).toBe('first_sign_in_offline');
    expect(await guess()).toBe('wrong_credentials');
    await phone.signIn({ ...site.worker, email: ` ${site.worker.email.toUpperCase()}` });
    await inspect(phone);

    const stored = [...phone.disk.rows.values(), ...phone.disk.secrets.values()].join();
    expect(stored).not.toContain(site.worker.password);
    await phone.setOnline(true);
    expect(site.tables.records.size).toBe(1);
  });

  test('a sign-in that fails at any write leaves nothing behind to remove the next one’s photos', () =>
    atEachWrite(async (nth) => {
      const { site, phone } = await signedOutOffline();
      phone.disk.plan(nth, () => {
        throw new Error('No space left on device');
      });
      await codeOf(phone.signIn(site.worker));
      if (phone.disk.cancelPlan()) return false;

      await phone.signIn(site.worker);
      await inspect(phone, { photos: 1 });
      await site.clock.advance(MINUTE);
      await phone.setOnline(true);
      expect([phone.counts.unsynced, site.tables.records.size]).toEqual([0, 1]);
      return true;
    }));

  test('five wrong passwords lock sign-in for a minute, then two, across launches', async () => {
    const { site, phone, guess } = await signedOutOffline();
    for (let count = 0; count < 4; count++) await guess();
    for (const lockMs of [MINUTE, 2 * MINUTE]) {
      expect(await guess()).toBe('wrong_credentials');
      await phone.launch();
      await site.clock.advance(lockMs - SECOND);
      expect(await codeOf(phone.signIn(site.worker))).toBe('too_many_attempts');
      await site.clock.advance(SECOND);
    }
    expect(await codeOf(phone.signIn(site.worker))).toBeNull();
  });

  test('a password that was changed meanwhile stops working once the server says so', async () => {
    const { site, phone } = await signedOutOffline();
    await site.admin.updatePerson(site.worker.id, { password: 'the new one' });
    await phone.signIn(site.worker);
    await inspect(phone);
    await phone.setOnline(true);
    await site.clock.advance(HOUR);
    expect([phone.status.trouble, phone.counts.pending]).toEqual(['signed_out', 1]);

    await phone.session.signOut();
    await phone.setOnline(false);
    expect(await codeOf(phone.signIn(site.worker))).toBe('first_sign_in_offline');
  });
});

test('an expired access token is renewed once, however many calls find out together', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker);
  phone.link.tell({ answer: 401 }, { on: 'upload', times: 3 });
  phone.link.tell({ delayMs: SECOND }, { on: 'refresh' });
  await inspect(phone, { photos: 3 });
  await site.clock.advance(SECOND);
  expect([phone.counts.unsynced, phone.link.callsTo('refresh').length]).toEqual([0, 1]);
});

test('past both tokens’ lives, capture works, and the password sends the intact queue', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker);
  await phone.setOnline(false);
  await inspect(phone, { photos: 1 });
  phone.kill();
  await site.clock.advance(100 * DAY);
  await phone.launch();
  await punch(phone, 'in');
  await phone.setOnline(true);
  await inspect(phone);
  await phone.settle();
  expect([phone.phase, phone.status.trouble, phone.counts.pending]).toEqual([
    'signedIn',
    'signed_out',
    3,
  ]);

  expect(await codeOf(phone.session.confirmPassword('a guess'))).toBe('wrong_credentials');
  await phone.session.confirmPassword(site.worker.password);
  await phone.settle();
  expect([phone.status.trouble, site.tables.writes.size]).toEqual([null, 3]);
});

test('an address that has passed to a new account never sends the old one’s work', async () => {
  const { site, phone } = await signedOutOffline();
  await phone.signIn(site.worker);
  await inspect(phone);
  const { id, ...login } = site.worker;
  await site.admin.updatePerson(id, { email: 'left@site.example' });
  await site.admin.addPerson({ ...login, role: 'worker' });
  await phone.setOnline(true);

  expect(await codeOf(phone.session.confirmPassword(login.password))).toBe('wrong_credentials');
  expect([site.tables.writes.size, phone.counts.pending]).toEqual([0, 1]);
});

describe('a request that is still in flight at sign-out', () => {
  async function signOutDuringSend() {
    const site = await openSite();
    const phone = await site.phoneOf(site.worker);
    phone.link.tell({ delayMs: 10 * SECOND }, { on: 'send', times: 1 });
    const id = await inspect(phone, { photos: 1 });
    await punch(phone, 'in');
    await drainPromises();
    // The sign-out itself gets no signal, so the request's token is still good.
    phone.link.tell({ drop: 'before' }, { on: 'logout' });
    await phone.session.signOut();
    return { site, phone, id };
  }

  test('is its author’s, and nothing follows it while another person has the phone', async () => {
    const { site, phone, id } = await signOutDuringSend();
    await phone.signIn(site.supervisor);
    await site.clock.advance(HOUR);
    expect(site.tables.records.get(id).authorId).toBe(site.worker.id);
    expect([site.tables.writes.size, phone.link.callsTo('upload')]).toEqual([1, []]);
    expect(phone.app.outbox.items().size).toBe(0);

    await phone.session.signOut();
    await phone.signIn(site.worker);
    expect([site.tables.writes.size, phone.counts.unsynced]).toEqual([2, 0]);
  });

  test('overwrites nothing once its author is back', async () => {
    const { site, phone } = await signOutDuringSend();
    await phone.signIn(site.worker);
    await phone.app.drafts.save(await startInspection(phone));
    await site.clock.advance(20 * SECOND);
    await phone.setOnline(false);
    await phone.launch();
    expect(phone.counts).toMatchObject({ drafts: 1, unsynced: 1 });
  });
});

test('what iOS keeps in the keychain after an uninstall signs nobody in', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker);
  await phone.setOnline(false);
  phone.disk.deleteDatabase();
  await phone.launch();
  expect(phone.phase).toBe('signedOut');
  expect(await codeOf(phone.signIn(site.worker))).toBe('first_sign_in_offline');
});

test('a build for another server sends it no token and no work', async () => {
  const site = await openSite();
  const build = { ...site };
  const phone = createPhone(build);
  await phone.launch();
  await phone.signIn(site.worker);
  await phone.setOnline(false);
  await inspect(phone);
  build.url = 'https://other.example';
  await phone.launch();
  expect(phone.phase).toBe('signedOut');

  await phone.setOnline(true);
  await phone.signIn(site.worker);
  expect(site.tables.writes.size).toBe(0);
});

test.each([
  [' site.example/ ', 'https://site.example'],
  ['HTTPS://Site.Example:443/toeboard//?x=1', 'https://site.example/toeboard'],
  ['site.example:8443', 'https://site.example:8443'],
])('the address %j is stored as %s', (typed, stored) => {
  expect(readServerAddress(typed, false)).toBe(stored);
});

test.each([
  ['http://site.example', 'insecure_address'],
  ['ftp://site.example', 'bad_address'],
  ['me@site.example', 'bad_address'],
  ['', 'bad_address'],
])('the address %j is refused as %s', (typed, code) => {
  expect(() => readServerAddress(typed, false)).toThrow(code);
});
