import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/app/components/Chip';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';
import { useIsLargeText } from '@/app/theme/useIsLargeText';

import {
  pinChanged,
  selectConditions,
  selectFall,
  selectPinnedConditions,
  selectPinnedFall,
} from './simulationSlice';

/** Pins the current curve for comparison; its caption is the chart's legend. */
export function PinControl(): ReactElement {
  const { t } = useTranslation('simulation');
  const format = useFormat();
  const dispatch = useAppDispatch();
  const conditions = useAppSelector(selectConditions);
  const fall = useAppSelector(selectFall);
  const pinnedConditions = useAppSelector(selectPinnedConditions);
  const pinnedFall = useAppSelector(selectPinnedFall);
  const isLargeText = useIsLargeText();
  const isPinned = pinnedConditions !== null && pinnedFall !== null;

  return (
    <Stack direction={isLargeText ? 'column' : 'row'} gap="sm" align={isLargeText ? 'flex-start' : 'center'}>
      <Text
        variant="caption"
        color={isPinned ? 'reference' : 'textMuted'}
        style={!isLargeText && styles.caption}
      >
        {isPinned
          ? t('pin.legend', {
              title: format.runTitle(pinnedConditions),
              ball: format.ball(pinnedConditions.params),
              speed: format.speed(pinnedFall.vTerminal),
            })
          : t('pin.hint')}
      </Text>
      <Chip
        icon={isPinned ? 'close' : 'pin'}
        label={t(isPinned ? 'pin.remove' : 'pin.add')}
        disabled={!isPinned && !fall}
        onPress={() => dispatch(pinChanged(isPinned ? null : conditions))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });
