import { languageNames, languageSchema } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { RadioGroup } from '../ui/choice';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { usePreferences } from './use-preferences';

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { language, change } = usePreferences();
  const title = t('preferences.language.title');
  const options = languageSchema.options.map((value) => ({
    value,
    label: languageNames[value],
    detail:
      value === 'en' ? undefined : t('preferences.language.machineTranslated', { lng: value }),
  }));
  return (
    <Sheet open title={title} onClose={onClose}>
      <RadioGroup
        label={title}
        options={options}
        value={language}
        onChange={(chosen) => {
          change({ language: chosen });
          onClose();
        }}
      />
      <Text variant="detail">{t('preferences.language.templates')}</Text>
    </Sheet>
  );
}

/** For the screens before sign-in. */
export function LanguageButton() {
  const { t } = useTranslation();
  const language = languageNames[usePreferences().language];
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="translate"
        label={language}
        aria-label={t('preferences.language.current', { language })}
        className="self-end rounded-full"
        onPress={() => setOpen(true)}
      />
      {open && <LanguageSheet onClose={() => setOpen(false)} />}
    </>
  );
}
