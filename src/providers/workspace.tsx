import { accessOf, type Access, type Project } from '@toeboard/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import type { Workspace } from '~/services/workspace';
import { requiredContext } from './required-context';
import { useSessionState } from './session';

interface Site {
  project: Project;
  access: Access;
}

const [WorkspaceContext, useWorkspace] = requiredContext<Workspace>('signed-in user');
const [SiteContext, useSite] = requiredContext<Site>('open project');

export { useWorkspace };
export const useUser = () => useStore(useWorkspace().cache.setup, ({ user }) => user);
export const useProject = () => useSite().project;
export const useAccess = () => useSite().access;

const signedOut = createStore(() => ({ user: null, projects: null, projectId: null }));

function useOpenWorkspace() {
  const state = useSessionState();
  return 'workspace' in state ? state.workspace : null;
}

/** The open project and the user's standing on it, for screens that can do without one. */
export function useOpenSite(): Site | null {
  const workspace = useOpenWorkspace();
  const { user, projects } = useStore(workspace?.cache.setup ?? signedOut);
  const { projectId } = useStore(workspace?.currentProject.state ?? signedOut);
  const project = projects?.find(({ id }) => id === projectId);
  return useMemo(() => {
    const access = user && accessOf(user, project);
    return project && access ? { project, access } : null;
  }, [user, project]);
}

// A dialog outlives its screen by one render, and must not find its context empty.
function useLastKnown<Value>(value: Value | null) {
  const [last, setLast] = useState(value);
  if (value !== null && value !== last) setLast(value);
  return value ?? last;
}

export function WorkspaceProvider({ children }: { children: ReactNode }) {
  const workspace = useLastKnown(useOpenWorkspace());
  const site = useLastKnown(useOpenSite());
  return (
    <WorkspaceContext value={workspace}>
      <SiteContext value={site}>{children}</SiteContext>
    </WorkspaceContext>
  );
}
