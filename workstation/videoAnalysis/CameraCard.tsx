import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/app/components/Card';
import { FieldPair } from '@/app/components/conditions/FieldPair';
import { FormNumberField } from '@/app/components/FormFields';
import { Icon } from '@/app/components/Icon';
import { SegmentedControl } from '@/app/components/SegmentedControl';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';

import { CAMERA_RANGES, type CameraValues } from './cameraSchema';

const SPEEDS = ['realTime', 'slowedDown'] as const;

interface CameraCardProps {
  form: UseFormReturn<CameraValues>;
  /** Of playback. */
  frameRateHz: number;
}

export function CameraCard({ form: { control, setValue }, frameRateHz }: CameraCardProps): ReactElement {
  const { t } = useTranslation('videoAnalysis', { keyPrefix: 'camera' });
  const format = useFormat();
  const speed = useWatch({ control, name: 'speed' });

  const renderField = (
    name: keyof typeof CAMERA_RANGES,
    label: string,
    unit: string,
    hint: string,
  ): ReactElement => (
    <FormNumberField
      {...{ control, name, label, unit, hint }}
      translateError={() => t('outOfRange', CAMERA_RANGES[name])}
    />
  );

  return (
    <Card>
      <Stack direction="row">
        <Icon name="videocam-outline" size={22} color="primary" />
        <Text>{t('title')}</Text>
      </Stack>
      <FieldPair>
        {renderField('cameraDistanceMm', t('distance'), 'mm', t('distanceHint'))}
        {renderField('cameraHeightMm', t('height'), 'mm', t('heightHint'))}
      </FieldPair>
      <SegmentedControl
        label={t('speed')}
        options={SPEEDS.map((value) => ({ value, label: t(value) }))}
        value={speed}
        onChange={(value) => setValue('speed', value)}
      />
      {speed === 'slowedDown' &&
        renderField(
          'captureRateHz',
          t('captureRate'),
          'Hz',
          t('captureRateHint', { frameRate: format.significant(frameRateHz, 4) }),
        )}
    </Card>
  );
}
