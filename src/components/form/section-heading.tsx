import type { FormSection } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import type { Standing } from './standing';

export function SectionHeading({
  section,
  standing,
}: {
  section: FormSection;
  standing: Standing;
}) {
  const { t } = useTranslation();
  const countIn = (keys: ReadonlySet<string>) =>
    section.fields.filter(({ key }) => keys.has(key)).length;
  const total = useStore(standing, ({ shown }) => countIn(shown));
  const answered = useStore(standing, (now) => countIn(now.answered));
  if (total === 0) return null;
  return (
    <View className="mb-4 min-h-12 flex-row items-center gap-1.5 rounded-xl bg-primary-tint px-4 py-2">
      <Text variant="title" className="flex-1 font-bold">
        {section.title}
      </Text>
      {answered === total && <Icon name="check" size={18} />}
      <Text variant="detail" tone="primary" className="font-medium">
        {t('forms.progress', { answered, total })}
      </Text>
    </View>
  );
}
