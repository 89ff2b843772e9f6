import { defectActionsFor, limits } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess, useWorkspace } from '~/providers/workspace';
import type { DefectView } from '~/services/defects/view';
import { DraftScreen } from '../drafts/draft-screen';
import { DraftText } from '../drafts/draft-text';
import { useDraftEditor } from '../drafts/use-draft-editor';
import { DraftPhotos } from '../media/draft-photos';
import { Notice } from '../ui/notice';
import type { NotedStep } from './steps';

/** A step with its note and photos. One that can no longer be taken becomes a comment. */
export function StepForm({ defect, step: asked }: { defect: DefectView; step: NotedStep }) {
  const { t } = useTranslation();
  const { defects } = useWorkspace();
  const access = useAccess();
  const [step] = useState(() =>
    defectActionsFor(access, defect).includes(asked) ? asked : 'comment',
  );
  const [draft] = useState(() => defects.beginStep(defect, step));
  const editor = useDraftEditor(draft);

  return (
    <DraftScreen
      editor={editor}
      title={t(`defects.step.${step}.title`)}
      subtitle={defect.title}
      submitLabel={t(`defects.step.${step}.send`)}
      submittedTitle={t(`defects.done.${step}`)}
    >
      {step !== asked && <Notice tone="warning" message={t('defects.step.movedOn')} />}
      <DraftText multiline editor={editor} name="note" label={t(`defects.step.${step}.note`)} />
      <DraftPhotos
        editor={editor}
        max={limits.defectPhotos}
        label={t(step === 'resolve' ? 'defects.step.resolve.photos' : 'defects.photos')}
      />
    </DraftScreen>
  );
}
