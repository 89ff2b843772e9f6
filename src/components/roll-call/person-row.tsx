import {
  dayInZone,
  joinDetails,
  mayHaveLeft,
  type Mustered,
  type RollCall,
} from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cn } from '~/lib/cn';
import { formatDateTime, formatTime } from '~/lib/format';
import { useProject, useWorkspace } from '~/providers/workspace';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { toast } from '../ui/toast';

export function PersonRow({
  person,
  call,
  finished,
}: {
  person: Mustered;
  call: RollCall;
  finished: boolean;
}) {
  const { t } = useTranslation();
  const { rollCalls } = useWorkspace();
  const { id: projectId, timeZone } = useProject();
  const { id, name, sinceMs, here, clockedOut } = person;

  function arrival(atMs: number) {
    const sameDay = dayInZone(atMs, timeZone) === dayInZone(call.startedAt, timeZone);
    return t('rollCall.since', { when: (sameDay ? formatTime : formatDateTime)(atMs, timeZone) });
  }

  const detail = joinDetails(
    finished && !here && t('rollCall.notHere'),
    sinceMs === null ? t('rollCall.added') : arrival(sinceMs),
    clockedOut ? t('rollCall.clockedOut') : mayHaveLeft(person, call) && t('rollCall.mayHaveLeft'),
  );
  const absent = finished ? 'alert-circle' : 'checkbox-blank-circle-outline';
  return (
    <Pressable
      role="checkbox"
      aria-checked={here}
      disabled={finished}
      onPress={() => void rollCalls.mark(projectId, id, !here).catch(toast.failure)}
      className={cn(
        'min-h-20 flex-row items-center gap-4 rounded-2xl border px-4 py-3 active:opacity-70',
        here ? 'border-success/20 bg-success-tint' : 'border-input bg-card',
      )}
    >
      <Icon
        name={here ? 'check-circle' : absent}
        size={40}
        tone={here ? 'success' : finished ? 'destructive' : 'neutral'}
      />
      <View className="flex-1">
        <Text variant="strong" size={20}>
          {name}
        </Text>
        <Text variant="detail">{detail}</Text>
      </View>
    </Pressable>
  );
}
