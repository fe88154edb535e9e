import { Skia, type SkRuntimeEffect, type SkShader } from '@shopify/react-native-skia';
import type { PageFilter } from '@/core/model';

const SOURCE = `
uniform shader page;
uniform shader illumination;
uniform float saturation;
uniform float blackPoint;
uniform float whitePoint;

const float3 LUMA_WEIGHTS = float3(0.299, 0.587, 0.114);

half4 main(float2 position) {
  float3 color = page.eval(position).rgb / max(illumination.eval(position).rgb, 0.01);
  color = mix(float3(dot(color, LUMA_WEIGHTS)), color, saturation);
  return half4(saturate((color - blackPoint) / (whitePoint - blackPoint)), 1);
}`;

/** Reflectances, 0–1, that become black and white. */
export interface Levels {
  blackPoint: number;
  whitePoint: number;
}

/** A steep ramp instead of a threshold keeps the edges of letters smooth and pencil visible. */
const BLACK_AND_WHITE_LEVELS: Levels = { blackPoint: 0.6, whitePoint: 0.86 };

let effect: SkRuntimeEffect | null = null;

/** Divides `page` by `illumination`, stretches the contrast to `levels` and applies `filter`. */
export function createPageShader(
  page: SkShader,
  illumination: SkShader,
  levels: Levels,
  filter: PageFilter,
): SkShader {
  effect ??= Skia.RuntimeEffect.Make(SOURCE);
  if (!effect) throw new Error('RuntimeEffect.Make failed for the page shader');
  const saturation = filter === 'color' ? 1 : 0;
  const { blackPoint, whitePoint } = filter === 'blackAndWhite' ? BLACK_AND_WHITE_LEVELS : levels;
  return effect.makeShaderWithChildren([saturation, blackPoint, whitePoint], [page, illumination]);
}
