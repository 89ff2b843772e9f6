import { joinDetails } from '@toeboard/domain';
import { mdiCancel, mdiCheckCircleOutline, mdiContentCopy, mdiPencilOutline } from '@mdi/js';
import type { TemplateStatus, TemplateSummary } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { Ago } from '../ui/ago';
import { openDialog } from '../ui/dialog-host';
import { IconBadge } from '../ui/icon';
import { kindIcons } from '../ui/looks';
import { ActionsMenu, type MenuItems } from '../ui/menu';
import { Pill, Pills } from '../ui/pill';
import { ActionsCell, Cell, Detail, Row, Subject } from '../ui/table';
import type { Look } from '../ui/tones';
import { DuplicateDialog } from './duplicate-dialog';
import { WithdrawTemplateDialog } from './withdraw-dialog';

const looks: Record<TemplateStatus, Look> = {
  draft: { icon: mdiPencilOutline, tone: 'neutral' },
  published: { icon: mdiCheckCircleOutline, tone: 'success' },
  withdrawn: { icon: mdiCancel, tone: 'neutral' },
};

export function TemplatePills({ template: { status, hasDraft } }: { template: TemplateSummary }) {
  const { t } = useTranslation();
  return (
    <Pills>
      <Pill {...looks[status]}>{t(`templates.status.${status}`)}</Pill>
      {hasDraft && status !== 'draft' && (
        <Pill icon={mdiPencilOutline} tone="accent">
          {t('templates.hasDraft')}
        </Pill>
      )}
    </Pills>
  );
}

export function TemplateMenu({
  template,
  more = [],
}: {
  template: TemplateSummary;
  more?: MenuItems;
}) {
  const { t } = useTranslation();
  return (
    <ActionsMenu
      name={template.title}
      items={[
        {
          label: t('templates.duplicate.confirm'),
          icon: mdiContentCopy,
          run: () => openDialog(<DuplicateDialog template={template} />),
        },
        template.status === 'published' && {
          label: t('common.withdraw'),
          icon: mdiCancel,
          destructive: true,
          run: () => openDialog(<WithdrawTemplateDialog template={template} />),
        },
        ...more,
      ]}
    />
  );
}

export function TemplateRow({ template }: { template: TemplateSummary }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Cell>
        <Subject
          to={template.id}
          picture={<IconBadge icon={kindIcons[template.kind]} />}
          title={template.title.trim() || t('templates.untitled')}
          detail={joinDetails(t(`terms.kind.${template.kind}`), template.assetType)}
        />
      </Cell>
      <Cell>
        <TemplatePills template={template} />
      </Cell>
      <Cell>{template.version ?? '–'}</Cell>
      <Cell>{template.fieldCount}</Cell>
      <Cell>
        <Ago instant={template.updatedAt} />
        <Detail>{template.updatedByName}</Detail>
      </Cell>
      <ActionsCell>
        <TemplateMenu template={template} />
      </ActionsCell>
    </Row>
  );
}
