import type { AnyErrorCode } from '@toeboard/domain';
import { errorValues } from '@toeboard/domain/words';
import { i18n } from '../lib/i18n';

export type FailureCode = AnyErrorCode | 'unreachable' | 'unexpected';

export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    /** The server's own words, in the language that was asked for. */
    readonly said?: string,
  ) {
    super(said ?? code);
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

// Only the server knows which of several causes it was.
const isExplainedByServer = isOneOf('import_unreadable', 'import_too_large');

export const wordsForError = (error: unknown): string =>
  (error instanceof Failure && isExplainedByServer(error) && error.said) ||
  i18n.t(`errors.${codeOf(error)}`, errorValues);
