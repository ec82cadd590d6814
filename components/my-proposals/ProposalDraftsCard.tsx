import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { ProposalDraft } from '@/domain/draft';
import { normalizeSingleLineText } from '@/domain/text';
import { useProposalDrafts } from '@/hooks/useProposalDrafts';
import { useRepProject } from '@/hooks/useRepProject';
import { spacing } from '@/theme/tokens';

/** The unsent proposals on this phone. It is the only way to a draft whose project has left the feed. */
export function ProposalDraftsCard(): ReactNode {
  const drafts = useProposalDrafts();
  if (drafts.length === 0) return null;
  return (
    <Card style={styles.card}>
      {drafts.map((draft) => (
        <ProposalDraftRow key={draft.id} draft={draft} />
      ))}
    </Card>
  );
}

function ProposalDraftRow({ draft }: { draft: ProposalDraft }): ReactNode {
  const { t } = useTranslation();
  const { status, data: project } = useRepProject(draft.projectId);
  const isProjectGone = status === 'ready' && project === null;

  return (
    <ListRow
      icon="create-outline"
      tone={isProjectGone ? 'neutral' : 'primary'}
      title={normalizeSingleLineText(draft.values.productName) || t('myProposals.draft.untitled')}
      caption={isProjectGone ? t('proposalEditor.gone.title') : project?.title}
      maxLines={2}
      trailing={<Badge tone="neutral" label={t('myProposals.draft.badge')} />}
      onPress={() => router.push(`/rep/projects/${draft.projectId}/propose`)}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingVertical: spacing.sm },
});
