import {
  dayAndTimeIn,
  isAnswered,
  isFailing,
  mediaIdsOfAnswer,
  type Field,
  type SiteRecord,
} from '@toeboard/domain';
import { answerWords, labelWords } from '../exports/words';
import type { Words } from '../locales/words';
import type { Cell, Row } from './layout/sheet';
import { joinDetails, onSite, photoRows, say, whereabouts, type Setting } from './parts';

export interface Form extends Setting {
  record: SiteRecord;
  fields: Field[];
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
    ...say(
      capturedAt && form.words.t('pdf.signature.when', { when: onSite(form, capturedAt) }),
      'detail',
    ),
  ];
}

function answerCell(form: Form, field: Field): Cell {
  const { words } = form;
  const answer = form.record.answers[field.key];
  if (!isAnswered(answer)) return [{ text: words.t('pdf.answer.none'), tone: 'neutral' }];
  const text =
    typeof answer === 'number' ? words.reading(answer) : String(answerWords(words, field, answer));
  if (field.type === 'photo') return say(text);
  if (typeof answer === 'object' && !Array.isArray(answer))
    return say(whereabouts(words, answer), 'strong');
  if (field.type === 'signature') return signatureCell(form, String(answer));
  if (field.type === 'date') {
    const { day, time } = dayAndTimeIn(answer);
    return say(time ? words.dayAndTime(day, time) : words.day(day), 'strong');
  }
  if (isFailing(field, answer))
    return [
      {
        text: joinDetails(text, words.t('pdf.answer.failed')),
        style: 'strong',
        tone: 'destructive',
      },
    ];
  return say(text, field.type === 'text' ? 'body' : 'strong');
}

function passWords({ t, reading }: Words, { passMin, passMax }: Field) {
  const [min, max] = [passMin, passMax].map((limit) => limit != null && reading(limit));
  if (min && max) return t('terms.passes.between', { min, max });
  if (min) return t('terms.passes.atLeast', { min });
  return max && t('terms.passes.atMost', { max });
}

/** One question with its answer and its note. */
export function answerRow(form: Form, field: Field): Row {
  const { words } = form;
  const answer = form.record.answers[field.key];
  const note = form.record.remarks?.[field.key]?.note;
  const cells: Cell[] = [
    [
      { text: labelWords(words, field), tone: 'neutral' },
      ...say(
        joinDetails(field.critical && words.t('pdf.answer.critical'), passWords(words, field)),
        'detail',
      ),
    ],
    [
      ...answerCell(form, field),
      ...say(note && words.t('pdf.answer.note'), 'detail'),
      ...say(note),
    ],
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
  return [answerRow(form, field), ...photoRows(photos, form)];
}
