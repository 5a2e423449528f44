import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import type { Vector3 } from '@/types/geometry';
import { projectPoint } from '@/utils/geometry/projection';
import { rotateVector } from '@/utils/geometry/quaternion';
import { WALL_THICKNESS_M } from '@/utils/geometry/tube';
import { addVectors, scaleVector } from '@/utils/geometry/vector';

import type { SceneCamera } from './sceneCamera';
import { getAxisColors, getPhoneColor } from './sceneColors';
import { getAxisTips, getGraduationSpacingM, type SceneModel } from './sceneModel';

const LABEL_SIZE = { width: 120, height: 18 };
const AXIS_LABEL_RATIO = 1.15;
const PHONE_LABEL_OFFSET_M = 0.05;
/** Offset of a label's box from its anchor, for each alignment of its text. */
const BOX_OFFSETS = { left: 5, center: -LABEL_SIZE.width / 2, right: -LABEL_SIZE.width - 5 };

const BOX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;
/** The alpha, in hexadecimal, of the backing that keeps a label readable over the scene. */
const BACKING_ALPHA = 'CC';

interface Label {
  text: string;
  anchor: Vector3;
  color: string;
  align: keyof typeof BOX_OFFSETS;
  offsetY?: number;
}

/** Stacks two labels where they would overlap. `first` is always on top, so that noise does not swap them. */
function separateLabels(first: Label, second: Label, camera: SceneCamera): Label[] {
  const [firstY, secondY] = [first, second].map(({ anchor }) => projectPoint(camera, anchor)?.y ?? 0);
  const gap = secondY - firstY;
  const offsetY = Math.abs(gap) < LABEL_SIZE.height ? (LABEL_SIZE.height - gap) / 2 : 0;
  return [
    { ...first, offsetY: -offsetY },
    { ...second, offsetY },
  ];
}

function useLabels(model: SceneModel, camera: SceneCamera): Label[] {
  const { t } = useTranslation('scene');
  const { colors } = useTheme();
  const format = useFormat();
  const { apparatus, ball, overlay, phones = [] } = model;
  const toRightWall = rotateVector(camera.pose.orientation, {
    x: apparatus.innerRadiusM + WALL_THICKNESS_M,
    y: 0,
    z: 0,
  });
  const labels: Label[] = [];

  const spacingM = getGraduationSpacingM(apparatus);
  const [firstMark, secondMark] = [0, spacingM].map((z) => projectPoint(camera, { x: 0, y: 0, z }));
  if (firstMark && secondMark && firstMark.y - secondMark.y > 0.8 * LABEL_SIZE.height) {
    const { factor, unit } = format.scales.length;
    const heightsM = range(spacingM, apparatus.surfaceZ - apparatus.floorZ + spacingM / 100, spacingM);
    for (const heightM of heightsM) {
      const value = format.trimmed(heightM * factor, 4);
      labels.push({
        text: heightM === heightsM.at(-1) ? `${value} ${unit}` : value,
        anchor: { ...scaleVector(toRightWall, -1), z: apparatus.floorZ + heightM },
        color: colors.textMuted,
        align: 'right',
      });
    }
  }
  if (model.showsAxes) {
    for (const axis of ['x', 'y', 'z'] as const) {
      const tip = getAxisTips(apparatus)[axis];
      const anchor = axis === 'z' ? tip : scaleVector(tip, AXIS_LABEL_RATIO);
      const align = axis === 'z' ? 'left' : 'center';
      labels.push({ text: axis, anchor, color: getAxisColors(colors)[axis], align });
    }
  }
  if (overlay) {
    const createBallLabel = (text: string, { z }: Vector3, color: string): Label => ({
      text,
      anchor: { ...toRightWall, z },
      color,
      align: 'left',
    });
    const overlayLabel = createBallLabel(overlay.label, overlay.position, colors.reference);
    labels.push(
      ...(ball
        ? separateLabels(createBallLabel(t('measured'), ball, colors.text), overlayLabel, camera)
        : [overlayLabel]),
    );
  }
  phones.forEach(({ label, view }, index) => {
    const anchor = addVectors(view.pose.position, { x: 0, y: 0, z: PHONE_LABEL_OFFSET_M });
    labels.push({ text: label, anchor, color: getPhoneColor(colors, index), align: 'center' });
  });
  return labels;
}

/** Text that follows points of the scene. It is laid out by React Native, since expo-gl cannot draw text. */
export function SceneLabels({ model, camera }: { model: SceneModel; camera: SceneCamera }): ReactElement {
  const { colors } = useTheme();
  const labels = useLabels(model, camera);
  return (
    <View style={styles.layer} aria-hidden>
      {labels.map(({ text, anchor, color, align, offsetY = 0 }, index) => {
        const point = projectPoint(camera, anchor);
        if (!point) return null;
        const transform = [
          { translateX: point.x + BOX_OFFSETS[align] },
          { translateY: point.y + offsetY - LABEL_SIZE.height / 2 },
        ];
        return (
          <View key={index} style={[styles.box, { alignItems: BOX_ALIGNMENTS[align], transform }]}>
            <Text
              variant="caption"
              numberOfLines={1}
              allowFontScaling={false}
              style={[styles.label, { color, backgroundColor: colors.background + BACKING_ALPHA }]}
            >
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  box: { position: 'absolute', width: LABEL_SIZE.width },
  label: { maxWidth: '100%', paddingHorizontal: 3, borderRadius: 5, userSelect: 'none' },
});
