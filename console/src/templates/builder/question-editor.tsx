import { mdiArrowDown, mdiArrowUp, mdiContentCopy, mdiTrashCanOutline } from '@mdi/js';
import { fieldTypeSchema, limits } from '@toeboard/domain';
import type { MouseEvent } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../lib/lists';
import { IconButton } from '../../ui/button';
import { Field } from '../../ui/field';
import { Input, onEnter, Select, Tick } from '../../ui/inputs';
import type { Editor } from './editor';
import { OptionsEditor } from './options-editor';
import type { Faults } from './problems';
import { isUnreadableLimit, newKey, newQuestion, type Question } from './questions';

export interface QuestionProps {
  editor: Editor;
  question: Question;
  index: number;
  faults?: Faults;
}

/** Brings the whole of the question that this is in out from under the palette. */
function reveal(element: Element | null) {
  element?.closest('li')?.scrollIntoView({ block: 'nearest' });
}

function Settings({ editor, question, faults }: QuestionProps) {
  const { t } = useTranslation();
  const edit = (changes: Partial<Question>) => editor.edit(question.key, changes);
  switch (question.type) {
    case 'number':
      return (
        <div className="grid grid-cols-2 gap-3">
          {(['min', 'max'] as const).map((end) => (
            <Field
              key={end}
              label={t(`builder.${end}`)}
              error={isUnreadableLimit(question[end]) ? t('common.invalid.number') : faults?.[end]}
            >
              {(ties) => (
                <Input
                  {...ties}
                  placeholder={t('builder.noLimit')}
                  value={question[end]}
                  onChange={({ target }) => edit({ [end]: target.value })}
                />
              )}
            </Field>
          ))}
        </div>
      );
    case 'yesNoNa':
      return (
        <div className="flex flex-wrap items-center gap-x-6">
          {(['no', 'yes'] as const).map((answer) => (
            <Tick
              key={answer}
              label={t('templates.failsOn', { answers: t(`common.answer.${answer}`) })}
              checked={question.failOn.includes(answer)}
              onChange={({ target }) =>
                edit({ failOn: toggled(question.failOn, answer, target.checked) })
              }
            />
          ))}
          <p className="text-[13px] text-muted-foreground">{t('builder.failHint')}</p>
        </div>
      );
    case 'choice':
      return (
        <OptionsEditor
          options={question.options}
          error={faults?.options}
          onChange={(options) => edit({ options })}
        />
      );
    default:
      return null;
  }
}

export function QuestionEditor(props: QuestionProps) {
  const { t } = useTranslation();
  const { editor, question, index, faults } = props;
  const { key, type, required } = question;

  function moveBy(places: number, { currentTarget }: MouseEvent) {
    flushSync(() => editor.move(index, index + places));
    reveal(currentTarget);
  }

  return (
    <div ref={reveal} className="space-y-3 border-t px-4 pb-2 pt-4">
      <div className="grid gap-3 sm:grid-cols-[1fr_10rem]">
        <Field label={t('builder.question')} error={faults?.label ?? faults?.key}>
          {(ties) => (
            <Input
              {...ties}
              autoFocus
              maxLength={limits.labelCharacters}
              placeholder={t('builder.questionHint')}
              value={question.label}
              onChange={({ target }) => editor.edit(key, { label: target.value })}
              onKeyDown={onEnter(() =>
                editor.insert({ ...newQuestion(type), required }, index + 1),
              )}
            />
          )}
        </Field>
        <Field label={t('builder.answerType')}>
          {(ties) => (
            <Select
              {...ties}
              value={type}
              options={fieldTypeSchema.options.map((value) => ({
                value,
                label: t(`templates.fieldType.${value}`),
              }))}
              onChange={({ target }) =>
                editor.edit(key, { type: fieldTypeSchema.parse(target.value) })
              }
            />
          )}
        </Field>
      </div>
      <Settings {...props} />
      <div className="-mr-2 flex items-center">
        <Tick
          label={t('common.required')}
          className="mr-auto"
          checked={required}
          onChange={({ target }) => editor.edit(key, { required: target.checked })}
        />
        <IconButton
          icon={mdiArrowUp}
          label={t('builder.moveUp')}
          onClick={(event) => moveBy(-1, event)}
        />
        <IconButton
          icon={mdiArrowDown}
          label={t('builder.moveDown')}
          onClick={(event) => moveBy(1, event)}
        />
        <IconButton
          icon={mdiContentCopy}
          label={t('builder.duplicate')}
          onClick={() => editor.insert({ ...question, key: newKey() }, index + 1)}
        />
        <IconButton
          icon={mdiTrashCanOutline}
          label={t('builder.remove')}
          className="hover:text-destructive"
          onClick={() => editor.remove(question, index)}
        />
      </div>
    </div>
  );
}
