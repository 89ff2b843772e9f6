import { z } from 'zod';
import { roleSchema } from '../accounts';
import { idSchema } from '../primitives';
import type { EndpointTable } from './endpoint';
import { commaList, flagSchema } from './queries';

export const importSubjectSchema = z.enum(['people', 'assets']);
export type ImportSubject = z.infer<typeof importSubjectSchema>;

/** What a column can hold. A project is named by its code or its name. */
export const importFields = {
  people: ['name', 'firstName', 'lastName', 'secondLastName', 'email', 'role', 'project'],
  assets: ['tag', 'name', 'type', 'project'],
} as const;

export const importFieldSchema = z.enum([...importFields.people, ...importFields.assets]);
export type ImportField = z.infer<typeof importFieldSchema>;

export const columnUseSchema = z.enum([...importFieldSchema.options, 'skip']);
export type ColumnUse = z.infer<typeof columnUseSchema>;

export const encodingSchema = z.enum([
  'utf-8',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'utf-16le',
  'utf-16be',
  'macintosh',
]);
export type Encoding = z.infer<typeof encodingSchema>;

/** The sheet, the header row and the columns are suggested from the file unless they are given. */
export const importOptionsSchema = z.object({
  /** Of a CSV file. UTF-8 by default. */
  encoding: encodingSchema.optional(),
  sheet: z.string().optional(),
  /** 0 for a file with no header. */
  headerRow: z.coerce.number().pipe(z.int32().nonnegative()).optional(),
  /** The use of each of the file's columns, from the left. */
  columns: commaList(columnUseSchema),
  /** For rows that name no project. */
  projectId: idSchema.optional(),
  /** For people whose row gives no role. Worker by default. */
  role: roleSchema.optional(),
  /** Mail an invitation to each person who is added. */
  invite: flagSchema,
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importProblemSchema = z.object({
  /** Null when the fault is the whole row's. */
  field: importFieldSchema.nullable(),
  code: z.enum([
    'required',
    'too_long',
    'bad_email',
    'unknown_role',
    'unknown_project',
    /** Several projects have this name, so it needs the code. */
    'ambiguous_project',
    /** `otherRow` has the same email or tag. */
    'repeated',
    /** The address belongs to someone in another organisation. */
    'email_taken',
    /** A spreadsheet has replaced the value, with such as #N/A or 1.23E+11. */
    'spoilt_value',
    /** The row has more cells than the header, so its values may have slipped. */
    'extra_cells',
  ]),
  otherRow: z.int().optional(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

/** What is `present` already, by its email or tag, is left as it is. */
export const importOutcomeSchema = z.enum(['new', 'present', 'wrong']);
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

export const importRowSchema = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int(),
  outcome: importOutcomeSchema,
  /** First and last names are joined as `name`, and the defaults are filled in. */
  values: z.partialRecord(importFieldSchema, z.string()),
  problems: z.array(importProblemSchema),
});
export type ImportRow = z.infer<typeof importRowSchema>;

export const IMPORT_ROWS_SHOWN = { new: 100, present: 100, wrong: 1_000 } as const;

export const importReportSchema = z.object({
  /** A workbook's sheets, and the one that was read. A CSV file has none. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  headerRow: z.int(),
  columns: z.array(
    z.object({ header: z.string(), samples: z.array(z.string()), use: columnUseSchema }),
  ),
  /** What has neither a column nor a default. Until this is empty, no row is judged or added. */
  missing: z.array(importFieldSchema),
  counts: z.record(importOutcomeSchema, z.int()),
  /** In the file's order: the first `IMPORT_ROWS_SHOWN` of each outcome. */
  rows: z.array(importRowSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

const upload = {
  method: 'POST',
  who: 'admin',
  params: z.object({ subject: importSubjectSchema }),
  query: importOptionsSchema,
  body: 'file',
  reply: importReportSchema,
} as const;

export const importEndpoints = {
  previewImport: {
    ...upload,
    summary: 'Say what importing a CSV or XLSX file would do',
    path: '/admin/imports/:subject/preview',
  },
  commitImport: {
    ...upload,
    summary: 'Add a file’s new rows, passing over those that are present or wrong',
    path: '/admin/imports/:subject',
  },
} as const satisfies EndpointTable;
