import { z } from 'zod';
import { userSchema } from '../accounts';
import { assetSchema } from '../assets';
import { correctionSchema } from '../clock/corrections';
import { clockEventSchema } from '../clock/schemas';
import { defectSchema } from '../defects/schemas';
import { siteDocumentSchema } from '../documents';
import { templateSchema } from '../forms/templates';
import { limits } from '../limits';
import { idSchema, instantSchema } from '../primitives';
import { projectSchema } from '../projects';
import { siteRecordSchema } from '../records/schemas';

/** An entry in the journal of this number. */
interface Place {
  number: number;
  position: number;
  hash: string;
}

const RECEIPT = /^(\d{1,9})\.([1-9]\d{0,8})\.([0-9a-f]{12})$/;

export const receiptOf = ({ number, position, hash }: Place) =>
  `${number}.${position}.${hash.slice(0, 12)}`;

export function placeOfReceipt(receipt: string): Place | null {
  const [, number, position, hash] = RECEIPT.exec(receipt) ?? [];
  return hash ? { number: Number(number), position: Number(position), hash } : null;
}

export const pullQuerySchema = z.object({
  /** The cursor of the last page that was stored. Without it, the pull starts from nothing. */
  since: z.string().optional(),
  /** Receipts to verify, joined by commas. */
  receipts: z.string().optional(),
  /** The most changes that the page may hold. */
  limit: z.coerce.number().int().min(1).max(limits.pullPageItems).optional(),
  /** A project whose latest history the page should hold, in place of what comes next. */
  latestOf: idSchema.optional(),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

const removalSchema = z.object({
  type: z.enum(['asset', 'document']),
  projectId: idSchema,
  id: idSchema,
});

/** One snapshot's changes. Each list holds whole entities, which replace those with their ids. */
export const pullPageSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  /** Journal entries still to read after this page, for a progress bar. */
  remaining: z.int(),
  serverTime: instantSchema,
  /** The cursor or a receipt is not in the server's history. This page starts from nothing. */
  restored: z.boolean(),
  user: userSchema,
  /** Every project that the user is on now. The phone drops all others. */
  projectIds: z.array(idSchema),
  /** Projects that start from nothing with this page, so their cache is cleared first. */
  resetProjectIds: z.array(idSchema),
  /** Every new or changed project comes at once, before any history. */
  projects: z.array(projectSchema),
  templates: z.array(templateSchema),
  assets: z.array(assetSchema),
  documents: z.array(siteDocumentSchema),
  records: z.array(siteRecordSchema),
  defects: z.array(defectSchema),
  clockEvents: z.array(clockEventSchema),
  /** Each goes to those who see the clock events that it corrects. */
  shiftCorrections: z.array(correctionSchema),
  removals: z.array(removalSchema),
});
export type PullPage = z.infer<typeof pullPageSchema>;
