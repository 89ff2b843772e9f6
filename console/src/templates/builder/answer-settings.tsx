import { useTranslation } from 'react-i18next';
import { toggled } from '../../lib/lists';
import { Field } from '../../ui/field';
import { Input, Select, Tick } from '../../ui/inputs';
import { OptionsEditor } from './options-editor';
import type { QuestionProps } from './question-props';
import { isUnreadableLimit, numberLimits, type Question } from './questions';

const USUAL_WEIGHTS = [0, 1, 2, 3, 5, 10];

export function AnswerSettings({ editor, question, faults }: QuestionProps) {
  const { t } = useTranslation();
  const edit = (changes: Partial<Question>) => editor.edit(question.key, changes);
  switch (question.type) {
    case 'number':
      return (
        <div className="grid grid-cols-1 gap-3 sm:grid-cols-2">
          {numberLimits.map((end) => (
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
          <p className="col-span-full text-detail text-muted-foreground">{t('builder.passHint')}</p>
        </div>
      );
    case 'yesNoNa':
      return (
        <div className="flex flex-wrap items-center gap-x-6">
          {(['no', 'yes'] as const).map((answer) => (
            <Tick
              key={answer}
              label={t('templates.failsOn', { answers: t(`terms.answer.${answer}`) })}
              checked={question.failOn.includes(answer)}
              onChange={({ target }) =>
                edit({ failOn: toggled(question.failOn, answer, target.checked) })
              }
            />
          ))}
          <p className="text-detail text-muted-foreground">{t('builder.failHint')}</p>
        </div>
      );
    case 'choice':
      return (
        <>
          <OptionsEditor
            options={question.options}
            error={faults?.options}
            onChange={(options) => edit({ options })}
          />
          <Tick
            label={t('builder.multiple')}
            checked={Boolean(question.multiple)}
            onChange={({ target }) => edit({ multiple: target.checked })}
          />
        </>
      );
    case 'date':
      return (
        <Tick
          label={t('builder.withTime')}
          checked={Boolean(question.withTime)}
          onChange={({ target }) => edit({ withTime: target.checked })}
        />
      );
    default:
      return null;
  }
}

export function FailureSettings({ editor, question: { key, critical, weight } }: QuestionProps) {
  const { t } = useTranslation();
  const points = weight ?? 1;
  return (
    <div className="grid grid-cols-1 items-center gap-3 sm:grid-cols-[1fr_12em]">
      <Tick
        label={t('templates.critical')}
        hint={t('builder.criticalHint')}
        checked={Boolean(critical)}
        onChange={({ target }) => editor.edit(key, { critical: target.checked })}
      />
      <Select
        aria-label={t('builder.weight')}
        value={points}
        options={[...new Set([...USUAL_WEIGHTS, points])].map((count) => ({
          value: String(count),
          label: t('builder.points', { count }),
        }))}
        onChange={({ target }) => editor.edit(key, { weight: Number(target.value) })}
      />
    </div>
  );
}
