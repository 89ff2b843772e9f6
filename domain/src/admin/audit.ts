import { z } from 'zod';
import { captureKinds } from '../access';
import { idSchema, instantSchema, sha256Schema } from '../primitives';
import type { EndpointTable } from './endpoint';
import { commaList, pageOf, pageQuerySchema } from './queries';

const ofWrite = ['accepted', 'conflicted', 'takenIn'] as const;

const verbsByTopic = {
  organisation: [
    'created',
    'updated',
    'modulesSet',
    'logoSet',
    'logoRemoved',
    'restored',
    'visitorAnonymised',
  ],
  person: [
    'added',
    'updated',
    'disabled',
    'enabled',
    'linkMailed',
    'linkHandedOver',
    'passwordReset',
    'passwordSet',
    'deviceSignedOut',
    'exported',
    'anonymised',
  ],
  project: ['created', 'updated', 'archived', 'reopened', 'rosterChanged'],
  member: ['set', 'removed'],
  template: ['published', 'superseded', 'withdrawn'],
  asset: [
    'added',
    'updated',
    'movedOut',
    'movedIn',
    'checked',
    'reassessed',
    'retired',
    'restored',
  ],
  siteAsset: ofWrite,
  serviceReturn: ofWrite,
  schedule: ['set', 'ended'],
  document: ['added', 'revised', 'moved', 'withdrawn'],
  handover: ['take', 'discard'],
  apiKey: ['created', 'revoked'],
  record: ofWrite,
  review: ofWrite,
  defect: ofWrite,
  defectEvent: ofWrite,
  clockEvent: ofWrite,
  shift: ['corrected'],
  media: ['uploaded', 'takenIn'],
} as const;

export type AuditTopic = keyof typeof verbsByTopic;
export const auditTopicSchema = z.enum(Object.keys(verbsByTopic) as AuditTopic[]);

type AuditAction = {
  [Topic in AuditTopic]: `${Topic}.${(typeof verbsByTopic)[Topic][number]}`;
}[AuditTopic];

/** Anonymising adds one of these for each piece of work. The trail shows only the act itself. */
type Redaction = `${'record' | 'defect' | 'clockEvent' | 'shift' | 'media' | 'asset'}.anonymised`;

/** Everything that a journal entry can say. */
export type JournalAction = AuditAction | Redaction;

export const actionsOf = (topics: readonly AuditTopic[]) =>
  topics.flatMap((topic) => verbsByTopic[topic].map((verb) => `${topic}.${verb}` as AuditAction));

export const auditEntrySchema = z.object({
  /** Null in the organisation's own journal. */
  projectId: idSchema.nullable(),
  position: z.int(),
  /** Chained to the entry before it, and so unique. */
  hash: sha256Schema,
  at: instantSchema,
  action: z.enum(actionsOf(auditTopicSchema.options)),
  /** A review's decision, a defect event's action, `in` or `out`, or `photo` or `signature`. */
  detail: z.string().nullable(),
  /** Null for the server's operator. */
  actorId: idSchema.nullable(),
  actorName: z.string().nullable(),
  /** As it is named now. A file's subject is its record or defect. */
  subject: z.object({
    type: z.enum([
      'organisation',
      'person',
      'project',
      'template',
      'asset',
      'schedule',
      'document',
      'apiKey',
      ...captureKinds,
    ]),
    id: idSchema,
    /** Empty for a diary and a clock event. */
    name: z.string(),
    reference: z.int().nullable(),
  }),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditQuerySchema = pageQuerySchema.extend({
  projectId: idSchema.optional(),
  actorId: idSchema.optional(),
  /** Changes to the set-up of this person, project, template, asset or document. */
  subjectId: idSchema.optional(),
  topic: commaList(auditTopicSchema),
  /** Instants, since an organisation has no time zone. `before` itself is left out. */
  since: instantSchema.optional(),
  before: instantSchema.optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

export const auditEndpoints = {
  listAudit: {
    summary: 'Read the audit trail, newest first',
    method: 'GET',
    path: '/admin/audit',
    who: 'admin',
    query: auditQuerySchema,
    reply: pageOf(auditEntrySchema),
  },
} as const satisfies EndpointTable;
