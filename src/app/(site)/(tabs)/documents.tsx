import { DocumentList } from '~/components/documents/document-list';
import { useProject } from '~/providers/workspace';

export default function Documents() {
  return <DocumentList key={useProject().id} />;
}
