import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { Platform, View } from 'react-native';

const GUTTERS = { paddingHorizontal: 20, paddingTop: 12, paddingBottom: 24 };
// Otherwise a row that arrives at the top stays out of sight above the first one.
const FROM_THE_TOP = { disabled: true };
// The tabs make no room for a keyboard, which would hide a search's last results.
const DISMISS_KEYBOARD = Platform.select({ native: 'on-drag' as const });

const Gap = () => <View className="h-3" />;

/** A long list of cards, with the screen's gutters and gaps. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_KEYBOARD}
      contentContainerStyle={GUTTERS}
      maintainVisibleContentPosition={FROM_THE_TOP}
      ItemSeparatorComponent={Gap}
      {...props}
    />
  );
}
