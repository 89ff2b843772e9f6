import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '~/providers/workspace';
import { countOutbox } from '~/services/outbox/delivery';

export const useOutboxItems = () => useStore(useWorkspace().outbox.state, ({ items }) => items);

export const useOutboxCounts = () =>
  useStore(
    useWorkspace().outbox.state,
    useShallow(({ items }) => countOutbox(items)),
  );
