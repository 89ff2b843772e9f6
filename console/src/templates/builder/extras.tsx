import { mdiClose, mdiPlus } from '@mdi/js';
import { limits } from '@toeboard/domain';
import { useRef, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../ui/button';
import { Field } from '../../ui/field';
import { Input, Textarea } from '../../ui/inputs';
import { ConditionEditor, firstRuleOn } from './condition-editor';
import { draftOf } from './editor';
import type { QuestionProps } from './question-props';

const extras = ['section', 'guidance', 'rule'] as const;
type Extra = (typeof extras)[number];

/** What most questions do without. Each stays a button until it is wanted. */
export function Extras(props: QuestionProps) {
  const { t } = useTranslation();
  const { editor, question, index } = props;
  const frame = useRef<HTMLDivElement>(null);
  const typed = (extra: 'section' | 'guidance') => ({
    value: question[extra] ?? '',
    onChange: ({ target }: { target: { value: string } }) =>
      editor.edit(question.key, { [extra]: target.value }),
  });

  // The button that was pressed goes, so the focus is handed to what takes its place.
  function turn(extra: Extra, on: boolean) {
    const previous = draftOf(editor.store.getState().outline).fields[index - 1];
    const start = extra === 'rule' ? previous && firstRuleOn(previous) : '';
    flushSync(() => editor.edit(question.key, { [extra]: on ? start : undefined }));
    frame.current
      ?.querySelector<HTMLElement>(`[data-extra=${extra}] :is(input, textarea, select, button)`)
      ?.focus();
  }

  const editors: Record<Extra, ReactNode> = {
    section: (
      <Field label={t('builder.extra.section.name')} hint={t('builder.extra.section.hint')}>
        {(ties) => <Input {...ties} maxLength={limits.nameCharacters} {...typed('section')} />}
      </Field>
    ),
    guidance: (
      <Field label={t('builder.extra.guidance.name')}>
        {(ties) => (
          <Textarea {...ties} rows={2} maxLength={limits.noteCharacters} {...typed('guidance')} />
        )}
      </Field>
    ),
    rule: <ConditionEditor {...props} />,
  };
  const used = extras.filter((extra) => question[extra] != null);
  const offered = extras.filter(
    (extra) => !used.includes(extra) && (extra !== 'rule' || index > 0),
  );

  return (
    <div ref={frame} className="space-y-2">
      {used.map((extra) => (
        <div
          key={extra}
          data-extra={extra}
          className="relative rounded-xl bg-muted p-3 [&_label[for]]:pr-8 [&_legend]:pr-8"
        >
          {editors[extra]}
          <IconButton
            icon={mdiClose}
            label={t(`builder.extra.${extra}.remove`)}
            className="absolute -top-1 right-0 hover:bg-transparent"
            onClick={() => turn(extra, false)}
          />
        </div>
      ))}
      <div className="-ml-1 flex flex-wrap empty:hidden">
        {offered.map((extra) => (
          <span key={extra} data-extra={extra}>
            <Button
              variant="ghost"
              icon={mdiPlus}
              className="px-2"
              onClick={() => turn(extra, true)}
            >
              {t(`builder.extra.${extra}.name`)}
            </Button>
          </span>
        ))}
      </div>
    </div>
  );
}
