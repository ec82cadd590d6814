import { sampleFractalNoise, sampleNoise } from '../noise';
import { clampUnit, getFraction, mix, parseColor, scale, smoothStep } from '../vector';
import type { Layout } from './layouts';
import type { Texture } from './texture';

/** Flat-sawn boards: each is a slightly inclined cut through the growth rings of a log. */
export function createWood(layout: Layout, lightColor: string, darkColor: string): Texture {
  const light = parseColor(lightColor);
  const dark = parseColor(darkColor);
  return (u, v) => {
    const { along, across, edgeDistance, random } = layout(u, v);
    const offset = random * 173;
    const warp = sampleFractalNoise(along * 3 + offset, across * 16, 3);
    const lateral = across + (getFraction(offset) - 0.5) * 0.12;
    const radius = Math.hypot(lateral, 0.045 + along * 0.045) + warp * 0.016;
    const ring = getFraction(radius * 170 + sampleNoise(radius * 70, offset) * 1.5);
    const lateWood = smoothStep(0.35, 0.88, ring) * smoothStep(1, 0.88, ring);
    const pores = sampleNoise(along * 45 + offset, across * 750);
    const streak = sampleFractalNoise(along * 2.5 + offset, across * 70, 3);
    const darkness = 0.05 + random * 0.42 + lateWood * (0.3 + pores * 0.45) + streak * 0.55 + pores * 0.2;
    const coverage = smoothStep(0, 0.0016, edgeDistance);
    return {
      color: scale(mix(light, dark, clampUnit(darkness)), 0.5 + coverage * 0.5),
      height: coverage * 0.0004 + pores * 0.00004,
      gloss: 0.25,
    };
  };
}

/** Mills half-round reeds, `pitch` metres apart, into `texture`. */
export function addReeding(texture: Texture, pitch: number): Texture {
  return (u, v) => {
    const texel = texture(u, v);
    const profile = Math.sin(getFraction(u / pitch) * Math.PI);
    const occlusion = 0.25 + 0.75 * smoothStep(0, 0.7, profile);
    return { ...texel, color: scale(texel.color, occlusion), height: profile * pitch * 0.25 };
  };
}
