import type { Answers } from '../forms/answers';
import { shownFields } from '../forms/conditions';
import { failedFields, scoreOf } from '../forms/results';
import type { Template } from '../forms/templates';
import { storableText } from '../primitives';
import { fieldsOf } from './kinds';
import type { RecordKind } from './schemas';

const EXCERPT_CHARACTERS = 120;

// A daywork's description is its title, and a diary's plant reads alike every day.
const leftOutOfExcerpt: Partial<Record<RecordKind, string>> = {
  daywork: 'description',
  diary: 'plantOnSite',
};

export function excerptOf(texts: unknown[]): string {
  const starts = texts.flatMap((text) =>
    typeof text === 'string' && text.trim() ? text.trim().slice(0, EXCERPT_CHARACTERS) : [],
  );
  return storableText(starts.join(' · ').replace(/\s+/g, ' ').slice(0, EXCERPT_CHARACTERS));
}

export const recordTitle = (
  record: { kind: RecordKind; answers: Answers },
  template: Pick<Template, 'title'> | null | undefined,
) =>
  record.kind === 'daywork' ? excerptOf([record.answers.description]) : (template?.title ?? '');

/** What a row in a list says of a record. */
export function gistOf(
  { kind, answers }: { kind: RecordKind; answers: Answers },
  template: Pick<Template, 'kind' | 'title' | 'fields'> | null | undefined,
) {
  const fields = shownFields(fieldsOf(kind, template) ?? [], answers);
  const notes = fields.filter(({ key, type }) => type === 'text' && key !== leftOutOfExcerpt[kind]);
  return {
    title: recordTitle({ kind, answers }, template),
    excerpt: excerptOf(notes.map(({ key }) => answers[key])),
    failedItems: failedFields(fields, answers).length,
    score: scoreOf(fields, answers)?.percent,
  };
}

/** Text as a search compares it: without case or accents. */
export const searchable = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
