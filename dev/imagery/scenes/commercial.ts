import { range } from 'es-toolkit';
import { createMetal, createSolid } from '../renderer/material';
import {
  createBlock,
  createCylinder,
  createSlab,
  createSurface,
  createTube,
  transformMesh,
  type Mesh,
} from '../renderer/mesh';
import type { Scene } from '../renderer/scene';
import { createArchBay, createMirror, createRoom } from './architecture';
import {
  createArtwork,
  createBookStack,
  createBranchVase,
  createPottedTree,
  createShelf,
  createVase,
} from './decor';
import { createDomePendant, createGlobePendant, createPaperLantern } from './fixtures';
import {
  createCabinets,
  createChair,
  createCounter,
  createPedestalTable,
  createSofa,
  createStool,
  createTable,
} from './furniture';
import { BLACK_STEEL, BRASS, CLAY, createFabric, FINISHES, PORCELAIN, WHITE_PAINT } from './palette';

const LEATHER = createSolid('#a3623a', 0.3);

function createEspressoMachine(): Mesh {
  const steel = createMetal('#d8d8d6');
  return [
    createSlab(steel, [0.66, 0.06, 0.42], 0.03),
    createBlock(BLACK_STEEL, [-0.3, 0.06, -0.2], [0.3, 0.22, 0.02]),
    transformMesh(createSlab(PORCELAIN, [0.68, 0.17, 0.42], 0.05, 0.03), [0, 0.21, 0]),
    ...[-0.15, 0.15].map((x) => transformMesh(createCylinder(steel, 0.04, 0.07), [x, 0.14, 0.13])),
    ...range(5).map((index) =>
      transformMesh(createCylinder(PORCELAIN, 0.034, 0.06), [index * 0.11 - 0.22, 0.38, 0.08]),
    ),
  ].flat();
}

function createCafeSeating(): Mesh {
  const chair = createChair(FINISHES.walnutVeneer, LEATHER);
  return [
    createPedestalTable(FINISHES.whiteMarble, BLACK_STEEL, 0.38, 0.74),
    transformMesh(createBranchVase(0.36), [0.05, 0.74, 0]),
    transformMesh(chair, [-0.58, 0, -0.1], 1.3),
    transformMesh(chair, [0.58, 0, -0.12], -1.3),
  ].flat();
}

export function createCafe(): Scene {
  const { terrazzo, ivoryPlaster, celadonTile, oakVeneer, reededOak, whiteMarble } = FINISHES;
  return {
    meshes: [
      createRoom({
        width: 6.6,
        height: 3.2,
        floor: terrazzo,
        backWall: ivoryPlaster,
        sideWall: ivoryPlaster,
        sillHeight: 0.45,
        paneRowCount: 3,
      }),
      createBlock(celadonTile, [-1.3, 0, 0], [3.3, 2.6, 0.02]),
      ...[1.5, 1.98].map((y, index) =>
        transformMesh(createShelf(oakVeneer, 3.6, index + 3, 0), [-0.9, y, 0.02]),
      ),
      transformMesh(createCounter(reededOak, whiteMarble, [3.7, 1, 0.85], 0.38), [1.05, 0, 1.5]),
      transformMesh(createEspressoMachine(), [1.95, 1, 1.5]),
      transformMesh(createBranchVase(0.7), [-0.35, 1, 1.5]),
      ...[0, 0.75, 1.5, 2.25].map((x) => transformMesh(createStool(LEATHER), [x, 0, 2.25])),
      ...[0, 1.05, 2.1].map((x) => transformMesh(createGlobePendant(0.14), [x, 2.2, 1.6])),
      ...range(9).map((index) =>
        createBlock(
          createSolid('#c4a47a'),
          [-3.3, 3.06, 0.3 + index * 0.45],
          [3.3, 3.2, 0.38 + index * 0.45],
        ),
      ),
      createArtwork(-2.1, 1.75, 0.75, ['#c9784a', '#2f5d4e']),
      transformMesh(createPottedTree(2.1, CLAY), [-2.8, 0, 0.6]),
      transformMesh(createCafeSeating(), [-1.95, 0, 1.7], 0.2),
      transformMesh(createCafeSeating(), [-1.45, 0, 3.2], -0.2),
    ],
    camera: { position: [0.7, 1.3, 6.5], target: [-0.15, 1.3, 0], fieldOfView: 60 },
    sunDirection: [-1, 0.55, 0.5],
    sunIntensity: 3.4,
    skyIntensity: 3,
    exposure: 0.22,
  };
}

export function createLoftOffice(): Scene {
  const { oakHerringbone, redBrick, oakVeneer, concrete } = FINISHES;
  const chair = createChair(BLACK_STEEL, createFabric('#56695c'));
  return {
    meshes: [
      createRoom({
        width: 7,
        height: 3.5,
        floor: oakHerringbone,
        backWall: WHITE_PAINT,
        sideWall: WHITE_PAINT,
        sillHeight: 0.6,
        paneRowCount: 4,
      }),
      createBlock(redBrick, [-3.5, 0, 0], [0.3, 3.5, 0.02]),
      ...[0, 2.3].map((z) => createBlock(concrete, [-3.5, 3.22, z], [3.5, 3.5, z + 0.3])),
      transformMesh(createCabinets(WHITE_PAINT, 5, 0.75, 0.42), [0.4, 0, 0]),
      ...[1.25, 1.7, 2.15].map((y, index) =>
        transformMesh(createShelf(oakVeneer, 2.8, index + 11, 0.65), [0.5, y, 0]),
      ),
      createArtwork(-1.55, 1.8, 0.85, ['#d9a441', '#27496b']),
      transformMesh(createSofa(createFabric('#b9bab4'), 3, ['#2f5d4e', '#d9a441']), [-1.5, 0, 0.62]),
      transformMesh(createSlab(createFabric('#8ea3ad'), [2.6, 0.012, 1.8], 0.02), [-1.6, 0, 1.7]),
      transformMesh(createPedestalTable(FINISHES.whiteMarble, BLACK_STEEL, 0.45, 0.4), [-1.55, 0, 1.85]),
      transformMesh(createBookStack(), [-1.55, 0.4, 1.85]),
      transformMesh(createPottedTree(2.2, concrete), [-3, 0, 1.35]),
      transformMesh(createTable(oakVeneer, [2.5, 0.75, 1]), [1.2, 0, 2.5]),
      ...[0.45, 1.2, 1.95].flatMap((x) => [
        transformMesh(chair, [x, 0, 1.9]),
        transformMesh(chair, [x, 0, 3.1], Math.PI + x * 0.1),
      ]),
      transformMesh(createBranchVase(0.6), [1.3, 0.75, 2.5]),
      transformMesh(createBookStack(), [0.6, 0.75, 2.5], 0.4),
      ...[0.6, 1.8].map((x) => transformMesh(createDomePendant(BLACK_STEEL, 0.24), [x, 2.05, 2.5])),
    ],
    camera: { position: [1.3, 1.35, 6.7], target: [-0.5, 1.35, 0], fieldOfView: 62 },
    sunDirection: [-1, 0.7, 0.25],
    sunIntensity: 3.4,
    skyIntensity: 3,
    exposure: 0.26,
  };
}

function createClothesRail(): Mesh {
  const colors = ['#ece6da', '#b9744d', '#3a3d3b', '#d8c4a3', '#7f937f', '#f0ece4'];
  const garments = colors.flatMap((color, index) => {
    const length = 0.75 + ((index * 3) % 4) * 0.13;
    const garment = createSurface(createFabric(color), 40, 8, (u, v) => {
      const angle = u * 2 * Math.PI;
      const halfWidth = 0.02 + 0.19 * Math.min(1, v * 8) + v * 0.04;
      return [
        Math.cos(angle) * halfWidth,
        -v * length,
        Math.sin(angle) * 0.04 + v * 0.022 * Math.sin(Math.cos(angle) * 11 + index),
      ];
    });
    const hook = createTube(BRASS, 0.004, [
      [0, 0, 0],
      [0, 0.1, 0],
    ]);
    return transformMesh([...garment, ...hook], [index * 0.16 - 0.4, 1.7, 0.28], 0.95);
  });
  return [
    ...createTube(BRASS, 0.013, [
      [-0.65, 1.8, 0.28],
      [0.65, 1.8, 0.28],
    ]),
    ...garments,
  ];
}

export function createBoutique(): Scene {
  const { travertineTile, clayPlaster, ivoryPlaster, travertine, greenMarble } = FINISHES;
  return {
    meshes: [
      createRoom({
        width: 6,
        height: 3.2,
        floor: travertineTile,
        backWall: clayPlaster,
        sideWall: ivoryPlaster,
        sillHeight: 0.1,
        paneRowCount: 1,
      }),
      ...[-2, 0, 2].map((x) => transformMesh(createArchBay(ivoryPlaster, [2, 3.2, 0.5], 0.65, 2), [x, 0, 0])),
      ...[-2, 2].map((x) => transformMesh(createClothesRail(), [x, 0, 0])),
      ...[0.95, 1.45, 1.95].map((y, index) =>
        transformMesh(createShelf(travertine, 1.3, index + 21, 0.2), [-0.65, y, 0.1]),
      ),
      transformMesh(createMirror(0.8, 1.9), [3, 1.2, 1.4], -Math.PI / 2),
      transformMesh(createCounter(greenMarble, greenMarble, [1.7, 0.8, 0.75], 0.33), [0.75, 0, 2.2]),
      transformMesh(createBranchVase(0.8), [1.15, 0.8, 2.2]),
      transformMesh(createBookStack(), [0.45, 0.8, 2.25]),
      transformMesh(createCylinder(travertine, 0.24, 0.55), [-0.55, 0, 2.5]),
      transformMesh(createVase(0.3, 0.25), [-0.55, 0.55, 2.5]),
      transformMesh(createSlab(createFabric('#b5653f'), [0.7, 0.42, 0.7], 0.35, 0.12), [-1.5, 0, 2.2]),
      transformMesh(createPottedTree(1.9, travertine), [-2.55, 0, 1.2]),
      transformMesh(createPaperLantern(0.36), [0.75, 2.45, 2.2]),
    ],
    camera: { position: [0, 1.35, 6.3], target: [0, 1.35, 0], fieldOfView: 60 },
    sunDirection: [-1, 0.55, 0.6],
    sunIntensity: 2.6,
    skyIntensity: 2.2,
    exposure: 0.3,
  };
}

export function createRestaurant(): Scene {
  const { walnutHerringbone, reededWalnut, fanWallpaper, blackMarble, walnutVeneer, sageLimewash } = FINISHES;
  const velvet = createSolid('#a8592f');
  const chair = createChair(walnutVeneer, createFabric('#d8c9ac'));
  return {
    meshes: [
      createRoom({
        width: 6,
        height: 3,
        floor: walnutHerringbone,
        backWall: fanWallpaper,
        sideWall: sageLimewash,
        sillHeight: 0.8,
        paneRowCount: 2,
      }),
      createBlock(reededWalnut, [-3, 0, 0], [3, 1.25, 0.05]),
      createBlock(BRASS, [-3, 1.25, 0], [3, 1.27, 0.06]),
      transformMesh(createSlab(velvet, [5.2, 0.42, 0.6], 0.08, 0.06), [0.3, 0.04, 0.4]),
      ...range(26).map((index) =>
        transformMesh(createSlab(velvet, [0.2, 0.56, 0.16], 0.07, 0.06), [index * 0.2 - 2.2, 0.44, 0.15]),
      ),
      ...[-1.4, 0.2, 1.8].flatMap((x) => [
        transformMesh(createMirror(0.7, 1.05), [x, 2, 0]),
        transformMesh(createPedestalTable(FINISHES.whiteMarble, BRASS, 0.46, 0.74), [x, 0, 1.1]),
        transformMesh(createBranchVase(0.34), [x, 0.74, 1.05]),
        transformMesh(chair, [x + 0.2, 0, 1.75], Math.PI + 0.3),
        transformMesh(createGlobePendant(0.12), [x + 0.8, 1.95, 0.6]),
      ]),
      transformMesh(createPottedTree(2, blackMarble), [-2.6, 0, 0.75]),
    ],
    camera: { position: [1.7, 1.3, 5.1], target: [-0.2, 1.3, 0], fieldOfView: 60 },
    sunDirection: [-1, 0.4, 0.6],
    sunIntensity: 2.6,
    skyIntensity: 2.2,
    exposure: 0.16,
  };
}
