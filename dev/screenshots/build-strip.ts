import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

import { themes } from '@/theme/tokens';

import { resolveProjectPath } from '../cli/paths';

const SCREENSHOT_NAMES = [
  'designer-home.content.light.en',
  'designer-project.selection.light.en',
  'compare.content.light.en',
  'selections.content.light.en',
  'feed.content.dark.ko',
];
const SCREEN_WIDTH = 330;
const SCREEN_HEIGHT = 714;
const GAP = 25;
const CORNER_RADIUS = 28;

function drawScreenShape(attributes: string): Buffer {
  return Buffer.from(
    `<svg width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}">
      <rect width="100%" height="100%" rx="${CORNER_RADIUS}" ${attributes}/>
    </svg>`,
  );
}

async function frameScreenshot(name: string, index: number): Promise<OverlayOptions> {
  const input = await sharp(resolveProjectPath('screenshots', `${name}.png`))
    .resize(SCREEN_WIDTH, SCREEN_HEIGHT)
    .composite([
      { input: drawScreenShape(`fill="none" stroke="${themes.light.colors.border}" stroke-width="4"`) },
      { input: drawScreenShape(''), blend: 'dest-in' },
    ])
    .toBuffer();
  return { input, left: GAP + index * (SCREEN_WIDTH + GAP), top: GAP };
}

/** Writes five of the pictures in screenshots/ side by side, as a JPEG. */
export async function buildStrip(outputPath: string): Promise<void> {
  const width = GAP + SCREENSHOT_NAMES.length * (SCREEN_WIDTH + GAP);
  const height = SCREEN_HEIGHT + 2 * GAP;
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: themes.light.colors.background } })
    .composite(await Promise.all(SCREENSHOT_NAMES.map(frameScreenshot)))
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4', mozjpeg: true })
    .toFile(outputPath);
}
