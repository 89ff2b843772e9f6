import { mdiClose, mdiPlus } from '@mdi/js';
import { limits } from '@toeboard/domain';
import { useState, type ClipboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../ui/button';
import { FieldError } from '../../ui/field';
import { Input, onEnter, Tick } from '../../ui/inputs';
import { newOption, type QuestionOption } from './questions';

interface OptionsEditorProps {
  options: QuestionOption[];
  error?: string;
  onChange: (options: QuestionOption[]) => void;
}

export function OptionsEditor({ options, error, onChange }: OptionsEditorProps) {
  const { t } = useTranslation();
  const [newest, setNewest] = useState<string>();
  const [refused, setRefused] = useState(false);

  function insert(index: number, replaced: number, texts: string[]) {
    const fits =
      options.length - replaced + texts.length <= limits.templateFields &&
      texts.every(({ length }) => length <= limits.nameCharacters);
    setRefused(!fits);
    if (!fits) return;
    const added = texts.map((text) => newOption(text));
    setNewest(added.at(-1)?.id);
    onChange(options.toSpliced(index, replaced, ...added));
  }

  function pasteList(event: ClipboardEvent, index: number) {
    const lines = event.clipboardData
      .getData('text')
      .split('\n')
      .map((line) => line.trim())
      .filter(Boolean);
    if (lines.length < 2) return;
    event.preventDefault();
    if (options[index]?.text) insert(index + 1, 0, lines);
    else insert(index, 1, lines);
  }

  return (
    <fieldset className="min-w-0 space-y-1.5">
      <legend className="font-semibold">{t('builder.options.title')}</legend>
      {options.map((option, index) => {
        const number = index + 1;
        const edit = (changes: Partial<QuestionOption>) =>
          onChange(options.with(index, { ...option, ...changes }));
        return (
          <div
            key={option.id}
            role="group"
            aria-label={t('builder.options.option', { number })}
            className=" flex flex-wrap items-center gap-x-3 sm:flex-nowrap"
          >
            <Input
              aria-label={t('builder.options.option', { number })}
              aria-invalid={Boolean(error)}
              autoFocus={option.id === newest}
              maxLength={limits.nameCharacters}
              value={option.text}
              onChange={({ target }) => edit({ text: target.value })}
              onKeyDown={onEnter(() => insert(number, 0, ['']))}
              onPaste={(event) => pasteList(event, index)}
            />
            <Tick
              label={t('builder.options.fails')}
              className="shrink-0 gap-2"
              checked={option.fails}
              onChange={({ target }) => edit({ fails: target.checked })}
            />
            <IconButton
              icon={mdiClose}
              label={t('builder.options.remove', { number })}
              onClick={() => onChange(options.toSpliced(index, 1))}
            />
          </div>
        );
      })}
      <FieldError
        message={
          refused
            ? t('builder.options.tooMuch', {
                most: limits.templateFields,
                longest: limits.nameCharacters,
              })
            : error
        }
      />
      <div className="flex flex-wrap items-center gap-x-3">
        <Button
          variant="ghost"
          icon={mdiPlus}
          className="-ml-1 px-2"
          onClick={() => insert(options.length, 0, [''])}
        >
          {t('builder.options.add')}
        </Button>
        <p className="text-detail text-muted-foreground">{t('builder.options.hint')}</p>
      </div>
    </fieldset>
  );
}
