import type { z } from 'zod';

export type ProblemDetail =
  | { code: 'required' | 'not_a_number' | 'not_whole' | 'not_positive' | 'not_an_option' }
  | { code: 'wrong_type' | 'unknown_field' | 'file_not_named' | 'repeated' }
  | { code: 'needs_attendee' | 'needs_line' | 'needs_time' | 'sign_again' | 'record_too_large' }
  | { code: 'below_min' | 'above_max' | 'too_long' | 'too_many'; limit: number }
  | { code: 'ambiguous_number'; readings: [decimal: number, thousands: number] };

/** What blocks Submit. `path` is the place in the draft, such as `answers.depth` or `lines.2.qty`. */
export type Problem = ProblemDetail & { path: string };

export type Checked<T> = { ok: true; value: T } | { ok: false; problems: Problem[] };

export const problemAt = (path: string, detail: ProblemDetail | null | false): Problem[] =>
  detail ? [{ ...detail, path }] : [];

export function textProblem(text: string, limit: number, required: boolean): ProblemDetail | null {
  if (required && !text.trim()) return { code: 'required' };
  return text.length > limit ? { code: 'too_long', limit } : null;
}

export const hasRepeats = (values: readonly string[]) => new Set(values).size < values.length;

export const countProblem = (count: number, limit: number): ProblemDetail | null =>
  count > limit ? { code: 'too_many', limit } : null;

function detailOf(issue: z.core.$ZodIssue): ProblemDetail {
  if (issue.code === 'too_big' && issue.origin === 'string')
    return { code: 'too_long', limit: Number(issue.maximum) };
  return { code: issue.code === 'too_small' ? 'required' : 'wrong_type' };
}

/** The schema's output. What it refuses comes back as problems, so that Submit never throws. */
export function checkedBy<T>(schema: z.ZodType<T>, input: unknown): Checked<T> {
  const { data, error } = schema.safeParse(input);
  if (!error) return { ok: true, value: data };
  const problems = error.issues.map((issue) => ({
    ...detailOf(issue),
    path: issue.path.join('.'),
  }));
  return { ok: false, problems };
}

/** One line for an API error's message. */
export const describeProblems = (problems: readonly Problem[]) =>
  problems
    .slice(0, 5)
    .map((p) => `${p.path}: ${p.code.replace(/_/g, ' ')}${'limit' in p ? ` (${p.limit})` : ''}`)
    .join('; ');
