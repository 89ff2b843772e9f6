import { addEventListener, configure, NetInfoStateType } from '@react-native-community/netinfo';
import type { Network } from './types';

// Otherwise iOS polls Google. Configuring drops listeners, so it comes before any subscription.
configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  // Null means "not known yet", which is no reason to say "offline".
  subscribe: (listener) =>
    addEventListener((state) =>
      listener(state.isConnected !== false, state.type === NetInfoStateType.wifi),
    ),
};
