import type { AnyErrorCode, ErrorBody } from '@toeboard/domain';
import type { AnyErrorBody } from '@toeboard/domain/admin';
import { errorValues } from '@toeboard/domain/words';
import { z } from 'zod';
import { wordsIn, type Words } from './locales/words';

const english = wordsIn();

export const messageOf = (code: AnyErrorCode, { t } = english) => t(`errors.${code}`, errorValues);

/** An answer from the error catalogue. Any other error is the server's own fault. */
export class Refusal extends Error {
  constructor(
    readonly code: AnyErrorCode,
    /** A string is a detail for a programmer or the operator, and stays English. */
    private readonly text: string | ((words: Words) => string) = (words) => messageOf(code, words),
    readonly handover?: ErrorBody['handover'],
  ) {
    super(typeof text === 'string' ? text : text(english));
  }

  bodyIn(words = english): AnyErrorBody {
    const { code, text, handover } = this;
    return { code, message: typeof text === 'string' ? text : text(words), handover };
  }
}

export function refuseIf(code: AnyErrorCode | null) {
  if (code) throw new Refusal(code);
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}

const ISSUES_SHOWN = 5;
const PATH_CHARACTERS = 100;

// Twice what the fullest record holds.
const MOST_VALUES_EXPLAINED = 20_000;

function isVast(input: unknown) {
  const values = [input];
  for (const value of values) {
    if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) continue;
    const inner: unknown[] = Object.values(value);
    if (values.length + inner.length > MOST_VALUES_EXPLAINED) return true;
    values.push(...inner);
  }
  return false;
}

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  // Parsing describes every fault, which can take a thousand times the memory of the input.
  if (isVast(input) && !z.validate(schema, input)) {
    throw new Refusal('invalid', 'A list in the request is too long, or holds the wrong things.');
  }
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const lines = parsed.error.issues
    .slice(0, ISSUES_SHOWN)
    .map(({ path, message }) =>
      path.length > 0 ? `${path.join('.').slice(0, PATH_CHARACTERS)}: ${message}` : message,
    );
  throw new Refusal('invalid', lines.join('; '));
}
