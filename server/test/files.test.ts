import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { backUp } from '../../test/support/backup';
import { diskFileStore } from '../src';
import { days, hours } from '../src/durations';
import { sweepFiles } from '../src/files/sweep';
import { commandOf } from '../src/operator/commands';
import { office } from './admin/support';
import { testFileStore } from './file-store-suite';
import { photo, serverForFile, verdictOf } from './support';

const lines: string[] = [];
const server = await serverForFile({ logStream: { write: (line) => lines.push(line) } });
const { services, pool } = server;
const { files } = services;
const { ada, wendy, withPhotos, addDocument } = await office(server);

afterEach(() => void vi.restoreAllMocks());

describe('the disk store', () => testFileStore(() => diskFileStore(join(server.folder, 'other'))));

async function newPhoto() {
  const file = await photo();
  const { id } = await wendy.write('record', withPhotos([file]));
  return { url: `/media/${file.id}`, upload: () => wendy.upload(id, file) };
}

const uploadedKey = async () => (await (await newPhoto()).upload()).json().remoteKey;
const isStored = (key: string) =>
  files.read(key).then(
    (file) => Boolean(file.destroy()),
    () => false,
  );
const dieAfterCommits = () => vi.spyOn(files, 'keep').mockRejectedValue(new Error('Killed'));

async function sweepAfter(...gapsMs: number[]) {
  for (const gap of gapsMs) {
    const later = services.time.now() + gap;
    await sweepFiles({ ...services, time: { now: () => later } });
  }
}

test('a store that fails makes phones try again, and tells only the log why', async () => {
  const { upload } = await newPhoto();
  vi.spyOn(files, 'put').mockRejectedValueOnce(new Error('ENOSPC: no space left on device'));
  const refused = await upload();
  expect(verdictOf(refused)).toBe('503 unavailable');
  expect([refused.body, lines.join()].map((text) => text.includes('ENOSPC'))).toEqual([
    false,
    true,
  ]);
  expect((await upload()).statusCode).toBe(200);
});

test('a HEAD request gives a file’s length without reading it', async () => {
  const url = `/documents/${(await addDocument('Text', { name: 'Head' })).id}/file`;
  const read = vi.spyOn(files, 'read');
  const { headers } = await server.app.inject({ method: 'HEAD', url, headers: ada.headers });
  expect([headers['content-length'], read.mock.calls]).toEqual(['4', []]);
});

describe('the sweep', () => {
  test('removes a file whose commit never came, a day after it first sees it', async () => {
    const key = await files.put(Readable.from([Buffer.from('Text')]));
    await sweepAfter(days(9), days(9) + hours(23));
    expect(await isStored(key)).toBe(true);
    await sweepAfter(days(10), days(10));
    expect([await isStored(key), await files.pendingKeys()]).toEqual([false, []]);
    expect((await pool.query('table pending_files')).rows).toEqual([]);
  });

  test('keeps every kind of file whose commit came just before a crash', async () => {
    const crash = dieAfterCommits();
    await uploadedKey();
    await addDocument();
    await ada.call('setLogo', { body: (await photo()).content });
    crash.mockRestore();
    const keys = await files.pendingKeys();
    await sweepAfter(0, days(2));
    expect(await Promise.all(keys.map(isStored))).toEqual([true, true, true]);
    expect(await files.pendingKeys()).toEqual([]);
  });

  test('spares what a restored database lacks, even if the backup saw it arriving', async () => {
    const { put } = files;
    let restore;
    vi.spyOn(files, 'put').mockImplementationOnce(async (content) => {
      const key = await put(content);
      await sweepAfter(0);
      restore = await backUp(pool);
      return key;
    });
    const keys = [await uploadedKey(), await uploadedKey()];
    await restore();
    await sweepAfter(days(2), days(400));
    expect(await Promise.all(keys.map(isStored))).toEqual([true, true]);
  });

  test('spares a file whose pending mark came back with a backup of the files', async () => {
    const restore = await backUp(pool);
    const { keep } = files;
    const [marks, saved] = ['pending', 'saved'].map((name) => join(server.folder, name));
    vi.spyOn(files, 'keep').mockImplementationOnce((key) =>
      cp(marks, saved, { recursive: true }).then(() => keep(key)),
    );
    const key = await uploadedKey();

    await Promise.all([restore(), cp(saved, marks, { recursive: true })]);
    expect(await files.pendingKeys()).toEqual([key]);
    await commandOf(['after-restore'])(services);
    await sweepAfter(0, days(400));
    expect(await isStored(key)).toBe(true);
  });
});
