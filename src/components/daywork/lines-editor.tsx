import { dayworkTotals, HOURS_UNIT, limits, readNumber, type DraftLine } from '@toeboard/domain';
import { memo } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RemoveButton } from '../drafts/remove-button';
import { useProblem } from '../drafts/use-draft-field';
import type { RecordEditor } from '../form/kind-parts';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { FieldError } from '../ui/field';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { fieldsOfLine } from './line-fields';
import { lineTypes } from './lines-view';
import { Totals } from './totals';

interface LineCardProps {
  editor: RecordEditor;
  type: DraftLine['type'];
  /** Its place among all the lines, and its number among those of its type. */
  index: number;
  number: number;
  onRemove: (index: number) => void;
}

const isBlank = ({ label, qty, operatives }: DraftLine) => !(label || qty || operatives);

const LineCard = memo(function LineCard({ editor, type, index, number, onRemove }: LineCardProps) {
  const { t } = useTranslation();
  const Fields = fieldsOfLine[type];
  const name = `${t(`terms.line.${type}`)} ${number}`;
  return (
    <Card role="group" aria-label={name} className="gap-0 overflow-hidden p-0">
      <View className="flex-row items-center bg-muted pl-4 pr-1">
        <Text variant="label" tone="primary" className="flex-1">
          {name}
        </Text>
        <RemoveButton
          of="line"
          label={t('daywork.removeLine', { line: name })}
          isEmpty={() => isBlank(editor.form.getValues(`lines.${index}`))}
          onRemove={() => onRemove(index)}
        />
      </View>
      <View className="gap-4 p-4">
        <Fields editor={editor} line={`lines.${index}`} />
      </View>
    </Card>
  );
});

function RunningTotals({ editor }: { editor: RecordEditor }) {
  const totals = useWatch({
    control: editor.form.control,
    name: 'lines',
    compute: (lines) =>
      dayworkTotals(
        lines.map(({ type, qty }) => {
          const read = readNumber(qty);
          return { type, qty: read.kind === 'number' ? read.value : 0 };
        }),
      ),
  });
  return <Totals {...totals} />;
}

export function LinesEditor({ editor }: { editor: RecordEditor }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: editor.form.control, name: 'lines' });
  const { error, anchor } = useProblem(editor, 'lines');
  const lines = fields.map(({ id, type }, index) => ({ id, type, index }));
  const full = lines.length >= limits.dayworkLines;
  const add = (type: DraftLine['type']) =>
    append({ type, label: '', qty: '', unit: type === 'material' ? '' : HOURS_UNIT });

  return (
    <View ref={anchor} collapsable={false} className="mt-4 gap-3">
      <Text variant="heading">{t('daywork.lines')}</Text>
      <FieldError message={error} />
      {lineTypes.map((type) => (
        <View key={type} className="gap-3">
          {lines
            .filter((line) => line.type === type)
            .map(({ id, ...line }, place) => (
              <LineCard key={id} editor={editor} number={place + 1} onRemove={remove} {...line} />
            ))}
          <Button
            variant="outline"
            icon="plus"
            label={t(`daywork.${type}.add`)}
            disabled={full}
            onPress={() => add(type)}
          />
        </View>
      ))}
      {full && (
        <Notice tone="neutral" message={t('daywork.full', { limit: limits.dayworkLines })} />
      )}
      {lines.length > 0 && <RunningTotals editor={editor} />}
    </View>
  );
}
