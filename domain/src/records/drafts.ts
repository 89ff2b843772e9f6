import { isAnswered, type Answers } from '../forms/answers';
import { numberAsTyped, readNumber } from '../forms/numbers';
import { checkedBy, problemAt, type Checked } from '../forms/problems';
import type { Field } from '../forms/templates';
import { positionOf, positionSchema } from '../geo';
import { freeze } from '../hashing';
import { limits } from '../limits';
import type { Media } from '../media';
import { storableText } from '../primitives';
import { filesUsedBy, type RecordContent } from './content';
import { recordWriteSchema, type Attendee, type DayworkLine, type RecordWrite } from './schemas';
import { signedContentHash } from './signing';
import { recordProblems } from './validation';

/** Someone picked for a briefing, who may not have signed yet. Only those who sign are submitted. */
export type DraftAttendee = Pick<Attendee, 'userId' | 'name' | 'company'> &
  Partial<Pick<Attendee, 'signatureMediaId' | 'signedAt'>>;

export type DraftLine = Omit<DayworkLine, 'qty'> & { qty: string };

/** A record being filled in. It keeps what was typed, so its numbers are text. */
export interface RecordDraft extends Pick<
  RecordWrite,
  | 'id'
  | 'projectId'
  | 'kind'
  | 'templateId'
  | 'templateVersion'
  | 'createdAt'
  | 'assetId'
  | 'baseRevision'
  | 'lat'
  | 'lng'
  | 'accuracyM'
> {
  date: string;
  answers: Answers;
  attendees: DraftAttendee[];
  lines: DraftLine[];
  media: Media[];
}

export const hasSigned = (attendee: DraftAttendee): attendee is Attendee =>
  Boolean(attendee.signatureMediaId && attendee.signedAt);

function numberOrText(typed: string): number | string {
  const read = readNumber(typed);
  return read.kind === 'number' ? read.value : typed;
}

const tidy = (text: string) => storableText(text).trim();

/** The draft as it would be submitted: numbers read, and blanks and removed files left out. */
export function contentOfDraft(draft: RecordDraft, fields: readonly Field[]): RecordContent {
  const answers: Answers = {};
  for (const { key, type } of fields) {
    const answer = draft.answers[key];
    if (!isAnswered(answer)) continue;
    if (typeof answer !== 'string') answers[key] = positionSchema.safeParse(answer).data ?? answer;
    else answers[key] = type === 'number' ? numberOrText(answer) : tidy(answer);
  }
  const lines = draft.lines.map((line) => ({
    type: line.type,
    label: tidy(line.label),
    qty: numberOrText(line.qty),
    unit: tidy(line.unit),
    operatives: tidy(line.operatives ?? '') || undefined,
    assetId: line.assetId ?? undefined,
  }));
  const content = {
    kind: draft.kind,
    date: draft.date,
    assetId: draft.assetId,
    answers,
    attendees: draft.kind === 'briefing' ? draft.attendees.filter(hasSigned) : undefined,
    lines: draft.kind === 'daywork' ? lines : undefined,
  };
  const used = new Set(filesUsedBy(content, fields).map(({ id }) => id));
  return { ...content, media: draft.media.filter(({ id }) => used.has(id)) };
}

/**
 * Ties a new signature to the content. A daywork is a claim for pay, so it is tied as the pen
 * lifts. Other records are tied at Submit, so a missed question can be answered after signing.
 */
export function signatureFor(
  draft: RecordDraft,
  fields: readonly Field[],
  key: string,
  signature: Media,
): Media {
  if (draft.kind !== 'daywork') return signature;
  return { ...signature, signs: signedContentHash(contentOfDraft(draft, fields), fields, key) };
}

function tieSignatures(content: RecordContent, fields: readonly Field[]) {
  const signatureFields = fields.filter(({ type }) => type === 'signature');
  return content.media?.map((media) => {
    const field = signatureFields.find(({ key }) => content.answers[key] === media.id);
    return field ? { ...media, signs: signedContentHash(content, fields, field.key) } : media;
  });
}

function firstLocation({ answers }: RecordContent, fields: readonly Field[]) {
  const field = fields.find(({ key, type }) => type === 'location' && isAnswered(answers[key]));
  return field && positionSchema.parse(answers[field.key]);
}

export function submitRecordDraft(
  draft: RecordDraft,
  fields: readonly Field[],
  now: string,
): Checked<RecordWrite> {
  const content = contentOfDraft(draft, fields);
  const problems = recordProblems(content, fields);
  if (problems.length > 0) return { ok: false, problems };
  const checked = checkedBy(recordWriteSchema, {
    ...draft,
    ...content,
    ...firstLocation(content, fields),
    media: tieSignatures(content, fields),
    status: 'submitted',
    updatedAt: now,
    submittedAt: now,
  });
  if (!checked.ok || freeze(checked.value).bytes <= limits.recordBytes) return checked;
  return { ok: false, problems: problemAt('answers', { code: 'record_too_large' }) };
}

/** A submitted record, opened again for its author to mend. */
export function draftOfRecord(
  record: Omit<RecordWrite, 'status'> & { date: string; revision: string },
): RecordDraft {
  const { id, projectId, kind, templateId, templateVersion, createdAt, assetId, date } = record;
  const answers = Object.entries(record.answers).map(
    ([key, answer]) => [key, typeof answer === 'number' ? numberAsTyped(answer) : answer] as const,
  );
  return {
    id,
    projectId,
    kind,
    templateId,
    templateVersion,
    createdAt,
    assetId,
    date,
    ...positionOf(record),
    baseRevision: record.revision,
    answers: Object.fromEntries(answers),
    attendees: record.attendees ?? [],
    lines: (record.lines ?? []).map((line) => ({ ...line, qty: numberAsTyped(line.qty) })),
    media: record.media ?? [],
  };
}
