import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { codeOf, office } from '../../server/test/admin/support';
import { fileOf, storedFileCount, times } from '../../server/test/support';
import { jpegBytes } from '../support/device';
import { openDeployment } from './support/deployment';

const OWN_MOUNTS = ['unshare', '--user', '--map-root-user', '--mount'];
const MB = 1024 * 1024;

test('a full disk loses no photo and stops no other work, and the rest arrive once there is room', async ({
  skip,
}) => {
  const { addServer, folder } = await openDeployment();
  // A real 8 MB file system, which only the server's process has, and which ends with it.
  const onSmallDisk = [
    ...OWN_MOUNTS,
    'sh',
    '-c',
    'mount -t tmpfs -o size=8m tmpfs "$0" && exec "$@"',
    folder,
  ];
  const { failed } = await execa({ reject: false })`${onSmallDisk} true`;
  skip(failed, 'It needs Linux, with user namespaces allowed');

  const server = await addServer({}, onSmallDisk);
  const disk = { folder: join(`/proc/${server.pid()}/root`, folder) };
  await writeFile(join(disk.folder, 'ballast'), Buffer.alloc(6 * MB));
  const { ada, wendy, sam, projectId, withPhotos, punch } = await office(server);
  const files = times(20, () => fileOf(jpegBytes(300_000)));
  const record = withPhotos(files);
  await wendy.write('record', record);
  const upload = async (file) => codeOf(await wendy.upload(record.id, file));
  const addPlan = () =>
    ada.tries('addDocument', {
      params: { projectId },
      query: { name: 'Plan' },
      body: Buffer.alloc(2 * MB),
    });

  const answers = [await upload(files[0]), ...(await Promise.all(files.slice(1).map(upload)))];
  expect(new Set(answers)).toEqual(new Set(['ok', 'unavailable']));
  expect(await addPlan()).toBe('unavailable');
  const refused = files.filter((_file, index) => answers[index] !== 'ok');
  expect((await wendy.write('record', record)).missingMedia).toEqual(refused.map(({ id }) => id));
  expect((await wendy.write('clockEvent', punch())).status).toBe(200);

  await rm(join(disk.folder, 'ballast'));
  expect(await storedFileCount(disk)).toBe(files.length - refused.length);
  expect(new Set(await Promise.all([addPlan(), ...refused.map(upload)]))).toEqual(new Set(['ok']));
  for (const { id, content } of files) {
    expect((await sam.get(`/media/${id}`)).rawPayload.equals(content)).toBe(true);
  }
});
