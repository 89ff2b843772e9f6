import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useWorkspace } from '~/providers/workspace';
import { nameAndTag, useAssets } from '../assets/use-assets';
import { textIn } from '../form/answers';
import { typedAnswer } from '../form/controls';
import { NumberField } from '../form/inputs/number-field';
import type { FieldProps, KindParts } from '../form/kind-parts';
import { useRowsFrom } from '../form/use-rows';
import { kindIcons } from '../kind-icons';
import { Button } from '../ui/button';
import { Weather } from './weather';

const OFFER = {
  variant: 'secondary',
  size: 'small',
  className: 'self-start bg-primary-tint',
} as const;

function useDiaryAnswer({ editor: { form, subject }, field }: FieldProps) {
  const name = `answers.${field.key}` as const;
  return {
    projectId: subject.projectId,
    date: form.getValues('date'),
    typed: textIn(useWatch({ control: form.control, name, exact: true })).trim(),
    fillIn: (text: string) => form.setValue(name, text),
  };
}

function ClockedLabour(props: FieldProps) {
  const { t } = useTranslation();
  const { cache, clock } = useWorkspace();
  const { projectId, date, typed, fillIn } = useDiaryAnswer(props);
  const cursor = useStore(cache.position, (position) => position.cursor);
  const [count, setCount] = useState(0);

  useEffect(() => {
    const project = cache.projectOf(projectId);
    if (project) void clock.headCount(project, date).then(setCount, () => setCount(0));
  }, [cache, clock, projectId, date, cursor]);

  if (count === 0 || typed === String(count)) return null;
  return (
    <Button
      {...OFFER}
      icon={kindIcons.clock}
      label={t('diary.clockedIn', { count })}
      onPress={() => fillIn(String(count))}
    />
  );
}

function CheckedPlant(props: FieldProps) {
  const { t } = useTranslation();
  const { projectId, date, typed, fillIn } = useDiaryAnswer(props);
  const { rows } = useRowsFrom(
    projectId,
    date,
    (row) => row.kind === 'assetCheck' && row.date === date,
  );
  const checkedIds = new Set(rows.map(({ assetId }) => assetId));
  const unlisted = useAssets(projectId)
    .items.filter(({ id, aliases }) => [id, ...aliases].some((each) => checkedIds.has(each)))
    .map(nameAndTag)
    .filter((plant) => !typed.includes(plant));

  if (unlisted.length === 0) return null;
  return (
    <Button
      {...OFFER}
      icon={kindIcons.assetCheck}
      label={t('diary.checked', { count: unlisted.length })}
      onPress={() => fillIn([typed, ...unlisted].join('\n').trim())}
    />
  );
}

function Offer(props: FieldProps) {
  if (props.field.key === 'labourCount') return <ClockedLabour {...props} />;
  return props.field.key === 'plantOnSite' && <CheckedPlant {...props} />;
}

// Its upper bound only catches slips, and would be odd as a hint.
const HeadCount = (props: FieldProps) => <NumberField min={0} {...typedAnswer(props)} />;

export const diaryParts: KindParts = {
  AfterField: Offer,
  controls: { weather: Weather, labourCount: HeadCount },
};
