import {
  isAnswered,
  isFailing,
  mediaIdsOfAnswer,
  positionOf,
  type Answer,
  type Answers,
  type Field,
  type MaybePositioned,
} from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { cn } from '../lib/cn';
import { formatDay, formatPosition } from '../lib/format';
import { choicesOf } from '../templates/field-words';
import { FailedPill } from '../ui/looks';
import { Detail } from '../ui/table';
import { Photos, Signature } from './media';

export function Whereabouts({ of }: { of: MaybePositioned }) {
  const { t } = useTranslation();
  const position = positionOf(of);
  if (!position) return t('records.noLocation');
  return (
    <span>
      {formatPosition(position)}
      {position.accuracyM != null && (
        <Detail>{t('records.accuracy', { value: Math.round(position.accuracyM) })}</Detail>
      )}
    </span>
  );
}

function AnswerValue({ field, answer }: { field: Field; answer: Answer | undefined }) {
  const { t } = useTranslation();
  if (!isAnswered(answer)) {
    return (
      <span className="font-normal italic text-muted-foreground">{t('records.notAnswered')}</span>
    );
  }
  if (Array.isArray(answer)) return <Photos ids={answer} title={field.label} />;
  if (typeof answer === 'object') return <Whereabouts of={answer} />;
  const [signature] = mediaIdsOfAnswer(field, answer);
  if (signature) return <Signature id={signature} label={field.label} />;
  if (field.type === 'date') return formatDay(String(answer));
  return (
    <span className="min-w-0 whitespace-pre-wrap">
      {choicesOf(field).find(({ value }) => value === answer)?.label ?? answer}
    </span>
  );
}

export function AnswerList({ fields, answers }: { fields: Field[]; answers: Answers }) {
  return (
    <dl className="divide-y">
      {fields.map((field) => {
        const answer = answers[field.key];
        const failed = isFailing(field, answer);
        const hasPhotos = field.type === 'photo' && isAnswered(answer);
        return (
          <div
            key={field.key}
            className={cn(
              'grid grid-cols-1 gap-x-5 gap-y-2 px-5 py-3',
              !hasPhotos && 'sm:grid-cols-2',
              failed && 'bg-destructive-tint',
            )}
          >
            <dt className="text-muted-foreground">{field.label}</dt>
            <dd className="flex items-start justify-between gap-3 font-medium">
              <AnswerValue field={field} answer={answer} />
              {failed && <FailedPill />}
            </dd>
          </div>
        );
      })}
    </dl>
  );
}
