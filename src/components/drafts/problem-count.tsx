import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import type { Editing } from './editing';

/** Counts what is left to mend, and leads to the next of it. */
export function ProblemCount({ editor: { problems, anchors } }: { editor: Editing }) {
  const { t } = useTranslation();
  const count = useStore(problems, ({ size }) => size);
  if (count === 0) return null;
  return (
    <Pressable
      role="button"
      aria-live="polite"
      className="-my-3 min-h-12 flex-row items-center gap-1.5 active:opacity-70"
      onPress={() => anchors.reveal(problems.getState().keys())}
    >
      <Icon name="alert-circle" size={20} tone="destructive" />
      <Text variant="strong" tone="destructive" className="flex-1">
        {t('forms.problemCount', { count })}
      </Text>
      <Text variant="strong" tone="primary">
        {t('forms.showProblem')}
      </Text>
    </Pressable>
  );
}
