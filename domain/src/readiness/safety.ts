import { z } from 'zod';
import { needsFixing } from '../defects/life-cycle';
import { severitySchema, type Severity } from '../defects/schemas';
import type { Answers } from '../forms/answers';
import { failedFields } from '../forms/results';
import { fieldKeySchema, type Field } from '../forms/templates';
import { idSchema, instantSchema } from '../primitives';
import { excerptOf } from '../records/gist';

/** One item of one check. It is the same failure through every edit of that check. */
export const failureRefSchema = z.object({ recordId: idSchema, fieldKey: fieldKeySchema });
export type FailureRef = z.infer<typeof failureRefSchema>;

const actShape = {
  at: instantSchema,
  byName: z.string(),
  /** Set by a phone, on work of its own that the server does not have. */
  held: z.enum(['draft', 'unsent']).optional(),
};

export const failedItemSchema = z.object({
  fieldKey: fieldKeySchema,
  label: z.string(),
  critical: z.boolean(),
});
export type FailedItem = z.infer<typeof failedItemSchema>;

const checkSchema = z.object({ recordId: idSchema, templateId: idSchema, ...actShape });

/** All that says whether an asset is safe. It goes with the asset from project to project. */
export const safetySchema = z.object({
  lastCheck: checkSchema.nullable(),
  /** A critical one stands until it is cleared; any other, until the same check is made again. */
  failures: z.array(checkSchema.extend(failedItemSchema.shape)),
  /** The latest that were cleared, so that a phone's own copy of a check cannot bring one back. */
  cleared: z.array(failureRefSchema),
  /** The high and critical ones that need fixing. */
  defects: z.array(
    z.object({
      id: idSchema,
      projectId: idSchema,
      title: z.string(),
      severity: severitySchema,
      ...actShape,
    }),
  ),
  lastReturn: z.object({ id: idSchema, note: z.string(), ...actShape }).nullable(),
});
export type Safety = z.infer<typeof safetySchema>;

export const NO_HISTORY: Safety = {
  lastCheck: null,
  failures: [],
  cleared: [],
  defects: [],
  lastReturn: null,
};

export const isSerious = (severity: Severity) => severity === 'high' || severity === 'critical';

export const stopsUse = (defect: { severity: Severity; status: string }) =>
  isSerious(defect.severity) && needsFixing(defect.status);

export const failedItemsOf = (fields: readonly Field[], answers: Answers): FailedItem[] =>
  failedFields(fields, answers).map(({ key, label, critical }) => ({
    fieldKey: key,
    label: excerptOf([label]),
    critical: Boolean(critical),
  }));

export const failureKey = ({ recordId, fieldKey }: FailureRef) => `${recordId} ${fieldKey}`;

function without<Ref extends FailureRef>(refs: readonly Ref[], others: readonly FailureRef[]) {
  const keys = new Set(others.map(failureKey));
  return refs.filter((ref) => !keys.has(failureKey(ref)));
}

const isBefore = (a: { at: string }, b: { at: string }) => Date.parse(a.at) < Date.parse(b.at);

const laterOf = <Act extends { at: string }>(known: Act | null, act: Act) =>
  known && isBefore(act, known) ? known : act;

// Each of these can be applied again, or to a state that already has it, and changes nothing more.

type Check = z.infer<typeof checkSchema>;

/** For a draft or an edit too. Neither is another look at the machine, so both can only add. */
export function withFailures(safety: Safety, check: Check, failed: FailedItem[]): Safety {
  const { lastCheck, failures, cleared } = safety;
  const repeated = lastCheck?.templateId === check.templateId && isBefore(check, lastCheck);
  const found = failed
    .filter(({ critical }) => critical || !repeated || lastCheck.recordId === check.recordId)
    .map((item) => ({ ...check, ...item }));
  return { ...safety, failures: [...failures, ...without(found, [...failures, ...cleared])] };
}

export function withCheck(safety: Safety, check: Check, failed: FailedItem[]): Safety {
  if (safety.lastCheck?.recordId === check.recordId) return withFailures(safety, check, failed);
  const failures = safety.failures.filter(
    (failure) =>
      failure.critical || failure.templateId !== check.templateId || !isBefore(failure, check),
  );
  const lastCheck = laterOf(safety.lastCheck, check);
  return withFailures({ ...safety, lastCheck, failures }, check, failed);
}

export function withDefect(
  safety: Safety,
  { status, ...defect }: Safety['defects'][number] & { status: string },
): Safety {
  const others = safety.defects.filter(({ id }) => id !== defect.id);
  if (!stopsUse({ ...defect, status })) return { ...safety, defects: others };
  return others.length < safety.defects.length
    ? safety
    : { ...safety, defects: [...others, defect] };
}

export function withReturn(
  safety: Safety,
  act: NonNullable<Safety['lastReturn']>,
  clears: readonly FailureRef[],
): Safety {
  const { failures, cleared, lastReturn } = safety;
  return {
    ...safety,
    failures: without(failures, clears),
    cleared: [...without(clears, cleared), ...cleared],
    lastReturn: lastReturn?.id === act.id ? lastReturn : laterOf(lastReturn, act),
  };
}
