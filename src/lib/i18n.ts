// Hermes has no Intl.PluralRules, and i18next looks for it as it starts.
import 'intl-pluralrules';
import { decimalMarkOf, numberAsShown } from '@toeboard/domain';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en-GB',
  fallbackLng: 'en',
  resources: { en: { translation: en }, es: { translation: es } },
  // React shows text as text.
  interpolation: { escapeValue: false },
});

function formatNumbersFor(locale: string) {
  const rounded = new Intl.NumberFormat(locale);
  const mark = decimalMarkOf(locale);
  // i18next's own would build and keep a formatter for each different set of values.
  i18n.services.formatter?.add('number', (value: number) => rounded.format(value));
  // A reading or its limit must never be rounded.
  i18n.services.formatter?.add('exact', (value: number) => numberAsShown(value, mark));
}

formatNumbersFor(i18n.language);
i18n.on('languageChanged', formatNumbersFor);
