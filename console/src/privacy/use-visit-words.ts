import { joinDetails } from '@toeboard/domain';
import type { Visit } from '@toeboard/domain/admin';
import { useSession } from '../auth/use-session';
import { formatDay, formatReference } from '../lib/format';

/** Enough of a record to tell a namesake by. */
export function useVisitWords() {
  const { projects } = useSession();
  return ({ kind, reference, projectId, date, company }: Visit) =>
    joinDetails(
      formatReference(kind, reference),
      projects.find(({ id }) => id === projectId)?.name,
      formatDay(date),
      company,
    );
}
