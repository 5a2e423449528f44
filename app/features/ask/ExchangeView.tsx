import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/app/components/Banner';
import { Card } from '@/app/components/Card';
import { useConfirm } from '@/app/components/ConfirmProvider';
import { IconButton } from '@/app/components/IconButton';
import { ListGroup } from '@/app/components/ListGroup';
import { SectionHeader } from '@/app/components/SectionHeader';
import { Skeleton } from '@/app/components/Skeleton';
import { Text } from '@/app/components/Text';
import { useErrorToast } from '@/app/services/api/useErrorMessage';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';
import type { AiQuery } from '@/types/ask';

import { AnswerCard } from './AnswerCard';
import { askApi } from './askApi';
import { CitationRow } from './CitationRow';
import { FailedAnswer } from './FailedAnswer';
import type { Exchange } from './useConversation';

interface ExchangeViewProps {
  exchange: Exchange;
  onRetry(): void;
  onAskAboutAllRuns(): void;
  onDeleted(): void;
}

function PendingAnswer(): ReactElement {
  const { t } = useTranslation('ask');
  return (
    <Card>
      <Text variant="caption" color="textMuted" aria-live="polite">
        {t('answer.pending')}
      </Text>
      <Skeleton height={16} />
      <Skeleton height={16} />
      <Skeleton height={16} width="60%" />
    </Card>
  );
}

function Answer({ query, onDeleted }: { query: AiQuery; onDeleted(): void }): ReactElement {
  const { t } = useTranslation(['ask', 'common']);
  const confirm = useConfirm();
  const showError = useErrorToast();
  const [deleteQuery] = askApi.useDeleteAiQueryMutation();
  const { explanation } = query;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('history.deleteTitle'),
      message: t('history.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteQuery(query.id).unwrap().then(onDeleted, showError);
  }

  if (!explanation) {
    return (
      <Banner
        tone="neutral"
        icon="eye-off-outline"
        title={t('withheld.title')}
        message={t('withheld.message')}
        action={{ label: t('history.delete'), onPress: confirmDeletion }}
      />
    );
  }
  return (
    <>
      <AnswerCard
        explanation={explanation}
        action={<IconButton icon="trash-outline" label={t('history.delete')} onPress={confirmDeletion} />}
      />
      {explanation.citations.length > 0 && (
        <>
          <SectionHeader title={t('evidence.title')} />
          <ListGroup>
            {explanation.citations.map((citation) => (
              <CitationRow key={citation.runId} citation={citation} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

export function ExchangeView({
  exchange,
  onRetry,
  onAskAboutAllRuns,
  onDeleted,
}: ExchangeViewProps): ReactElement {
  const { colors } = useTheme();
  const { question, query, error } = exchange;
  return (
    <>
      <View style={[styles.question, { backgroundColor: colors.primary }]}>
        <Text color="onPrimary" selectable>
          {question}
        </Text>
      </View>
      {query && <Answer query={query} onDeleted={onDeleted} />}
      {!query &&
        (error ? (
          <FailedAnswer error={error} onRetry={onRetry} onAskAboutAllRuns={onAskAboutAllRuns} />
        ) : (
          <PendingAnswer />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderBottomRightRadius: spacing.xs,
  },
});
