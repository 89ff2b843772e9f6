import { readdirSync, readFileSync } from 'node:fs';
import { languageSchema } from '@toeboard/domain';
import { describe, expect, test } from 'vitest';

const FOLDERS = [
  'domain/src/words',
  'server/src/locales',
  'src/lib/locales',
  'console/src/locales',
];

// i18next takes `_zero` in any language, so it is a text like any other.
const PLURAL = /_(one|two|few|many|other)$/;
const SLOT = /\{\{[^}]*\}\}|\$t\([^)]*\)|<\/?\w+ ?\/?>/g;

const flatten = (key, value) =>
  typeof value === 'string' || Array.isArray(value)
    ? [[key, [value].flat().join('\n')]]
    : Object.entries(value).flatMap(([name, inner]) => flatten(`${key}.${name}`, inner));

function textsIn(folder, language) {
  const url = new URL(`../${folder}/${language}/`, import.meta.url);
  const files = readdirSync(url).filter((name) => name.endsWith('.json'));
  return new Map(
    files.flatMap((name) => flatten(name, JSON.parse(readFileSync(new URL(name, url), 'utf8')))),
  );
}

const distinct = (list) => [...new Set(list)].sort();

/** A singular may spell its count out, as in "Every day". */
const slotsOf = (key, text) =>
  distinct(text.match(SLOT)).filter(
    (slot) => !(key.endsWith('_one') && slot.startsWith('{{count')),
  );

describe.each(FOLDERS)('%s', (folder) => {
  const english = textsIn(folder, 'en');

  describe.each(languageSchema.options)('in %s', (language) => {
    const texts = textsIn(folder, language);

    test('has every text, in each of the language’s plural forms', () => {
      const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
      const wanted = [...english.keys()].flatMap((key) =>
        english.has(key.replace(PLURAL, '_other'))
          ? forms.map((form) => key.replace(PLURAL, `_${form}`))
          : key,
      );
      expect(wanted.length).toBeGreaterThan(0);
      expect(distinct([...texts.keys()].filter((key) => texts.get(key)))).toEqual(distinct(wanted));
    });

    test('has the placeholders and tags of the English', () => {
      for (const [key, text] of texts) {
        const source = english.get(key) ?? english.get(key.replace(PLURAL, '_other')) ?? '';
        expect.soft(slotsOf(key, text), key).toEqual(slotsOf(key, source));
      }
    });
  });
});
