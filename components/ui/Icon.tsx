import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';

import iconFont from '@/assets/fonts/icons.ttf';
import { ICON_GLYPHS, type IconName } from '@/constants/icons';
import { useTheme } from '@/contexts/ThemeContext';
import type { ForegroundTone } from '@/theme/tokens';

export type { IconName };

const Glyph = createIconSet(ICON_GLYPHS, 'gyeol-icons', iconFont);

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ForegroundTone;
  /** A theme colour that has no tone. It overrides `tone`. */
  color?: string;
}

/** Decorative: the control or the text beside it carries the accessible label. */
export function Icon({ name, size = 20, tone = 'default', color }: IconProps): ReactNode {
  const { foregrounds } = useTheme();
  return <Glyph name={name} size={size} color={color ?? foregrounds[tone]} aria-hidden />;
}
