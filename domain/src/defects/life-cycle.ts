import { accessRefusal, type Access } from '../access';
import type { ErrorCode } from '../errors';
import {
  defectActionSchema,
  defectStatusSchema,
  type Defect,
  type DefectAction,
  type DefectEventWrite,
  type DefectStatus,
} from './schemas';

export type DefectState = Pick<Defect, 'status' | 'reopenCount' | 'assigneeId' | 'dueDate'>;

const steps: Record<DefectAction, { from: readonly DefectStatus[]; to?: DefectStatus }> = {
  start: { from: ['open'], to: 'inProgress' },
  resolve: { from: ['inProgress'], to: 'resolved' },
  close: { from: ['resolved'], to: 'closed' },
  reopen: { from: ['resolved', 'closed'], to: 'open' },
  assign: { from: ['open', 'inProgress'] },
  comment: { from: ['open', 'inProgress', 'resolved', 'closed'] },
};

export function defectActionRefusal(
  access: Access | null,
  defect: Pick<DefectState, 'assigneeId'>,
  action: DefectAction,
): ErrorCode | null {
  const refusal = accessRefusal(access, {
    module: 'defects',
    supervisor: action === 'reopen' || action === 'assign',
    grant: action === 'close' ? 'closeDefect' : undefined,
  });
  if (refusal) return refusal;
  const assigneesOwn = action === 'start' || action === 'resolve';
  return assigneesOwn && defect.assigneeId !== access?.userId ? 'not_assignee' : null;
}

/** True when a step that this one follows was lost in a restore, and has yet to be resent. */
export const awaitsEarlierStep = (
  event: DefectEventWrite,
  stored: { reopenCount: number; eventIds: { has(id: string): boolean } },
) =>
  // A reopen that came too late never raises the count, so a named step is the better guide.
  event.followsEventId
    ? !stored.eventIds.has(event.followsEventId)
    : (event.reopenCount ?? 0) > stored.reopenCount;

/** The state after an event, or null when the defect has moved on since the person saw it. */
export function defectAfter(defect: DefectState, event: DefectEventWrite): DefectState | null {
  const { from, to } = steps[event.action];
  const sawEveryReopen = (event.reopenCount ?? 0) === defect.reopenCount;
  if (!from.includes(defect.status) || (to && !sawEveryReopen)) return null;
  const { assigneeId = defect.assigneeId, dueDate = defect.dueDate } =
    event.action === 'assign' ? event : defect;
  return {
    status: to ?? defect.status,
    reopenCount: defect.reopenCount + (event.action === 'reopen' ? 1 : 0),
    assigneeId,
    dueDate,
  };
}

const statuses = defectStatusSchema.options;

/** It only ever grows: each reopen starts another lap of the statuses. */
const progressOf = ({ status, reopenCount }: DefectState) =>
  reopenCount * statuses.length + statuses.indexOf(status);

/**
 * The state after a step that had taken effect before a restore lost it. Such steps give the same
 * state in any order, so none waits for one that may never be resent, such as the console's.
 */
export function defectAfterResent(
  defect: DefectState,
  event: DefectEventWrite,
  laterAssignments: readonly DefectEventWrite[],
): DefectState {
  const { to } = steps[event.action];
  if (to) {
    const reopenCount = (event.reopenCount ?? 0) + (event.action === 'reopen' ? 1 : 0);
    const reached = { ...defect, status: to, reopenCount };
    return progressOf(reached) > progressOf(defect) ? reached : defect;
  }
  const latest = (key: 'assigneeId' | 'dueDate') => {
    const sets = (step: DefectEventWrite) => step.action === 'assign' && step[key] !== undefined;
    return sets(event) && !laterAssignments.some(sets) ? event[key] : defect[key];
  };
  return { ...defect, assigneeId: latest('assigneeId'), dueDate: latest('dueDate') };
}

export const defectActionsFor = (access: Access | null, defect: DefectState): DefectAction[] =>
  defectActionSchema.options.filter(
    (action) =>
      steps[action].from.includes(defect.status) && !defectActionRefusal(access, defect, action),
  );

export const needsFixing = (status: string) => status === 'open' || status === 'inProgress';

/** `today` is the day in the project's time zone. */
export const isOverdue = (defect: { status: string; dueDate?: string | null }, today: string) =>
  needsFixing(defect.status) && defect.dueDate != null && defect.dueDate < today;
