import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SWATCHES } from '@/constants/swatches';
import type { Category } from '@/domain/catalog';

/** Fills its parent in place of a missing image. It names the category without posing as the product. */
export function FadedSwatch({ category = 'other' }: { category: Category | undefined }): ReactNode {
  return <Image source={SWATCHES[category]} style={[StyleSheet.absoluteFill, styles.swatch]} />;
}

const styles = StyleSheet.create({
  swatch: { opacity: 0.35 },
});
