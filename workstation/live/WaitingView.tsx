import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { Card } from '@/app/components/Card';
import { EmptyState } from '@/app/components/EmptyState';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { spacing } from '@/app/theme/tokens';

import { CentredColumns } from '../components/CentredColumns';
import { PairingPanel } from '../pairing/PairingPanel';
import { useWorkstationDispatch, useWorkstationSelector } from '../store/hooks';
import { sheetChanged } from '../store/viewSlice';
import { selectLiveObstacle } from './liveSlice';

/** The ways to get a twin, until a phone streams. */
export function WaitingView(): ReactElement {
  const { t } = useTranslation('workstation');
  const dispatch = useWorkstationDispatch();
  const roomName = useWorkstationSelector((state) => state.live.room?.name);
  const obstacle = useWorkstationSelector(selectLiveObstacle);

  return (
    <CentredColumns>
      <Stack gap="none" style={styles.column}>
        <EmptyState
          title={t('live.waitingTitle')}
          message={roomName ? t('live.waitingInRoom', { roomName }) : t('live.waitingMessage')}
        >
          {obstacle && (
            <Banner
              tone="warning"
              title={t(`live.obstacles.${obstacle}.title`)}
              message={t(`live.obstacles.${obstacle}.message`)}
            />
          )}
          <Button
            icon="archive-outline"
            label={t('openRun')}
            onPress={() => dispatch(sheetChanged('openRun'))}
          />
          <Button
            variant="secondary"
            icon="people-outline"
            label={t('room.title')}
            onPress={() => dispatch(sheetChanged('followRoom'))}
          />
        </EmptyState>
      </Stack>
      <Card style={[styles.column, styles.pairing]}>
        <Text role="heading" variant="heading">
          {t('pairing.title')}
        </Text>
        <PairingPanel />
      </Card>
    </CentredColumns>
  );
}

const styles = StyleSheet.create({
  column: { width: 440, maxWidth: '100%' },
  pairing: { padding: spacing.xl },
});
