import { mapValues } from 'es-toolkit';
import { TEXTURES } from '../materials/catalog';
import { createWeave } from '../materials/finish';
import { createEmitter, createMetal, createSolid, createTextured, type Material } from '../renderer/material';
import { createVector } from '../vector';

export const FINISHES = mapValues(TEXTURES, createTextured);

export const WHITE_PAINT = createSolid('#eeebe4');
export const CLAY = createSolid('#b87552');
export const PORCELAIN = createSolid('#f2f1ed', 1);
export const BLACK_STEEL = createSolid('#242524', 0.3);
export const BRASS = createMetal('#e0b872');
export const OPAL_GLASS = createEmitter('#ffd9a0', 6);
export const LED_STRIP = createEmitter('#ffd29a', 14);
export const MIRROR: Material = { kind: 'mirror', color: createVector(0.9, 0.9, 0.9), gloss: 1 };

export function createFabric(hex: string): Material {
  return createTextured(createWeave(hex, 0.005));
}
