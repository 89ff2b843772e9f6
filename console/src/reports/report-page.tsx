import type { VisibleProject } from '@toeboard/domain/admin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../auth/use-session';
import { NeedsProject } from '../projects/needs-project';
import { ProjectSelect } from '../projects/project-choices';
import { sectionIcons } from '../shell/sections';
import { EmptyState } from '../ui/empty-state';
import { NotFound } from '../ui/loaded';
import { Page } from '../ui/page';

interface ReportPageProps {
  section: 'dashboard' | 'readiness' | 'timesheets' | 'checks' | 'pack' | 'documents';
  project: VisibleProject | undefined;
  onProject: (projectId: string) => void;
  action?: ReactNode;
  children: ReactNode;
}

function NoProject() {
  const { t } = useTranslation();
  const { user, projects } = useSession();
  if (projects.length > 0) return <NotFound />;
  if (user.admin) return <NeedsProject />;
  return (
    <EmptyState
      icon={sectionIcons.projects}
      title={t('dashboard.noProject.title')}
      message={t('dashboard.noProject.message')}
    />
  );
}

/** A page that is about one project at a time. */
export function ReportPage({ section, project, onProject, action, children }: ReportPageProps) {
  const { t } = useTranslation();
  const actions = project && (
    <>
      <ProjectSelect value={project.id} onChange={onProject} />
      {action}
    </>
  );
  return (
    <Page title={t(`${section}.title`)} description={t(`${section}.lead`)} actions={actions}>
      {project ? children : <NoProject />}
    </Page>
  );
}
