import { sampleFractalNoise, sampleNoise } from '../noise';
import { getFraction, mix, parseColor, scale, selectItem, smoothStep, type Vector } from '../vector';
import { createBondLayout, type Layout } from './layouts';
import type { Texture } from './texture';

interface CeramicOptions {
  layout: Layout;
  colors: string[];
  groutColor: string;
  gloss: number;
  /** Strength of the tone variation within one tile. */
  mottling: number;
}

/** Hand-made tile: every piece has its own tone, tilt and uneven edge. */
export function createCeramic({ layout, colors, groutColor, gloss, mottling }: CeramicOptions): Texture {
  const palette = colors.map(parseColor);
  const grout = parseColor(groutColor);
  return (u, v) => {
    const { along, across, edgeDistance, random } = layout(u, v);
    const offset = random * 211;
    const edge = edgeDistance + sampleNoise(u * 45, v * 45) * 0.0007;
    const coverage = smoothStep(0.001, 0.002, edge);
    const cloud = sampleFractalNoise(along * 17 + offset, across * 26, 5);
    const grit = sampleNoise(u * 600, v * 600);
    const rim = smoothStep(0.006, 0.001, edge) * gloss;
    const tone = 0.9 + getFraction(offset) * 0.2 + cloud * mottling + grit * 0.14 * (1 - gloss) + rim * 0.1;
    const tilt =
      across * (getFraction(offset * 7) - 0.5) * 0.07 + along * (getFraction(offset * 3) - 0.5) * 0.04;
    const ripple = sampleFractalNoise(along * 28 + offset, across * 38, 2) * 0.0017;
    return {
      color: mix(scale(grout, 1 + grit * 0.3), scale(selectItem(palette, random), tone), coverage),
      height: smoothStep(0, 0.005, edge) * 0.0013 + (tilt * 0.5 + ripple) * smoothStep(0, 0.008, edge),
      gloss: gloss * coverage,
    };
  };
}

/** Cuts `texture` into grouted tiles, each from a different part of the slab. */
export function cutIntoTiles(texture: Texture, layout: Layout, groutColor: string): Texture {
  const grout = parseColor(groutColor);
  return (u, v) => {
    const { edgeDistance, random } = layout(u, v);
    const texel = texture(u + random * 31, v + random * 17);
    const coverage = smoothStep(0.001, 0.0025, edgeDistance);
    return {
      color: mix(grout, scale(texel.color, 0.94 + random * 0.1), coverage),
      height: texel.height + coverage * 0.0006,
      gloss: texel.gloss * coverage,
    };
  };
}

/** Cement tile with a quatrefoil around a star. */
export function createEncaustic(groundColor: string, lineColor: string, accentColor: string): Texture {
  const size = 0.2;
  const ground = parseColor(groundColor);
  const line = parseColor(lineColor);
  const accent = parseColor(accentColor);
  const layout = createBondLayout(size, size);
  const fillShape = (base: Vector, color: Vector, distance: number): Vector =>
    mix(base, color, smoothStep(0.008, -0.008, distance));
  return (u, v) => {
    const { along, across, edgeDistance } = layout(u, v);
    const major = (2 * Math.max(Math.abs(along), Math.abs(across))) / size;
    const minor = (2 * Math.min(Math.abs(along), Math.abs(across))) / size;
    const quatrefoil = Math.hypot(major - 0.44, minor) - 0.42;
    const corner = Math.hypot(1 - major, 1 - minor);
    const diagonalPetal = Math.hypot((major + minor) * 0.4 - 0.2, (major - minor) * 1.3) - 0.1;
    let color = fillShape(ground, line, Math.abs(quatrefoil) - 0.055);
    color = fillShape(color, accent, Math.hypot((major - 0.36) * 0.45, minor) - 0.125);
    color = fillShape(
      color,
      line,
      Math.min(diagonalPetal, major + minor - 0.08, Math.abs(corner - 0.42) - 0.02),
    );
    color = fillShape(color, accent, Math.sqrt(1 - major) + Math.sqrt(1 - minor) - 0.62);
    const coverage = smoothStep(0.0004, 0.0014, edgeDistance);
    const wear = sampleFractalNoise(u * 30, v * 30, 6);
    return {
      color: scale(mix(color, ground, 0.06 + wear * 0.12), 0.6 + coverage * 0.4 + wear * 0.22),
      height: coverage * 0.0004,
      gloss: 0.15,
    };
  };
}
