import type { TextStyle } from 'react-native';

/** Colours of the hero gradient, of marks over photographs and of the logo, which both schemes share. */
const fixedColors = {
  heroStart: '#0C2F28',
  heroMiddle: '#17594A',
  heroEnd: '#2A7A63',
  onHero: '#FFFFFF',
  onHeroMuted: '#EAF5F0',
  heroLine: 'rgba(255, 255, 255, 0.16)',
  photoScrim: 'rgba(13, 18, 16, 0.72)',
  onPhoto: '#FFFFFF',
  viewerBackground: '#000000',
  logoMark: '#F6E9C9',
  switchThumb: '#FFFFFF',
  transparent: 'transparent',
};

const lightColors = {
  ...fixedColors,
  background: '#F7F5F0',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEBE3',
  surfaceRaised: '#FFFFFF',
  input: '#F3F0EA',
  text: '#1B211E',
  textMuted: '#5F665F',
  border: '#E5E0D6',
  borderStrong: '#8A908A',
  backdrop: 'rgba(13, 18, 16, 0.5)',
  statusBarScrim: 'rgba(247, 245, 240, 0.8)',
  statusBarScrimEnd: 'rgba(247, 245, 240, 0)',
  primary: '#17594A',
  primaryTint: '#E2EFEA',
  onPrimary: '#FFFFFF',
  info: '#1F55B0',
  infoTint: '#E7EEFB',
  like: '#B3264F',
  likeTint: '#FCE8EE',
  points: '#7A5210',
  pointsTint: '#FAF0DA',
  warning: '#8A4B00',
  warningTint: '#FFF1DC',
  danger: '#B42318',
  dangerTint: '#FDECEA',
  onDanger: '#FFFFFF',
};

export type ThemeColors = typeof lightColors;

const darkColors: ThemeColors = {
  ...fixedColors,
  background: '#0D1210',
  surface: '#161D1A',
  surfaceMuted: '#232D29',
  surfaceRaised: '#36443E',
  input: '#1D2622',
  text: '#F3F5F2',
  textMuted: '#A3ADA6',
  border: '#2B3631',
  borderStrong: '#6B7770',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  statusBarScrim: 'rgba(13, 18, 16, 0.8)',
  statusBarScrimEnd: 'rgba(13, 18, 16, 0)',
  primary: '#6FCFB0',
  primaryTint: '#15382E',
  onPrimary: '#06231B',
  info: '#9DBEFF',
  infoTint: '#17284A',
  like: '#FF9DB8',
  likeTint: '#431826',
  points: '#E9C277',
  pointsTint: '#3A2E14',
  warning: '#FFC477',
  warningTint: '#40290B',
  danger: '#FFA198',
  dangerTint: '#451A16',
  onDanger: '#2E0B08',
};

export type Tone = 'primary' | 'info' | 'like' | 'points' | 'warning' | 'danger' | 'neutral';

/** The colour of text or of an icon. */
export type ForegroundTone = Tone | 'default' | 'muted' | 'onPrimary' | 'onHero' | 'onHeroMuted' | 'onPhoto';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: ThemeColors;
  foregrounds: Record<ForegroundTone, string>;
  /** The background on which the foreground of the same tone is readable. */
  tints: Record<Tone, string>;
}

function createTheme(scheme: Theme['scheme'], colors: ThemeColors): Theme {
  return {
    scheme,
    colors,
    foregrounds: {
      default: colors.text,
      muted: colors.textMuted,
      neutral: colors.textMuted,
      primary: colors.primary,
      info: colors.info,
      like: colors.like,
      points: colors.points,
      warning: colors.warning,
      danger: colors.danger,
      onPrimary: colors.onPrimary,
      onHero: colors.onHero,
      onHeroMuted: colors.onHeroMuted,
      onPhoto: colors.onPhoto,
    },
    tints: {
      neutral: colors.surfaceMuted,
      primary: colors.primaryTint,
      info: colors.infoTint,
      like: colors.likeTint,
      points: colors.pointsTint,
      warning: colors.warningTint,
      danger: colors.dangerTint,
    },
  };
}

export const themes = { light: createTheme('light', lightColors), dark: createTheme('dark', darkColors) };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { sm: 10, md: 14, lg: 18, xl: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, chip: 38 } as const;

export const shadows = {
  card: '0 6px 16px rgba(27, 33, 30, 0.05)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.18)',
} as const;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 23, lineHeight: 29, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '500' },
  captionStrong: { fontSize: 12, lineHeight: 17, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type TypographyVariant = keyof typeof typography;
