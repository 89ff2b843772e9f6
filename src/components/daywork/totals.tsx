import type { dayworkTotals } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '~/lib/format';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

export function Totals({
  labourHours,
  plantHours,
  materialLines,
}: ReturnType<typeof dayworkTotals>) {
  const { t } = useTranslation();
  const totals = [
    [t('daywork.labour.heading'), t('daywork.hourCount', { hours: formatNumber(labourHours) })],
    [t('daywork.plant.heading'), t('daywork.hourCount', { hours: formatNumber(plantHours) })],
    [t('daywork.material.heading'), t('daywork.itemCount', { count: materialLines })],
  ];
  return (
    <Card
      role="group"
      aria-label={t('daywork.totals')}
      className="gap-1 border-primary/15 bg-primary-tint"
    >
      <Text variant="strong">{t('daywork.totals')}</Text>
      <View className="flex-row flex-wrap gap-x-3">
        {totals.map(([name, total]) => (
          <View key={name} className="grow">
            <Text variant="detail">{name}</Text>
            <Text tone="primary" size={20} className="font-bold">
              {total}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
