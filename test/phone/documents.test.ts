import { describe, expect, test } from 'vitest';
import { copyOf, offlineStateOf } from '~/services/documents/shelf';
import { codeOf } from '../support/code-of';
import { atEachWrite } from '../support/each-write';
import { MINUTE } from '../support/manual-clock';
import { openSite } from '../support/site';

const pdf = (text) => ({ mime: 'application/pdf', content: [Buffer.from(text)] });

async function withSavedPlan() {
  const site = await openSite();
  const { admin, projectId } = site;
  const add = async (folder, text) =>
    (await admin.addDocument({ projectId, folder, name: `${text}.pdf`, ...pdf(text) })).id;
  const id = await add('Drawings', 'Rev A');
  const phone = await site.phoneOf(site.worker);

  const listed = async (wanted) =>
    (await phone.app.cache.project(projectId).documents.all()).find((each) => each.id === wanted);
  const files = () =>
    [...phone.disk.files]
      .filter(([name]) => name.includes('/documents/'))
      .map(([, bytes]) => `${bytes}`);
  /** Its offline mark, what opens with no signal, and why its last download failed. */
  async function shown(wanted = id) {
    const { shelf, failures } = phone.app.documents.state.getState();
    const text = phone.disk.files.get(copyOf(shelf, { id: wanted })?.file)?.toString();
    return [offlineStateOf(shelf, await listed(wanted)), text, failures[wanted]].filter(Boolean);
  }

  await phone.app.documents.saveOffline(await listed(id));
  await phone.settle();
  return { site, admin, projectId, phone, id, add, listed, files, shown };
}

describe('a document saved for offline use', () => {
  test('opens in airplane mode after a restart', async () => {
    const { phone, id, listed, shown } = await withSavedPlan();
    await phone.setOnline(false);
    await phone.launch();
    expect(await shown()).toEqual(['saved', 'Rev A']);
    expect(await codeOf(phone.app.documents.fetch(await listed(id)))).toBeNull();
  });

  test('shows as superseded until its new revision is verified', async () => {
    const { site, admin, phone, id, files, shown } = await withSavedPlan();
    await admin.reviseDocument(id, pdf('Rev B'));
    const stored = site.tables.documents.get(id);
    stored.content = Buffer.from('Rev ?');
    await phone.sync();
    expect(await shown()).toEqual(['superseded', 'Rev A', 'download_damaged']);

    stored.content = Buffer.from('Rev B');
    await site.clock.advance(MINUTE);
    expect([await shown(), files()]).toEqual([['saved', 'Rev B'], ['Rev B']]);
  });

  test.each(['before', 'during'])(
    'keeps its old copy when space runs out %s an update',
    async (when) => {
      const { admin, phone, id, files, shown } = await withSavedPlan();
      await admin.reviseDocument(id, pdf('Rev B'.repeat(10_000)));
      const fillUp = () => (phone.disk.freeBytes = 20_000);
      if (when === 'before') fillUp();
      else phone.link.tell({ meanwhile: fillUp }, { on: 'download' });
      await phone.sync();
      expect([await shown(), files()]).toEqual([['superseded', 'Rev A', 'no_space'], ['Rev A']]);
    },
  );

  test('has one whole revision after a kill at each write of an update', () =>
    atEachWrite(async (nth) => {
      const { admin, phone, id, files, shown } = await withSavedPlan();
      await admin.reviseDocument(id, pdf('Rev B'));
      const killed = await phone.killDuring(nth, phone.sync);
      phone.link.up = false;
      await phone.launch();
      expect((await shown())[1]).toMatch(/^Rev [AB]$/);

      await phone.setOnline(true);
      expect([await shown(), files()]).toEqual([['saved', 'Rev B'], ['Rev B']]);
      return killed;
    }));

  test.each([
    ['it is withdrawn', ({ admin, id }) => admin.withdrawDocument(id)],
    ['documents are turned off', ({ admin }) => admin.setModules(['forms'])],
    [
      'the user leaves the project',
      ({ admin, projectId, site }) => admin.removeMember({ projectId, userId: site.worker.id }),
    ],
    [
      'the account is disabled',
      ({ admin, site }) => admin.updatePerson(site.worker.id, { active: false }),
    ],
  ])('leaves the phone when %s', async (_, change) => {
    const plan = await withSavedPlan();
    await change(plan);
    await plan.phone.sync();
    expect(plan.files()).toEqual([]);
  });

  test('is not fetched again when its project reloads', async () => {
    const { site, admin, phone, shown } = await withSavedPlan();
    await admin.updatePerson(site.worker.id, { role: 'supervisor' });
    await phone.sync();
    expect([await shown(), phone.link.callsTo('download').length]).toEqual([['saved', 'Rev A'], 1]);
  });
});

test('a saved folder brings all that is added below it, until a file is taken out', async () => {
  const { phone, projectId, add, listed, files, shown } = await withSavedPlan();
  await phone.app.documents.saveOffline({ projectId, folder: 'RAMS' });
  const lifting = await add('RAMS', 'Lifting');
  const piling = await add('RAMS/Groundworks', 'Piling');
  await add('RAMS archive', 'Old');
  await phone.sync();
  expect(files().sort()).toEqual(['Lifting', 'Piling', 'Rev A']);

  await phone.app.documents.removeOffline(await listed(lifting));
  await phone.sync();
  expect([await shown(lifting), await shown(piling)]).toEqual([['none'], ['saved', 'Piling']]);
  await phone.app.documents.removeOffline({ projectId, folder: 'RAMS' });
  expect(files()).toEqual(['Rev A']);
});

test('of documents that were only opened, the last ten stay', async () => {
  const { phone, add, listed, files } = await withSavedPlan();
  const names = Array.from({ length: 12 }, (_, index) => `Sheet ${index}`);
  for (const name of names) {
    const id = await add('', name);
    await phone.sync();
    await phone.app.documents.fetch(await listed(id));
  }
  await phone.sync();
  expect(files()).toEqual(['Rev A', ...names.slice(2)]);
});

test('a download that is cancelled at once leaves no file and no error', async () => {
  const { phone, add, listed, shown } = await withSavedPlan();
  const id = await add('', 'Large');
  await phone.sync();
  const fetching = codeOf(phone.app.documents.fetch(await listed(id)));
  phone.app.documents.cancel(id);
  await fetching;
  expect(await shown(id)).toEqual(['none']);
});
