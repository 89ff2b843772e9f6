import { createHash } from 'node:crypto';
import pLimit from 'p-limit';
import { statement } from '../database/statements';
import type { FileStore } from '../files/file-store';
import type { FileBackend } from '../services';

interface Kept {
  name: string;
  remote_key: string;
  sha256: string;
  erased?: boolean;
}

const PAGE_FILES = 500;
const READS_AT_ONCE = 4;

const selectMedia = statement<Kept & { position: number }>(`
  select kind || ' ' || id as name, remote_key, sha256, erased_by is not null as erased, position
  from media
  where project_id = $1 and position > $2 and remote_key not in (select name from unwanted_files)
  order by position limit ${PAGE_FILES}`);

const selectDocuments = statement<Kept>(`
  select format('revision %s of document %s', r.revision, d.id) as name, r.remote_key, r.sha256
  from document_revisions r join documents d on d.id = r.document_id where d.project_id = $1`);

async function hashOf(files: FileStore, key: string) {
  const hash = createHash('sha256');
  for await (const chunk of await files.read(key)) hash.update(chunk as Buffer);
  return hash.digest('hex');
}

/** Reads each of a project's files from the store, and gives how many there are. */
export async function verifyFiles(
  { pool, files }: FileBackend,
  projectId: string,
  report: (fault: string) => void,
) {
  let count = 0;
  const checkAll = (list: Kept[]) =>
    pLimit(READS_AT_ONCE).map(list, async ({ name, remote_key, sha256, erased }) => {
      if (!erased) count += 1;
      const hash = await hashOf(files, remote_key).catch(() => null);
      if (hash === (erased ? null : sha256)) return;
      const fault = hash ? 'was changed' : 'cannot be read';
      report(`the file ${remote_key} (${name}) ${erased ? 'was erased, and is back' : fault}`);
    });

  await checkAll(await selectDocuments(pool, projectId));
  let page = await selectMedia(pool, projectId, 0);
  while (page.length > 0) {
    await checkAll(page);
    page = await selectMedia(pool, projectId, page.at(-1)?.position);
  }
  return count;
}
