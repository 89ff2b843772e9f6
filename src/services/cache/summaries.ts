import {
  dayInZone,
  excerptOf,
  gistOf,
  templateOf,
  type Answers,
  type Defect,
  type SiteRecord,
  type Template,
} from '@toeboard/domain';
import type { Summary } from '~/models/cache';

const descending = (a: string, b: string) => (a === b ? 0 : a < b ? 1 : -1);

export const newestFirst = (a: Summary, b: Summary) =>
  descending(a.date, b.date) || descending(a.at, b.at);

type Progress = Pick<Summary, 'reference' | 'status' | 'syncState'>;

type RecordFacts = Progress & { answers: Answers } & Pick<
    SiteRecord,
    | 'id'
    | 'kind'
    | 'templateId'
    | 'templateVersion'
    | 'date'
    | 'submittedAt'
    | 'authorId'
    | 'authorName'
    | 'assetId'
    | 'aliases'
    | 'conflicts'
  >;

export function summariseRecord(record: RecordFacts, templates: readonly Template[]): Summary {
  const { id, kind, reference, status, syncState, date, authorId, authorName } = record;
  const { title, excerpt, failedItems, score } = gistOf(record, templateOf(templates, record));
  return {
    id,
    kind,
    reference,
    status,
    syncState,
    date,
    authorId,
    authorName,
    title,
    excerpt,
    at: record.submittedAt,
    templateId: record.templateId ?? undefined,
    assetId: record.assetId ?? undefined,
    failedItems: failedItems || undefined,
    score,
    aliases: record.aliases?.length ? record.aliases : undefined,
    conflictRevisions: record.conflicts?.length
      ? record.conflicts.map(({ revision }) => revision)
      : undefined,
  };
}

type DefectFacts = Progress &
  Omit<Defect, keyof Progress | 'events' | 'receivedAt' | 'reopenCount'>;

export function summariseDefect(defect: DefectFacts, timeZone: string): Summary {
  const { id, reference, title, status, syncState, severity } = defect;
  return {
    id,
    reference,
    title,
    status,
    syncState,
    severity,
    kind: 'defect',
    excerpt: excerptOf([defect.locationNote]),
    date: dayInZone(defect.createdAt, timeZone),
    at: defect.createdAt,
    authorId: defect.createdBy,
    authorName: defect.createdByName,
    assetId: defect.assetId ?? undefined,
    assigneeId: defect.assigneeId ?? undefined,
    assigneeName: defect.assigneeName ?? undefined,
    dueDate: defect.dueDate ?? undefined,
    sourceRecordId: defect.sourceRecordId ?? undefined,
    sourceFieldKey: defect.sourceFieldKey ?? undefined,
  };
}
