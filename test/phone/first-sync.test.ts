import { expect, test } from 'vitest';
import { inspect } from '../support/capture';
import { addHistory } from '../support/history';
import { drainPromises, HOUR, MINUTE, SECOND } from '../support/manual-clock';
import { createPhone } from '../support/phone';
import { openSite } from '../support/site';

async function signInWith(records, ...rules) {
  const site = await openSite();
  await addHistory(site, records);
  const phone = createPhone(site, 'android');
  for (const rule of rules) phone.link.tell(...rule);
  await phone.launch();
  await phone.session.signIn(site.worker.email, site.worker.password);
  await drainPromises();
  const lastSync = () => phone.app.cache.position.getState().syncedAt[site.projectId];
  return { site, phone, lastSync };
}

test('10,000 records, killed after each page, resume with no claim that is not earned', async () => {
  const { site, phone, lastSync } = await signInWith(10_000, [{ delayMs: SECOND }, { on: 'pull' }]);
  expect(phone.app.cache.setup.getState().projects).toBeNull();

  for (let page = 1; page < 10; page++) {
    await site.clock.advance(SECOND);
    expect(phone.app.cache.setup.getState().projects).toHaveLength(1);
    expect(await phone.app.cache.templates.all()).toHaveLength(1);
    expect(await phone.rows(site.projectId)).toHaveLength(page * 1000);
    expect(phone.status.historyProgress).not.toBeNull();
    expect(lastSync()).toBeUndefined();
    await phone.start();
  }
  await site.clock.advance(SECOND);
  expect(await phone.rows(site.projectId)).toHaveLength(10_000);
  expect([lastSync(), phone.status.historyProgress]).toEqual([site.clock.iso(), null]);
});

test('work captured while history loads does not wait for it', async () => {
  const { site, phone, lastSync } = await signInWith(4000, [{ delayMs: SECOND }, { on: 'pull' }]);
  await site.clock.advance(SECOND);
  const id = await inspect(phone);
  await site.clock.advance(SECOND);
  expect([site.tables.records.has(id), lastSync()]).toEqual([true, undefined]);
});

test('the latest of the open project comes ahead of its older history', async () => {
  const { site, phone, lastSync } = await signInWith(5000, [{ delayMs: SECOND }, { on: 'pull' }]);
  await site.clock.advance(SECOND);
  phone.app.currentProject.choose(site.projectId);
  await site.clock.advance(2 * SECOND);
  const [newest] = await phone.rows(site.projectId);
  expect([newest.reference, lastSync()]).toEqual([5000, undefined]);

  await site.clock.advance(10 * SECOND);
  expect(await phone.rows(site.projectId)).toHaveLength(5000);
  expect(phone.link.callsTo('pull')).toHaveLength(6);
});

test('a page is halved until it fits in 20 s', async () => {
  const { site, phone } = await signInWith(
    1000,
    [{ delayMs: 25 * SECOND }, { on: 'pull', when: ({ args }) => args[1].limit > 250 }],
    [{ delayMs: 13 * SECOND }, { on: 'pull' }],
  );
  await site.clock.advance(100 * SECOND);
  expect(phone.link.callsTo('pull').map(({ args }) => args[1].limit)).toEqual([
    1000, 500, 250, 250, 250, 250,
  ]);
  expect(await phone.rows(site.projectId)).toHaveLength(1000);
});

test('pages grow again after a bad spell', async () => {
  const { site, phone, lastSync } = await signInWith(1000, [{ answer: 500 }, { on: 'pull' }]);
  await site.clock.advance(2 * HOUR);
  phone.link.heal();
  phone.link.calls.length = 0;
  await site.clock.advance(10 * MINUTE);
  expect(lastSync()).toBeDefined();
  expect(phone.link.callsTo('pull').length).toBeLessThan(40);
});

test('a record is in the list once at every moment, from its first save until it is synced', async () => {
  const { site, phone } = await signInWith(0);
  await phone.rows(site.projectId);
  const counts = [];
  phone.app.listOf(site.projectId).subscribe(({ local, cached }) => {
    counts.push(new Set([...local, ...cached].map(({ id }) => id)).size);
  });
  phone.link.tell({ delayMs: SECOND });
  await inspect(phone, { photos: 1 });
  await site.clock.advance(MINUTE);
  expect(new Set(counts)).toEqual(new Set([1]));
  expect(await phone.rows(site.projectId)).toMatchObject([{ syncState: 'synced', reference: 1 }]);
});

test('20,000 assets are written about once, and a later change rewrites few of them', async () => {
  const { site, phone } = await signInWith(0);
  const { projectId, admin } = site;
  async function bytesOfSync() {
    const before = phone.disk.usage.bytesWritten;
    await phone.launch();
    return phone.disk.usage.bytesWritten - before;
  }
  const assets = [];
  for (let tag = 0; tag < 20_000; tag++)
    assets.push(await admin.addAsset({ projectId, tag: `${tag}`, name: 'Prop', type: 'Prop' }));
  const size = JSON.stringify(assets).length;
  expect(await bytesOfSync()).toBeLessThan(1.2 * size);

  const elsewhere = (await site.addProject('B')).id;
  for (const [index, to] of [
    [7, elsewhere],
    [9000, elsewhere],
    [9000, projectId],
  ])
    await admin.moveAsset(assets[index].id, to);
  expect(await bytesOfSync()).toBeLessThan(size / 20);
  expect(await phone.app.cache.project(projectId).assets.all()).toHaveLength(19_999);
});
