import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { useConfirm } from '@/app/components/ConfirmProvider';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { TextField } from '@/app/components/TextField';
import { showToast } from '@/app/components/toast';
import { toApiError } from '@/app/services/api/errors';
import { useErrorToast } from '@/app/services/api/useErrorMessage';
import { radius, spacing } from '@/app/theme/tokens';
import { formatPairingAddress } from '@/utils/formats/pairingAddress';

import { NETWORK_SERVER_URL } from '../session/session';
import { QueryFallback } from '../shell/QueryFallback';
import { useWorkstationDispatch, useWorkstationSelector } from '../store/hooks';
import { type Settings, settingsChanged } from '../store/settingsSlice';
import { parseNetworkAddress } from './networkAddress';
import { pairingApi, renewPairing, takeOverOldestPairing } from './pairingRequests';

const QR_SIZE = 208;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** A page opened on the server's own PC cannot know the address under which phones reach it. */
function NetworkAddressField(): ReactElement {
  const { t } = useTranslation('workstation');
  const dispatch = useWorkstationDispatch();
  const networkServerUrl = useWorkstationSelector((state) => state.settings.networkServerUrl);
  const [text, setText] = useState(networkServerUrl ?? '');

  function changeText(newText: string): void {
    setText(newText);
    dispatch(settingsChanged({ networkServerUrl: parseNetworkAddress(newText, NETWORK_SERVER_URL) }));
  }

  return (
    <TextField
      label={t('pairing.networkAddress')}
      hint={t('pairing.networkAddressHint')}
      error={text.trim() && !networkServerUrl ? t('pairing.networkAddressError') : undefined}
      placeholder="192.168.1.20"
      autoCapitalize="none"
      value={text}
      onChangeText={changeText}
    />
  );
}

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
      <View role="img" aria-label={t('pairing.qrCode')} style={styles.qrCode}>
        <QRCode value={address} size={QR_SIZE} quietZone={spacing.lg} />
      </View>
      <Text testID="pairing-address" variant="captionStrong" align="center" selectable>
        {address}
      </Text>
      <Text role="status" variant="caption" color={phoneCount > 0 ? 'success' : 'textMuted'} align="center">
        {phoneCount > 0 ? t('pairing.phoneCount', { count: phoneCount }) : t('pairing.noPhone')}
      </Text>
      {LOOPBACK_HOSTNAMES.includes(new URL(NETWORK_SERVER_URL).hostname) && <NetworkAddressField />}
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

  if (pairing) return <PairingAddress {...pairing} />;
  if (creation.error && toApiError(creation.error).code === 'too_many_workstations') {
    const takeOver = (): void => void dispatch(takeOverOldestPairing()).catch(showErrorToast);
    return (
      <Banner
        tone="warning"
        title={t('pairing.tooManyTitle')}
        message={t('pairing.tooManyMessage')}
        action={{ label: t('pairing.takeOver'), onPress: takeOver }}
      />
    );
  }
  return <QueryFallback query={creation} />;
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: 'center', borderRadius: radius.md, overflow: 'hidden' },
});
