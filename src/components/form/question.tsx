import { hasRemark, isBuiltIn } from '@toeboard/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { CriticalItem } from '../readiness/critical-item';
import { IconButton } from '../ui/button';
import { controlOfType } from './controls';
import { ItemDefect } from './item-defect';
import type { FieldProps, KindParts } from './kind-parts';
import { FailedPill } from './pills';
import { RemarkPanel } from './remark-panel';
import type { Standing } from './standing';

interface QuestionProps extends FieldProps {
  standing: Standing;
  parts: KindParts;
}

function ShownQuestion({ standing, parts, ...props }: QuestionProps) {
  const { t } = useTranslation();
  const { editor, field } = props;
  const kind = editor.form.getValues('kind');
  const failed = useStore(standing, (now) => now.failed.has(field.key));
  const settled = useStore(standing, (now) => now.settled.has(field.key));
  const [failedBefore, setFailedBefore] = useState(failed);
  if (failedBefore && !failed) setFailedBefore(false);

  const isRemarked = () => hasRemark(editor.form.getValues(`remarks.${field.key}`));
  const [remarking, setRemarking] = useState(isRemarked);
  const noteRef = useRef<TextInput>(null);
  const Control = parts.controls?.[field.key] ?? controlOfType[field.type];

  // A diary and a daywork have fields of their own for notes and photos.
  const remarkButton = isBuiltIn(kind) ? undefined : (
    <IconButton
      variant="ghost"
      icon={remarking || failed ? 'comment-text' : 'comment-plus-outline'}
      label={t('forms.remark.open', { item: field.label })}
      aria-expanded={remarking || failed}
      onPress={() => (failed || isRemarked() ? noteRef.current?.focus() : setRemarking(!remarking))}
    />
  );

  return (
    <View testID={`question-${field.key}`} className="gap-2 pb-6">
      <Control {...props} action={remarkButton} onTyped={standing.settle} />
      {failed && <FailedPill />}
      {failed && field.critical && kind === 'assetCheck' && <CriticalItem />}
      {(remarking || failed) && (
        <RemarkPanel {...props} noteRef={noteRef} onUsed={() => setRemarking(true)} />
      )}
      {failed && (kind === 'inspection' || kind === 'assetCheck') && (
        <ItemDefect
          {...props}
          // Only a new failure interrupts, and never a number that may be half typed.
          prompts={kind === 'assetCheck' && !failedBefore && settled}
          onDefect={standing.noteDefect}
        />
      )}
      {parts.AfterField && <parts.AfterField {...props} />}
    </View>
  );
}

/** One question with all that hangs from it, while its condition holds. */
export function Question(props: QuestionProps) {
  const shown = useStore(props.standing, (now) => now.shown.has(props.field.key));
  return shown && <ShownQuestion {...props} />;
}
