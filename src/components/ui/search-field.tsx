import { useTranslation } from 'react-i18next';
import { IconButton } from './button';
import { Input, type InputProps } from './input';

interface SearchFieldProps extends InputProps {
  /** Spoken, and shown while the field is empty. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText, ...input }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== '' && (
          <IconButton
            variant="ghost"
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...input}
    />
  );
}
