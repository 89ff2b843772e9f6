import type { VisibleProject } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useLiveProjects, useSession } from '../auth/use-session';
import { OneFilter } from '../ui/filters';

/** Names can repeat, and then the code tells the projects apart. They come sorted by name. */
export const optionsOf = (projects: VisibleProject[]) =>
  projects.map(({ id, name, code }, index) => ({
    value: id,
    label: [-1, 1].some((step) => projects[index + step]?.name === name)
      ? `${name} (${code})`
      : name,
  }));

/** The projects that things can be added to. */
export const useProjectOptions = () => optionsOf(useLiveProjects());

interface ProjectFilterProps {
  value: string | undefined;
  onChange: (change: { projectId?: string }) => void;
}

export function ProjectFilter({ value, onChange }: ProjectFilterProps) {
  const { t } = useTranslation();
  return (
    <OneFilter
      label={t('common.project')}
      value={value}
      options={optionsOf(useSession().projects)}
      onChange={(projectId) => onChange({ projectId })}
    />
  );
}
