import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/app/components/Button';
import { Card } from '@/app/components/Card';
import { EmptyState } from '@/app/components/EmptyState';
import { Text } from '@/app/components/Text';
import { spacing } from '@/app/theme/tokens';

import { PairingPanel } from '../pairing/PairingPanel';
import { useWorkstationDispatch, useWorkstationSelector } from '../store/hooks';
import { sheetChanged } from '../store/viewSlice';
import { selectShownStream } from './liveSlice';
import { LiveTwin } from './LiveTwin';

function WaitingView(): ReactElement {
  const { t } = useTranslation('workstation');
  const dispatch = useWorkstationDispatch();
  const roomName = useWorkstationSelector((state) => state.live.room?.name);

  return (
    <ScrollView contentContainerStyle={styles.waiting}>
      <View style={styles.column}>
        <EmptyState
          title={t('live.waitingTitle')}
          message={roomName ? t('live.waitingInRoom', { roomName }) : t('live.waitingMessage')}
        >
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
      </View>
      <Card style={[styles.column, styles.pairing]}>
        <Text role="heading" variant="heading">
          {t('pairing.title')}
        </Text>
        <PairingPanel />
      </Card>
    </ScrollView>
  );
}

/** The live twin, or the ways to get one until a phone streams. */
export function LiveView(): ReactElement {
  const stream = useWorkstationSelector(selectShownStream);
  return stream?.run ? <LiveTwin stream={stream} run={stream.run} /> : <WaitingView />;
}

const styles = StyleSheet.create({
  waiting: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 2 * spacing.xxl,
    padding: spacing.xl,
  },
  column: { width: 440, maxWidth: '100%' },
  pairing: { padding: spacing.xl },
});
