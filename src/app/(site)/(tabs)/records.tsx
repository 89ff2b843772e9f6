import { RecordList } from '~/components/records/record-list';
import { useProject } from '~/providers/workspace';

export default function Records() {
  return <RecordList key={useProject().id} />;
}
