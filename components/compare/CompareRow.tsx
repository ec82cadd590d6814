import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import type { AssessedProposal } from '@/domain/quote-comparison';

import { CompareColumns } from './CompareColumns';
import { PinnedLine } from './PinnedLine';
import type { CompareRowDefinition } from './useCompareRows';

interface CompareRowProps {
  row: CompareRowDefinition;
  columns: readonly AssessedProposal[];
  scrollOffset: SharedValue<number>;
}

export function CompareRow({ row, columns, scrollOffset }: CompareRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View testID={`compare-row-${row.label}`} style={[styles.row, { borderColor: colors.border }]}>
      <PinnedLine scrollOffset={scrollOffset} style={styles.labelLine}>
        <Typography variant="caption" tone="muted" role="heading">
          {row.label}
        </Typography>
        {row.isExpandable && (
          <Button
            variant="text"
            label={t(isExpanded ? 'compare.showLess' : 'compare.showAll')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </PinnedLine>
      <CompareColumns
        columns={columns}
        renderCell={(assessed) => (
          <View accessible accessibilityHint={assessed.proposal.productName} style={styles.cell}>
            {row.renderCell(assessed, isExpanded)}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 10, borderBottomWidth: 1 },
  labelLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  cell: { gap: 2 },
});
