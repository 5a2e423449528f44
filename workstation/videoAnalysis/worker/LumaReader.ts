import type { VideoSample } from 'mediabunny';

import type { LumaImage } from '@/types/camera';
import type { Rectangle } from '@/types/geometry';

/** Reads one region of each frame through a canvas, which applies the rotation and takes any pixel format. */
export class LumaReader {
  private readonly context: OffscreenCanvasRenderingContext2D;
  private readonly luma: LumaImage;

  constructor(region: Rectangle) {
    const { width, height } = region;
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error(`No 2D context is available for a ${width} × ${height} canvas`);
    this.context = context;
    this.luma = { pixels: new Uint8Array(width * height), region, offset: 0, xStride: 1, yStride: width };
  }

  /** Closes `sample`. The next call overwrites the returned pixels. */
  readLuma(sample: VideoSample): LumaImage {
    const { pixels, region } = this.luma;
    sample.draw(this.context, -region.x, -region.y);
    sample.close();
    const rgba = this.context.getImageData(0, 0, region.width, region.height).data;
    for (let index = 0; index < pixels.length; index++) {
      pixels[index] = (77 * rgba[4 * index] + 150 * rgba[4 * index + 1] + 29 * rgba[4 * index + 2]) >> 8;
    }
    return this.luma;
  }
}
