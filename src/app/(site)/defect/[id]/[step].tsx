import { useLocalSearchParams } from 'expo-router';
import { StepForm } from '~/components/defects/step-form';
import { notedSteps } from '~/components/defects/steps';
import { IfPermitted } from '~/components/form/if-permitted';
import { LiveItem } from '~/components/records/live-item';
import { useWorkspace } from '~/providers/workspace';

export default function DefectStep() {
  const params = useLocalSearchParams<{ step: string }>();
  const step = notedSteps.find((each) => each === params.step) ?? 'comment';
  const { defects } = useWorkspace();
  return (
    <IfPermitted kind="defect">
      <LiveItem get={defects.get}>
        {(defect) => <StepForm key={step} defect={defect} step={step} />}
      </LiveItem>
    </IfPermitted>
  );
}
