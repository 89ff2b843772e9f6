import { mdiLinkVariant } from '@mdi/js';
import { INVITATION_DAYS, type IssuedLink } from '@toeboard/domain/admin';
import { QRCodeSVG } from 'qrcode.react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../lib/i18n';
import { openDialog } from '../ui/dialog-host';
import { SecretDialog } from '../ui/secret-dialog';
import { toast } from '../ui/toast';

function LinkDialog({ name, link }: { name: string; link: string }) {
  const { t } = useTranslation();

  return (
    <SecretDialog
      icon={mdiLinkVariant}
      title={t('people.link.title', { name })}
      description={t('people.link.lead', { days: INVITATION_DAYS })}
      label={t('people.link.label')}
      secret={link}
      warning={t('people.link.warning')}
    >
      <QRCodeSVG
        value={link}
        size={196}
        marginSize={4}
        title={t('people.link.code')}
        className="mx-auto rounded-xl border"
      />
    </SecretDialog>
  );
}

export function announceLink({ person: { name, email }, link }: IssuedLink) {
  if (link) openDialog(<LinkDialog name={name} link={link} />);
  else toast(i18n.t('people.link.mailed', { email }));
}
