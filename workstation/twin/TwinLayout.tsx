import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/app/components/Card';
import { TrackChart } from '@/app/components/charts/TrackChart';
import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';

export const SUMMARY_HEIGHT = 300;
const MIN_CHART_HEIGHT = 120;
/** The header, the summary row, and the padding, titles and legends of two chart cards. */
const FIXED_HEIGHT = SUMMARY_HEIGHT + 260;

interface TwinLayoutProps {
  scene: ReactNode;
  /** Under the scene. */
  controls: ReactNode;
  /** The row above the charts. */
  summary: ReactNode;
  chart: Omit<ComponentProps<typeof TrackChart>, 'quantity' | 'height'>;
}

/** The scene on the left; the video, the figures and both charts on the right. */
export function TwinLayout({ scene, controls, summary, chart }: TwinLayoutProps): ReactElement {
  const { colors } = useTheme();
  const chartHeight = Math.max((useWindowDimensions().height - FIXED_HEIGHT) / 2, MIN_CHART_HEIGHT);

  return (
    <View style={styles.layout}>
      <View style={styles.main}>
        {scene}
        <View style={[styles.controls, { backgroundColor: colors.surface, borderColor: colors.border }]}>
          {controls}
        </View>
      </View>
      <View style={[styles.side, { borderColor: colors.border }]}>
        <ScrollView contentContainerStyle={styles.sideContent}>
          <View style={styles.summary}>{summary}</View>
          {(['height', 'velocity'] as const).map((quantity) => (
            <Card key={quantity} style={styles.chartCard}>
              <TrackChart {...chart} quantity={quantity} height={chartHeight} />
            </Card>
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  controls: { borderTopWidth: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  side: { width: '36%', minWidth: 470, borderLeftWidth: 1 },
  sideContent: { padding: spacing.lg, gap: spacing.md },
  summary: { minHeight: SUMMARY_HEIGHT, flexDirection: 'row', gap: spacing.md },
  chartCard: { paddingVertical: spacing.md },
});
