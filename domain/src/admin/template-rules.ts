import { z } from 'zod';
import { optionsOf, takesOptions, takesValue, testsFor } from '../forms/conditions';
import { canFail } from '../forms/failing';
import {
  conditionSchema,
  fieldKeySchema,
  fieldSchema,
  type Condition,
  type Field,
  type TemplateKind,
} from '../forms/templates';
import { limits } from '../limits';
import { textSchema } from '../primitives';

const shortText = textSchema(limits.nameCharacters);
const choices = z.array(shortText).max(limits.templateFields).nullish();

/** A template being built. It can be saved half done; `templateProblems` says what it still needs. */
export const templateDraftSchema = z.object({
  title: shortText,
  fields: z
    .array(
      fieldSchema.extend({
        key: shortText,
        label: textSchema(limits.labelCharacters),
        options: choices,
        failOn: choices,
        section: shortText.nullish(),
        showIf: conditionSchema.extend({ key: shortText, options: choices }).nullish(),
      }),
    )
    .max(limits.templateFields),
  content: textSchema().nullable(),
  assetType: shortText.nullable(),
  induction: z.boolean().optional(),
});
export type TemplateDraft = z.infer<typeof templateDraftSchema>;

export type TemplateProblemCode =
  | 'needs_title'
  | 'needs_field'
  | 'needs_content'
  | 'needs_asset_type'
  | 'needs_label'
  | 'bad_key'
  | 'repeated_key'
  | 'min_above_max'
  | 'needs_option'
  | 'empty_option'
  | 'repeated_option'
  | 'unknown_failing_answer'
  | 'pass_outside_range'
  | 'condition_not_earlier'
  | 'condition_unsuited'
  | 'condition_incomplete'
  | 'condition_unknown_option';

/** `path` is the place in the draft, such as `title` or `fields.2.options`. */
export interface TemplateProblem {
  path: string;
  code: TemplateProblemCode;
}

type Rule = [broken: boolean, path: string, code: TemplateProblemCode];

const brokenOf = (rules: Rule[], prefix = ''): TemplateProblem[] =>
  rules.flatMap(([broken, path, code]) => (broken ? { path: prefix + path, code } : []));

const trimmed = (texts: string[]) => texts.map((text) => text.trim());

const tidyCondition = ({ key, test, options, value }: Condition): Condition => ({
  key,
  test,
  ...(takesOptions(test) && options && { options: trimmed(options) }),
  ...(takesValue(test) && value != null && { value }),
});

function tidyField(field: Field): Field {
  const { key, type, required, min, max, passMin, passMax, options, failOn, weight } = field;
  const [section, guidance] = [field.section?.trim(), field.guidance?.trim()];
  const judged = canFail(field);
  return {
    key,
    label: field.label.trim(),
    type,
    required,
    ...(section && { section }),
    ...(guidance && { guidance }),
    ...(field.showIf && { showIf: tidyCondition(field.showIf) }),
    ...(type === 'number' && min != null && { min }),
    ...(type === 'number' && max != null && { max }),
    ...(type === 'number' && passMin != null && { passMin }),
    ...(type === 'number' && passMax != null && { passMax }),
    ...(type === 'choice' && options && { options: trimmed(options) }),
    ...(type === 'choice' && field.multiple && { multiple: true }),
    ...((type === 'choice' || type === 'yesNoNa') && failOn && { failOn: trimmed(failOn) }),
    ...(type === 'date' && field.withTime && { withTime: true }),
    ...(judged && field.critical && { critical: true }),
    ...(judged && weight != null && weight !== 1 && { weight }),
  };
}

/** The draft as it is published: trimmed, and without settings left over from another type. */
export const tidyTemplate = (kind: TemplateKind, draft: TemplateDraft): TemplateDraft => ({
  title: draft.title.trim(),
  fields: draft.fields.map(tidyField),
  content: (kind === 'briefing' && draft.content?.trim()) || null,
  assetType: (kind === 'assetCheck' && draft.assetType?.trim()) || null,
  induction: kind === 'briefing' && draft.induction === true,
});

function fieldRules(field: Field, keyIsRepeated: boolean): Rule[] {
  const options: readonly string[] =
    field.type === 'yesNoNa' ? ['yes', 'no'] : (field.options ?? []);
  const distinct = new Set(options);
  const { passMin, passMax } = field;
  const isRefused = (limit: Field['min']) =>
    limit != null && (limit < (field.min ?? limit) || limit > (field.max ?? limit));
  return [
    [!field.label, 'label', 'needs_label'],
    [!fieldKeySchema.safeParse(field.key).success, 'key', 'bad_key'],
    [keyIsRepeated, 'key', 'repeated_key'],
    [(field.min ?? -Infinity) > (field.max ?? Infinity), 'min', 'min_above_max'],
    [(passMin ?? -Infinity) > (passMax ?? Infinity), 'passMin', 'min_above_max'],
    [isRefused(passMin), 'passMin', 'pass_outside_range'],
    [isRefused(passMax), 'passMax', 'pass_outside_range'],
    [field.type === 'choice' && options.length === 0, 'options', 'needs_option'],
    [distinct.has(''), 'options', 'empty_option'],
    [distinct.size < options.length, 'options', 'repeated_option'],
    [
      (field.failOn ?? []).some((answer) => !distinct.has(answer)),
      'failOn',
      'unknown_failing_answer',
    ],
  ];
}

/** Why a condition cannot stand. `source` is the earlier question that it names, if there is one. */
export function conditionProblem(
  { test, options, value }: Condition,
  source: Field | undefined,
): TemplateProblemCode | null {
  if (!source) return 'condition_not_earlier';
  if (!testsFor(source).includes(test)) return 'condition_unsuited';
  if (takesValue(test) && value == null) return 'condition_incomplete';
  if (!takesOptions(test)) return null;
  if (!options?.length) return 'condition_incomplete';
  const offered = new Set(optionsOf(source));
  return options.every((option) => offered.has(option)) ? null : 'condition_unknown_option';
}

/** Everything that blocks publishing. */
export function templateProblems(kind: TemplateKind, draft: TemplateDraft): TemplateProblem[] {
  const { title, fields, content, assetType } = tidyTemplate(kind, draft);
  const earlier = new Map<string, Field>();
  return [
    ...brokenOf([
      [!title, 'title', 'needs_title'],
      [kind === 'assetCheck' && !assetType, 'assetType', 'needs_asset_type'],
      [kind === 'briefing' && !content, 'content', 'needs_content'],
      [kind !== 'briefing' && fields.length === 0, 'fields', 'needs_field'],
    ]),
    ...fields.flatMap((field, index) => {
      const rules = fieldRules(field, earlier.has(field.key));
      const unsound = field.showIf && conditionProblem(field.showIf, earlier.get(field.showIf.key));
      if (unsound) rules.push([true, 'showIf', unsound]);
      earlier.set(field.key, field);
      return brokenOf(rules, `fields.${index}.`);
    }),
  ];
}
