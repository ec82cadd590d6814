import { addScaled, createVector, cross, dot, normalize, scale, subtract, type Vector } from '../vector';
import { NODE_STRIDE, TRIANGLE_STRIDE, type Bvh } from './build-bvh';
import type { Material } from './material';

export interface Hit {
  position: Vector;
  /** Faces the incoming ray. */
  normal: Vector;
  material: Material;
}

interface Intersection {
  triangleIndex: number;
  distance: number;
  /** Barycentric weights of the second and third vertex. */
  u: number;
  v: number;
}

const SURFACE_OFFSET = 0.0004;

const readValue = (values: Float32Array, offset: number): number => values[offset] ?? 0;
const readVector = (values: Float32Array, offset: number): Vector =>
  createVector(readValue(values, offset), readValue(values, offset + 1), readValue(values, offset + 2));

/** Möller–Trumbore intersection. */
function intersectTriangle(
  edges: Float32Array,
  triangleIndex: number,
  origin: Vector,
  direction: Vector,
): Intersection | null {
  const edge1 = readVector(edges, triangleIndex * TRIANGLE_STRIDE + 3);
  const edge2 = readVector(edges, triangleIndex * TRIANGLE_STRIDE + 6);
  const edgeNormal = cross(direction, edge2);
  const inverseDeterminant = 1 / dot(edge1, edgeNormal);
  const offset = subtract(origin, readVector(edges, triangleIndex * TRIANGLE_STRIDE));
  const u = dot(offset, edgeNormal) * inverseDeterminant;
  if (u < 0 || u > 1) return null;
  const offsetNormal = cross(offset, edge1);
  const v = dot(direction, offsetNormal) * inverseDeterminant;
  const distance = dot(edge2, offsetNormal) * inverseDeterminant;
  return v >= 0 && u + v <= 1 && distance > 0 ? { triangleIndex, distance, u, v } : null;
}

function findNearestIntersection(
  { nodes, edges }: Bvh,
  origin: Vector,
  direction: Vector,
): Intersection | null {
  const { x, y, z } = origin;
  const inverseX = 1 / direction.x;
  const inverseY = 1 / direction.y;
  const inverseZ = 1 / direction.z;
  // Offsets within a node of the planes through which the ray enters its box.
  const entryX = inverseX > 0 ? 0 : 3;
  const entryY = inverseY > 0 ? 1 : 4;
  const entryZ = inverseZ > 0 ? 2 : 5;
  let nearest: Intersection | null = null;
  let maxDistance = Infinity;
  let offset = 0;
  while (offset < nodes.length) {
    const near = Math.max(
      (readValue(nodes, offset + entryX) - x) * inverseX,
      (readValue(nodes, offset + entryY) - y) * inverseY,
      (readValue(nodes, offset + entryZ) - z) * inverseZ,
      0,
    );
    const far = Math.min(
      (readValue(nodes, offset + 3 - entryX) - x) * inverseX,
      (readValue(nodes, offset + 5 - entryY) - y) * inverseY,
      (readValue(nodes, offset + 7 - entryZ) - z) * inverseZ,
      maxDistance,
    );
    if (near > far) {
      offset = readValue(nodes, offset + 6) | 0;
      continue;
    }
    const triangleIndex = readValue(nodes, offset + 7) | 0;
    const intersection =
      triangleIndex < 0 ? null : intersectTriangle(edges, triangleIndex, origin, direction);
    if (intersection && intersection.distance < maxDistance) {
      nearest = intersection;
      maxDistance = intersection.distance;
    }
    offset += NODE_STRIDE;
  }
  return nearest;
}

/** Returns the nearest hit, offset from its surface so that it can be the origin of another ray. */
export function castRay(bvh: Bvh, origin: Vector, direction: Vector): Hit | null {
  const intersection = findNearestIntersection(bvh, origin, direction);
  const triangle = intersection && bvh.triangles[intersection.triangleIndex];
  if (!triangle) return null;
  const { u, v, distance, triangleIndex } = intersection;
  const { vertices, material } = triangle;
  const edgeOffset = triangleIndex * TRIANGLE_STRIDE;
  const faceNormal = normalize(
    cross(readVector(bvh.edges, edgeOffset + 3), readVector(bvh.edges, edgeOffset + 6)),
  );
  const side = dot(faceNormal, direction) > 0 ? -1 : 1;
  const normal = addScaled(
    addScaled(scale(vertices[0].normal, 1 - u - v), vertices[1].normal, u),
    vertices[2].normal,
    v,
  );
  return {
    position: addScaled(addScaled(origin, direction, distance), faceNormal, side * SURFACE_OFFSET),
    normal: normalize(scale(normal, side)),
    material,
  };
}
