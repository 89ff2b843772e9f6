import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack } from '~/lib/navigation';
import { IconButton } from './button';
import { Excerpt, Text } from './text';
import { MaxScale } from './text-size';

interface HeaderProps {
  title: string;
  /** A drawing's name ends in its revision. Android can cut the middle of one line only. */
  keepsEnd?: boolean;
  subtitle?: string;
  onBack?: () => void;
  /** Takes the place of the back button. Null leaves that place empty. */
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({ title, keepsEnd, subtitle, onBack = goBack, left, right }: HeaderProps) {
  const { t } = useTranslation();
  const Title = keepsEnd ? Excerpt : Text;
  // Between two buttons there is no room to grow, and a phone's own title bars don't either.
  return (
    <MaxScale value={1}>
      <View className="min-h-16 flex-row items-center gap-2 px-5 py-2">
        <View className="min-w-12">
          {left === undefined ? (
            <IconButton icon="arrow-left" label={t('common.back')} onPress={() => onBack()} />
          ) : (
            left
          )}
        </View>
        <View className="flex-1">
          <Title
            variant="title"
            numberOfLines={keepsEnd ? 1 : 3}
            ellipsizeMode={keepsEnd ? 'middle' : 'tail'}
            className="text-center"
          >
            {title}
          </Title>
          {subtitle ? (
            <Excerpt variant="detail" numberOfLines={2} className="text-center">
              {subtitle}
            </Excerpt>
          ) : null}
        </View>
        <View className="min-w-12 flex-row justify-end gap-2">{right}</View>
      </View>
    </MaxScale>
  );
}
