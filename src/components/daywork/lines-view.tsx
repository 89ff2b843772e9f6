import { dayworkLineSchema, dayworkTotals, type DayworkLine } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '~/lib/format';
import { RowGroup, Section } from '../ui/card';
import { Text } from '../ui/text';
import { Totals } from './totals';

export const lineTypes = dayworkLineSchema.shape.type.options;

export function LinesView({ lines }: { lines: readonly DayworkLine[] }) {
  const { t } = useTranslation();
  const usedTypes = lineTypes.filter((type) => lines.some((line) => line.type === type));
  return (
    <>
      {usedTypes.map((type) => (
        <Section key={type} title={t(`daywork.${type}.heading`)}>
          <RowGroup>
            {lines
              .filter((line) => line.type === type)
              .map(({ label, operatives, qty, unit }, index) => (
                <View key={index} className="flex-row gap-3 px-4 py-3">
                  <View className="flex-1">
                    <Text variant="label">{label}</Text>
                    {operatives ? <Text variant="detail">{operatives}</Text> : null}
                  </View>
                  <Text variant="label" tone="primary" className="max-w-[45%] text-right">
                    {`${formatNumber(qty)} ${unit}`}
                  </Text>
                </View>
              ))}
          </RowGroup>
        </Section>
      ))}
      <Totals {...dayworkTotals(lines)} />
    </>
  );
}
