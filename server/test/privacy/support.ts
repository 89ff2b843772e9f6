import { randomInt, randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { signatureSvg } from '@toeboard/domain';
import { vi } from 'vitest';
import { office } from '../admin/support';
import { submit } from '../exports/support';
import type { TestServer } from '../harness';
import { fileOf, idsOf, PASSWORD, photo, post, times } from '../support';

/** Unlike any other, so that a search finds only this one. */
export function scrawl() {
  const stroke = times(12, () => [randomInt(300), randomInt(100)] as const);
  return fileOf(Buffer.from(signatureSvg([stroke])), 'signature', 'image/svg+xml');
}

export const newName = () => `Zo${times(12, () => 'bcdfghklmnpqrstvwxz'[randomInt(19)]).join('')}`;

/** Each table, of any schema, and each stored file that holds one of these texts. */
export async function placesHolding({ pool, folder }: TestServer, texts: unknown[]) {
  const holds = (content: string) =>
    texts.some((text) => content.toLowerCase().includes(String(text).toLowerCase()));
  const places = [];
  const { rows: tables } = await pool.query(`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by name`);
  for (const { name } of tables) {
    const { rows } = await pool.query(`select t::text from ${name} t`);
    if (rows.some(({ t }) => holds(t))) places.push(name.replace('public.', ''));
  }
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    if (entry.isFile() && holds(await readFile(join(entry.parentPath, entry.name), 'utf8')))
      places.push('file');
  }
  return [...new Set(places)];
}

export const allAnonymised = ({ pool }: TestServer) =>
  vi.waitUntil(
    async () => (await pool.query('select from anonymisations where not finished')).rowCount === 0,
    { timeout: 60_000, interval: 20 },
  );

const ask = (key: string, type: string, more = {}) => ({
  key,
  label: key,
  type,
  required: true,
  ...more,
});

/** An office with a supervisor, Zoë, and ways to make work that names her. */
export async function officeWithZoe(server: TestServer) {
  const site = await office(server);
  const { by, ada, inspection, diary, ago } = site;
  const surname = newName();
  const zoe = await site.hire(`Zoë ${surname}`, 'supervisor', ['approve', 'closeDefect']);
  const topic = await server.setUp.publishTemplate(by, {
    kind: 'briefing',
    title: 'Ladders',
    fields: [],
    content: 'Tie them.',
  });
  const listed = (files) => files.map(({ media }) => media);

  return {
    ...site,
    zoe,
    surname,
    /** Takes pairs of an attendee and their signature. */
    briefing: (...signers) =>
      inspection(
        {},
        {
          kind: 'briefing',
          templateId: topic.id,
          answers: {},
          attendees: signers.map(([{ id, name, company }, file]) => ({
            userId: id,
            name,
            company,
            signatureMediaId: file.id,
            signedAt: ago(5),
          })),
          media: listed(signers.map(([, file]) => file)),
        },
      ),
    daywork: (operatives: string, files = [scrawl()], client = {}) =>
      diary({
        kind: 'daywork',
        answers: {
          description: 'Trial pit',
          signature: files[0].id,
          clientSignature: files[1]?.id,
          ...client,
        },
        lines: [{ type: 'labour', label: 'Groundworker', qty: 7.5, unit: 'h', operatives }],
        media: listed(files),
      }),
    async anonymise(person = zoe, signings = []) {
      await ada.call('updatePerson', { params: person, body: { active: false } });
      const { name } = await ada.call('anonymisePerson', { params: person, body: { signings } });
      await allAnonymised(server);
      return name;
    },
  };
}

/** The same, after Zoë has done one of everything, and has changed her name half way through. */
export async function career(server: TestServer) {
  const site = await officeWithZoe(server);
  const { by, projectId, ada, sam, wendy, zoe, ago } = site;
  const { setUp } = server;
  const at = { lat: 53.4801234, lng: -2.2405678, accuracyM: 7.654321 };
  const home = { lat: 53.6123456, lng: -2.3123456 };
  const own = {
    form: scrawl(),
    lost: scrawl(),
    daywork: scrawl(),
    attended: scrawl(),
    unlisted: scrawl(),
  };
  const others = { attended: scrawl(), briefed: scrawl(), client: scrawl(), daywork: scrawl() };
  const photos = { own: await photo(), step: await photo(), others: await photo() };

  const attended = site.briefing([zoe, own.attended], [wendy, others.attended]);
  const { revision } = await submit(sam, attended, [own.attended, others.attended]);
  const revised = await sam.write('record', { ...attended, baseRevision: revision });
  await zoe.write('review', site.review(revised, 'approved', 'Well run'));
  await sam.write('record', { ...attended, baseRevision: revision, updatedAt: ago(1) });
  const unlisted = { ...site.briefing([{ name: zoe.name }, own.unlisted]), media: undefined };
  await sam.write('record', unlisted);
  await sam.upload(unlisted.id, own.unlisted);
  const worked = site.daywork(`Wendy, ZOE ${site.surname}`, [others.daywork]);
  await submit(sam, worked, [others.daywork]);

  const [married, phone] = [newName(), newName()];
  const name = `Zoë ${married}`;
  await ada.call('updatePerson', { params: zoe, body: { name } });
  const device = { id: randomUUID(), name: phone };
  await post(server, '/auth/login', { email: zoe.email, password: PASSWORD, device });

  const fields = [
    ask('inspector', 'text'),
    ask('spot', 'location'),
    ask('brakes', 'yesNoNa', { critical: true, showIf: { key: 'spot', test: 'answered' } }),
    ask('signed', 'signature'),
  ];
  const template = await setUp.publishTemplate(by, {
    kind: 'assetCheck',
    title: 'Daily',
    assetType: 'Excavator',
    fields,
  });
  const asset = await site.addAsset();
  const answers = { inspector: name, spot: at, brakes: 'no', signed: own.form.id };
  const check = site.inspection(
    {},
    { ...at, kind: 'assetCheck', templateId: template.id, assetId: asset.id, answers },
  );
  await sam.write('review', site.review(await submit(zoe, check, [own.form])));
  await zoe.write('record', {
    ...check,
    answers: { ...answers, signed: own.lost.id },
    media: [own.lost.media],
  });
  await zoe.upload(check.id, own.lost);
  const clears = [{ recordId: check.id, fieldKey: 'brakes' }];
  await zoe.write('serviceReturn', {
    ...site.punch(),
    assetId: asset.id,
    note: 'New pads',
    clears,
  });

  const given = site.briefing([wendy, others.briefed]);
  await submit(zoe, given, [others.briefed]);
  const claimed = site.daywork('Wendy', [own.daywork, others.client], { clientName: 'Carl' });
  await submit(zoe, claimed, [own.daywork, others.client]);
  await submit(zoe, site.defect({ ...at, assetId: asset.id }), [photos.own], 'defect');
  const assigned = site.defect({ title: 'Split rung', assigneeId: zoe.id });
  await submit(sam, assigned, [photos.others], 'defect');
  await submit(
    zoe,
    site.step(assigned, 'comment', { note: 'On order' }),
    [photos.step],
    'defectEvent',
  );
  await zoe.writeAll('clockEvent', [
    site.punch('in', { ...at, at: ago(120) }),
    site.punch('out', { ...home, at: ago(60) }),
  ]);
  const shift = {
    projectId,
    shiftId: null,
    followsId: null,
    times: { inAt: ago(600), outAt: ago(500) },
  };
  await setUp.correctShift(by, zoe.id, {
    ...shift,
    id: randomUUID(),
    userId: wendy.id,
    reason: 'Flat battery',
  });
  await setUp.correctShift(by, sam.id, {
    ...shift,
    id: randomUUID(),
    userId: zoe.id,
    reason: 'Called out',
  });

  const details = [
    ...[site.surname, married, zoe.email, phone],
    ...[at, home].flatMap(Object.values),
    ...Object.values(own).map(({ content }) => content),
  ];
  const records = { attended, unlisted, worked, check, given, claimed };
  const signings = Object.values(await ada.call('listSignings', { params: zoe })).flatMap(idsOf);
  return { ...site, signings, name, phone, at, own, others, photos, records, details };
}
