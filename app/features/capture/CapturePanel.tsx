import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/app/components/Button';
import { CameraPanel } from '@/app/components/camera/CameraPanel';
import { CAMERA_FONT_SCALE } from '@/app/components/camera/CameraPill';
import { Icon } from '@/app/components/Icon';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useAnnouncement } from '@/app/components/useAnnouncement';
import { useFormat } from '@/app/i18n/useFormat';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '@/app/theme/tokens';
import type { Conditions } from '@/types/parameters';

import { ShutterButton, type ShutterButtonProps } from './ShutterButton';

/** Why a drop cannot go ahead, and the way out. */
export interface CaptureProblem {
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

interface CapturePanelProps {
  conditions: Conditions;
  hint: string;
  /** Replaces the hint. */
  problem: CaptureProblem | null;
  /** Null for a phone that may not record. */
  shutter: ShutterButtonProps | null;
  /** Omitted while the conditions cannot change. */
  onEditConditions?(): void;
  trailing: ReactNode;
}

export function CapturePanel(props: CapturePanelProps): ReactElement {
  const { conditions, hint, problem, shutter, onEditConditions, trailing } = props;
  const { t } = useTranslation('capture');
  const format = useFormat();
  const { tempC, ballDiameterMm } = conditions.params;
  const name = format.liquidName(conditions);
  const details = `${format.temperature(tempC)} · ${format.trimmed(ballDiameterMm, 2)} mm`;

  return (
    <CameraPanel>
      {problem ? (
        <ProblemNotice {...problem} />
      ) : (
        <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
          {hint}
        </Text>
      )}
      <Stack direction="row" gap="sm">
        <Pressable
          role="button"
          aria-label={t('editConditions', { conditions: `${name}, ${details}` })}
          disabled={!onEditConditions}
          onPress={onEditConditions}
          style={({ pressed }) => [styles.side, pressed && styles.pressed]}
        >
          <Text
            variant="bodyStrong"
            color={onEditConditions ? 'primary' : 'text'}
            numberOfLines={2}
            maxFontSizeMultiplier={CAMERA_FONT_SCALE}
          >
            {name}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
            {details}
          </Text>
        </Pressable>
        {shutter && <ShutterButton {...shutter} />}
        <View style={styles.side}>{trailing}</View>
      </Stack>
    </CameraPanel>
  );
}

function ProblemNotice({ title, message, action }: CaptureProblem): ReactElement {
  useAnnouncement(`${title}\n${message}`);
  return (
    <Stack role="alert" gap="sm">
      <Stack direction="row" gap="sm" align="flex-start">
        <Icon name="alert-circle" color="warning" />
        <Stack gap="none" flex>
          <Text variant="bodyStrong" color="warning" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
            {message}
          </Text>
        </Stack>
      </Stack>
      {action && <Button variant="secondary" isCompact {...action} />}
    </Stack>
  );
}

interface PanelLinkProps {
  label: string;
  caption: string;
  onPress(): void;
}

export function PanelLink({ label, caption, onPress }: PanelLinkProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Text variant="bodyStrong" color="primary" align="right" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
        {label}
      </Text>
      <Text variant="caption" color="textMuted" align="right" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
        {caption}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
