import { z } from 'zod';
import type { Asset } from '../assets';
import { dayInZone, daysBetween } from '../dates';
import { daySchema, idSchema } from '../primitives';
import { failureKey } from './safety';
import {
  duenessOf,
  duenessSchema,
  mostOverdueFirst,
  validDaysOf,
  type Dueness,
  type Schedule,
} from './schedules';

const CERTIFICATE_WARNING_DAYS = 14;

/** The worst first. */
export const assetStatusSchema = z.enum(['doNotUse', 'checkDue', 'ready']);
export type AssetStatus = z.infer<typeof assetStatusSchema>;

/** The best status that each reason allows, in the order in which reasons are told. */
export const statusOfReason = {
  criticalFailure: 'doNotUse',
  criticalDefect: 'doNotUse',
  highDefect: 'doNotUse',
  certificateExpired: 'doNotUse',
  neverChecked: 'checkDue',
  overdue: 'checkDue',
  due: 'checkDue',
  failedItem: 'ready',
  certificateExpiring: 'ready',
} as const satisfies Record<string, AssetStatus>;

const reasonCodes = Object.keys(statusOfReason) as (keyof typeof statusOfReason)[];

const reasonSchema = z.object({
  code: z.enum(reasonCodes),
  /** Distinct among one asset's reasons. */
  key: z.string(),
  /** When it happened, or when it falls due. */
  day: daySchema,
  label: z.string().optional(),
  byName: z.string().optional(),
  /** The check or the defect behind it, which may belong to another project. */
  sourceId: idSchema.optional(),
  held: z.enum(['draft', 'unsent']).optional(),
});
export type Reason = z.infer<typeof reasonSchema>;

export const readinessSchema = z.object({
  status: assetStatusSchema,
  reasons: z.array(reasonSchema),
  /** Null where no admin has said how long a check of this type lasts. */
  dueness: duenessSchema.nullable(),
});
export type Readiness = z.infer<typeof readinessSchema>;

/** The project that the asset stands on, and the day there. */
export interface Outlook {
  schedules: readonly Schedule[];
  timeZone: string;
  today: string;
}

type Judged = Pick<Asset, 'type' | 'safety' | 'certificateExpiresOn'>;

const plainReason = (code: Reason['code'], day: string): Reason[] => [{ code, key: code, day }];

function faultReasons({ safety }: Judged, timeZone: string): Reason[] {
  const told = ({ at, byName, held }: Pick<Reason, 'byName' | 'held'> & { at: string }) => ({
    day: dayInZone(at, timeZone),
    byName,
    held,
  });
  return [
    ...safety.failures.map((failure): Reason => ({
      ...told(failure),
      code: failure.critical ? 'criticalFailure' : 'failedItem',
      key: failureKey(failure),
      label: failure.label,
      sourceId: failure.recordId,
    })),
    ...safety.defects.map((defect): Reason => ({
      ...told(defect),
      code: defect.severity === 'critical' ? 'criticalDefect' : 'highDefect',
      key: defect.id,
      label: defect.title,
      sourceId: defect.id,
    })),
  ];
}

/** A certificate is good through its last day. */
function certificateReasons({ certificateExpiresOn: day }: Judged, today: string) {
  if (!day || daysBetween(today, day) > CERTIFICATE_WARNING_DAYS) return [];
  return plainReason(day < today ? 'certificateExpired' : 'certificateExpiring', day);
}

function checkReasons({ safety }: Judged, dueness: Dueness | null, today: string) {
  if (!safety.lastCheck) return plainReason('neverChecked', today);
  return !dueness || dueness.state === 'inDate' ? [] : plainReason(dueness.state, dueness.dueOn);
}

/** Can I use this? The one answer, for the phone, the server and the console. */
export function readinessOf(asset: Judged, { schedules, timeZone, today }: Outlook): Readiness {
  const { lastCheck } = asset.safety;
  const validDays = validDaysOf(schedules, asset);
  const dueness = validDays
    ? duenessOf(lastCheck && dayInZone(lastCheck.at, timeZone), validDays, today)
    : null;
  const reasons = [
    ...faultReasons(asset, timeZone),
    ...certificateReasons(asset, today),
    ...checkReasons(asset, dueness, today),
  ].sort((a, b) => reasonCodes.indexOf(a.code) - reasonCodes.indexOf(b.code));
  return { status: reasons[0] ? statusOfReason[reasons[0].code] : 'ready', reasons, dueness };
}

/** Plant that is out of use needs mending first, so it is not chased for its check as well. */
export const needsCheck = ({ status, dueness }: Readiness) =>
  status === 'checkDue' && dueness !== null;

export const mostPressingFirst = (a: Readiness, b: Readiness) =>
  assetStatusSchema.options.indexOf(a.status) - assetStatusSchema.options.indexOf(b.status) ||
  mostOverdueFirst(a, b);
