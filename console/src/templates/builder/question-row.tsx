import { useSortable } from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import { mdiAlertCircleOutline, mdiChevronDown, mdiDragVertical } from '@mdi/js';
import { conditionProblem } from '@toeboard/domain/admin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { cn } from '../../lib/cn';
import { IconButton, type ButtonProps } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Pill } from '../../ui/pill';
import { FieldSummary } from '../field-summary';
import { QuestionEditor } from './question-editor';
import type { QuestionProps } from './question-props';

interface RowProps extends QuestionProps {
  open: boolean;
  faulty: boolean;
}

// Dragging redraws every row's frame, so what is inside the frame is kept from redrawing.

const Handle = memo(function Handle({ number, ...button }: ButtonProps & { number: number }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={mdiDragVertical}
      label={t('builder.drag.handle', { number })}
      className="cursor-grab touch-none hover:bg-transparent"
      {...button}
    />
  );
});

const Heading = memo(function Heading(props: RowProps) {
  const { editor, field, source, index, open, faulty } = props;
  const { t } = useTranslation();
  // A change to another question can break this, so it is shown at once.
  const broken = !open && field.showIf && conditionProblem(field.showIf, source);
  return (
    <button
      type="button"
      aria-expanded={open}
      className="flex min-w-0 flex-1 items-center gap-2 rounded-xl py-2 pr-3 text-left"
      onClick={() => editor.select(open ? null : field.key)}
    >
      <span className="flex min-w-0 grow flex-wrap items-center justify-between gap-2">
        <FieldSummary field={field} source={source} number={index + 1} />
        {(faulty || broken) && (
          <Pill icon={mdiAlertCircleOutline} tone="destructive">
            {t('builder.incomplete')}
          </Pill>
        )}
      </span>
      <Icon icon={mdiChevronDown} className={cn('text-muted-foreground', open && 'rotate-180')} />
    </button>
  );
});

export const QuestionRow = memo(function QuestionRow(props: RowProps) {
  const {
    attributes,
    listeners,
    setNodeRef,
    setActivatorNodeRef,
    transform,
    transition,
    isDragging,
  } = useSortable({ id: props.question.key });
  const shift = transform?.y ? CSS.Translate.toString({ ...transform, x: 0 }) : undefined;
  return (
    <li
      ref={setNodeRef}
      style={{ transform: shift, transition }}
      className={cn(
        'rounded-xl border bg-card',
        props.open ? 'border-primary' : 'hover:border-input',
        isDragging && 'relative z-20 shadow-lg',
      )}
    >
      {props.question.section && (
        <h3 className="rounded-t-[11px] bg-primary-tint px-4 py-1.5 font-semibold text-primary">
          {props.question.section}
        </h3>
      )}
      <div className="flex items-center pl-1">
        <Handle ref={setActivatorNodeRef} number={props.index + 1} {...attributes} {...listeners} />
        <Heading {...props} />
      </div>
      {props.open && <QuestionEditor {...props} />}
    </li>
  );
});
