import {
  dayAndTimeIn,
  isAnswered,
  isFailing,
  mediaIdsOfAnswer,
  type Field,
  type SiteRecord,
} from '@toeboard/domain';
import { answerWords } from '../exports/words';
import type { Cell, Row } from './layout/sheet';
import { dayWords, instantWords, joinDetails, photoRows, say, whereabouts } from './parts';

export interface Form {
  record: SiteRecord;
  fields: Field[];
  timeZone: string;
}

export const ANSWER_SHARES = [45, 55];

/** A longer answer goes under its question, across the page. */
const SHORT_ANSWER_CHARACTERS = 200;

const fileOf = ({ record }: Form, id: string) =>
  record.media?.find((file) => file.id === id) ?? { id, capturedAt: null };

function signatureCell(form: Form, id: string): Cell {
  const { capturedAt } = fileOf(form, id);
  return [
    { picture: id, as: 'signature' },
    ...say(capturedAt && `Signed ${instantWords(capturedAt, form.timeZone)}`, 'detail'),
  ];
}

function answerCell(form: Form, field: Field): Cell {
  const answer = form.record.answers[field.key];
  if (!isAnswered(answer)) return [{ text: 'Not answered', tone: 'neutral' }];
  const text = String(answerWords(field, answer));
  if (field.type === 'photo') return say(text);
  if (typeof answer === 'object' && !Array.isArray(answer))
    return say(whereabouts(answer), 'strong');
  if (field.type === 'signature') return signatureCell(form, String(answer));
  if (field.type === 'date') {
    const { day, time } = dayAndTimeIn(answer);
    return say(time ? `${dayWords(day)}, ${time}` : dayWords(day), 'strong');
  }
  if (isFailing(field, answer))
    return [{ text: joinDetails(text, 'Failed'), style: 'strong', tone: 'destructive' }];
  return say(text, field.type === 'text' ? 'body' : 'strong');
}

function passWords({ passMin, passMax }: Field) {
  if (passMin != null && passMax != null) return `Passes from ${passMin} to ${passMax}`;
  if (passMin != null) return `Passes at ${passMin} or more`;
  return passMax != null && `Passes at ${passMax} or less`;
}

/** One question with its answer and its note. */
export function answerRow(form: Form, field: Field): Row {
  const answer = form.record.answers[field.key];
  const note = form.record.remarks?.[field.key]?.note;
  const cells: Cell[] = [
    [
      { text: field.label, tone: 'neutral' },
      ...say(joinDetails(field.critical && 'Critical item', passWords(field)), 'detail'),
    ],
    [...answerCell(form, field), ...say(note && 'Note', 'detail'), ...say(note)],
  ];
  if (
    field.type === 'text' &&
    typeof answer === 'string' &&
    answer.length > SHORT_ANSWER_CHARACTERS
  ) {
    return { cells: [cells.flat()], shares: [1] };
  }
  return { cells, tone: isFailing(field, answer) ? 'destructive' : undefined };
}

/** The same, and then its photos. */
export function answerRows(form: Form, field: Field): Row[] {
  const { answers, remarks } = form.record;
  const photos = [
    ...(field.type === 'photo' ? mediaIdsOfAnswer(field, answers[field.key]) : []),
    ...(remarks?.[field.key]?.photos ?? []),
  ].map((id) => fileOf(form, id));
  return [answerRow(form, field), ...photoRows(photos, form.timeZone)];
}
