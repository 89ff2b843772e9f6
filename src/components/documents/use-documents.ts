import type { SiteDocument } from '@toeboard/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useProject, useWorkspace } from '~/providers/workspace';
import { copyOf, offlineStateOf } from '~/services/documents/shelf';

export function useDocuments() {
  const { documents } = useWorkspace().cache.project(useProject().id);
  return { ...useStore(documents.watch()), reload: documents.reload };
}

/** What this phone holds of a document, and how its download is going. */
export const useHolding = (document: SiteDocument) =>
  useStore(
    useWorkspace().documents.state,
    useShallow(({ shelf, progress, failures }) => ({
      offline: offlineStateOf(shelf, document),
      copy: copyOf(shelf, document),
      progress: progress[document.id],
      failure: failures[document.id],
    })),
  );
