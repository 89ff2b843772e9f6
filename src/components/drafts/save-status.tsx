import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { wordsForCode } from '~/lib/failure-words';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import type { PillLook } from '../ui/pill';
import { Text } from '../ui/text';
import type { Editing } from './editing';

const looks = {
  untouched: { icon: 'content-save-outline', tone: 'neutral' },
  unsaved: { icon: 'content-save-outline', tone: 'neutral' },
  saved: { icon: 'check-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'destructive' },
} satisfies Record<string, PillLook>;

export function SaveStatus({ editor }: { editor: Editing }) {
  const { t } = useTranslation();
  const status = useStore(editor.saveState, ({ phase, failure }) => (failure ? 'failed' : phase));
  const { icon, tone } = looks[status];
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="detail" tone={tone} className="font-medium">
        {t(`forms.save.${status}`)}
      </Text>
    </View>
  );
}

export function SaveFailure({ editor }: { editor: Editing }) {
  const failure = useStore(editor.saveState, (state) => state.failure);
  return failure && <Notice tone="destructive" message={wordsForCode(failure)} className="p-3" />;
}
