import { answeredCount } from '@toeboard/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';
import type { FieldProps } from './kind-parts';

export function FormProgress({ editor, fields }: Omit<FieldProps, 'field'>) {
  const { t } = useTranslation();
  const total = fields.length;
  const answered = useWatch({
    control: editor.form.control,
    name: 'answers',
    compute: (answers) => answeredCount(fields, answers),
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
