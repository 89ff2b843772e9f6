import { z } from 'zod';
import { limits } from '../limits';
import { idSchema, nameSchema, textSchema } from '../primitives';

export const fieldTypeSchema = z.enum([
  'text',
  'number',
  'yesNoNa',
  'choice',
  'date',
  'photo',
  'signature',
  'location',
]);
export type FieldType = z.infer<typeof fieldTypeSchema>;

export const yesNoNa = ['yes', 'no', 'na'] as const;

// Keys index plain objects and form paths, so they hold no dots and shadow nothing inherited.
export const fieldKeySchema = z
  .string()
  .regex(/^[A-Za-z][\w-]{0,63}$/)
  .refine((key) => !(key in Object.prototype) && key !== 'prototype', 'This key is reserved');

export const optionTests = ['oneOf', 'notOneOf'] as const;
export const numberTests = ['below', 'atMost', 'equals', 'atLeast', 'above'] as const;

/** A test of the answer to an earlier question. */
export const conditionSchema = z.object({
  key: fieldKeySchema,
  test: z.enum([...optionTests, ...numberTests, 'failed', 'answered']),
  /** For the option tests. */
  options: z.array(nameSchema).nullish(),
  /** For the number tests. */
  value: z.number().nullish(),
});
export type Condition = z.infer<typeof conditionSchema>;
export type ConditionTest = Condition['test'];

export const fieldSchema = z.object({
  key: fieldKeySchema,
  label: textSchema(limits.labelCharacters).trim().min(1),
  type: fieldTypeSchema,
  required: z.boolean(),
  min: z.number().nullish(),
  max: z.number().nullish(),
  options: z.array(nameSchema).nullish(),
  /** The answers that fail this item. A yes/no/NA field without it fails on "no". */
  failOn: z.array(nameSchema).nullish(),
  /** In an asset check, failing this item puts the asset out of use. */
  critical: z.boolean().nullish(),
  /** The heading of a section that starts here and runs to the next one. */
  section: nameSchema.nullish(),
  guidance: textSchema(limits.noteCharacters).nullish(),
  showIf: conditionSchema.nullish(),
  /** A choice takes a list of options. */
  multiple: z.boolean().nullish(),
  /** A date takes a time too. */
  withTime: z.boolean().nullish(),
  /** A number outside these is recorded, and fails. One outside `min` and `max` is refused. */
  passMin: z.number().nullish(),
  passMax: z.number().nullish(),
  /** Its points in the score. The default is 1, and 0 leaves it out. */
  weight: z.int().min(0).max(limits.scoreWeight).nullish(),
});
export type Field = z.infer<typeof fieldSchema>;

export const templateKindSchema = z.enum(['form', 'inspection', 'briefing', 'assetCheck']);
export type TemplateKind = z.infer<typeof templateKindSchema>;

/** One version of a template. Its content never changes, and it is never removed. */
export const templateSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  kind: templateKindSchema,
  title: z.string(),
  version: z.int(),
  fields: z.array(fieldSchema),
  /** True for the one version that new records start from. */
  published: z.boolean(),
  /** What a briefing presents. */
  content: z.string().nullable(),
  /** The type of asset that a check is for. */
  assetType: z.string().nullable(),
  /** A briefing for newcomers, which the rest of the crew need not sign. */
  induction: z.boolean().optional(),
});
export type Template = z.infer<typeof templateSchema>;

export function startableTemplates(
  templates: readonly Template[],
  kinds: readonly TemplateKind[],
): Template[] {
  const newest = new Map<string, Template>();
  for (const template of templates.filter(({ published }) => published)) {
    if (template.version > (newest.get(template.id)?.version ?? 0))
      newest.set(template.id, template);
  }
  return [...newest.values()]
    .filter((template) => kinds.includes(template.kind))
    .sort((a, b) => a.title.localeCompare(b.title));
}

export const templateOf = (
  templates: readonly Template[],
  record: { templateId?: string | null; templateVersion?: number | null },
) => templates.find((t) => t.id === record.templateId && t.version === record.templateVersion);
