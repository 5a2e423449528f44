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

/** The image keeps its whole height, because the tube is tall: a wide area gets bars at the sides. */
export function createViewport(imageSize: Size, areaSize: Size): Viewport {
  const { height } = areaSize;
  const viewSize = { width: Math.min(areaSize.width, (height * imageSize.width) / imageSize.height), height };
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
  const { imageSize } = useCameraState();
  const [areaSize, setAreaSize] = useState<Size | null>(null);
  const viewport = useMemo(
    () => imageSize && areaSize && createViewport(imageSize, areaSize),
    [imageSize, areaSize],
  );

  return (
    <View style={styles.fill}>
      <View style={styles.fill} onLayout={({ nativeEvent }) => setAreaSize(nativeEvent.layout)}>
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
