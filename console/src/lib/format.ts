import {
  decimalMarkOf,
  localDateOfDay,
  numberAsShown,
  type CaptureKind,
  type DaySpan,
} from '@toeboard/domain';
import { intlFormatDistance } from 'date-fns/intlFormatDistance';
import { i18n } from './i18n';

/** "7 Jan 2027", from YYYY-MM-DD. It is the same day in every time zone. */
export const formatDay = (day: string) =>
  localDateOfDay(day).toLocaleDateString(i18n.language, { dateStyle: 'medium' });

/** On a site's clock or, without a zone, on this computer's. */
export const formatInstant = (instant: string, timeZone?: string) =>
  new Date(instant).toLocaleString(i18n.language, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });

export const formatAgo = (instant: string) =>
  Date.now() - Date.parse(instant) < 60_000
    ? i18n.t('common.justNow')
    : intlFormatDistance(instant, Date.now(), { locale: i18n.language });

export function formatSize(bytes: number) {
  const kilobytes = Math.ceil(bytes / 1024);
  const [value, unit] = kilobytes < 1000 ? [kilobytes, 'kilobyte'] : [kilobytes / 1024, 'megabyte'];
  return value.toLocaleString(i18n.language, { style: 'unit', unit, maximumFractionDigits: 1 });
}

export const formatReference = (kind: CaptureKind, reference: number) =>
  `${i18n.t(`terms.kind.${kind}`)} #${reference}`;

/** "7 h 45 min", as the phone writes it. */
export function formatMinutes(total: number) {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  const unit = minutes === 0 ? 'hours' : hours === 0 ? 'minutes' : 'hoursMinutes';
  return i18n.t(`terms.duration.${unit}`, { hours, minutes });
}

/** "7:45", for a grid. */
export const formatMinutesBriefly = (total: number) =>
  `${Math.floor(total / 60)}:${String(total % 60).padStart(2, '0')}`;

const dayStyles = {
  initial: { weekday: 'narrow' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
} as const;

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export const formatDayAs = (style: keyof typeof dayStyles, day: string) =>
  localDateOfDay(day).toLocaleDateString(i18n.language, dayStyles[style]);

/** "4–10 Jan 2027", or an open-ended period. Empty when neither end is set. */
export function formatDays({ from, to }: Partial<DaySpan>) {
  if (from && to) {
    const days = new Intl.DateTimeFormat(i18n.language, { dateStyle: 'medium' });
    return days.formatRange(localDateOfDay(from), localDateOfDay(to));
  }
  const day = from || to;
  return day ? i18n.t(`common.days.${from ? 'since' : 'until'}`, { day: formatDay(day) }) : '';
}

export const formatTime = (instant: string, timeZone: string) =>
  new Date(instant).toLocaleTimeString(i18n.language, { timeStyle: 'short', timeZone });

export const formatCount = (count: number) => count.toLocaleString(i18n.language);

export const formatReading = (value: number) => numberAsShown(value, decimalMarkOf(i18n.language));

export const formatList = (items: Iterable<string>, type?: Intl.ListFormatType) =>
  new Intl.ListFormat(i18n.language, { type }).format(items);
