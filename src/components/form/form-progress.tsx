import { answeredCount } from '@toeboard/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';
import type { FieldProps, KindParts } from './kind-parts';

type FormProgressProps = Omit<FieldProps, 'field'> & Pick<KindParts, 'steps'>;

export function FormProgress({ editor, fields, steps }: FormProgressProps) {
  const { t } = useTranslation();
  const total = (steps?.(editor.form.getValues()) ?? fields).length;
  const answered = useWatch({
    control: editor.form.control,
    compute: (draft) =>
      steps?.(draft).filter(Boolean).length ?? answeredCount(fields, draft.answers),
  });
  return (
    <>
      <Text variant="detail" className="font-medium">
        {t('forms.progress', { answered, total })}
      </Text>
      <Progress
        label={t('forms.progressLabel')}
        value={answered}
        max={total}
        tone={answered === total ? 'success' : 'primary'}
        className="flex-1"
      />
    </>
  );
}
