import type { ReactNode, Ref } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputInstance } from 'react-native';

import { ChoiceChipsField } from '@/components/form/ChoiceChipsField';
import { MoneyField } from '@/components/form/MoneyField';
import { TextField } from '@/components/form/TextField';
import { UnitToggle } from '@/components/form/UnitToggle';
import { SectionCard } from '@/components/ui/SectionCard';
import { AREA_UNITS, PROPOSAL_UNITS } from '@/domain/catalog';
import type { ProposalControl } from '@/hooks/useProposalForm';
import { useQuoteText } from '@/hooks/useQuoteText';

const VAT_BASES = [false, true];

interface PriceSectionProps {
  control: ProposalControl;
  priceInputRef: Ref<TextInputInstance>;
}

export function PriceSection({ control, priceInputRef }: PriceSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatVatBasis } = useQuoteText();
  return (
    <SectionCard icon="pricetag-outline" title={t('proposalEditor.price.title')}>
      <MoneyField
        ref={priceInputRef}
        control={control}
        name="unitPrice"
        label={t('proposalEditor.price.unitPrice')}
        placeholder={t('proposalEditor.price.unitPricePlaceholder')}
        returnKeyType="done"
        selectTextOnFocus
        isRequired
      />
      <ChoiceChipsField
        control={control}
        name="unit"
        label={t('proposalEditor.price.unit')}
        options={PROPOSAL_UNITS.map((unit) => ({
          value: unit,
          label: t(`catalog.unit.${unit}`),
          isFlexible: true,
        }))}
        isRequired
      />
      <CoverageField control={control} />
      <ChoiceChipsField
        control={control}
        name="isVatIncluded"
        label={t('proposalEditor.price.vat')}
        options={VAT_BASES.map((isVatIncluded) => ({
          value: isVatIncluded,
          label: formatVatBasis(isVatIncluded),
        }))}
      />
      <MoneyField
        control={control}
        name="deliveryFee"
        label={t('proposalEditor.price.deliveryFee')}
        placeholder={t('common.notStated')}
        hint={t('proposalEditor.price.deliveryFeeHint')}
        returnKeyType="done"
      />
    </SectionCard>
  );
}

function CoverageField({ control }: { control: ProposalControl }): ReactNode {
  const { t } = useTranslation();
  const [unit, category] = useWatch({ control, name: ['unit', 'category'] });
  const { field: areaUnit } = useController({ control, name: 'coverageUnit' });
  if (unit === null || unit === 'm2') return null;

  const label =
    unit === 'ea'
      ? t('proposalEditor.price.coverageEach')
      : t('proposalEditor.price.coverage', { unit: t(`catalog.unit.${unit}`) });
  return (
    <TextField
      control={control}
      name="coverageArea"
      label={label}
      placeholder={t('proposalEditor.price.optional')}
      hint={t(`proposalEditor.price.${category === 'paint' ? 'paintCoverageHint' : 'coverageHint'}`)}
      keyboardType="decimal-pad"
      suffix={
        <UnitToggle label={label} units={AREA_UNITS} value={areaUnit.value} onChange={areaUnit.onChange} />
      }
    />
  );
}
