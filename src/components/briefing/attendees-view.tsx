import { joinDetails, type Attendee, type DraftAttendee, type Media } from '@toeboard/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '~/lib/cn';
import { formatTime } from '~/lib/format';
import { useWorkspace } from '~/providers/workspace';
import { Batches } from '../form/batches';
import { MediaImage } from '../media/media-image';
import { Card, Section } from '../ui/card';
import { Text } from '../ui/text';
import { useCramped } from '../ui/text-size';

interface AttendeeListProps {
  projectId: string;
  attendees: readonly DraftAttendee[];
  media: readonly Media[];
  renderActions?: (attendee: DraftAttendee, index: number) => ReactNode;
}

export function AttendeeList({ projectId, attendees, media, renderActions }: AttendeeListProps) {
  const { t } = useTranslation();
  const timeZone = useWorkspace().cache.projectOf(projectId)?.timeZone ?? 'UTC';
  const cramped = useCramped();
  const signatures = new Map(media.map((file) => [file.id, file]));

  function renderAttendee(attendee: DraftAttendee, index: number) {
    const { userId, name, company, signatureMediaId, signedAt } = attendee;
    const signature = signatures.get(signatureMediaId ?? '');
    return (
      <View
        key={index}
        role="group"
        aria-label={name}
        className={cn(
          'min-h-16 flex-row flex-wrap items-center justify-between gap-2 border-border py-2.5 pl-4 pr-2',
          index > 0 && 'border-t',
        )}
      >
        <View className={cramped ? 'w-full' : 'flex-1'}>
          <Text variant="label">{name}</Text>
          {!userId && <Text variant="detail">{joinDetails(t('briefing.visitor'), company)}</Text>}
          <Text variant="detail" tone={signedAt ? 'success' : undefined}>
            {signedAt
              ? t('briefing.signedAt', { time: formatTime(signedAt, timeZone) })
              : t('briefing.notSigned')}
          </Text>
        </View>
        {signature && (
          <MediaImage
            projectId={projectId}
            media={signature}
            label={t('briefing.signatureOf', { name })}
            className={cn('rounded-xl', renderActions ? 'min-h-12 w-24' : 'h-16 w-32')}
          />
        )}
        {renderActions?.(attendee, index)}
      </View>
    );
  }

  return (
    <Card className="gap-0 overflow-hidden p-0">
      <Batches items={attendees} render={renderAttendee} />
    </Card>
  );
}

export function AttendeesView(list: AttendeeListProps & { attendees: readonly Attendee[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('briefing.attendeeCount', { count: list.attendees.length })}>
      <AttendeeList {...list} />
    </Section>
  );
}
