import { weatherOptions } from '@toeboard/domain';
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

const options = weatherOptions.map((value) => ({ value, label: value, icon: icons[value] }));
const HALF = options.length / 2;

export function Weather(props: FieldProps) {
  const { frame, control } = useChoice(props);
  return (
    <Field {...frame}>
      <Segmented<string> options={options.slice(0, HALF)} {...control} />
      <Segmented<string> options={options.slice(HALF)} {...control} />
    </Field>
  );
}
