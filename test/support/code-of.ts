import { failureCodeOf } from '~/api/failure';

/** The code that an attempt failed with, or null if it worked. */
export const codeOf = (attempt: Promise<unknown>) => attempt.then(() => null, failureCodeOf);
