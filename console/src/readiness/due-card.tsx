import { isOwed, joinDetails, mostOverdueFirst, needsCheck, type Dueness } from '@toeboard/domain';
import type { JudgedAsset, SiteReadiness } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useRead } from '../api/queries';
import { listsOf } from '../reports/list-links';
import { Card, CardLink } from '../ui/card';
import { IconBadge } from '../ui/icon';
import { NothingHere } from '../ui/listing';
import { Loaded } from '../ui/loaded';
import { kindIcons } from '../ui/looks';
import { Subject } from '../ui/table';
import { DuePill, ReadinessPill, reasonName, validityWords } from './looks';

const SHOWN = 6;

interface Line extends Record<'icon' | 'title' | 'detail' | 'to', string> {
  /** Null for plant that is out of use. */
  dueness: Dueness | null;
}

function plantLine({ id, name, tag, readiness }: JudgedAsset): Line {
  const dueness = needsCheck(readiness) ? readiness.dueness : null;
  const [reason] = readiness.reasons.map(reasonName);
  return {
    icon: kindIcons.assetCheck,
    title: name,
    detail: joinDetails(tag, dueness ? validityWords(dueness.validDays) : reason),
    to: `/readiness/${id}`,
    dueness,
  };
}

function mostPressing({ plant, inspections }: SiteReadiness, projectId: string) {
  const stopped = plant.filter(({ readiness }) => readiness.status === 'doNotUse').map(plantLine);
  const owed = inspections
    .filter(({ dueness }) => isOwed(dueness))
    .map(({ templateId, kind, title, dueness }): Line => ({
      icon: kindIcons[kind],
      title,
      detail: validityWords(dueness.validDays),
      to: listsOf(projectId)('records', { templateId }),
      dueness,
    }))
    .concat(plant.filter(({ readiness }) => needsCheck(readiness)).map(plantLine));
  return [...stopped, ...owed.sort(mostOverdueFirst)].slice(0, SHOWN);
}

export function DueCard({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const query = useRead('getReadiness', { params: { id: projectId } });
  return (
    <Card
      flush
      title={t('readiness.card.title')}
      description={query.data && t('readiness.card.summary', query.data.counts)}
      action={
        <CardLink to={`/readiness?projectId=${projectId}`}>{t('readiness.card.all')}</CardLink>
      }
    >
      <Loaded query={query}>
        {(readiness) => {
          const lines = mostPressing(readiness, projectId);
          if (lines.length === 0) return <NothingHere>{t('readiness.card.none')}</NothingHere>;
          return (
            <ul className="-mb-px grid grid-cols-1 lg:grid-cols-2">
              {lines.map(({ icon, dueness, ...subject }) => (
                <li
                  key={subject.to}
                  className="relative flex flex-wrap items-center justify-between gap-x-3 gap-y-1 sm:flex-nowrap sm:[&>span]:shrink-0 border-b px-5 py-2.5 hover:bg-primary-tint/60 lg:odd:border-r"
                >
                  <Subject picture={<IconBadge icon={icon} />} {...subject} />
                  {dueness ? <DuePill dueness={dueness} /> : <ReadinessPill status="doNotUse" />}
                </li>
              ))}
            </ul>
          );
        }}
      </Loaded>
    </Card>
  );
}
