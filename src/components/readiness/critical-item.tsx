import { isFailing } from '@toeboard/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../form/kind-parts';
import { Notice } from '../ui/notice';

/** Under a critical item that has failed, since the status at the top is out of sight by then. */
export function CriticalItem({ editor, field }: FieldProps) {
  const { t } = useTranslation();
  const stops = useWatch({
    control: editor.form.control,
    name: `answers.${field.key}`,
    exact: true,
    compute: (answer) => Boolean(field.critical) && isFailing(field, answer),
  });
  if (!stops) return null;
  return (
    <Notice
      tone="destructive"
      icon="minus-circle"
      title={t('readiness.criticalItem.title')}
      message={t('readiness.criticalItem.message')}
    />
  );
}
