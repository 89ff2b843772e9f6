import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '~/lib/cn';
import { Icon } from './icon';
import { Input, type InputProps } from './input';
import { Text } from './text';

export interface Labelled {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string | null;
}

export function FieldError({ message }: { message?: string | null }) {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={20} tone="destructive" className="mt-0.5" />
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
export function Field({ label, required, hint, error, ref, className, children }: FieldProps) {
  const { t } = useTranslation();
  return (
    <View ref={ref} collapsable={false} className={cn('gap-2', className)}>
      <View>
        <View className="flex-row gap-3">
          <Text variant="label" className="flex-1">
            {label}
          </Text>
          {required && (
            <Text variant="detail" className="leading-6">
              {t('common.required')}
            </Text>
          )}
        </View>
        {hint ? <Text variant="detail">{hint}</Text> : null}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}

export type TextFieldProps = Labelled & InputProps;

export function TextField({ label, required, hint, error, ...input }: TextFieldProps) {
  return (
    <Field label={label} required={required} hint={hint} error={error}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        {...input}
      />
    </Field>
  );
}
