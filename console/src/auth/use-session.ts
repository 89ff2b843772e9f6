import { accessOf, dayInZone } from '@toeboard/domain';
import type { ConsoleSession } from '@toeboard/domain/admin';
import { createContext, use, useState } from 'react';

export const SessionContext = createContext<ConsoleSession | null>(null);

export function useSession() {
  const session = use(SessionContext);
  if (!session) throw new Error('Only pages behind the sign-in have a session.');
  return session;
}

export const useLiveProjects = () => useSession().projects.filter(({ archived }) => !archived);

/** A project as the signed-in person stands on it. */
export function useSite(projectId: string | null) {
  const { user, projects } = useSession();
  const [now] = useState(Date.now);
  const project = projects.find(({ id }) => id === projectId);
  return {
    name: project?.name ?? '',
    timeZone: project?.timeZone,
    today: dayInZone(now, project?.timeZone ?? 'UTC'),
    access: accessOf(user, project?.membership),
  };
}
