import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { textPercents } from '~/lib/preferences';
import { IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { nativeColours } from '../ui/native-colours';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { useScheme } from './theme';
import { usePreferences } from './use-preferences';

const { min, max, step } = textPercents;

export function TextSizeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { textPercent: percent, change } = usePreferences();
  const colours = nativeColours[useScheme()];
  const title = t('preferences.textSize.title');
  const setPercent = (textPercent: number) => change({ textPercent });

  // At the foot, nothing that grows can move it from under the thumb. The buttons are for gloves.
  const controls = (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="format-font-size-decrease"
        label={t('preferences.textSize.smaller')}
        disabled={percent <= min}
        onPress={() => setPercent(percent - step)}
      />
      <View className="flex-1">
        <Slider
          tapToSeek
          accessibilityLabel={title}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={percent}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={percent}
          thumbSize={32}
          thumbTintColor={colours.primary}
          minimumTrackTintColor={colours.primary}
          maximumTrackTintColor={colours.input}
          onValueChange={setPercent}
        />
      </View>
      <IconButton
        icon="format-font-size-increase"
        label={t('preferences.textSize.larger')}
        disabled={percent >= max}
        onPress={() => setPercent(percent + step)}
      />
    </View>
  );
  return (
    <Sheet open title={title} footer={controls} onClose={onClose}>
      <Card className="gap-1 bg-muted">
        <Text variant="label">{t('preferences.textSize.sample')}</Text>
        <Text variant="detail">{t('preferences.textSize.hint')}</Text>
      </Card>
      <Text variant="strong" tone="primary" aria-live="polite" className="text-center">
        {t('preferences.textSize.percent', { percent })}
      </Text>
    </Sheet>
  );
}
