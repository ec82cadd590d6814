import sharp, { type Sharp } from 'sharp';
import { BRAND_LOGOS, drawLogo } from './brand-logos';
import { drawFloorPlan, FLOOR_PLANS } from './floor-plans';
import { TEXTURES } from './materials/catalog';
import { renderSwatch } from './render-swatch';
import { renderScene } from './renderer/render-scene';
import type { Scene } from './renderer/scene';
import { createBoutique, createCafe, createLoftOffice, createRestaurant } from './scenes/commercial';
import {
  createBasinScene,
  createBathtubScene,
  createDomePendantScene,
  createGlobePendantScene,
  createLanternScene,
  createToiletScene,
} from './scenes/products';
import { createBathroom, createHotelBedroom, createKitchen, createLivingRoom } from './scenes/residential';

export interface ImageDefinition {
  /** The file name in the seed, without its extension. */
  name: string;
  longEdge: number;
  /** Where the app ships a small copy, relative to assets/ and without the extension. */
  assetPath?: string;
  render: () => Sharp;
}

/** `extent` is the width, in metres, of the surface that the image shows. */
function defineMaterial(
  name: string,
  texture: keyof typeof TEXTURES,
  extent: number,
  assetPath?: string,
): ImageDefinition {
  return { name, assetPath, longEdge: 800, render: () => renderSwatch(TEXTURES[texture], extent, 800) };
}

function defineProduct(name: string, createScene: () => Scene, assetPath?: string): ImageDefinition {
  return { name, assetPath, longEdge: 720, render: () => renderScene(createScene(), 900, 900, 3) };
}

function defineInterior(name: string, createScene: () => Scene): ImageDefinition {
  return { name, longEdge: 1200, render: () => renderScene(createScene(), 1740, 1160, 2) };
}

function defineDrawing(name: string, longEdge: number, svg: string): ImageDefinition {
  return { name, longEdge, render: () => sharp(Buffer.from(svg)) };
}

export const IMAGES: ImageDefinition[] = [
  defineMaterial('celadon-tile', 'celadonTile', 0.46, 'swatches/tile'),
  defineMaterial('ivory-zellige', 'ivoryZellige', 0.4),
  defineMaterial('indigo-tile', 'indigoTile', 0.44),
  defineMaterial('terracotta', 'terracotta', 0.6, 'materials/terracotta'),
  defineMaterial('penny-mosaic', 'pennyMosaic', 0.3, 'materials/penny-mosaic'),
  defineMaterial('encaustic', 'encaustic', 0.4, 'materials/encaustic'),
  defineMaterial('terrazzo', 'terrazzo', 0.35, 'materials/terrazzo'),
  defineMaterial('grey-terrazzo', 'greyTerrazzo', 0.4),
  defineMaterial('red-brick', 'redBrick', 0.6),
  defineMaterial('white-marble', 'whiteMarble', 1.1, 'materials/white-marble'),
  defineMaterial('black-marble', 'blackMarble', 0.7, 'materials/black-marble'),
  defineMaterial('beige-marble', 'beigeMarble', 0.9, 'swatches/stone'),
  defineMaterial('green-marble', 'greenMarble', 1.3),
  defineMaterial('travertine', 'travertine', 0.45),
  defineMaterial('oak-herringbone', 'oakHerringbone', 0.95, 'swatches/flooring'),
  defineMaterial('walnut-herringbone', 'walnutHerringbone', 0.95),
  defineMaterial('ash-plank', 'ashPlank', 0.8),
  defineMaterial('oak-veneer', 'oakVeneer', 0.21, 'swatches/wood'),
  defineMaterial('reeded-walnut', 'reededWalnut', 0.5),
  defineMaterial('paint-strokes', 'paintStrokes', 0.4, 'swatches/paint'),
  defineMaterial('sage-limewash', 'sageLimewash', 0.7),
  defineMaterial('clay-plaster', 'clayPlaster', 0.9),
  defineMaterial('linen', 'linen', 0.25),
  defineMaterial('fan-wallpaper', 'fanWallpaper', 0.3, 'swatches/wallcovering'),
  defineMaterial('acoustic-panel', 'acousticPanel', 0.6, 'swatches/ceiling'),
  defineMaterial('cane', 'cane', 0.2, 'swatches/other'),
  ...Object.entries(FLOOR_PLANS).map(([name, plan]) => defineDrawing(name, 1600, drawFloorPlan(plan))),
  ...Object.entries(BRAND_LOGOS).map(([name, logo]) => defineDrawing(`logo-${name}`, 480, drawLogo(logo))),
  defineProduct('basin', createBasinScene, 'swatches/sanitaryware'),
  defineProduct('toilet', createToiletScene),
  defineProduct('bathtub', createBathtubScene),
  defineProduct('dome-pendant', createDomePendantScene, 'swatches/lighting'),
  defineProduct('globe-pendant', createGlobePendantScene),
  defineProduct('paper-lantern', createLanternScene),
  defineInterior('cafe', createCafe),
  defineInterior('loft-office', createLoftOffice),
  defineInterior('boutique', createBoutique),
  defineInterior('restaurant', createRestaurant),
  defineInterior('living-room', createLivingRoom),
  defineInterior('kitchen', createKitchen),
  defineInterior('bathroom', createBathroom),
  defineInterior('hotel-bedroom', createHotelBedroom),
];
