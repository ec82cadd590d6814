import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SWATCHES } from '@/constants/swatches';
import type { Category } from '@/domain/catalog';
import { radius, shadows, spacing } from '@/theme/tokens';

const ANGLE_STEP_DEGREES = 16;

interface SwatchFanProps {
  categories: readonly Category[];
  swatchWidth?: number;
}

/** A decorative picture: material samples fanned out like cards. */
export function SwatchFan({ categories, swatchWidth = 76 }: SwatchFanProps): ReactNode {
  const middleIndex = (categories.length - 1) / 2;
  return (
    <View aria-hidden style={styles.fan}>
      {categories.map((category, index) => (
        <View
          key={category}
          style={[
            styles.sample,
            {
              marginLeft: index === 0 ? 0 : -swatchWidth * 0.45,
              marginTop: Math.abs(index - middleIndex) * spacing.sm,
              transform: [{ rotate: `${String((index - middleIndex) * ANGLE_STEP_DEGREES)}deg` }],
            },
          ]}
        >
          <Image
            source={SWATCHES[category]}
            alt=""
            style={[styles.image, { width: swatchWidth, height: swatchWidth * 1.25 }]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', alignItems: 'flex-start', padding: spacing.sm },
  sample: { borderRadius: radius.md, boxShadow: shadows.floating },
  image: { borderRadius: radius.md },
});
