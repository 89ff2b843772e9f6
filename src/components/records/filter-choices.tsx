import {
  defectStatusSchema,
  mayView,
  recordStatusSchema,
  visibleRecordKinds,
} from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccess } from '~/providers/workspace';
import { listedKinds, type RecordFilter } from '~/services/records/filters';
import { Chip } from '../ui/chip';
import { CheckboxRow } from '../ui/choice';
import { DayInput } from '../ui/day-picker';
import { Field } from '../ui/field';
import { periodsUpTo } from './filter-words';

export interface ChoicesProps {
  filter: RecordFilter;
  today: string;
  onChange: (changed: RecordFilter) => void;
}

const toggled = <Value,>(chosen: readonly Value[], value: Value) =>
  chosen.includes(value) ? chosen.filter((each) => each !== value) : [...chosen, value];

export function TypeChoices({ filter: { kinds = [] }, onChange }: ChoicesProps) {
  const { t } = useTranslation();
  const access = useAccess();
  return (
    <View className="gap-2">
      {listedKinds
        .filter((kind) => mayView(access, kind))
        .map((kind) => (
          <CheckboxRow
            key={kind}
            label={t(`terms.kind.${kind}`)}
            checked={kinds.includes(kind)}
            onChange={() => onChange({ kinds: toggled(kinds, kind) })}
          />
        ))}
    </View>
  );
}

export function StatusChoices({ filter: { statuses = [] }, onChange }: ChoicesProps) {
  const { t } = useTranslation();
  const access = useAccess();
  const groups = [
    {
      name: 'records',
      options: recordStatusSchema.options,
      on: visibleRecordKinds(access).length > 0,
    },
    { name: 'defects', options: defectStatusSchema.options, on: mayView(access, 'defect') },
  ] as const;
  return groups
    .filter(({ on }) => on)
    .map(({ name, options }) => (
      <Field key={name} label={t(`records.filter.${name}`)}>
        {options.map((status) => (
          <CheckboxRow
            key={status}
            label={t(`terms.status.${status}`)}
            checked={statuses.includes(status)}
            onChange={() => onChange({ statuses: toggled(statuses, status) })}
          />
        ))}
      </Field>
    ));
}

export function DateChoices({ filter, today, onChange }: ChoicesProps) {
  const { t } = useTranslation();
  const bounds = { from: { max: filter.to }, to: { min: filter.from } };
  return (
    <>
      <View className="flex-row flex-wrap gap-2 pb-1">
        {periodsUpTo(today).map(({ name, from, to }) => {
          const selected = filter.from === from && filter.to === to;
          return (
            <Chip
              key={name}
              label={t(`records.filter.period.${name}`)}
              selected={selected}
              onPress={() => onChange(selected ? { from: undefined, to: undefined } : { from, to })}
            />
          );
        })}
      </View>
      {(['from', 'to'] as const).map((end) => (
        <Field key={end} label={t(`records.filter.${end}`)}>
          <DayInput
            label={t(`records.filter.${end}`)}
            value={filter[end]}
            today={today}
            onChange={(day) => onChange({ [end]: day })}
            onClear={() => onChange({ [end]: undefined })}
            {...bounds[end]}
          />
        </Field>
      ))}
    </>
  );
}
