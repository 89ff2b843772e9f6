import {
  chosenIn,
  dayAndTimeIn,
  formatPosition,
  joinDetails,
  mediaIdsOfAnswer,
  yesNoNa,
  type Answer,
  type Field,
  type Media,
  type Position,
} from '@toeboard/domain';
import { formatDay, formatDistance, formatNumber } from '~/lib/format';
import { i18n } from '~/lib/i18n';
import type { WordedField } from './use-worded-fields';

export const positionIn = (answer: Answer | undefined): Position | null =>
  answer && typeof answer === 'object' && !Array.isArray(answer) ? answer : null;

export const textIn = (answer: Answer | undefined) => (typeof answer === 'string' ? answer : '');

export const filesOf = (ids: readonly string[], media: readonly Media[]) =>
  ids.flatMap((id) => media.find((file) => file.id === id) ?? []);

export const filesIn = (field: Field, answer: Answer | undefined, media: readonly Media[]) =>
  filesOf(mediaIdsOfAnswer(field, answer), media);

export const formatAccuracy = ({ accuracyM }: Position) =>
  accuracyM == null
    ? i18n.t('forms.location.unknownAccuracy')
    : i18n.t('forms.location.accuracy', { distance: formatDistance(accuracyM) });

export function formatAnswer({ type, optionNames }: WordedField, answer: Answer): string {
  const position = positionIn(answer);
  if (position) return formatPosition(position);
  if (typeof answer === 'number') return formatNumber(answer);
  if (type === 'date') {
    const { day, time } = dayAndTimeIn(answer);
    return time ? i18n.t('forms.time.onDay', { day: formatDay(day), time }) : formatDay(day);
  }
  const choice = type === 'yesNoNa' && yesNoNa.find((each) => each === answer);
  if (choice) return i18n.t(`terms.answer.${choice}`);
  return joinDetails(...chosenIn(answer).map((option) => optionNames?.[option] ?? option));
}
