import glyphMap from '@/assets/fonts/icon-glyphs.json';

/** The Ionicons in the app's icon font. To add one, name it in the source and run `npm run generate:icons`. */
export const ICON_GLYPHS = glyphMap;
export type IconName = keyof typeof ICON_GLYPHS;
