import { uniq } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { LoadableView } from '@/components/data/LoadableView';
import { ExportButton } from '@/components/exports/ExportButton';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ProjectGone } from '@/components/projects/ProjectGone';
import { EmptyState } from '@/components/ui/EmptyState';
import { LIMITS } from '@/domain/limits';
import { selectProposals } from '@/domain/quote-comparison';
import { useAssessedProposals } from '@/hooks/useAssessedProposals';
import { useProject } from '@/hooks/useProject';
import { useQuoteText } from '@/hooks/useQuoteText';
import { navigateBack } from '@/utils/navigate-back';

import { CompareSkeleton } from './CompareSkeleton';
import { Comparison } from './Comparison';

/** The route parameter `ids` holds the proposal ids, separated by commas. */
export function CompareScreen(): ReactNode {
  const { projectId, ids = '' } = useLocalSearchParams<{ projectId: string; ids?: string | string[] }>();
  const { t } = useTranslation();
  const { formatRequirement } = useQuoteText();
  const project = useProject(projectId);
  const proposals = useAssessedProposals(project.data);
  const requestedIds = uniq(String(ids).split(',').filter(Boolean)).slice(0, LIMITS.comparedProposalCount);
  const columns = selectProposals(proposals.data ?? [], requestedIds);

  function formatCaption(): string | undefined {
    const [firstColumn] = columns;
    if (firstColumn === undefined) return project.data?.title;
    const { category } = firstColumn.proposal;
    if (columns.some(({ proposal }) => proposal.category !== category)) return t('compare.severalCategories');
    const quantity = firstColumn.requirement
      ? formatRequirement(firstColumn.requirement)
      : t('quotes.noQuantity');
    return `${t(`catalog.category.${category}`)} · ${quantity}`;
  }

  return (
    <ScreenFrame
      background={columns.length === 0 ? 'background' : 'surface'}
      header={
        <ScreenHeader
          title={t('compare.title')}
          caption={formatCaption()}
          right={
            columns.length > 0 && (
              <ExportButton projectId={projectId} proposalIds={columns.map(({ proposal }) => proposal.id)} />
            )
          }
        />
      }
      banner={<ConnectionBanner loadable={proposals} />}
    >
      <LoadableView loadable={project} skeleton={<CompareSkeleton />} unavailable={<ProjectGone />}>
        {(projectData) => (
          <LoadableView loadable={proposals} skeleton={<CompareSkeleton />}>
            {(allProposals) =>
              columns.length === 0 ? (
                <EmptyState
                  icon="git-compare-outline"
                  tone="neutral"
                  title={t('compare.gone.title')}
                  message={t('compare.gone.message')}
                  action={{ label: t('proposals.gone.action'), onPress: navigateBack }}
                />
              ) : (
                <Comparison
                  project={projectData}
                  proposals={allProposals}
                  columns={columns}
                  missingCount={requestedIds.length - columns.length}
                />
              )
            }
          </LoadableView>
        )}
      </LoadableView>
    </ScreenFrame>
  );
}
