import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import blackMarble from '@/assets/materials/black-marble.webp';
import encaustic from '@/assets/materials/encaustic.webp';
import pennyMosaic from '@/assets/materials/penny-mosaic.webp';
import terracotta from '@/assets/materials/terracotta.webp';
import terrazzo from '@/assets/materials/terrazzo.webp';
import whiteMarble from '@/assets/materials/white-marble.webp';
import { SWATCHES } from '@/constants/swatches';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

const ROWS = [
  [SWATCHES.stone, SWATCHES.wood, terrazzo, terracotta],
  [pennyMosaic, SWATCHES.tile, SWATCHES.flooring, blackMarble],
  [SWATCHES.wallcovering, whiteMarble, encaustic, SWATCHES.paint],
];

/** A tilted board of material samples that fades into the background. */
export function MaterialCollage({ height }: { height: number }): ReactNode {
  const { colors } = useTheme();
  const sampleSize = useWindowDimensions().width * 0.3;

  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <View style={styles.board}>
        {ROWS.map((samples, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {samples.map((sample, columnIndex) => (
              <Image
                key={columnIndex}
                source={sample}
                style={[styles.sample, { width: sampleSize, height: sampleSize }]}
              />
            ))}
          </View>
        ))}
      </View>
      <LinearGradient
        colors={[
          colors.statusBarScrim,
          colors.statusBarScrimEnd,
          colors.statusBarScrimEnd,
          colors.background,
        ]}
        locations={[0, 0.22, 0.45, 0.95]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  board: { gap: spacing.md, transform: [{ rotate: '-9deg' }] },
  row: { flexDirection: 'row', gap: spacing.md },
  sample: { borderRadius: radius.xl },
});
