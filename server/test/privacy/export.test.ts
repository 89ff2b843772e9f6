import { expect, test } from 'vitest';
import { pluck } from '../admin/support';
import { readCsv, readPack, readPdf, sha256 } from '../exports/reading';
import { submit } from '../exports/support';
import { serverForFile, times } from '../support';
import { career, scrawl } from './support';

const server = await serverForFile();
const site = await career(server);
const { ada, zoe } = site;

const permit = await server.setUp.publishTemplate(site.by, {
  kind: 'form',
  title: 'Permit',
  fields: ['issuer', 'holder'].map((key) => ({
    key,
    label: key,
    type: 'signature',
    required: true,
  })),
});
const [issuer, holder] = times(2, scrawl);
const answers = { issuer: issuer.id, holder: holder.id };
await submit(zoe, site.inspection({}, { kind: 'form', templateId: permit.id, answers }), [
  issuer,
  holder,
]);

const query = { signings: site.signings };
const exported = async (params, headers = {}) =>
  readPack((await ada.send('exportPerson', { params, query }, headers)).rawPayload);
const { files, manifest, trueManifest } = await exported(zoe);
const table = (name: string) => readCsv(files[`${name}.csv`]);
const filesAt = (pattern: RegExp) =>
  Object.keys(files)
    .filter((path) => pattern.test(path))
    .map((path) => files[path]);

test('it lists the account and everything that they did, and its README explains each list', () => {
  expect(manifest).toBe(trueManifest);
  const lists = Object.keys(files).filter((path) => path.endsWith('.csv'));
  expect(
    String(files['README.txt'])
      .match(/^\S+\.csv/gm)
      .sort(),
  ).toEqual(lists.sort());
  expect(Object.fromEntries(lists.map((path) => [path, readCsv(files[path])]))).toMatchObject({
    'profile.csv': [{ Name: site.name, 'Former names': zoe.name, Email: zoe.email }],
    'memberships.csv': [{ Project: 'Mill Street', Permissions: 'Approve records; Close defects' }],
    'sign-ins.csv': [{ 'Phone id': zoe.device.id }, { Where: 'Phone' }],
    'clock-events.csv': [
      { Type: 'In', Latitude: '53.4801234', Longitude: '-2.2405678' },
      { Type: 'Out' },
    ],
    'corrections.csv': [{ Reason: 'Called out' }],
    'records.csv': ['Daily', 'Ladders', 'Trial pit', 'Permit'].map((Title) => ({ Title })),
    'reviews.csv': [{ Result: 'Approved', 'Review comment': 'Well run', Reference: '1' }],
    'defects-raised.csv': [{ Title: 'Loose board' }],
    'defects-assigned.csv': [{ Title: 'Split rung' }],
    'defect-steps.csv': [{ Action: 'Commented', Notes: 'On order' }],
    'plant.csv': [{ Action: 'Returned to service', Notes: 'New pads' }],
    'named-in.csv': [
      ...Array(4).fill({ Title: 'Ladders', 'Named as': 'Attendee', Item: zoe.name }),
      { 'Named as': 'Operative', Item: 'Groundworker · 7.5 h' },
    ],
  });
  expect(pluck(table('phones'), 'Phone').sort()).toEqual(['Site phone', site.phone]);
  expect(pluck(table('journal'), 'Action')).toEqual(
    expect.arrayContaining([
      'person.added',
      'member.set',
      'record.conflicted',
      'clockEvent.accepted',
    ]),
  );
  expect(filesAt(/asset-check.*writes/)).toHaveLength(2);
});

test('it holds their photos and signatures, and none that may be someone else’s', async () => {
  const theirs = [...Object.values(site.own), site.photos.own, site.photos.step];
  expect(
    filesAt(/\/files\//)
      .map(sha256)
      .sort(),
  ).toEqual(theirs.map(({ media }) => media.sha256).sort());
  const pdfs = await Promise.all(filesAt(/(briefing|daywork|form)-\d+\.pdf$/).map(readPdf));
  expect(pluck(pdfs, 'signatures')).toEqual([0, 1, 0]);
  for (const { text } of pdfs) expect(text).toContain('Signature left out');
});

test('it holds no secret, and nobody else’s address', async () => {
  const { rows } = await server.pool.query(`
    select password_hash as secret from users union select refresh_hash from sessions
    union select hash from bearer_tokens union select hash from console_sessions
    union select voucher_key::text from journals`);
  const everything = Object.values(files).join();
  const secrets = [...pluck(rows, 'secret'), zoe.refreshToken, site.wendy.email, site.sam.email];
  expect(secrets.filter((secret) => everything.includes(secret))).toEqual([]);
});

test('it is journalled, and written in the admin’s language', async () => {
  const own = await exported(ada, { 'accept-language': 'es' });
  expect(readCsv(own.files['sign-ins.csv']).flatMap(Object.values)).toContain('Consola');
  expect((await ada.list('listAudit', { topic: ['person'] })).slice(0, 2)).toMatchObject(
    [ada, zoe].map(({ id }) => ({ action: 'person.exported', actorName: 'Ada', subject: { id } })),
  );
});
