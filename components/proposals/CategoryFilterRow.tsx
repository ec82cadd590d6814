import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type LayoutChangeEvent, type ScrollViewInstance } from 'react-native';

import { CategoryChip } from '@/components/ui/CategoryChip';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { Category } from '@/domain/catalog';
import type { AssessedProposal } from '@/domain/quote-comparison';

interface CategoryFilterRowProps {
  categories: readonly Category[];
  /** Counted on the chips. */
  proposals: readonly AssessedProposal[];
  value: Category | null;
  onChange: (category: Category | null) => void;
}

/** Chips that narrow a list of proposals to one category. It shows nothing when there is no choice. */
export function CategoryFilterRow({
  categories,
  proposals,
  value,
  onChange,
}: CategoryFilterRowProps): ReactNode {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const rowRef = useRef<ScrollViewInstance>(null);
  if (categories.length < 2 && value === null) return null;

  /** The row may open with a category selected, whose chip would otherwise be off screen. */
  function centerChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    rowRef.current?.scrollTo({
      x: Math.max(0, layout.x + (layout.width - windowWidth) / 2),
      animated: false,
    });
  }

  return (
    <ChipRow ref={rowRef}>
      <Chip role="radio" label={t('common.all')} isSelected={value === null} onPress={() => onChange(null)} />
      {categories.map((category) => (
        <View key={category} onLayout={value === category ? centerChip : undefined}>
          <CategoryChip
            role="radio"
            category={category}
            count={proposals.filter(({ proposal }) => proposal.category === category).length}
            isSelected={value === category}
            onPress={() => onChange(value === category ? null : category)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
