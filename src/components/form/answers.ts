import {
  yesNoNa,
  type Answer,
  type Field,
  type Media,
  mediaIdsOfAnswer,
  type Position,
} from '@toeboard/domain';
import { formatDay, formatDistance } from '~/lib/format';
import { i18n } from '~/lib/i18n';

export const positionIn = (answer: Answer | undefined): Position | null =>
  answer && typeof answer === 'object' && !Array.isArray(answer) ? answer : null;

export const textIn = (answer: Answer | undefined) => (typeof answer === 'string' ? answer : '');

export const filesIn = (field: Field, answer: Answer | undefined, media: readonly Media[]) =>
  mediaIdsOfAnswer(field, answer).flatMap((id) => media.find((file) => file.id === id) ?? []);

/** Five decimal places are about a metre. */
export const formatPosition = ({ lat, lng }: Position) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export const formatAccuracy = ({ accuracyM }: Position) =>
  accuracyM == null
    ? i18n.t('forms.location.unknownAccuracy')
    : i18n.t('forms.location.accuracy', { distance: formatDistance(accuracyM) });

export function formatAnswer({ type }: Field, answer: string | number): string {
  const choice = type === 'yesNoNa' && yesNoNa.find((each) => each === answer);
  if (choice) return i18n.t(`forms.answer.${choice}`);
  return type === 'date' ? formatDay(String(answer)) : String(answer);
}
