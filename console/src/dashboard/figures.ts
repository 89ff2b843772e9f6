import { defectStatusSchema, needsFixing } from '@toeboard/domain';
import { MOST_COUNTED, type Dashboard } from '@toeboard/domain/admin';
import { i18n } from '../lib/i18n';
import type { ListLink } from '../reports/format';

export interface PartProps {
  dashboard: Dashboard;
  list: ListLink;
}

export const UNFIXED = defectStatusSchema.options.filter(needsFixing);

/** The sum of some backlogs, with a plus where the server stopped counting one. */
export function formatBacklog(...parts: { count: number }[]) {
  const total = parts.reduce((sum, { count }) => sum + count, 0).toLocaleString(i18n.language);
  return parts.some(({ count }) => count >= MOST_COUNTED) ? `${total}+` : total;
}
