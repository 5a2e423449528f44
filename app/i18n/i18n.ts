import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/types/preferences';

import { en } from './en/resources';
import { zh } from './zh/resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function getSupportedLanguage({ languageCode }: Locale): Language {
  return languageCode === 'zh' ? 'zh' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, zh },
  lng: getSupportedLanguage(getLocales()[0]),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text; HTML documents escape their own values.
  interpolation: { escapeValue: false },
});
