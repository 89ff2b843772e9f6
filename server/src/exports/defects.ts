import {
  dayInZone,
  isOverdue,
  type DefectAction,
  type DefectStatus,
  type DefectWrite,
} from '@toeboard/domain';
import { defectsQuerySchema } from '@toeboard/domain/admin';
import { nameSql } from '../people/sql';
import { CAPTURED_COLUMNS, capturedColumns, type Captured } from './record-rows';
import { countOf, msSql, pageReader, referenceColumns, selectDefects } from './selection';
import { yesOrNo, type Column } from './table';
import type { TableExport } from './table-routes';
import { severityWords, statusWords } from './words';

interface Step {
  by: string;
  ms: number;
  note: string | null;
}

interface ExportedDefect extends Captured {
  content: DefectWrite;
  status: DefectStatus;
  raised_ms: number;
  assignee: string | null;
  dueDate: string | null;
  reopen_count: number;
  source: number | null;
  resolved: Step | null;
  closed: Step | null;
}

/** SQL for the last such step, unless a reopening has undone it. */
const stepSql = (action: DefectAction, ...holdsWhile: DefectStatus[]) => `(
  select json_build_object(
    'by', ${nameSql('w.author_id')}, 'ms', ${msSql('w.acted_at')}, 'note', w.body::json -> 'note')
  from defect_events v join writes w using (project_id, position)
  where e.status = any ('{${holdsWhile.join()}}') and v.defect_id = e.id and v.applied and v.action = '${action}'
  order by w.received_at desc, position desc limit 1)`;

const readDefects = pageReader<ExportedDefect>(
  'defects',
  `${CAPTURED_COLUMNS}, ${nameSql('e.assignee_id')} as assignee, to_json(e.due_date) as "dueDate", e.reopen_count,
   (select ${msSql('acted_at')} from writes where owner_id = e.id and type = 'defect') as raised_ms,
   (select reference from records
    where id = (e.content::json ->> 'sourceRecordId')::uuid and project_id = e.project_id) as source,
   ${stepSql('resolve', 'resolved', 'closed')} as resolved, ${stepSql('close', 'closed')} as closed`,
);

const stepColumns = (title: string, step: 'resolved' | 'closed'): Column<ExportedDefect>[] => [
  { title: `${title} by`, value: (row) => row[step]?.by },
  { title: `${title} at`, type: 'time', value: (row) => row.project.onSite(row[step]?.ms) },
];

const columnsAt = (nowMs: number): Column<ExportedDefect>[] => [
  ...referenceColumns,
  { title: 'Title', value: ({ content }) => content.title },
  { title: 'Severity', value: ({ content }) => severityWords[content.severity] },
  { title: 'Status', value: ({ status }) => statusWords[status] },
  { title: 'What was found', value: ({ content }) => content.description },
  { title: 'Where', value: ({ content }) => content.locationNote },
  { title: 'Raised by', value: ({ author }) => author },
  { title: 'Raised at', type: 'time', value: (row) => row.project.onSite(row.raised_ms) },
  { title: 'Assigned to', value: ({ assignee }) => assignee },
  { title: 'Due date', type: 'day', value: ({ dueDate }) => dueDate },
  {
    title: 'Overdue',
    value: (row) => yesOrNo(isOverdue(row, dayInZone(nowMs, row.project.timeZone))),
  },
  ...stepColumns('Resolved', 'resolved'),
  { title: 'What was done', value: ({ resolved }) => resolved?.note },
  ...stepColumns('Closed', 'closed'),
  { title: 'Times reopened', value: (row) => row.reopen_count },
  { title: 'Raised from record', value: ({ source }) => source },
  ...capturedColumns,
  { title: 'Defect id', value: ({ id }) => id },
];

export const defectsExport: TableExport<typeof defectsQuerySchema> = {
  name: 'defects',
  summary: 'Export defects',
  filters: defectsQuerySchema,
  async open(backend, caller, filters) {
    const shares = await selectDefects(backend, caller, filters);
    return {
      columns: columnsAt(backend.time.now()),
      rowCount: countOf(shares),
      pages: readDefects(backend.pool, shares),
    };
  },
};
