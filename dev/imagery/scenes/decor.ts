import { range } from 'es-toolkit';
import type { Texture } from '../materials/texture';
import { createRandom, sampleNoise } from '../noise';
import { createSolid, createTextured, type Material } from '../renderer/material';
import {
  createBlock,
  createCylinder,
  createLathe,
  createSurface,
  createTube,
  smoothProfile,
  transformMesh,
  type Mesh,
  type Point,
} from '../renderer/mesh';
import { parseColor, scale, selectItem } from '../vector';
import { FINISHES } from './palette';

const GLAZES = ['#ece6da', '#b9744d', '#9db5a5', '#3a3d3b', '#d8c4a3'].map((hex) => createSolid(hex, 0.4));
const BOOK_COVERS = ['#e8e1d3', '#a85b3c', '#38524a', '#cdb58c', '#2f3a48', '#f0ece4'].map((hex) =>
  createSolid(hex),
);
const LEAF_COLORS = ['#47693a', '#5d7f45', '#38573a', '#73904f'].map((hex) => createSolid(hex, 0.3));
const BARK = createSolid('#5b4733');

/** `variant` (0 to 1) selects the glaze and the girth. */
export function createVase(height: number, variant: number): Mesh {
  const girth = height * (0.3 + 0.3 * ((variant * 7) % 1));
  const profile = smoothProfile([
    [girth * 0.5, 0],
    [girth * 1.1, height * 0.35],
    [girth, height * 0.72],
    [girth * 0.3, height * 0.86],
    [girth * 0.4, height],
  ]);
  return createLathe(selectItem(GLAZES, variant), profile);
}

/** Leafy branches that grow from the origin. */
function createFoliage(height: number, branchCount: number, leafLength: number): Mesh {
  const getRandom = createRandom(branchCount);
  const leaves = LEAF_COLORS.map((material) =>
    createSurface(material, 2, 4, (u, v) => {
      const halfWidth = (u - 0.5) * leafLength * 0.5 * (Math.sin(v * Math.PI) + 0.03);
      return [halfWidth, Math.abs(halfWidth) * 0.4 - v * v * leafLength * 0.25, v * leafLength];
    }),
  );
  return range(branchCount).flatMap((branch) => {
    const angle = branch * 2.4;
    const reach = height * (0.1 + getRandom() * 0.24);
    const top = height * (0.62 + getRandom() * 0.38);
    const getPoint = (ratio: number): Point => [
      Math.sin(angle) * reach * ratio ** 3,
      top * ratio,
      Math.cos(angle) * reach * ratio ** 3,
    ];
    const stem = createTube(
      BARK,
      height * 0.0035,
      range(8).map((step) => getPoint(step / 7)),
    );
    const branchLeaves = range(20).flatMap((index) =>
      transformMesh(
        selectItem(leaves, getRandom()),
        getPoint(0.55 + index * 0.0235),
        index * 2.4 + branch,
        getRandom() * 1.5 - 0.9,
      ),
    );
    return [...stem, ...branchLeaves];
  });
}

export function createPottedTree(height: number, pot: Material): Mesh {
  const profile = smoothProfile([
    [0.15, 0],
    [0.23, 0.18],
    [0.235, 0.43],
    [0.21, 0.44],
    [0.2, 0.36],
  ]);
  return [
    ...createLathe(pot, profile),
    ...createCylinder(BARK, 0.14, 0.38),
    ...createFoliage(height, 18, 0.16),
  ];
}

export function createBranchVase(height: number): Mesh {
  return [...createVase(height * 0.36, 0.05), ...createFoliage(height, 5, height * 0.1)];
}

export function createBookStack(): Mesh {
  return BOOK_COVERS.slice(0, 3).flatMap((cover, index) =>
    transformMesh(
      createBlock(cover, [-0.15, 0, -0.11], [0.15 - index * 0.02, 0.026, 0.11]),
      [0, index * 0.027, 0],
      index * 0.15,
    ),
  );
}

/** A wall shelf from x = 0 to `width`, with pottery and, at a ratio of `bookRatio`, groups of books. */
export function createShelf(wood: Material, width: number, seed: number, bookRatio: number): Mesh {
  const getRandom = createRandom(seed);
  const items = range(Math.floor(width / 0.3)).flatMap((slot) => {
    const x = 0.17 + slot * 0.3;
    if (getRandom() >= bookRatio)
      return transformMesh(createVase(0.11 + getRandom() * 0.16, getRandom()), [
        x + getRandom() * 0.08 - 0.04,
        0,
        0.13,
      ]);
    return range(7).flatMap((index) =>
      createBlock(
        selectItem(BOOK_COVERS, getRandom()),
        [x - 0.12 + index * 0.035, 0, 0.02],
        [x - 0.088 + index * 0.035, 0.19 + getRandom() * 0.08, 0.2],
      ),
    );
  });
  return [...createBlock(wood, [0, -0.035, 0], [width, 0, 0.26]), ...items];
}

/** A framed abstract print on the back wall, centred on `x` and `y`. */
export function createArtwork(
  x: number,
  y: number,
  width: number,
  [discColor, archColor]: [string, string],
): Mesh {
  const [paper, disc, arch] = [parseColor('#efe8da'), parseColor(discColor), parseColor(archColor)];
  const print: Texture = (u, v) => {
    const printX = (u - x) / width;
    const printY = (v - y) / width;
    const archRadius = Math.hypot(printX + 0.06, Math.max(0, printY + 0.14));
    let color = Math.hypot(printX - 0.14, printY - 0.24) < 0.2 ? disc : paper;
    if (printY > -0.48 && archRadius < 0.3 && (archRadius * 16.6) % 1 > 0.3) color = arch;
    return { color: scale(color, 1 + sampleNoise(u * 90, v * 90) * 0.1), height: 0, gloss: 0 };
  };
  const halfHeight = width * 0.64;
  return [
    ...createBlock(
      FINISHES.oakVeneer,
      [x - width / 2 - 0.02, y - halfHeight - 0.02, 0],
      [x + width / 2 + 0.02, y + halfHeight + 0.02, 0.04],
    ),
    ...createBlock(
      createTextured(print),
      [x - width / 2, y - halfHeight, 0],
      [x + width / 2, y + halfHeight, 0.042],
    ),
  ];
}
