import { auditPackRefusal, limits, mayView } from '@toeboard/domain';
import type { Period } from '@toeboard/domain/admin';
import type { Caller } from '../auth/callers';
import { countOf, selectDefects, selectRecords } from '../exports/selection';
import { checkViewAccess } from '../projects/view-access';
import { Refusal } from '../refusal';
import type { Backend } from '../services';

export type Scope = Awaited<ReturnType<typeof openScope>>;

/** Checks that the caller may have this pack, and fixes which records and defects it holds. */
export async function openScope(
  backend: Backend,
  caller: Caller,
  filters: Period & { projectId: string },
) {
  const access = await checkViewAccess(backend.pool, caller, filters.projectId, auditPackRefusal);
  const seesDefects = caller.oversees || mayView(access, 'defect');
  const tooMany = limits.auditPackItems + 1;
  const record = await selectRecords(backend, caller, filters, tooMany);
  const defect = seesDefects ? await selectDefects(backend, caller, filters, tooMany) : [];
  const count = countOf([...record, ...defect]);
  if (count >= tooMany) throw new Refusal('pack_too_large');
  return { caller, filters, selected: { record, defect }, count };
}
