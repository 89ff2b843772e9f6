import { LiveItem } from '~/components/records/live-item';
import { RecordScreen } from '~/components/records/record-screen';
import { useWorkspace } from '~/providers/workspace';

export default function Record() {
  const { records } = useWorkspace();
  return <LiveItem get={records.get}>{(record) => <RecordScreen record={record} />}</LiveItem>;
}
