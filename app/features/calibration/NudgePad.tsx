import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/app/components/IconButton';
import { Stack } from '@/app/components/Stack';
import type { Pixel } from '@/types/geometry';

const DIRECTIONS = [
  { name: 'up', icon: 'chevron-up', offset: { x: 0, y: -1 } },
  { name: 'down', icon: 'chevron-down', offset: { x: 0, y: 1 } },
  { name: 'left', icon: 'chevron-back', offset: { x: -1, y: 0 } },
  { name: 'right', icon: 'chevron-forward', offset: { x: 1, y: 0 } },
] as const;

/** Moves a handle by one image pixel at a time. */
export function NudgePad({ onNudge }: { onNudge(offset: Pixel): void }): ReactElement {
  const { t } = useTranslation('calibration');
  return (
    <Stack direction="row" gap="sm" justify="center" wrap style={styles.pad}>
      {DIRECTIONS.map(({ name, icon, offset }) => (
        <IconButton
          key={name}
          variant="camera"
          icon={icon}
          label={t(`scale.nudge.${name}`)}
          onPress={() => onNudge(offset)}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ pad: { width: 104 } });
