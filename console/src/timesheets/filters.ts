import { idSchema } from '@toeboard/domain';
import {
  narrowedCrew,
  shiftFilterSchema,
  timesheetQuerySchema,
  type TimesheetPerson,
} from '@toeboard/domain/admin';
import type { useFilters } from '../lib/use-filters';

export const filtersSchema = timesheetQuerySchema.extend({
  projectId: idSchema.optional(),
  ...shiftFilterSchema.shape,
});

export type TimesheetFilters = ReturnType<typeof useFilters<typeof filtersSchema>>;

/** The filters that turn the week's grid into a list of shifts. The project and week stay. */
export const narrowingOf = ({ values, set }: TimesheetFilters) => ({
  active: Boolean(values.userId || values.day || values.exceptions || values.onSite),
  clear: () => set({ userId: undefined, day: undefined, exceptions: undefined, onSite: undefined }),
});

export const matchingShifts = (people: TimesheetPerson[], filter: TimesheetFilters['values']) =>
  narrowedCrew(people, filter)
    .flatMap((person) => person.shifts.map((shift) => ({ person, shift })))
    .filter(({ shift }) => !filter.onSite || shift.state === 'running');
