import { shiftDay } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';
import { cn } from '~/lib/cn';
import { useToday } from '~/lib/hooks/use-today';
import { useAccess, useProject } from '~/providers/workspace';
import { PickSheet } from '../form/pick-sheet';
import { Segmented } from '../ui/choice';
import { DayInput } from '../ui/day-picker';
import { Field } from '../ui/field';
import { Icon } from '../ui/icon';
import { controlStyle } from '../ui/input';
import { Text } from '../ui/text';

interface Choice {
  value: string | null | undefined;
  onChange: (value: string | null) => void;
}

const NOBODY = 'nobody';

export function AssigneeField({ value, onChange }: Choice) {
  const { t } = useTranslation();
  const { roster } = useProject();
  const { userId } = useAccess();
  const [open, setOpen] = useState(false);
  const label = t('defects.assignment.assignee');
  const people = [...roster]
    .sort((a, b) => Number(b.id === userId) - Number(a.id === userId))
    .map(({ id, name, role }) => ({
      id,
      label: id === userId ? t('defects.assignment.you', { name }) : name,
      detail: t(`terms.role.${role}`),
      checked: id === value,
    }));
  const nobody = { id: NOBODY, label: t('defects.unassigned'), checked: !value };
  const options = [nobody, ...people];
  const shown = options.find(({ checked }) => checked)?.label ?? t('defects.assignment.left');

  return (
    <Field label={label}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        className={cn(controlStyle(), 'flex-row items-center gap-3 py-2 active:opacity-70')}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <Icon name="account-hard-hat-outline" />
        <Text tone={value ? undefined : 'neutral'} size={17} className="flex-1">
          {shown}
        </Text>
        <Icon name="chevron-down" tone="neutral" />
      </Pressable>
      {open && (
        <PickSheet
          title={label}
          options={options}
          onPick={({ id }) => onChange(id === NOBODY ? null : id)}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

export function DueDateField({ value, onChange }: Choice) {
  const { t } = useTranslation();
  const today = useToday();
  const label = t('defects.assignment.dueDate');
  const quickChoices = [
    { value: today, label: t('common.today') },
    { value: shiftDay(today, 1), label: t('common.tomorrow') },
    { value: shiftDay(today, 7), label: t('defects.assignment.inAWeek') },
  ];
  return (
    <Field label={label}>
      <Segmented label={label} options={quickChoices} value={value} onChange={onChange} />
      <DayInput
        label={label}
        value={value}
        today={today}
        min={today}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
    </Field>
  );
}
