import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { AssessedProposal } from '@/domain/quote-comparison';

export const QUOTE_MARK_NAMES = [
  'lowest',
  'earliest',
  'afterProjectEnd',
  'expired',
  'installationIncluded',
  'preferredBrand',
] as const;
type QuoteMarkName = (typeof QUOTE_MARK_NAMES)[number];

const MARKS = {
  lowest: { flag: 'isLowest', tone: 'primary' },
  earliest: { flag: 'isEarliest', tone: 'info' },
  afterProjectEnd: { flag: 'isAfterProjectEnd', tone: 'warning' },
  expired: { flag: 'isExpired', tone: 'danger' },
  installationIncluded: { flag: 'isInstallationIncluded', tone: 'info' },
  preferredBrand: { flag: 'isPreferredBrand', tone: 'points' },
} as const;

export function hasQuoteMark(assessed: AssessedProposal, mark: QuoteMarkName): boolean {
  return assessed[MARKS[mark].flag];
}

/** The badge of `mark`, or nothing when the proposal does not have that mark. */
export function QuoteMark({
  assessed,
  mark,
}: {
  assessed: AssessedProposal;
  mark: QuoteMarkName;
}): ReactNode {
  const { t } = useTranslation();
  return hasQuoteMark(assessed, mark) ? (
    <Badge tone={MARKS[mark].tone} label={t(`quotes.marks.${mark}`)} />
  ) : null;
}
