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

const wordsIn = (texts: unknown[]) =>
  searchable(texts.filter((text) => typeof text === 'string').join(' ')).split(/\s+/);

/** Made once, as the row is stored. Folding every row's text at the first key would freeze a search. */
function keywordsOf(reference: number | null, shown: unknown[], freeTexts: unknown[]) {
  const known = [...new Set(wordsIn([reference !== null && `#${reference}`, ...shown]))].join(' ');
  const others = [...new Set(wordsIn(freeTexts))]
    .filter((word) => !known.includes(word))
    .slice(0, MOST_KEYWORDS);
  return [known, ...others.map((word) => word.slice(0, LONGEST_KEYWORD))].join(' ');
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
    keywords: keywordsOf(reference, [title, excerpt, authorName], texts),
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
    keywords: keywordsOf(
      reference,
      [title, excerpt, defect.createdByName, defect.assigneeName],
      [defect.description, defect.locationNote],
    ),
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
