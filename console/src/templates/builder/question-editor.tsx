import { mdiArrowDown, mdiArrowUp, mdiContentCopy, mdiTrashCanOutline } from '@mdi/js';
import { canFail, fieldTypeSchema, limits } from '@toeboard/domain';
import type { MouseEvent } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { wordedOptions } from '../../lib/i18n';
import { IconButton } from '../../ui/button';
import { Field } from '../../ui/field';
import { Input, onEnter, Select, Tick } from '../../ui/inputs';
import { AnswerSettings, FailureSettings } from './answer-settings';
import { Extras } from './extras';
import type { QuestionProps } from './question-props';
import { newKey, newQuestion } from './questions';

/** Brings the whole of the question that this is in out from under the palette. */
function reveal(element: Element | null) {
  element?.closest('li')?.scrollIntoView({ block: 'nearest' });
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
      <div className="grid grid-cols-1 gap-3 sm:grid-cols-[1fr_12em]">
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
              options={wordedOptions('templates.fieldType', fieldTypeSchema.options)}
              onChange={({ target }) =>
                editor.edit(key, { type: fieldTypeSchema.parse(target.value) })
              }
            />
          )}
        </Field>
      </div>
      <AnswerSettings {...props} />
      {canFail(props.field) && <FailureSettings {...props} />}
      <Extras {...props} />
      <div className="-mr-1 flex flex-wrap items-center">
        <Tick
          label={t('common.required')}
          className="mr-auto w-full sm:w-auto"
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
          onClick={() => editor.insert({ ...question, key: newKey(), section: null }, index + 1)}
        />
        <IconButton
          icon={mdiTrashCanOutline}
          label={t('builder.remove')}
          className="hover:text-destructive"
          onClick={() => editor.remove(question)}
        />
      </div>
    </div>
  );
}
