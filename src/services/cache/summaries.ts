import {
  dayInZone,
  failedFields,
  fieldsOf,
  storableText,
  templateOf,
  type Answers,
  type Defect,
  type RecordKind,
  type SiteRecord,
  type Template,
} from '@toeboard/domain';
import type { Summary } from '~/models/cache';

const EXCERPT_CHARACTERS = 120;

const descending = (a: string, b: string) => (a === b ? 0 : a < b ? 1 : -1);

export const newestFirst = (a: Summary, b: Summary) =>
  descending(a.date, b.date) || descending(a.at, b.at);

function excerptOf(texts: unknown[]): string {
  const starts = texts.flatMap((text) =>
    typeof text === 'string' && text.trim() ? text.trim().slice(0, EXCERPT_CHARACTERS) : [],
  );
  return storableText(starts.join(' · ').replace(/\s+/g, ' ').slice(0, EXCERPT_CHARACTERS));
}

export const recordTitle = (
  record: { kind: RecordKind; answers: Answers },
  template: Pick<Template, 'title'> | undefined,
) =>
  record.kind === 'daywork' ? excerptOf([record.answers.description]) : (template?.title ?? '');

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
  const { id, kind, reference, status, syncState, date, authorId, authorName, answers } = record;
  const template = templateOf(templates, record);
  const fields = fieldsOf(kind, template) ?? [];
  const notes = fields.filter(
    ({ key, type }) => type === 'text' && !(kind === 'daywork' && key === 'description'),
  );
  return {
    id,
    kind,
    reference,
    status,
    syncState,
    date,
    authorId,
    authorName,
    title: recordTitle(record, template),
    excerpt: excerptOf(notes.map(({ key }) => answers[key])),
    at: record.submittedAt,
    assetId: record.assetId ?? undefined,
    failedItems: failedFields(fields, answers).length || undefined,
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
