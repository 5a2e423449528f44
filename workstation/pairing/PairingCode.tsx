import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Icon } from '@/app/components/Icon';
import { Skeleton } from '@/app/components/Skeleton';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useTheme } from '@/app/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/app/theme/tokens';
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

export function PairingSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('states.loading')} align="center" gap="lg">
      <Skeleton height={40} />
      <Skeleton height={QR_SIZE} width={QR_SIZE} />
      <Skeleton height={18} width="80%" />
      <Skeleton height={MIN_TOUCH_SIZE} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  code: { width: QR_SIZE, height: QR_SIZE, alignSelf: 'center', borderRadius: radius.md, overflow: 'hidden' },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
});
