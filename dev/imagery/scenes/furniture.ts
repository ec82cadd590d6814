import { range } from 'es-toolkit';
import { sampleFractalNoise } from '../noise';
import { createSolid, type Material } from '../renderer/material';
import {
  createBlock,
  createCylinder,
  createLathe,
  createSlab,
  createSurface,
  createTube,
  smoothProfile,
  transformMesh,
  type Mesh,
  type Point,
} from '../renderer/mesh';
import { BLACK_STEEL, createFabric, FINISHES } from './palette';

// Every piece stands on the origin and faces +z.

const CORNER_SIGNS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
] as const;

function createLegs(material: Material, [width, height, depth]: Point, radius: number): Mesh {
  return CORNER_SIGNS.flatMap(([x, z]) =>
    createTube(material, radius, [
      [x * (width / 2 + 0.04), 0, z * (depth / 2 + 0.04)],
      [(x * width) / 2, height, (z * depth) / 2],
    ]),
  );
}

function createPad(material: Material, size: Point, position: Point, radius = 0.07, pitch = 0): Mesh {
  return transformMesh(createSlab(material, size, radius * 1.2, radius), position, 0, pitch);
}

/** An upright pillow, centred on the origin. */
export function createPillow(material: Material, width: number, height: number): Mesh {
  return [-1, 1].flatMap((side) =>
    createSurface(material, 12, 12, (u, v) => {
      const x = -Math.cos(u * Math.PI);
      const y = -Math.cos(v * Math.PI);
      const thickness = 0.095 * Math.sqrt((1 - x * x) * (1 - y * y));
      return [
        ((x * width) / 2) * (0.93 + 0.07 * y * y),
        ((y * height) / 2) * (0.93 + 0.07 * x * x),
        side * thickness,
      ];
    }),
  );
}

export function createSofa(fabric: Material, seatCount: number, pillowColors: string[]): Mesh {
  const width = seatCount * 0.76;
  return [
    createLegs(FINISHES.walnutVeneer, [width + 0.1, 0.12, 0.62], 0.022),
    createPad(fabric, [width + 0.2, 0.17, 0.88], [0, 0.11, 0], 0.04),
    createPad(fabric, [width + 0.2, 0.56, 0.17], [0, 0.14, -0.38], 0.06),
    ...[-1, 1].map((side) =>
      createPad(fabric, [0.22, 0.5, 0.94], [side * (width / 2 + 0.1), 0.11, 0], 0.085),
    ),
    ...range(seatCount).flatMap((index) => {
      const x = (index + 0.5) * 0.76 - width / 2;
      return [
        createPad(fabric, [0.755, 0.18, 0.78], [x, 0.27, 0.09]),
        createPad(fabric, [0.75, 0.44, 0.21], [x, 0.42, -0.2], 0.085, -0.2),
      ];
    }),
    ...pillowColors.map((color, index) => {
      const side = index % 2 === 0 ? -1 : 1;
      const x = side * (width / 2 - 0.26 - Math.floor(index / 2) * 0.33);
      return transformMesh(
        createPillow(createFabric(color), 0.46, 0.44),
        [x, 0.65, 0.02 + index * 0.025],
        -side * 0.3,
        -0.35,
      );
    }),
  ].flat();
}

/** A dining chair with a curved plywood back. */
export function createChair(wood: Material, seat: Material): Mesh {
  const getBackPoint = (ratio: number, y: number): Point => [
    0.25 * Math.cos(ratio * Math.PI),
    y,
    0.02 - 0.26 * Math.sin(ratio * Math.PI),
  ];
  return [
    createLegs(wood, [0.32, 0.44, 0.3], 0.016),
    transformMesh(createSlab(seat, [0.46, 0.055, 0.44], 0.15, 0.022), [0, 0.43, 0]),
    createSurface(wood, 14, 1, (u, v) =>
      getBackPoint(u, 0.72 + (v * 2 - 1) * (0.02 + 0.055 * Math.sin(u * Math.PI))),
    ),
    ...[0.08, 0.36, 0.64, 0.92].map((ratio) => {
      const [x, y, z] = getBackPoint(ratio, 0.72);
      return createTube(wood, 0.011, [
        [x * 0.82, 0.44, z * 0.8],
        [x, y, z],
      ]);
    }),
  ].flat();
}

export function createStool(seat: Material): Mesh {
  return [
    createLegs(BLACK_STEEL, [0.2, 0.64, 0.2], 0.01),
    createTube(
      BLACK_STEEL,
      0.007,
      range(17).map((step) => [
        0.18 * Math.cos((step * Math.PI) / 8),
        0.24,
        0.18 * Math.sin((step * Math.PI) / 8),
      ]),
    ),
    transformMesh(createSlab(seat, [0.37, 0.06, 0.37], 0.185, 0.025), [0, 0.63, 0]),
  ].flat();
}

export function createPedestalTable(top: Material, base: Material, radius: number, height: number): Mesh {
  const stem = smoothProfile([
    [0.24, 0],
    [0.23, 0.02],
    [0.03, 0.04],
    [0.022, height / 2],
    [0.03, height - 0.08],
    [0.1, height - 0.03],
  ]);
  return [
    ...createLathe(base, stem),
    ...transformMesh(createCylinder(top, radius, 0.03), [0, height - 0.03, 0]),
  ];
}

export function createTable(wood: Material, [width, height, depth]: Point): Mesh {
  return [
    ...createLegs(wood, [width - 0.35, height - 0.03, depth - 0.25], 0.03),
    ...transformMesh(createSlab(wood, [width, 0.04, depth], 0.12), [0, height - 0.04, 0]),
  ];
}

/** A counter with rounded corners on a recessed plinth. */
export function createCounter(
  front: Material,
  top: Material,
  [width, height, depth]: Point,
  cornerRadius: number,
): Mesh {
  return [
    createSlab(BLACK_STEEL, [width - 0.16, 0.08, depth - 0.16], cornerRadius * 0.8),
    transformMesh(createSlab(front, [width - 0.05, height - 0.12, depth - 0.05], cornerRadius), [0, 0.07, 0]),
    transformMesh(createSlab(top, [width, 0.05, depth], cornerRadius + 0.02), [0, height - 0.05, 0]),
  ].flat();
}

/** A run of handleless cabinets from x = 0, against z = 0. */
export function createCabinets(material: Material, doorCount: number, height: number, depth: number): Mesh {
  const doorWidth = 0.6;
  return [
    createBlock(BLACK_STEEL, [0.01, 0, 0], [doorCount * doorWidth - 0.01, height - 0.002, depth - 0.04]),
    ...range(doorCount).map((index) =>
      createBlock(
        material,
        [index * doorWidth + 0.004, 0.08, 0],
        [(index + 1) * doorWidth - 0.004, height, depth],
      ),
    ),
  ].flat();
}

/** A made bed with its head at z = 0. */
export function createBed(blanketColor: string): Mesh {
  const sheet = createSolid('#f1eee8');
  const createCover = (material: Material, start: number, length: number, lift: number): Mesh =>
    createSurface(material, 60, 28, (u, v) => {
      const across = (u - 0.5) * 2.7;
      const along = start + v * length;
      const sideDrop = Math.max(0, Math.abs(across) - 0.86);
      const footDrop = Math.max(0, along - 2.05);
      const drop = Math.hypot(sideDrop, footDrop);
      const flare =
        (0.09 + lift) * (1 - Math.exp(-drop * 14)) + drop * 0.05 * Math.sin(along * 17 + across * 13);
      const wrinkle = sampleFractalNoise(across * 3, along * 7 + across * 2, 2) * 0.03;
      return [
        Math.sign(across) * (Math.min(Math.abs(across), 0.86) + (flare * sideDrop) / (drop + 0.001)),
        0.59 + lift + wrinkle - (drop * drop) / (drop + 0.1),
        Math.min(along, 2.05) + (flare * footDrop) / (drop + 0.001),
      ];
    });
  return [
    createPad(FINISHES.walnutVeneer, [1.8, 0.26, 2], [0, 0.02, 1.03], 0.02),
    createPad(sheet, [1.78, 0.27, 2], [0, 0.28, 1.05]),
    createCover(sheet, 0.62, 1.85, 0),
    createCover(createFabric(blanketColor), 1.35, 0.62, 0.02),
    ...[-1, 1].flatMap((side) => [
      transformMesh(createPillow(sheet, 0.8, 0.52), [side * 0.44, 0.79, 0.26], 0, -0.4),
      transformMesh(
        createPillow(createFabric(blanketColor), 0.5, 0.36),
        [side * 0.36, 0.73, 0.48],
        side * 0.08,
        -0.45,
      ),
    ]),
  ].flat();
}
