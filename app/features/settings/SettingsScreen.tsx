import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { Screen } from '@/app/components/Screen';
import { SectionHeader } from '@/app/components/SectionHeader';
import { SelectRow } from '@/app/components/SelectRow';
import { selectAccount } from '@/app/features/account/accountSlice';
import { SessionExpiredBanner } from '@/app/features/account/SessionExpiredBanner';
import { PendingUploadsButton } from '@/app/features/sync/PendingUploadsButton';
import { LANGUAGES } from '@/app/i18n/languages';
import { useAppSelector } from '@/app/store/hooks';
import { useAction } from '@/app/store/useAction';
import { LENGTH_UNITS, VISCOSITY_UNITS } from '@/utils/units/scales';

import { AccountActions } from './AccountActions';
import { AccountSection } from './AccountSection';
import { selectSettings, THEMES } from './settingsSlice';
import { StorageSection } from './StorageSection';
import { updateSettings } from './updateSettings';

/** The address without its pairing token. */
function getHost(address: string): string {
  return address.replace(/^\w+:\/\//, '').split(/[/?#]/)[0];
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { runThunk } = useAction();
  const settings = useAppSelector(selectSettings);
  const account = useAppSelector(selectAccount);

  return (
    <Screen isTab title={t('common:tabs.settings')} headerActions={<PendingUploadsButton />}>
      <SessionExpiredBanner />
      <AccountSection />

      <SectionHeader title={t('lab.title')} />
      <ListGroup>
        <ListRow icon="book-outline" title={t('lab.guide')} onPress={() => router.push('/guide')} />
        <ListRow
          icon="desktop-outline"
          title={t('lab.workstation')}
          subtitle={settings.workstationAddress ? getHost(settings.workstationAddress) : t('lab.notPaired')}
          onPress={() => router.push('/settings/workstation')}
        />
        <ListRow
          icon="school-outline"
          title={t('lab.manage')}
          subtitle={account ? undefined : t('lab.needsAccount')}
          disabled={!account}
          onPress={() => router.push('/manage')}
        />
      </ListGroup>

      <SectionHeader title={t('display.title')} />
      <ListGroup>
        <SelectRow
          icon="water-outline"
          label={t('display.viscosityUnit')}
          options={VISCOSITY_UNITS.map((value) => ({ value, label: value }))}
          value={settings.viscosityUnit}
          onChange={(viscosityUnit) => runThunk(updateSettings({ viscosityUnit }))}
        />
        <SelectRow
          icon="resize-outline"
          label={t('display.lengthUnit')}
          options={LENGTH_UNITS.map((value) => ({ value, label: value }))}
          value={settings.lengthUnit}
          onChange={(lengthUnit) => runThunk(updateSettings({ lengthUnit }))}
        />
        <SelectRow
          icon="language-outline"
          label={t('display.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`display.languages.${value}`) }))}
          value={settings.language}
          onChange={(language) => runThunk(updateSettings({ language }))}
        />
        <SelectRow
          icon="contrast-outline"
          label={t('display.theme')}
          options={THEMES.map((value) => ({ value, label: t(`display.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => runThunk(updateSettings({ theme }))}
        />
      </ListGroup>

      <StorageSection />
      {account && <AccountActions account={account} />}
    </Screen>
  );
}
