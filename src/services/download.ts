import type { FileDownload } from '~/api/client';
import { failAs, Failure } from '~/api/failure';
import type { Context } from './context';

// A download must never take the room that the day's drafts and photos need.
const RESERVED_BYTES = 50 * 1024 * 1024;

interface Expected {
  /** Unknown for a file that the server makes on request. */
  bytes?: number;
  matches(name: string): Promise<boolean>;
}

/** A file gets its name only once its size and hash are right. */
export async function downloadVerified(
  { device, api, authorise }: Context,
  file: FileDownload,
  { bytes, matches }: Expected,
) {
  const { files } = device;
  const part = `${file.name}.part`;
  if ((await files.freeBytes()) < (bytes ?? 0) + RESERVED_BYTES) throw new Failure('no_space');
  try {
    await authorise((token) => api.download(token, { ...file, name: part }));
    const size = await files.size(part);
    const whole = size !== null && size === (bytes ?? size) && (await matches(part));
    if (!whole) throw new Failure('download_damaged');
    await files.move(part, file.name).catch(failAs('not_saved'));
  } catch (error) {
    // The downloader reports a disk that fills up as it does a link that drops.
    throw (await files.freeBytes()) < RESERVED_BYTES ? new Failure('no_space') : error;
  } finally {
    await files.remove(part);
  }
}
