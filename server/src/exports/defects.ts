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

const stepColumns = (step: 'resolved' | 'closed'): Column<ExportedDefect>[] => [
  { title: `${step}By`, value: (row) => row[step]?.by },
  { title: `${step}At`, type: 'time', value: (row) => row.project.onSite(row[step]?.ms) },
];

const columnsAt = (nowMs: number): Column<ExportedDefect>[] => [
  ...referenceColumns,
  { title: 'title', value: ({ content }) => content.title },
  { title: 'severity', value: ({ content }, { plain }) => plain.terms.severity[content.severity] },
  { title: 'status', value: ({ status }, { plain }) => plain.terms.status[status] },
  { title: 'whatWasFound', value: ({ content }) => content.description },
  { title: 'where', value: ({ content }) => content.locationNote },
  { title: 'raisedBy', value: ({ author }) => author },
  { title: 'raisedAt', type: 'time', value: (row) => row.project.onSite(row.raised_ms) },
  { title: 'assignedTo', value: ({ assignee }) => assignee },
  { title: 'dueDate', type: 'day', value: ({ dueDate }) => dueDate },
  {
    title: 'overdue',
    value: (row, words) => yesOrNo(words, isOverdue(row, dayInZone(nowMs, row.project.timeZone))),
  },
  ...stepColumns('resolved'),
  { title: 'whatWasDone', value: ({ resolved }) => resolved?.note },
  ...stepColumns('closed'),
  { title: 'timesReopened', value: (row) => row.reopen_count },
  { title: 'raisedFrom', value: ({ source }) => source },
  ...capturedColumns,
  { title: 'defectId', value: ({ id }) => id },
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
