import type { LumaImage } from '@/types/camera';
import type { Rectangle, Size } from '@/types/geometry';

const JPEG_QUALITY = 0.9;

export function createContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context is available for a ${width} × ${height} canvas.`);
  return context;
}

/** BT.601 luma of `region`; an empty image for null. */
export function readLuma(context: OffscreenCanvasRenderingContext2D, region: Rectangle | null): LumaImage {
  const { x, y, width, height } = region ?? { x: 0, y: 0, width: 0, height: 0 };
  const pixels = new Uint8Array(width * height);
  if (region) {
    const rgba = context.getImageData(x, y, width, height).data;
    for (let index = 0; index < pixels.length; index++) {
      pixels[index] = (77 * rgba[4 * index] + 150 * rgba[4 * index + 1] + 29 * rgba[4 * index + 2]) >> 8;
    }
  }
  return { pixels, region: { x, y, width, height }, offset: 0, xStride: 1, yStride: width };
}

export async function encodeJpeg(source: OffscreenCanvas, size: Size): Promise<Uint8Array> {
  const context = createContext(size);
  context.drawImage(source, 0, 0, size.width, size.height);
  const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

export async function decodeLuma(jpeg: Uint8Array, size: Size): Promise<LumaImage> {
  const bitmap = await createImageBitmap(new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }));
  const context = createContext(size);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  bitmap.close();
  return readLuma(context, { x: 0, y: 0, ...size });
}

/** Dims the image unevenly, as a switched-off lamp on one side does. */
export function dimImage(context: OffscreenCanvasRenderingContext2D): void {
  const { width, height } = context.canvas;
  const gradient = context.createLinearGradient(0, 0, width, 0);
  gradient.addColorStop(0, 'rgba(0, 0, 0, 0.7)');
  gradient.addColorStop(1, 'rgba(0, 0, 0, 0.4)');
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
}

/** Draws a card in front of the middle of the tube. */
export function coverTube(context: OffscreenCanvasRenderingContext2D): void {
  const { width, height } = context.canvas;
  context.fillStyle = '#d9d4c7';
  context.fillRect(0.38 * width, 0.46 * height, 0.62 * width, 0.14 * height);
}
