import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '~/lib/cn';
import { LineIcon } from './icon';
import { Input, type InputProps } from './input';
import { Text } from './text';
import { useCramped } from './text-size';

export interface Labelled {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string | null;
  /** A pill under the label. */
  badge?: ReactNode;
  /** A round button beside the label. */
  action?: ReactNode;
}

export function FieldError({ message }: { message?: string | null }) {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-1.5">
      <LineIcon name="alert-circle" size={20} tone="destructive" />
      <Text tone="destructive" className="flex-1 font-medium">
        {message}
      </Text>
    </View>
  );
}

interface FieldProps extends Labelled {
  ref?: Ref<View>;
  className?: string;
  children: ReactNode;
}

/** A label above any control, and its error below. */
export function Field(props: FieldProps) {
  const { label, hint, error, badge, action, ref, className, children } = props;
  const { t } = useTranslation();
  const required = props.required && (
    <Text variant="detail" className="py-0.5">
      {t('common.required')}
    </Text>
  );
  const requiredBelow = useCramped() || Boolean(action);
  return (
    <View ref={ref} collapsable={false} className={cn('gap-2', className)}>
      <View>
        <View className="flex-row gap-3">
          <View className="flex-1 justify-center">
            <Text variant="label">{label}</Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              {badge}
              {requiredBelow && required}
            </View>
          </View>
          {requiredBelow ? action : required}
        </View>
        {hint ? <Text variant="detail">{hint}</Text> : null}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}

export type TextFieldProps = Labelled & InputProps;

export function TextField(props: TextFieldProps) {
  const { label, required, hint, error, badge, action, ...input } = props;
  return (
    <Field {...{ label, required, hint, error, badge, action }}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        {...input}
      />
    </Field>
  );
}
