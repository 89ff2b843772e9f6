import { expect, test } from 'vitest';
import { filterRows } from '~/services/records/filters';
import { projectOf, raiseDefect, startInspection, submit } from '../support/capture';
import { openSite } from '../support/site';

test('a Return comment survives a kill, and the next user does not see it', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.supervisor);
  await Promise.all(['W', 'Wh', 'Who?'].map((text) => phone.app.returnComments.set('one', text)));
  await phone.launch();
  expect(phone.app.returnComments.state.getState()).toEqual({ one: 'Who?' });

  await phone.session.signOut();
  await phone.signIn(site.worker);
  expect(phone.app.returnComments.state.getState()).toEqual({});
});

test('the search finds item notes, the end of a long answer and a defect’s description', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker);
  const { id } = projectOf(phone);
  await phone.setOnline(false);
  const draft = await startInspection(phone, { notes: `${'All in order. '.repeat(20)}Asbestos` });
  draft.value.remarks = { secure: { note: 'Coupler cracked' } };
  await submit(phone, draft);
  const defectId = await raiseDefect(phone, { description: 'Weeping hose' });

  async function find(search) {
    await phone.rows(id);
    const viewpoint = { userId: '', today: '', assets: [], kindName: () => '' };
    return filterRows(phone.app.listOf(id).getState(), { search }, viewpoint).map((row) => row.id);
  }
  for (const online of [false, true]) {
    await phone.setOnline(online);
    expect(await find('coupler')).toEqual([draft.subject.id]);
    expect(await find('asbestos')).toEqual([draft.subject.id]);
    expect(await find('hose')).toEqual([defectId]);
  }
});

test('a photo is recovered though another field’s photos finished behind its camera', async () => {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker, 'android');
  const draft = await startInspection(phone);
  const { photos } = phone.app;
  phone.hardware.camera = 'staysOpen';
  await photos.add({
    draft,
    source: 'gallery',
    fieldKey: 'photos',
    room: 1,
    async onPhoto() {
      void photos.add({ draft, source: 'camera', fieldKey: 'secure', asRemark: true, room: 1 });
      await phone.settle();
    },
  });
  phone.hardware.pendingPhotos = 1;
  await phone.launch();

  const { remarks } = phone.app.drafts.find('record', draft.subject.id).value;
  expect(remarks.secure.photos).toHaveLength(1);
});
