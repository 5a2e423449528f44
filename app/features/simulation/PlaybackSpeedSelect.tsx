import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/app/components/SelectRow';
import { useFormat } from '@/app/i18n/useFormat';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';

import { type PlaybackSpeed, playbackSpeedChanged, selectPlaybackSpeed } from './simulationSlice';

const SPEEDS: PlaybackSpeed[] = [0.01, 0.1, 0.25, 1, 4, 10, 100, 1000, 'fit'];

export function PlaybackSpeedSelect(): ReactElement {
  const { t } = useTranslation('simulation');
  const format = useFormat();
  const dispatch = useAppDispatch();
  const selectedSpeed = useAppSelector(selectPlaybackSpeed);

  function getLabel(speed: PlaybackSpeed): string {
    if (speed === 'fit') return t('playback.fit');
    if (speed === 1) return t('playback.realTime');
    return t(speed < 1 ? 'playback.slow' : 'playback.fast', { rate: format.trimmed(speed) });
  }

  return (
    <SelectRow
      isFlush
      label={t('playback.label')}
      options={SPEEDS.map((speed) => ({ value: String(speed), label: getLabel(speed) }))}
      value={String(selectedSpeed)}
      onChange={(value) => dispatch(playbackSpeedChanged(value === 'fit' ? value : Number(value)))}
    />
  );
}
