import {
  dayInZone,
  localDateOfDay,
  shiftDay,
  timeInZone,
  type CaptureKind,
} from '@toeboard/domain';
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { dateStyle, type DatePattern } from './date-styles';
import { i18n } from './i18n';

type Instant = string | number;

const oneDecimal = (value: number) => Math.round(value * 10) / 10;

/** "Thu 7 Jan 2027", from YYYY-MM-DD. It is the same day in every time zone. */
export function formatDay(day: string, pattern: DatePattern = 'day') {
  const style = dateStyle();
  return format(localDateOfDay(day), style[pattern], { locale: style.locale });
}

/** "Today", "Yesterday", "Tomorrow" or "Thu 7 Jan", with the year unless it is this one. */
export function formatNearDay(day: string, today: string): string {
  if (day === today) return i18n.t('common.today');
  if (day === shiftDay(today, -1)) return i18n.t('common.yesterday');
  if (day === shiftDay(today, 1)) return i18n.t('common.tomorrow');
  const thisYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDay(day, thisYear ? 'dayThisYear' : 'day');
}

/** "07:30", on the site's clock. */
export const formatTime = timeInZone;

/** "7 Jan 2027, 07:30", on the site's clock. */
export const formatDateTime = (instant: Instant, timeZone: string) =>
  `${formatDay(dayInZone(instant, timeZone), 'date')}, ${formatTime(instant, timeZone)}`;

/** "just now", "5 min ago", "3 h ago" or "2 days ago". */
export function formatAgo(instant: Instant, nowMs: number): string {
  const minutes = Math.floor((nowMs - new Date(instant).getTime()) / millisecondsInMinute);
  if (minutes < 1) return i18n.t('common.ago.now');
  if (minutes < minutesInHour) return i18n.t('common.ago.minutes', { count: minutes });
  return minutes < minutesInDay
    ? i18n.t('common.ago.hours', { count: Math.floor(minutes / minutesInHour) })
    : i18n.t('common.ago.days', { count: Math.floor(minutes / minutesInDay) });
}

/** "12 h 40 min", "7 h" or "5 min". */
export function formatDuration(durationMs: number): string {
  const total = Math.max(0, Math.floor(durationMs / millisecondsInMinute));
  const hours = Math.floor(total / minutesInHour);
  const minutes = total % minutesInHour;
  if (hours === 0) return i18n.t('terms.duration.minutes', { minutes });
  if (minutes === 0) return i18n.t('terms.duration.hours', { hours });
  return i18n.t('terms.duration.hoursMinutes', { hours, minutes });
}

/** "2.125" or "2,125", never rounded. */
export const formatNumber = (value: number) => i18n.t('common.unit.none', { value });

/** "From 1 to 30" or "Passes at 5 or less". Undefined if it has no bounds. */
export function formatRange(kind: 'range' | 'passes', from?: number | null, to?: number | null) {
  const [min, max] = [from, to].map((bound) => (bound == null ? undefined : formatNumber(bound)));
  if (!min && !max) return undefined;
  return i18n.t(`terms.${kind}.${min && max ? 'between' : min ? 'atLeast' : 'atMost'}`, {
    min,
    max,
  });
}

/** "320 m" or "1.2 km". */
export const formatDistance = (metres: number) =>
  Math.round(metres) < 1000
    ? i18n.t('common.unit.metres', { value: Math.round(metres) })
    : i18n.t('common.unit.kilometres', { value: oneDecimal(metres / 1000) });

/** "340 kB", "2.4 MB" or "1.1 GB". */
export function formatSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  if (kilobytes < 1000) return i18n.t('common.unit.kilobytes', { value: kilobytes });
  const megabytes = oneDecimal(kilobytes / 1024);
  if (megabytes < 1000) return i18n.t('common.unit.megabytes', { value: megabytes });
  return i18n.t('common.unit.gigabytes', { value: oneDecimal(megabytes / 1024) });
}

/** A record's or a defect's own title or, lacking one, the name of its kind. */
export const titleOf = ({ title, kind }: { title: string; kind: CaptureKind }) =>
  title || i18n.t(`terms.kind.${kind}`);
