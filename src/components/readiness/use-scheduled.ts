import {
  duenessOf,
  lastDayDone,
  mayCapture,
  scheduledTemplates,
  type Dueness,
  type Template,
} from '@toeboard/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useToday } from '~/lib/hooks/use-today';
import type { Summary } from '~/models/cache';
import { useAccess, useProject, useWorkspace } from '~/providers/workspace';

export interface Scheduled {
  template: Template;
  dueness: Dueness;
}

const lastDayIn = (rows: readonly Summary[], { id }: Template, timeZone: string) =>
  lastDayDone(
    rows.filter(({ templateId, status }) => templateId === id && status !== 'draft'),
    timeZone,
  );

/** The project's scheduled templates that this user can fill in. A draft does not count as done. */
export function useScheduled(): Scheduled[] {
  const { cache, listOf } = useWorkspace();
  const { id, schedules, timeZone } = useProject();
  const access = useAccess();
  const today = useToday();
  const templates = useStore(cache.templates.watch()).items;
  const { local, cached, status } = useStore(listOf(id));
  const hasSynced = useStore(cache.position, ({ syncedAt }) => id in syncedAt);
  // With part of the history, work that is in date could be called overdue.
  const complete = hasSynced && status === 'ready';

  const synced = useMemo(
    () =>
      (complete ? scheduledTemplates(schedules, templates) : []).map((work) => ({
        ...work,
        syncedDay: lastDayIn(cached, work.template, timeZone),
      })),
    [complete, schedules, templates, cached, timeZone],
  );
  return synced
    .filter(({ template }) => mayCapture(access, template.kind))
    .map(({ template, validDays, syncedDay }) => {
      const ownDay = lastDayIn(local, template, timeZone);
      const lastDay = (ownDay ?? '') > (syncedDay ?? '') ? ownDay : syncedDay;
      return { template, dueness: duenessOf(lastDay, validDays, today) };
    });
}
