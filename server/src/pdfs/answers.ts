import {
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
  if (Array.isArray(answer)) return say(text);
  if (typeof answer === 'object') return say(whereabouts(answer), 'strong');
  if (field.type === 'signature') return signatureCell(form, String(answer));
  if (field.type === 'date') return say(dayWords(text), 'strong');
  if (isFailing(field, answer))
    return [{ text: joinDetails(text, 'Failed'), style: 'strong', tone: 'destructive' }];
  return say(text, field.type === 'text' ? 'body' : 'strong');
}

/** One question with its answer, and then its photos. */
export function answerRows(form: Form, field: Field): Row[] {
  const answer = form.record.answers[field.key];
  const cells = [[{ text: field.label, tone: 'neutral' as const }], answerCell(form, field)];
  if (
    field.type === 'text' &&
    typeof answer === 'string' &&
    answer.length > SHORT_ANSWER_CHARACTERS
  ) {
    return [{ cells: [cells.flat()], shares: [1] }];
  }
  const photos = field.type === 'photo' ? mediaIdsOfAnswer(field, answer) : [];
  return [
    { cells, tone: isFailing(field, answer) ? 'destructive' : undefined },
    ...photoRows(
      photos.map((id) => fileOf(form, id)),
      form.timeZone,
    ),
  ];
}
