import { hasSigned, limits, type DraftAttendee, type Media } from '@toeboard/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWorkspace } from '~/providers/workspace';
import { RemoveButton } from '../drafts/remove-button';
import { useDraftField } from '../drafts/use-draft-field';
import type { PartProps } from '../form/kind-parts';
import { addFile, dropFile } from '../form/record-files';
import { Button } from '../ui/button';
import { FieldError } from '../ui/field';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { AttendeeList } from './attendees-view';
import { RosterSheet } from './roster-sheet';
import { SigningRound } from './signing-round';
import { VisitorSheet } from './visitor-sheet';

export function Attendees({ editor }: PartProps) {
  const { t } = useTranslation();
  const { value: attendees, onChange, error, anchor } = useDraftField(editor, 'attendees');
  const { projectId } = editor.subject;
  const roster = useWorkspace().cache.projectOf(projectId)?.roster ?? [];
  const media = useWatch({ control: editor.form.control, name: 'media' });
  const [sheet, setSheet] = useState<'roster' | 'visitor' | null>(null);
  const [turns, setTurns] = useState<number[] | null>(null);
  const unsigned = attendees.flatMap((attendee, index) => (hasSigned(attendee) ? [] : index));
  const total = attendees.length;
  const closeSheet = () => setSheet(null);

  function keepSignature(index: number, signature: Media) {
    const signed = { signatureMediaId: signature.id, signedAt: signature.capturedAt ?? undefined };
    addFile(editor, signature);
    onChange(attendees.map((each, at) => (at === index ? { ...each, ...signed } : each)));
    void editor.save();
  }

  function remove(attendee: DraftAttendee) {
    onChange(attendees.filter((each) => each !== attendee));
    dropFile(editor, attendee.signatureMediaId);
  }

  const renderActions = (attendee: DraftAttendee, index: number) => (
    <>
      {!hasSigned(attendee) && (
        <Button
          variant="secondary"
          size="small"
          label={t('forms.signature.add')}
          aria-label={t('briefing.signFor', { name: attendee.name })}
          onPress={() => setTurns([index])}
        />
      )}
      <RemoveButton
        of="attendee"
        variant="ghost"
        icon="close"
        label={t('briefing.removeAttendee', { name: attendee.name })}
        isEmpty={() => !hasSigned(attendee)}
        onRemove={() => remove(attendee)}
      />
    </>
  );

  return (
    <View ref={anchor} collapsable={false} className="gap-3">
      <View>
        <Text variant="heading">{t('briefing.attendees')}</Text>
        <Text tone="neutral">
          {total === 0
            ? t('briefing.whoIsHere')
            : t('briefing.signedCount', { signed: total - unsigned.length, total })}
        </Text>
      </View>
      <FieldError message={error} />
      {unsigned.length > 0 && (
        <Button
          icon="draw"
          label={t('briefing.collect', { count: unsigned.length })}
          onPress={() => setTurns(unsigned)}
        />
      )}
      {total > 0 && (
        <AttendeeList
          projectId={projectId}
          attendees={attendees}
          media={media}
          renderActions={renderActions}
        />
      )}
      {total < limits.attendees ? (
        <>
          <Button
            variant="outline"
            icon="account-group-outline"
            label={t('briefing.fromRoster')}
            onPress={() => setSheet('roster')}
          />
          <Button
            variant="outline"
            icon="account-plus-outline"
            label={t('briefing.addVisitor')}
            onPress={() => setSheet('visitor')}
          />
        </>
      ) : (
        <Notice tone="neutral" message={t('briefing.full', { limit: limits.attendees })} />
      )}
      {sheet === 'roster' && (
        <RosterSheet
          roster={roster}
          attendees={attendees}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
      <VisitorSheet
        open={sheet === 'visitor'}
        onAdd={(visitor) => onChange([...attendees, visitor])}
        onClose={closeSheet}
      />
      {turns && (
        <SigningRound
          topic={editor.subject.title}
          attendees={attendees}
          turns={turns}
          onSigned={keepSignature}
          onClose={() => setTurns(null)}
        />
      )}
    </View>
  );
}
