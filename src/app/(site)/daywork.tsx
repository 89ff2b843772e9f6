import { builtInFields } from '@toeboard/domain';
import { useState } from 'react';
import { IfPermitted } from '~/components/form/if-permitted';
import { RecordForm } from '~/components/form/record-form';
import { useProject, useWorkspace } from '~/providers/workspace';

function NewDaywork() {
  const { records } = useWorkspace();
  const project = useProject();
  const [draft] = useState(() => records.start({ project, from: 'daywork' }));
  return <RecordForm draft={draft} fields={builtInFields.daywork} />;
}

export default function Daywork() {
  return (
    <IfPermitted kind="daywork">
      <NewDaywork />
    </IfPermitted>
  );
}
