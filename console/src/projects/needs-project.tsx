import { useTranslation } from 'react-i18next';
import { sectionIcons } from '../shell/sections';
import { ButtonLink } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

export function NeedsProject() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={sectionIcons.projects}
      title={t('projects.needed.title')}
      message={t('projects.needed.message')}
    >
      <ButtonLink to="/projects" variant="primary">
        {t('projects.needed.go')}
      </ButtonLink>
    </EmptyState>
  );
}
