import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import type { FileStore } from '../src';

// More than two parts of an S3 upload.
const LARGE = randomBytes(11 * 1024 * 1024);

/** What every file store must do. */
export function testFileStore(storeOf: () => FileStore) {
  test.each([0, 1, LARGE.length])('a file of %i bytes comes back the same', async (length) => {
    const [files, bytes] = [storeOf(), LARGE.subarray(0, length)];
    const key = await files.put(Readable.from([bytes]));
    expect((await buffer(await files.read(key))).equals(bytes)).toBe(true);
  });

  test('a range includes both of its ends', async () => {
    const files = storeOf();
    const key = await files.put(Readable.from([LARGE]));
    for (const start of [0, 5 * 1024 * 1024 - 2, LARGE.length - 5]) {
      const part = await buffer(await files.read(key, { start, end: start + 4 }));
      expect(part).toEqual(LARGE.subarray(start, start + 5));
    }
  });

  test('a file is pending until it is kept or removed, and both can be repeated', async () => {
    const files = storeOf();
    const put = () => files.put(Readable.from([Buffer.from('Text')]));
    const [kept, removed] = [await put(), await put()];
    expect(await files.pendingKeys()).toEqual(expect.arrayContaining([kept, removed]));
    for (let turn = 0; turn < 2; turn++)
      await Promise.all([files.keep(kept), files.remove(removed)]);
    expect((await files.pendingKeys()).filter((key) => [kept, removed].includes(key))).toEqual([]);
    expect(String(await buffer(await files.read(kept)))).toBe('Text');
    await expect(files.read(removed)).rejects.toThrow();
  });

  test('a file is pending while it arrives, and one that is cut off leaves nothing', async () => {
    const files = storeOf();
    const before = await files.pendingKeys();
    const cut = new Error('Cut off');
    let arriving: string[];
    async function* content() {
      yield LARGE;
      arriving = (await files.pendingKeys()).filter((key) => !before.includes(key));
      throw cut;
    }
    await expect(files.put(content())).rejects.toBe(cut);
    expect(arriving).toHaveLength(1);
    await expect(files.read(arriving[0])).rejects.toThrow();
    expect(await files.pendingKeys()).toEqual(before);
  });
}
