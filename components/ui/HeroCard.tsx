import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';

import { HeroGradient } from '@/components/ui/HeroGradient';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

const RING_RADII = [18, 37, 56, 75, 94, 113, 132, 151, 170];

interface HeroCardProps {
  /** A picture to the right of the content, such as a swatch fan. The default is a pattern of growth rings. */
  picture?: ReactNode;
  children: ReactNode;
}

/** The gradient card at the top of a tab. Its text uses the `onHero` tones. */
export function HeroCard({ picture, children }: HeroCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.card}>
      <HeroGradient />
      {picture === undefined && (
        <View aria-hidden style={styles.rings}>
          <Svg width={220} height={240}>
            {RING_RADII.map((ringRadius) => (
              <Ellipse
                key={ringRadius}
                cx={180}
                cy={100}
                rx={ringRadius}
                ry={ringRadius * 0.7}
                transform="rotate(-24 180 100)"
                fill="none"
                stroke={colors.heroLine}
                strokeWidth={1.5}
              />
            ))}
          </Svg>
        </View>
      )}
      <View style={styles.content}>{children}</View>
      {picture}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingRight: spacing.md,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  rings: { position: 'absolute', top: 0, right: 0 },
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
