import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject, useWorkspace } from '~/providers/workspace';

/** Where a shift was worked. The user may have left that project since. */
export function useSiteOf() {
  const { t } = useTranslation();
  const { cache } = useWorkspace();
  const { timeZone } = useProject();
  return useCallback(
    ({ projectId }: { projectId: string }) =>
      cache.projectOf(projectId) ?? { name: t('clock.otherProject'), timeZone },
    [cache, timeZone, t],
  );
}
