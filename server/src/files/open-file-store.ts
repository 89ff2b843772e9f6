import { access, constants, mkdir } from 'node:fs/promises';
import { diskFileStore } from './disk-file-store';
import type { FileStore } from './file-store';
import { s3FileStore, type Bucket } from './s3-file-store';

/** Takes a folder or a bucket, and fails now, and not at the first photo, if it cannot be used. */
export async function openFileStore(place: string | Bucket): Promise<FileStore> {
  if (typeof place === 'string') {
    await mkdir(place, { recursive: true, mode: 0o700 });
    await access(place, constants.W_OK);
    return diskFileStore(place);
  }
  const files = s3FileStore(place);
  await files.pendingKeys().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`S3_BUCKET cannot be read: ${cause.message || cause.code}`, { cause });
  });
  return files;
}
