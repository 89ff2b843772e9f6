import { limits } from '@toeboard/domain';
import { Failure } from '../api/failure';

export const TABLE_FILES = '.csv,.tsv,.txt,.xlsx';

/** A copy, so that what is imported is what was previewed, even if the file is saved again. */
export async function snapshotOf(file: File) {
  if (file.size > limits.importBytes) throw new Failure('import_too_large');
  return { id: crypto.randomUUID(), file: new File([await file.arrayBuffer()], file.name) };
}
