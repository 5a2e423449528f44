import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useLayoutEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { z } from 'zod';

import { ListGroup } from '@/app/components/ListGroup';
import { SelectRow } from '@/app/components/SelectRow';
import { Sheet } from '@/app/components/Sheet';
import { UiProviders } from '@/app/components/UiProviders';
import { LANGUAGES } from '@/app/i18n/languages';
import { useLanguage } from '@/app/i18n/useLanguage';
import { DEFAULT_UNITS, LENGTH_UNITS, VISCOSITY_UNITS } from '@/utils/units/scales';

import { readRecord, writeRecord } from '../session/browserStorage';
import { usePageStyle } from './usePageStyle';

const STORAGE_KEY = 'display';

const preferencesSchema = z.object({
  language: z.enum(LANGUAGES),
  viscosityUnit: z.enum(VISCOSITY_UNITS),
  lengthUnit: z.enum(LENGTH_UNITS),
});

type Preferences = z.infer<typeof preferencesSchema>;

const PreferencesContext = createContext<[Preferences, (changes: Partial<Preferences>) => void] | null>(null);

function loadPreferences(): Preferences {
  return readRecord(STORAGE_KEY, preferencesSchema) ?? { language: 'system', ...DEFAULT_UNITS };
}

/** The language and units belong to the browser, not to an account, so the sign-in page has them too. */
export function DisplayProviders({ children }: PropsWithChildren): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preferences, setPreferences] = useState(loadPreferences);
  usePageStyle(scheme);
  const language = useLanguage(preferences.language);

  useLayoutEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  function changePreferences(changes: Partial<Preferences>): void {
    const changed = { ...preferences, ...changes };
    setPreferences(changed);
    writeRecord(STORAGE_KEY, changed);
  }

  return (
    <PreferencesContext value={[preferences, changePreferences]}>
      <UiProviders scheme={scheme} units={preferences}>
        {children}
      </UiProviders>
    </PreferencesContext>
  );
}

export function DisplaySheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'display' });
  const context = use(PreferencesContext);
  if (!context) throw new Error('DisplaySheet must be rendered inside DisplayProviders');
  const [preferences, changePreferences] = context;

  return (
    <Sheet isVisible title={t('title')} onClose={onClose}>
      <ListGroup>
        <SelectRow
          icon="water-outline"
          label={t('viscosityUnit')}
          options={VISCOSITY_UNITS.map((value) => ({ value, label: value }))}
          value={preferences.viscosityUnit}
          onChange={(viscosityUnit) => changePreferences({ viscosityUnit })}
        />
        <SelectRow
          icon="resize-outline"
          label={t('lengthUnit')}
          options={LENGTH_UNITS.map((value) => ({ value, label: value }))}
          value={preferences.lengthUnit}
          onChange={(lengthUnit) => changePreferences({ lengthUnit })}
        />
        <SelectRow
          icon="language-outline"
          label={t('language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
          value={preferences.language}
          onChange={(language) => changePreferences({ language })}
        />
      </ListGroup>
    </Sheet>
  );
}
