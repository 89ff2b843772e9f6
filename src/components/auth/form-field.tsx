import { useState } from 'react';
import { Controller, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/button';
import { TextField, type TextFieldProps } from '../ui/field';
import type { InputProps } from '../ui/input';

interface Bound<Values extends FieldValues> extends InputProps {
  control: Control<Values>;
  name: Path<Values>;
}

/** A field that is taken letter for letter. `error` shows while its schema refuses the value. */
export function ExactField<Values extends FieldValues>({
  control,
  name,
  error,
  ...input
}: Bound<Values> & TextFieldProps) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.invalid ? error : null}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          {...input}
        />
      )}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: Bound<Values>) {
  const { t } = useTranslation();
  return (
    <ExactField
      label={t('auth.email')}
      error={t('auth.emailInvalid')}
      inputMode="email"
      autoComplete="username"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: Bound<Values>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <ExactField
      label={t('auth.password')}
      error={t('auth.passwordMissing')}
      autoComplete="current-password"
      secureTextEntry={!shown}
      trailing={
        <IconButton
          variant="ghost"
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
