import { useLocalSearchParams } from 'expo-router';
import { CopyScreen } from '~/components/records/copy-screen';
import { LiveItem } from '~/components/records/live-item';
import { useWorkspace } from '~/providers/workspace';

export default function RecordCopy() {
  const { revision } = useLocalSearchParams<{ revision: string }>();
  const { records } = useWorkspace();
  return (
    <LiveItem get={records.get}>
      {(record) => <CopyScreen key={revision} record={record} revision={revision} />}
    </LiveItem>
  );
}
