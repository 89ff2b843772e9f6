import { defectStatusSchema, needsFixing } from '@toeboard/domain';
import { MOST_COUNTED, type Dashboard } from '@toeboard/domain/admin';
import { formatCount } from '../lib/format';
import type { ListLink } from '../reports/list-links';

export interface PartProps {
  dashboard: Dashboard;
  list: ListLink;
}

export const UNFIXED = defectStatusSchema.options.filter(needsFixing);

/** The sum of some backlogs, with a plus where the server stopped counting one. */
export function formatBacklog(...parts: { count: number }[]) {
  const total = formatCount(parts.reduce((sum, { count }) => sum + count, 0));
  return parts.some(({ count }) => count >= MOST_COUNTED) ? `${total}+` : total;
}
