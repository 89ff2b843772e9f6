import { statement } from '../database/statements';
import type { FileBackend } from '../services';

const selectUnwanted = statement<{ name: string }>('select name from unwanted_files');
const forget = statement('delete from unwanted_files where name = $1');

export async function removeUnwantedFiles({ pool, files }: FileBackend) {
  for (const { name } of await selectUnwanted(pool)) {
    await files.remove(name);
    await forget(pool, name);
  }
}

const noteErased = statement(`
  insert into unwanted_files select remote_key from media
  where erased_by is not null and remote_key is not null on conflict do nothing`);

/** A backup of the files can hold signatures that were erased after they were copied. */
export async function eraseFilesAgain(backend: FileBackend) {
  await noteErased(backend.pool);
  await removeUnwantedFiles(backend);
}
