import { expect, test } from 'vitest';
import { company, inspectionFields, serverForFile, signature } from './support';

const server = await serverForFile();
const { setUp } = server;

test('a record validates against its own template version, after a new one and a withdrawal', async () => {
  const { wendy, sam, by, template, inspection, edit, review } = await company(server);
  const fields = [{ key: 'permit', label: 'Permit', type: 'text' as const, required: true }];
  await setUp.publishTemplate(by, { ...template, fields });
  await setUp.withdrawTemplate(by, template.id);

  const record = inspection();
  const first = await wendy.write('record', record);
  await sam.write('review', review(first, 'returned', 'Again'));
  expect((await wendy.write('record', edit(record, first.revision, 'Mended'))).status).toBe(200);
  const onSecond = await wendy.write('record', inspection({}, { templateVersion: 2 }));
  expect(onSecond.message).toBe('answers.permit: required; answers.safe: unknown field');
});

test('a template that is missing, of another kind or another organisation’s is unknown', async () => {
  const [{ wendy, inspection }, theirs] = [await company(server), await company(server)];
  await theirs.wendy.write('record', theirs.inspection());
  for (const wrong of [
    { templateVersion: 9 },
    { templateId: null },
    { kind: 'form' },
    { templateId: theirs.template.id },
  ]) {
    expect((await wendy.write('record', inspection({}, wrong))).code).toBe('unknown_template');
  }
});

test('a briefing needs a signed attendee, who may have left the project but not be a stranger', async () => {
  const [{ sam, wendy, by, inspection, leave, ago }, theirs] = [
    await company(server),
    await company(server),
  ];
  const topic = await setUp.publishTemplate(by, {
    kind: 'briefing',
    title: 'Dust',
    content: 'Damp down.',
    fields: [],
  });
  function briefing(...userIds) {
    const signed = userIds.map((userId) => ({ userId, ...signature() }));
    return inspection(
      {},
      {
        kind: 'briefing',
        templateId: topic.id,
        answers: {},
        attendees: signed.map(({ userId, id }) => ({
          userId,
          name: 'Someone',
          signatureMediaId: id,
          signedAt: ago(),
        })),
        media: signed.map(({ media }) => media),
      },
    );
  }
  await leave(wendy);
  const results = await sam.writeAll('record', [
    briefing(),
    briefing(theirs.wendy.id),
    briefing(wendy.id, null),
  ]);
  expect(results.map(({ code }) => code)).toEqual(['invalid', 'unknown_person', undefined]);
});

test('a daywork keeps its lines, whose plant must be the organisation’s', async () => {
  const [{ sam, diary, addAsset }, theirs] = [await company(server), await company(server)];
  function daywork({ id: assetId }) {
    const { id, media } = signature();
    const lines = [{ type: 'plant', label: 'Digger', qty: 1.5, unit: 'h', assetId }];
    return diary({
      kind: 'daywork',
      answers: { description: 'Dig', signature: id },
      lines,
      media: [media],
    });
  }
  expect((await sam.write('record', daywork(await theirs.addAsset()))).code).toBe('unknown_asset');
  const sheet = daywork(await addAsset());
  await sam.write('record', sheet);
  expect((await sam.record(sheet.id)).lines).toEqual(sheet.lines);
});

test('a check moves lastCheckAt on, wherever the asset has gone, and never back', async () => {
  const { wendy, sam, by, inspection, edit, addAsset, addProject, join, ago } =
    await company(server);
  const template = await setUp.publishTemplate(by, {
    kind: 'assetCheck',
    title: 'Check',
    assetType: 'Excavator',
    fields: inspectionFields,
  });
  const [asset, elsewhere] = [await addAsset(), await addProject()];
  await join(sam, elsewhere.id);
  await setUp.moveAsset(by, asset.id, elsewhere.id);
  const { cursor } = await sam.pull();

  const checkAt = (updatedAt) =>
    inspection({}, { kind: 'assetCheck', templateId: template.id, assetId: asset.id, updatedAt });
  const check = checkAt(ago(10));
  const { revision } = await wendy.write('record', check);
  const later = await wendy.writeAll('record', [
    checkAt(ago(40)),
    edit(check, revision, 'A typo mended'),
  ]);
  expect(later.map(({ status }) => status)).toEqual([200, 200]);
  expect((await sam.pull({ since: cursor })).assets).toEqual([
    {
      ...asset,
      projectId: elsewhere.id,
      lastCheckAt: check.updatedAt,
      safety: { ...asset.safety, lastCheck: expect.objectContaining({ recordId: check.id }) },
    },
  ]);
});
