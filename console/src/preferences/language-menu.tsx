import { mdiChevronDown, mdiWeb } from '@mdi/js';
import { languageNames } from '@toeboard/domain';
import { DropdownMenu } from 'radix-ui';
import { useTranslation } from 'react-i18next';
import { spokenLanguage } from '../lib/i18n';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { MenuFrame, menuItemStyle, menuTick } from '../ui/menu';
import { Detail } from '../ui/table';
import { toastFailure } from '../ui/toast';
import { languageOptions } from './language-options';
import { chooseLanguage } from './preferences';

/** For the pages before sign-in. */
export function LanguageMenu() {
  const { t } = useTranslation();
  const spoken = spokenLanguage();
  return (
    <MenuFrame
      align="center"
      trigger={
        <Button variant="ghost" icon={mdiWeb} className="self-center font-medium">
          <span className="sr-only">{t('preferences.language.title')}:</span>{' '}
          {languageNames[spoken]}
          <Icon icon={mdiChevronDown} />
        </Button>
      }
    >
      <DropdownMenu.RadioGroup value={spoken}>
        {languageOptions.map(({ value, label, hint, lang }) => (
          <DropdownMenu.RadioItem
            key={value}
            value={value}
            lang={lang}
            className={menuItemStyle}
            onSelect={() => void chooseLanguage(value).catch(toastFailure)}
          >
            {menuTick}
            <span>
              {label}
              <Detail>{hint}</Detail>
            </span>
          </DropdownMenu.RadioItem>
        ))}
      </DropdownMenu.RadioGroup>
    </MenuFrame>
  );
}
