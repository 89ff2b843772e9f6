import { conditionSchema, takesOptions, takesValue, testsFor, type Field } from '@toeboard/domain';
import { conditionProblem } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { toggled } from '../../lib/lists';
import { FieldError } from '../../ui/field';
import { Input, Select, Tick } from '../../ui/inputs';
import { choicesOf, nameOf } from '../field-words';
import type { QuestionProps } from './question-props';
import { answersOf, fieldsOfQuestions, isUnreadableLimit, type Rule } from './questions';

/** A condition that is whole as it stands, and the likeliest to be wanted. */
export const firstRuleOn = (source: Field): Rule => ({
  key: source.key,
  test: testsFor(source).includes('failed') ? 'failed' : 'answered',
  optionIds: [],
  value: '',
});

export function ConditionEditor({ editor, question, field, source, index }: QuestionProps) {
  const { t } = useTranslation();
  const earlier = useStore(editor.store, ({ outline }) => outline.questions).slice(0, index);
  const { rule } = question;
  if (!rule) return null;
  const edit = (changes: Partial<Rule>) =>
    editor.edit(question.key, { rule: { ...rule, ...changes } });
  const sources = fieldsOfQuestions(earlier);
  const place = source ? sources.indexOf(source) : -1;
  const problem = field.showIf && conditionProblem(field.showIf, sources[place]);
  const unreadable = takesValue(rule.test) && isUnreadableLimit(rule.value);
  const unset = [{ value: '', label: t('builder.condition.choose') }];
  const tests = source ? testsFor(source) : [];
  const suits = tests.includes(rule.test);
  const names = source ? choicesOf(source) : [];

  return (
    <fieldset className="min-w-0">
      <legend className="mb-1.5 font-semibold">{t('builder.condition.title')}</legend>
      <div className="flex flex-wrap gap-x-4 gap-y-2">
        <Select
          aria-label={t('builder.condition.source')}
          aria-invalid={place < 0}
          className="w-full"
          value={place < 0 ? '' : rule.key}
          options={[
            ...(place < 0 ? unset : []),
            ...sources.map((each, at) => ({
              value: each.key,
              label: `${at + 1}. ${nameOf(each)}`,
            })),
          ]}
          onChange={({ target }) => {
            const chosen = sources.find(({ key }) => key === target.value);
            if (chosen) edit(firstRuleOn(chosen));
          }}
        />
        <Select
          aria-label={t('builder.condition.test')}
          aria-invalid={Boolean(problem) && place >= 0}
          className="w-[14em]"
          value={suits ? rule.test : ''}
          options={[
            ...(suits ? [] : unset),
            ...tests.map((value) => ({ value, label: t(`builder.condition.tests.${value}`) })),
          ]}
          onChange={({ target }) => edit({ test: conditionSchema.shape.test.parse(target.value) })}
        />
        {suits && takesValue(rule.test) && (
          <Input
            aria-label={t('builder.condition.value')}
            aria-invalid={Boolean(problem)}
            className="w-32"
            value={rule.value}
            onChange={({ target }) => edit({ value: target.value })}
          />
        )}
        {takesOptions(rule.test) &&
          answersOf(earlier[place]).map(({ id }, at) => (
            <Tick
              key={id}
              label={names[at]?.label || '…'}
              className="gap-2"
              checked={rule.optionIds.includes(id)}
              onChange={({ target }) =>
                edit({ optionIds: toggled(rule.optionIds, id, target.checked) })
              }
            />
          ))}
      </div>
      {problem && (
        <FieldError
          message={t(unreadable ? 'common.invalid.number' : `builder.problem.${problem}`)}
        />
      )}
    </fieldset>
  );
}
