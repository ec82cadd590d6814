const SEED = 20270110;
const UINT32_RANGE = 2 ** 32;

/** Deterministic value in [0, 1) for an integer lattice point. Each `channel` is independent. */
export function hashCell(column: number, row: number, channel = 0): number {
  let hash = Math.imul(column, 374761393) ^ Math.imul(row, 668265263) ^ Math.imul(channel + SEED, 1274126177);
  hash = Math.imul(hash ^ (hash >>> 15), 2246822519);
  hash = Math.imul(hash ^ (hash >>> 13), 3266489917);
  return ((hash ^ (hash >>> 16)) >>> 0) / UINT32_RANGE;
}

/** Returns a seeded generator of values in [0, 1). */
export function createRandom(seed: number): () => number {
  let counter = 0;
  return () => {
    counter = (counter + 1) | 0;
    return hashCell(counter, seed);
  };
}

/** Smooth value noise in [-0.5, 0.5]. */
export function sampleNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const weightX = (x - column) ** 2 * (3 - 2 * (x - column));
  const weightY = (y - row) ** 2 * (3 - 2 * (y - row));
  const top = hashCell(column, row) * (1 - weightX) + hashCell(column + 1, row) * weightX;
  const bottom = hashCell(column, row + 1) * (1 - weightX) + hashCell(column + 1, row + 1) * weightX;
  return top * (1 - weightY) + bottom * weightY - 0.5;
}

/** Sum of rotated noise octaves, roughly in [-0.5, 0.5]. */
export function sampleFractalNoise(x: number, y: number, octaveCount: number): number {
  let sum = 0;
  let amplitude = 0.6;
  let octaveX = x;
  let octaveY = y;
  for (let octave = 0; octave < octaveCount; octave++) {
    const rotatedX = 1.6 * octaveX + 1.2 * octaveY + 17.3;
    octaveY = 1.6 * octaveY - 1.2 * octaveX + 5.1;
    octaveX = rotatedX;
    sum += amplitude * sampleNoise(octaveX / 2, octaveY / 2);
    amplitude *= 0.55;
  }
  return sum;
}

export interface VoronoiCell {
  /** Value in [0, 1), constant within the cell. */
  random: number;
  edgeDistance: number;
}

export function findVoronoiCell(x: number, y: number): VoronoiCell {
  let nearest = Infinity;
  let secondNearest = Infinity;
  let random = 0;
  for (let row = Math.floor(y) - 1; row <= Math.floor(y) + 1; row++) {
    for (let column = Math.floor(x) - 1; column <= Math.floor(x) + 1; column++) {
      const distance =
        (column + hashCell(column, row, 1) - x) ** 2 + (row + hashCell(column, row, 2) - y) ** 2;
      secondNearest = Math.min(secondNearest, Math.max(nearest, distance));
      if (distance < nearest) {
        nearest = distance;
        random = hashCell(column, row, 3);
      }
    }
  }
  return { random, edgeDistance: (secondNearest - nearest) / 2 };
}
