import { uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AcceptSheet } from '@/components/proposals/AcceptSheet';
import { Notice } from '@/components/ui/Notice';
import type { Project } from '@/domain/project';
import type { AssessedProposal } from '@/domain/quote-comparison';
import { useAcceptRestriction } from '@/hooks/useAcceptRestriction';
import { useMarkViewed } from '@/hooks/useMarkViewed';
import { useRequestAnother } from '@/hooks/useRequestAnother';

import { CompareTable } from './CompareTable';

interface ComparisonProps {
  project: Project;
  /** All of the project's live proposals. */
  proposals: readonly AssessedProposal[];
  columns: readonly AssessedProposal[];
  /** How many of the requested proposals were withdrawn or hidden. */
  missingCount: number;
}

/** The lowest proposal of each category whose gaps are shown without it. */
function findAbsentLowest(
  proposals: readonly AssessedProposal[],
  columns: readonly AssessedProposal[],
): AssessedProposal[] {
  const rankedColumns = columns.filter(({ gapToLowest }) => gapToLowest !== null);
  return uniq(rankedColumns.map(({ proposal }) => proposal.category)).flatMap((category) => {
    const isCategoryLowest = ({ proposal, isLowest }: AssessedProposal): boolean =>
      isLowest && proposal.category === category;
    return columns.some(isCategoryLowest) ? [] : (proposals.find(isCategoryLowest) ?? []);
  });
}

export function Comparison({ project, proposals, columns, missingCount }: ComparisonProps): ReactNode {
  const { t } = useTranslation();
  const restriction = useAcceptRestriction(project);
  const requestAnother = useRequestAnother(project.id);
  const [acceptingId, setAcceptingId] = useState<string | null>(null);
  const acceptingColumn = columns.find(({ proposal }) => proposal.id === acceptingId);
  useMarkViewed(columns.map(({ proposal }) => proposal));

  const notes = findAbsentLowest(proposals, columns).map(({ proposal }) =>
    t('compare.lowestElsewhere', {
      product: proposal.productName,
      category: t(`catalog.category.${proposal.category}`),
    }),
  );

  return (
    <>
      {missingCount > 0 && (
        <Notice
          tone="warning"
          message={t('compare.missing', { count: missingCount })}
          style={styles.notice}
        />
      )}
      <CompareTable
        columns={columns}
        notes={notes}
        acceptRestriction={restriction}
        onAccept={setAcceptingId}
      />
      {acceptingColumn && (
        <AcceptSheet
          project={project}
          assessed={acceptingColumn}
          onClose={() => setAcceptingId(null)}
          requestAnother={requestAnother}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 0 },
});
