import type { TemplateKind } from '@toeboard/domain';
import { templateProblems } from '@toeboard/domain/admin';
import { i18n } from '../../lib/i18n';
import { draftOf, type Outline } from './editor';
import { isUnreadableLimit, numberLimits } from './questions';

/** Words for each part that is at fault, such as `title` or `options`. */
export type Faults = Partial<Record<string, string>>;

export interface Problems {
  count: number;
  ofTemplate: Faults;
  /** By the question's place. */
  ofQuestions: (Faults | undefined)[];
}

export const NO_PROBLEMS: Problems = { count: 0, ofTemplate: {}, ofQuestions: [] };

/** The paths of limits that are not numbers. A draft has no way to hold them. */
export const unreadableLimits = ({ questions }: Outline) =>
  questions.flatMap((question, index) =>
    numberLimits
      .filter((end) => question.type === 'number' && isUnreadableLimit(question[end]))
      .map((end) => `fields.${index}.${end}`),
  );

export function problemsOf(kind: TemplateKind, outline: Outline): Problems {
  const problems = structuredClone(NO_PROBLEMS);
  function add(path: string, words: string) {
    const [, index, part] = path.split('.');
    if (part) (problems.ofQuestions[Number(index)] ??= {})[part] ??= words;
    else problems.ofTemplate[path] = words;
    problems.count++;
  }

  for (const path of unreadableLimits(outline)) add(path, i18n.t('common.invalid.number'));
  for (const { path, code } of templateProblems(kind, draftOf(outline))) {
    add(path, i18n.t(`builder.problem.${code}`));
  }
  return problems;
}
