import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Chip } from '@/app/components/Chip';
import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';

import { type OrbitHandle, OrbitScene } from './OrbitScene';
import { type RunSceneData, useRunSceneModel } from './useRunSceneModel';

/** In a narrower window the toggles would cover the cylinder, so they go under the scene. */
const MIN_WIDTH_FOR_FLOATING_TOGGLES = 900;

type Layer = 'axes' | 'phones' | 'scan';

interface RunSceneProps extends RunSceneData {
  /** Name under the recording phone. */
  recorderLabel?: string;
  /** Must give the scene a height. */
  style?: StyleProp<ViewStyle>;
  ref?: Ref<OrbitHandle>;
}

/** The digital twin of a run at `cursorMs`, with a toggle for each layer that the run has. */
export function RunScene({ recorderLabel, style, ref, ...data }: RunSceneProps): ReactElement {
  const { t } = useTranslation('scene');
  const { colors } = useTheme();
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_FLOATING_TOGGLES;
  const [isVisible, setIsVisible] = useState({ axes: true, phones: true, scan: true });
  const model = useRunSceneModel(data, recorderLabel ?? t('phone'));

  const layers: Layer[] = ['axes'];
  if (model.phones?.length) layers.push('phones');
  if (model.scan) layers.push('scan');

  return (
    <View style={[styles.container, { backgroundColor: colors.background }, style]}>
      <OrbitScene
        ref={ref}
        style={styles.scene}
        model={{
          ...model,
          showsAxes: isVisible.axes,
          phones: isVisible.phones ? model.phones : undefined,
          phonePath: isVisible.phones ? model.phonePath : undefined,
          scan: isVisible.scan ? model.scan : undefined,
        }}
      />
      <View style={[styles.layers, isWide && styles.floatingLayers]}>
        {layers.map((layer) => (
          <Chip
            key={layer}
            label={t(`layers.${layer}`)}
            isSelected={isVisible[layer]}
            onPress={() => setIsVisible({ ...isVisible, [layer]: !isVisible[layer] })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  scene: { flex: 1 },
  layers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, padding: spacing.sm },
  floatingLayers: { position: 'absolute', top: 0, left: spacing.lg },
});
