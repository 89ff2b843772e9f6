import { z } from 'zod';
import { templateKindSchema } from '../forms/templates';
import type { EndpointTable } from './endpoint';
import { importOptionsSchema, importReportSchema } from './imports';
import { commaList, flagSchema } from './queries';
import { templateDraftSchema } from './template-rules';
import { templateDetailSchema } from './templates';

export const importedKindSchema = templateKindSchema.exclude(['briefing']);
export type ImportedKind = z.infer<typeof importedKindSchema>;

/** What a column of a checklist can hold. */
export const checklistUseSchema = z.enum([
  'skip',
  'question',
  'number',
  'section',
  'type',
  'options',
  'required',
  'guidance',
  'failOn',
  'critical',
  'min',
  'max',
  'passMin',
  'passMax',
  'weight',
  'condition',
]);
export type ChecklistUse = z.infer<typeof checklistUseSchema>;

/** What is not given is suggested from the file. */
export const templateImportOptionsSchema = importOptionsSchema
  .pick({ encoding: true, sheet: true, headerRow: true })
  .extend({
    /** The body is text with a question on each line, or cells copied from a spreadsheet. */
    pasted: flagSchema,
    /** In a form, no answer fails unless the file says so. */
    kind: importedKindSchema.optional(),
    columns: commaList(checklistUseSchema),
    language: z.string().optional(),
  });
export type TemplateImportOptions = z.infer<typeof templateImportOptionsSchema>;

/** XLSForm's name for the language of columns that name none. */
export const UNNAMED_LANGUAGE = 'default';

export const lossEffectSchema = z.enum(['leftOut', 'changed', 'slight']);
export type LossEffect = z.infer<typeof lossEffectSchema>;

/** Each way in which a draft can differ from its file, and how much that matters. */
export const lossEffects = {
  above_header: 'leftOut',
  no_question: 'leftOut',
  empty_section: 'leftOut',
  spoilt_value: 'leftOut',
  unused_column: 'leftOut',
  extra_cells: 'leftOut',
  calculated: 'leftOut',
  unsupported_type: 'leftOut',
  never_shown: 'leftOut',
  conditional_note: 'leftOut',

  condition_dropped: 'changed',
  condition_widened: 'changed',
  condition_guessed: 'changed',
  follows_changed: 'changed',
  required_unclear: 'changed',
  constraint_dropped: 'changed',
  bound_included: 'changed',
  setting_dropped: 'changed',
  repeat_once: 'changed',
  type_changed: 'changed',
  unknown_type: 'changed',
  no_options: 'changed',
  too_many_options: 'changed',
  option_renamed: 'changed',
  bad_number: 'changed',
  bad_range: 'changed',
  unknown_failing_answer: 'changed',
  cannot_fail: 'changed',
  fails_on_yes: 'changed',
  placeholder: 'changed',
  shortened: 'changed',

  metadata: 'slight',
  decimals_allowed: 'slight',
  na_added: 'slight',
  note_as_guidance: 'slight',
  note_as_question: 'slight',
  untranslated: 'slight',
  appearance: 'slight',
} as const satisfies Record<string, LossEffect>;
export type LossCode = keyof typeof lossEffects;

export const lossSchema = z.object({
  /** Only an XLSForm's rows name their sheet. */
  sheet: z.string().optional(),
  /** As a spreadsheet numbers it, or the line of a pasted list. */
  row: z.int(),
  /** The start of what the row says. */
  text: z.string(),
  code: z.enum(Object.keys(lossEffects) as LossCode[]),
  /** The part that could not be carried over, in the file's own words. */
  detail: z.string(),
});
export type Loss = z.infer<typeof lossSchema>;

export const LOSSES_SHOWN = 1_000;

const { shape: table } = importReportSchema;

export const templateImportSchema = z.object({
  format: z.enum(['list', 'checklist', 'xlsform']),
  /** How a checklist was read. */
  layout: importReportSchema
    .pick({ sheets: true, sheet: true, headerRow: true })
    .extend({ columns: z.array(table.columns.element.extend({ use: checklistUseSchema })) })
    .optional(),
  /** An XLSForm's languages, and the one that was read. */
  translation: z.object({ languages: z.array(z.string()), language: z.string() }).optional(),
  kind: importedKindSchema,
  /** Its title is empty where the file gives none. */
  draft: templateDraftSchema,
  counts: z.record(lossEffectSchema, z.int()),
  /** In the file's order: the first `LOSSES_SHOWN` of each effect. */
  losses: z.array(lossSchema),
});
export type TemplateImport = z.infer<typeof templateImportSchema>;

export const templateImportEndpoints = {
  previewTemplateImport: {
    summary: 'Read a list, a checklist or an XLSForm as a draft, and say what is lost',
    method: 'POST',
    path: '/admin/template-imports/preview',
    who: 'admin',
    query: templateImportOptionsSchema,
    body: 'file',
    reply: templateImportSchema,
  },
  importTemplate: {
    summary: 'Start a template from a whole draft, such as a preview gives',
    method: 'POST',
    path: '/admin/template-imports',
    who: 'admin',
    body: z.object({ kind: importedKindSchema, draft: templateDraftSchema }),
    reply: templateDetailSchema,
  },
} as const satisfies EndpointTable;
