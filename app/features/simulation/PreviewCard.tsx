import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { useArSupport } from '@/app/components/camera/useArSupport';
import { Card } from '@/app/components/Card';
import { Stack } from '@/app/components/Stack';
import { useAppSelector } from '@/app/store/hooks';
import { spacing } from '@/app/theme/tokens';

import { FallingBallView } from './FallingBallView';
import { FallSummary } from './FallSummary';
import { selectConditions, selectFall, selectPlaybackRate } from './simulationSlice';
import { useFallClock } from './useFallClock';
import { VelocityChart } from './VelocityChart';

const TUBE_HEIGHT = 172;
const CHART_HEIGHT = 150;

export function PreviewCard(): ReactElement {
  const { t } = useTranslation('simulation');
  const { params } = useAppSelector(selectConditions);
  const fall = useAppSelector(selectFall);
  const lacksAr = useArSupport() === false;
  const { elapsedMs, restart } = useFallClock(fall, useAppSelector(selectPlaybackRate));

  return (
    <Card style={styles.card}>
      <FallSummary />
      <Stack direction="row" align="flex-start">
        <FallingBallView params={params} fall={fall} elapsedMs={elapsedMs} height={TUBE_HEIGHT} />
        <Stack flex>
          <VelocityChart elapsedMs={elapsedMs} height={CHART_HEIGHT} />
        </Stack>
      </Stack>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('dropAgain')}
          disabled={!fall}
          style={styles.action}
          onPress={restart}
        />
        <Button
          isCompact
          variant="secondary"
          icon="cube-outline"
          label={t(lacksAr ? 'ar.showOrbit' : 'viewInAr')}
          style={styles.action}
          onPress={() => router.push('/simulation/ar')}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  action: { paddingHorizontal: spacing.xs },
});
