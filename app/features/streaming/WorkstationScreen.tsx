import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/app/components/EmptyState';
import { Screen } from '@/app/components/Screen';
import { SectionHeader } from '@/app/components/SectionHeader';
import { Text } from '@/app/components/Text';
import { formatPairingAddress } from '@/utils/formats/pairingAddress';

import { PairedWorkstation } from './PairedWorkstation';
import { PairingForm } from './PairingForm';
import { useWorkstationAddress } from './useWorkstationAddress';

export function WorkstationScreen(): ReactElement {
  const { t } = useTranslation('streaming', { keyPrefix: 'pairing' });
  const address = useWorkstationAddress();
  return (
    <Screen title={t('title')}>
      {address ? (
        <>
          <PairedWorkstation key={formatPairingAddress(address)} address={address} />
          <SectionHeader title={t('replace')} />
        </>
      ) : (
        <View>
          <EmptyState icon="desktop-outline" title={t('purposeTitle')} message={t('purpose')} />
        </View>
      )}
      <Text color="textMuted">{t('instructions')}</Text>
      <PairingForm key={address?.pairingToken} />
    </Screen>
  );
}
