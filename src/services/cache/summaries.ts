import {
  dayInZone,
  excerptOf,
  fieldsOf,
  gistOf,
  searchable,
  shownFields,
  templateOf,
  type Answers,
  type Defect,
  type SiteRecord,
  type Template,
} from '@toeboard/domain';
import type { Summary } from '~/models/cache';

const descending = (a: string, b: string) => (a === b ? 0 : a < b ? 1 : -1);

export const newestFirst = (a: Summary, b: Summary) =>
  descending(a.date, b.date) || descending(a.at, b.at) || (b.reference ?? 0) - (a.reference ?? 0);

// Every row of a project is held in memory.
const MOST_KEYWORDS = 80;
const LONGEST_KEYWORD = 40;

function keywordsOf(texts: unknown[], excerpt: string) {
  const known = searchable(excerpt);
  const words = searchable(texts.filter((text) => typeof text === 'string').join(' ')).split(/\s+/);
  const others = [...new Set(words)]
    .filter((word) => !known.includes(word))
    .slice(0, MOST_KEYWORDS);
  return others.map((word) => word.slice(0, LONGEST_KEYWORD)).join(' ') || undefined;
}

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
    | 'remarks'
    | 'aliases'
    | 'conflicts'
  >;

export function summariseRecord(record: RecordFacts, templates: readonly Template[]): Summary {
  const { id, kind, reference, status, syncState, date, authorId, authorName } = record;
  const template = templateOf(templates, record);
  const { title, excerpt, failedItems, score } = gistOf(record, template);
  const texts = shownFields(fieldsOf(kind, template) ?? [], record.answers).flatMap(
    ({ key, type }) => [record.remarks?.[key]?.note, type === 'text' && record.answers[key]],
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
    title,
    excerpt,
    keywords: keywordsOf(texts, excerpt),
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
  const excerpt = excerptOf([defect.locationNote]);
  return {
    id,
    reference,
    title,
    status,
    syncState,
    severity,
    kind: 'defect',
    excerpt,
    keywords: keywordsOf([defect.description, defect.locationNote], excerpt),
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
