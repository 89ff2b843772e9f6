import { defectActionsFor, type DefectAction } from '@toeboard/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { cn } from '~/lib/cn';
import { useAction } from '~/lib/hooks/use-action';
import { useToday } from '~/lib/hooks/use-today';
import { useAccess, useProject, useWorkspace } from '~/providers/workspace';
import { summariseDefect } from '~/services/cache/summaries';
import type { DefectView } from '~/services/defects/view';
import { PhotoGrid } from '../media/photo-grid';
import { SharePdf } from '../records/share-pdf';
import { SummaryHeading } from '../records/summary-pills';
import { referenceOf } from '../records/words';
import { Button, ButtonRow, widths } from '../ui/button';
import { Header } from '../ui/header';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { toast } from '../ui/toast';
import { AssignSheet } from './assign-sheet';
import { DefectFacts } from './defect-facts';
import { DefectProgress } from './defect-progress';
import { DefectTimeline } from './defect-timeline';
import { notedSteps, stepLooks, stepPath } from './steps';

const ASIDE: DefectAction[] = ['comment', 'assign', 'reopen'];

function UnsentNote({ defectId }: { defectId: string }) {
  const { t } = useTranslation();
  const draft = useStore(useWorkspace().outbox.state, ({ items }) => items.get(defectId)?.draft);
  if (draft?.type !== 'defectEvent') return null;
  return (
    <Notice tone="accent" icon="pencil-outline" title={t('defects.detail.unsentNote')}>
      <Button
        variant="outline"
        size="small"
        label={t('defects.detail.resumeNote')}
        onPress={() => router.navigate(stepPath(defectId, draft.value.action))}
      />
    </Notice>
  );
}

export function DefectScreen({ defect }: { defect: DefectView }) {
  const { t } = useTranslation();
  const { defects } = useWorkspace();
  const today = useToday();
  const summary = summariseDefect(defect, useProject().timeZone);
  const allowed = defectActionsFor(useAccess(), defect);
  const main = allowed.find(
    (step) => !ASIDE.includes(step) || (step === 'assign' && !defect.assigneeId),
  );
  const [assigning, setAssigning] = useState(false);

  const taking = useAction(async (step: DefectAction) => {
    await defects.takeStep(defect, step);
    toast.success(t(`defects.done.${step}`));
  });

  function take(step: DefectAction) {
    if (step === 'assign') setAssigning(true);
    else if (notedSteps.some((noted) => noted === step)) router.navigate(stepPath(defect.id, step));
    else taking.run(step);
  }

  const buttonFor = (step: DefectAction) => ({
    icon: stepLooks[step].icon,
    label: t(
      step === 'assign' && defect.assigneeId ? 'defects.action.reassign' : `defects.action.${step}`,
    ),
    className: cn(widths.half, 'px-2'),
    onPress: () => take(step),
  });

  const actions = allowed.length > 0 && (
    <ButtonRow>
      {ASIDE.filter((step) => allowed.includes(step) && step !== main).map((step) => (
        <Button key={step} variant="secondary" {...buttonFor(step)} />
      ))}
      {main && <Button busy={taking.busy} {...buttonFor(main)} />}
    </ButtonRow>
  );

  return (
    <Screen
      header={
        <Header
          title={referenceOf(summary)}
          right={<SharePdf item={{ ...defect, kind: 'defect' }} />}
        />
      }
      footer={actions}
      className="gap-5"
    >
      <SummaryHeading row={summary} today={today} />
      <UnsentNote defectId={defect.id} />
      {defect.description ? <Text selectable>{defect.description}</Text> : null}
      <PhotoGrid projectId={defect.projectId} photos={defect.media ?? []} />
      <DefectProgress defect={defect} />
      <DefectFacts
        defect={defect}
        today={today}
        onAssign={allowed.includes('assign') ? () => take('assign') : undefined}
      />
      <DefectTimeline defect={defect} />
      {assigning && allowed.includes('assign') && (
        <AssignSheet defect={defect} onClose={() => setAssigning(false)} />
      )}
    </Screen>
  );
}
