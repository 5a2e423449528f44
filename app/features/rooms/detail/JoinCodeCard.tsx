import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { Card } from '@/app/components/Card';
import { IconButton } from '@/app/components/IconButton';
import { Sheet } from '@/app/components/Sheet';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useTheme } from '@/app/theme/ThemeProvider';
import { PRESSED_OPACITY, radius, spacing } from '@/app/theme/tokens';
import { useIsLargeText } from '@/app/theme/useIsLargeText';
import type { RoomDetail } from '@/types/room';

import { useInvitation } from '../useInvitation';

const MAX_INLINE_SIZE = 112;
/** What the join code, its buttons and the margins take of the window's width. */
const CODE_COLUMN_WIDTH = 250;
const MAX_ENLARGED_SIZE = 320;

/** Dark on white in both themes, because not every scanner reads an inverted code. */
function JoinQrCode({ link, size }: { link: string; size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.qrCode, { padding: size / 14, backgroundColor: colors.onCamera }]}>
      <QRCode value={link} size={size} color={colors.onLiquid} backgroundColor={colors.onCamera} />
    </View>
  );
}

function JoinCode({ code }: { code: string }): ReactElement {
  return (
    <Text
      testID="join-code"
      variant="largeTitle"
      selectable
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1}
      style={styles.code}
    >
      {code}
    </Text>
  );
}

export function JoinCodeCard({ room }: { room: RoomDetail }): ReactElement {
  const { t } = useTranslation('rooms');
  const { getLink, copyText, shareLink, printCards } = useInvitation();
  const { width, height } = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const isLargeText = useIsLargeText();
  const link = getLink(room);
  return (
    <Card style={[styles.card, isLargeText && styles.stackedCard]}>
      <Pressable
        role="button"
        aria-label={t('invite.enlarge')}
        onPress={() => setIsEnlarged(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <JoinQrCode link={link} size={Math.min(MAX_INLINE_SIZE, width - CODE_COLUMN_WIDTH)} />
      </Pressable>
      <Stack
        flex={!isLargeText}
        align={isLargeText ? 'center' : undefined}
        gap="none"
        style={!isLargeText && styles.codeColumn}
      >
        <Text variant="caption" color="textMuted">
          {t('invite.code')}
        </Text>
        <JoinCode code={room.joinCode} />
        <Stack direction="row" gap={isLargeText ? 'lg' : 'none'} justify="space-between">
          <Button
            variant="ghost"
            isCompact
            icon="copy-outline"
            label={t('invite.copyCode')}
            onPress={() => copyText(room.joinCode)}
            style={styles.copyButton}
          />
          <IconButton icon="share-outline" label={t('invite.share')} onPress={() => shareLink(room)} />
        </Stack>
      </Stack>
      <Sheet
        isVisible={isEnlarged}
        title={room.name}
        onClose={() => setIsEnlarged(false)}
        footer={
          <ButtonRow>
            <Button
              variant="secondary"
              icon="link-outline"
              label={t('invite.copyLink')}
              onPress={() => {
                setIsEnlarged(false);
                copyText(link);
              }}
            />
            <Button
              variant="secondary"
              icon="print-outline"
              label={t('invite.print')}
              onPress={() => printCards(room.task, [room])}
            />
          </ButtonRow>
        }
      >
        <Stack align="center" gap="sm">
          <JoinQrCode link={link} size={Math.min(MAX_ENLARGED_SIZE, width * 0.7, height * 0.4)} />
          <JoinCode code={room.joinCode} />
          <Text variant="caption" color="textMuted" align="center">
            {t('invite.instruction')}
          </Text>
        </Stack>
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  stackedCard: { flexDirection: 'column' },
  qrCode: { borderRadius: radius.sm },
  // Balances the padding inside the buttons' touch targets.
  codeColumn: { paddingTop: spacing.sm },
  code: { letterSpacing: 2 },
  copyButton: { flexShrink: 1, paddingHorizontal: 0 },
  pressed: { opacity: PRESSED_OPACITY },
});
