import { mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { sectionIcons } from '../shell/sections';
import { Button } from '../ui/button';
import { openDialog } from '../ui/dialog-host';
import { EmptyState } from '../ui/empty-state';
import { ProjectDialog } from './project-dialog';

export function NeedsProject() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={sectionIcons.projects}
      title={t('projects.needed.title')}
      message={t('projects.needed.message')}
    >
      <Button variant="primary" icon={mdiPlus} onClick={() => openDialog(<ProjectDialog />)}>
        {t('projects.add')}
      </Button>
    </EmptyState>
  );
}
