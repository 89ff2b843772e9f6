import { useNavigation } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAction } from '~/lib/hooks/use-action';
import { goBack } from '~/lib/navigation';
import { useWorkspace } from '~/providers/workspace';
import { Button, ButtonRow, widths } from '../ui/button';
import { Header } from '../ui/header';
import { Screen } from '../ui/screen';
import { MaxScale } from '../ui/text-size';
import { toast } from '../ui/toast';
import type { Editing } from './editing';
import { LeaveGuard } from './leave-guard';
import { ProblemCount } from './problem-count';
import { RemoveButton } from './remove-button';
import { SaveFailure, SaveStatus } from './save-status';

interface DraftScreenProps {
  editor: Editing;
  title: string;
  subtitle?: string;
  submitLabel?: string;
  /** How the toast begins, such as "Inspection submitted". */
  submittedTitle: string;
  /** Shown under the header, beside the save status. */
  progress?: ReactNode;
  /** A last question. Submit goes on only if it resolves true. */
  beforeSubmit?: () => Promise<boolean>;
  children: ReactNode;
}

/** The frame of every capture screen. Submit, Save draft and Delete draft each lead back. */
export function DraftScreen(props: DraftScreenProps) {
  const { editor, title, subtitle, submitLabel, submittedTitle, progress, beforeSubmit } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useWorkspace();
  const untouched = useStore(editor.saveState, ({ phase }) => phase === 'untouched');
  const hasLeft = useRef(false);

  function leave(message: string) {
    // A second tap must not go back a second screen.
    if (hasLeft.current) return;
    hasLeft.current = true;
    toast.success(message);
    if (navigation.isFocused()) goBack();
  }

  const submit = useAction(async () => {
    if (beforeSubmit && !(await beforeSubmit())) return;
    if (!(await editor.submit())) return;
    const { connected, trouble } = sync.status.getState();
    leave(
      t(connected && !trouble ? 'forms.sending' : 'forms.sendsLater', { done: submittedTitle }),
    );
  });
  const saveDraft = useAction(async () => {
    if (await editor.save()) leave(t('forms.draftSaved'));
  });
  const deleteDraft = useAction(async () => {
    await editor.discard();
    leave(t('forms.draftDeleted'));
  });

  return (
    <Screen
      scrollRef={editor.anchors.scrollRef}
      contentRef={editor.anchors.contentRef}
      className="gap-6 pt-4"
      header={
        <View className="border-b border-border">
          <Header
            title={title}
            subtitle={subtitle}
            right={
              !untouched && (
                <RemoveButton
                  of="draft"
                  label={t('forms.remove.draft.confirm')}
                  onRemove={deleteDraft.run}
                />
              )
            }
          />
          <MaxScale value={1}>
            <View className="flex-row items-center justify-center px-5 pb-3">
              {progress}
              {/* Its width is kept, so that a save never moves the form under a thumb. */}
              <View className={progress ? 'min-w-[104px] items-end' : undefined}>
                <SaveStatus editor={editor} />
              </View>
            </View>
          </MaxScale>
          <LeaveGuard editor={editor} />
        </View>
      }
      footer={
        <>
          <SaveFailure editor={editor} />
          <ProblemCount editor={editor} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('forms.saveDraft')}
              className={widths.lesser}
              onPress={() => saveDraft.run()}
            />
            <Button
              label={submitLabel ?? t('forms.submit')}
              busy={submit.busy}
              className={widths.greater}
              onPress={() => submit.run()}
            />
          </ButtonRow>
        </>
      }
    >
      {props.children}
    </Screen>
  );
}
