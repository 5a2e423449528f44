import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/app/components/Chip';
import { spacing } from '@/app/theme/tokens';
import type { Topic } from '@/types/ask';

const TOPICS = ['difference', 'reliability', 'stokes', 'reference', 'advice', 'effect'] as const;

interface SuggestionsProps {
  isAboutRun: boolean;
  answeredTopic: Topic | undefined;
  disabled: boolean;
  onSelect(question: string): void;
}

export function Suggestions({
  isAboutRun,
  answeredTopic,
  disabled,
  onSelect,
}: SuggestionsProps): ReactElement {
  const { t } = useTranslation('ask');
  const questions = TOPICS.filter((topic) => topic !== answeredTopic).map((topic) =>
    t(`suggestions.${isAboutRun ? 'run' : 'archive'}.${topic}`),
  );
  return (
    <View role="group" aria-label={t('suggestions.title')} style={styles.chips}>
      {questions.map((question) => (
        <Chip key={question} label={question} disabled={disabled} onPress={() => onSelect(question)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
