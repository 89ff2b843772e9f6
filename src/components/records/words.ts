import { dayInZone } from '@toeboard/domain';
import { formatDay, formatNearDay, formatTime, titleOf } from '~/lib/format';
import { i18n } from '~/lib/i18n';
import type { Summary } from '~/models/cache';

/** "Inspection #12", or "Inspection" until the server has numbered it. */
export function referenceOf({ kind, reference }: Pick<Summary, 'kind' | 'reference'>) {
  const name = i18n.t(`terms.kind.${kind}`);
  return reference === null ? name : i18n.t('records.reference', { kind: name, reference });
}

/** Where the kind is already named, a diary goes by its day. */
export const headingOf = (row: Summary) =>
  row.kind === 'diary' ? formatDay(row.date) : titleOf(row);

/** "Today, 07:30" or "Mon 4 Jan, 07:30", on the site's clock. */
export const formatNearTime = (instant: string, timeZone: string, today: string) =>
  `${formatNearDay(dayInZone(instant, timeZone), today)}, ${formatTime(instant, timeZone)}`;
