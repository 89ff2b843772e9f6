import {
  dayInZone,
  decimalMarkOf,
  numberAsShown,
  pickLocale,
  timeInZone,
  type Locale,
} from '@toeboard/domain';
import { errorWords, terms } from '@toeboard/domain/words';
import { createInstance } from 'i18next';
import { LRUCache } from 'lru-cache';
import * as en from './en';
import * as es from './es';

const resources = {
  en: { server: { ...en, terms: terms.en, errors: errorWords.en } },
  es: { server: { ...es, terms: terms.es, errors: errorWords.es } },
};

type Catalogue = typeof resources.en.server;

declare module 'i18next' {
  interface ResourceNamespaceMap {
    server: Catalogue;
  }
}

function createWords({ language, tag }: Locale) {
  const counts = new Intl.NumberFormat(tag);
  const decimalMark = decimalMarkOf(tag);
  const dates = (style: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(tag, { ...style, timeZone: 'UTC' });
    return (day: string, time = '00:00') => format.format(new Date(`${day}T${time}Z`));
  };
  const dayAndTime = dates({ dateStyle: 'medium', timeStyle: 'short' });

  const i18n = createInstance();
  // The result is plain text. Whatever puts it in a page escapes all of it.
  void i18n.init({ lng: tag, resources, interpolation: { escapeValue: false } });
  // i18next's own keeps a formatter for every distinct set of values, for good.
  i18n.services.formatter?.add('number', (value: number) => counts.format(value));
  const plain: Catalogue = resources[language].server;

  return {
    language,
    tag,
    t: i18n.getFixedT(tag, 'server'),
    /** The texts that take no values, for spreadsheets: `t` costs too much for each of a million cells. */
    plain,
    count: (value: number) => counts.format(value),
    /** What someone measured or typed. */
    reading: (value: number) => numberAsShown(value, decimalMark),
    day: dates({ dateStyle: 'medium' }),
    fullDay: dates({ dateStyle: 'full' }),
    dayAndTime,
    instant: (instant: string | Date, timeZone: string) =>
      dayAndTime(dayInZone(instant, timeZone), timeInZone(instant, timeZone)),
  };
}

/** How to write for one reader. */
export type Words = ReturnType<typeof createWords>;

const byTag = new LRUCache<string, Words>({
  max: 100,
  memoMethod: (tag) => createWords(pickLocale([tag])),
});

/** From BCP 47 tags, best first. With none that we know, British English. */
export const wordsIn = (...tags: (string | null)[]) =>
  byTag.memo(pickLocale(tags.filter((tag) => tag !== null)).tag);
