import {
  chosenIn,
  dayAndTimeIn,
  formatPosition,
  hasRemark,
  isAnswered,
  isFailing,
  joinDetails,
  mediaIdsOfAnswer,
  positionOf,
  type Field,
  type MaybePositioned,
  type RecordWrite,
} from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { cn } from '../lib/cn';
import { formatDay, formatInstant, formatReading } from '../lib/format';
import { passRangeOf } from '../templates/field-words';
import { CriticalPill, FailedPill } from '../ui/looks';
import { Pills } from '../ui/pill';
import { Detail } from '../ui/table';
import { Quote } from '../ui/timeline';
import { Photos, Signature } from './media';
import { labelOf, optionNameOf } from './question-words';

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

type Content = Pick<RecordWrite, 'kind' | 'answers' | 'remarks' | 'media'>;

const photosOf = (ids: string[], { media }: Content) =>
  ids.map((id) => media?.find((file) => file.id === id) ?? { id });

function AnswerValue({ field, content }: { field: Field; content: Content }) {
  const { t } = useTranslation();
  const answer = content.answers[field.key];
  const label = labelOf(content.kind, field);
  if (!isAnswered(answer)) {
    return (
      <span className="font-normal italic text-muted-foreground">{t('records.notAnswered')}</span>
    );
  }
  const files = mediaIdsOfAnswer(field, answer);
  if (field.type === 'photo') return <Photos photos={photosOf(files, content)} title={label} />;
  if (files[0]) return <Signature id={files[0]} label={label} />;
  if (typeof answer === 'object' && !Array.isArray(answer)) return <Whereabouts of={answer} />;
  if (field.type === 'date') {
    const { day, time } = dayAndTimeIn(answer);
    return time ? formatInstant(`${day}T${time}Z`, 'UTC') : formatDay(day);
  }
  const passes = passRangeOf(field);
  return (
    <span className="min-w-0 whitespace-pre-wrap">
      {typeof answer === 'number'
        ? formatReading(answer)
        : joinDetails(...chosenIn(answer).map((value) => optionNameOf(content.kind, field, value)))}
      {passes && <Detail>{passes}</Detail>}
    </span>
  );
}

export function AnswerList({ fields, content }: { fields: Field[]; content: Content }) {
  return (
    <dl className="divide-y">
      {fields.map((field) => {
        const answer = content.answers[field.key];
        const remark = content.remarks?.[field.key];
        const label = labelOf(content.kind, field);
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
            <dt className="text-muted-foreground">
              {label}
              {field.critical && (
                <Pills>
                  <CriticalPill />
                </Pills>
              )}
            </dt>
            <dd className="flex flex-wrap items-start justify-between gap-x-3 gap-y-1 font-medium">
              <AnswerValue field={field} content={content} />
              {failed && <FailedPill />}
            </dd>
            {hasRemark(remark) && (
              <dd className="col-span-full space-y-2">
                <Quote>{remark.note}</Quote>
                <Photos photos={photosOf(remark.photos ?? [], content)} title={label} />
              </dd>
            )}
          </div>
        );
      })}
    </dl>
  );
}
