import { limits } from '@toeboard/domain';

// The part of XPath that a template has words for. Anything else is kept as `unknown`.

const MIRRORED = { '=': '=', '!=': '!=', '<': '>', '<=': '>=', '>': '<', '>=': '<=' } as const;
type Comparison = keyof typeof MIRRORED;

export interface Test {
  kind: 'test';
  /** A question's name, or `.` for the one that the rule belongs to. */
  name: string;
  operator: Comparison | 'selected';
  value: string | number;
}

export type Rule = Test | { kind: 'and' | 'or' | 'not'; parts: Rule[] } | { kind: 'unknown' };

const UNKNOWN: Rule = { kind: 'unknown' };
const MOST_TOKENS = 200;
const TOKEN = /\$\{[^${}]*\}|'[^']*'|"[^"]*"|-?(?:\d+\.?\d*|\.\d+)|[!<>]=|[\w-]+|\S/g;

const isComparison = (token = ''): token is Comparison => Object.hasOwn(MIRRORED, token);
const nameIn = (token = '') => (token === '.' ? token : /^\$\{(.+)\}$/.exec(token)?.[1]);

function testOf(subject: string | undefined, operator: Test['operator'], literal = ''): Rule {
  const name = nameIn(subject);
  const value = /^(['"]).*\1$/s.test(literal) ? literal.slice(1, -1) : Number(literal);
  const isLiteral = typeof value === 'string' || Number.isFinite(value);
  if (!name || !isLiteral) return UNKNOWN;
  return {
    kind: 'test',
    name,
    operator,
    value: operator === 'selected' ? String(value).trim() : value,
  };
}

/** The runs of tokens between each `word` that is outside all brackets. Null if those don't pair. */
function splitAt(word: string, tokens: readonly string[]) {
  const runs: string[][] = [[]];
  let depth = 0;
  for (const token of tokens) {
    depth += Number(token === '(') - Number(token === ')');
    if (depth < 0) return null;
    if (depth === 0 && token === word) runs.push([]);
    else runs.at(-1)?.push(token);
  }
  return depth === 0 ? runs : null;
}

function parseTest(tokens: readonly string[]): Rule {
  const [first, second, third, , fifth] = tokens;
  if (tokens.length === 3 && isComparison(second)) {
    return nameIn(first) ? testOf(first, second, third) : testOf(third, MIRRORED[second], first);
  }
  if (tokens.length !== 6) return UNKNOWN;
  const shape = tokens.with(2, '_').join(' ');
  if (shape === `selected ( _ , ${fifth} )`) return testOf(third, 'selected', fifth);
  const isAnswered = /^(count-selected|string-length) \( _ \) (> 0|>= 1|!= 0)$/.test(shape);
  return isAnswered ? testOf(third, '!=', "''") : UNKNOWN;
}

function parse(tokens: readonly string[]): Rule {
  for (const kind of ['or', 'and'] as const) {
    const runs = splitAt(kind, tokens);
    if (!runs) return UNKNOWN;
    if (runs.length > 1) return { kind, parts: runs.map(parse) };
  }
  const opensAt = tokens.at(-1) === ')' ? tokens.indexOf('(') : -1;
  if (opensAt === 0) return parse(tokens.slice(1, -1));
  if (opensAt === 1 && tokens[0] === 'not')
    return { kind: 'not', parts: [parse(tokens.slice(2, -1))] };
  return parseTest(tokens);
}

const partsOf = (rule: Rule): Rule[] =>
  rule.kind === 'and' ? rule.parts.flatMap(partsOf) : [rule];

/** The rules that must all hold for an expression to be true. */
export function rulesIn(expression: string): Rule[] {
  if (!expression) return [];
  // The reader cuts a very long cell, and what is left could mean something else.
  if (expression.length > limits.labelCharacters) return [UNKNOWN];
  const tokens = expression.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').match(TOKEN) ?? [];
  return tokens.length > MOST_TOKENS ? [UNKNOWN] : partsOf(parse(tokens));
}

/** Null stands for each part that is unknown. */
export function testsIn(rule: Rule): (Test | null)[] {
  if (rule.kind === 'unknown') return [null];
  return rule.kind === 'test' ? [rule] : rule.parts.flatMap(testsIn);
}

const asNumber = (value: string | number) => (value === '' ? NaN : Number(value));

function passes({ operator, value }: Test, answer: string | number) {
  if (operator === 'selected') return ` ${answer} `.includes(` ${value} `);
  const [left, right] = [asNumber(answer), asNumber(value)];
  const equal = typeof answer === typeof value ? answer === value : left === right;
  if (operator === '=' || operator === '!=') return equal === (operator === '=');
  if (left === right) return operator.endsWith('=');
  return operator.startsWith('<') ? left < right : left > right;
}

/** For a rule about one question. No answer is empty text, and several choices have spaces between. */
export function holds(rule: Rule, answer: string | number): boolean {
  if (rule.kind === 'unknown') return false;
  if (rule.kind === 'test') return passes(rule, answer);
  const isMet = (part: Rule) => holds(part, answer);
  if (rule.kind === 'and') return rule.parts.every(isMet);
  return rule.parts.some(isMet) === (rule.kind === 'or');
}
