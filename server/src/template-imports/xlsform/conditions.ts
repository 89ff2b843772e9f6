import type { Condition, Field } from '@toeboard/domain';
import type { Choice } from './choices';
import { holds, rulesIn, testsIn, type Rule } from './expressions';
import { fitOf } from './fit';

// An XLSForm shows a question when all of its clauses hold, its groups' included. A template has one
// test of one earlier answer. So a question must be shown whenever the XLSForm would show it, and
// may be required only if it is shown at no other time.

export interface Clause {
  rule: Rule;
  /** The same for clauses that say the same. */
  id: string;
  tests: number;
  /** The one question that it tests, if it is understood and tests no other. */
  subject: string | undefined;
}

/** An earlier question, which a condition can test. */
export interface Source {
  field: Field;
  choices: readonly Choice[];
  row: number;
  clauses: ReadonlySet<string>;
  /** It is shown exactly when the XLSForm shows it. */
  exact: boolean;
  /** What its own condition tests. */
  source: Source | undefined;
}

export interface Carried {
  showIf?: Condition;
  source?: Source;
  /** The condition says all that the clauses do, given that its source is shown rightly. */
  whole: boolean;
}

const MOST_TESTS = 40;

export const clausesIn = (expression: string): Clause[] =>
  rulesIn(expression).map((rule) => {
    const names = testsIn(rule).map((test) => test?.name);
    const subject = new Set(names).size === 1 ? names[0] : undefined;
    return { rule, id: JSON.stringify(rule), tests: names.length, subject };
  });

/** A hidden question hides those that test it, so they need not repeat its clauses. */
const implies = (source: Source | undefined, clause: Clause): boolean =>
  source !== undefined && (source.clauses.has(clause.id) || implies(source.source, clause));

export function carry(clauses: readonly Clause[], sources: ReadonlyMap<string, Source>): Carried {
  if (clauses.length === 0) return { whole: true };
  if (clauses.reduce((sum, { tests }) => sum + tests, 0) > MOST_TESTS) return { whole: false };

  const ids = new Set(clauses.map(({ id }) => id));
  const sourceOf = ({ subject }: Clause) => (subject ? sources.get(subject) : undefined);
  const tested = new Set(clauses.flatMap((clause) => sourceOf(clause) ?? []));

  for (const source of [...tested].sort((a, b) => b.row - a.row)) {
    const own = clauses.filter((clause) => sourceOf(clause) === source);
    const rule: Rule = { kind: 'and', parts: own.map((clause) => clause.rule) };
    // `${a} != 'no'` is true while `a` has no answer, and no condition of ours is.
    const mustHaveAnswer = source.field.required && [...source.clauses].every((id) => ids.has(id));
    const fit = (mustHaveAnswer || !holds(rule, '')) && fitOf(source.field, rule, source.choices);
    if (!fit) continue;
    const coversAll = clauses.every((clause) => own.includes(clause) || implies(source, clause));
    return { showIf: fit.showIf, source, whole: fit.exact && coversAll };
  }
  return { whole: false };
}
