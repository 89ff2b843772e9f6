import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '@toeboard/domain';
import { REPOSITORY } from '../../../dev/expo';

const FOLDERS = ['src/lib/locales', 'domain/src/words'];

function lookUp(key: string, language: Language): string[] {
  const [subject, ...names] = key.split('.');
  const name = `${subject!.replace(/[A-Z]/g, '-$&').toLowerCase()}.json`;
  return FOLDERS.map((folder) => path.join(REPOSITORY, folder, language, name))
    .filter((file) => names.length > 0 && existsSync(file))
    .flatMap(
      (file) =>
        names.reduce((words, each) => words?.[each], JSON.parse(readFileSync(file, 'utf8'))) ?? [],
    );
}

/** Patterns for each plural form of a key, with anything in its placeholders, or for plain text. */
export function wordingsOf(key: string, language: Language) {
  const forms = ['', '_one', '_other'].flatMap((plural) => lookUp(key + plural, language));
  return (forms.length > 0 ? forms : [key]).map((words) =>
    words
      .replace(/[.?()*+|/]/g, '\\$&')
      .replace(/{{.*?}}/g, '.+')
      .replaceAll('\u00a0', '\\s'),
  );
}
