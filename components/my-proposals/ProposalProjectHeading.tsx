import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProjectStatusBadge } from '@/components/projects/ProjectStatusBadge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { Proposal } from '@/domain/proposal';
import { isProposalProjectOpen } from '@/domain/sent-proposals';
import { sizes, spacing } from '@/theme/tokens';

interface ProposalProjectHeadingProps {
  proposal: Proposal;
  /** Follows the project's district in the caption. */
  detail?: string;
  /** By default only a closed project shows its status. */
  showsOpenStatus?: boolean;
}

/** The project that a proposal was sent to. It opens the project while the rep may still read it. */
export function ProposalProjectHeading({
  proposal,
  detail,
  showsOpenStatus = false,
}: ProposalProjectHeadingProps): ReactNode {
  const caption = [proposal.projectArea, detail].filter(Boolean).join(' · ');
  const content = (
    <>
      <View style={styles.texts}>
        <Typography variant="heading" numberOfLines={2}>
          {proposal.projectTitle}
        </Typography>
        {caption !== '' && (
          <Typography variant="caption" tone="muted">
            {caption}
          </Typography>
        )}
      </View>
      {(showsOpenStatus || proposal.projectStatus !== 'open') && (
        <View>
          <ProjectStatusBadge status={proposal.projectStatus} />
        </View>
      )}
    </>
  );

  if (!isProposalProjectOpen(proposal)) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => router.push(`/rep/projects/${proposal.projectId}`)} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
