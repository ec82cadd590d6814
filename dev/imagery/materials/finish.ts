import { sampleFractalNoise, sampleNoise } from '../noise';
import { getFraction, mix, parseColor, scale, smoothStep } from '../vector';
import { createBondLayout } from './layouts';
import type { Texture } from './texture';

/** Limewash or plaster with overlapping trowel marks; `contrast` is 0 for an even coat. */
export function createPlaster(hex: string, contrast: number): Texture {
  const color = parseColor(hex);
  return (u, v) => {
    const warp = sampleFractalNoise(u * 5, v * 5, 3);
    const stroke = sampleFractalNoise((u + v) * 4 + warp * 2, (u - v) * 7, 5);
    const ridge =
      smoothStep(0, 0.03, stroke) + smoothStep(0.14, 0.16, stroke) + smoothStep(-0.16, -0.13, stroke);
    const grit = sampleNoise(u * 420, v * 420);
    return {
      color: scale(color, 1 + (stroke * 0.2 + (ridge - 1.5) * 0.03 + warp * 0.25 + grit * 0.1) * contrast),
      height: (ridge * 0.0004 + grit * 0.0003) * contrast,
      gloss: 0,
    };
  };
}

/** Brush strokes of three paints over a plastered wall. */
export function createPaintStrokes(wallColor: string, paintColors: string[]): Texture {
  const wall = createPlaster(wallColor, 0.35);
  const paints = paintColors.map(parseColor);
  return (u, v) => {
    const texel = wall(u, v);
    paints.forEach((paint, index) => {
      const across = v + u * 0.22 - 0.125 - index * 0.115 + sampleNoise(u * 7, index * 5) * 0.014;
      const bristle = sampleFractalNoise(u * 7 + index * 9, across * 330, 3);
      const withinWidth = smoothStep(0.063, 0.061, Math.abs(across) + sampleNoise(u * 90, index) * 0.002);
      const withinLength = smoothStep(0, 0.012, 0.33 + (index % 2) * 0.035 - u + bristle * 0.11);
      const coverage = withinWidth * withinLength;
      texel.color = mix(texel.color, scale(paint, 1 + bristle * 0.14), coverage);
      texel.height += coverage * (0.0004 + bristle * 0.0005);
    });
    return texel;
  };
}

/** Plain weave with slubs; `threadWidth` is in metres. */
export function createWeave(hex: string, threadWidth: number): Texture {
  const color = parseColor(hex);
  return (u, v) => {
    const x = u / threadWidth + (sampleNoise(u * 30, v * 30) * 0.002) / threadWidth;
    const y = v / threadWidth + (sampleNoise(u * 30 + 7, v * 30) * 0.002) / threadWidth;
    const isWarpOnTop = (Math.floor(x) + Math.floor(y)) % 2 === 0;
    const slub = isWarpOnTop ? sampleNoise(Math.floor(x), v * 22) : sampleNoise(u * 16, Math.floor(y));
    const profile = Math.sin(getFraction(isWarpOnTop ? x : y) * Math.PI);
    return {
      color: scale(color, 0.84 + profile * 0.22 + slub * 0.42),
      height: profile * threadWidth * 0.1,
      gloss: 0,
    };
  };
}

/** Overlapping fans printed on linen. */
export function createFanWallpaper(groundColor: string, inkColor: string): Texture {
  const radius = 0.075;
  const linen = createWeave(groundColor, 0.0026);
  const ink = parseColor(inkColor);
  return (u, v) => {
    const getRowDistance = (row: number): number =>
      Math.hypot((getFraction(u / (2 * radius) + row / 2) - 0.5) * 2, v / radius - row / 2);
    const row = Math.floor((2 * v) / radius);
    const distance = [row + 2, row + 1, row].map(getRowDistance).find((value) => value < 1) ?? 1;
    const coverage = smoothStep(0.72, 0.8, getFraction(distance * 5));
    const texel = linen(u, v);
    return { ...texel, color: mix(scale(texel.color, 0.7 + distance * 0.4), ink, coverage * 0.8) };
  };
}

/** Perforated acoustic board, 300 mm square. */
export function createAcousticPanel(hex: string): Texture {
  const board = createPlaster(hex, 0.15);
  const panels = createBondLayout(0.3, 0.3);
  const holes = createBondLayout(0.025, 0.025);
  return (u, v) => {
    const { edgeDistance } = panels(u, v);
    const { along, across } = holes(u, v);
    const hole = edgeDistance > 0.025 ? smoothStep(0.0056, 0.004, Math.hypot(along, across)) : 0;
    const recess = Math.max(hole, smoothStep(0.004, 0.001, edgeDistance) * 0.7);
    const texel = board(u, v);
    return { color: scale(texel.color, 1 - recess * 0.88), height: texel.height - recess * 0.001, gloss: 0 };
  };
}
