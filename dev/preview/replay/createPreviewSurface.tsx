import { type ComponentType, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

interface PreviewSurface {
  CameraPreview: ComponentType<ViewProps>;
  /** Shows `image` in every mounted `CameraPreview`. */
  showImage(image: OffscreenCanvas, frameIndex: number): void;
}

export function createPreviewSurface(): PreviewSurface {
  const canvases = new Set<HTMLCanvasElement>();
  let currentImage: OffscreenCanvas | null = null;
  let currentFrameIndex = 0;

  function paintCanvas(canvas: HTMLCanvasElement): void {
    if (!currentImage) return;
    if (canvas.width !== currentImage.width) {
      canvas.width = currentImage.width;
      canvas.height = currentImage.height;
    }
    canvas.getContext('2d')?.drawImage(currentImage, 0, 0);
    canvas.dataset.frameIndex = String(currentFrameIndex);
  }

  function attachCanvas(canvas: HTMLCanvasElement): () => void {
    canvases.add(canvas);
    paintCanvas(canvas);
    return () => canvases.delete(canvas);
  }

  function CameraPreview(props: ViewProps): ReactElement {
    return (
      <View {...props}>
        <canvas ref={attachCanvas} style={CANVAS_STYLE} />
      </View>
    );
  }

  return {
    CameraPreview,
    showImage(image, frameIndex) {
      currentFrameIndex = frameIndex;
      currentImage = image;
      canvases.forEach(paintCanvas);
    },
  };
}
