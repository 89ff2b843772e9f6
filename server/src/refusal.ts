import { messageOf, type AnyErrorCode, type ErrorBody } from '@toeboard/domain';
import type { AnyErrorBody } from '@toeboard/domain/admin';
import { z } from 'zod';

/** An answer from the error catalogue. Any other error is the server's own fault. */
export class Refusal extends Error {
  constructor(
    readonly code: AnyErrorCode,
    message = messageOf(code),
    readonly handover?: ErrorBody['handover'],
  ) {
    super(message);
  }

  get body(): AnyErrorBody {
    return { code: this.code, message: this.message, handover: this.handover };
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
