import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'assets/icons';
const CREAM = '#F6E9C9';
const GRADIENT = `<linearGradient id="green" x2="1" y2="1"><stop stop-color="#1F6B58"/><stop offset="1" stop-color="#114A3D"/></linearGradient>`;

/** Three grain lines, centred in a 100-unit view box. */
function drawMark(color: string, scaleFactor: number): string {
  const lines = [-16, 0, 16].map(
    (offset) => `<path d="M-27 ${offset + 1.5}c9-7 17-6 27-1.5s18 5.5 27-1.5"/>`,
  );
  return `<g transform="translate(50 50) scale(${scaleFactor})" fill="none" stroke="${color}" stroke-width="5.4" stroke-linecap="round">${lines.join('')}</g>`;
}

function drawBackground(cornerRadius: number): string {
  return `${GRADIENT}<rect width="100" height="100" rx="${cornerRadius}" fill="url(#green)"/>`;
}

const ICONS = [
  { name: 'icon', size: 1024, isOpaque: true, content: drawBackground(0) + drawMark(CREAM, 1) },
  // Android masks adaptive icons to the central 61% of the canvas.
  { name: 'adaptive-icon', size: 1024, isOpaque: false, content: drawMark(CREAM, 0.7) },
  { name: 'monochrome-icon', size: 1024, isOpaque: false, content: drawMark('#FFFFFF', 0.7) },
  { name: 'notification-icon', size: 96, isOpaque: false, content: drawMark('#FFFFFF', 1.5) },
  { name: 'splash-icon', size: 512, isOpaque: false, content: drawBackground(28) + drawMark(CREAM, 1) },
];

export async function writeIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { name, size, isOpaque, content } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`;
    await sharp(Buffer.from(svg))
      .flatten(isOpaque)
      .png({ compressionLevel: 9 })
      .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
}
