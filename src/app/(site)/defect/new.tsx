import { useState } from 'react';
import { DefectForm } from '~/components/defects/defect-form';
import { IfPermitted } from '~/components/form/if-permitted';
import { useProject, useWorkspace } from '~/providers/workspace';

function BlankForm() {
  const { defects } = useWorkspace();
  const project = useProject();
  const [draft] = useState(() => defects.start(project.id));
  return <DefectForm draft={draft} />;
}

export default function NewDefect() {
  return (
    <IfPermitted kind="defect">
      <BlankForm />
    </IfPermitted>
  );
}
