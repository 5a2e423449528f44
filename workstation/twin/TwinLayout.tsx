import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/app/components/Card';
import { TrackChart } from '@/app/components/charts/TrackChart';
import { Icon } from '@/app/components/Icon';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';
import { clamp } from '@/utils/geometry/scalar';

const MIN_CHART_HEIGHT = 80;
/** The padding, border and title of a chart's card. */
const CHART_FRAME_HEIGHT = 52;
const CHART_LEGEND_HEIGHT = 22;
const SIDE_SPACING = 2 * spacing.lg + 2 * spacing.md;

export const SIDE_PANEL_SIZE = { width: '36%', minWidth: 450 } as const;

interface TwinLayoutProps {
  /** Above the scene. */
  toolbar?: ReactNode;
  scene: ReactNode;
  /** Under the scene. */
  controls: ReactNode;
  /** The row above the charts. */
  summary: ReactNode;
  chart: Omit<ComponentProps<typeof TrackChart>, 'quantity' | 'height'>;
}

/** The least height of the row with the video and the figures. */
export function useMinSummaryHeight(): number {
  return clamp(0.35 * useWindowDimensions().height, 240, 340);
}

/** The scene on the left; the video, the figures and both charts on the right. */
export function TwinLayout({ toolbar, scene, controls, summary, chart }: TwinLayoutProps): ReactElement {
  const { t } = useTranslation('workstation');
  const { colors } = useTheme();
  const minSummaryHeight = useMinSummaryHeight();
  const [sideHeight, setSideHeight] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState(minSummaryHeight);
  const cardHeight = Math.floor((sideHeight - summaryHeight - SIDE_SPACING) / 2);
  const frameHeight = CHART_FRAME_HEIGHT + (chart.overlay ? CHART_LEGEND_HEIGHT : 0);
  const chartHeight = Math.max(cardHeight - frameHeight, MIN_CHART_HEIGHT);
  const isEmpty = chart.points.length === 0;

  return (
    <View style={styles.layout}>
      <View style={styles.main}>
        {toolbar}
        {scene}
        <View style={[styles.controls, { backgroundColor: colors.surface, borderColor: colors.border }]}>
          {controls}
        </View>
      </View>
      <View
        style={[styles.side, { borderColor: colors.border }]}
        onLayout={({ nativeEvent }) => setSideHeight(nativeEvent.layout.height)}
      >
        <ScrollView contentContainerStyle={styles.sideContent}>
          <View
            style={[styles.summary, { minHeight: minSummaryHeight }]}
            onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}
          >
            {summary}
          </View>
          {(['height', 'velocity'] as const).map((quantity) => (
            <Card key={quantity} style={styles.chartCard}>
              {/* An empty chart stays mounted, so that the first point of a drop is drawn without delay. */}
              <View aria-hidden={isEmpty} style={isEmpty && styles.invisible}>
                <TrackChart {...chart} quantity={quantity} height={chartHeight} />
              </View>
              {isEmpty && (
                <Stack align="center" justify="center" gap="xs" style={StyleSheet.absoluteFill}>
                  <Icon name="analytics-outline" size={28} color="textMuted" />
                  <Text variant="caption" color="textMuted">
                    {t(`emptyChart.${quantity}`)}
                  </Text>
                </Stack>
              )}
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
  controls: { borderTopWidth: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  side: { ...SIDE_PANEL_SIZE, borderLeftWidth: 1 },
  sideContent: { padding: spacing.lg, gap: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  invisible: { opacity: 0, pointerEvents: 'none' },
  chartCard: { paddingVertical: spacing.md },
});
