import { range } from 'es-toolkit';
import type { Material } from '../renderer/material';
import { createBlock, createSlab, createSurface, transformMesh, type Mesh } from '../renderer/mesh';
import { BLACK_STEEL, BRASS, MIRROR, WHITE_PAINT } from './palette';

const ROOM_DEPTH = 7;
const WALL_THICKNESS = 0.16;

interface RoomOptions {
  width: number;
  height: number;
  floor: Material;
  backWall: Material;
  sideWall: Material;
  sillHeight: number;
  paneRowCount: number;
}

/** A room with its back wall at z = 0 and three windows on the left. A doorway behind the camera adds fill light. */
export function createRoom({
  width,
  height,
  floor,
  backWall,
  sideWall,
  sillHeight,
  paneRowCount,
}: RoomOptions): Mesh {
  const left = -width / 2;
  const outer = left - WALL_THICKNESS;
  const head = height - 0.3;
  const frameX = left - 0.1;
  const bays = [0, 2.3, 4.6].flatMap((z) => [
    createBlock(sideWall, [outer, sillHeight, z - 0.1], [left, head, z + 0.35]),
    ...range(4).map((index) => {
      const mullionZ = z + 0.35 + index * 0.607;
      return createBlock(BLACK_STEEL, [frameX, sillHeight, mullionZ], [frameX + 0.03, head, mullionZ + 0.03]);
    }),
  ]);
  const transoms = range(paneRowCount + 1).map((index) => {
    const y = sillHeight + (index * (head - sillHeight - 0.03)) / paneRowCount;
    return createBlock(BLACK_STEEL, [frameX, y, 0], [frameX + 0.028, y + 0.03, ROOM_DEPTH]);
  });
  return [
    createBlock(floor, [outer, -0.2, -0.2], [-outer, 0, ROOM_DEPTH]),
    createBlock(WHITE_PAINT, [outer, height, -0.2], [-outer, height + 0.2, ROOM_DEPTH]),
    createBlock(backWall, [outer, 0, -0.2], [-outer, height, 0]),
    createBlock(sideWall, [-left, 0, 0], [-outer, height, ROOM_DEPTH]),
    createBlock(sideWall, [outer, 0, 0], [left, sillHeight, ROOM_DEPTH]),
    createBlock(sideWall, [outer, head, 0], [left, height, ROOM_DEPTH]),
    createBlock(sideWall, [left + width * 0.3, 0, ROOM_DEPTH], [-outer, height, ROOM_DEPTH + 0.2]),
    ...bays,
    ...transoms,
  ].flat();
}

/** One bay of an arcade, centred on x = 0, between z = 0 and `depth`. */
export function createArchBay(
  material: Material,
  [width, height, depth]: [number, number, number],
  radius: number,
  springHeight: number,
): Mesh {
  const getX = (u: number): number => radius * Math.cos(u * Math.PI);
  const getY = (u: number): number => springHeight + radius * Math.sin(u * Math.PI);
  return [
    createBlock(material, [-width / 2, 0, 0], [-radius, height, depth]),
    createBlock(material, [radius, 0, 0], [width / 2, height, depth]),
    createSurface(material, 28, 1, (u, v) => [getX(u), v ? height : getY(u), depth]),
    createSurface(material, 28, 1, (u, v) => [getX(u), getY(u), v * depth]),
  ].flat();
}

/** A pleated curtain from x = 0 to `width`. */
export function createCurtain(material: Material, width: number, height: number): Mesh {
  const phase = width * 52;
  return createSurface(material, Math.round(width * 70), 2, (u, v) => [
    u * width,
    0.02 + v * height,
    0.045 * Math.sin(u * phase + (1.2 - v) * Math.sin(u * phase * 0.31)),
  ]);
}

/** A brass-framed mirror with round ends, centred on the origin and facing +z. */
export function createMirror(width: number, height: number): Mesh {
  const radius = width / 2;
  const glass = createSurface(MIRROR, 32, 1, (u, v) => {
    const angle = u * Math.PI;
    return [
      radius * Math.cos(angle),
      (v * 2 - 1) * (height / 2 - radius + radius * Math.sin(angle) + 0.001),
      0.032,
    ];
  });
  const frame = createSlab(BRASS, [width + 0.03, 0.03, height + 0.03], radius + 0.015);
  return [...glass, ...transformMesh(frame, [0, 0, 0], 0, Math.PI / 2)];
}
