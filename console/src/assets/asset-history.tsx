import { joinDetails } from '@toeboard/domain';
import { mdiPencilOutline, mdiPlus, mdiTruckOutline } from '@mdi/js';
import type { AssetEvent } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { usePages } from '../api/queries';
import { useSite } from '../auth/use-session';
import { formatInstant } from '../lib/format';
import { TextLink } from '../ui/button';
import { Card } from '../ui/card';
import { Listing } from '../ui/listing';
import { FailedPill, kindIcons, SeverityPill, StatusPill } from '../ui/looks';
import { Pills } from '../ui/pill';
import { Moment, Timeline } from '../ui/timeline';
import { retirementIcons } from './retirement';

const icons = {
  added: mdiPlus,
  edited: mdiPencilOutline,
  moved: mdiTruckOutline,
  retired: retirementIcons.retire,
  restored: retirementIcons.restore,
};

function AssetMoment({ event }: { event: AssetEvent }) {
  const { t } = useTranslation();
  const site = useSite(event.projectId);
  const from = useSite(event.type === 'moved' ? event.fromProjectId : null).name;
  const when = joinDetails(formatInstant(event.at, site.timeZone), event.actorName);
  switch (event.type) {
    case 'check':
      return (
        <Moment
          icon={kindIcons.inspection}
          tone={event.record.failedItems > 0 ? 'destructive' : 'success'}
          when={joinDetails(when, site.name)}
          title={<TextLink to={`/records/${event.record.id}`}>{event.record.title}</TextLink>}
        >
          <Pills>
            <StatusPill status={event.record.status} />
            <FailedPill count={event.record.failedItems} />
          </Pills>
        </Moment>
      );
    case 'defect':
      return (
        <Moment
          icon={kindIcons.defect}
          tone="accent"
          when={joinDetails(when, site.name)}
          title={<TextLink to={`/defects/${event.defect.id}`}>{event.defect.title}</TextLink>}
        >
          <Pills>
            <StatusPill status={event.defect.status} />
            <SeverityPill severity={event.defect.severity} />
          </Pills>
        </Moment>
      );
    default:
      return (
        <Moment
          icon={icons[event.type]}
          tone="neutral"
          when={when}
          title={t(`assets.event.${event.type}`, { from, to: site.name })}
        />
      );
  }
}

export function AssetHistory({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = usePages('getAssetHistory', { params: { id } });
  return (
    <Card title={t('common.history')}>
      <Listing query={query} empty={null}>
        {(events) => (
          <Timeline>
            {events.map((event) => (
              <AssetMoment key={event.key} event={event} />
            ))}
          </Timeline>
        )}
      </Listing>
    </Card>
  );
}
