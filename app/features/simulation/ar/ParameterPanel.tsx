import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/app/components/Chip';
import { Stack } from '@/app/components/Stack';
import { spacing } from '@/app/theme/tokens';

import { FallSummary } from '../FallSummary';
import { LiquidControls } from '../LiquidControls';
import { PARAMETER_FIELDS, PARAMETER_QUANTITIES } from '../parameterControls';
import { ParameterSlider } from '../ParameterSlider';
import { PlaybackSpeedSelect } from '../PlaybackSpeedSelect';

const CONTROLS = ['liquid', ...PARAMETER_FIELDS, 'playback'] as const;
type Control = (typeof CONTROLS)[number];

function SelectedControl({ control }: { control: Control }): ReactElement {
  if (control === 'liquid') return <LiquidControls />;
  if (control === 'playback') return <PlaybackSpeedSelect />;
  return <ParameterSlider key={control} field={control} />;
}

/** The figures and one control at a time, which leaves most of the screen to the cylinder. */
export function ParameterPanel(): ReactElement {
  const { t } = useTranslation(['simulation', 'common']);
  const [selectedControl, setSelectedControl] = useState<Control>('tempC');

  function getLabel(control: Control): string {
    if (control === 'playback') return t('playback.label');
    return t(`common:quantities.${control === 'liquid' ? control : PARAMETER_QUANTITIES[control]}`);
  }

  return (
    <Stack gap="xs">
      <FallSummary />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {CONTROLS.map((control) => (
          <Chip
            key={control}
            label={getLabel(control)}
            isSelected={control === selectedControl}
            onPress={() => setSelectedControl(control)}
          />
        ))}
      </ScrollView>
      <Stack gap="xs" justify="center" style={styles.control}>
        <SelectedControl control={selectedControl} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm },
  control: { minHeight: 80 },
});
