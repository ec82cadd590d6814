import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

const GRAIN_LINE_OFFSETS = [-16, 0, 16];

export function Logo({ size = 40 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Rect x={-50} y={-50} width={100} height={100} rx={30} fill={colors.heroMiddle} />
        {GRAIN_LINE_OFFSETS.map((offset) => (
          <Path
            key={offset}
            d={`M-27 ${String(offset + 1.5)}c9-7 17-6 27-1.5s18 5.5 27-1.5`}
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
