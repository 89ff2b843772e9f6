import { QueryClient } from '@tanstack/react-query';
import { isPassing } from './failure';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: (failures, error) => failures < 1 && isPassing(error) },
    // Offline, a change fails at once. It is never sent later, when nobody is watching.
    mutations: { networkMode: 'always' },
  },
});
