import { union } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { CategoryChip } from '@/components/ui/CategoryChip';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ChipRow } from '@/components/ui/ChipRow';
import { useCurrentUser } from '@/contexts/SessionContext';
import { REGIONS, type Region } from '@/domain/catalog';
import type { FeedFilter } from '@/domain/feed';

interface FeedFiltersProps {
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
}

export function FeedFilters({ filter, onChange }: FeedFiltersProps): ReactNode {
  const { t } = useTranslation();
  const rep = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function formatRegion(region: Region | null): string {
    return region === null ? t('feed.allRegions') : t(`catalog.region.${region}`);
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon="location-outline"
          trailingIcon="chevron-down"
          label={formatRegion(filter.region)}
          accessibilityLabel={t('feed.regionFilter', { region: formatRegion(filter.region) })}
          isSelected={filter.region !== null}
          onPress={() => setIsSheetOpen(true)}
        />
        {rep.categories.map((category) => (
          <CategoryChip
            key={category}
            category={category}
            isSelected={category === filter.category}
            onPress={() => onChange({ ...filter, category: category === filter.category ? null : category })}
          />
        ))}
      </ChipRow>
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('feed.regionSheetTitle')}
        onClose={() => setIsSheetOpen(false)}
      >
        <ChipGroup role="radiogroup">
          {[null, ...union(rep.regions, REGIONS)].map((region) => (
            <Chip
              key={region ?? 'all'}
              role="radio"
              icon={region !== null && rep.regions.includes(region) ? 'star-outline' : undefined}
              label={formatRegion(region)}
              isSelected={region === filter.region}
              onPress={() => {
                setIsSheetOpen(false);
                onChange({ ...filter, region });
              }}
            />
          ))}
        </ChipGroup>
      </BottomSheet>
    </>
  );
}
