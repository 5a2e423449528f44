import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { useConfirm } from '@/app/components/ConfirmProvider';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { showToast } from '@/app/components/toast';
import { toApiError } from '@/app/services/api/errors';
import { useErrorToast } from '@/app/services/api/useErrorMessage';
import { formatPairingAddress } from '@/utils/formats/pairingAddress';
import { isLoopbackUrl } from '@/utils/formats/privateNetwork';

import { NETWORK_SERVER_URL } from '../session/session';
import { QueryFallback } from '../components/QueryFallback';
import { useWorkstationDispatch, useWorkstationSelector } from '../store/hooks';
import type { Settings } from '../store/settingsSlice';
import { NetworkAddressField } from './NetworkAddressField';
import { PairingCode, PairingSkeleton } from './PairingCode';
import { pairingApi, renewPairing, takeOverOldestPairing } from './pairingRequests';

function PairingAddress({ workstationId, pairingToken }: NonNullable<Settings['pairing']>): ReactElement {
  const { t } = useTranslation('workstation');
  const dispatch = useWorkstationDispatch();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const serverUrl = useWorkstationSelector((state) => state.settings.networkServerUrl ?? NETWORK_SERVER_URL);
  const phoneCount = useWorkstationSelector((state) => state.live.workstation?.phones.length ?? 0);
  const address = formatPairingAddress({ serverUrl, pairingToken });

  async function copyAddress(): Promise<void> {
    if (await setStringAsync(address)) showToast('success', t('pairing.copied'));
  }

  async function revokeAddress(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('pairing.revokeTitle'),
      message: t('pairing.revokeMessage'),
      confirmLabel: t('pairing.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(renewPairing(workstationId)).catch(showErrorToast);
  }

  return (
    <Stack>
      <Text color="textMuted">{t('pairing.instructions')}</Text>
      {isLoopbackUrl(NETWORK_SERVER_URL) && <NetworkAddressField />}
      <PairingCode address={address} />
      <Text testID="pairing-address" variant="captionStrong" align="center" selectable style={styles.address}>
        {address}
      </Text>
      <Text role="status" variant="caption" color={phoneCount > 0 ? 'success' : 'textMuted'} align="center">
        {phoneCount > 0 ? t('pairing.phoneCount', { count: phoneCount }) : t('pairing.noPhone')}
      </Text>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon="copy-outline"
          label={t('pairing.copy')}
          onPress={copyAddress}
        />
        <Button
          isCompact
          variant="danger"
          icon="refresh"
          label={t('pairing.revokeAddress')}
          onPress={revokeAddress}
        />
      </ButtonRow>
    </Stack>
  );
}

/** This workstation's address as text and QR code. The first time that it is shown, it creates one. */
export function PairingPanel(): ReactElement {
  const { t } = useTranslation('workstation');
  const dispatch = useWorkstationDispatch();
  const showErrorToast = useErrorToast();
  const pairing = useWorkstationSelector((state) => state.settings.pairing);
  // Signing out deletes the pairing, which must not be replaced.
  const isSigningOut = useWorkstationSelector((state) => state.view.isSigningOut);
  const creation = pairingApi.useCreatePairingQuery(undefined, { skip: pairing !== null || isSigningOut });
  const latestIssuedAt = useWorkstationSelector(({ live }) =>
    live.workstation?.id === pairing?.workstationId ? live.workstation?.tokenIssuedAt : undefined,
  );

  if (
    pairing?.tokenIssuedAt &&
    latestIssuedAt &&
    Date.parse(latestIssuedAt) > Date.parse(pairing.tokenIssuedAt)
  ) {
    const renewAddress = (): void => void dispatch(renewPairing(pairing.workstationId)).catch(showErrorToast);
    return (
      <Banner
        tone="warning"
        title={t('pairing.replacedTitle')}
        message={t('pairing.replacedMessage')}
        action={{ label: t('pairing.renew'), onPress: renewAddress }}
      />
    );
  }
  if (pairing) return <PairingAddress {...pairing} />;
  if (creation.error && toApiError(creation.error).code === 'too_many_workstations') {
    const takeOverPairing = (): void => void dispatch(takeOverOldestPairing()).catch(showErrorToast);
    return (
      <Banner
        tone="warning"
        title={t('pairing.tooManyTitle')}
        message={t('pairing.tooManyMessage')}
        action={{ label: t('pairing.takeOver'), onPress: takeOverPairing }}
      />
    );
  }
  return <QueryFallback query={creation} skeleton={<PairingSkeleton />} />;
}

const styles = StyleSheet.create({
  // Inter's contextual forms draw "6x9" in a token as "6×9".
  address: { fontVariant: ['no-contextual'] },
});
