import { mdiCommentPlusOutline } from '@mdi/js';
import {
  canFail,
  chosenIn,
  isAnswered,
  isFailing,
  isYesOrNo,
  type Answer,
  type Field,
} from '@toeboard/domain';
import { memo, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { cn } from '../../lib/cn';
import { toggled } from '../../lib/lists';
import { Icon } from '../../ui/icon';
import { CriticalPill, FailedPill } from '../../ui/looks';
import { fieldIcons } from '../field-summary';
import { choicesOf, nameOf, passRangeOf, rangeOf } from '../field-words';

const BOX =
  'flex min-h-control items-center gap-2 rounded-xl border border-input bg-background px-3';
const CHOSEN = 'border-primary bg-primary-tint text-primary';

interface ControlProps {
  field: Field;
  answer: Answer | undefined;
  onAnswer: (key: string, answer: Answer) => void;
}

function Choices({ field, answer, onAnswer }: ControlProps) {
  const name = useId();
  const inRow = isYesOrNo(field);
  const chosen = chosenIn(answer);
  return (
    <div className={cn('grid gap-1.5', inRow ? 'auto-cols-fr grid-flow-col' : 'grid-cols-1')}>
      {choicesOf(field).map(({ value, label }, index) => (
        <label
          key={index}
          className={cn(
            BOX,
            'relative cursor-pointer font-medium outline-2 outline-primary has-[:focus-visible]:outline',
            inRow && 'justify-center',
            chosen.includes(value) &&
              (isFailing(field, value)
                ? 'border-destructive bg-destructive-tint text-destructive'
                : CHOSEN),
          )}
        >
          <input
            type={field.multiple ? 'checkbox' : 'radio'}
            name={name}
            checked={chosen.includes(value)}
            onChange={({ target }) =>
              onAnswer(field.key, field.multiple ? toggled(chosen, value, target.checked) : value)
            }
            className={inRow ? 'sr-only' : 'size-4 shrink-0 accent-[currentColor] !outline-none'}
          />
          <span className="min-w-0">{label || '…'}</span>
        </label>
      ))}
    </div>
  );
}

function Control(props: ControlProps) {
  const { t } = useTranslation();
  const { field, answer, onAnswer } = props;
  switch (field.type) {
    case 'yesNoNa':
    case 'choice':
      return <Choices {...props} />;
    case 'text':
    case 'number':
      return (
        <input
          aria-label={t('builder.preview.try', { question: nameOf(field) })}
          autoComplete="off"
          className={cn(BOX, 'w-full', field.type === 'text' && 'h-16 pb-5')}
          value={chosenIn(answer).join()}
          onChange={({ target }) => onAnswer(field.key, target.value)}
        />
      );
    default:
      // A condition can ask only whether these are answered, so any text stands for an answer.
      return (
        <button
          type="button"
          aria-pressed={isAnswered(answer)}
          className={cn(BOX, 'w-full justify-center font-semibold text-primary', answer && CHOSEN)}
          onClick={() => onAnswer(field.key, answer ? null : field.type)}
        >
          <Icon icon={fieldIcons[field.type]} />
          {t(`builder.preview.${field.withTime ? 'dateAndTime' : field.type}`)}
        </button>
      );
  }
}

interface PreviewFieldProps extends ControlProps {
  selected: boolean;
  /** Its condition does not hold, and it shows only because it is being edited. */
  hidden: boolean;
}

export const PreviewField = memo(function PreviewField({
  selected,
  hidden,
  ...control
}: PreviewFieldProps) {
  const { t } = useTranslation();
  const id = useId();
  const { field, answer } = control;
  return (
    <div
      role="group"
      aria-labelledby={id}
      data-selected={selected}
      className="space-y-2 px-4 py-3 data-[selected=true]:bg-accent-tint"
    >
      {hidden && (
        <p className="text-xs font-semibold text-accent-strong">{t('builder.preview.hidden')}</p>
      )}
      <div className="text-xs text-muted-foreground">
        <div className="flex justify-between gap-3">
          <p id={id} className="min-w-0 text-sm font-semibold text-foreground">
            {nameOf(field)}
          </p>
          <Icon icon={mdiCommentPlusOutline} className="text-primary" />
        </div>
        <p className="flex items-center gap-2">
          {field.critical && canFail(field) && <CriticalPill />}
          {field.required && t('common.required')}
        </p>
        <p className="whitespace-pre-wrap">{field.guidance}</p>
        <p>{passRangeOf(field) || rangeOf(field)}</p>
      </div>
      <Control {...control} />
      {isFailing(field, answer) && <FailedPill />}
    </div>
  );
});
