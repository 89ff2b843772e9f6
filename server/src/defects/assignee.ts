import type { People } from '../people/sql';
import { checkInOrganisation } from '../writes/references';
import type { Admitted, AnyBody } from '../writes/subject';

/** Who a write assigns the defect to. Someone who has since left the project becomes nobody. */
export function assigneeOf(
  item: Admitted<AnyBody & { assigneeId?: string | null }>,
  people: People,
) {
  const { assigneeId } = item.body;
  if (!assigneeId) return assigneeId;
  checkInOrganisation(item, [assigneeId], people, 'unknown_person');
  return people.get(assigneeId)?.project_ids.includes(item.projectId) ? assigneeId : null;
}
