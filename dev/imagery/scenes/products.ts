import { createSolid, type Material } from '../renderer/material';
import { createBlock, transformMesh, type Mesh } from '../renderer/mesh';
import type { Scene } from '../renderer/scene';
import { createBranchVase, createVase } from './decor';
import {
  createBasin,
  createDomePendant,
  createGlobePendant,
  createPaperLantern,
  createTap,
  createToilet,
} from './fixtures';
import { FINISHES, PORCELAIN } from './palette';

/** A daylit product on `floor`, in front of `wall`. */
function createDaylightScene(
  wall: Material,
  floor: Material,
  product: Mesh[],
  camera: Scene['camera'],
): Scene {
  const set = [
    createBlock(wall, [-3, 0, -0.1], [3, 2.5, 0]),
    createBlock(floor, [-3, -0.1, 0], [3, 0, 3]),
    // The canopy and the right wall leave daylight to come from the left.
    createBlock(wall, [-0.6, 2.4, 0], [3, 2.5, 3]),
    createBlock(wall, [2, 0, 0], [2.1, 2.5, 3]),
  ];
  return {
    meshes: [...set, ...product],
    camera,
    sunDirection: [-1, 0.9, 0.7],
    sunIntensity: 1.2,
    skyIntensity: 1,
    exposure: 0.24,
  };
}

/** Lit lamps around the origin, close to `wall`, in dim ambient light. */
function createLampScene(wall: Material, lamps: Mesh[]): Scene {
  return {
    meshes: [createBlock(wall, [-3, -3, -0.5], [3, 3, -0.36]), ...lamps],
    camera: { position: [0, -0.25, 2.2], target: [0, 0.06, 0], fieldOfView: 28 },
    sunDirection: [-1, 0.5, 0.4],
    sunIntensity: 0,
    skyIntensity: 0.45,
    exposure: 0.11,
  };
}

export function createBasinScene(): Scene {
  const product = [
    transformMesh(createBasin(PORCELAIN, 0.19, 0.13, 0.08), [0, 0, 0.33]),
    transformMesh(createTap(0.24), [0, 0, 0.08]),
    transformMesh(createVase(0.15, 0.25), [-0.27, 0, 0.1]),
  ];
  return createDaylightScene(FINISHES.sageLimewash, FINISHES.oakVeneer, product, {
    position: [0.45, 0.72, 1.5],
    target: [-0.03, 0.13, 0.25],
    fieldOfView: 30,
  });
}

export function createToiletScene(): Scene {
  const product = [createToilet(), transformMesh(createBranchVase(0.7), [-0.48, 0, 0.25])];
  return createDaylightScene(FINISHES.indigoTile, FINISHES.greyTerrazzo, product, {
    position: [1.3, 1.05, 2.3],
    target: [-0.08, 0.38, 0.3],
    fieldOfView: 28,
  });
}

export function createBathtubScene(): Scene {
  const product = [
    transformMesh(createBasin(PORCELAIN, 0.4, 0.58, 0.8), [0, 0, 0.65]),
    transformMesh(createTap(0.85), [0, 0, 0.17]),
  ];
  return createDaylightScene(FINISHES.clayPlaster, FINISHES.travertineTile, product, {
    position: [1.3, 1.6, 3.6],
    target: [0, 0.45, 0.6],
    fieldOfView: 34,
  });
}

export function createDomePendantScene(): Scene {
  const scene = createLampScene(FINISHES.clayPlaster, [
    transformMesh(createDomePendant(createSolid('#2c6a56', 0.8), 0.32), [0, -0.1, 0]),
  ]);
  return { ...scene, exposure: 0.2 };
}

export function createGlobePendantScene(): Scene {
  return createLampScene(FINISHES.reededWalnut, [
    transformMesh(createGlobePendant(0.13), [-0.24, 0.08, -0.1]),
    transformMesh(createGlobePendant(0.15), [0.02, -0.2, 0.05]),
    transformMesh(createGlobePendant(0.11), [0.27, 0.2, -0.12]),
  ]);
}

export function createLanternScene(): Scene {
  return {
    ...createLampScene(FINISHES.sageLimewash, [createPaperLantern(0.33)]),
    skyIntensity: 0.12,
    exposure: 0.15,
  };
}
