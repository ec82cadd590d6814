import { subtract } from '../vector';
import type { Mesh, Triangle } from './mesh';

interface Bounds {
  minX: number;
  minY: number;
  minZ: number;
  maxX: number;
  maxY: number;
  maxZ: number;
}

interface Face {
  triangle: Triangle;
  bounds: Bounds;
}

/** A bounding volume hierarchy in depth-first order, packed into typed arrays for memory locality. */
export interface Bvh {
  /** `NODE_STRIDE` values a node: minimum xyz, maximum xyz, offset after its subtree, triangle index or -1. */
  nodes: Float32Array;
  /** `TRIANGLE_STRIDE` values a triangle: its first vertex and its two edges. */
  edges: Float32Array;
  triangles: Triangle[];
}

export const NODE_STRIDE = 8;
export const TRIANGLE_STRIDE = 9;

function mergeBounds(a: Bounds, b: Bounds): Bounds {
  return {
    minX: Math.min(a.minX, b.minX),
    minY: Math.min(a.minY, b.minY),
    minZ: Math.min(a.minZ, b.minZ),
    maxX: Math.max(a.maxX, b.maxX),
    maxY: Math.max(a.maxY, b.maxY),
    maxZ: Math.max(a.maxZ, b.maxZ),
  };
}

function getArea({ minX, minY, minZ, maxX, maxY, maxZ }: Bounds): number {
  return (maxX - minX) * (maxY - minY + maxZ - minZ) + (maxY - minY) * (maxZ - minZ);
}

/** Surface area heuristic cost of each prefix of `faces`. */
function getPrefixCosts(faces: Face[]): number[] {
  let bounds: Bounds | undefined;
  return faces.map((face, index) => {
    bounds = mergeBounds(bounds ?? face.bounds, face.bounds);
    return getArea(bounds) * (index + 1);
  });
}

const SORT_KEYS: ((face: Face) => number)[] = [
  ({ bounds }) => bounds.minX + bounds.maxX,
  ({ bounds }) => bounds.minY + bounds.maxY,
  ({ bounds }) => bounds.minZ + bounds.maxZ,
  // Separates walls and floors from the furniture that they enclose.
  ({ bounds }) => getArea(bounds),
];

function splitFaces(faces: Face[]): Face[][] {
  let best = { cost: Infinity, sorted: faces, index: 1 };
  for (const getKey of SORT_KEYS) {
    const sorted = [...faces].sort((a, b) => getKey(a) - getKey(b));
    const suffixCosts = getPrefixCosts([...sorted].reverse()).reverse();
    getPrefixCosts(sorted).forEach((prefixCost, index) => {
      const cost = prefixCost + (suffixCosts[index + 1] ?? Infinity);
      if (cost < best.cost) best = { cost, sorted, index: index + 1 };
    });
  }
  return [best.sorted.slice(0, best.index), best.sorted.slice(best.index)];
}

function appendNode(faces: Face[], nodes: number[], triangles: Triangle[]): void {
  const { minX, minY, minZ, maxX, maxY, maxZ } = faces.map((face) => face.bounds).reduce(mergeBounds);
  // A subtree with one triangle a leaf has 2n - 1 nodes.
  const endOffset = nodes.length + (2 * faces.length - 1) * NODE_STRIDE;
  const isLeaf = faces.length === 1;
  nodes.push(minX, minY, minZ, maxX, maxY, maxZ, endOffset, isLeaf ? triangles.length : -1);
  if (isLeaf) triangles.push(...faces.map((face) => face.triangle));
  else for (const half of splitFaces(faces)) appendNode(half, nodes, triangles);
}

export function buildBvh(mesh: Mesh): Bvh {
  const faces = mesh.map((triangle) => ({
    triangle,
    bounds: triangle.vertices
      .map(({ position: { x, y, z } }) => ({ minX: x, minY: y, minZ: z, maxX: x, maxY: y, maxZ: z }))
      .reduce(mergeBounds),
  }));
  const nodes: number[] = [];
  const triangles: Triangle[] = [];
  appendNode(faces, nodes, triangles);
  const edges = triangles
    .flatMap(({ vertices: [a, b, c] }) => [
      a.position,
      subtract(b.position, a.position),
      subtract(c.position, a.position),
    ])
    .flatMap(({ x, y, z }) => [x, y, z]);
  return { nodes: new Float32Array(nodes), edges: new Float32Array(edges), triangles };
}
