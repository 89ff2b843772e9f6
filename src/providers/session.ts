import { useStore } from 'zustand';
import type { Session } from '~/services/session/session';
import { requiredContext } from './required-context';

export const [SessionContext, useSession] = requiredContext<Session>('session');

export const useSessionState = () => useStore(useSession().state);

/** Empty until the app has a server. */
export const useServerUrl = () =>
  useStore(useSession().state, (state) => ('serverUrl' in state ? state.serverUrl : ''));
