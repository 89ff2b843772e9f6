import { captureKinds, type CaptureKind } from '@toeboard/domain';
import type { AuditEntry } from '@toeboard/domain/admin';
import { Trans, useTranslation } from 'react-i18next';
import { useSite } from '../auth/use-session';
import { formatInstant } from '../lib/format';
import { sectionIcons } from '../shell/sections';
import { TextLink } from '../ui/button';
import { IconBadge } from '../ui/icon';
import { kindIcons } from '../ui/looks';
import { Cell, Row } from '../ui/table';

const sections = {
  organisation: 'organisation',
  person: 'people',
  project: 'projects',
  template: 'templates',
  asset: 'assets',
  schedule: 'schedules',
  document: 'documents',
  apiKey: 'keys',
} as const;

const isCaptured = (type: string): type is CaptureKind =>
  captureKinds.some((kind) => kind === type);

function addressOf({ projectId, subject: { type, id, name } }: AuditEntry) {
  if (type === 'organisation' || type === 'apiKey' || type === 'schedule')
    return `/${sections[type]}`;
  if (type === 'document')
    return `/documents?projectId=${projectId}&search=${encodeURIComponent(name)}`;
  if (isCaptured(type)) return `/${type === 'defect' ? 'defects' : 'records'}/${id}`;
  return `/${sections[type]}/${id}`;
}

// Names reach the sentence as components, so nothing in one is ever read as markup.

function Actor({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation();
  return <span className="font-semibold">{entry.actorName ?? t('audit.operator')}</span>;
}

function SubjectLink({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation();
  const { type, name, reference } = entry.subject;
  return (
    <TextLink to={addressOf(entry)}>
      {name || (isCaptured(type) && t(`terms.kind.${type}`))}
      {reference !== null && ` #${reference}`}
    </TextLink>
  );
}

export function AuditRow({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation();
  const site = useSite(entry.projectId);
  const { type } = entry.subject;
  // Some actions have a sentence for each detail, such as "approved" for a review.
  const sentence = `audit.action.${entry.action}` as const;
  return (
    <Row>
      <Cell className="w-1/2 py-2">
        <div className="flex items-center gap-3">
          <IconBadge
            icon={isCaptured(type) ? kindIcons[type] : sectionIcons[sections[type]]}
            tone={isCaptured(type) ? 'primary' : 'neutral'}
            className="size-8"
          />
          <p className="min-w-0">
            <Trans
              t={t}
              i18nKey={[`${sentence}_${entry.detail}` as typeof sentence, sentence]}
              components={{ who: <Actor entry={entry} />, what: <SubjectLink entry={entry} /> }}
            />
          </p>
        </div>
      </Cell>
      <Cell>{site.name}</Cell>
      <Cell className="whitespace-nowrap">{formatInstant(entry.at)}</Cell>
      <Cell title={entry.hash} className="font-mono text-xs text-muted-foreground">
        {entry.hash.slice(0, 8)}
      </Cell>
    </Row>
  );
}
