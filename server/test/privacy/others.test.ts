import { randomUUID } from 'node:crypto';
import { builtInFields, signedContentHash } from '@toeboard/domain';
import { expect, test } from 'vitest';
import { verify } from '../../src/verify/verify';
import { pluck } from '../admin/support';
import { readPack } from '../exports/reading';
import { submit } from '../exports/support';
import { idsOf, serverForFile, times } from '../support';
import { allAnonymised, officeWithZoe, placesHolding, scrawl } from './support';

// What exporting and anonymising one person must leave of everyone else.

const server = await serverForFile();

const stillHeld = (files) =>
  Promise.all(
    files.map(async ({ content }) => (await placesHolding(server, [content])).length > 0),
  );

async function exportedBy({ ada, zoe }, signings: string[], signatures) {
  const reply = await ada.send('exportPerson', { params: zoe, query: { signings } });
  const paths = Object.keys(readPack(reply.rawPayload).files).join();
  return signatures.map(({ id }) => paths.includes(id));
}

const sign = (key: string, label: string, section?: string) => ({
  key,
  label,
  section,
  type: 'signature',
  required: true,
});

test('a signature on their form is theirs only if its question is ticked, then or later', async () => {
  const site = await officeWithZoe(server);
  const { by, ada, sam, zoe, inspection } = site;
  const fields = [sign('a', 'Signature', 'Issuer'), sign('b', 'Signature', 'Holder')];
  const permit = { kind: 'form', title: 'Permit', fields };
  const { id } = await server.setUp.publishTemplate(by, permit);
  await server.setUp.publishTemplate(by, { ...permit, id, fields: [sign('b', 'Witness')] });
  const filledIn = (answers, templateVersion = 1) =>
    inspection({}, { kind: 'form', templateId: id, templateVersion, answers });
  const files = times(5, scrawl);
  const [issuer, holder, witness, ...onSams] = files;
  await submit(zoe, filledIn({ a: issuer.id, b: holder.id }), [issuer, holder]);
  const unlisted = await zoe.write('record', {
    ...filledIn({ b: witness.id }, 2),
    media: undefined,
  });
  await zoe.upload(unlisted.id, witness);
  await submit(sam, filledIn({ a: onSams[0].id, b: onSams[1].id }), onSams);

  const asked = async () => (await ada.call('listSignings', { params: zoe })).questions;
  const questions = await asked();
  expect(questions).toMatchObject([
    { template: 'Permit', section: 'Issuer', label: 'Signature', records: 1 },
    { section: 'Holder' },
    { label: 'Witness' },
  ]);
  expect(await exportedBy(site, [], files)).not.toContain(true);
  expect(await exportedBy(site, [questions[1].id], files)).toEqual([
    false,
    true,
    false,
    false,
    false,
  ]);
  await site.anonymise(zoe, [questions[1].id]);
  expect(await stillHeld(files)).toEqual([true, false, true, true, true]);

  const { cursor } = await sam.pull();
  await ada.call('anonymisePerson', { params: zoe, body: { signings: idsOf(await asked()) } });
  await allAnonymised(server);
  expect(await stillHeld(files)).toEqual([false, false, false, true, true]);
  expect(pluck((await sam.pull({ since: cursor })).records, 'media').flat()).toMatchObject(
    Array(3).fill({ erased: true }),
  );
  expect(await asked()).toEqual([]);
  await verify(server.services);
});

test('a visitor or a client with their name is someone else, unless that record is ticked', async () => {
  const site = await officeWithZoe(server);
  const { ada, sam, zoe, briefing, daywork } = site;
  const files = times(4, scrawl);
  const [beforeJoining, namesake, sams, client] = files;
  const first = await submit(sam, briefing([{ name: zoe.name }, beforeJoining]), [beforeJoining]);
  const talk = await submit(sam, briefing([{ name: zoe.name, company: 'Bricks' }, namesake]), [
    namesake,
  ]);
  const forClient = { clientName: zoe.name, clientCompany: 'Council' };
  const worked = await submit(sam, daywork(zoe.name, [sams, client], forClient), [sams, client]);
  await sam.writeAll('record', [daywork(zoe.name), briefing([zoe, scrawl()])]);

  const { visits } = await ada.call('listSignings', { params: zoe });
  expect(pluck(visits, 'company')).toEqual(['', 'Bricks', 'Council']);
  expect(await exportedBy(site, [first.id], files)).toEqual([true, false, false, false]);
  const label = await site.anonymise(zoe, [first.id]);
  expect(await stillHeld(files)).toEqual([false, true, true, true]);
  expect(await Promise.all([first, talk, worked].map(({ id }) => sam.record(id)))).toMatchObject([
    { attendees: [{ name: label }] },
    { attendees: [{ name: zoe.name, company: 'Bricks' }] },
    { answers: forClient, lines: [{ operatives: label }] },
  ]);
});

test('a daywork that named them can be returned and sent again with the signatures that it had', async () => {
  const { sam, zoe, daywork, anonymise, review, ago } = await officeWithZoe(server);
  const files = times(2, scrawl);
  const body = { ...daywork(zoe.name, files, { clientName: 'Carl' }), date: ago().slice(0, 10) };
  body.media = ['signature', 'clientSignature'].map((key, index) => ({
    ...files[index].media,
    signs: signedContentHash(body, builtInFields.daywork, key),
  }));
  const sent = await sam.write('record', body);
  await anonymise();
  await sam.write('review', review(sent, 'returned', 'Is this claimed twice?'));
  const { status, ...returned } = await sam.record(body.id);
  const again = await sam.write('record', {
    ...returned,
    baseRevision: sent.revision,
    updatedAt: ago(),
  });
  expect([status, again.status]).toEqual(['returned', 200]);
});

test('an author cannot make the console or a phone say that a signature was erased', async () => {
  const { ada, sam, zoe, wendy, briefing, anonymise } = await officeWithZoe(server);
  const body = briefing([zoe, scrawl()], [wendy, scrawl()]);
  const [zoes, wendys] = body.media;
  const { revision } = await sam.write('record', {
    ...body,
    media: [zoes, { ...wendys, erased: true }],
  });
  await anonymise();
  expect(await ada.call('getRecord', { params: body })).toMatchObject({
    erasedMedia: [zoes.id],
    missingMedia: [wendys.id],
  });
  const copy = (await sam.get(`/records/${body.id}/revisions/${revision}`)).json();
  for (const { media } of [await sam.record(body.id), copy.content])
    expect(pluck(media, 'erased')).toEqual([true, undefined]);
});

test('an author cannot hide the photo of a defect, or of a step, by calling it erased', async () => {
  const { sam, zoe, briefing } = await officeWithZoe(server);
  const { projectId, createdAt, media } = briefing([zoe, scrawl()], [zoe, scrawl()]);
  const [before, after] = media.map((file) => [
    { ...file, kind: 'photo', mime: 'image/jpeg', erased: true },
  ]);
  const id = randomUUID();
  await sam.write('defect', {
    id,
    projectId,
    createdAt,
    title: 'Gap',
    severity: 'low',
    assigneeId: sam.id,
    media: before,
  });
  await sam.write('defectEvent', {
    id: randomUUID(),
    defectId: id,
    at: createdAt,
    action: 'start',
    media: after,
  });

  const defect = await sam.defect(id);
  expect(pluck([...defect.media, ...defect.events[0].media], 'erased')).toEqual([
    undefined,
    undefined,
  ]);
});

test('another organisation keeps a visitor of the same name, in stored work and in late work', async () => {
  const [ours, { sam, briefing }] = await Promise.all(times(2, () => officeWithZoe(server)));
  const files = times(2, scrawl);
  const [stored, late] = files.map((file) => briefing([{ name: 'Vera' }, file]));
  await submit(sam, stored, [files[0]]);
  await ours.ada.call('anonymiseVisitor', { body: { name: 'Vera' } });
  await allAnonymised(server);
  await submit(sam, late, [files[1]]);
  expect(await stillHeld(files)).toEqual([true, true]);
});
