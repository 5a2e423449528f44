import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/app/components/Text';
import { UiProviders } from '@/app/components/UiProviders';
import { colorsByScheme } from '@/app/theme/colors';
import { spacing } from '@/app/theme/tokens';
import type { Services } from '@/types/services';
import { DEFAULT_UNITS } from '@/utils/units/scales';

import { DataActions } from './DataActions';
import { ScenarioSwitches } from './ScenarioSwitches';

const colors = colorsByScheme.dark;

export function PreviewFrame({ services }: { services: Services }): ReactElement {
  const [restartCount, setRestartCount] = useState(0);
  return (
    <UiProviders scheme="dark" units={DEFAULT_UNITS}>
      <View style={styles.page}>
        <iframe
          key={restartCount}
          title="Viscope"
          src={window.location.href}
          allow="clipboard-write"
          style={{
            width: 390,
            height: 844,
            maxHeight: '94vh',
            border: `8px solid ${colors.border}`,
            borderRadius: 36,
          }}
        />
        <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
          <Text variant="title">Preview</Text>
          <Text color="textMuted">
            The camera replays a rendered drop: castor oil at 20 °C, a 4.5 mm steel ball, a 40 mm cylinder and
            250 mm of liquid.
          </Text>
          <Text color="textMuted">
            Test logins: teacher@example.com and student1@example.com to student3@example.com. The terminal
            prints their codes.
          </Text>
          <ScenarioSwitches />
          <DataActions services={services} onRestart={() => setRestartCount(restartCount + 1)} />
        </ScrollView>
      </View>
    </UiProviders>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    backgroundColor: colors.background,
  },
  panel: { width: 320, flexGrow: 0, maxHeight: '94%' },
  panelContent: { gap: spacing.md },
});
