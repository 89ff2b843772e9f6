import { localDateOfDay } from '@toeboard/domain';
import { queryString, type QueryValues } from '@toeboard/domain/admin';
import { i18n } from '../lib/i18n';

/** "7 h 45 min", as the phone writes it. */
export function formatMinutes(total: number) {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  const unit = minutes === 0 ? 'hours' : hours === 0 ? 'minutes' : 'hoursMinutes';
  return i18n.t(`timesheets.unit.${unit}`, { hours, minutes });
}

/** "7:45", for a grid. */
export const formatMinutesBriefly = (total: number) =>
  `${Math.floor(total / 60)}:${String(total % 60).padStart(2, '0')}`;

const dayStyles = {
  weekday: { weekday: 'short', day: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
} as const;

export const formatDayAs = (style: keyof typeof dayStyles, day: string) =>
  localDateOfDay(day).toLocaleDateString(i18n.language, dayStyles[style]);

/** Makes the addresses of one project's filtered lists. */
export const listsOf =
  (projectId: string) =>
  (section: 'records' | 'defects' | 'timesheets' | 'checks', filters: QueryValues = {}) =>
    `/${section}?${queryString({ projectId, ...filters })}`;

export type ListLink = ReturnType<typeof listsOf>;
