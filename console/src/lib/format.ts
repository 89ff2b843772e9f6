import { localDateOfDay, type CaptureKind } from '@toeboard/domain';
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
  `${i18n.t(`common.kind.${kind}`)} #${reference}`;
