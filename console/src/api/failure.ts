import { kilobytes, limits, megabytes, type AnyErrorCode } from '@toeboard/domain';
import { i18n } from '../lib/i18n';

export type FailureCode = AnyErrorCode | 'unreachable' | 'unexpected';

export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string = code,
  ) {
    super(message);
  }
}

export const codeOf = (error: unknown) => (error instanceof Failure ? error.code : 'unexpected');

const isOneOf =
  (...codes: FailureCode[]) =>
  (error: unknown) =>
    codes.includes(codeOf(error));

export const isPassing = isOneOf('unreachable', 'unavailable', 'internal');

export const endsSignIn = isOneOf(
  'token_expired',
  'signed_out',
  'account_disabled',
  'no_console_access',
  'csrf_failed',
);

export const wordsForError = (error: unknown): string =>
  i18n.t(`errors.${codeOf(error)}`, {
    recordSize: kilobytes(limits.recordBytes),
    mediaSize: megabytes(limits.mediaBytes),
    documentSize: megabytes(limits.documentBytes),
    importSize: megabytes(limits.importBytes),
    packItems: limits.auditPackItems,
    cells: limits.workbookCells,
    questions: limits.templateFields,
    templateRows: limits.templateImportRows,
    templateSize: megabytes(limits.importedTemplateBytes),
    rows: limits.importRows,
    columns: limits.importColumns,
    serverWords: error instanceof Failure ? error.message : '',
  });
