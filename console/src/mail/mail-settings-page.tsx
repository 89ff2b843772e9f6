import { mdiAlertOctagon, mdiWeatherSunsetUp } from '@mdi/js';
import { mailKindsFor, type MailKind } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { useRead } from '../api/queries';
import { useSession } from '../auth/use-session';
import { useSavedChoices } from '../lib/use-saved-choices';
import { Card } from '../ui/card';
import { Loaded } from '../ui/loaded';
import { statusLooks } from '../ui/looks';
import { Page } from '../ui/page';
import { SwitchRow } from '../ui/switch-row';

const icons: Record<MailKind, string> = {
  criticalDefect: mdiAlertOctagon,
  defectAssigned: statusLooks.inProgress.icon,
  recordReturned: statusLooks.returned.icon,
  digest: mdiWeatherSunsetUp,
};

const save = (wanted: MailKind[]) => call('setMailSettings', { body: { wanted } });

function MailChoices({ saved }: { saved: MailKind[] }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const [wanted, toggle] = useSavedChoices(saved, save);
  return (
    <Card flush title={t('mail.sentTo', { email: user.email })} description={t('mail.scope')}>
      <ul className="divide-y">
        {mailKindsFor(user).map((kind) => (
          <SwitchRow
            key={kind}
            icon={icons[kind]}
            label={t(`terms.mailKind.${kind}`)}
            hint={t(`terms.mailHint.${kind}`)}
            checked={wanted.includes(kind)}
            onChange={(on) => toggle(kind, on)}
          />
        ))}
      </ul>
    </Card>
  );
}

export default function MailSettingsPage() {
  const { t } = useTranslation();
  const query = useRead('getMailSettings', {});
  return (
    <Page title={t('mail.title')} description={t('mail.lead')}>
      <div className="max-w-2xl space-y-5">
        <Loaded query={query}>{({ wanted }) => <MailChoices saved={wanted} />}</Loaded>
      </div>
    </Page>
  );
}
