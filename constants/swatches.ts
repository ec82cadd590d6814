import ceiling from '@/assets/swatches/ceiling.jpg';
import flooring from '@/assets/swatches/flooring.jpg';
import lighting from '@/assets/swatches/lighting.jpg';
import other from '@/assets/swatches/other.jpg';
import paint from '@/assets/swatches/paint.jpg';
import sanitaryware from '@/assets/swatches/sanitaryware.jpg';
import stone from '@/assets/swatches/stone.jpg';
import tile from '@/assets/swatches/tile.jpg';
import wallcovering from '@/assets/swatches/wallcovering.jpg';
import wood from '@/assets/swatches/wood.jpg';
import type { Category } from '@/domain/catalog';

/** The bundled picture of each category's material. */
export const SWATCHES: Record<Category, number> = {
  tile,
  sanitaryware,
  flooring,
  paint,
  ceiling,
  wallcovering,
  lighting,
  stone,
  wood,
  other,
};
