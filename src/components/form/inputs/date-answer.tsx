import { dayAndTimeIn, dayInZone, readTime, timeInZone } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '~/lib/hooks/use-today';
import { useDevice } from '~/providers/device';
import { useProject } from '~/providers/workspace';
import { Button } from '../../ui/button';
import { DayInput } from '../../ui/day-picker';
import { Field } from '../../ui/field';
import { Input } from '../../ui/input';
import type { FieldProps } from '../kind-parts';
import { useAnswer } from './use-answer';

export function DateAnswer(props: FieldProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const { timeZone } = useProject();
  const today = useToday();
  const { value, onChange, invalid, frame } = useAnswer(props);
  const { day, time } = dayAndTimeIn(value);
  const set = (newDay: string, typed: string) => onChange(typed ? `${newDay}T${typed}` : newDay);

  function setNow() {
    const now = device.time.now();
    set(dayInZone(now, timeZone), timeInZone(now, timeZone));
  }

  function showAsRead() {
    const read = readTime(time);
    if (read && read !== time) set(day, read);
  }

  return (
    <Field {...frame}>
      <DayInput
        label={frame.label}
        value={day}
        today={today}
        invalid={invalid && !day}
        onChange={(picked) => set(picked, time)}
        onClear={() => onChange(null)}
      />
      {props.field.withTime && (
        <View className="flex-row gap-2">
          <View className="flex-1">
            <Input
              icon="clock-outline"
              aria-label={t('forms.time.of', { item: frame.label })}
              placeholder={t('forms.time.example')}
              keyboardType="number-pad"
              invalid={invalid}
              value={time}
              onChangeText={(typed) => set(day || today, typed)}
              onBlur={showAsRead}
            />
          </View>
          <Button
            variant="secondary"
            label={t('forms.time.now')}
            className="px-6"
            onPress={setNow}
          />
        </View>
      )}
    </Field>
  );
}
