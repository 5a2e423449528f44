import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/app/components/Badge';
import { Card } from '@/app/components/Card';
import { ContributionBars } from '@/app/components/ContributionBars';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { spacing } from '@/app/theme/tokens';
import type { Explanation } from '@/types/ask';

interface AnswerCardProps {
  explanation: Explanation;
  action: ReactNode;
}

export function AnswerCard({ explanation, action }: AnswerCardProps): ReactElement {
  const { t } = useTranslation('ask');
  const { author, headline, segments, contributions } = explanation;
  // A Chinese full stop includes its own spacing.
  const separator = headline.endsWith('。') ? '' : ' ';
  return (
    <Card>
      <Stack direction="row">
        <Badge tone="warning" icon="sparkles" label={t('answer.label')} />
      </Stack>
      <Text testID="answer">
        <Text variant="bodyStrong">
          {headline}
          {separator}
        </Text>
        {segments.map(({ text, runId }, index) =>
          runId ? (
            <Text
              key={index}
              role="link"
              variant="bodyStrong"
              color="primary"
              onPress={() => router.push(`/runs/${runId}`)}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
      {contributions.length > 0 && <ContributionBars items={contributions} />}
      <Stack direction="row" justify="space-between" style={styles.footer}>
        <Text variant="caption" color="textMuted" style={styles.author}>
          {t(`answer.authors.${author}`)}
        </Text>
        {action}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The action's touch area supplies the card's padding.
  footer: { marginTop: -spacing.sm, marginBottom: -spacing.md, marginRight: -spacing.md },
  author: { paddingVertical: spacing.md },
});
