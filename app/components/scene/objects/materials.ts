import { Color, type ShaderMaterialParameters } from 'three';

/*
 * The studio lighting is analytic. Environment maps, shadow maps and transmission all need render targets
 * that expo-gl does not fully support. Every shader writes premultiplied alpha, so that highlights add to
 * the camera image in AR.
 */

const VERTEX_SHADER = /* glsl */ `
  varying vec3 vPosition;
  varying vec3 vNormal;

  void main() {
    vPosition = (modelMatrix * vec4(position, 1.0)).xyz;
    vNormal = mat3(modelMatrix) * normal;
    gl_Position = projectionMatrix * viewMatrix * vec4(vPosition, 1.0);
  }
`;

const SHARED_FUNCTIONS = /* glsl */ `
  varying vec3 vPosition;
  varying vec3 vNormal;
  uniform vec3 color;

  // 1 within halfWidth of zero, antialiased over one pixel.
  float drawLine(float offset, float halfWidth) {
    float pixel = max(fwidth(offset), 1e-7);
    return 1.0 - smoothstep(halfWidth - 0.5 * pixel, halfWidth + pixel, abs(offset));
  }

  // Lines one pixel wide at every multiple of spacing, faded out before they alias.
  float drawRepeatedLines(float coordinate, float spacing) {
    float pixel = max(fwidth(coordinate), 1e-7);
    float offset = abs(fract(coordinate / spacing + 0.5) - 0.5) * spacing;
    return (1.0 - smoothstep(0.3, 1.3, offset / pixel)) * smoothstep(3.0, 7.0, spacing / pixel);
  }

  float drawSoftBand(float value, float centre, float halfWidth) {
    return 1.0 - smoothstep(0.45 * halfWidth, halfWidth, abs(value - centre));
  }

  // Position across a vertical cylinder as the viewer sees it: -1 at the left edge, 1 at the right.
  float getLateralPosition() {
    vec2 toCamera = normalize(cameraPosition.xy - vPosition.xy);
    vec2 outward = normalize(vPosition.xy);
    return toCamera.x * outward.y - toCamera.y * outward.x;
  }

  vec4 composeColor(vec3 linearColor, float alpha, float highlight) {
    vec3 premultiplied = linearToOutputTexel(vec4(linearColor, 1.0)).rgb * alpha;
    return mix(vec4(premultiplied, alpha), vec4(1.0), clamp(highlight, 0.0, 1.0));
  }
`;

const SOLID_SHADER = /* glsl */ `
  uniform float metalness;
  uniform float alpha;

  void main() {
    #ifdef FLIP_SIDED
      vec3 normal = -normalize(vNormal);
    #else
      vec3 normal = normalize(vNormal);
    #endif
    vec3 toCamera = normalize(cameraPosition - vPosition);
    vec3 reflection = reflect(-toCamera, normal);
    vec3 keyLight = normalize((vec4(0.55, 0.65, 0.55, 0.0) * viewMatrix).xyz);
    vec3 fillLight = normalize((vec4(-0.85, 0.1, 0.3, 0.0) * viewMatrix).xyz);

    vec3 diffuse = color * (0.4 + 0.75 * max(dot(normal, keyLight), 0.0) + 0.15 * normal.z);
    float environment = 0.1 + 1.1 * smoothstep(-0.15, 0.7, reflection.z) + 0.5 * pow(max(-reflection.z, 0.0), 4.0);
    float highlight = smoothstep(0.86, 0.96, dot(reflection, keyLight))
      + 0.4 * smoothstep(0.85, 0.98, dot(reflection, fillLight));
    float fresnel = pow(1.0 - clamp(dot(normal, toCamera), 0.0, 1.0), 4.0);

    vec3 shaded = mix(diffuse, color * environment, metalness);
    gl_FragColor = composeColor(shaded, alpha, alpha * (mix(0.4, 0.95, metalness) * highlight + 0.18 * fresnel));
  }
`;

const GLASS_SHADER = /* glsl */ `
  uniform vec3 markColor;
  uniform float innerRadiusRatio;
  uniform float floorZ;
  uniform float rimZ;
  uniform float majorSpacingM;

  void main() {
    float lateral = getLateralPosition();
    float edge = abs(lateral);
    float alpha = 0.04 + 0.22 * pow(edge, 6.0) + 0.25 * drawLine(edge - innerRadiusRatio, 0.002)
      + 0.4 * smoothstep(1.0 - 2.5 * fwidth(edge), 1.0, edge);

    #ifdef FLIP_SIDED
      gl_FragColor = composeColor(color, 0.6 * alpha, 0.08 * drawSoftBand(lateral, -0.3, 0.25));
    #else
      float heightM = vPosition.z - floorZ;
      float heightRatio = heightM / (rimZ - floorZ);
      float taper = smoothstep(0.0, 0.12, heightRatio) * (1.0 - smoothstep(0.9, 1.0, heightRatio));
      float highlight = taper * (0.55 * drawSoftBand(lateral, 0.58, 0.11) + 0.3 * drawSoftBand(lateral, 0.76, 0.03)
        + 0.22 * drawSoftBand(lateral, -0.8, 0.06));

      float majorMark = drawRepeatedLines(heightM, majorSpacingM) * drawLine(lateral + 0.62, 0.38);
      float minorMark = drawRepeatedLines(heightM, majorSpacingM / 5.0) * drawLine(lateral + 0.78, 0.22);
      float mark = max(majorMark, 0.7 * minorMark) * step(0.001, heightM) * step(heightRatio, 0.95);
      gl_FragColor = composeColor(mix(color, markColor, mark), max(alpha, 0.85 * mark), highlight);
    #endif
  }
`;

const LIQUID_SHADER = /* glsl */ `
  uniform float floorZ;
  uniform float surfaceZ;

  void main() {
    float lateral = getLateralPosition();
    float chordRatio = sqrt(max(1.0 - lateral * lateral, 0.0));
    float depthRatio = (surfaceZ - vPosition.z) / (surfaceZ - floorZ);
    // The column focuses the key light on its far side, and refraction darkens its edges.
    float caustic = drawSoftBand(lateral, -0.25, 0.75);
    vec3 absorbed = pow(color, vec3(0.9 + 0.55 * depthRatio + 0.8 * (1.0 - chordRatio) - 0.3 * caustic));
    vec3 shaded = absorbed * (0.6 + 0.4 * chordRatio);

    #ifdef FLIP_SIDED
      gl_FragColor = composeColor(shaded, 0.72, 0.06 * caustic);
    #else
      gl_FragColor = composeColor(shaded, 0.16 + 0.5 * pow(1.0 - chordRatio, 1.5), 0.0);
    #endif
  }
`;

const SURFACE_SHADER = /* glsl */ `
  uniform float radiusM;

  void main() {
    float radiusRatio = length(vPosition.xy) / radiusM;
    float meniscus = smoothstep(0.8, 1.0, radiusRatio);
    float sheen = 0.5 + 0.5 * getLateralPosition() * radiusRatio;
    gl_FragColor = composeColor(pow(color, vec3(0.7 + 0.6 * meniscus)), 0.7, 0.3 * sheen * (1.0 - meniscus));
  }
`;

const BENCH_SHADER = /* glsl */ `
  uniform float footRadiusM;
  uniform float fadeRadiusM;
  uniform float gridSpacingM;
  uniform float gridAlpha;

  void main() {
    float radiusM = length(vPosition.xy);
    float lines = max(drawRepeatedLines(vPosition.x, gridSpacingM), drawRepeatedLines(vPosition.y, gridSpacingM));
    vec4 grid = composeColor(color, gridAlpha * lines * (1.0 - smoothstep(0.1, 1.0, radiusM / fadeRadiusM)), 0.0);

    float gapRatio = max(radiusM / footRadiusM - 0.97, 0.0);
    float shadow = 0.4 * exp(-14.0 * gapRatio) + 0.2 * exp(-2.2 * gapRatio * gapRatio - 1.5 * gapRatio);
    gl_FragColor = mix(grid, vec4(0.0, 0.0, 0.0, 1.0), shadow);
  }
`;

type UniformValues = Record<string, number | string>;

/** String values of `uniformValues` are CSS colours. */
function createMaterial(fragmentShader: string, uniformValues: UniformValues): ShaderMaterialParameters {
  const uniforms = Object.entries(uniformValues).map(([name, value]) => [
    name,
    { value: typeof value === 'string' ? new Color(value) : value },
  ]);
  return {
    vertexShader: VERTEX_SHADER,
    fragmentShader: SHARED_FUNCTIONS + fragmentShader,
    uniforms: Object.fromEntries(uniforms),
    premultipliedAlpha: true,
    transparent: true,
    depthWrite: false,
  };
}

export function createSolidMaterial(color: string, metalness: number, alpha = 1): ShaderMaterialParameters {
  const isOpaque = alpha === 1;
  const material = createMaterial(SOLID_SHADER, { color, metalness, alpha });
  return { ...material, transparent: !isOpaque, depthWrite: isOpaque };
}

export function createGlassMaterial(uniformValues: {
  color: string;
  markColor: string;
  innerRadiusRatio: number;
  floorZ: number;
  rimZ: number;
  majorSpacingM: number;
}): ShaderMaterialParameters {
  return createMaterial(GLASS_SHADER, uniformValues);
}

export function createLiquidMaterial(
  color: string,
  floorZ: number,
  surfaceZ: number,
): ShaderMaterialParameters {
  return createMaterial(LIQUID_SHADER, { color, floorZ, surfaceZ });
}

export function createSurfaceMaterial(color: string, radiusM: number): ShaderMaterialParameters {
  return createMaterial(SURFACE_SHADER, { color, radiusM });
}

export function createBenchMaterial(uniformValues: {
  color: string;
  footRadiusM: number;
  fadeRadiusM: number;
  gridSpacingM: number;
  gridAlpha: number;
}): ShaderMaterialParameters {
  return createMaterial(BENCH_SHADER, uniformValues);
}
