import { gistOf, joinDetails, mayReviewRecord, reviewRefusal } from '@toeboard/domain';
import type { RecordDetail } from '@toeboard/domain/admin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../api/queries';
import { useSite } from '../auth/use-session';
import { PdfButton } from '../exports/pdf-button';
import { formatDay, formatInstant, formatReference } from '../lib/format';
import { useIdParam } from '../lib/use-id-param';
import { AnonymisedPill } from '../privacy/anonymised-pill';
import { Button } from '../ui/button';
import { Card, Fact, Facts } from '../ui/card';
import { openDialog } from '../ui/dialog-host';
import { Loaded } from '../ui/loaded';
import { FailedPill, ScorePill, statusLooks, StatusPill } from '../ui/looks';
import { Notice } from '../ui/notice';
import { Columns, Page } from '../ui/page';
import { LinkRow } from '../ui/table';
import { Whereabouts } from './answers';
import { AssetFact } from './asset-fact';
import { MissingMedia } from './media';
import { RecordContent } from './record-content';
import { RecordHistory } from './record-history';
import { TakenInPill } from './record-row';
import { ApproveDialog, ReturnDialog } from './review-dialogs';

function Background({ record, template, asset, defects, erasedMedia }: RecordDetail) {
  const { t } = useTranslation();
  const { timeZone } = useSite(record.projectId);
  return (
    <>
      <Card title={t('common.details')}>
        <Facts>
          <Fact label={t('records.author')}>{record.authorName}</Fact>
          <Fact label={t('records.day')}>{formatDay(record.date)}</Fact>
          <Fact label={t('records.received')}>{formatInstant(record.receivedAt, timeZone)}</Fact>
          <AssetFact asset={asset} />
          <Fact label={t('records.location')}>
            <Whereabouts of={record} />
          </Fact>
          <Fact label={t('templates.template')}>
            {template && t('templates.versionNumber', { version: template.version })}
          </Fact>
        </Facts>
      </Card>
      {defects.length > 0 && (
        <Card flush title={t('records.defects')}>
          {defects.map(({ id, title, reference, status }) => (
            <LinkRow
              key={id}
              to={`/defects/${id}`}
              title={title}
              detail={joinDetails(
                formatReference('defect', reference),
                t(`terms.status.${status}`),
              )}
            />
          ))}
        </Card>
      )}
      <RecordHistory record={record} template={template} erasedMedia={erasedMedia} />
    </>
  );
}

function RecordView(detail: RecordDetail) {
  const { t } = useTranslation();
  const { record, template, missingMedia, erasedMedia } = detail;
  const { kind, status } = record;
  const site = useSite(record.projectId);
  const { failedItems, score } = gistOf(record, template);
  const [firstSeen] = useState(record.revision);
  const refusal = status === 'submitted' && reviewRefusal(site.access, kind);
  return (
    <Page
      parent={{ to: '/records', label: t('records.title') }}
      title={template?.title ?? t(`terms.kind.${kind}`)}
      description={joinDetails(formatReference(kind, record.reference), site.name)}
      pills={
        <>
          <StatusPill status={status} />
          <FailedPill count={failedItems} />
          <ScorePill percent={score} />
          {record.takenIn && <TakenInPill />}
          {record.anonymisedFrom && <AnonymisedPill />}
        </>
      }
      actions={
        <>
          <PdfButton item={record} />
          {mayReviewRecord(site.access, record) && (
            <>
              <Button
                icon={statusLooks.returned.icon}
                onClick={() => openDialog(<ReturnDialog record={record} />)}
              >
                {t('records.return.open')}
              </Button>
              <Button
                variant="primary"
                icon={statusLooks.approved.icon}
                onClick={() => openDialog(<ApproveDialog record={record} />)}
              >
                {t('records.approve.open')}
              </Button>
            </>
          )}
        </>
      }
    >
      {firstSeen !== record.revision && (
        <Notice tone="warning">{t('records.newer', { name: record.authorName })}</Notice>
      )}
      {refusal && (
        <Notice tone="neutral">
          {t(refusal === 'module_off' ? 'errors.module_off' : 'records.cannotReview')}
        </Notice>
      )}
      <MissingMedia value={missingMedia}>
        <Columns aside={<Background {...detail} />}>
          <RecordContent content={record} template={template} erasedMedia={erasedMedia} />
        </Columns>
      </MissingMedia>
    </Page>
  );
}

export default function RecordPage() {
  const query = useRead('getRecord', { params: { id: useIdParam() } });
  return <Loaded query={query}>{(detail) => <RecordView {...detail} />}</Loaded>;
}
