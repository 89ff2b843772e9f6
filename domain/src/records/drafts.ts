import { dayAndTimeIn, isAnswered, numberIn, type Answers } from '../forms/answers';
import { shownFields } from '../forms/conditions';
import { numberAsTyped } from '../forms/numbers';
import { checkedBy, problemAt, type Checked } from '../forms/problems';
import { hasRemark, type Remarks } from '../forms/remarks';
import type { Field } from '../forms/templates';
import { readTime } from '../forms/times';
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

/** A record being filled in. It keeps what was typed, so its numbers and times are text. */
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
  /** These and the remarks are kept for hidden questions too, in case they show again. */
  answers: Answers;
  remarks?: Remarks;
  attendees: DraftAttendee[];
  lines: DraftLine[];
  media: Media[];
}

export const hasSigned = (attendee: DraftAttendee): attendee is Attendee =>
  Boolean(attendee.signatureMediaId && attendee.signedAt);

const numberOrText = (typed: string) => numberIn(typed) ?? typed;

const tidy = (text: string) => storableText(text).trim();

function readTyped({ type, withTime }: Field, typed: string) {
  if (type === 'number') return numberOrText(typed);
  if (type !== 'date' || !withTime) return tidy(typed);
  const { day, time } = dayAndTimeIn(typed);
  const read = readTime(time);
  return read ? `${day}T${read}` : day;
}

function remarksOn(fields: readonly Field[], draft: RecordDraft): Remarks | undefined {
  const remarks = fields.flatMap(({ key }) => {
    const remark = draft.remarks?.[key];
    if (!hasRemark(remark)) return [];
    const photos = remark.photos?.length ? remark.photos : undefined;
    return [[key, { note: tidy(remark.note ?? '') || undefined, photos }] as const];
  });
  return remarks.length > 0 ? Object.fromEntries(remarks) : undefined;
}

/** The draft as it would be submitted: numbers read, and whatever is blank or hidden left out. */
export function contentOfDraft(draft: RecordDraft, fields: readonly Field[]): RecordContent {
  const shown = shownFields(fields, draft.answers);
  const answers: Answers = {};
  for (const field of shown) {
    const { key } = field;
    const answer = draft.answers[key];
    if (!isAnswered(answer)) continue;
    if (typeof answer !== 'string') answers[key] = positionSchema.safeParse(answer).data ?? answer;
    else answers[key] = readTyped(field, answer);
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
    remarks: remarksOn(shown, draft),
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

/** The server takes a day alone, from a client that knows no better. A draft must give the time. */
const missingTimes = ({ answers }: RecordContent, fields: readonly Field[]) =>
  fields.flatMap(({ key, withTime }) =>
    withTime && isAnswered(answers[key]) && !dayAndTimeIn(answers[key]).time
      ? problemAt(`answers.${key}`, { code: 'needs_time' })
      : [],
  );

export function submitRecordDraft(
  draft: RecordDraft,
  fields: readonly Field[],
  now: string,
): Checked<RecordWrite> {
  const content = contentOfDraft(draft, fields);
  const problems = [...recordProblems(content, fields), ...missingTimes(content, fields)];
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
    remarks: record.remarks ?? undefined,
    attendees: record.attendees ?? [],
    lines: (record.lines ?? []).map((line) => ({ ...line, qty: numberAsTyped(line.qty) })),
    media: record.media ?? [],
  };
}
