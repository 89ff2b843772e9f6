import { DefectScreen } from '~/components/defects/defect-screen';
import { LiveItem } from '~/components/records/live-item';
import { useWorkspace } from '~/providers/workspace';

export default function Defect() {
  const { defects } = useWorkspace();
  return <LiveItem get={defects.get}>{(defect) => <DefectScreen defect={defect} />}</LiveItem>;
}
