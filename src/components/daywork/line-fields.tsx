import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '~/providers/workspace';
import { nameAndTag, useAssets } from '../assets/use-assets';
import { DraftText } from '../drafts/draft-text';
import { NumberField } from '../form/inputs/number-field';
import type { RecordEditor } from '../form/kind-parts';
import { PickSheet } from '../form/pick-sheet';
import { IconButton } from '../ui/button';

interface LineProps {
  editor: RecordEditor;
  line: `lines.${number}`;
}

const namesIn = (text: string) =>
  text
    .split(',')
    .map((name) => name.trim())
    .filter(Boolean);

function Operatives({ editor, line }: LineProps) {
  const { t } = useTranslation();
  const roster = useWorkspace().cache.projectOf(editor.subject.projectId)?.roster ?? [];
  const [picking, setPicking] = useState(false);
  const name = `${line}.operatives` as const;
  const listed = namesIn(useWatch({ control: editor.form.control, name, exact: true }) ?? '');

  function toggle({ label, checked }: { label: string; checked: boolean }) {
    const names = checked ? listed.filter((each) => each !== label) : [...listed, label];
    editor.form.setValue(name, names.join(', '));
  }

  return (
    <>
      <DraftText
        editor={editor}
        name={name}
        multiline
        className="min-h-20"
        label={t('daywork.labour.operatives')}
        placeholder={t('daywork.typeOrPick')}
        autoCapitalize="words"
        trailing={
          <IconButton
            variant="ghost"
            icon="account-plus-outline"
            label={t('daywork.labour.pick')}
            onPress={() => setPicking(true)}
          />
        }
      />
      {picking && (
        <PickSheet
          multiple
          title={t('daywork.labour.operatives')}
          options={roster.map((person) => {
            // Commas part one operative from the next.
            const label = namesIn(person.name).join(' ');
            return { id: person.id, label, checked: listed.includes(label) };
          })}
          onPick={toggle}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function LabourFields({ editor, line }: LineProps) {
  const { t } = useTranslation();
  return (
    <>
      <DraftText
        editor={editor}
        name={`${line}.label`}
        required
        label={t('daywork.labour.label')}
      />
      <Operatives editor={editor} line={line} />
      <NumberField
        editor={editor}
        name={`${line}.qty`}
        required
        min={0}
        label={t('daywork.labour.qty')}
        hint={t('daywork.labour.qtyHint')}
      />
    </>
  );
}

function PlantFields({ editor, line }: LineProps) {
  const { t } = useTranslation();
  const { getValues, setValue } = editor.form;
  const assets = useAssets(editor.subject.projectId).items;
  const [picking, setPicking] = useState(false);
  const linked = () => assets.find(({ id }) => id === getValues(`${line}.assetId`));

  function unlinkIfRenamed(label: string) {
    const tag = linked()?.tag;
    if (tag && !label.includes(tag)) setValue(`${line}.assetId`, null);
  }

  return (
    <>
      <DraftText
        editor={editor}
        name={`${line}.label`}
        required
        label={t('daywork.plant.label')}
        placeholder={assets.length > 0 ? t('daywork.typeOrPick') : undefined}
        onChangeText={unlinkIfRenamed}
        trailing={
          assets.length > 0 && (
            <IconButton
              variant="ghost"
              icon="format-list-bulleted"
              label={t('daywork.plant.pick')}
              onPress={() => setPicking(true)}
            />
          )
        }
      />
      <NumberField
        editor={editor}
        name={`${line}.qty`}
        required
        min={0}
        label={t('daywork.plant.qty')}
      />
      {picking && (
        <PickSheet
          title={t('daywork.plant.heading')}
          options={assets.map((asset) => ({
            asset,
            id: asset.id,
            label: asset.name,
            detail: asset.tag,
            checked: asset.id === getValues(`${line}.assetId`),
          }))}
          onPick={({ asset }) => {
            setValue(`${line}.label`, nameAndTag(asset));
            setValue(`${line}.assetId`, asset.id);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function MaterialFields({ editor, line }: LineProps) {
  const { t } = useTranslation();
  return (
    <>
      <DraftText
        editor={editor}
        name={`${line}.label`}
        required
        label={t('daywork.material.label')}
      />
      <NumberField
        editor={editor}
        name={`${line}.qty`}
        required
        min={0}
        label={t('daywork.material.qty')}
      />
      <DraftText
        editor={editor}
        name={`${line}.unit`}
        required
        label={t('daywork.material.unit')}
        placeholder={t('daywork.material.unitHint')}
        autoCapitalize="none"
      />
    </>
  );
}

export const fieldsOfLine = { labour: LabourFields, plant: PlantFields, material: MaterialFields };
