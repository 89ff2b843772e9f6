import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject, useWorkspace } from '~/providers/workspace';
import type { OwnShift } from './weeks';

/** Where a shift was worked. The user may have left that project since. */
export function useSiteOf() {
  const { t } = useTranslation();
  const { cache } = useWorkspace();
  const { timeZone } = useProject();
  return useCallback(
    ({ first }: OwnShift) =>
      cache.projectOf(first.projectId) ?? { name: t('clock.otherProject'), timeZone },
    [cache, timeZone, t],
  );
}
