import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { DefectForm } from '~/components/defects/defect-form';
import { detailPath } from '~/lib/navigation';
import { useWorkspace } from '~/providers/workspace';

function ResumedForm({ id }: { id: string }) {
  const { drafts } = useWorkspace();
  const [draft] = useState(() => drafts.find('defect', id));
  return draft ? (
    <DefectForm draft={draft} />
  ) : (
    <Redirect href={detailPath({ kind: 'defect', id })} />
  );
}

export default function DefectDraft() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ResumedForm key={id} id={id} />;
}
