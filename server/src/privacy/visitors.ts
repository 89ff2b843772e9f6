import { excerptOf, fieldsOf, limits } from '@toeboard/domain';
import type { VisitorRecords } from '@toeboard/domain/admin';
import type { Caller } from '../auth/callers';
import { readRecords } from '../exports/record-rows';
import { selectRecords } from '../exports/selection';
import type { Backend } from '../services';
import { seekVisitor } from './anonymise';
import { partsOf } from './details';
import type { Sought } from './names';

/** The briefings and dayworks that now give this name with no account, for an admin to look over. */
export async function* visitsOf(backend: Backend, caller: Caller, person: Sought, name: string) {
  const anyone = { ...person, id: 'visitor', signings: null };
  const kind = ['briefing' as const, 'daywork' as const];
  const shares = await selectRecords(backend, caller, { kind, search: name });
  for await (const page of readRecords(backend.pool, shares)) {
    for (const { id, reference, date, project, content: body } of page) {
      const fields = fieldsOf(body.kind, null) ?? [];
      const own = partsOf(anyone, { body, fields, author_id: '', startedAtMs: 0 });
      if (!own.isNamed) continue;
      const company = excerptOf([
        own.isClient && body.answers.clientCompany,
        ...own.attendees.map((attendee) => attendee.company),
      ]);
      const visit = { id, reference, date, company, projectId: project.id, kind: body.kind };
      yield { visit, asGuest: own.isClient || own.attendees.length > 0 };
    }
  }
}

export async function findVisitor(backend: Backend, caller: Caller, name: string) {
  const visitor = await seekVisitor(backend.pool, caller.user, name, new Date(backend.time.now()));
  const found: VisitorRecords = { total: 0, records: [] };
  for await (const { visit } of visitsOf(backend, caller, visitor, name)) {
    if ((found.total += 1) <= limits.listItems) found.records.push(visit);
  }
  return found;
}
