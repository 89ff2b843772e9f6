import { useQuery } from '@tanstack/react-query';
import { auditPackUrl, type PackProgress, type Period } from '@toeboard/domain/admin';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { call } from '../api/client';
import { saveFrom } from '../exports/downloads';
import { i18n } from '../lib/i18n';

export interface PackRun {
  id: string;
  userId: string;
  /** Its project and period. */
  label: string;
  startedAtMs: number;
}

/** The download belongs to the browser, so it outlasts this page, and so does what we know of it. */
export const usePackRun = create<{ run?: PackRun }>()(
  persist(() => ({}), { name: 'audit-pack', storage: createJSONStorage(() => sessionStorage) }),
);

/** A pack can run to gigabytes, so the browser streams it to disk and the server reports on it. */
export async function startPack(
  projectId: string,
  period: Period,
  run: Pick<PackRun, 'userId' | 'label'>,
) {
  // A download cannot show a refusal or ask for a password, so this call meets them first.
  await call('previewPack', { params: { id: projectId }, query: period });
  const id = crypto.randomUUID();
  saveFrom(auditPackUrl(projectId, { ...period, progressId: id, locale: i18n.language }));
  usePackRun.setState({ run: { ...run, id, startedAtMs: Date.now() } });
}

const POLL_MS = 700;
const START_WITHIN_MS = 30_000;

const hasEnded = (progress?: PackProgress) =>
  progress?.stage === 'sent' || progress?.stage === 'stopped';

export function usePackProgress(run: PackRun | undefined) {
  const { data } = useQuery({
    queryKey: ['packProgress', run?.id],
    enabled: Boolean(run),
    async queryFn({ signal }): Promise<PackProgress> {
      const { id = '', startedAtMs = 0 } = run ?? {};
      const progress = await call('getPackProgress', { params: { id } }, { signal });
      const neverCame =
        progress.stage === 'unstarted' && Date.now() - startedAtMs > START_WITHIN_MS;
      return neverCame ? { stage: 'stopped' } : progress;
    },
    refetchInterval: ({ state }) => !hasEnded(state.data) && POLL_MS,
  });
  const progress: PackProgress = data ?? { stage: 'unstarted' };
  return { progress, running: Boolean(run) && !hasEnded(progress) };
}
