import { randomUUID } from 'node:crypto';
import { open, stat, type FileHandle } from 'node:fs/promises';
import { request } from 'node:http';
import { dirname, join } from 'node:path';
import { limits, uploadReplySchema } from '@toeboard/domain';
import { describe, expect, test, vi } from 'vitest';
import {
  company,
  fileOf,
  idsOf,
  photo,
  serverForFile,
  signature,
  storedFileCount,
  times,
  verdictOf,
} from './support';

const server = await serverForFile({ listen: true, settings: { logLevel: 'silent' } });

async function naming(files) {
  const site = await company(server);
  const record = site.withPhotos(files);
  const { revision } = await site.wendy.write('record', record);
  const before = await storedFileCount(server);
  return {
    ...site,
    record,
    revision,
    missing: async () => (await site.wendy.write('record', record)).missingMedia,
    newFiles: async () => (await storedFileCount(server)) - before,
  };
}

test('promise 2: a write reports its files as missing until the server durably holds them', async () => {
  const files = [await photo('jpeg'), await photo('png'), await photo('webp')];
  const { wendy, sam, record, missing } = await naming(files);
  vi.spyOn(server.services.files, 'put').mockRejectedValueOnce(new Error('ENOSPC'));
  expect(verdictOf(await wendy.upload(record.id, files[0]))).toBe('503 unavailable');

  for (const [index, file] of files.entries()) {
    expect(await missing()).toEqual(idsOf(files.slice(index)));
    expect(verdictOf(await sam.get(`/media/${file.id}`))).toBe('404 not_uploaded');
    uploadReplySchema.parse((await wendy.upload(record.id, file)).json());
    const download = await sam.get(`/media/${file.id}`);
    expect([download.headers['content-type'], download.rawPayload]).toEqual([
      file.media.mime,
      file.content,
    ]);
  }
  expect(await missing()).toEqual([]);
});

test('promise 2: a file and its folder are flushed to disk before the reply', async () => {
  const file = await photo();
  const { wendy, record } = await naming([file]);
  const handle = await open(import.meta.filename);
  const fileHandles = Object.getPrototypeOf(handle);
  await handle.close();
  const flushed: number[] = [];
  const sync = vi.spyOn(fileHandles, 'sync').mockImplementation(async function (this: FileHandle) {
    flushed.push((await this.stat()).ino);
  });
  const path = join(server.folder, (await wendy.upload(record.id, file)).json().remoteKey);
  sync.mockRestore();
  for (const each of process.platform === 'win32' ? [path] : [path, dirname(path)]) {
    expect(flushed).toContain((await stat(each)).ino);
  }
});

test('promise 3: an upload repeated at once, in either field order, is stored once', async () => {
  const file = await photo();
  const { wendy, record, newFiles } = await naming([file]);
  const replies = await Promise.all(
    times(6, (n) => wendy.upload(record.id, file, n % 2 ? ['file', 'ownerId', 'id'] : undefined)),
  );
  expect(replies[0].statusCode).toBe(200);
  expect(new Set(replies.map(({ body }) => body)).size).toBe(1);
  expect(await newFiles()).toBe(1);
});

test('only the author may upload, only the named bytes, and a refusal leaves no file', async () => {
  const [file, other] = [await photo(), await photo()];
  const { wendy, sam, record, inspection, newFiles } = await naming([file]);
  const second = await wendy.write('record', inspection());
  const verdicts = [
    await sam.upload(record.id, file),
    await wendy.upload(record.id, { ...other, id: file.id }),
    await wendy.upload(second.id, file),
    await wendy.upload(randomUUID(), file),
    await wendy.upload(record.id, other),
  ].map(verdictOf);
  expect(verdicts).toEqual([
    '403 not_author',
    '400 file_mismatch',
    '409 id_taken',
    '424 predecessor_missing',
    '424 predecessor_missing',
  ]);
  expect(await newFiles()).toBe(0);
});

test('a malformed form is invalid, and leaves no file', async () => {
  const file = await photo();
  const { wendy, record, newFiles } = await naming([file]);
  const cutShort = '--b\r\nContent-Disposition: form-data; name="file"\r\n\r\nabc';
  const verdicts = [
    await wendy.upload(record.id, file, ['id', 'ownerId']),
    await wendy.upload(record.id, file, ['id', 'file']),
    await wendy.upload(record.id, file, ['id', 'ownerId', 'file', 'file']),
    await wendy.post('/media', { id: file.id }),
    await wendy.post('/media', 'abc', { 'content-type': 'multipart/form-data' }),
    await wendy.post('/media', cutShort, { 'content-type': 'multipart/form-data; boundary=b' }),
  ].map(verdictOf);
  expect(verdicts).toEqual(verdicts.map(() => '400 invalid'));
  expect(await newFiles()).toBe(0);
});

test('a file must be a photo or our own signature, whatever it is called', async () => {
  const scripted = signature().content.toString().replace('</svg>', '<script>1</script></svg>');
  const files = ['<html>Hello</html>', scripted, 'GIF89a'].map((text) => fileOf(Buffer.from(text)));
  const { wendy, record } = await naming(files);
  for (const file of files) {
    expect(verdictOf(await wendy.upload(record.id, file))).toBe('415 unsupported_file');
  }
});

test('a later revision may name a file again, but not other bytes, and no other owner may', async () => {
  const [file, other] = [await photo(), await photo()];
  const { wendy, record, revision, edit, withPhotos, defect } = await naming([file]);
  await wendy.upload(record.id, file);
  const edited = edit(record, revision, 'Edited');
  const swapped = { ...edited, media: [{ ...other.media, id: file.id }] };
  expect(await wendy.writeAll('record', [swapped, withPhotos([file]), edited])).toMatchObject([
    { code: 'id_taken' },
    { code: 'id_taken' },
    { status: 200, missingMedia: [] },
  ]);
  expect((await wendy.write('defect', defect({ media: [file.media] }))).code).toBe('id_taken');
});

describe('over a real connection', () => {
  test('10 MB is taken, and more is refused by name', async () => {
    const { content } = await photo();
    const file = fileOf(Buffer.concat([content], limits.mediaBytes));
    const { wendy, record, newFiles } = await naming([file]);
    function send(...parts: Buffer[]) {
      const body = new FormData();
      for (const entry of Object.entries({
        id: file.id,
        ownerId: record.id,
        file: new Blob(parts),
      }))
        body.append(...entry);
      const headers = { authorization: `Bearer ${wendy.accessToken}` };
      return fetch(`${server.url}/media`, { method: 'POST', headers, body });
    }
    expect(await (await send(file.content, file.content)).json()).toMatchObject({
      code: 'file_too_large',
    });
    expect((await send(file.content)).status).toBe(200);
    expect(await newFiles()).toBe(1);
  });

  test('an upload that is cut off leaves nothing behind', async () => {
    const { wendy, newFiles } = await naming([await photo()]);
    const headers = {
      authorization: `Bearer ${wendy.accessToken}`,
      'content-type': 'multipart/form-data; boundary=b',
    };
    const upload = request(`${server.url}/media`, { method: 'POST', headers }).on(
      'error',
      () => undefined,
    );
    upload.write(
      `--b\r\nContent-Disposition: form-data; name="file"\r\n\r\n${'x'.repeat(100_000)}`,
    );
    // The file and its pending mark.
    await expect.poll(newFiles, { timeout: 20_000 }).toBe(2);
    upload.destroy();
    await expect.poll(newFiles, { timeout: 20_000 }).toBe(0);
  });
});

describe('a client that sends no list of its files', () => {
  test('uploads them until approval, and they then appear on the record', async () => {
    const { wendy, sam, inspection, review } = await company(server);
    const [file, signed] = [await photo(), await photo('png')];
    const record = inspection({ photos: [file.id], signed: signed.id }, { media: undefined });
    const stored = await wendy.write('record', record);
    const { cursor } = await sam.pull();
    expect(verdictOf(await sam.upload(record.id, file))).toBe('403 not_author');
    for (const each of [file, signed]) await wendy.upload(record.id, each);
    const { records } = await sam.pull({ since: cursor });
    expect(records[0].media).toEqual([file.media, { ...signed.media, kind: 'signature' }]);

    await sam.write('review', review(stored));
    expect(verdictOf(await wendy.upload(record.id, await photo()))).toBe('409 record_approved');
    expect((await wendy.upload(record.id, file)).statusCode).toBe(200);
  });

  test('gets ten photos on a defect, even when twelve come at once', async () => {
    const { wendy, defect } = await company(server);
    const { id } = await wendy.write('defect', defect({ media: undefined }));
    const replies = await Promise.all(times(12, async () => wendy.upload(id, await photo())));
    expect(replies.flatMap((reply) => reply.json().message ?? [])).toEqual(
      times(2, () => 'A defect can have at most 10 photos.'),
    );
    expect((await wendy.defect(id)).media).toHaveLength(10);
  });
});
