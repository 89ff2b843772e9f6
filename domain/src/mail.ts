import { z } from 'zod';
import type { User } from './accounts';
import { timeInZone } from './dates';

/** Most pressing first: where one change is of two kinds, a person gets only the first. */
export const mailKindSchema = z.enum([
  'criticalDefect',
  'defectAssigned',
  'recordReturned',
  'digest',
]);
export type MailKind = z.infer<typeof mailKindSchema>;

/** The kinds that can reach this person, and so the ones that they are asked about. */
export function mailKindsFor({ role, modules }: Pick<User, 'role' | 'modules'>): MailKind[] {
  const [supervises, defects] = [role === 'supervisor', modules.includes('defects')];
  const reaches: Record<MailKind, boolean> = {
    criticalDefect: supervises && defects,
    defectAssigned: defects,
    recordReturned: true,
    digest: supervises,
  };
  return mailKindSchema.options.filter((kind) => reaches[kind]);
}

/** A server that was down at six still sends the digest, until it is no longer morning. */
export function isDigestTime(nowMs: number, timeZone: string) {
  const time = timeInZone(nowMs, timeZone);
  return time >= '06:00' && time < '12:00';
}
