import { queryString, type QueryValues } from './queries';

export const tableFormats = ['xlsx', 'csv'] as const;
export type TableFormat = (typeof tableFormats)[number];

export type ExportName =
  | 'records'
  | 'defects'
  | 'daywork-lines'
  | 'attendance'
  | 'timesheets'
  | 'weekly-hours'
  | 'plant-status'
  | 'due-work'
  | 'check-register';

/** `filters` are those of the list that is being exported. */
export const exportUrl = (name: ExportName, format: TableFormat, filters: QueryValues) =>
  `/exports/${name}.${format}?${queryString(filters)}`;
