import { joinDetails } from '@toeboard/domain';
import { mdiInboxArrowDownOutline } from '@mdi/js';
import type { RecordRow as ListedRecord } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useSite } from '../auth/use-session';
import { formatDay, formatReference } from '../lib/format';
import { IconBadge } from '../ui/icon';
import { FailedPill, kindIcons, StatusPill } from '../ui/looks';
import { Pill, Pills } from '../ui/pill';
import { Cell, Row, Subject } from '../ui/table';

export function TakenInPill() {
  const { t } = useTranslation();
  return (
    <Pill icon={mdiInboxArrowDownOutline} tone="neutral">
      {t('records.takenIn')}
    </Pill>
  );
}

export function RecordRow({ record }: { record: ListedRecord }) {
  const { t } = useTranslation();
  const site = useSite(record.projectId);
  const { kind } = record;
  return (
    <Row>
      <Cell className="w-[36%]">
        <Subject
          to={`/records/${record.id}`}
          picture={<IconBadge icon={kindIcons[kind]} />}
          title={record.title || t(`terms.kind.${kind}`)}
          detail={
            <span className="line-clamp-1">
              {joinDetails(
                record.title ? formatReference(kind, record.reference) : `#${record.reference}`,
                record.asset?.name,
                record.excerpt,
              )}
            </span>
          }
        />
      </Cell>
      <Cell>{site.name}</Cell>
      <Cell>{record.authorName}</Cell>
      <Cell className="whitespace-nowrap">{formatDay(record.date)}</Cell>
      <Cell className="font-medium tabular-nums">
        {record.score !== null && t('records.percent', { percent: record.score })}
      </Cell>
      <Cell className="w-36">
        <Pills>
          <StatusPill status={record.status} />
          <FailedPill count={record.failedItems} />
          {record.takenIn && <TakenInPill />}
        </Pills>
      </Cell>
    </Row>
  );
}
