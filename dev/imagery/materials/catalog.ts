import {
  createAcousticPanel,
  createFanWallpaper,
  createPaintStrokes,
  createPlaster,
  createWeave,
} from './finish';
import { createBondLayout, createHerringboneLayout, createPennyLayout, rotateLayout } from './layouts';
import { createMarble, createTerrazzo, createTravertine } from './stone';
import { createCeramic, createEncaustic, cutIntoTiles } from './tile';
import { addReeding, createWood } from './wood';

const herringbone = createHerringboneLayout(0.09, 5);
const veneerLeaves = rotateLayout(createBondLayout(3.6, 0.22));
const oakVeneer = createWood(veneerLeaves, '#e3c79c', '#a87c4a');
const travertine = createTravertine('#eadfc9', '#bfa47e');

export const TEXTURES = {
  celadonTile: createCeramic({
    layout: createBondLayout(0.2, 0.065, 0.5),
    colors: ['#17604a', '#1f6e55', '#12503e', '#2b7a5f', '#185842'],
    groutColor: '#b9c2b2',
    gloss: 1,
    mottling: 0.9,
  }),
  ivoryZellige: createCeramic({
    layout: createBondLayout(0.1, 0.1),
    colors: ['#e9e2d3', '#e2d8c5', '#eee9de', '#dcd2c0'],
    groutColor: '#bdb4a3',
    gloss: 1,
    mottling: 0.22,
  }),
  indigoTile: createCeramic({
    layout: rotateLayout(createBondLayout(0.15, 0.04)),
    colors: ['#27496b', '#335b80', '#1f3c5b', '#476f8f'],
    groutColor: '#c9c8c0',
    gloss: 1,
    mottling: 0.8,
  }),
  terracotta: createCeramic({
    layout: createBondLayout(0.15, 0.15),
    colors: ['#c9784a', '#d38a58', '#bd6a40', '#d6956a'],
    groutColor: '#d9c8b0',
    gloss: 0.1,
    mottling: 0.6,
  }),
  pennyMosaic: createCeramic({
    layout: createPennyLayout(0.028),
    colors: ['#e6e4de', '#aeb3b1', '#d3d4cf', '#7c8584', '#e9e6df', '#394140', '#c2c5c1'],
    groutColor: '#8f8d86',
    gloss: 0.8,
    mottling: 0.2,
  }),
  redBrick: createCeramic({
    layout: createBondLayout(0.22, 0.075, 0.5),
    colors: ['#a65b40', '#b56e4e', '#8f4d39', '#bb7f60', '#9c6450'],
    groutColor: '#d8cdbd',
    gloss: 0,
    mottling: 1,
  }),
  encaustic: createEncaustic('#ece0c8', '#3d5560', '#c4804f'),
  terrazzo: createTerrazzo(
    '#e9e3d8',
    ['#c47f5a', '#8b9a8c', '#f7f4ee', '#46504d', '#d9b78f', '#b5afa5'],
    0.05,
  ),
  greyTerrazzo: cutIntoTiles(
    createTerrazzo('#cfcdc8', ['#f1efea', '#8c8b88', '#55565a', '#b3aca0'], 0.028),
    createBondLayout(0.6, 0.6),
    '#8d8b86',
  ),
  whiteMarble: createMarble('#f3f1ec', '#d3d1cd', '#77736f'),
  blackMarble: createMarble('#1c1e20', '#35383b', '#cfcac0'),
  beigeMarble: createMarble('#eadfcd', '#d5c2a5', '#96734d'),
  greenMarble: createMarble('#1d3d33', '#3b6353', '#c4d6c6'),
  travertine,
  travertineTile: cutIntoTiles(travertine, createBondLayout(1.2, 0.6, 0.5), '#a8987c'),
  oakHerringbone: createWood(herringbone, '#cba574', '#7a5330'),
  walnutHerringbone: createWood(herringbone, '#86593a', '#392113'),
  ashPlank: createWood(createBondLayout(1.5, 0.16, 0.37), '#e2cfb2', '#a88b66'),
  oakVeneer,
  walnutVeneer: createWood(veneerLeaves, '#94663f', '#462916'),
  reededOak: addReeding(oakVeneer, 0.04),
  reededWalnut: addReeding(createWood(veneerLeaves, '#a06f45', '#57341c'), 0.05),
  sageLimewash: createPlaster('#9fb09c', 0.8),
  clayPlaster: createPlaster('#d3a98c', 0.7),
  ivoryPlaster: createPlaster('#e9e2d5', 0.3),
  concrete: createPlaster('#b4b1aa', 0.7),
  paintStrokes: createPaintStrokes('#efe9de', ['#d9a877', '#8fae9d', '#3f6f78']),
  linen: createWeave('#d6c8b0', 0.004),
  cane: createWeave('#c9ab7c', 0.014),
  fanWallpaper: createFanWallpaper('#5f8088', '#e6d8b8'),
  acousticPanel: createAcousticPanel('#e9e7e1'),
};
