import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { AssessedProposal } from '@/domain/quote-comparison';
import { useQuoteText } from '@/hooks/useQuoteText';

import { hasQuoteMark, QUOTE_MARK_NAMES, QuoteMark } from './QuoteMark';

/** Every mark of a proposal, with its gap to the lowest, in a wrapping row. */
export function QuoteMarks({ assessed }: { assessed: AssessedProposal }): ReactNode {
  const { t } = useTranslation();
  const { formatGap } = useQuoteText();
  const { gapToLowest, requirement } = assessed;
  const marks = QUOTE_MARK_NAMES.filter((mark) => hasQuoteMark(assessed, mark));
  if (marks.length === 0 && gapToLowest === null) return null;

  return (
    <View style={styles.marks}>
      {gapToLowest !== null && (
        <Badge
          tone="neutral"
          label={t(requirement === null ? 'proposals.gapToLowestPerM2' : 'proposals.gapToLowest', {
            gap: formatGap(gapToLowest),
          })}
        />
      )}
      {marks.map((mark) => (
        <QuoteMark key={mark} assessed={assessed} mark={mark} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
