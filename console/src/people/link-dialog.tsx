import { mdiLinkVariant } from '@mdi/js';
import { INVITATION_DAYS, type IssuedLink } from '@toeboard/domain/admin';
import { QRCodeSVG } from 'qrcode.react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../lib/i18n';
import { Button } from '../ui/button';
import { CopyBox } from '../ui/copy-box';
import { Dialog } from '../ui/dialog';
import { openDialog, useCloseDialog } from '../ui/dialog-host';
import { Notice } from '../ui/notice';
import { toast } from '../ui/toast';

function LinkDialog({ name, link }: { name: string; link: string }) {
  const { t } = useTranslation();
  const close = useCloseDialog();
  return (
    <Dialog
      icon={mdiLinkVariant}
      title={t('people.link.title', { name })}
      description={t('people.link.lead', { days: INVITATION_DAYS })}
      buttons={
        <Button variant="primary" onClick={close}>
          {t('common.done')}
        </Button>
      }
    >
      <QRCodeSVG
        value={link}
        size={196}
        marginSize={4}
        title={t('people.link.code')}
        className="mx-auto rounded-xl border"
      />
      <CopyBox label={t('people.link.label')} text={link} />
      <Notice tone="warning">{t('people.link.warning')}</Notice>
    </Dialog>
  );
}

export function announceLink({ person: { name, email }, link }: IssuedLink) {
  if (link) openDialog(<LinkDialog name={name} link={link} />);
  else toast(i18n.t('people.link.mailed', { email }));
}
