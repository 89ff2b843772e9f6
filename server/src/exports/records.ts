import { failedFields, recordTitle, scoreOf } from '@toeboard/domain';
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
import { kindWords } from './words';

const leading: Column<Answered>[] = [
  ...referenceColumns,
  { title: 'Type', value: ({ content }) => kindWords[content.kind] },
  { title: 'Title', value: ({ content, asked }) => recordTitle(content, asked) },
  { title: 'Template version', value: ({ content }) => content.templateVersion },
  ...recordColumns,
  { title: 'Submitted at', type: 'time', value: (row) => row.project.onSite(row.submitted_ms) },
  { title: 'Reviewed by', value: ({ reviewer }) => reviewer },
  { title: 'Review comment', value: (row) => row.review_comment },
  {
    title: 'Failed items',
    value: ({ asked, content }) => failedFields(asked?.fields ?? [], content.answers).length,
  },
  {
    title: 'Critical failures',
    value: ({ asked, content }) =>
      failedFields(asked?.fields ?? [], content.answers).filter(({ critical }) => critical).length,
  },
  {
    title: 'Score (%)',
    value: ({ asked, content }) => scoreOf(asked?.fields ?? [], content.answers)?.percent,
  },
];

const trailing = [{ title: 'Item notes', value: remarkLines }, ...capturedColumns, recordIdColumn];

/** Tools find a column by its title, so a question that repeats one is numbered. */
function distinctlyTitled(questions: Column<Answered>[]) {
  const uses = new Map([...leading, ...trailing].map(({ title }) => [title, 1]));
  return questions.map((column) => {
    let { title } = column;
    let count = uses.get(title) ?? 1;
    while (uses.has(title)) title = `${column.title} (${(count += 1)})`;
    uses.set(title, 1).set(column.title, count);
    return { ...column, title };
  });
}

export const recordsExport: TableExport<typeof recordsQuerySchema> = {
  name: 'records',
  summary: 'Export records, with a column for each question',
  filters: recordsQuerySchema,
  async open(backend, caller, filters) {
    const shares = await selectRecords(backend, caller, filters);
    const { versions, versionOf } = await readVersions(backend.pool, shares);
    return {
      columns: [...leading, ...distinctlyTitled(questionColumns(versions)), ...trailing],
      rowCount: countOf(shares),
      pages: mapPages(readRecords(backend.pool, shares), (record) =>
        asAnswered(record, versionOf(record.content)),
      ),
    };
  },
};
