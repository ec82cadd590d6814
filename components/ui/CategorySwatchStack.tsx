import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategorySwatch } from '@/components/ui/CategorySwatch';
import { useTheme } from '@/contexts/ThemeContext';
import type { Category } from '@/domain/catalog';
import { radius } from '@/theme/tokens';

const MAX_SWATCH_COUNT = 4;

/** The first four of a project's categories as overlapping swatches, for use on a card. */
export function CategorySwatchStack({ categories }: { categories: readonly Category[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={categories.map((category) => t(`catalog.category.${category}`)).join(', ')}
      style={styles.stack}
    >
      {categories.slice(0, MAX_SWATCH_COUNT).map((category, index) => (
        <View
          key={category}
          style={[styles.outline, index > 0 && styles.overlap, { backgroundColor: colors.surface }]}
        >
          <CategorySwatch category={category} shape="square" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  outline: { padding: 2, borderRadius: radius.sm },
  overlap: { marginLeft: -9 },
});
