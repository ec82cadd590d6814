import ceiling from '@/assets/swatches/ceiling.webp';
import flooring from '@/assets/swatches/flooring.webp';
import lighting from '@/assets/swatches/lighting.webp';
import other from '@/assets/swatches/other.webp';
import paint from '@/assets/swatches/paint.webp';
import sanitaryware from '@/assets/swatches/sanitaryware.webp';
import stone from '@/assets/swatches/stone.webp';
import tile from '@/assets/swatches/tile.webp';
import wallcovering from '@/assets/swatches/wallcovering.webp';
import wood from '@/assets/swatches/wood.webp';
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
