import type { ComponentPropsWithRef, ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { cn } from '~/lib/cn';
import { Icon, type IconName } from './icon';
import { useTextSize } from './text-size';

export interface InputProps extends ComponentPropsWithRef<typeof TextInput> {
  invalid?: boolean;
  icon?: IconName;
  /** A round button or a unit, inside the right edge. */
  trailing?: ReactNode;
}

export const controlStyle = (invalid?: boolean) =>
  cn(
    'min-h-14 rounded-xl border px-4',
    invalid ? 'border-destructive bg-destructive-tint' : 'border-input bg-background',
  );

export function Input({ invalid, icon, trailing, multiline, className, ...props }: InputProps) {
  const { style, maxFontSizeMultiplier } = useTextSize(17);
  return (
    <View className="justify-center">
      <TextInput
        aria-invalid={invalid}
        multiline={multiline}
        // iOS lifts a multiline field above the keyboard only if it can't scroll itself.
        scrollEnabled={multiline ? false : undefined}
        // A line height would push the text off centre on iOS.
        style={{ fontSize: style.fontSize }}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        textAlignVertical={multiline ? 'top' : 'center'}
        className={cn(
          controlStyle(invalid),
          'text-foreground placeholder:text-muted-foreground focus:border-primary web:outline-primary web:placeholder-shown:text-foreground',
          multiline && 'min-h-28 py-3.5 web:[field-sizing:content]',
          icon && 'pl-12',
          Boolean(trailing) && 'pr-14',
          className,
        )}
        {...props}
      />
      {icon && (
        <View className="pointer-events-none absolute left-4">
          <Icon name={icon} tone="neutral" />
        </View>
      )}
      {trailing ? <View className="absolute right-1 min-w-12 items-center">{trailing}</View> : null}
    </View>
  );
}
