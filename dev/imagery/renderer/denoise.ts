import { addScaled, dot, scale, subtract, type Vector } from '../vector';

/** An image of vectors, stored as 32-bit floats. */
export class VectorBuffer {
  private readonly values: Float32Array;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.values = new Float32Array(width * height * 3);
  }

  get(index: number): Vector {
    const { values } = this;
    return { x: values[index * 3] ?? 0, y: values[index * 3 + 1] ?? 0, z: values[index * 3 + 2] ?? 0 };
  }

  set(index: number, { x, y, z }: Vector): void {
    this.values[index * 3] = x;
    this.values[index * 3 + 1] = y;
    this.values[index * 3 + 2] = z;
  }
}

export interface GeometryBuffers {
  positions: VectorBuffer;
  normals: VectorBuffer;
}

const PLANE_TOLERANCE = 0.008;

/** 1 for two pixels on the same plane, falling to 0 across a crease or a depth edge. */
function getSimilarity(
  { positions, normals }: GeometryBuffers,
  index: number,
  neighborIndex: number,
): number {
  const normal = normals.get(index);
  const alignment = Math.max(0, dot(normal, normals.get(neighborIndex)) * 8 - 7);
  const planeDistance = Math.abs(dot(normal, subtract(positions.get(neighborIndex), positions.get(index))));
  return alignment * Math.max(0, 1 - planeDistance / PLANE_TOLERANCE);
}

function applyFilterPass(source: VectorBuffer, geometry: GeometryBuffers, stride: number): VectorBuffer {
  const result = new VectorBuffer(source.width, source.height);
  const pixelCount = source.width * source.height;
  for (let index = 0; index < pixelCount; index++) {
    const before = Math.max(0, index - stride);
    const after = Math.min(pixelCount - 1, index + stride);
    const weightBefore = 0.7 * getSimilarity(geometry, index, before);
    const weightAfter = 0.7 * getSimilarity(geometry, index, after);
    const sum = addScaled(
      addScaled(source.get(index), source.get(before), weightBefore),
      source.get(after),
      weightAfter,
    );
    result.set(index, scale(sum, 1 / (1 + weightBefore + weightAfter)));
  }
  return result;
}

/** Separable edge-avoiding à-trous filter, with one horizontal and one vertical pass for each of `steps` (pixels). */
export function denoiseBuffer(
  source: VectorBuffer,
  geometry: GeometryBuffers,
  steps: number[],
): VectorBuffer {
  return steps
    .flatMap((step) => [step, step * source.width])
    .reduce((buffer, stride) => applyFilterPass(buffer, geometry, stride), source);
}
