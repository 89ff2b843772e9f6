import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { i18n } from './i18n';

// Hermes leaves Intl's dates to the system, so the same day would read differently on each phone.
const dayFirst = {
  day: 'EEE d MMM yyyy',
  dayThisYear: 'EEE d MMM',
  date: 'd MMM yyyy',
  month: 'MMMM yyyy',
  shortMonth: 'MMM yyyy',
  weekday: 'EEEEEE',
};

export type DatePattern = keyof typeof dayFirst;

const british = { ...dayFirst, locale: enGB };
const spanish = { ...dayFirst, locale: es, month: "MMMM 'de' yyyy" };
const american = {
  ...dayFirst,
  locale: enUS,
  day: 'EEE, MMM d, yyyy',
  dayThisYear: 'EEE, MMM d',
  date: 'MMM d, yyyy',
};

export function dateStyle() {
  if (i18n.resolvedLanguage === 'es') return spanish;
  return i18n.language === 'en-US' ? american : british;
}
