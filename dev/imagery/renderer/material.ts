import type { Texture } from '../materials/texture';
import { addScaled, createVector, parseColor, scale, type Vector } from '../vector';

export interface Material {
  kind: 'dielectric' | 'metal' | 'mirror' | 'emitter';
  /** Mean albedo, or the radiance of an emitter. */
  color: Vector;
  gloss: number;
  texture?: Texture;
}

export function createSolid(hex: string, gloss = 0): Material {
  return { kind: 'dielectric', color: parseColor(hex), gloss };
}

export function createMetal(hex: string): Material {
  return { kind: 'metal', color: parseColor(hex), gloss: 0.8 };
}

export function createEmitter(hex: string, intensity: number): Material {
  return { kind: 'emitter', color: scale(parseColor(hex), intensity), gloss: 0 };
}

export function createTextured(texture: Texture): Material {
  const sampleCount = 200;
  let color = createVector(0, 0, 0);
  for (let index = 0; index < sampleCount; index++) {
    color = addScaled(color, texture(index * 0.0137, index * 0.0291).color, 1 / sampleCount);
  }
  return { kind: 'dielectric', color, gloss: 0, texture };
}
