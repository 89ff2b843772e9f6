import { dayInZone } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../lib/format';
import { Avatar } from '../ui/avatar';
import { Card, CardLink } from '../ui/card';
import { NothingHere } from '../ui/listing';
import { LinkRow } from '../ui/table';
import type { PartProps } from './figures';

const PEOPLE_SHOWN = 5;

export function OnSiteCard({
  dashboard: { onSite, today },
  list,
  timeZone,
}: PartProps & { timeZone: string }) {
  const { t } = useTranslation();
  if (!onSite) return null;
  const seeAll = onSite.length > PEOPLE_SHOWN && (
    <CardLink to={list('timesheets', { onSite: true })}>
      {t('dashboard.onSite.all', { total: onSite.length })}
    </CardLink>
  );
  return (
    <Card
      flush
      title={t('dashboard.onSite.title')}
      description={t('dashboard.onSite.lead')}
      action={seeAll}
    >
      {onSite.length === 0 && <NothingHere>{t('dashboard.onSite.empty')}</NothingHere>}
      {onSite.slice(0, PEOPLE_SHOWN).map(({ id, name, since }) => {
        const day = dayInZone(since, timeZone);
        return (
          <LinkRow
            key={id}
            picture={<Avatar name={name} />}
            title={name}
            detail={t(`dashboard.onSite.${day === today ? 'since' : 'sinceYesterday'}`, {
              time: formatTime(since, timeZone),
            })}
            to={list('timesheets', { userId: id, week: day })}
          />
        );
      })}
    </Card>
  );
}
