import {
  hasRemark,
  isAnswered,
  isFailing,
  shownSections,
  type Answers,
  type Field,
  type RecordWrite,
} from '@toeboard/domain';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '~/lib/cn';
import { AttendeesView } from '../briefing/attendees-view';
import { LinesView } from '../daywork/lines-view';
import { MediaImage } from '../media/media-image';
import { PhotoGrid } from '../media/photo-grid';
import { LineIcon } from '../ui/icon';
import { Text } from '../ui/text';
import { filesIn, filesOf, formatAccuracy, formatAnswer, positionIn } from './answers';
import { Batches } from './batches';
import { passRangeOf } from './labelling';
import { CriticalPill, FailedPill } from './pills';
import { useWordedFields } from './use-worded-fields';

type Content = { answers: Answers } & Pick<
  RecordWrite,
  'projectId' | 'kind' | 'remarks' | 'media' | 'attendees' | 'lines'
>;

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
        {formatAnswer(field, answer)}
      </Text>
      <Text variant="detail">{position ? formatAccuracy(position) : passRangeOf(field)}</Text>
    </View>
  );
}

function RemarkView({ record, field }: { record: Content; field: Field }) {
  const remark = record.remarks?.[field.key];
  if (!hasRemark(remark)) return null;
  return (
    <View className="gap-2 pt-1.5">
      {remark.note ? (
        <View className="flex-row gap-2">
          <LineIcon name="comment-text-outline" size={20} tone="neutral" />
          <Text selectable className="flex-1">
            {remark.note}
          </Text>
        </View>
      ) : null}
      <PhotoGrid
        projectId={record.projectId}
        photos={filesOf(remark.photos ?? [], record.media ?? [])}
      />
    </View>
  );
}

interface AnswersProps {
  record: Content;
  fields: readonly Field[];
}

interface Row {
  field: Field;
  title: string | null;
  opens: boolean;
  closes: boolean;
}

/** A card for each section. Each row draws its own part of one, so that batches can span them. */
function AnswerCards({ record, fields }: AnswersProps) {
  const rows = useMemo(
    () =>
      shownSections(fields, record.answers).flatMap(({ title, fields: asked }) =>
        asked.map((field) => ({
          field,
          title,
          opens: field === asked[0],
          closes: field === asked.at(-1),
        })),
      ),
    [record, fields],
  );
  const renderRow = useCallback(
    ({ field, title, opens, closes }: Row, index: number) => {
      const failed = isFailing(field, record.answers[field.key]);
      return (
        <View key={field.key} className={cn('gap-3', opens && index > 0 && 'pt-6')}>
          {opens && title ? <Text variant="heading">{title}</Text> : null}
          <View
            role="group"
            aria-label={field.label}
            className={cn(
              'gap-0.5 border-x border-t border-border px-4 py-3',
              opens && 'rounded-t-2xl',
              closes && 'rounded-b-2xl border-b',
              failed ? 'bg-destructive-tint' : 'bg-card',
            )}
          >
            <Text variant="detail">{field.label}</Text>
            <AnswerValue record={record} field={field} />
            {(failed || field.critical) && (
              <View className="flex-row flex-wrap gap-1.5 pt-1">
                {failed && <FailedPill />}
                {field.critical && <CriticalPill />}
              </View>
            )}
            <RemarkView record={record} field={field} />
          </View>
        </View>
      );
    },
    [record],
  );
  return rows.length > 0 && <Batches items={rows} render={renderRow} />;
}

/** All that a record says, read-only, with any attendees or daywork lines. */
export function AnswersView({ record, ...props }: AnswersProps) {
  const fields = useWordedFields(record.kind, props.fields);
  if (record.lines?.length) {
    // The signatures go under the lines that they vouch for.
    const signOff = fields.findIndex(({ type }) => type === 'signature');
    return (
      <View className="gap-6">
        <AnswerCards record={record} fields={fields.slice(0, signOff)} />
        <LinesView lines={record.lines} />
        <AnswerCards record={record} fields={fields.slice(signOff)} />
      </View>
    );
  }
  return (
    <View className="gap-6">
      <AnswerCards record={record} fields={fields} />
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
