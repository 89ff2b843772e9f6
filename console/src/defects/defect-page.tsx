import { defectActionsFor, joinDetails, type Defect, type DefectAction } from '@toeboard/domain';
import type { DefectDetail } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useRead } from '../api/queries';
import { useSite } from '../auth/use-session';
import { PdfButton } from '../exports/pdf-button';
import { formatDay, formatInstant, formatReference } from '../lib/format';
import { useIdParam } from '../lib/use-id-param';
import { AnonymisedPill } from '../privacy/anonymised-pill';
import { Whereabouts } from '../records/answers';
import { AssetFact } from '../records/asset-fact';
import { MissingMedia, Photos } from '../records/media';
import { Button, TextLink } from '../ui/button';
import { Card, Fact, Facts } from '../ui/card';
import { openDialog } from '../ui/dialog-host';
import { Loaded } from '../ui/loaded';
import { kindIcons, SeverityPill } from '../ui/looks';
import { Notice } from '../ui/notice';
import { Columns, Page } from '../ui/page';
import { Moment, Quote, Timeline } from '../ui/timeline';
import { DefectStanding } from './defect-row';
import { StepDialog, stepLooks } from './step-dialog';

const FORWARD: DefectAction[] = ['start', 'resolve', 'close'];

function DefectTimeline({ defect }: { defect: Defect }) {
  const { t } = useTranslation();
  const { timeZone } = useSite(defect.projectId);
  return (
    <Timeline>
      <Moment
        icon={kindIcons.defect}
        tone="accent"
        title={t('terms.defectEvent.raise', { name: defect.createdByName })}
        when={formatInstant(defect.createdAt, timeZone)}
      >
        <Quote>{defect.description}</Quote>
        <Photos photos={defect.media ?? []} title={defect.title} />
      </Moment>
      {defect.events.map(
        ({ id, action, actorName, at, applied, note, media, assigneeName, dueDate }) => (
          <Moment
            key={id}
            {...stepLooks[action]}
            title={t(`terms.defectEvent.${action}`, { name: actorName })}
            when={joinDetails(
              formatInstant(at, timeZone),
              !applied && t('terms.defectEvent.tooLate'),
            )}
          >
            {action === 'assign' && (
              <p>
                {joinDetails(
                  assigneeName && t('defects.assignedTo', { name: assigneeName }),
                  dueDate && t('defects.due', { day: formatDay(dueDate) }),
                )}
              </p>
            )}
            <Quote>{note}</Quote>
            <Photos photos={media ?? []} title={defect.title} />
          </Moment>
        ),
      )}
    </Timeline>
  );
}

function DefectView({ defect, asset, source, missingMedia }: DefectDetail) {
  const { t } = useTranslation();
  const site = useSite(defect.projectId);
  return (
    <Page
      parent={{ to: '/defects', label: t('defects.title') }}
      title={defect.title}
      description={joinDetails(formatReference('defect', defect.reference), site.name)}
      pills={
        <>
          <DefectStanding defect={defect} />
          {defect.anonymisedFrom && <AnonymisedPill />}
        </>
      }
      actions={
        <>
          <PdfButton item={{ ...defect, kind: 'defect' }} />
          {defectActionsFor(site.access, defect)
            .toReversed()
            .map((action) => (
              <Button
                key={action}
                variant={FORWARD.includes(action) ? 'primary' : 'outline'}
                icon={stepLooks[action].icon}
                onClick={() => openDialog(<StepDialog defect={defect} action={action} />)}
              >
                {t(`defects.step.${action}.open`)}
              </Button>
            ))}
        </>
      }
    >
      {!site.access && <Notice tone="neutral">{t('defects.membersOnly')}</Notice>}
      <Columns
        aside={
          <Card title={t('common.details')}>
            <Facts>
              <Fact label={t('defects.severity')}>
                <SeverityPill severity={defect.severity} />
              </Fact>
              <Fact label={t('defects.assignee')}>
                {defect.assigneeName ?? t('defects.unassigned')}
              </Fact>
              <Fact label={t('defects.dueDate')}>
                {defect.dueDate ? formatDay(defect.dueDate) : t('defects.noDueDate')}
              </Fact>
              <Fact label={t('defects.where')}>{defect.locationNote}</Fact>
              <Fact label={t('records.location')}>
                <Whereabouts of={defect} />
              </Fact>
              <AssetFact asset={asset} />
              <Fact label={t('defects.source')}>
                {source && <TextLink to={`/records/${source.id}`}>{source.title}</TextLink>}
              </Fact>
            </Facts>
          </Card>
        }
      >
        <Card title={t('defects.timeline')}>
          <MissingMedia value={missingMedia}>
            <DefectTimeline defect={defect} />
          </MissingMedia>
        </Card>
      </Columns>
    </Page>
  );
}

export default function DefectPage() {
  const query = useRead('getDefect', { params: { id: useIdParam() } });
  return <Loaded query={query}>{(detail) => <DefectView {...detail} />}</Loaded>;
}
