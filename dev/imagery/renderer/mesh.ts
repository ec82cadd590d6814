import { range, zip } from 'es-toolkit';
import { add, createVector, cross, dot, normalize, subtract, type Vector } from '../vector';
import type { Material } from './material';

/** Metres: x to the right, y up, z towards the camera. */
export type Point = readonly [x: number, y: number, z: number];
export type Profile = readonly (readonly [radius: number, y: number])[];

interface Vertex {
  position: Vector;
  normal: Vector;
}

export interface Triangle {
  vertices: [Vertex, Vertex, Vertex];
  material: Material;
}

export type Mesh = Triangle[];

const EPSILON = 1e-5;

function hasArea({ vertices: [a, b, c] }: Triangle): boolean {
  const normal = cross(subtract(b.position, a.position), subtract(c.position, a.position));
  return dot(normal, normal) > 1e-16;
}

/** Triangulates a grid of points. Normals are central differences, so large faces stay flat. */
export function createGrid(material: Material, rows: Vector[][]): Mesh {
  const vertexRows = rows.map((row, rowIndex) =>
    row.map((position, column) => {
      const tangent = subtract(row[column + 1] ?? position, row[column - 1] ?? position);
      const bitangent = subtract(
        rows[rowIndex + 1]?.[column] ?? position,
        rows[rowIndex - 1]?.[column] ?? position,
      );
      return { position, normal: normalize(cross(tangent, bitangent)) };
    }),
  );
  return getAdjacentPairs(vertexRows)
    .flatMap(([lower, upper]) => getAdjacentPairs(zip(lower, upper)))
    .flatMap(([[a, b], [c, d]]): Mesh => [
      { material, vertices: [a, c, b] },
      { material, vertices: [c, d, b] },
    ])
    .filter(hasArea);
}

function getAdjacentPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return zip(items.slice(0, -1), items.slice(1));
}

/** Samples `getPoint` over the unit square. */
export function createSurface(
  material: Material,
  columnCount: number,
  rowCount: number,
  getPoint: (u: number, v: number) => Point,
): Mesh {
  const rows = range(rowCount + 1).map((row) =>
    range(columnCount + 1).map((column) => createVector(...getPoint(column / columnCount, row / rowCount))),
  );
  return createGrid(material, rows);
}

/** An axis-aligned box with sharp edges between two opposite corners. */
export function createBlock(material: Material, [x0, y0, z0]: Point, [x1, y1, z1]: Point): Mesh {
  return [
    ...[x0, x1].map((x) => createSurface(material, 1, 1, (u, v) => [x, u ? y1 : y0, v ? z1 : z0])),
    ...[y0, y1].map((y) => createSurface(material, 1, 1, (u, v) => [u ? x1 : x0, y, v ? z1 : z0])),
    ...[z0, z1].map((z) => createSurface(material, 1, 1, (u, v) => [u ? x1 : x0, v ? y1 : y0, z])),
  ].flat();
}

/** Revolves `profile` around the y axis, with straight sides of `extraWidth` and `extraDepth` between the quadrants. */
export function createLathe(material: Material, profile: Profile, extraWidth = 0, extraDepth = 0): Mesh {
  const segmentCount = Math.max(...profile.map(([radius]) => radius)) < 0.035 ? 3 : 8;
  const rows = profile.map(([radius, y]) => {
    const factor = radius === 0 ? EPSILON : 1;
    const ring = range(4).flatMap((quadrant) => {
      const middleAngle = ((quadrant + 0.5) * Math.PI) / 2;
      const centerX = (Math.sign(Math.sin(middleAngle)) * extraWidth * factor) / 2;
      const centerZ = (Math.sign(-Math.cos(middleAngle)) * extraDepth * factor) / 2;
      return range(segmentCount + 1).map((segment) => {
        const angle = ((quadrant + segment / segmentCount) * Math.PI) / 2;
        return createVector(
          centerX + (radius + EPSILON) * Math.sin(angle),
          y,
          centerZ - (radius + EPSILON) * Math.cos(angle),
        );
      });
    });
    return extraWidth > 0 ? [...ring.slice(-1), ...ring] : ring;
  });
  return createGrid(material, rows);
}

/** Rounds the corners of `profile` with two passes of Chaikin's algorithm. */
export function smoothProfile(profile: Profile): Profile {
  const cutCorners = (points: Profile): Profile => [
    ...points.slice(0, 1),
    ...getAdjacentPairs(points).flatMap(([[radius0, y0], [radius1, y1]]) =>
      [0.25, 0.75].map(
        (weight) => [radius0 + (radius1 - radius0) * weight, y0 + (y1 - y0) * weight] as const,
      ),
    ),
    ...points.slice(-1),
  ];
  return cutCorners(cutCorners(profile));
}

/** A box standing on the origin, with `cornerRadius` in plan and `edgeRadius` on its top and bottom edges. */
export function createSlab(
  material: Material,
  [width, height, depth]: Point,
  cornerRadius: number,
  edgeRadius = 0.004,
): Mesh {
  const arc = range(4).map((step) => {
    const angle = (step * Math.PI) / 6;
    return [
      cornerRadius + EPSILON - edgeRadius * (1 - Math.sin(angle)),
      edgeRadius * (1 - Math.cos(angle)),
    ] as const;
  });
  const upperArc = arc.map(([radius, y]) => [radius, height - y] as const).reverse();
  return createLathe(
    material,
    [[0, 0], ...arc, ...upperArc, [0, height]],
    width - 2 * cornerRadius,
    depth - 2 * cornerRadius,
  );
}

export function createCylinder(material: Material, radius: number, height: number): Mesh {
  return createSlab(material, [2 * radius, height, 2 * radius], radius);
}

export function createSphere(material: Material, radius: number): Mesh {
  return createLathe(
    material,
    range(15).map((step) => [
      radius * Math.sin((step * Math.PI) / 14),
      -radius * Math.cos((step * Math.PI) / 14),
    ]),
  );
}

/** Sweeps a circle along `path`. */
export function createTube(material: Material, radius: number, path: Point[]): Mesh {
  const centers = path.map((point) => createVector(...point));
  const rows = centers.map((center, index) => {
    const tangent = normalize(subtract(centers[index + 1] ?? center, centers[index - 1] ?? center));
    const side = normalize(cross(tangent, createVector(0.83, 0.05, 0.55)));
    const up = cross(tangent, side);
    return range(9).map((step) => {
      const cosine = radius * Math.cos((step * Math.PI) / 4);
      const sine = radius * Math.sin((step * Math.PI) / 4);
      return add(
        center,
        createVector(
          side.x * cosine + up.x * sine,
          side.y * cosine + up.y * sine,
          side.z * cosine + up.z * sine,
        ),
      );
    });
  });
  return createGrid(material, rows);
}

/** Rotates `mesh` by `pitch` about x, then by `yaw` about y (radians), and translates it by `offset`. */
export function transformMesh(mesh: Mesh, offset: Point, yaw = 0, pitch = 0): Mesh {
  const translation = createVector(...offset);
  const rotateVector = ({ x, y, z }: Vector): Vector => {
    const pitchedZ = y * Math.sin(pitch) + z * Math.cos(pitch);
    const pitchedY = y * Math.cos(pitch) - z * Math.sin(pitch);
    return createVector(
      x * Math.cos(yaw) + pitchedZ * Math.sin(yaw),
      pitchedY,
      pitchedZ * Math.cos(yaw) - x * Math.sin(yaw),
    );
  };
  const transformVertex = ({ position, normal }: Vertex): Vertex => ({
    position: add(rotateVector(position), translation),
    normal: rotateVector(normal),
  });
  return mesh.map(({ material, vertices: [a, b, c] }) => ({
    material,
    vertices: [transformVertex(a), transformVertex(b), transformVertex(c)],
  }));
}
