import { afterAll, expect, test } from 'vitest';
import { startServer } from '../../server/test/harness';
import { allAnonymised, placesHolding } from '../../server/test/privacy/support';
import {
  bytesOn,
  edited,
  inspect,
  mend,
  punch,
  recordOn,
  review,
  SCRAWL,
  startRecord,
  submit,
  syncInTurn,
} from '../support/capture';
import { manualClock } from '../support/manual-clock';
import { addOrganisation } from '../support/real-server';
import { openSite } from '../support/site';

const server = await startServer({ listen: true, time: manualClock() });
afterAll(server.close);

test('phones forget an anonymised person, and what they resend after a restore is cleaned again', async () => {
  const site = await openSite(await addOrganisation(server.services, server.url));
  const { admin, worker } = site;
  await admin.publishTemplate({ kind: 'briefing', title: 'Dust', content: 'Mask on.', fields: [] });
  const leaver = await site.phoneOf(worker);
  const supervisor = await site.phoneOf(site.supervisor);
  const colleague = await site.phoneOf(await site.addPerson('Priya Shah', 'supervisor'));
  await punch(leaver, 'in');
  await inspect(leaver);
  await leaver.sync();
  const restore = await site.backUp();

  const signature = await supervisor.app.media.keepSignature(SCRAWL);
  const signed = { signatureMediaId: signature.id, signedAt: site.clock.iso() };
  const attendees = [{ userId: worker.id, name: worker.name, ...signed }];
  const draft = await startRecord(supervisor, 'briefing');
  const id = await submit(supervisor, edited(draft, { attendees, media: [signature] }));
  await syncInTurn(supervisor, colleague);
  const ink = await bytesOn(colleague, signature);

  async function heldByColleague() {
    const collections = Object.values(colleague.app.cache.project(site.projectId));
    const cached = JSON.stringify(await Promise.all(collections.map((each) => each.all())));
    const files = [...colleague.disk.files.values()];
    return [
      cached.includes(worker.name),
      cached.includes('"lat"'),
      files.some((bytes) => ink.equals(bytes)),
    ];
  }
  async function anonymise() {
    await admin.disablePerson(worker.id);
    await admin.anonymisePerson(worker);
    await allAnonymised(server);
    await syncInTurn(supervisor, colleague, leaver);
  }

  expect(await heldByColleague()).toEqual([true, true, true]);
  await anonymise();
  expect(await heldByColleague()).toEqual([false, false, false]);
  expect(leaver.app.cache.setup.getState().blocked).toBe(true);

  await review(supervisor, id, 'returned', 'Check the date');
  await supervisor.sync();
  await mend(supervisor, id, {});
  await supervisor.sync();
  await restore();
  await anonymise();
  expect(await recordOn(supervisor, id)).toMatchObject({
    status: 'submitted',
    syncState: 'synced',
  });
  expect((await recordOn(colleague, id)).history).toHaveLength(3);
  expect(await placesHolding(server, [worker.name, worker.email, ink])).toEqual([]);
});
