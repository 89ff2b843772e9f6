import {
  closestCenter,
  DndContext,
  KeyboardSensor,
  PointerSensor,
  useSensor,
  useSensors,
  type Announcements,
  type UniqueIdentifier,
} from '@dnd-kit/core';
import {
  SortableContext,
  sortableKeyboardCoordinates,
  verticalListSortingStrategy,
} from '@dnd-kit/sortable';
import type { Field } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { sourceOf } from '../field-words';
import type { Editor } from './editor';
import type { Problems } from './problems';
import { QuestionRow } from './question-row';
import type { Question } from './questions';

const POINTER = { activationConstraint: { distance: 4 } };
const KEYBOARD = {
  coordinateGetter: sortableKeyboardCoordinates,
  scrollBehavior: 'instant',
} as const;

interface QuestionListProps {
  editor: Editor;
  questions: Question[];
  /** What each question would be published as. */
  fields: Field[];
  selected: string | null;
  faults: Problems['ofQuestions'];
}

export function QuestionList({ editor, questions, fields, selected, faults }: QuestionListProps) {
  const { t } = useTranslation();
  const sensors = useSensors(
    useSensor(PointerSensor, POINTER),
    useSensor(KeyboardSensor, KEYBOARD),
  );
  // A new list of keys redraws every row, so it changes only when the order does.
  const keys = useStore(
    editor.store,
    useShallow(({ outline }) => outline.questions.map(({ key }) => key)),
  );
  const placeOf = ({ id }: { id: UniqueIdentifier }) => keys.indexOf(String(id));

  const announcements: Announcements = {
    onDragStart: ({ active }) => t('builder.drag.start', { number: placeOf(active) + 1 }),
    onDragOver: ({ active, over }) =>
      t('builder.drag.over', { number: placeOf(over ?? active) + 1, total: keys.length }),
    onDragEnd: ({ active, over }) => t('builder.drag.end', { number: placeOf(over ?? active) + 1 }),
    onDragCancel: () => t('builder.drag.cancel'),
  };

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCenter}
      accessibility={{
        announcements,
        screenReaderInstructions: { draggable: t('builder.drag.how') },
      }}
      onDragEnd={({ active, over }) => editor.move(placeOf(active), placeOf(over ?? active))}
    >
      <SortableContext items={keys} strategy={verticalListSortingStrategy}>
        <ol className="flex flex-col gap-1.5">
          {fields.map(
            (field, index) =>
              questions[index] && (
                <QuestionRow
                  key={field.key}
                  editor={editor}
                  question={questions[index]}
                  field={field}
                  source={sourceOf(field, fields)}
                  index={index}
                  open={field.key === selected}
                  faults={field.key === selected ? faults[index] : undefined}
                  faulty={Boolean(faults[index])}
                />
              ),
          )}
        </ol>
      </SortableContext>
    </DndContext>
  );
}
