import { mdiAlertOutline, mdiCloudOffOutline, mdiRefresh } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../lib/use-online';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

/** A page crashed, or its code did not arrive, as happens offline and after an upgrade. */
export function BrokenPage() {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <div role="alert">
      <EmptyState
        icon={online ? mdiAlertOutline : mdiCloudOffOutline}
        title={t(online ? 'shell.broken.title' : 'common.offline.title')}
        message={t(online ? 'shell.broken.message' : 'shell.broken.offline')}
      >
        <Button icon={mdiRefresh} disabled={!online} onClick={() => location.reload()}>
          {t('shell.broken.reload')}
        </Button>
      </EmptyState>
    </div>
  );
}
