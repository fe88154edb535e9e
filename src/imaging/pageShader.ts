import {
  Skia,
  type SkImage,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';
import { FULL_FRAME, type Quad, type Size } from '@/core/geometry';
import type { PageFilter } from '@/core/model';
import type { Illumination } from '@/core/photos';
import { runWithDisposal } from './disposal';
import { createImage } from './pixels';
import { createQuadShader } from './sampling';

const SOURCE = `
uniform shader page;
uniform shader background;
uniform float saturation;
uniform float blackPoint;
uniform float whitePoint;
uniform float3 falloff;
uniform float maxFalloff;

const float3 LUMA_WEIGHTS = float3(0.299, 0.587, 0.114);

half4 main(float2 position) {
  float3 color = page.eval(position).rgb / max(background.eval(position).rgb, 0.01);
  color = mix(float3(dot(color, LUMA_WEIGHTS)), color, saturation);
  color = saturate((color - blackPoint) / (whitePoint - blackPoint));
  float dimming = clamp(dot(falloff, float3(position, 1)), 0, maxFalloff);
  return half4(color * (1 - dimming), 1);
}`;

/** Paper keeps a trace of the light's page-wide falloff: it ends between 250 and 255. */
const FALLOFF_STRENGTH = 0.5;
const MAX_FALLOFF = 0.02;

let effect: SkRuntimeEffect | null = null;

/** A page located in a photo. */
export interface PageRegion {
  photo: SkImage;
  corners: Quad;
  /** Of the straightened page. */
  size: Size;
}

/** Straightens the page, evens out its light and applies `filter`, in one pass. */
export function createPageShader(
  { photo, corners, size }: PageRegion,
  { background, levels, threshold, falloff }: Illumination,
  filter: PageFilter,
): SkShader {
  const isBlackAndWhite = filter === 'blackAndWhite';
  const { blackPoint, whitePoint } = isBlackAndWhite ? threshold : levels;
  const pixelFalloff = [falloff.slopeX / size.width, falloff.slopeY / size.height, falloff.offset];
  const uniforms = [
    filter === 'color' ? 1 : 0,
    blackPoint,
    whitePoint,
    ...pixelFalloff.map((coefficient) => FALLOFF_STRENGTH * coefficient),
    isBlackAndWhite ? 0 : MAX_FALLOFF,
  ];
  return runWithDisposal((track) => {
    effect ??= Skia.RuntimeEffect.Make(SOURCE);
    if (!effect) throw new Error('RuntimeEffect.Make failed for the page shader');
    return effect.makeShaderWithChildren(uniforms, [
      track(createQuadShader(photo, corners, size)),
      track(createQuadShader(track(createImage(background)), FULL_FRAME, size)),
    ]);
  });
}
