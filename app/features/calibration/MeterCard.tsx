import type { PropsWithChildren, ReactElement } from 'react';

import { CAMERA_FONT_SCALE, CameraCard, useCameraFontScale } from '@/app/components/camera/CameraPill';
import { ProgressBar } from '@/app/components/ProgressBar';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import type { Tone } from '@/app/theme/tones';

const WIDTH = 124;

interface MeterCardProps extends PropsWithChildren {
  label: string;
  valueText?: string;
  fraction: number;
  tone?: Tone;
}

/** A labelled bar over the camera image. `children` go under the bar. */
export function MeterCard({ label, valueText, fraction, tone, children }: MeterCardProps): ReactElement {
  return (
    <CameraCard style={{ width: WIDTH * useCameraFontScale(), paddingTop: 10 }}>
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
      {children}
    </CameraCard>
  );
}
