import type { Sharp } from 'sharp';
import { createImage } from './image-file';
import type { Texture } from './materials/texture';
import { addScaled, createVector, dot, normalize, scale, smoothStep } from './vector';

const LIGHT_DIRECTION = normalize(createVector(-0.5, -0.65, 0.6));
const HIGHLIGHT_COLOR = createVector(0.95, 1, 1);

/** Renders a square of `texture`, `extent` metres wide, lit by a window at the upper left. */
export function renderSwatch(texture: Texture, extent: number, pixelCount: number): Sharp {
  const step = extent / pixelCount;
  return createImage(pixelCount, pixelCount, (column, row) => {
    const u = column * step;
    const v = row * step;
    const { color, height, gloss } = texture(u, v);
    const slopeX = (height - texture(u + step, v).height) / step;
    const slopeY = (height - texture(u, v + step).height) / step;
    const normal = normalize(createVector(slopeX, slopeY, 1));
    const falloff = 1.07 - (0.1 * (u + v)) / extent;
    const diffuse = (0.45 + (0.55 * Math.max(0, dot(normal, LIGHT_DIRECTION))) / LIGHT_DIRECTION.z) * falloff;
    const windowOffset = Math.hypot(
      normal.x + 0.02 + (0.12 * u) / extent,
      normal.y + 0.04 + (0.1 * v) / extent,
    );
    const highlight =
      gloss ** 4 * (0.13 * smoothStep(0.1, 0.03, windowOffset) + 0.03 * smoothStep(0.25, 0, windowOffset));
    return addScaled(scale(color, diffuse), HIGHLIGHT_COLOR, highlight);
  });
}
