import { contentOfDraft, isSignatureStale, signatureFor, type Media } from '@toeboard/domain';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import { cn } from '~/lib/cn';
import { useWorkspace } from '~/providers/workspace';
import { RemoveButton } from '../../drafts/remove-button';
import { FullScreen } from '../../media/full-screen';
import { MediaImage } from '../../media/media-image';
import { SignaturePad } from '../../media/signature-pad';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { controlStyle } from '../../ui/input';
import { filesIn, textIn } from '../answers';
import type { FieldProps } from '../kind-parts';
import { addFile, dropFile } from '../record-files';
import { useAnswer } from './use-answer';

/** The record's author, or the person named in another of its fields. */
type Signer = 'author' | { namedIn: string };

/** Judged on each save, since hashing the record on each keystroke would slow the typing. */
function useIsStale({ editor, field, fields }: FieldProps, signature: Media | undefined) {
  const saved = useStore(useWorkspace().outbox.state, ({ items }) =>
    signature?.signs ? items.get(editor.subject.id)?.draft : null,
  );
  const id = signature?.id;
  return useMemo(
    () =>
      saved?.type === 'record' &&
      saved.value.answers[field.key] === id &&
      isSignatureStale(contentOfDraft(saved.value, fields), fields, field),
    [saved, id, field, fields],
  );
}

export function SignatureAnswer({ signer, ...props }: FieldProps & { signer?: Signer }) {
  const { editor, field, fields } = props;
  const { t } = useTranslation();
  const { cache } = useWorkspace();
  const { value, onChange, invalid, frame } = useAnswer(props);
  const media = useWatch({ control: editor.form.control, name: 'media' });
  const [signature] = filesIn(field, value, media);
  const stale = useIsStale(props, signature);
  const [pad, setPad] = useState<{ name?: string } | null>(null);

  function openPad() {
    Keyboard.dismiss();
    if (typeof signer !== 'object') return setPad({ name: signer && cache.user().name });
    const path = `answers.${signer.namedIn}` as const;
    const name = textIn(editor.form.getValues(path)).trim();
    // The name is part of what is signed, so adding it afterwards would void the signature.
    if (name) setPad({ name });
    else editor.showProblems([{ path, code: 'required' }]);
  }

  function keep(drawn: Media) {
    dropFile(editor, signature?.id);
    addFile(editor, signatureFor(editor.form.getValues(), fields, field.key, drawn));
    onChange(drawn.id);
    setPad(null);
    void editor.save();
  }

  function remove() {
    onChange(null);
    dropFile(editor, signature?.id);
  }

  const action = t(signature ? 'forms.signature.again' : 'forms.signature.add');
  const sign = { label: action, 'aria-label': `${action}: ${field.label}`, onPress: openPad };
  return (
    <Field {...frame} error={stale ? t('forms.problem.sign_again') : frame.error}>
      {signature ? (
        <View className={cn(controlStyle(stale), 'gap-2 bg-background p-3')}>
          <MediaImage
            projectId={editor.subject.projectId}
            media={signature}
            label={field.label}
            className={cn('h-20 rounded-xl', stale && 'opacity-40')}
          />
          <View className="flex-row gap-2">
            <Button
              variant={stale ? 'primary' : 'secondary'}
              size="small"
              icon="draw"
              className="flex-1"
              {...sign}
            />
            <RemoveButton
              of="signature"
              label={t('forms.remove.signature.confirm')}
              onRemove={remove}
            />
          </View>
        </View>
      ) : (
        <Button
          variant="outline"
          icon="draw"
          className={cn(controlStyle(invalid), 'min-h-24 border-dashed')}
          {...sign}
        />
      )}
      {pad && (
        <FullScreen title={t('forms.signature.title')} onClose={() => setPad(null)}>
          <SignaturePad
            heading={pad.name ?? field.label}
            statement={pad.name && field.label}
            doneLabel={t('forms.done')}
            onSigned={keep}
          />
        </FullScreen>
      )}
    </Field>
  );
}
