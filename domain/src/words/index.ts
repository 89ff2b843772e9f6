import type { AnyErrorCode } from '../errors';
import type { Language } from '../languages';
import { kilobytes, limits, megabytes } from '../limits';
import enErrors from './en/errors.json' with { type: 'json' };
import enTerms from './en/terms.json' with { type: 'json' };
import esErrors from './es/errors.json' with { type: 'json' };
import esTerms from './es/terms.json' with { type: 'json' };

// i18next resources that the phone app, the console and the server each mount among their own.

/** One language at a time, for a bundler to split. */
export { enErrors, enTerms, esErrors, esTerms };

/** Mounted as `terms`, so that a record reads the same on a phone, in the console and in its PDF. */
export const terms: Record<Language, typeof enTerms> = { en: enTerms, es: esTerms };

/** What the API says. A client lays its own wording over the codes that it can explain better. */
export const errorWords: Record<Language, Record<AnyErrorCode, string>> = {
  en: enErrors,
  es: esErrors,
};

/** Fills the placeholders of `errorWords`. */
export const errorValues = {
  requestSize: megabytes(limits.listBytes),
  listItems: limits.listItems,
  recordSize: kilobytes(limits.recordBytes),
  mediaSize: megabytes(limits.mediaBytes),
  documentSize: megabytes(limits.documentBytes),
  rows: limits.importRows,
  columns: limits.importColumns,
  importSize: megabytes(limits.importBytes),
  questions: limits.templateFields,
  templateSize: megabytes(limits.importedTemplateBytes),
  templateRows: limits.templateImportRows,
  packItems: limits.auditPackItems,
  cells: limits.workbookCells,
  characters: limits.workbookCharacters,
};
