import { kilobytes, limits, megabytes } from '@toeboard/domain';
import { failureCodeOf, type FailureCode } from '~/api/failure';
import { i18n } from './i18n';

const sizes = {
  recordSize: kilobytes(limits.recordBytes),
  mediaSize: megabytes(limits.mediaBytes),
};

/** A code that errors.json lacks fails the type check here. */
export const wordsForCode = (code: FailureCode): string => i18n.t(`errors.${code}`, sizes);

export const wordsForError = (error: unknown) => wordsForCode(failureCodeOf(error));
