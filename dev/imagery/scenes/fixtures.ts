import { range } from 'es-toolkit';
import { createEmitter, type Material } from '../renderer/material';
import {
  createCylinder,
  createLathe,
  createSlab,
  createSphere,
  createTube,
  smoothProfile,
  transformMesh,
  type Mesh,
  type Point,
} from '../renderer/mesh';
import { BLACK_STEEL, BRASS, OPAL_GLASS, PORCELAIN } from './palette';

function createCord(startHeight: number): Mesh {
  return [
    ...transformMesh(createCylinder(BRASS, 0.022, 0.07), [0, startHeight - 0.01, 0]),
    ...createTube(BLACK_STEEL, 0.004, [
      [0, startHeight, 0],
      [0, 2.5, 0],
    ]),
  ];
}

/** A dome shade with its rim at the origin. */
export function createDomePendant(shade: Material, radius: number): Mesh {
  const profile = smoothProfile([
    [radius, 0],
    [radius * 0.95, radius * 0.5],
    [radius * 0.45, radius * 0.88],
    [0, radius * 0.9],
  ]);
  return [
    ...createLathe(shade, profile),
    ...transformMesh(createSphere(OPAL_GLASS, radius * 0.36), [0, radius * 0.08, 0]),
    ...createCord(radius * 0.9),
  ];
}

export function createGlobePendant(radius: number): Mesh {
  return [...createSphere(OPAL_GLASS, radius), ...createCord(radius)];
}

/** A ribbed paper lantern, centred on the origin; it is brightest at its equator. */
export function createPaperLantern(radius: number): Mesh {
  const bandCount = 20;
  const getRing = (band: number): [number, number] => {
    const angle = 0.25 + (band / bandCount) * (Math.PI - 0.5);
    return [radius * Math.sin(angle), -0.75 * radius * Math.cos(angle)];
  };
  const bands = range(bandCount).flatMap((band) => {
    const intensity = 1 + 2.6 * Math.sin(((band + 0.5) / bandCount) * Math.PI) ** 3;
    return [
      ...createLathe(createEmitter('#ffdfb0', intensity), [getRing(band), getRing(band + 0.85)]),
      ...createLathe(createEmitter('#f0c48c', intensity * 0.6), [getRing(band + 0.85), getRing(band + 1)]),
    ];
  });
  return [...bands, ...createCord(radius * 0.73)];
}

export function createShadeLamp(height: number): Mesh {
  const shade = createLathe(createEmitter('#ffd7a0', 3.5), [
    [0.2, height - 0.26],
    [0.14, height],
  ]);
  return [...createCylinder(BRASS, 0.11, 0.02), ...createCylinder(BRASS, 0.01, height - 0.1), ...shade];
}

/** A gooseneck tap whose spout points to +z. */
export function createTap(height: number): Mesh {
  const arc = range(11).map((step): Point => [
    0,
    height + 0.075 * Math.sin((step * Math.PI) / 10),
    0.075 - 0.075 * Math.cos((step * Math.PI) / 10),
  ]);
  return [
    ...createCylinder(BRASS, 0.022, 0.07),
    ...createTube(BRASS, 0.012, [[0, 0, 0], ...arc, [0, height - 0.03, 0.15]]),
    ...createTube(BRASS, 0.006, [
      [0, 0.05, 0],
      [0.07, 0.065, 0],
    ]),
  ];
}

/** A hollow vessel with a rounded rim: a basin, or a bathtub when `extraWidth` is large. */
export function createBasin(material: Material, radius: number, height: number, extraWidth: number): Mesh {
  const outline = [
    [0.55, 0],
    [0.85, 0.12],
    [0.99, 0.7],
    [1.01, 1],
    [0.95, 1.01],
    [0.92, 0.7],
    [0.75, 0.22],
    [0.3, 0.16],
    [0, 0.16],
  ] as const;
  const profile = smoothProfile(outline.map(([x, y]) => [x * radius, y * height]));
  return [
    ...createLathe(material, profile, extraWidth),
    ...transformMesh(createCylinder(BRASS, 0.025, 0.01), [0, height * 0.16, 0]),
  ];
}

/** A close-coupled toilet with its back at z = 0. */
export function createToilet(): Mesh {
  const bowl = smoothProfile([
    [0.12, 0],
    [0.125, 0.15],
    [0.18, 0.3],
    [0.185, 0.39],
    [0.17, 0.4],
  ]);
  return [
    transformMesh(createLathe(PORCELAIN, bowl, 0, 0.28), [0, 0, 0.35]),
    ...[0.402, 0.426].map((y) =>
      transformMesh(createSlab(PORCELAIN, [0.375, 0.022, 0.5], 0.18, 0.01), [0, y, 0.43]),
    ),
    transformMesh(createSlab(PORCELAIN, [0.37, 0.42, 0.18], 0.05, 0.02), [0, 0.34, 0.1]),
    transformMesh(createSlab(PORCELAIN, [0.38, 0.03, 0.19], 0.055, 0.01), [0, 0.76, 0.1]),
    transformMesh(createCylinder(BRASS, 0.025, 0.01), [0, 0.787, 0.1]),
  ].flat();
}
