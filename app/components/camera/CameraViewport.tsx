import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/app/services/ServicesProvider';
import { useTheme } from '@/app/theme/ThemeProvider';
import type { Pixel, Size } from '@/types/geometry';
import {
  createAspectFillMapping,
  mapImageToView,
  mapViewToImage,
  type ViewMapping,
} from '@/utils/geometry/viewMapping';

import { useCameraState } from './CameraProvider';

export interface Viewport {
  viewSize: Size;
  imageSize: Size;
  mapping: ViewMapping;
  mapToView(pixel: Pixel): Pixel;
  mapToImage(point: Pixel): Pixel;
}

/** Up to this factor the image is enlarged to fill the width, since thin bars look like a fault. */
const MAX_FILL_SCALE = 1.08;

/** The image keeps nearly its whole height, because the tube is tall: a wide area gets bars at the sides. */
export function createViewport(imageSize: Size, areaSize: Size): Viewport {
  const { height } = areaSize;
  const fittedWidth = (height * imageSize.width) / imageSize.height;
  const viewSize = {
    width: areaSize.width <= MAX_FILL_SCALE * fittedWidth ? areaSize.width : fittedWidth,
    height,
  };
  const mapping = createAspectFillMapping(imageSize, viewSize);
  return {
    viewSize,
    imageSize,
    mapping,
    mapToView: (pixel) => mapImageToView(mapping, pixel),
    mapToImage: (point) => mapViewToImage(mapping, point),
  };
}

const ViewportContext = createContext<Viewport | null>(null);

/**
 * The camera image, in the space that a `CameraPanel` among `children` leaves. The preview stays
 * mounted while the children change.
 */
export function CameraViewport({ children }: PropsWithChildren): ReactElement {
  const { CameraPreview } = useServices().spatialSession;
  const { colors } = useTheme();
  const { imageSize } = useCameraState();
  const [areaSize, setAreaSize] = useState<Size | null>(null);
  const viewport = useMemo(
    () => imageSize && areaSize && createViewport(imageSize, areaSize),
    [imageSize, areaSize],
  );

  return (
    <View style={styles.fill}>
      {/* The bars are lighter than the pills that straddle them. */}
      <View
        style={[styles.fill, { backgroundColor: colors.surfaceRaised }]}
        onLayout={({ nativeEvent }) => setAreaSize(nativeEvent.layout)}
      >
        {viewport && <CameraPreview testID="camera-preview" style={[styles.image, viewport.viewSize]} />}
      </View>
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </View>
  );
}

/** A layer in register with the image of the enclosing `CameraViewport`. Place it before the panel. */
export function CameraOverlay({
  children,
}: {
  children(viewport: Viewport): ReactNode;
}): ReactElement | null {
  const viewport = useContext(ViewportContext);
  return (
    viewport && <View style={[styles.image, styles.overlay, viewport.viewSize]}>{children(viewport)}</View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  image: { position: 'absolute', top: 0, alignSelf: 'center' },
  overlay: { pointerEvents: 'box-none' },
});
