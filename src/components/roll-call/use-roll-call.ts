import { isRunning } from '@toeboard/domain';
import { useStore } from 'zustand';
import { useNow } from '~/lib/hooks/use-now';
import { useProject, useWorkspace } from '~/providers/workspace';

/** The open project's latest roll call, running or finished. */
export function useRollCall() {
  const { id } = useProject();
  const call = useStore(useWorkspace().rollCalls.state, (calls) => calls[id]);
  return { call, running: isRunning(call, useNow()) };
}
