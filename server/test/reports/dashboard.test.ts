import { randomUUID } from 'node:crypto';
import { weekOf } from '@toeboard/domain';
import { daysOfAges, FAILURE_DAYS, lastDays } from '@toeboard/domain/admin';
import { expect, test } from 'vitest';
import { pluck } from '../admin/support';
import { inspectionFields, serverForFile, signature } from '../support';
import { siteOffice } from './support';

const TODAY = '2027-11-10';
const server = await serverForFile({ time: { now: () => Date.parse(`${TODAY}T12:00Z`) } });
const DAY_MINUTES = 24 * 60;

test('every figure is the length of the list that it leads to', async () => {
  const site = await siteOffice(server);
  const { desk, wendy, params, projectId, template, ago } = site;
  const failing = (date) => site.inspection({ safe: 'no' }, { date });
  const mended = failing(TODAY);
  const [first, approved] = await wendy.writeAll('record', [
    mended,
    ...[TODAY, '2027-10-12', '2027-10-11'].map(failing),
  ]);
  await wendy.write('record', {
    ...mended,
    baseRevision: first.revision,
    answers: { safe: 'yes' },
  });
  await site.sam.write('review', site.review(approved));
  await wendy.writeAll(
    'defect',
    [0, 6, 7, 29, 30].map((days) =>
      site.defect({ createdAt: ago(days * DAY_MINUTES), dueDate: days > 7 ? '2027-11-09' : TODAY }),
    ),
  );
  const fields = inspectionFields.map((field) => ({ ...field, label: `Now: ${field.label}` }));
  await server.setUp.publishTemplate(site.by, { ...template, fields });

  const dashboard = await desk.call('getDashboard', { params });
  const listed = async (name, query) =>
    (await desk.list(name, { projectId, limit: 50, ...query })).length;
  const open = dashboard.defects.open.filter(({ count }) => count > 0);
  expect(pluck(open, 'count')).toEqual([2, 2, 1]);
  for (const { severity, age, count } of open)
    expect(await listed('listDefects', { severity, ...daysOfAges(TODAY)[age] })).toBe(count);
  expect(dashboard.defects.overdue).toBe(2);
  expect(dashboard.awaitingReview).toContainEqual({ kind: 'inspection', count: 3 });
  expect(dashboard.failingQuestions).toEqual([
    {
      templateId: template.id,
      key: 'safe',
      label: 'Now: Safe?',
      templateTitle: 'Trench',
      count: 2,
      outOf: 3,
    },
  ]);
  expect(
    await listed('listRecords', {
      templateId: template.id,
      question: 'safe',
      ...lastDays(FAILURE_DAYS, TODAY),
    }),
  ).toBe(2);
  expect(await listed('listRecords', { question: 'depth' })).toBe(0);
  expect(dashboard.activity.at(-1)).toEqual({ monday: '2027-11-08', records: 2, defects: 1 });
  for (const { monday, records } of dashboard.activity)
    expect(await listed('listRecords', weekOf(monday))).toBe(records);
});

test('on site means clocked in here, lately, and not since seen elsewhere', async () => {
  const site = await siteOffice(server);
  const { clock, ago, params } = site;
  const [nina, other] = await Promise.all([site.hire('Nina'), site.addProject()]);
  await site.join(site.wendy, other.id);
  await clock('in', ago(13 * 60), {}, nina);
  await clock('in', ago(DAY_MINUTES), {}, site.sam);
  await clock('in', ago(120));
  await clock('in', ago(60), { projectId: other.id });
  expect((await site.desk.call('getDashboard', { params })).onSite).toEqual([
    { id: nina.id, name: 'Nina', since: ago(13 * 60) },
  ]);
});

test('a module that is off leaves nothing of itself on the dashboard', async () => {
  const site = await siteOffice(server);
  await site.wendy.write('record', site.inspection({ safe: 'no' }));
  await site.wendy.write('defect', site.defect());
  await server.setUp.setModules(site.by, ['diary']);
  const dashboard = await site.desk.call('getDashboard', { params: site.params });
  expect(dashboard).toMatchObject({
    onSite: null,
    defects: null,
    failingQuestions: [],
    awaitingReview: [{ kind: 'diary', count: 0 }],
  });
  expect(dashboard.activity.at(-1)).toMatchObject({ records: 0, defects: 0 });
});

test('cross-checks name their evidence, and clear once the paperwork agrees', async () => {
  const site = await siteOffice(server);
  const { sam, wendy, desk, params, by } = site;
  const date = '2027-11-09';
  const [digger, generator] = [await site.addAsset(), await site.addAsset({ type: 'Generator' })];
  const publish = (more) => server.setUp.publishTemplate(by, { title: 'Daily', ...more });
  const check = await publish({
    kind: 'assetCheck',
    assetType: 'excavator',
    fields: inspectionFields,
  });
  const topic = await publish({ kind: 'briefing', content: 'Mind the gap', fields: [] });
  const [signed, attended] = [signature(), signature()];
  const line = (type, label, qty, assetId?) => ({ type, label, qty, unit: 'h', assetId });
  const shift = await site.work(`${date}T07:00:00Z`, `${date}T12:00:00Z`);
  const [daywork, briefing] = await sam.writeAll('record', [
    site.diary({
      kind: 'daywork',
      date,
      answers: { description: 'Dig', signature: signed.id },
      media: [signed.media],
      lines: [
        line('labour', 'Ganger', 8),
        line('plant', 'Digger', 4, digger.id),
        line('plant', 'Generator', 4, generator.id),
        line('plant', 'Hired pump', 4),
      ],
    }),
    site.inspection(
      {},
      {
        kind: 'briefing',
        templateId: topic.id,
        date,
        answers: {},
        media: [attended.media],
        attendees: [
          { name: 'A visitor', signatureMediaId: attended.id, signedAt: `${date}T08:00:00Z` },
        ],
      },
    ),
  ]);
  const dayworks = [{ id: daywork.id, reference: daywork.reference, title: 'Dig' }];
  expect((await desk.call('listFindings', { params })).findings).toEqual([
    { check: 'dayworkHours', day: date, chargedMinutes: 480, clockedMinutes: 300, dayworks },
    {
      check: 'uncheckedPlant',
      day: date,
      chargedMinutes: 240,
      dayworks,
      asset: { id: digger.id, tag: digger.tag, name: 'Digger' },
    },
    {
      check: 'missedBriefing',
      day: date,
      people: [{ id: wendy.id, name: 'Wendy' }],
      briefings: [{ id: briefing.id, reference: briefing.reference, title: 'Daily' }],
    },
  ]);

  await desk.call('correctShift', {
    body: site.correction(shift, `${date}T07:00:00Z`, `${date}T15:00:00Z`),
  });
  await wendy.write(
    'record',
    site.inspection({}, { kind: 'assetCheck', templateId: check.id, assetId: digger.id, date }),
  );
  expect(pluck((await desk.call('listFindings', { params })).findings, 'check')).toEqual([
    'missedBriefing',
  ]);
});

test.each([
  [{ title: 'Acogida', induction: true }, []],
  [{ title: 'Induction heaters' }, ['missedBriefing']],
])('a briefing’s template says whether the crew should sign it: %j', async (topic, checks) => {
  const { sam, desk, params, by, work, inspection } = await siteOffice(server);
  const date = '2027-11-09';
  const briefing = { kind: 'briefing', content: 'Welcome', fields: [], ...topic };
  const templateId = (await server.setUp.publishTemplate(by, briefing)).id;
  const { id, media } = signature();
  const attendees = [{ name: 'A newcomer', signatureMediaId: id, signedAt: `${date}T08:00:00Z` }];
  await work(`${date}T07:00:00Z`, `${date}T12:00:00Z`);
  const record = { kind: 'briefing', templateId, date, answers: {}, media: [media], attendees };
  expect(await sam.write('record', inspection({}, record))).toMatchObject({ status: 200 });
  expect(pluck((await desk.call('listFindings', { params })).findings, 'check')).toEqual(checks);
});

test('unchecked plant is found under an alias, and an edit of an older check does not cover it', async () => {
  const site = await siteOffice(server);
  const { sam, wendy, desk, params, projectId } = site;
  const digger = await site.addAsset();
  const alias = { ...digger, id: randomUUID(), projectId, at: site.ago() };
  await sam.write('siteAsset', alias);
  const template = await server.setUp.publishTemplate(site.by, {
    kind: 'assetCheck',
    title: 'Daily',
    assetType: digger.type,
    fields: inspectionFields,
  });
  const signed = signature();
  await sam.write(
    'record',
    site.diary({
      kind: 'daywork',
      date: TODAY,
      answers: { description: 'Dig', signature: signed.id },
      media: [signed.media],
      lines: [{ type: 'plant', label: 'Hired digger', qty: 4, unit: 'h', assetId: alias.id }],
    }),
  );
  const unchecked = async () =>
    pluck((await desk.call('listFindings', { params })).findings, 'asset');
  expect(await unchecked()).toMatchObject([{ id: digger.id }]);

  const yesterday = { date: '2027-11-09', updatedAt: '2027-11-09T07:00:00Z' };
  const check = site.inspection(
    {},
    { kind: 'assetCheck', templateId: template.id, assetId: digger.id, ...yesterday },
  );
  const { revision } = await wendy.write('record', check);
  expect((await wendy.write('record', site.edit(check, revision, 'Mended'))).status).toBe(200);
  expect(await unchecked()).toMatchObject([{ id: digger.id }]);
});
