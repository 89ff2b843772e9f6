import { useEffect } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useSession } from '../auth/use-session';

const useLastProject = create<{ id?: string }>()(persist(() => ({}), { name: 'report-project' }));

/** The project in the address or, without one, the one that was last looked at. */
export function useReportProject(askedId: string | undefined) {
  const { projects } = useSession();
  const lastId = useLastProject(({ id }) => id);
  const withId = (wanted?: string) => projects.find(({ id }) => id === wanted);
  const project = askedId
    ? withId(askedId)
    : (withId(lastId) ?? projects.find(({ archived }) => !archived) ?? projects[0]);
  useEffect(() => {
    if (project) useLastProject.setState({ id: project.id });
  }, [project]);
  return project;
}
