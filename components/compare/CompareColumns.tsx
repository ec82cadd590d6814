import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import type { AssessedProposal } from '@/domain/quote-comparison';
import { spacing } from '@/theme/tokens';

/** At the default text size, part of a third column then shows on a phone 360 wide, which tells that the table scrolls. */
const MIN_COLUMN_WIDTH = 142;

interface CompareColumnsProps {
  columns: readonly AssessedProposal[];
  renderCell: (assessed: AssessedProposal) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One line of the table: a cell for each proposal, all of one width. */
export function CompareColumns({ columns, renderCell, style }: CompareColumnsProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - 2 * spacing.lg - (columns.length - 1) * spacing.md;
  const columnWidth = Math.max(MIN_COLUMN_WIDTH * fontScale, availableWidth / columns.length);

  return (
    <View style={[styles.line, style]}>
      {columns.map((assessed) => (
        <View key={assessed.proposal.id} style={{ width: columnWidth }}>
          {renderCell(assessed)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
});
