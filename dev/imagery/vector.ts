export interface Vector {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export const createVector = (x: number, y: number, z: number): Vector => ({ x, y, z });
export const add = (a: Vector, b: Vector): Vector => createVector(a.x + b.x, a.y + b.y, a.z + b.z);
export const subtract = (a: Vector, b: Vector): Vector => createVector(a.x - b.x, a.y - b.y, a.z - b.z);
export const multiply = (a: Vector, b: Vector): Vector => createVector(a.x * b.x, a.y * b.y, a.z * b.z);
export const scale = (a: Vector, factor: number): Vector =>
  createVector(a.x * factor, a.y * factor, a.z * factor);
export const dot = (a: Vector, b: Vector): number => a.x * b.x + a.y * b.y + a.z * b.z;
export const normalize = (a: Vector): Vector => scale(a, 1 / Math.sqrt(dot(a, a)));
export const cross = (a: Vector, b: Vector): Vector =>
  createVector(a.y * b.z - a.z * b.y, a.z * b.x - a.x * b.z, a.x * b.y - a.y * b.x);

/** Returns `a + b * factor`. */
export const addScaled = (a: Vector, b: Vector, factor: number): Vector =>
  createVector(a.x + b.x * factor, a.y + b.y * factor, a.z + b.z * factor);

export const mix = (a: Vector, b: Vector, weight: number): Vector => addScaled(a, subtract(b, a), weight);
export const clampUnit = (value: number): number => Math.min(1, Math.max(0, value));
export const getFraction = (value: number): number => value - Math.floor(value);

/** Hermite interpolation from 0 at `start` to 1 at `end`; `start` may exceed `end`. */
export function smoothStep(start: number, end: number, value: number): number {
  const ratio = clampUnit((value - start) / (end - start));
  return ratio * ratio * (3 - 2 * ratio);
}

export const GAMMA = 2.2;

/** Converts `#rrggbb` to linear RGB. */
export function parseColor(hex: string): Vector {
  const parseChannel = (index: number): number => (parseInt(hex.slice(index, index + 2), 16) / 255) ** GAMMA;
  return createVector(parseChannel(1), parseChannel(3), parseChannel(5));
}

/** Returns the element of `items` at `ratio` (0 to 1) of its length. */
export function selectItem<Item>(items: readonly Item[], ratio: number): Item {
  const item = items[Math.floor(getFraction(ratio) * items.length)];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}
