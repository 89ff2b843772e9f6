import { Pressable, View } from 'react-native';
import { cn } from '~/lib/cn';
import { Icon, type IconName } from './icon';
import { controlStyle } from './input';
import { Text } from './text';
import { useCramped } from './text-size';
import { tones, type Tone } from './tones';

const marks = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps {
  role: keyof typeof marks;
  label: string;
  detail?: string;
  checked: boolean;
  invalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function OptionRow({ role, label, detail, checked, invalid, disabled, onPress }: OptionRowProps) {
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      className={cn(
        controlStyle(invalid),
        'flex-row items-center gap-3 py-2 active:opacity-70',
        checked && 'border-primary bg-primary-tint',
        disabled && 'opacity-40',
      )}
    >
      <Icon
        name={marks[role][checked ? 'on' : 'off']}
        size={26}
        tone={checked ? 'primary' : 'neutral'}
      />
      <View className="flex-1">
        <Text variant="label" className={checked ? 'text-primary' : 'font-normal'}>
          {label}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
    </Pressable>
  );
}

/** One option on its own, for a list too long for RadioGroup. */
export function RadioRow(props: Omit<OptionRowProps, 'role'>) {
  return <OptionRow role="radio" {...props} />;
}

interface CheckboxRowProps extends Omit<OptionRowProps, 'role' | 'onPress'> {
  onChange: (checked: boolean) => void;
}

export function CheckboxRow({ onChange, ...row }: CheckboxRowProps) {
  return <OptionRow role="checkbox" onPress={() => onChange(!row.checked)} {...row} />;
}

interface ChoiceProps<Value extends string, Extras> {
  /** Spoken. A Field around the choice shows it. */
  label: string;
  options: readonly ({ value: Value; label: string } & Extras)[];
  value: Value | null | undefined;
  invalid?: boolean;
  /** Also called when the chosen option is pressed again. */
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  invalid,
  onChange,
}: ChoiceProps<Value, { detail?: string }>) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map((option) => (
        <RadioRow
          key={option.value}
          label={option.label}
          detail={option.detail}
          checked={option.value === value}
          invalid={invalid}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** Two to four short options side by side. The chosen one fills with its tone. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  invalid,
  onChange,
}: ChoiceProps<Value, { icon?: IconName; tone?: Tone }>) {
  const crowded = options.length > 3;
  const wraps = useCramped(crowded ? 350 : undefined);
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(({ tone = 'primary', ...option }) => {
        const checked = option.value === value;
        const ink = checked ? 'text-primary-foreground' : 'text-foreground';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            className={cn(
              controlStyle(invalid),
              'items-center justify-center px-1 py-2 active:opacity-70',
              wraps ? ['grow px-2', crowded ? 'basis-2/5' : 'min-w-[30%]'] : 'flex-1',
              !crowded && 'flex-row gap-1.5',
              checked && ['border-transparent', tones[tone].solid],
            )}
          >
            {option.icon && <Icon name={option.icon} size={20} className={ink} />}
            <Text
              variant="label"
              size={crowded ? 14 : 17}
              className={cn('shrink text-center', ink)}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
