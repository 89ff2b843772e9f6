import { joinDetails } from '@toeboard/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatDateTime, formatDay, formatNearDay } from '~/lib/format';
import { useToday } from '~/lib/hooks/use-today';
import { useProject } from '~/providers/workspace';
import { RowGroup, Section } from '../ui/card';
import { ListRow } from '../ui/list-row';
import type { Plant } from './use-plant';

export function AssetFacts({ asset, linked }: { asset: Plant; linked: boolean }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const today = useToday();
  const { lastCheck, lastReturn } = asset.safety;
  const { dueness } = asset.readiness;
  const signed = ({ at, byName }: { at: string; byName: string }) =>
    joinDetails(formatDateTime(at, timeZone), byName);

  return (
    <Section title={t('readiness.details')}>
      <RowGroup>
        {lastCheck && (
          <ListRow
            icon="clipboard-check-outline"
            title={t('readiness.fact.lastCheck')}
            detail={signed(lastCheck)}
          />
        )}
        <ListRow
          icon="calendar-refresh-outline"
          title={t('readiness.fact.nextCheck')}
          detail={
            dueness
              ? joinDetails(
                  formatNearDay(dueness.state === 'overdue' ? today : dueness.dueOn, today),
                  t('terms.every', { count: dueness.validDays }),
                )
              : t('readiness.fact.noSchedule')
          }
        />
        {asset.certificateExpiresOn ? (
          <ListRow
            icon="certificate-outline"
            title={t('readiness.fact.certificate')}
            detail={t('readiness.fact.until', { day: formatDay(asset.certificateExpiresOn) })}
          />
        ) : null}
        {lastReturn && (
          <ListRow
            icon="check-decagram-outline"
            title={t('readiness.fact.returned')}
            detail={`${signed(lastReturn)}\n${lastReturn.note}`}
          />
        )}
        {linked && (
          <ListRow
            icon="history"
            title={t('readiness.fact.history')}
            onPress={() => router.dismissTo(`/records?asset=${asset.id}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
