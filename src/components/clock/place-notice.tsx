import { useTranslation } from 'react-i18next';
import { formatDistance } from '~/lib/format';
import type { Clocked } from '~/services/clock';
import { Notice } from '../ui/notice';
import { NoLocationNotice } from './no-location-notice';

/** What was amiss, if anything, with where a clock event was made. */
export function PlaceNotice({ located, fence }: Clocked) {
  const { t } = useTranslation();
  if (!located.position)
    return <NoLocationNotice title={t('clock.noLocation.title')} reason={located.reason} />;
  if (fence?.place !== 'outside' && fence?.place !== 'vague') return null;
  const metres = fence.place === 'outside' ? fence.distanceM : located.position.accuracyM;
  return (
    <Notice
      tone="warning"
      icon="map-marker-alert-outline"
      title={t(`clock.warning.${fence.place}.title`)}
      message={t(`clock.warning.${fence.place}.message`, { distance: formatDistance(metres ?? 0) })}
    />
  );
}
