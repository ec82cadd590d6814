import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Category } from '@/domain/catalog';
import { isProjectClosed } from '@/domain/draft';
import { getRequirement, type Project } from '@/domain/project';
import type { AssessedProposal } from '@/domain/quote-comparison';
import { summarizeSelections } from '@/domain/selections';

import { BudgetCard } from './BudgetCard';
import { MaterialMosaic } from './MaterialMosaic';
import { RequestAnotherCard } from './RequestAnotherCard';
import { AcceptedRow, OpenCategoryRow } from './SelectionRows';

interface SelectionsBoardProps {
  project: Project;
  /** All the live proposals of `project`. */
  proposals: readonly AssessedProposal[];
  onOpenCategory: (category: Category) => void;
}

/** The accepted materials, most costly first, their total against the budget, and the categories still open. */
export function SelectionsBoard({ project, proposals, onOpenCategory }: SelectionsBoardProps): ReactNode {
  const { t } = useTranslation();
  const selections = summarizeSelections(project, proposals);
  const items = orderBy(selections.items, [({ quote }) => quote.totalAmount ?? 0], ['desc']);
  const isClosed = isProjectClosed(project);

  return (
    <View style={styles.board}>
      {items.length === 0 ? (
        <EmptyState
          icon="checkmark-done-outline"
          title={t(isClosed ? 'selections.empty.closedTitle' : 'selections.empty.title')}
          message={isClosed ? undefined : t('selections.empty.message')}
        />
      ) : (
        <MaterialMosaic proposals={items.map(({ proposal }) => proposal)} />
      )}
      <BudgetCard selections={{ ...selections, items }} />
      {project.categories.length > 0 && (
        <>
          <Card style={styles.rows}>
            {items.map((item) => (
              <AcceptedRow key={item.proposal.id} item={item} />
            ))}
            {selections.openCategories.map(({ category, proposalCount }) => (
              <OpenCategoryRow
                key={category}
                category={category}
                proposalCount={proposalCount}
                location={getRequirement(project, category)?.location}
                isProjectOpen={!isClosed}
                onPress={() => onOpenCategory(category)}
              />
            ))}
          </Card>
          <RequestAnotherCard project={project} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { gap: 14 },
  rows: { paddingVertical: 10 },
});
