import { mdiIncognito } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Pill } from '../ui/pill';

export function AnonymisedPill() {
  const { t } = useTranslation();
  return (
    <Pill icon={mdiIncognito} tone="neutral">
      {t('privacy.detailsRemoved')}
    </Pill>
  );
}
