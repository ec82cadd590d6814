import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Fact } from '@/components/ui/Fact';
import { SectionCard } from '@/components/ui/SectionCard';
import { Tag } from '@/components/ui/Tag';
import { Typography } from '@/components/ui/Typography';
import type { Proposal } from '@/domain/proposal';
import { isQuoteExpired } from '@/domain/quote-comparison';
import { useFormatters } from '@/hooks/useFormatters';
import { useQuoteText } from '@/hooks/useQuoteText';
import { useToday } from '@/hooks/useToday';

/** What the rep wrote besides the price, as sibling cards for a parent that sets the gap. */
export function ProposalFacts({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { formatUnitCount } = useQuoteText();
  const today = useToday();
  const { options, acceptedOption, coverage, validUntil } = proposal;

  return (
    <>
      <SectionCard icon="layers-outline" title={t('quotes.facts.product')}>
        <Fact label={t('quotes.facts.spec')} text={proposal.spec} />
        {coverage !== null && (
          <Fact
            label={t('quotes.facts.coverage', { unit: t(`catalog.unit.${proposal.unit}`) })}
            text={formatUnitCount(coverage.area, coverage.unit)}
          />
        )}
        <Fact label={t('quotes.facts.options')} text={options.length === 0 ? null : undefined}>
          {options.map((option) =>
            option === acceptedOption ? (
              <Tag key={option} tone="primary" label={t('quotes.facts.chosenOption', { option })} />
            ) : (
              <Tag key={option} label={option} />
            ),
          )}
        </Fact>
      </SectionCard>
      <SectionCard icon="cube-outline" title={t('quotes.facts.delivery')}>
        <Fact label={t('quotes.facts.deliveryDate')} text={formatFullDate(proposal.deliveryDate)} />
        <Fact label={t('quotes.facts.deliveryTerms')} text={proposal.deliveryTerms} />
        <Fact
          label={t('quotes.facts.validUntil')}
          text={validUntil === null ? null : formatFullDate(validUntil)}
        >
          {isQuoteExpired(proposal, today) && <Badge tone="danger" label={t('quotes.marks.expired')} />}
        </Fact>
      </SectionCard>
      {proposal.message !== '' && (
        <SectionCard icon="chatbubble-ellipses-outline" title={t('quotes.facts.message')}>
          <Typography selectable>{proposal.message}</Typography>
        </SectionCard>
      )}
    </>
  );
}
