import { findVoronoiCell, sampleFractalNoise, sampleNoise } from '../noise';
import { clampUnit, getFraction, mix, parseColor, scale, selectItem, smoothStep } from '../vector';
import type { Texture } from './texture';

/** Veins are the edges of warped Voronoi cells, at two scales. */
export function createMarble(groundColor: string, cloudColor: string, veinColor: string): Texture {
  const ground = parseColor(groundColor);
  const cloud = parseColor(cloudColor);
  const vein = parseColor(veinColor);
  return (u, v) => {
    const x = (u + v * 0.8) * 2.6 + sampleFractalNoise(u * 4, v * 4, 7) * 0.75;
    const y = (v - u * 0.8) * 0.9 + sampleFractalNoise(u * 4 + 9, v * 4, 5) * 0.5;
    const majorDistance = findVoronoiCell(x, y).edgeDistance;
    const minorDistance = findVoronoiCell(x * 2.9 + 4, y * 3.6).edgeDistance;
    const strength = smoothStep(-0.35, 0.3, sampleNoise(u * 5 + 3, v * 5));
    const mottle = sampleFractalNoise(x * 5, y * 7, 6);
    const majorVein =
      Math.exp(-majorDistance / (0.002 + 0.014 * strength)) * (0.45 + strength * 0.6 + mottle);
    const minorVein = Math.exp(-minorDistance / 0.009) * (0.5 - strength * 0.35 + mottle);
    const halo = Math.exp(-majorDistance / 0.08) * strength;
    const base = mix(ground, cloud, clampUnit(0.15 + mottle * 0.9 + halo * 0.7));
    return { color: mix(base, vein, clampUnit(Math.max(majorVein, minorVein))), height: 0, gloss: 0.6 };
  };
}

export function createTravertine(lightColor: string, darkColor: string): Texture {
  const light = parseColor(lightColor);
  const dark = parseColor(darkColor);
  return (u, v) => {
    const layer = v + sampleFractalNoise(u * 4, v * 6, 4) * 0.035;
    const band = sampleFractalNoise(u * 0.9, layer * 30, 6);
    const pore = smoothStep(0.24, 0.36, sampleFractalNoise(u * 60, layer * 260, 3) + band * 0.45);
    const color = mix(light, dark, clampUnit(0.35 + band * 1.5));
    return { color: scale(color, 1 - pore * 0.35), height: pore * -0.0004, gloss: 0.2 };
  };
}

export function createTerrazzo(groundColor: string, chipColors: string[], chipSize: number): Texture {
  const ground = parseColor(groundColor);
  const palette = chipColors.map(parseColor);
  return (u, v) => {
    const roughness = sampleNoise(u * 170, v * 170);
    let color = scale(ground, 1 + sampleNoise(u * 500, v * 500) * 0.12);
    for (const size of [chipSize / 6, chipSize / 2.5, chipSize]) {
      const { random, edgeDistance } = findVoronoiCell(u / size, v / size);
      const inset = 0.07 + getFraction(random * 37) * 0.36;
      const coverage = smoothStep(inset, inset + 0.0005 / size, edgeDistance + roughness * 0.02);
      color = mix(color, scale(selectItem(palette, random), 1 + roughness * 0.18), coverage);
    }
    return { color, height: 0, gloss: 0.35 };
  };
}
