import { dayInZone, isSelfCorrection, joinDetails, type Correction } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNearDay, formatTime } from '~/lib/format';
import { useToday } from '~/lib/hooks/use-today';
import { i18n } from '~/lib/i18n';
import { LineIcon } from '../ui/icon';
import { Text } from '../ui/text';
import type { OwnWorkedShift } from './weeks';

/** "07:00 – 16:30". `missing` stands for an end that is not known. */
export function formatSpan(
  ends: (string | null | undefined)[],
  timeZone: string,
  missing: string = i18n.t('clock.shift.unknown'),
) {
  const [from, to] = ends.map((at) => (at ? formatTime(at, timeZone) : missing));
  return i18n.t('clock.shift.span', { from, to });
}

/** Who changed a shift's hours and why, then what it said before. */
export function CorrectionNote({ shift, timeZone }: { shift: OwnWorkedShift; timeZone: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const { clocked, corrections } = shift;
  const [latest, ...superseded] = [...corrections].reverse();
  if (!latest) return null;

  function deedOf(correction: Correction) {
    const deed = !correction.times ? 'struckOut' : correction.shiftId ? 'corrected' : 'added';
    const name = isSelfCorrection(correction) ? t('clock.correction.you') : correction.authorName;
    return t(`clock.correction.${deed}`, { name });
  }

  return (
    <View testID="correction" className="flex-row gap-2 rounded-xl bg-primary-tint p-3">
      <LineIcon name="pencil-outline" tone="primary" />
      <View className="flex-1 gap-1">
        <Text variant="strong" tone="primary">
          {deedOf(latest)}
        </Text>
        <Text>{latest.reason}</Text>
        {clocked && (
          <Text variant="detail">
            {t('clock.correction.clocked', {
              span: formatSpan([clocked.in?.at, clocked.out?.at], timeZone),
            })}
          </Text>
        )}
        <Text variant="detail">
          {t('clock.correction.made', {
            day: formatNearDay(dayInZone(latest.madeAt, timeZone), today),
          })}
        </Text>
        {superseded.map((each) => (
          <Text key={each.id} variant="detail">
            {t('clock.correction.earlier', {
              details: joinDetails(
                deedOf(each),
                each.times && formatSpan([each.times.inAt, each.times.outAt], timeZone),
                each.reason,
              ),
            })}
          </Text>
        ))}
      </View>
    </View>
  );
}
