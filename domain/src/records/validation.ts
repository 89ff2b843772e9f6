import { answerProblem, isAnswered, untypedNumberProblem } from '../forms/answers';
import { shownFields } from '../forms/conditions';
import { countProblem, hasRepeats, problemAt, textProblem, type Problem } from '../forms/problems';
import type { Field } from '../forms/templates';
import { limits } from '../limits';
import { filesUsedBy, withoutHidden, type RecordContent } from './content';
import type { RecordKind } from './schemas';
import { isSignatureStale } from './signing';

function briefingProblems({ attendees }: RecordContent): Problem[] {
  if (!attendees?.length) return problemAt('attendees', { code: 'needs_attendee' });
  const members = attendees.flatMap(({ userId }) => userId ?? []);
  return [
    ...problemAt('attendees', countProblem(attendees.length, limits.attendees)),
    ...problemAt('attendees', hasRepeats(members) && { code: 'repeated' }),
  ];
}

function dayworkProblems({ lines, answers }: RecordContent): Problem[] {
  const unnamedClient = isAnswered(answers.clientSignature) && !isAnswered(answers.clientName);
  return [
    ...problemAt(
      'lines',
      lines?.length ? countProblem(lines.length, limits.dayworkLines) : { code: 'needs_line' },
    ),
    ...(lines ?? []).flatMap(({ label, qty, unit, operatives }, index) => [
      ...problemAt(`lines.${index}.label`, textProblem(label, limits.nameCharacters, true)),
      ...problemAt(
        `lines.${index}.operatives`,
        textProblem(operatives ?? '', limits.labelCharacters, false),
      ),
      ...problemAt(
        `lines.${index}.qty`,
        typeof qty === 'string' ? untypedNumberProblem(qty) : qty <= 0 && { code: 'not_positive' },
      ),
      ...problemAt(`lines.${index}.unit`, textProblem(unit, limits.nameCharacters, true)),
    ]),
    ...problemAt('answers.clientName', unnamedClient && { code: 'required' }),
  ];
}

const problemsOfKind: Partial<Record<RecordKind, (content: RecordContent) => Problem[]>> = {
  briefing: briefingProblems,
  daywork: dayworkProblems,
  assetCheck: ({ assetId }) => problemAt('assetId', !assetId && { code: 'required' }),
  diary: ({ answers: { labourCount } }) =>
    problemAt(
      'answers.labourCount',
      typeof labourCount === 'number' && !Number.isInteger(labourCount) && { code: 'not_whole' },
    ),
};

function answerProblems(content: RecordContent, fields: readonly Field[]): Problem[] {
  const problems: Problem[] = [];
  for (const field of shownFields(fields, content.answers)) {
    const problem =
      answerProblem(field, content.answers[field.key]) ??
      (isSignatureStale(content, fields, field) && { code: 'sign_again' as const });
    if (problem) problems.push({ ...problem, path: `answers.${field.key}` });
  }
  return problems;
}

function fileProblems(content: RecordContent, fields: readonly Field[]): Problem[] {
  const used = filesUsedBy(content, fields);
  const photos = used.filter(({ kind }) => kind === 'photo').length;
  const named = content.media && new Map(content.media.map(({ id, kind }) => [id, kind]));
  // A client may leave the list of files out, but one that sends it must send all of it.
  const differs =
    named != null &&
    (named.size > used.length || used.some(({ id, kind }) => named.get(id) !== kind));
  return [
    ...problemAt('media', countProblem(photos, limits.recordPhotos)),
    ...problemAt('media', hasRepeats(used.map(({ id }) => id)) && { code: 'repeated' }),
    ...problemAt('media', differs && { code: 'file_not_named' }),
  ];
}

function strayProblems(content: RecordContent, fields: readonly Field[]): Problem[] {
  const asked = new Set(fields.map(({ key }) => key));
  const paths = (['answers', 'remarks'] as const).flatMap((part) =>
    Object.keys(content[part] ?? {})
      .filter((key) => !asked.has(key))
      .map((key) => `${part}.${key}`),
  );
  if (content.kind !== 'briefing' && content.attendees?.length) paths.push('attendees');
  if (content.kind !== 'daywork' && content.lines?.length) paths.push('lines');
  return paths.map((path) => ({ path, code: 'unknown_field' }));
}

/** Everything that blocks Submit, judged against the record's own template version. */
export function recordProblems(sent: RecordContent, fields: readonly Field[]): Problem[] {
  const content = withoutHidden(sent, fields);
  return [
    ...answerProblems(content, fields),
    ...(problemsOfKind[content.kind]?.(content) ?? []),
    ...fileProblems(content, fields),
    ...strayProblems(content, fields),
  ];
}
