import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { REGIONS, type Region } from '@/domain/catalog';

interface RegionChipsProps {
  value: Region | null;
  onChange: (region: Region) => void;
}

/** A single choice among all regions. */
export function RegionChips({ value, onChange }: RegionChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup role="radiogroup">
      {REGIONS.map((region) => (
        <Chip
          key={region}
          role="radio"
          label={t(`catalog.region.${region}`)}
          isSelected={region === value}
          onPress={() => onChange(region)}
        />
      ))}
    </ChipGroup>
  );
}
