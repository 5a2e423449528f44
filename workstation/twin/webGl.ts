import type { RenderQuality } from '@/app/components/scene/ProjectedCanvas';
import type { CaptureStatus } from '@/types/detector';

const SOFTWARE_RENDERER_NAME = /SwiftShader|llvmpipe|Basic Render/i;

const FULL_QUALITY: RenderQuality = {};
const SOFTWARE_AT_REST: RenderQuality = { gl: { antialias: false }, dpr: 1 };
const SOFTWARE_DURING_DROP: RenderQuality = { ...SOFTWARE_AT_REST, dpr: 0.5 };

function detectRenderer(): 'none' | 'software' | 'hardware' {
  const gl = document.createElement('canvas').getContext('webgl2');
  if (!gl) return 'none';
  const extension = gl.getExtension('WEBGL_debug_renderer_info');
  const name = extension ? gl.getParameter(extension.UNMASKED_RENDERER_WEBGL) : '';
  return SOFTWARE_RENDERER_NAME.test(name) ? 'software' : 'hardware';
}

const renderer = detectRenderer();

export const hasWebGl = renderer !== 'none';

/** A PC without a GPU, such as a virtual desktop, falls behind a live drop at full quality. */
export function getLiveRenderQuality(status: CaptureStatus): RenderQuality {
  if (renderer !== 'software') return FULL_QUALITY;
  return status === 'idle' || status === 'done' ? SOFTWARE_AT_REST : SOFTWARE_DURING_DROP;
}
