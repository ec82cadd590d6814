import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompareBar } from '@/components/compare/CompareBar';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { LoadableList } from '@/components/data/LoadableList';
import { LoadableView } from '@/components/data/LoadableView';
import { ActionBar } from '@/components/layout/ActionBar';
import { DetailFrame } from '@/components/layout/DetailFrame';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { ProjectCarousel } from '@/components/media/ProjectCarousel';
import { CategoryFilterRow } from '@/components/proposals/CategoryFilterRow';
import { ProposalListEmpty } from '@/components/proposals/ProposalListEmpty';
import { ProposalListToolbar } from '@/components/proposals/ProposalListToolbar';
import { PROPOSAL_ROW_THUMBNAIL_SIZE, ProposalRow } from '@/components/proposals/ProposalRow';
import { ScheduleExportBar } from '@/components/selections/ScheduleExportBar';
import { SelectionsBoard } from '@/components/selections/SelectionsBoard';
import { SelectionsSkeleton } from '@/components/selections/SelectionsSkeleton';
import { Button } from '@/components/ui/Button';
import { RowSkeleton } from '@/components/ui/ContentSkeletons';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Category } from '@/domain/catalog';
import type { Project } from '@/domain/project';
import { EMPTY_PROPOSAL_FILTER, filterProposals } from '@/domain/proposal-filter';
import { sortProposals, type AssessedProposal, type ProposalSort } from '@/domain/quote-comparison';
import { createReadyLoadable, withData } from '@/hooks/loadable';
import { useAssessedProposals } from '@/hooks/useAssessedProposals';
import { useProposalSelection } from '@/hooks/useProposalSelection';
import { spacing } from '@/theme/tokens';
import { openProjectEditor } from '@/utils/designer-routes';

import { ProjectActionsSheet } from './ProjectActionsSheet';
import { ProjectBrief } from './ProjectBrief';
import { ProjectSummary } from './ProjectSummary';

type Segment = 'proposals' | 'brief' | 'selections';

/** One list serves every segment, so the carousel keeps its state. The other segments are part of its header. */
const NO_ROWS = createReadyLoadable<AssessedProposal[]>([]);

interface ProjectDetailProps {
  project: Project;
  initialCategory: Category | null;
}

export function ProjectDetail({ project, initialCategory }: ProjectDetailProps): ReactNode {
  const { t } = useTranslation();
  const proposals = useAssessedProposals(project);
  const allProposals = proposals.data ?? [];
  const selection = useProposalSelection(allProposals);
  const [chosenSegment, setChosenSegment] = useState<Segment>('proposals');
  const [sort, setSort] = useState<ProposalSort>('newest');
  const [filter, setFilter] = useState({ ...EMPTY_PROPOSAL_FILTER, category: initialCategory });
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const isDraft = project.status === 'draft';
  const segment = isDraft ? 'brief' : chosenSegment;
  const hasProposals = allProposals.length > 0;
  const listedProposals = useMemo(
    () => sortProposals(filterProposals(proposals.data ?? [], filter), sort),
    [proposals.data, filter, sort],
  );
  const segments: { value: Segment; label: string }[] = [
    {
      value: 'proposals',
      label: `${t('projects.segments.proposals')}${hasProposals ? ` ${allProposals.length}` : ''}`,
    },
    { value: 'brief', label: t('projects.segments.brief') },
    { value: 'selections', label: t('selections.title') },
  ];

  function showCategory(category: Category): void {
    setFilter({ ...EMPTY_PROPOSAL_FILTER, category });
    setChosenSegment('proposals');
  }

  function renderFooter(): ReactNode {
    if (isDraft) {
      return (
        <ActionBar>
          <Button
            icon="create-outline"
            label={t('projects.actions.continueEditing')}
            onPress={() => openProjectEditor(project.id)}
          />
        </ActionBar>
      );
    }
    if (segment === 'selections' && proposals.data) {
      return <ScheduleExportBar projectId={project.id} proposals={proposals.data} />;
    }
    const canCompare = listedProposals.length > 1 || selection.selectedIds.length > 0;
    if (segment !== 'proposals' || !canCompare) return null;
    return <CompareBar projectId={project.id} selection={selection} listedProposals={listedProposals} />;
  }

  const header = (
    <DetailHeader hero={<ProjectCarousel project={project} />}>
      <ProjectSummary project={project} />
      {!isDraft && <SegmentedControl options={segments} value={segment} onChange={setChosenSegment} />}
      {segment === 'brief' && <ProjectBrief project={project} />}
      {segment === 'selections' && (
        <LoadableView loadable={proposals} skeleton={<SelectionsSkeleton />}>
          {(data) => <SelectionsBoard project={project} proposals={data} onOpenCategory={showCategory} />}
        </LoadableView>
      )}
      {segment === 'proposals' && hasProposals && (
        <View style={styles.controls}>
          <CategoryFilterRow
            categories={project.categories}
            proposals={allProposals}
            value={filter.category}
            onChange={(category) => setFilter({ ...filter, category })}
          />
          <ProposalListToolbar
            sort={sort}
            onSortChange={setSort}
            isLikedOnly={filter.isLikedOnly}
            onLikedOnlyChange={(isLikedOnly) => setFilter({ ...filter, isLikedOnly })}
          />
        </View>
      )}
    </DetailHeader>
  );

  return (
    <DetailFrame
      title={project.title}
      onMorePress={() => setIsMenuVisible(true)}
      banner={<ConnectionBanner loadable={proposals} />}
      footer={renderFooter()}
    >
      {(scrollProps) => (
        <>
          <LoadableList
            {...scrollProps}
            testID="proposal-list"
            loadable={segment === 'proposals' ? withData(proposals, listedProposals) : NO_ROWS}
            keyExtractor={({ proposal }) => proposal.id}
            renderItem={({ item }) => (
              <ProposalRow
                assessed={item}
                showsCategory={project.categories.length > 1 && filter.category === null}
                isSelected={selection.selectedIds.includes(item.proposal.id)}
                onToggleSelection={allProposals.length > 1 ? selection.toggleSelection : undefined}
              />
            )}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={styles.header}
            contentContainerStyle={styles.list}
            skeleton={<RowSkeleton count={3} thumbnailSize={PROPOSAL_ROW_THUMBNAIL_SIZE} />}
            empty={
              segment === 'proposals' && (
                <ProposalListEmpty
                  project={project}
                  hasProposals={hasProposals}
                  filter={filter}
                  onClearFilter={() => setFilter(EMPTY_PROPOSAL_FILTER)}
                />
              )
            }
          />
          <ProjectActionsSheet
            project={project}
            isVisible={isMenuVisible}
            onClose={() => setIsMenuVisible(false)}
          />
        </>
      )}
    </DetailFrame>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { marginHorizontal: -spacing.lg },
  controls: { marginTop: -spacing.xs, marginBottom: -spacing.lg },
});
