import { themes } from './tokens';

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TONES = ['primary', 'info', 'like', 'points', 'warning', 'danger'] as const;
const SURFACES = ['background', 'surface', 'surfaceMuted', 'input'] as const;
const COLOR_PAIRS = [
  ...(['text', 'textMuted', ...TONES] as const).flatMap((foreground) =>
    SURFACES.map((background) => [foreground, background] as const),
  ),
  ...TONES.map((tone) => [tone, `${tone}Tint`] as const),
  ['text', 'surfaceRaised'],
  ['primary', 'surfaceRaised'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onHero', 'heroEnd'],
  ['onHeroMuted', 'heroEnd'],
  ['heroMiddle', 'onHero'],
] as const;

describe.each([themes.light, themes.dark])('$scheme theme', ({ colors }) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast ratio of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
