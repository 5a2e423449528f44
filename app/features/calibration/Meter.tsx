import type { PropsWithChildren, ReactElement } from 'react';

import { CAMERA_FONT_SCALE, CameraCard, useCameraFontScale } from '@/app/components/camera/CameraPill';
import { ProgressBar } from '@/app/components/ProgressBar';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import type { Tone } from '@/app/theme/tones';

const WIDTH = 124;

interface MeterProps {
  label: string;
  valueText?: string;
  fraction: number;
  tone?: Tone;
}

export function Meter({ label, valueText, fraction, tone }: MeterProps): ReactElement {
  return (
    <Stack gap="xs">
      <Stack direction="row" justify="space-between" gap="xs" wrap>
        <Text variant="caption" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
          {label}
        </Text>
        {valueText !== undefined && (
          <Text variant="bodyStrong" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
            {valueText}
          </Text>
        )}
      </Stack>
      <ProgressBar fraction={fraction} label={label} tone={tone} />
    </Stack>
  );
}

/** Holds a `Meter` over the camera image. */
export function MeterCard({ children }: PropsWithChildren): ReactElement {
  return <CameraCard style={{ width: WIDTH * useCameraFontScale(), paddingTop: 10 }}>{children}</CameraCard>;
}
