import { pickLocale, type Language } from '@toeboard/domain';
import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from '../locales/en';

const withSharedErrors = ({ sharedErrors, errors, ...words }: typeof en) => ({
  ...words,
  errors: { ...sharedErrors, ...errors },
});

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof withSharedErrors> };
  }
}

export const i18n = createInstance({
  lng: 'en-GB',
  fallbackLng: 'en',
  resources: {},
  interpolation: { escapeValue: false },
}).use(initReactI18next);

const catalogues: Record<Language, () => Promise<typeof en>> = {
  en: async () => en,
  es: () => import('../locales/es'),
};

/** Dates and numbers follow the browser's region. It fails if the words cannot be fetched. */
export async function speak(chosen?: Language) {
  const { language, tag } = pickLocale(navigator.languages, chosen);
  const words = withSharedErrors(await catalogues[language]());
  await i18n.addResourceBundle(language, 'translation', words).changeLanguage(tag);
  document.documentElement.lang = tag;
}

export const spokenLanguage = () => pickLocale([i18n.language]).language;

/** Options whose labels are the words under one key, such as `terms.role`. */
export const wordedOptions = <Group extends string, Value extends string>(
  group: Group & (`${Group}.${Value}` extends ParseKeys ? unknown : never),
  values: readonly Value[],
) => values.map((value) => ({ value, label: i18n.t(`${group}.${value}` as 'common.any') }));
