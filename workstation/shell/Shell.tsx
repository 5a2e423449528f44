import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { useTheme } from '@/app/theme/ThemeProvider';

import { ClassResultsView } from '../classResults/ClassResultsView';
import { LiveView } from '../live/LiveView';
import { useLiveConnection } from '../live/useLiveConnection';
import { RecordingView } from '../replay/RecordingView';
import { RejectRunSheet } from '../review/RejectRunSheet';
import { useWorkstationDispatch, useWorkstationSelector } from '../store/hooks';
import { liveOpened, sheetChanged } from '../store/viewSlice';
import { VideoAnalysisView } from '../videoAnalysis/VideoAnalysisView';
import { ActiveSheet } from './ActiveSheet';
import { ErrorBoundary } from './ErrorBoundary';
import { toggleFullScreen } from './fullScreen';
import { Header } from './Header';
import { useKeyboardShortcuts, useSpaceActivation } from './useKeyboardShortcuts';

function ActiveView(): ReactElement | null {
  const { t } = useTranslation('workstation');
  const dispatch = useWorkstationDispatch();
  const { tab, source } = useWorkstationSelector((state) => state.view);

  if (tab === 'video') return null;
  if (tab === 'classResults') return <ClassResultsView />;
  if (source) return <RecordingView source={source} />;
  if (tab === 'twin') return <LiveView />;
  return (
    <EmptyState
      icon="git-compare-outline"
      title={t('compare.emptyTitle')}
      message={t('compare.emptyMessage')}
    >
      <Button icon="archive-outline" label={t('openRun')} onPress={() => dispatch(sheetChanged('openRun'))} />
    </EmptyState>
  );
}

/** The signed-in page. */
export function Shell(): ReactElement {
  const { colors } = useTheme();
  const dispatch = useWorkstationDispatch();
  const { tab, source } = useWorkstationSelector((state) => state.view);
  useLiveConnection();
  useSpaceActivation();
  useKeyboardShortcuts({
    f: toggleFullScreen,
    l: () => dispatch(liveOpened()),
    o: () => dispatch(sheetChanged('openRun')),
    '?': () => dispatch(sheetChanged('shortcuts')),
  });

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Header />
      <View role="main" style={styles.fill}>
        <ErrorBoundary resetKey={JSON.stringify([tab, source])}>
          <ActiveView />
        </ErrorBoundary>
        {/* It stays mounted, so that marks and typed values survive a look at another view. */}
        <View style={tab === 'video' ? styles.fill : styles.hidden}>
          <ErrorBoundary>
            <VideoAnalysisView />
          </ErrorBoundary>
        </View>
      </View>
      <ActiveSheet />
      <RejectRunSheet />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
