import { z } from 'zod';
import { fieldKeySchema, fieldSchema, type Field, type TemplateKind } from '../forms/templates';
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
      }),
    )
    .max(limits.templateFields),
  content: textSchema().nullable(),
  assetType: shortText.nullable(),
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
  | 'unknown_failing_answer';

/** `path` is the place in the draft, such as `title` or `fields.2.options`. */
export interface TemplateProblem {
  path: string;
  code: TemplateProblemCode;
}

type Rule = [broken: boolean, path: string, code: TemplateProblemCode];

const brokenOf = (rules: Rule[], prefix = ''): TemplateProblem[] =>
  rules.flatMap(([broken, path, code]) => (broken ? { path: prefix + path, code } : []));

const trimmed = (texts: string[]) => texts.map((text) => text.trim());

function tidyField({ min, max, options, failOn, ...field }: Field): Field {
  const { type } = field;
  return {
    ...field,
    label: field.label.trim(),
    ...(type === 'number' && min != null && { min }),
    ...(type === 'number' && max != null && { max }),
    ...(type === 'choice' && options && { options: trimmed(options) }),
    ...((type === 'choice' || type === 'yesNoNa') && failOn && { failOn: trimmed(failOn) }),
  };
}

/** The draft as it is published: trimmed, and without settings left over from another type. */
export const tidyTemplate = (kind: TemplateKind, draft: TemplateDraft): TemplateDraft => ({
  title: draft.title.trim(),
  fields: draft.fields.map(tidyField),
  content: (kind === 'briefing' && draft.content?.trim()) || null,
  assetType: (kind === 'assetCheck' && draft.assetType?.trim()) || null,
});

function fieldRules(field: Field, keyIsRepeated: boolean): Rule[] {
  const options: readonly string[] =
    field.type === 'yesNoNa' ? ['yes', 'no'] : (field.options ?? []);
  const distinct = new Set(options);
  return [
    [!field.label, 'label', 'needs_label'],
    [!fieldKeySchema.safeParse(field.key).success, 'key', 'bad_key'],
    [keyIsRepeated, 'key', 'repeated_key'],
    [(field.min ?? -Infinity) > (field.max ?? Infinity), 'min', 'min_above_max'],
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

/** Everything that blocks publishing. */
export function templateProblems(kind: TemplateKind, draft: TemplateDraft): TemplateProblem[] {
  const { title, fields, content, assetType } = tidyTemplate(kind, draft);
  const keys = new Set<string>();
  return [
    ...brokenOf([
      [!title, 'title', 'needs_title'],
      [kind === 'assetCheck' && !assetType, 'assetType', 'needs_asset_type'],
      [kind === 'briefing' && !content, 'content', 'needs_content'],
      [kind !== 'briefing' && fields.length === 0, 'fields', 'needs_field'],
    ]),
    ...fields.flatMap((field, index) => {
      const rules = fieldRules(field, keys.has(field.key));
      keys.add(field.key);
      return brokenOf(rules, `fields.${index}.`);
    }),
  ];
}
