import { isFailing, type Field } from '@toeboard/domain';
import { memo, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cn } from '../../lib/cn';
import { Icon } from '../../ui/icon';
import { FailedPill } from '../../ui/looks';
import { fieldIcons } from '../field-summary';
import { choicesOf, rangeOf } from '../field-words';

const BOX = 'flex min-h-11 items-center gap-2 rounded-xl border border-input bg-background px-3';

function Choices({ field }: { field: Field }) {
  const name = useId();
  const [answer, setAnswer] = useState<string>();
  const inRow = field.type === 'yesNoNa';
  const failed = isFailing(field, answer);
  return (
    <>
      <div className={cn('grid gap-1.5', inRow ? 'grid-cols-3' : 'grid-cols-1')}>
        {choicesOf(field).map(({ value, label }, index) => (
          <label
            key={index}
            className={cn(
              BOX,
              'relative cursor-pointer font-medium outline-2 outline-primary has-[:focus-visible]:outline',
              inRow && 'justify-center',
              value === answer &&
                (failed
                  ? 'border-destructive bg-destructive-tint text-destructive'
                  : 'border-primary bg-primary-tint text-primary'),
            )}
          >
            <input
              type="radio"
              name={name}
              checked={value === answer}
              onChange={() => setAnswer(value)}
              className={inRow ? 'sr-only' : 'size-4 shrink-0 accent-[currentColor] !outline-none'}
            />
            <span className="min-w-0">{label || '…'}</span>
          </label>
        ))}
      </div>
      {failed && <FailedPill />}
    </>
  );
}

function Control({ field }: { field: Field }) {
  const { t } = useTranslation();
  switch (field.type) {
    case 'yesNoNa':
    case 'choice':
      return <Choices field={field} />;
    case 'text':
      return <div className={cn(BOX, 'h-16')} />;
    case 'number':
      return <div className={BOX} />;
    default:
      return (
        <div className={cn(BOX, 'justify-center font-semibold text-primary')}>
          <Icon icon={fieldIcons[field.type]} />
          {t(`builder.preview.${field.type}`)}
        </div>
      );
  }
}

export const PreviewField = memo(function PreviewField({
  field,
  selected,
}: {
  field: Field;
  selected: boolean;
}) {
  const { t } = useTranslation();
  const id = useId();
  return (
    <div
      role="group"
      aria-labelledby={id}
      data-selected={selected}
      className="space-y-2 px-4 py-3 data-[selected=true]:bg-accent-tint"
    >
      <div>
        <div className="flex items-baseline justify-between gap-3">
          <p id={id} className="min-w-0 font-semibold">
            {field.label.trim() || t('builder.newQuestion')}
          </p>
          {field.required && (
            <p className="text-xs text-muted-foreground">{t('common.required')}</p>
          )}
        </div>
        <p className="text-xs text-muted-foreground">{rangeOf(field)}</p>
      </div>
      <Control field={field} />
    </div>
  );
});
