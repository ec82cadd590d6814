import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode, ComponentProps } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import type { ForegroundTone } from '@/theme/tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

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
  return <Ionicons name={name} size={size} color={color ?? foregrounds[tone]} aria-hidden />;
}
