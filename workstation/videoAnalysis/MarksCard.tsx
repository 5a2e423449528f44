import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/app/components/Card';
import { Chip } from '@/app/components/Chip';
import { NumberField } from '@/app/components/NumberField';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius } from '@/app/theme/tokens';
import type { Pixel, Size } from '@/types/geometry';

import { MARK_NAMES, type Marks } from './useMarks';

const LOUPE_SIZE = 160;
/** The loupe spans this fraction of the image's height. */
const LOUPE_FIELD_OF_VIEW = 0.05;

interface FrameProps {
  uri: string | null;
  imageSize: Size;
}

function Loupe({ uri, imageSize, centre }: FrameProps & { centre: Pixel }): ReactElement {
  const { t } = useTranslation('videoAnalysis');
  const { colors } = useTheme();
  const scale = LOUPE_SIZE / (LOUPE_FIELD_OF_VIEW * imageSize.height);
  const half = LOUPE_SIZE / 2;
  const crosshairPath = `M${-half} 0H-5M5 0H${half}M0 ${-half}V-5M0 5V${half}`;
  return (
    <svg
      role="img"
      aria-label={t('marks.loupe')}
      viewBox={`${-half} ${-half} ${LOUPE_SIZE} ${LOUPE_SIZE}`}
      style={{ width: LOUPE_SIZE, flexShrink: 0, borderRadius: radius.md, background: colors.surfaceVariant }}
    >
      {uri && (
        <image
          href={uri}
          {...imageSize}
          transform={`scale(${scale}) translate(${-centre.x - 0.5} ${-centre.y - 0.5})`}
        />
      )}
      <path d={crosshairPath} stroke={colors.cameraPanel} strokeWidth={3} />
      <path d={crosshairPath} stroke={colors.onCamera} />
    </svg>
  );
}

/** Selects a mark, magnifies it, and takes its position as numbers. */
export function MarksCard({ marks, ...frame }: FrameProps & { marks: Marks }): ReactElement {
  const { t } = useTranslation('videoAnalysis', { keyPrefix: 'marks' });
  const { selectedName, placedNames } = marks;
  const pixel = marks.pixels[selectedName];
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t('title')}
      </Text>
      <Stack direction="row" gap="sm" wrap>
        {MARK_NAMES.map((name, index) => (
          <Chip
            key={name}
            label={`${index + 1} ${t(`names.${name}`)}`}
            icon={placedNames.includes(name) ? 'checkmark' : undefined}
            isSelected={name === selectedName}
            onPress={() => marks.selectMark(name)}
          />
        ))}
      </Stack>
      <Stack direction="row" gap="lg">
        <Loupe {...frame} centre={pixel} />
        <Stack flex gap="sm">
          {(['x', 'y'] as const).map((axis) => (
            <NumberField
              key={axis}
              label={t(axis)}
              unit="px"
              value={pixel[axis]}
              onChange={(value) => marks.moveMark(selectedName, { ...pixel, [axis]: value ?? 0 })}
            />
          ))}
        </Stack>
      </Stack>
      <Text variant="caption" aria-live="polite">
        {t(`hints.${selectedName}`)}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('help')}
      </Text>
    </Card>
  );
}
