import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Icon } from '@/app/components/Icon';
import { Text } from '@/app/components/Text';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';
import { isLoopbackUrl } from '@/utils/formats/privateNetwork';

const QR_SIZE = 208;

/** A loopback `address` gets no code, because no phone that scanned it could connect. */
export function PairingCode({ address }: { address: string }): ReactElement {
  const { t } = useTranslation('workstation', { keyPrefix: 'pairing' });
  const { colors } = useTheme();

  if (isLoopbackUrl(address)) {
    return (
      <View style={[styles.code, styles.placeholder, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name="qr-code-outline" size={40} color="textMuted" />
        <Text variant="caption" color="textMuted" align="center">
          {t('networkAddress.required')}
        </Text>
      </View>
    );
  }
  return (
    <View role="img" aria-label={t('qrCode')} style={styles.code}>
      <QRCode value={address} size={QR_SIZE} quietZone={spacing.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  code: { width: QR_SIZE, height: QR_SIZE, alignSelf: 'center', borderRadius: radius.md, overflow: 'hidden' },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
});
