import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/app/components/Banner';
import { IconButton } from '@/app/components/IconButton';
import { Screen } from '@/app/components/Screen';
import { Stack } from '@/app/components/Stack';
import { selectUserId } from '@/app/features/account/accountSlice';
import { selectIsOnline } from '@/app/features/sync/syncSlice';
import { toApiError } from '@/app/services/api/errors';
import { useAppSelector } from '@/app/store/hooks';
import { spacing } from '@/app/theme/tokens';

import { askApi } from './askApi';
import { AskUnavailable } from './AskUnavailable';
import { ExchangeView } from './ExchangeView';
import { HistoryList } from './HistoryList';
import { Introduction } from './Introduction';
import { QuestionBox } from './QuestionBox';
import { SubjectRun } from './SubjectRun';
import { Suggestions } from './Suggestions';
import { useConversation } from './useConversation';

function AskContent(): ReactElement {
  const { t } = useTranslation(['ask', 'common']);
  const runId = useLocalSearchParams<{ runId?: string }>().runId || undefined;
  const isOnline = useAppSelector(selectIsOnline);
  const history = askApi.useListAiQueriesInfiniteQuery();
  const { data: hasRuns = true } = askApi.useCheckForAnalysedRunsQuery();
  const queries = history.data?.pages.flatMap(({ items }) => items) ?? [];
  const { exchange, isWaiting, askQuestion, openQuery, closeExchange } = useConversation(runId, queries);
  const canAsk = isOnline && !isWaiting;
  // A phone can have a network that does not reach the server.
  const isUnreachable = history.isError && toApiError(history.error).kind === 'offline';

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
        contentContainerStyle={styles.content}
      >
        {(!isOnline || isUnreachable) && !exchange?.error && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            title={t('common:states.needsConnection')}
            message={t('offline')}
            action={{ label: t('common:actions.retry'), onPress: history.refetch }}
          />
        )}
        {exchange ? (
          <ExchangeView
            exchange={exchange}
            onRetry={() => askQuestion(exchange.question)}
            onDeleted={closeExchange}
          />
        ) : (
          <Introduction hasRuns={hasRuns || runId !== undefined} isCompact={queries.length > 0} />
        )}
        {(hasRuns || runId) && !isWaiting && (
          <Suggestions
            isAboutRun={runId !== undefined}
            answeredTopic={exchange?.query?.explanation?.topic}
            disabled={!canAsk}
            onSelect={askQuestion}
          />
        )}
        {!exchange && queries.length > 0 && (
          <HistoryList
            queries={queries}
            onOpen={openQuery}
            isLoadingOlder={history.isFetchingNextPage}
            onLoadOlder={history.hasNextPage ? history.fetchNextPage : undefined}
          />
        )}
      </ScrollView>
      <Stack gap="xs" style={styles.footer}>
        {runId && <SubjectRun runId={runId} onClear={() => router.setParams({ runId: '' })} />}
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
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
