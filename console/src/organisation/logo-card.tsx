import { mdiImageOutline, mdiTrashCanOutline } from '@mdi/js';
import { limits, megabytes } from '@toeboard/domain';
import { urlOf } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { Failure } from '../api/failure';
import { useChange } from '../api/queries';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { openDialog } from '../ui/dialog-host';
import { FileButton } from '../ui/file-drop';
import { Icon } from '../ui/icon';
import { FailureNotice } from '../ui/notice';
import { toast } from '../ui/toast';

async function uploadLogo(body: File) {
  if (body.size > limits.mediaBytes) throw new Failure('logo_too_large');
  return call('setLogo', { body });
}

function RemoveLogoDialog() {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon={mdiTrashCanOutline}
      tone="destructive"
      title={t('organisation.removeLogo.title')}
      description={t('organisation.removeLogo.message')}
      confirmLabel={t('organisation.removeLogo.confirm')}
      action={() => call('removeLogo', {})}
      done={t('organisation.removeLogo.done')}
    />
  );
}

export function LogoCard({ logo }: { logo: string | null }) {
  const { t } = useTranslation();
  const upload = useChange(uploadLogo, () => toast(t('common.saved')));
  return (
    <Card title={t('organisation.logo')}>
      <FailureNotice error={upload.error} />
      <div className="flex flex-wrap items-center gap-5">
        <div className="flex h-24 w-32 shrink-0 items-center justify-center rounded-xl border bg-paper p-2">
          {logo ? (
            <img
              src={urlOf('getLogo', { query: { version: logo } })}
              alt={t('organisation.logo')}
              className="max-h-full"
            />
          ) : (
            <Icon icon={mdiImageOutline} className="size-8 text-input" />
          )}
        </div>
        <div className="min-w-0 flex-1 basis-48 space-y-3">
          <p className="text-muted-foreground">
            {t('organisation.logoHint', { size: megabytes(limits.mediaBytes) })}
          </p>
          <div className="flex flex-wrap gap-2">
            <FileButton
              accept="image/png,image/jpeg,image/webp"
              busy={upload.isPending}
              onFiles={([file]) => upload.mutate(file)}
            >
              {t('organisation.chooseLogo')}
            </FileButton>
            {logo && (
              <Button variant="ghost" onClick={() => openDialog(<RemoveLogoDialog />)}>
                {t('common.remove')}
              </Button>
            )}
          </div>
        </div>
      </div>
    </Card>
  );
}
