import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { IconButton } from '@/app/components/IconButton';
import { Screen } from '@/app/components/Screen';
import { Stack } from '@/app/components/Stack';
import { selectIsSessionExpired, selectUserId } from '@/app/features/account/accountSlice';
import { useRun } from '@/app/features/library/hooks';
import { selectIsOnline } from '@/app/features/sync/syncSlice';
import { useAppSelector } from '@/app/store/hooks';
import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';
import { useIsLargeText } from '@/app/theme/useIsLargeText';

import { askApi } from './askApi';
import { AskUnavailable } from './AskUnavailable';
import { ExchangeView } from './ExchangeView';
import { HistoryList } from './HistoryList';
import { Introduction } from './Introduction';
import { QuestionBox } from './QuestionBox';
import { StatusBanner } from './StatusBanner';
import { SubjectRun } from './SubjectRun';
import { Suggestions } from './Suggestions';
import { useConversation } from './useConversation';

const PINNED_SUGGESTIONS_MIN_HEIGHT = 640;

function AskContent(): ReactElement {
  const { t } = useTranslation(['ask', 'common']);
  const runId = useLocalSearchParams<{ runId?: string }>().runId || undefined;
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const hasRoomForSuggestions = !useIsLargeText() && height >= PINNED_SUGGESTIONS_MIN_HEIGHT;
  const { data: subjectRun } = useRun(runId);
  const isOnline = useAppSelector(selectIsOnline);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const history = askApi.useListAiQueriesInfiniteQuery();
  const { data: hasRuns = true } = askApi.useCheckForAnalysedRunsQuery();
  const queries = history.data?.pages.flatMap(({ items }) => items) ?? [];
  const { exchange, isWaiting, askQuestion, askAboutAllRuns, openQuery, closeExchange } = useConversation(
    runId,
    queries,
  );
  const isSubjectUnsynced = subjectRun?.serverDetails === null;
  const canAsk = isOnline && !isSessionExpired && !isSubjectUnsynced && !isWaiting;
  const hasSuggestions = exchange ? exchange.query !== undefined : hasRuns || runId !== undefined;
  const explanation = exchange?.query?.explanation;
  // Under the evidence they would be off screen.
  const areSuggestionsPinned = hasRoomForSuggestions && Boolean(explanation?.citations.length);
  const suggestions = hasSuggestions && (
    <Suggestions
      isAboutRun={runId !== undefined}
      explanation={explanation}
      isSingleRow={areSuggestionsPinned}
      disabled={!canAsk}
      onSelect={askQuestion}
    />
  );

  async function refreshHistory(): Promise<void> {
    setIsRefreshing(true);
    await history.refetch();
    setIsRefreshing(false);
  }

  if (!history.data) {
    return (
      <Screen isTab title={t('common:tabs.ask')}>
        <AskUnavailable error={history.isFetching ? undefined : history.error} onRetry={history.refetch} />
      </Screen>
    );
  }
  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('common:tabs.ask')}
      headerActions={
        exchange && <IconButton icon="time-outline" label={t('history.title')} onPress={closeExchange} />
      }
    >
      {/* The key returns the scroll position to the top for each question. */}
      <ScrollView
        key={exchange?.question}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void refreshHistory()}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        }
        contentContainerStyle={styles.content}
      >
        {!exchange?.error && (
          <StatusBanner subjectRun={subjectRun} historyError={history.error} onRetry={history.refetch} />
        )}
        {exchange ? (
          <ExchangeView
            exchange={exchange}
            onRetry={() => askQuestion(exchange.question)}
            onAskAboutAllRuns={askAboutAllRuns}
            onDeleted={closeExchange}
          />
        ) : (
          <Introduction
            hasRuns={hasRuns || runId !== undefined}
            isCompact={queries.length > 0 || runId !== undefined}
          />
        )}
        {!areSuggestionsPinned && suggestions}
        {!exchange && queries.length > 0 && (
          <HistoryList
            queries={queries}
            onOpen={openQuery}
            isLoadingOlder={history.isFetchingNextPage}
            onLoadOlder={history.hasNextPage ? history.fetchNextPage : undefined}
          />
        )}
      </ScrollView>
      {areSuggestionsPinned && suggestions}
      <Stack gap="xs" style={styles.footer}>
        {runId && <SubjectRun run={subjectRun} onClear={() => router.setParams({ runId: '' })} />}
        <QuestionBox canSend={canAsk} onSend={askQuestion} />
      </Stack>
    </Screen>
  );
}

export function AskScreen(): ReactElement {
  // One account's conversation must not stay on screen for the next.
  return <AskContent key={useAppSelector(selectUserId)} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
