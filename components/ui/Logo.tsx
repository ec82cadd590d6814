import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

const GRAIN_LINE_OFFSETS = [35.5, 51.5, 67.5];

export function Logo({ size = 40 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={30} fill={colors.heroMiddle} />
        {GRAIN_LINE_OFFSETS.map((offset) => (
          <Path
            key={offset}
            d={`M23 ${offset}c9-7 17-6 27-1.5s18 5.5 27-1.5`}
            fill="none"
            stroke={colors.logoMark}
            strokeWidth={5.4}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}
