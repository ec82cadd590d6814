import { createSolid } from '../renderer/material';
import { createBlock, createCylinder, createSlab, transformMesh } from '../renderer/mesh';
import type { Scene } from '../renderer/scene';
import { createCurtain, createMirror, createRoom } from './architecture';
import {
  createArtwork,
  createBookStack,
  createBranchVase,
  createPottedTree,
  createShelf,
  createVase,
} from './decor';
import {
  createBasin,
  createDomePendant,
  createGlobePendant,
  createPaperLantern,
  createShadeLamp,
  createTap,
} from './fixtures';
import {
  createBed,
  createCabinets,
  createCounter,
  createPedestalTable,
  createSofa,
  createStool,
  createTable,
} from './furniture';
import {
  BLACK_STEEL,
  BRASS,
  CLAY,
  createFabric,
  FINISHES,
  LED_STRIP,
  PORCELAIN,
  WHITE_PAINT,
} from './palette';

export function createLivingRoom(): Scene {
  const { oakHerringbone, ivoryPlaster, reededOak, walnutVeneer } = FINISHES;
  return {
    meshes: [
      createRoom({
        width: 5.8,
        height: 2.9,
        floor: oakHerringbone,
        backWall: ivoryPlaster,
        sideWall: WHITE_PAINT,
        sillHeight: 0.1,
        paneRowCount: 1,
      }),
      createBlock(reededOak, [1.35, 0, 0], [2.9, 2.9, 0.04]),
      transformMesh(createCurtain(createSolid('#f0ebe0'), 0.6, 2.86), [-2.8, 0, 0.65], Math.PI / 2),
      transformMesh(createSlab(createFabric('#c4b7a0'), [2.9, 0.014, 1.7], 0.03), [-0.3, 0, 1.6]),
      transformMesh(
        createSofa(createFabric('#5c7563'), 3, ['#e8dfcc', '#c07c4c', '#d2b37c']),
        [-0.35, 0, 0.62],
      ),
      createArtwork(-0.85, 1.75, 0.78, ['#c9784a', '#3a3d3b']),
      createArtwork(0.15, 1.75, 0.78, ['#d9b36c', '#a85b3c']),
      transformMesh(createTable(walnutVeneer, [1.3, 0.36, 0.65]), [-0.4, 0, 1.95]),
      transformMesh(createBookStack(), [-0.65, 0.36, 1.98]),
      transformMesh(createBranchVase(0.5), [-0.1, 0.36, 1.95]),
      transformMesh(createSofa(createFabric('#e3dac8'), 1, ['#a85b3c']), [1.35, 0, 1.75], -0.9),
      transformMesh(createShadeLamp(1.6), [1.35, 0, 0.45]),
      transformMesh(createPedestalTable(walnutVeneer, walnutVeneer, 0.25, 0.5), [-1.85, 0, 1.5]),
      transformMesh(createVase(0.2, 0.65), [-1.85, 0.5, 1.5]),
      transformMesh(createPottedTree(2, CLAY), [-2.2, 0, 0.55]),
    ],
    camera: { position: [0.6, 1.15, 5.6], target: [-0.3, 1.15, 0], fieldOfView: 58 },
    sunDirection: [-1, 0.5, 0.55],
    sunIntensity: 3.0,
    skyIntensity: 2.6,
    exposure: 0.28,
  };
}

export function createKitchen(): Scene {
  const { ashPlank, ivoryZellige, whiteMarble, oakVeneer, reededOak } = FINISHES;
  const sagePaint = createSolid('#7f957f', 0.25);
  return {
    meshes: [
      createRoom({
        width: 5.4,
        height: 2.8,
        floor: ashPlank,
        backWall: ivoryZellige,
        sideWall: WHITE_PAINT,
        sillHeight: 0.9,
        paneRowCount: 2,
      }),
      transformMesh(createCabinets(sagePaint, 7, 0.87, 0.6), [-2.7, 0, 0]),
      createBlock(whiteMarble, [-2.7, 0.87, 0], [1.5, 0.91, 0.63]),
      transformMesh(createCabinets(oakVeneer, 2, 2.8, 0.64), [1.5, 0, 0]),
      ...[1.5, 1.92].map((y, index) =>
        transformMesh(createShelf(oakVeneer, 1.9, index + 31, 0.2), [-2.5, y, 0]),
      ),
      transformMesh(createSlab(WHITE_PAINT, [0.95, 1.1, 0.9], 0.12), [0.55, 1.7, 0]),
      createBlock(BLACK_STEEL, [0.2, 0.91, 0.08], [0.9, 0.92, 0.56]),
      transformMesh(
        createSlab(createSolid('#b5532f', 0.9), [0.26, 0.13, 0.26], 0.13, 0.025),
        [0.42, 0.92, 0.35],
      ),
      transformMesh(createTap(0.28), [-1.5, 0.91, 0.12]),
      transformMesh(createCounter(reededOak, whiteMarble, [2.5, 0.92, 0.95], 0.2), [-0.2, 0, 2]),
      transformMesh(createBranchVase(0.7), [-0.95, 0.92, 1.95]),
      transformMesh(createBasin(FINISHES.walnutVeneer, 0.16, 0.08, 0), [0.35, 0.92, 2.1]),
      ...[-0.95, -0.2, 0.55].map((x) => transformMesh(createStool(FINISHES.walnutVeneer), [x, 0, 2.72])),
      ...[-0.75, 0.35].map((x) => transformMesh(createDomePendant(BRASS, 0.19), [x, 1.92, 2])),
    ],
    camera: { position: [1.2, 1.3, 6.2], target: [-0.45, 1.3, 0], fieldOfView: 54 },
    sunDirection: [-1, 0.42, 0.5],
    sunIntensity: 3.0,
    skyIntensity: 2.8,
    exposure: 0.3,
  };
}

export function createBathroom(): Scene {
  const { greyTerrazzo, indigoTile, ivoryPlaster, travertineTile, reededOak, whiteMarble, oakVeneer } =
    FINISHES;
  return {
    meshes: [
      createRoom({
        width: 4.6,
        height: 2.7,
        floor: greyTerrazzo,
        backWall: travertineTile,
        sideWall: ivoryPlaster,
        sillHeight: 0.7,
        paneRowCount: 2,
      }),
      createBlock(indigoTile, [0.1, 0, 0], [2.3, 2.7, 0.03]),
      transformMesh(createBasin(PORCELAIN, 0.42, 0.6, 0.9), [-1.1, 0, 0.75]),
      transformMesh(createTap(0.85), [-1.1, 0, 0.22]),
      transformMesh(createShelf(oakVeneer, 1, 42, 0), [-1.3, 1.45, 0]),
      transformMesh(createSlab(reededOak, [1.8, 0.4, 0.52], 0.06), [1.2, 0.38, 0.28]),
      transformMesh(createSlab(whiteMarble, [1.84, 0.04, 0.56], 0.06), [1.2, 0.78, 0.29]),
      ...[0.75, 1.65].flatMap((x) => [
        transformMesh(createBasin(PORCELAIN, 0.18, 0.13, 0.1), [x, 0.82, 0.35]),
        transformMesh(createTap(0.22), [x, 0.82, 0.11]),
        transformMesh(createMirror(0.52, 0.95), [x, 1.72, 0.03]),
      ]),
      transformMesh(createGlobePendant(0.08), [1.2, 1.8, 0.25]),
      transformMesh(createCylinder(oakVeneer, 0.17, 0.42), [-0.15, 0, 1.3]),
      transformMesh(createBranchVase(0.55), [-0.15, 0.42, 1.3]),
      transformMesh(createSlab(createFabric('#e5dccb'), [1.1, 0.014, 0.6], 0.04), [1.15, 0, 1.05]),
      transformMesh(createPottedTree(1.6, CLAY), [-1.9, 0, 1.55]),
    ],
    camera: { position: [0.5, 1.15, 4.7], target: [-0.05, 1.15, 0], fieldOfView: 58 },
    sunDirection: [-1, 0.5, 0.6],
    sunIntensity: 2.6,
    skyIntensity: 2.8,
    exposure: 0.25,
  };
}

export function createHotelBedroom(): Scene {
  const { ashPlank, reededWalnut, ivoryPlaster, travertine, walnutVeneer } = FINISHES;
  return {
    meshes: [
      createRoom({
        width: 5.4,
        height: 2.8,
        floor: ashPlank,
        backWall: ivoryPlaster,
        sideWall: ivoryPlaster,
        sillHeight: 0.1,
        paneRowCount: 1,
      }),
      createBlock(reededWalnut, [-2.7, 0, 0], [2.7, 1.35, 0.14]),
      createBlock(walnutVeneer, [-2.7, 1.35, 0.12], [2.7, 1.39, 0.15]),
      createBlock(LED_STRIP, [-2.7, 1.35, 0.04], [2.7, 1.355, 0.09]),
      createArtwork(0.2, 2.05, 0.68, ['#b9744d', '#3a3d3b']),
      transformMesh(createCurtain(createSolid('#e6dccb'), 0.9, 2.76), [-2.6, 0, 1.05], Math.PI / 2),
      transformMesh(createSlab(createFabric('#b9ad98'), [3.2, 0.014, 2.2], 0.03), [0.2, 0, 1.9]),
      transformMesh(createBed('#a9603a'), [0.2, 0, 0.14]),
      ...[-1.2, 1.6].flatMap((x) => [
        transformMesh(createCylinder(travertine, 0.24, 0.48), [x, 0, 0.45]),
        transformMesh(createPaperLantern(0.2), [x, 1.6, 0.5]),
      ]),
      transformMesh(createBranchVase(0.5), [-1.2, 0.48, 0.45]),
      transformMesh(createBookStack(), [1.6, 0.48, 0.45]),
      transformMesh(createSofa(createFabric('#66775f'), 1, ['#e8dfcc']), [-1.85, 0, 1.9], 0.8),
    ],
    camera: { position: [1.7, 1.2, 5.3], target: [-0.25, 1.2, 0], fieldOfView: 56 },
    sunDirection: [-1, 0.45, 0.35],
    sunIntensity: 2.1,
    skyIntensity: 1.7,
    exposure: 0.24,
  };
}
