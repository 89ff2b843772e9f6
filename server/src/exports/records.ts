import { recordTitle, scoreOf } from '@toeboard/domain';
import { recordsQuerySchema } from '@toeboard/domain/admin';
import {
  asAnswered,
  questionColumns,
  readVersions,
  remarkLines,
  type Answered,
} from './questionnaires';
import { capturedColumns, readRecords, recordColumns, recordIdColumn } from './record-rows';
import { countOf, referenceColumns, selectRecords } from './selection';
import { mapPages, type Column } from './table';
import type { TableExport } from './table-routes';

const leading: Column<Answered>[] = [
  ...referenceColumns,
  { title: 'type', value: ({ content }, { plain }) => plain.terms.kind[content.kind] },
  { title: 'title', value: ({ content, asked }) => recordTitle(content, asked) },
  { title: 'templateVersion', value: ({ content }) => content.templateVersion },
  ...recordColumns,
  { title: 'submittedAt', type: 'time', value: (row) => row.project.onSite(row.submitted_ms) },
  { title: 'reviewedBy', value: ({ reviewer }) => reviewer },
  { title: 'reviewComment', value: (row) => row.review_comment },
  { title: 'failedItems', value: ({ failed }) => failed.length },
  { title: 'criticalFailures', value: (row) => row.failed.filter((item) => item.critical).length },
  {
    title: 'score',
    value: ({ asked, content }) => scoreOf(asked?.fields ?? [], content.answers)?.percent,
  },
];

const trailing: Column<Answered>[] = [
  { title: 'itemNotes', value: remarkLines },
  ...capturedColumns,
  recordIdColumn,
];

export const recordsExport: TableExport<typeof recordsQuerySchema> = {
  name: 'records',
  summary: 'Export records, with a column for each question',
  filters: recordsQuerySchema,
  async open(backend, caller, filters) {
    const shares = await selectRecords(backend, caller, filters);
    const { versions, versionOf } = await readVersions(backend.pool, shares);
    return {
      columns: [...leading, ...questionColumns(versions), ...trailing],
      rowCount: countOf(shares),
      pages: mapPages(readRecords(backend.pool, shares), (record) =>
        asAnswered(record, versionOf(record.content)),
      ),
    };
  },
};
