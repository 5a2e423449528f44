import { useEffect } from 'react';

/** Counts the frames that a renderer has presented through any `FakeGLView`. */
export const endFrame = jest.fn();

const MAX_PARAMETER_VALUE = 16;
const PARAMETERS: Record<string, unknown> = {
  VERSION: 'OpenGL ES 3.0',
  SCISSOR_BOX: [0, 0, 1, 1],
  VIEWPORT: [0, 0, 1, 1],
};

/** A context whose constants are their own names, and whose other calls succeed and return an object. */
function createFakeGlContext() {
  const members: Record<string, unknown> = {
    drawingBufferWidth: 1,
    drawingBufferHeight: 1,
    endFrameEXP: endFrame,
    getExtension: () => null,
    getParameter: (name: string) => PARAMETERS[name] ?? MAX_PARAMETER_VALUE,
    getProgramParameter: (_program: unknown, name: string) => (name === 'LINK_STATUS' ? true : 0),
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
    getShaderPrecisionFormat: () => ({ precision: 23 }),
  };
  return new Proxy(members, {
    get: (_target, name: string) => members[name] ?? (/^[A-Z]/.test(name) ? name : () => ({})),
  });
}

/** Stands in for expo-gl's view, so that three's real renderer runs without drawing. */
export function FakeGLView({ onContextCreate }: { onContextCreate(context: unknown): void }) {
  useEffect(() => onContextCreate(createFakeGlContext()), [onContextCreate]);
  return null;
}
