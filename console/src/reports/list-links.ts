import { queryString, type QueryValues } from '@toeboard/domain/admin';

/** Makes the addresses of one project's filtered lists. */
export const listsOf =
  (projectId: string) =>
  (section: 'records' | 'defects' | 'timesheets' | 'checks', filters: QueryValues = {}) =>
    `/${section}?${queryString({ projectId, ...filters })}`;

export type ListLink = ReturnType<typeof listsOf>;
