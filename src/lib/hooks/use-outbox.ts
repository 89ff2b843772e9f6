import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '~/providers/workspace';
import { countOutbox } from '~/services/outbox/delivery';
import { useStoreInView } from './use-store-in-view';

export const useOutboxItems = () => useStoreInView(useWorkspace().outbox.state).items;

export const useOutboxCounts = () =>
  useStore(
    useWorkspace().outbox.state,
    useShallow(({ items }) => countOutbox(items)),
  );
