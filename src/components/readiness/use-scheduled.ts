import {
  duenessOf,
  mayCapture,
  scheduledTemplates,
  type Dueness,
  type Template,
} from '@toeboard/domain';
import { useStore } from 'zustand';
import { useStoreInView } from '~/lib/hooks/use-store-in-view';
import { useToday } from '~/lib/hooks/use-today';
import { useAccess, useProject, useWorkspace } from '~/providers/workspace';
import { lastDayFinder } from '~/services/records/digests';

export interface Scheduled {
  template: Template;
  dueness: Dueness;
}

/** The project's scheduled templates that this user can fill in. */
export function useScheduled(): Scheduled[] {
  const { cache, overviewOf } = useWorkspace();
  const { id, schedules, timeZone } = useProject();
  const access = useAccess();
  const today = useToday();
  const templates = useStore(cache.templates.watch()).items;
  const overview = useStoreInView(overviewOf(id));
  const hasSynced = useStore(cache.position, ({ syncedAt }) => id in syncedAt);
  // With part of the history, work that is in date could be called overdue.
  if (!hasSynced || overview.overviewStatus !== 'ready') return [];

  const lastDayOf = lastDayFinder(overview, timeZone);
  return scheduledTemplates(schedules, templates)
    .filter(({ template }) => mayCapture(access, template.kind))
    .map(({ template, validDays }) => ({
      template,
      dueness: duenessOf(lastDayOf(template.id), validDays, today),
    }));
}
