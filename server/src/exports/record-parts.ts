import { isAnswered, type Attendee, type DayworkLine, type RecordKind } from '@toeboard/domain';
import { recordsQuerySchema, type RecordsQuery } from '@toeboard/domain/admin';
import { statement } from '../database/statements';
import { readVersions, type Answered } from './questionnaires';
import { readRecords, recordColumns, recordIdColumn, type ExportedRecord } from './record-rows';
import { referenceColumns, selectRecords } from './selection';
import { mapPages, yesOrNo, type Column, type ColumnName } from './table';
import type { TableExport } from './table-routes';

// These have a row for each line or attendee of the records in the list.

const narrowedTo = (kind: RecordKind, filters: RecordsQuery) => ({
  ...filters,
  kind: (filters.kind ?? [kind]).filter((each) => each === kind),
});

type Line = ExportedRecord & { line: DayworkLine; tag?: string };

const textColumn = (key: ColumnName): Column<Line> => ({
  title: key,
  value: ({ content: { answers } }) => (typeof answers[key] === 'string' ? answers[key] : null),
});

const lineColumns: Column<Line>[] = [
  ...referenceColumns,
  ...recordColumns,
  textColumn('description'),
  textColumn('instructionRef'),
  { title: 'type', value: ({ line }, { plain }) => plain.terms.line[line.type] },
  { title: 'item', value: ({ line }) => line.label },
  { title: 'quantity', value: ({ line }) => line.qty },
  { title: 'unit', value: ({ line }) => line.unit },
  { title: 'operatives', value: ({ line }) => line.operatives },
  { title: 'assetTag', value: ({ tag }) => tag },
  textColumn('clientName'),
  textColumn('clientCompany'),
  {
    title: 'signedByClient',
    value: ({ content }, words) => yesOrNo(words, isAnswered(content.answers.clientSignature)),
  },
  recordIdColumn,
];

const selectTags = statement<{ id: string; tag: string }>(
  'select known.id, a.tag from asset_ids known join assets a on a.id = known.asset_id where org_id = $1',
);

export const dayworkLinesExport: TableExport<typeof recordsQuerySchema> = {
  name: 'daywork-lines',
  summary: 'Export the labour, plant and material lines of dayworks',
  filters: recordsQuerySchema,
  async open(backend, caller, filters) {
    const shares = await selectRecords(backend, caller, narrowedTo('daywork', filters));
    const assets = await selectTags(backend.pool, caller.user.orgId);
    const tags = new Map(assets.map(({ id, tag }) => [id, tag]));
    const linesOf = (record: ExportedRecord): Line[] =>
      (record.content.lines ?? []).map((line) => ({
        ...record,
        line,
        tag: tags.get(line.assetId ?? ''),
      }));
    return { columns: lineColumns, pages: mapPages(readRecords(backend.pool, shares), linesOf) };
  },
};

type Attendance = ExportedRecord & Pick<Answered, 'asked'> & { attendee: Attendee };

const attendanceColumns: Column<Attendance>[] = [
  ...referenceColumns,
  { title: 'topic', value: ({ asked }) => asked?.title },
  { title: 'templateVersion', value: ({ asked }) => asked?.version },
  ...recordColumns,
  { title: 'attendee', value: ({ attendee }) => attendee.name },
  { title: 'company', value: ({ attendee }) => attendee.company },
  { title: 'visitor', value: ({ attendee }, words) => yesOrNo(words, !attendee.userId) },
  { title: 'signedAt', type: 'time', value: (row) => row.project.onSite(row.attendee.signedAt) },
  { title: 'timeZone', value: ({ project }) => project.timeZone },
  { title: 'personId', value: ({ attendee }) => attendee.userId },
  recordIdColumn,
];

export const attendanceExport: TableExport<typeof recordsQuerySchema> = {
  name: 'attendance',
  summary: 'Export who signed each briefing',
  filters: recordsQuerySchema,
  async open(backend, caller, filters) {
    const shares = await selectRecords(backend, caller, narrowedTo('briefing', filters));
    const { versionOf } = await readVersions(backend.pool, shares);
    const attendeesOf = (record: ExportedRecord): Attendance[] =>
      (record.content.attendees ?? []).map((attendee) => ({
        ...record,
        attendee,
        asked: versionOf(record.content),
      }));
    return {
      columns: attendanceColumns,
      pages: mapPages(readRecords(backend.pool, shares), attendeesOf),
    };
  },
};
