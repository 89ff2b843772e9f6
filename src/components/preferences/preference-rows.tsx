import { languageNames } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { themeSchema } from '~/lib/preferences';
import { RowGroup, Section } from '../ui/card';
import { RadioGroup } from '../ui/choice';
import { ListRow } from '../ui/list-row';
import { Sheet } from '../ui/sheet';
import { LanguageSheet } from './language';
import { TextSizeSheet } from './text-size-sheet';
import { usePreferences } from './use-preferences';

function ThemeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { theme, change } = usePreferences();
  const title = t('preferences.theme.title');
  return (
    <Sheet open title={title} onClose={onClose}>
      <RadioGroup
        label={title}
        options={themeSchema.options.map((value) => ({
          value,
          label: t(`preferences.theme.${value}`),
        }))}
        value={theme}
        onChange={(chosen) => {
          change({ theme: chosen });
          onClose();
        }}
      />
    </Sheet>
  );
}

export function PreferenceRows() {
  const { t } = useTranslation();
  const { language, textPercent: percent, theme } = usePreferences();
  const [open, setOpen] = useState<'language' | 'textSize' | 'theme'>();
  const close = () => setOpen(undefined);
  const opening = (name: NonNullable<typeof open>) => ({
    title: t(`preferences.${name}.title`),
    onPress: () => setOpen(name),
  });

  return (
    <Section title={t('preferences.title')}>
      <RowGroup>
        <ListRow icon="translate" detail={languageNames[language]} {...opening('language')} />
        <ListRow
          icon="format-size"
          detail={t('preferences.textSize.percent', { percent })}
          {...opening('textSize')}
        />
        <ListRow
          icon="theme-light-dark"
          detail={t(`preferences.theme.${theme}`)}
          {...opening('theme')}
        />
      </RowGroup>
      {open === 'language' && <LanguageSheet onClose={close} />}
      {open === 'textSize' && <TextSizeSheet onClose={close} />}
      {open === 'theme' && <ThemeSheet onClose={close} />}
    </Section>
  );
}
