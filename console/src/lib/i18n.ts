import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from '../locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance({
  lng: 'en-GB',
  fallbackLng: 'en',
  resources: { en: { translation: { ...en } } },
  interpolation: { escapeValue: false },
}).use(initReactI18next);
