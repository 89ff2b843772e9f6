import { joinDetails } from '@toeboard/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';
import type { KindParts, RecordEditor } from './kind-parts';
import type { Standing } from './standing';

interface FormProgressProps extends Pick<KindParts, 'steps'> {
  editor: RecordEditor;
  standing: Standing;
}

export function FormProgress({ editor, standing, steps }: FormProgressProps) {
  const { t } = useTranslation();
  const { score, ...questions } = useStore(standing);
  const done = useWatch({
    control: editor.form.control,
    compute: (draft) => steps?.(draft) ?? null,
  });
  const total = done?.length ?? questions.shown.size;
  const answered = done?.filter(Boolean).length ?? questions.answered.size;
  return (
    <>
      <Text variant="detail" className="flex-1 font-medium">
        {joinDetails(
          t('forms.progress', { answered, total }),
          score !== undefined && t('forms.score', { percent: score }),
        )}
      </Text>
      <Progress
        label={t('forms.progressLabel')}
        value={answered}
        max={total}
        tone={answered === total ? 'success' : 'primary'}
        className="absolute inset-x-0 -bottom-px h-1.5 rounded-none"
      />
    </>
  );
}
