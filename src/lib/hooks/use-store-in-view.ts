import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/**
 * As `useStore`, but a covered screen catches up only when it is shown again. The tabs stay mounted
 * under a form, whose autosaves must not have them work everything out afresh.
 */
export function useStoreInView<State, Slice = State>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  select = (state: State) => state as unknown as Slice,
) {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const stoppers = [
        store.subscribe(() => navigation.isFocused() && notify()),
        navigation.addListener('focus', notify),
      ];
      return () => stoppers.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
