import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { matcherFor } from '~/services/records/filters';
import { Button, ButtonRow, widths } from '../ui/button';
import { CheckboxRow, RadioRow } from '../ui/choice';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { SearchField } from '../ui/search-field';
import { Sheet } from '../ui/sheet';

export interface PickOption {
  id: string;
  label: string;
  detail?: string;
  checked: boolean;
  disabled?: boolean;
}

interface PickSheetProps<Option> {
  title: string;
  options: readonly Option[];
  /** Stays open until Done. Otherwise the first pick closes it. */
  multiple?: boolean;
  /** Gets the option as it was before the tap. */
  onPick: (option: Option) => void;
  onClose: () => void;
  /** A button beside Done. */
  children?: ReactNode;
}

export function NoMatch() {
  const { t } = useTranslation();
  return (
    <EmptyState
      drawing="search"
      title={t('forms.noMatch.title')}
      message={t('forms.noMatch.message')}
    />
  );
}

/** A list of any length to search and pick from. */
export function PickSheet<Option extends PickOption>(props: PickSheetProps<Option>) {
  const { title, options, multiple, onPick, onClose, children } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);

  function pick(option: Option) {
    if (!multiple) onClose();
    onPick(option);
  }

  function renderOption({ item }: { item: Option }) {
    const { label, detail, checked, disabled } = item;
    const row = { label, detail, checked, disabled };
    if (multiple) return <CheckboxRow {...row} onChange={() => pick(item)} />;
    return <RadioRow {...row} onPress={() => pick(item)} />;
  }

  const footer = multiple && (
    <ButtonRow>
      {children}
      <Button label={t('forms.done')} className={widths.greater} onPress={onClose} />
    </ButtonRow>
  );
  return (
    <Sheet open scroll={false} title={title} footer={footer} onClose={onClose}>
      <View className="px-5 py-1">
        <SearchField label={t('forms.search')} value={query} onChangeText={setQuery} />
      </View>
      <List
        data={options.filter(({ label, detail }) => matches(label, detail))}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={NoMatch}
        renderItem={renderOption}
      />
    </Sheet>
  );
}
