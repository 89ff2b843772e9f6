import { useTranslation } from 'react-i18next';
import { Pill } from '../ui/pill';

export function FailedPill() {
  const { t } = useTranslation();
  return <Pill label={t('forms.failed')} icon="close-circle" tone="destructive" />;
}

export function CriticalPill() {
  const { t } = useTranslation();
  return <Pill label={t('forms.critical')} icon="alert-octagon-outline" tone="warning" />;
}

/** It is never green, since a high score can hide one grave failure. */
export function ScorePill({ percent }: { percent: number }) {
  const { t } = useTranslation();
  return <Pill label={t('forms.score', { percent })} icon="gauge" tone="neutral" />;
}
