import type { Question } from './questions';

// Moving or deleting a question leaves every condition valid, and every heading over its section.

/** Takes questions out. Each leaves its heading to the next in its section, if any stays. */
function lift(questions: Question[], keys: ReadonlySet<string>) {
  const [lifted, rest]: [Question[], Question[]] = [[], []];
  let headed: Question | undefined;
  for (const question of questions) {
    if (keys.has(question.key)) {
      lifted.push(question);
      if (question.section) headed = question;
      continue;
    }
    if (headed && !question.section) {
      lifted[lifted.indexOf(headed)] = { ...headed, section: null };
      rest.push({ ...question, section: headed.section });
    } else rest.push(question);
    headed = undefined;
  }
  return { lifted, rest };
}

/**
 * A question takes along the follow-ups that come straight after it, and any that it passes. It
 * stops under the question that it depends on. Null when it cannot move that way at all.
 */
export function moved(questions: Question[], from: number, to: number): Question[] | null {
  const question = questions[from];
  if (!question) return null;
  const keys = new Set([question.key]);
  let passed: Question | undefined;
  for (const [step, later] of questions.slice(from + 1).entries()) {
    if (passed && from + step >= to) break;
    if (later.rule && keys.has(later.rule.key)) keys.add(later.key);
    else if (to < from) break;
    else passed = later;
  }
  const { lifted, rest } = lift(questions, keys);
  const after = (key?: string) => rest.findIndex((each) => each.key === key) + 1;
  if (to > from) return passed ? rest.toSpliced(after(passed.key), 0, ...lifted) : null;

  const place = Math.max(to, after(question.rule?.key));
  const [first, ...followUps] = lifted;
  const displaced = rest[place];
  if (place >= from || !first || !displaced) return null;
  if (lifted.some(({ section }) => section)) return rest.toSpliced(place, 0, ...lifted);
  return rest.toSpliced(place, 1, { ...first, section: displaced.section }, ...followUps, {
    ...displaced,
    section: null,
  });
}

/** Its follow-ups take on its own condition, so they are asked whenever it would have been. */
export const removed = (questions: Question[], { key, rule }: Question): Question[] =>
  lift(questions, new Set([key])).rest.map((each) =>
    each.rule?.key === key ? { ...each, rule } : each,
  );

/** Puts back a question that was removed from `before`, as far as the changes since then allow. */
export function restored(questions: Question[], question: Question, before: Question[]) {
  const index = before.indexOf(question);
  const followUps = new Set(
    before.filter(({ rule }) => rule?.key === question.key).map(({ key }) => key),
  );
  const place = Math.max(index, questions.findIndex(({ key }) => key === question.rule?.key) + 1);
  const heir = question.section && questions.find(({ section }) => section === question.section);
  const takesHeading = !heir || heir === questions[place];
  const later = questions.slice(place).map((each) => ({
    ...each,
    ...(takesHeading && each === heir && { section: null }),
    ...(followUps.has(each.key) &&
      each.rule === question.rule && { rule: before.find(({ key }) => key === each.key)?.rule }),
  }));
  return [
    ...questions.slice(0, place),
    takesHeading ? question : { ...question, section: null },
    ...later,
  ];
}
