import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QuoteBreakdown } from '@/components/quotes/QuoteBreakdown';
import { getRequirement, type Project } from '@/domain/project';
import { parsePricing, PRICING_FIELD_NAMES } from '@/domain/proposal-form';
import type { ProposalControl } from '@/hooks/useProposalForm';

/** The total as the designer will see it, updated as the rep types. */
export function QuotePreview({
  control,
  project,
}: {
  control: ProposalControl;
  project: Project | null;
}): ReactNode {
  const { t } = useTranslation();
  const [category, unitPrice, unit, coverageArea, coverageUnit, isVatIncluded, deliveryFee] = useWatch({
    control,
    name: ['category', ...PRICING_FIELD_NAMES],
  });
  const pricing = parsePricing({ unitPrice, unit, coverageArea, coverageUnit, isVatIncluded, deliveryFee });
  if (pricing === null || project === null || category === null) return null;

  return (
    <QuoteBreakdown
      title={t('proposalEditor.price.preview')}
      pricing={pricing}
      requirement={getRequirement(project, category)}
    />
  );
}
