import { joinDetails, shiftDay, type Asset } from '@toeboard/domain';
import { formatNearDay } from '~/lib/format';
import { i18n } from '~/lib/i18n';
import type { RecordFilter } from '~/services/records/filters';

// The longest comes first: cut off by the screen's edge, it shows that the row scrolls.
export const switches = ['assignedToMe', 'mine', 'overdue'] as const;

export const periodsUpTo = (today: string) =>
  [
    { name: 'today', from: today, to: today },
    { name: 'yesterday', from: shiftDay(today, -1), to: shiftDay(today, -1) },
    { name: 'week', from: shiftDay(today, -6), to: today },
    { name: 'month', from: shiftDay(today, -29), to: today },
  ] as const;

function describeDates({ from, to }: RecordFilter, today: string): string | undefined {
  if (!from && !to) return undefined;
  const period = periodsUpTo(today).find((each) => each.from === from && each.to === to);
  if (period) return i18n.t(`records.filter.period.${period.name}`);
  const days = { from: from && formatNearDay(from, today), to: to && formatNearDay(to, today) };
  if (from === to) return days.from;
  return i18n.t(`records.filter.${from && to ? 'between' : from ? 'since' : 'until'}`, days);
}

/** Every filter that is on, since some chips are always scrolled out of sight. */
export const describeFilter = (filter: RecordFilter, today: string, asset: Asset | undefined) =>
  joinDetails(
    filter.assetId && (asset?.tag ?? i18n.t('records.detail.asset')),
    filter.kinds?.map((kind) => i18n.t(`terms.kind.${kind}`)).join(', '),
    filter.statuses?.map((status) => i18n.t(`terms.status.${status}`)).join(', '),
    describeDates(filter, today),
    ...switches.map((name) => filter[name] && i18n.t(`records.filter.${name}`)),
  );
