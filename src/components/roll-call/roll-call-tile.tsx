import { missingFrom, seesCrewClockEvents } from '@toeboard/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAccess } from '~/providers/workspace';
import { Tile } from '../ui/tile';
import { useRollCall } from './use-roll-call';

export function RollCallTile() {
  const { t } = useTranslation();
  const { call, running } = useRollCall();
  if (!seesCrewClockEvents(useAccess())) return null;
  return (
    <Tile
      icon="account-group-outline"
      tone={running ? 'accent' : 'primary'}
      title={t('rollCall.title')}
      detail={
        call && running
          ? t('rollCall.running', { count: missingFrom(call).length })
          : t('rollCall.hint')
      }
      onPress={() => router.navigate('/roll-call')}
    />
  );
}
