import type { Vector } from '../vector';

export interface Texel {
  /** Linear RGB albedo. */
  color: Vector;
  /** Relief in metres. */
  height: number;
  /** 0 is matt, 1 is glazed. */
  gloss: number;
}

/** A procedural surface. `u` and `v` are in metres. */
export type Texture = (u: number, v: number) => Texel;
