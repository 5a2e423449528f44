import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraPill } from '@/app/components/camera/CameraPill';
import { createViewport } from '@/app/components/camera/CameraViewport';
import { ProjectedBaseMarker } from '@/app/features/calibration/BaseMarker';
import { DEFAULT_DIRECTION_END } from '@/app/features/calibration/DirectionStep';
import { ProjectedMesh } from '@/app/features/calibration/MeshOverlay';
import { ThemeProvider, useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';
import type { ReferenceView } from '@/types/calibration';
import type { Size, TriangleMesh } from '@/types/geometry';
import type { RunParameters } from '@/types/parameters';
import { IDENTITY_POSE } from '@/utils/geometry/pose';

interface AnchoredImageProps {
  /** Undefined while it loads. */
  uri: string | undefined;
  view: ReferenceView;
  params: RunParameters;
  label: string;
  description: string;
  mesh?: TriangleMesh | null;
  /** Over the camera image, from which a border parts it. */
  isInset?: boolean;
}

/** A still, as wide as its parent, with the anchor and optionally the saved scan drawn where `view` puts them. */
export function AnchoredImage({
  uri,
  view,
  params,
  label,
  description,
  mesh,
  isInset,
}: AnchoredImageProps): ReactElement {
  const { colors } = useTheme();
  const [size, setSize] = useState<Size | null>(null);
  const { imageSize, intrinsics, pose } = view;
  const viewport = size && createViewport(imageSize, size);
  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[
        styles.frame,
        { aspectRatio: imageSize.width / imageSize.height, backgroundColor: colors.surfaceVariant },
      ]}
    >
      {uri && (
        <Image
          source={uri}
          cachePolicy="none"
          accessibilityLabel={description}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ThemeProvider scheme="dark">
        {viewport && mesh && (
          <ProjectedMesh
            mesh={mesh}
            meshPose={IDENTITY_POSE}
            viewSize={viewport.viewSize}
            frame={{ cameraPose: pose, intrinsics, imageSize }}
          />
        )}
        {viewport && (
          <ProjectedBaseMarker
            viewport={viewport}
            view={view}
            params={params}
            directionEnd={DEFAULT_DIRECTION_END}
          />
        )}
        <View style={styles.label}>
          <CameraPill label={label} />
        </View>
      </ThemeProvider>
      {isInset && <View style={[styles.border, { borderColor: colors.onCamera }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: radius.lg, overflow: 'hidden' },
  border: { ...StyleSheet.absoluteFill, borderRadius: radius.lg, borderWidth: 2 },
  label: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'flex-start',
  },
});
