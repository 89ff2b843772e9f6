import { isAnswered, isFailing, type Field, type RecordWrite } from '@toeboard/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '~/lib/cn';
import { AttendeesView } from '../briefing/attendees-view';
import { LinesView } from '../daywork/lines-view';
import { MediaImage } from '../media/media-image';
import { PhotoGrid } from '../media/photo-grid';
import { Card } from '../ui/card';
import { Pill } from '../ui/pill';
import { Text } from '../ui/text';
import { filesIn, formatAccuracy, formatAnswer, formatPosition, positionIn } from './answers';
import { Batches } from './batches';

type Content = Pick<RecordWrite, 'projectId' | 'answers' | 'media' | 'attendees' | 'lines'>;

export function FailedPill() {
  const { t } = useTranslation();
  return <Pill label={t('forms.failed')} icon="close-circle" tone="destructive" />;
}

function AnswerValue({ record, field }: { record: Content; field: Field }) {
  const { t } = useTranslation();
  const { projectId } = record;
  const answer = record.answers[field.key];
  if (!isAnswered(answer)) return <Text tone="neutral">{t('forms.notAnswered')}</Text>;

  const files = filesIn(field, answer, record.media ?? []);
  if (field.type === 'photo' || field.type === 'signature') {
    if (!files[0]) return <Text tone="neutral">{t('forms.media.notUploaded')}</Text>;
    return (
      <View className="pt-1">
        {field.type === 'photo' ? (
          <PhotoGrid projectId={projectId} photos={files} />
        ) : (
          <MediaImage
            projectId={projectId}
            media={files[0]}
            label={field.label}
            className="h-20 rounded-xl"
          />
        )}
      </View>
    );
  }

  const position = positionIn(answer);
  const failed = isFailing(field, answer);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text
        selectable
        variant="label"
        tone={failed ? 'destructive' : undefined}
        className={cn('shrink', field.type === 'text' && 'font-normal')}
      >
        {typeof answer === 'object'
          ? position && formatPosition(position)
          : formatAnswer(field, answer)}
      </Text>
      {position && <Text variant="detail">{formatAccuracy(position)}</Text>}
      {failed && <FailedPill />}
    </View>
  );
}

interface AnswersProps {
  record: Content;
  fields: readonly Field[];
}

function AnswerCard({ record, fields }: AnswersProps) {
  const renderAnswer = useCallback(
    (field: Field) => (
      <View
        key={field.key}
        role="group"
        aria-label={field.label}
        className={cn(
          'gap-0.5 border-border px-4 py-3',
          field !== fields[0] && 'border-t',
          isFailing(field, record.answers[field.key]) && 'bg-destructive-tint',
        )}
      >
        <Text variant="detail">{field.label}</Text>
        <AnswerValue record={record} field={field} />
      </View>
    ),
    [record, fields],
  );
  if (fields.length === 0) return null;
  return (
    <Card className="gap-0 overflow-hidden p-0">
      <Batches items={fields} render={renderAnswer} />
    </Card>
  );
}

/** All that a record says, read-only, with any attendees or daywork lines. */
export function AnswersView({ record, fields }: AnswersProps) {
  if (record.lines?.length) {
    // The signatures go under the lines that they vouch for.
    const signOff = fields.findIndex(({ type }) => type === 'signature');
    return (
      <View className="gap-6">
        <AnswerCard record={record} fields={fields.slice(0, signOff)} />
        <LinesView lines={record.lines} />
        <AnswerCard record={record} fields={fields.slice(signOff)} />
      </View>
    );
  }
  return (
    <View className="gap-6">
      <AnswerCard record={record} fields={fields} />
      {record.attendees?.length ? (
        <AttendeesView
          projectId={record.projectId}
          attendees={record.attendees}
          media={record.media ?? []}
        />
      ) : null}
    </View>
  );
}
