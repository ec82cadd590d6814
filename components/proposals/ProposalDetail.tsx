import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { ServerActionSheet, type ServerSheetAction } from '@/components/data/ServerActionSheet';
import { ActionBar } from '@/components/layout/ActionBar';
import { DetailFrame } from '@/components/layout/DetailFrame';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { ProposalCarousel } from '@/components/media/ProposalCarousel';
import { ProjectCover } from '@/components/projects/ProjectCover';
import { QuoteBreakdown } from '@/components/quotes/QuoteBreakdown';
import { QuoteMarks } from '@/components/quotes/QuoteMarks';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { Project } from '@/domain/project';
import type { AssessedProposal } from '@/domain/quote-comparison';
import type { Loadable } from '@/hooks/loadable';
import { useAcceptRestriction } from '@/hooks/useAcceptRestriction';
import { useBlockRep } from '@/hooks/useBlockRep';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMarkViewed } from '@/hooks/useMarkViewed';
import { useRequestAnother } from '@/hooks/useRequestAnother';
import { radius, spacing } from '@/theme/tokens';
import { openProject } from '@/utils/designer-routes';

import { AcceptSheet } from './AcceptSheet';
import { ProposalFacts } from './ProposalFacts';
import { ProposalHeading } from './ProposalHeading';
import { ProposalLikeButton } from './ProposalLikeButton';
import { RepContactCard } from './RepContactCard';

interface ProposalDetailProps {
  project: Project;
  assessed: AssessedProposal;
  /** The state of the proposal's listener, for the Offline banner. */
  loadable: Loadable<unknown>;
  onBlocked: () => void;
}

export function ProposalDetail({ project, assessed, loadable, onBlocked }: ProposalDetailProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { proposal, requirement } = assessed;
  const [openSheet, setOpenSheet] = useState<'menu' | 'accept' | 'report' | null>(null);
  const isOffline = useIsOffline();
  const restriction = useAcceptRestriction(project);
  const requestAnother = useRequestAnother(project.id);
  const blockRep = useBlockRep(proposal, onBlocked);
  useMarkViewed([proposal]);

  const isAccepted = proposal.status === 'accepted';
  const requestRestriction = isOffline && !requestAnother.isReady ? t('common.offline.actionDisabled') : null;
  const closeSheet = (): void => setOpenSheet(null);
  const menuActions: (ServerSheetAction | false)[] = [
    isAccepted &&
      project.status !== 'cancelled' &&
      proposal.options.length > 0 && {
        label: t('proposals.accept.changeOption'),
        caption: proposal.acceptedOption ?? undefined,
        icon: 'options-outline',
        needsConnection: true,
        onPress: () => setOpenSheet('accept'),
      },
    {
      label: t('reports.title.proposal'),
      icon: 'flag-outline',
      needsConnection: true,
      onPress: () => setOpenSheet('report'),
    },
    proposal.repName !== '' && {
      label: t('blocks.block'),
      caption: t('blocks.blockCaption'),
      icon: 'ban-outline',
      isDestructive: true,
      needsConnection: true,
      onPress: () => blockRep.run(),
    },
  ];

  return (
    <DetailFrame
      title={proposal.productName}
      onMorePress={() => setOpenSheet('menu')}
      banner={<ConnectionBanner loadable={loadable} />}
      footer={
        <ActionBar hint={isAccepted ? requestRestriction : restriction}>
          <ProposalLikeButton proposal={proposal} variant="tile" />
          {isAccepted ? (
            <Button
              variant="tinted"
              icon="add"
              label={t('proposals.requestAnother.action')}
              isDisabled={!requestAnother.isReady}
              onPress={() => requestAnother.run(proposal.category)}
            />
          ) : (
            <Button
              icon="checkmark"
              label={t('proposals.accept.forCategory', {
                category: t(`catalog.category.${proposal.category}`).toLowerCase(),
              })}
              isDisabled={restriction !== null}
              onPress={() => setOpenSheet('accept')}
            />
          )}
        </ActionBar>
      }
    >
      {(scrollProps) => (
        <>
          <ScrollView {...scrollProps}>
            <DetailHeader hero={<ProposalCarousel proposal={proposal} />}>
              <ProposalHeading proposal={proposal} />
              <QuoteBreakdown
                pricing={proposal}
                requirement={requirement}
                quotedRequirement={proposal.quotedRequirement}
              >
                <QuoteMarks assessed={assessed} />
              </QuoteBreakdown>
              <RepContactCard proposal={proposal} />
              <ProposalFacts proposal={proposal} />
              <Card style={styles.projectCard}>
                <ListRow
                  leading={<ProjectCover project={project} style={styles.projectCover} />}
                  title={project.title}
                  caption={t('proposals.receivedAt', { time: formatDateTime(proposal.createdAt) })}
                  accessibilityLabel={t('proposals.openProject', { title: project.title })}
                  onPress={() => openProject(project.id)}
                />
              </Card>
            </DetailHeader>
          </ScrollView>
          <ServerActionSheet
            isVisible={openSheet === 'menu'}
            onClose={closeSheet}
            title={proposal.productName}
            caption={proposal.brand}
            actions={menuActions.filter((action) => action !== false)}
          />
          <ReportSheet
            targetType="proposal"
            targetId={proposal.id}
            isVisible={openSheet === 'report'}
            onClose={closeSheet}
          />
          {openSheet === 'accept' && (
            <AcceptSheet
              project={project}
              assessed={assessed}
              onClose={closeSheet}
              requestAnother={requestAnother}
            />
          )}
        </>
      )}
    </DetailFrame>
  );
}

const styles = StyleSheet.create({
  projectCard: { paddingVertical: spacing.sm },
  projectCover: { width: 42, height: 42, borderRadius: radius.md },
});
