import { mdiSendOutline } from '@mdi/js';
import { moduleOfKind, type Field, type TemplateKind } from '@toeboard/domain';
import type { TemplateDraft } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useAssetType } from '../../assets/use-asset-types';
import { ModuleNotice } from '../../organisation/module-notice';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Notice } from '../../ui/notice';
import { publishWarnings } from './publish-warnings';

const MOST_NAMED = 5;

interface PublishDialogProps {
  kind: TemplateKind;
  draft: TemplateDraft;
  latest: { version: number; fields: Field[] } | null;
  publish: () => Promise<unknown>;
}

function NoAssetsNotice({ type }: { type: string }) {
  const { t } = useTranslation();
  return (
    useAssetType(type)?.assets === 0 && (
      <Notice tone="warning">{t('builder.warning.noAssets', { type })}</Notice>
    )
  );
}

export function PublishDialog({ kind, draft, latest, publish }: PublishDialogProps) {
  const { t } = useTranslation();
  const version = (latest?.version ?? 0) + 1;
  return (
    <ConfirmDialog
      icon={mdiSendOutline}
      title={t('builder.publish.title', { title: draft.title })}
      description={t(latest ? 'builder.publish.next' : 'builder.publish.first')}
      confirmLabel={t('builder.publish.confirm', { version })}
      action={publish}
      done={t('builder.publish.done', { version })}
    >
      {publishWarnings(kind, draft.fields, latest?.fields).map(({ code, labels }) => (
        <Notice key={code} tone="warning" title={t(`builder.warning.${code}`)}>
          {labels.length > 0 && (
            <ul className="list-disc pl-4">
              {labels.slice(0, MOST_NAMED).map((label, index) => (
                <li key={index}>{label}</li>
              ))}
              {labels.length > MOST_NAMED && (
                <li>{t('common.andMore', { count: labels.length - MOST_NAMED })}</li>
              )}
            </ul>
          )}
        </Notice>
      ))}
      {draft.assetType && <NoAssetsNotice type={draft.assetType} />}
      <ModuleNotice module={moduleOfKind[kind]} />
    </ConfirmDialog>
  );
}
