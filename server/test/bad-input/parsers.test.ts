import { hash } from 'node:crypto';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { limits, pullPageSchema } from '@toeboard/domain';
import { encodingSchema } from '@toeboard/domain/admin';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { office } from '../admin/support';
import { company, photo, serverForFile, storedFileCount, times, verdictOf } from '../support';
import { damages, expectClearAnswer, forAll } from './support';

const server = await serverForFile({ listen: true });
const { ada, wendy, projectId, inspection, withPhotos } = await office(server);

const JSON_TYPE = { 'content-type': 'application/json' };
const CHUNKED = { ...JSON_TYPE, 'transfer-encoding': 'chunked' };

describe('JSON', () => {
  const post = (url: string, text: string) => wendy.post(url, text, JSON_TYPE);

  test('a list of anything gets a result for each item, and its good item is stored', () =>
    forAll(
      fc.array(fc.jsonValue({ stringUnit: 'binary' }), { maxLength: 5 }),
      20,
      async (items) => {
        const results = await wendy.writeAll('record', [...items, inspection()]);
        expect(results.map(({ status }) => status)).toEqual([...items.map(() => 400), 200]);
      },
    ));

  test.each([
    ['wide', (count: number) => `[${'0,'.repeat(count - 1)}0]`],
    ['deep', (count: number) => '['.repeat(count) + ']'.repeat(count)],
  ])('a body that is very %s is refused in a line', async (_shape, make) => {
    const held = (count: number) => post('/sync/held', `{"drafts":0,"writes":${make(count)}}`);
    expect(verdictOf(expectClearAnswer(await held(limits.requestValues - 2)))).toBe('400 invalid');
    expect((await held(limits.requestValues)).json()).toEqual({
      code: 'request_too_large',
      message: 'A request can hold at most 400000 values.',
    });
  });

  test('someone who has their share of memory is told to wait, but can still clock in', async () => {
    const { wendy, sam, punch } = await company(server);
    const padded = (bytes: number) => JSON.stringify(punch()).padEnd(bytes);
    const slow = times(3, () => new PassThrough());
    const replies = Promise.all(slow.map((body) => wendy.post('/clock-events', body, CHUNKED)));
    for (const body of slow) body.write(padded(limits.listBytes));
    await Promise.all(slow.map((body) => once(body, 'drain')));

    const statusFor = async (person, bytes: number) =>
      (await person.post('/clock-events', padded(bytes), JSON_TYPE)).statusCode;
    const sizeable = 100_000;
    expect([
      await statusFor(sam, sizeable),
      await statusFor(wendy, 0),
      await statusFor(wendy, sizeable),
    ]).toEqual([200, 200, 503]);
    for (const body of slow) body.end();
    expect((await replies).map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
    expect(await statusFor(wendy, sizeable)).toBe(200);
  });

  test('punctuation inside text is not counted as values', async () => {
    const notes = ',[{"\\'.repeat(limits.textCharacters / 5);
    const results = await wendy.writeAll(
      'record',
      times(40, () => inspection({ notes })),
    );
    expect(new Set(results.map(({ status }) => status))).toEqual(new Set([200]));
  });
});

test('a damaged multipart form is refused, and leaves no file', async () => {
  const file = await photo();
  const { id: ownerId } = await wendy.write('record', withPhotos([file]));
  const parts = Object.entries({ id: file.id, ownerId, file: file.content }).flatMap(
    ([name, value]) => [
      `--edge\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n`,
      value,
      '\r\n',
    ],
  );
  const form = Buffer.concat([...parts, '--edge--\r\n'].map((part) => Buffer.from(part)));
  const upload = (bytes: Buffer) =>
    wendy.post('/media', bytes, { 'content-type': 'multipart/form-data; boundary=edge' });
  expect((await upload(form)).statusCode).toBe(200);

  await forAll(damages, 100, async (damage) => expectClearAnswer(await upload(damage(form))));
  expect(await storedFileCount(server)).toBe(1);
});

describe('a pull', async () => {
  const { sam, ...site } = await office(server);
  const { receipt } = await sam.write('record', site.inspection());
  const content = Buffer.from((await sam.pull()).cursor, 'base64url').subarray(0, -4);

  test('with a damaged cursor gives a page, and ends, even if the checksum is right', () =>
    forAll(damages, 100, async (damage) => {
      const bytes = damage(content);
      const checksum = hash('sha256', bytes, 'buffer').subarray(0, 4);
      const since = Buffer.concat([bytes, checksum]).toString('base64url');
      expect(await sam.pull({ since })).toMatchObject({ more: false, remaining: 0 });
    }));

  test('with a damaged receipt says that history lacks it', () =>
    forAll(damages, 50, async (damage) => {
      const receipts = damage(receipt).toString();
      const reply = await sam.get(`/sync/pull?receipts=${encodeURIComponent(receipts)}`);
      const differs = receipts.split(',').some((each) => each && each !== receipt);
      expect(pullPageSchema.parse(reply.json()).restored).toBe(differs);
    }));

  test('with a damaged query is answered clearly', () =>
    forAll(damages, 50, async (damage) => {
      const query = damage(`limit=5&receipts=${receipt}&since=%41%42&limit[]=%E0`);
      expectClearAnswer(await sam.get(`/sync/pull?${query.toString('latin1')}`));
    }));
});

describe('an import', async () => {
  const rows = [
    ['Tag', 'Name', 'Type'],
    [123, 'Rüttelplatte, 18"', 'Compactor'],
    ['T-2', 'Dumper', 'Dumper'],
  ];
  const csv = rows.map((row) => row.map((cell) => `"${`${cell}`.replace('"', '""')}"`)).join('\n');
  const workbook = await writeWorkbook(rows).toBuffer();
  const parts = unzipSync(workbook);

  async function commit(body: Uint8Array | string, query = {}) {
    const call = { params: { subject: 'assets' }, query: { projectId, ...query } };
    return expectClearAnswer(await ada.send('commitImport', { ...call, body: Buffer.from(body) }));
  }

  test('of a damaged CSV file, in any encoding, is answered clearly', async () => {
    expect((await commit(csv)).json().counts.new).toBe(2);
    const encodings = fc.constantFrom(...encodingSchema.options);
    await forAll(fc.tuple(damages, encodings), 80, ([damage, encoding]) =>
      commit(damage(csv), { encoding }),
    );
  });

  test('of a workbook that is damaged, as a ZIP file or inside, is answered clearly', async () => {
    expect((await commit(workbook)).json().rows).toHaveLength(2);
    await forAll(damages, 30, (damage) => commit(damage(workbook)));
    await forAll(fc.tuple(damages, fc.constantFrom(...Object.keys(parts))), 50, ([damage, name]) =>
      commit(zipSync({ ...parts, [name]: damage(parts[name]) }, { level: 0 })),
    );
  });
});

test.each([
  ['/auth/login', 'request_too_large', '16 kB'],
  ['/records', 'request_too_large', '4 MB'],
])(
  'a client that sends %s too much can read why, with or without a length',
  async (path, code, limit) => {
    const bytes = new Blob([Buffer.alloc(3 * limits.listBytes, ' ')]);
    for (const body of [bytes, bytes.stream()]) {
      const headers = { ...JSON_TYPE, authorization: `Bearer ${wendy.accessToken}` };
      const reply = await fetch(server.url + path, {
        method: 'POST',
        headers,
        body,
        duplex: 'half',
      });
      expect(await reply.json()).toEqual({ code, message: expect.stringContaining(limit) });
    }
  },
);
