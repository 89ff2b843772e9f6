import { mdiFormatFontSizeDecrease, mdiFormatFontSizeIncrease } from '@mdi/js';
import type { Language } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { wordsForError } from '../api/failure';
import { useChange } from '../api/queries';
import { spokenLanguage, wordedOptions } from '../lib/i18n';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { RadioCards } from '../ui/inputs';
import { Notice } from '../ui/notice';
import { Page } from '../ui/page';
import { Detail } from '../ui/table';
import { languageOptions } from './language-options';
import { chooseAppearance, chooseLanguage, themes, usePreferences } from './preferences';

function LanguageCard() {
  const { t } = useTranslation();
  const change = useChange(async (language: Language) => {
    await chooseLanguage(language);
    await call('setLanguage', { body: { language } });
  });
  return (
    <Card title={t('preferences.language.title')} description={t('preferences.language.lead')}>
      <RadioCards
        bare
        label={t('preferences.language.title')}
        value={change.isPending ? change.variables : spokenLanguage()}
        options={languageOptions}
        onChange={change.mutate}
      />
      {change.isError && (
        <Notice
          tone="destructive"
          title={t('preferences.language.notSaved')}
          action={
            <Button onClick={() => change.mutate(change.variables)}>{t('common.tryAgain')}</Button>
          }
        >
          {wordsForError(change.error)}
        </Notice>
      )}
      <Detail>{t('preferences.language.note')}</Detail>
    </Card>
  );
}

function TextSizeCard() {
  const { t } = useTranslation();
  const saved = usePreferences().textScale;
  // Resizing the page would move the slider under the pointer, so a drag resizes only the sample.
  const [dragged, setDragged] = useState<number>();
  const textScale = dragged ?? saved;
  function drop() {
    chooseAppearance({ textScale });
    setDragged(undefined);
  }
  const percent = t('records.percent', { percent: Math.round(textScale * 100) });
  return (
    <Card
      title={t('preferences.textSize.title')}
      description={t('preferences.textSize.lead', { percent })}
    >
      <div className="flex items-center gap-3 text-muted-foreground">
        <Icon icon={mdiFormatFontSizeDecrease} />
        <input
          type="range"
          min={1}
          max={1.5}
          step={0.1}
          aria-label={t('preferences.textSize.title')}
          aria-valuetext={percent}
          className="h-control min-w-0 flex-1 cursor-pointer accent-primary"
          value={textScale}
          onPointerDown={() => setDragged(saved)}
          onPointerUp={drop}
          onPointerCancel={drop}
          onChange={({ target: { valueAsNumber } }) =>
            dragged ? setDragged(valueAsNumber) : chooseAppearance({ textScale: valueAsNumber })
          }
        />
        <Icon icon={mdiFormatFontSizeIncrease} className="size-7" />
      </div>
      <p
        className="rounded-xl bg-muted px-4 py-3 leading-normal"
        style={{ fontSize: `${textScale / saved}em` }}
      >
        {t('preferences.textSize.sample')}
      </p>
    </Card>
  );
}

function ThemeCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('preferences.theme.title')} description={t('preferences.theme.lead')}>
      <RadioCards
        bare
        label={t('preferences.theme.title')}
        value={usePreferences().theme}
        options={wordedOptions('preferences.theme', themes)}
        onChange={(theme) => chooseAppearance({ theme })}
      />
    </Card>
  );
}

export default function PreferencesPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('preferences.title')} description={t('preferences.lead')}>
      <div className="max-w-2xl space-y-5">
        <LanguageCard />
        <TextSizeCard />
        <ThemeCard />
      </div>
    </Page>
  );
}
