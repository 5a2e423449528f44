import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/app/components/Chip';
import { spacing } from '@/app/theme/tokens';
import type { Explanation } from '@/types/ask';

const TOPICS = ['difference', 'reliability', 'stokes', 'reference', 'advice', 'effect'] as const;

interface SuggestionsProps {
  isAboutRun: boolean;
  /** The answer on screen. Its follow-up questions replace the opening ones. */
  explanation: Explanation | null | undefined;
  isSingleRow: boolean;
  disabled: boolean;
  onSelect(question: string): void;
}

export function Suggestions({
  isAboutRun,
  explanation,
  isSingleRow,
  disabled,
  onSelect,
}: SuggestionsProps): ReactElement {
  const { t } = useTranslation('ask');
  const openingQuestions = TOPICS.filter((topic) => topic !== explanation?.topic).map((topic) =>
    t(`suggestions.${isAboutRun ? 'run' : 'archive'}.${topic}`),
  );
  const questions = explanation?.followUps?.length ? explanation.followUps : openingQuestions;
  const chips = questions.map((question) => (
    <Chip key={question} label={question} disabled={disabled} onPress={() => onSelect(question)} />
  ));
  return (
    <View role="group" aria-label={t('suggestions.title')} style={!isSingleRow && styles.wrapped}>
      {isSingleRow ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.row}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
