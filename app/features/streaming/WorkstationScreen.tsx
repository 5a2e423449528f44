import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
        <Text>{t('purpose')}</Text>
      )}
      <Text color="textMuted">{t('instructions')}</Text>
      <PairingForm />
    </Screen>
  );
}
