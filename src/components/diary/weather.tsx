import { weatherOptions } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { useChoice } from '../form/inputs/choice-answers';
import type { FieldProps } from '../form/kind-parts';
import { Segmented } from '../ui/choice';
import { Field } from '../ui/field';
import type { IconName } from '../ui/icon';

const icons: Record<(typeof weatherOptions)[number], IconName> = {
  Sunny: 'weather-sunny',
  Cloudy: 'weather-cloudy',
  Rain: 'weather-rainy',
  'Heavy rain': 'weather-pouring',
  Wind: 'weather-windy',
  Fog: 'weather-fog',
  Frost: 'snowflake-thermometer',
  Snow: 'weather-snowy-heavy',
};

const HALF = weatherOptions.length / 2;

export function Weather(props: FieldProps) {
  const { t } = useTranslation();
  const { frame, control } = useChoice(props);
  const options = weatherOptions.map((value) => ({
    value,
    label: t(`terms.weather.${value}`),
    icon: icons[value],
  }));
  return (
    <Field {...frame}>
      <Segmented<string> options={options.slice(0, HALF)} {...control} />
      <Segmented<string> options={options.slice(HALF)} {...control} />
    </Field>
  );
}
