import { joinDetails } from '@toeboard/domain';
import type { VisibleProject } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useLiveProjects, useSession } from '../auth/use-session';
import { i18n } from '../lib/i18n';
import { OneFilter } from '../ui/filters';
import { Select } from '../ui/inputs';

/** Names can repeat, and then the code tells the projects apart. They come sorted by name. */
const optionsOf = (projects: VisibleProject[]) =>
  projects.map(({ id, name, code, archived }, index) => ({
    value: id,
    label: joinDetails(
      [-1, 1].some((step) => projects[index + step]?.name === name) ? `${name} (${code})` : name,
      archived && i18n.t('projects.archived'),
    ),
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

/** For what is about one project at a time. */
export function ProjectSelect({
  value,
  onChange,
}: {
  value: string;
  onChange: (projectId: string) => void;
}) {
  const { t } = useTranslation();
  return (
    <Select
      aria-label={t('common.project')}
      className="w-[19em] font-semibold"
      value={value}
      options={optionsOf(useSession().projects)}
      onChange={({ target }) => onChange(target.value)}
    />
  );
}
