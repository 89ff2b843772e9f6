import { mdiRestore } from '@mdi/js';
import type { Template } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { useNavigate, useParams } from 'react-router';
import { call } from '../api/client';
import { useRead } from '../api/queries';
import { useIdParam } from '../lib/use-id-param';
import { Button } from '../ui/button';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { openDialog } from '../ui/dialog-host';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { BesidePreview } from './preview/phone-preview';
import { TemplateContents } from './template-contents';

function RestoreDialog({ template }: { template: Template }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { id, version, title, fields, content, assetType, induction } = template;
  async function restore() {
    const { revision } = await call('getTemplate', { params: { id } });
    await call('saveDraft', {
      params: { id },
      body: { revision, draft: { title, fields, content, assetType, induction } },
    });
    await navigate(`/templates/${id}`);
  }
  return (
    <ConfirmDialog
      icon={mdiRestore}
      tone="warning"
      title={t('templates.restore.title', { version })}
      description={t('templates.restore.message')}
      confirmLabel={t('templates.restore.confirm')}
      action={restore}
      done={t('templates.restore.done', { version })}
    />
  );
}

export default function VersionPage() {
  const { t } = useTranslation();
  const params = { id: useIdParam(), version: Number(useParams().version) };
  const query = useRead('getTemplateVersion', { params });
  return (
    <Loaded query={query}>
      {(template) => (
        <Page
          parent={{ to: `/templates/${template.id}`, label: t('templates.versions.back') }}
          title={template.title}
          description={t('templates.versions.fixed', { version: template.version })}
          actions={
            <Button
              icon={mdiRestore}
              onClick={() => openDialog(<RestoreDialog template={template} />)}
            >
              {t('templates.restore.open')}
            </Button>
          }
        >
          <BesidePreview kind={template.kind} draft={template}>
            <TemplateContents draft={template} />
          </BesidePreview>
        </Page>
      )}
    </Loaded>
  );
}
