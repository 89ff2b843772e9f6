import { mdiUndo } from '@mdi/js';
import { fieldTypeSchema, limits } from '@toeboard/domain';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../ui/button';
import { fieldIcons } from '../field-summary';
import { Autosave, SaveFailure } from './autosave';
import type { Editor } from './editor';
import { newQuestion } from './questions';

/** Stays in view under a long list. A new question goes after the open one, or else last. */
export function Palette({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const id = useId();
  const {
    outline: { questions },
    selected,
    deleted,
  } = useStore(editor.store);
  const place = questions.findIndex(({ key }) => key === selected) + 1 || questions.length;
  const full = questions.length >= limits.templateFields;
  const heading =
    place < questions.length ? t('builder.addAfter', { number: place }) : t('builder.add');
  return (
    <div className="bottom-0 z-10 space-y-2 border-t bg-background pb-4 md:sticky">
      <div className="flex min-h-control flex-wrap items-center gap-x-3 py-1">
        <p id={id} className="grow font-semibold">
          {full ? t('builder.full', { limit: limits.templateFields }) : heading}
        </p>
        {deleted.length > 0 && (
          <Button
            variant="ghost"
            icon={mdiUndo}
            className="px-2"
            disabled={full}
            onClick={editor.undoRemove}
          >
            {t('builder.undoDelete')}
          </Button>
        )}
        <Autosave editor={editor} />
      </div>
      <div role="group" aria-labelledby={id} className="!mt-0 flex flex-wrap gap-1.5">
        {fieldTypeSchema.options.map((type) => (
          <Button
            key={type}
            icon={fieldIcons[type]}
            disabled={full}
            className="min-h-14 grow flex-col gap-0.5 border-transparent bg-primary-tint px-2 text-xs hover:border-primary"
            onClick={() => editor.insert(newQuestion(type), place)}
          >
            {t(`templates.fieldType.${type}`)}
          </Button>
        ))}
      </div>
      <SaveFailure editor={editor} />
    </div>
  );
}
