import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/app/components/Button';
import { CameraPanel } from '@/app/components/camera/CameraPanel';
import { CameraTopBar } from '@/app/components/camera/CameraTopBar';
import { TrackingAdvice } from '@/app/components/camera/TrackingAdvice';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useAnnouncement } from '@/app/components/useAnnouncement';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, typography } from '@/app/theme/tokens';

/** What every step receives from the flow that it is part of. */
export interface StepProps {
  progress: { index: number; count: number };
  onBack(): void;
  /** Shown on the left of the image. */
  leading?: ReactNode;
}

interface StepLayoutProps extends StepProps, PropsWithChildren {
  title: string;
  /** Beside the title. */
  accessory?: ReactNode;
  hint: string;
  /** Replaces the hint. */
  problem?: string | null;
  action: ButtonProps;
}

/** `children` go on the right of the image. */
export function StepLayout(props: StepLayoutProps): ReactElement {
  const { progress, onBack, title, accessory, hint, problem, action, leading, children } = props;
  const { t } = useTranslation();
  useAnnouncement(`${title}\n${problem ?? hint}`);

  return (
    <>
      <CameraTopBar
        leading={
          <>
            <TrackingAdvice />
            {leading}
          </>
        }
      >
        {children}
      </CameraTopBar>
      <CameraPanel>
        <StepProgress {...progress} />
        <Stack gap="xs">
          <Stack direction="row" justify="space-between">
            <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            {accessory}
          </Stack>
          <Text
            variant="caption"
            color={problem ? 'warning' : 'textMuted'}
            maxFontSizeMultiplier={1.4}
            style={styles.hint}
          >
            {problem ?? hint}
          </Text>
        </Stack>
        <Stack direction="row" align="stretch">
          <Button variant="secondary" label={t('actions.back')} onPress={onBack} style={styles.back} />
          <Button {...action} style={styles.action} />
        </Stack>
      </CameraPanel>
    </>
  );
}

function StepProgress({ index, count }: StepProps['progress']): ReactElement {
  const { t } = useTranslation('calibration');
  const { colors } = useTheme();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('progress', { step: index + 1, total: count })}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={index + 1}
      direction="row"
      gap="xs"
    >
      {Array.from({ length: count }, (_, segmentIndex) => (
        <View
          key={segmentIndex}
          style={[
            styles.segment,
            { backgroundColor: segmentIndex <= index ? colors.primary : colors.border },
          ]}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 4, borderRadius: radius.pill },
  // Two lines in every step, so that the image above keeps its size.
  hint: { minHeight: 2 * typography.caption.lineHeight },
  back: { minWidth: '28%' },
  action: { flex: 1 },
});
