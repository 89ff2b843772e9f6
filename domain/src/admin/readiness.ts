import { z } from 'zod';
import { doneSchema } from '../accounts';
import { assetSchema } from '../assets';
import { templateKindSchema } from '../forms/templates';
import { daySchema, idSchema, instantSchema, nameSchema } from '../primitives';
import { registerDaySchema } from '../readiness/register';
import { failedItemSchema } from '../readiness/safety';
import { duenessSchema, scheduleSchema, validDaysSchema } from '../readiness/schedules';
import { assetStatusSchema, readinessSchema } from '../readiness/status';
import { byId, type EndpointTable } from './endpoint';
import { searchSchema } from './queries';
import { reportDaySchema } from './reports';

export const PLANT_SHOWN = 200;
export const REGISTER_DAYS = { usual: 84, most: 366 };

export const judgedAssetSchema = assetSchema.extend({
  readiness: readinessSchema,
  /** Set while it is off hire or scrapped. Phones do not hold it then, and nothing is due. */
  retiredAt: instantSchema.nullish(),
});
export type JudgedAsset = z.infer<typeof judgedAssetSchema>;

const scheduledWorkSchema = z.object({
  templateId: idSchema,
  kind: templateKindSchema,
  title: z.string(),
  dueness: duenessSchema,
});
export type ScheduledWork = z.infer<typeof scheduledWorkSchema>;

export const plantQuerySchema = z.object({
  search: searchSchema,
  status: assetStatusSchema.optional(),
});
export type PlantQuery = z.infer<typeof plantQuerySchema>;

export const siteReadinessSchema = z.object({
  today: daySchema,
  /** Of the whole project, whatever the filters. `due` and `overdue` count both kinds of work. */
  counts: z.object({ doNotUse: z.int(), overdue: z.int(), due: z.int(), ready: z.int() }),
  inspections: z.array(scheduledWorkSchema),
  /** The most pressing of those that match. */
  plant: z.array(judgedAssetSchema),
  matching: z.int(),
});
export type SiteReadiness = z.infer<typeof siteReadinessSchema>;

const entrySchema = z.object({
  id: idSchema,
  projectId: idSchema,
  at: instantSchema,
  byName: z.string(),
});

export const registerEntrySchema = z.discriminatedUnion('type', [
  entrySchema.extend({
    type: z.literal('check'),
    reference: z.int(),
    title: z.string(),
    failed: z.array(failedItemSchema),
  }),
  entrySchema.extend({ type: z.literal('return'), note: z.string(), cleared: z.array(z.string()) }),
]);
export type RegisterEntry = z.infer<typeof registerEntrySchema>;

export const registerQuerySchema = z.object({
  /** By default, twelve weeks before `to`. A span of more than a year is cut short here. */
  from: reportDaySchema.optional(),
  /** By default, and at the latest, today. */
  to: reportDaySchema.optional(),
});
export type RegisterQuery = z.infer<typeof registerQuerySchema>;

export const checkRegisterSchema = z.object({
  asset: judgedAssetSchema,
  today: daySchema,
  from: daySchema,
  to: daySchema,
  days: z.array(registerDaySchema),
  /** Newest first. */
  entries: z.array(registerEntrySchema),
});
export type CheckRegister = z.infer<typeof checkRegisterSchema>;

/** Null ends the schedule. */
const validityShape = { validDays: validDaysSchema.nullable() };

export const typeScheduleSchema = z.object({ assetType: nameSchema, ...validityShape });
export type TypeSchedule = z.infer<typeof typeScheduleSchema>;

export const templateScheduleSchema = z.object({
  projectId: idSchema,
  templateId: idSchema,
  ...validityShape,
});
export type TemplateSchedule = z.infer<typeof templateScheduleSchema>;

export const readinessEndpoints = {
  getReadiness: {
    summary: 'Read a project’s plant status and scheduled work',
    method: 'GET',
    path: '/admin/projects/:id/readiness',
    who: 'staff',
    params: byId,
    query: plantQuerySchema,
    reply: siteReadinessSchema,
  },
  getCheckRegister: {
    summary: 'Read an asset’s register of checks, with its uncovered days',
    method: 'GET',
    path: '/admin/assets/:id/register',
    who: 'staff',
    params: byId,
    query: registerQuerySchema,
    reply: checkRegisterSchema,
  },
  listSchedules: {
    summary: 'List how long each kind of check stays valid',
    method: 'GET',
    path: '/admin/schedules',
    who: 'admin',
    reply: z.array(scheduleSchema.extend({ projectId: idSchema.nullable() })),
  },
  scheduleAssetType: {
    summary: 'Set how long a check of a type of asset stays valid',
    method: 'PUT',
    path: '/admin/schedules/asset-type',
    who: 'admin',
    body: typeScheduleSchema,
    reply: doneSchema,
  },
  scheduleTemplate: {
    summary: 'Set how often a project must fill in a template',
    method: 'PUT',
    path: '/admin/schedules/template',
    who: 'admin',
    body: templateScheduleSchema,
    reply: doneSchema,
  },
} as const satisfies EndpointTable;
