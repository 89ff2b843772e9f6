import { fieldsOf, limits } from '@toeboard/domain';
import type { VisitorRecords } from '@toeboard/domain/admin';
import type { Caller } from '../auth/callers';
import { readRecords } from '../exports/record-rows';
import { selectRecords } from '../exports/selection';
import type { Backend } from '../services';
import { seekVisitor } from './anonymise';
import { partsOf } from './details';

/** The briefings and dayworks that name a visitor now, so that an admin can spot a namesake. */
export async function findVisitor(backend: Backend, caller: Caller, name: string) {
  const { pool, time } = backend;
  const visitor = await seekVisitor(pool, caller.user, name, new Date(time.now()));
  const kind = ['briefing' as const, 'daywork' as const];
  const shares = await selectRecords(backend, caller, { kind, search: name });
  const found: VisitorRecords = { total: 0, records: [] };
  for await (const page of readRecords(pool, shares)) {
    for (const { id, reference, date, project, content: body } of page) {
      const fields = fieldsOf(body.kind, null) ?? [];
      if (!partsOf(visitor, { body, fields, author_id: '', startedAtMs: 0 }).isNamed) continue;
      if ((found.total += 1) > limits.listItems) continue;
      found.records.push({ id, reference, date, projectId: project.id, kind: body.kind });
    }
  }
  return found;
}
