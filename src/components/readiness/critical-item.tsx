import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/notice';
import { readinessLooks } from './looks';

/** Under a critical item that has failed, since the status at the top is out of sight by then. */
export function CriticalItem() {
  const { t } = useTranslation();
  return (
    <Notice
      {...readinessLooks.doNotUse}
      title={t('readiness.criticalItem.title')}
      message={t('readiness.criticalItem.message')}
    />
  );
}
