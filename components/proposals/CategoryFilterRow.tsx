import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
  if (categories.length < 2 && value === null) return null;

  return (
    <ChipRow>
      <Chip role="radio" label={t('common.all')} isSelected={value === null} onPress={() => onChange(null)} />
      {categories.map((category) => (
        <CategoryChip
          key={category}
          role="radio"
          category={category}
          count={proposals.filter(({ proposal }) => proposal.category === category).length}
          isSelected={value === category}
          onPress={() => onChange(value === category ? null : category)}
        />
      ))}
    </ChipRow>
  );
}
