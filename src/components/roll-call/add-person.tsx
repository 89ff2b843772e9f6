import { limits, type RollCall } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wordsForError } from '~/lib/failure-words';
import { useAction } from '~/lib/hooks/use-action';
import { useProject, useWorkspace } from '~/providers/workspace';
import { matcherFor } from '~/services/records/filters';
import { Avatar } from '../ui/avatar';
import { Button, widths } from '../ui/button';
import { RowGroup } from '../ui/card';
import { Segmented } from '../ui/choice';
import { Field, TextField } from '../ui/field';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Sheet } from '../ui/sheet';

const SUGGESTED = 5;

export function AddPerson({ call }: { call: RollCall }) {
  const { t } = useTranslation();
  const { rollCalls } = useWorkspace();
  const project = useProject();
  const [open, setOpen] = useState(false);
  const [name, setName] = useState('');
  const [where, setWhere] = useState<'here' | 'notHere'>('here');
  const [error, setError] = useState<string | null>(null);
  const add = useAction(
    async (person: { id?: string; name: string }) => {
      await rollCalls.add(project.id, { ...person, here: where === 'here' });
      setOpen(false);
      setName('');
      setError(null);
    },
    (failure) => setError(wordsForError(failure)),
  );
  const listed = new Set(call.people.map(({ id }) => id));
  const matches = matcherFor(name);
  const crew = project.roster.filter((person) => !listed.has(person.id) && matches(person.name));
  const addTyped = () =>
    name.trim() ? add.run({ name }) : setError(t('rollCall.add.nameRequired'));

  return (
    <>
      <Button
        variant="outline"
        icon="account-plus-outline"
        label={t('rollCall.add.open')}
        className={widths.lesser}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t('rollCall.add.open')}
        className="gap-5"
        onClose={() => setOpen(false)}
        footer={<Button label={t('rollCall.add.confirm')} busy={add.busy} onPress={addTyped} />}
      >
        <Field label={t('rollCall.add.where')}>
          <Segmented
            label={t('rollCall.add.where')}
            value={where}
            options={[
              { value: 'here', label: t('rollCall.here'), icon: 'check', tone: 'success' },
              { value: 'notHere', label: t('rollCall.notHere'), icon: 'help', tone: 'destructive' },
            ]}
            onChange={setWhere}
          />
        </Field>
        <TextField
          label={t('rollCall.add.name')}
          hint={t('rollCall.add.nameHint')}
          error={error}
          autoCapitalize="words"
          maxLength={limits.nameCharacters}
          value={name}
          onChangeText={setName}
          onSubmitEditing={addTyped}
        />
        {crew.length > 0 && (
          <RowGroup>
            {crew.slice(0, SUGGESTED).map((person) => (
              <ListRow
                key={person.id}
                leading={<Avatar name={person.name} />}
                title={person.name}
                trailing={<Icon name="plus" />}
                onPress={() => add.run(person)}
              />
            ))}
          </RowGroup>
        )}
      </Sheet>
    </>
  );
}
