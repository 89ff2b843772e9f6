import { useRead } from '../api/queries';
import { foldersOf } from './folders';

export function useDocuments(projectId: string) {
  const query = useRead('listDocuments', { params: { projectId } });
  const live = (query.data ?? []).filter(({ withdrawn }) => !withdrawn);
  return { query, live, folders: foldersOf(live) };
}
