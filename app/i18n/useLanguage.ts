import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import type { Language, LanguagePreference } from '@/types/preferences';

import { getSupportedLanguage, i18n } from './i18n';

/** Applies the preferred language. Android changes the system's language without restarting the app. */
export function useLanguage(preference: LanguagePreference): Language {
  const [systemLocale] = useLocales();
  const language = preference === 'system' ? getSupportedLanguage(systemLocale) : preference;
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
  return language;
}
