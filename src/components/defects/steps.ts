import type { DefectAction } from '@toeboard/domain';
import { statusLooks } from '../pills';
import type { PillLook } from '../ui/pill';

/** The steps that open a page for a note and photos. */
export const notedSteps = ['resolve', 'reopen', 'comment'] as const;
export type NotedStep = (typeof notedSteps)[number];

export const stepPath = (defectId: string, step: DefectAction) => `/defect/${defectId}/${step}`;

export const stepLooks: Record<DefectAction, PillLook> = {
  start: statusLooks.inProgress,
  resolve: statusLooks.resolved,
  close: statusLooks.closed,
  reopen: { icon: 'restore', tone: 'accent' },
  assign: { icon: 'account-arrow-right-outline', tone: 'primary' },
  comment: { icon: 'comment-text-outline', tone: 'neutral' },
};
