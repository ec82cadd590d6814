import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DraftCover } from '@/components/attachments/DraftCover';
import { StoredImage } from '@/components/media/StoredImage';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { MetaItem } from '@/components/ui/MetaItem';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useDeleteDraft } from '@/hooks/useDeleteDraft';
import type { HomeItem } from '@/hooks/useHomeProjects';
import { radius, spacing } from '@/theme/tokens';
import { openProjectEditor } from '@/utils/designer-routes';

import { ProjectStatusBadge } from './ProjectStatusBadge';

/** A draft on Home, whether it is on the server or only on this phone. It opens in the editor. */
export const DraftCard = memo(function DraftCard({ item }: { item: HomeItem }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const deleteDraft = useDeleteDraft();
  const { id, updatedAt } = item.project;
  const title = item.project.title === '' ? t('projects.untitled') : item.project.title;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openProjectEditor(id)} style={styles.content}>
        {item.type === 'localDraft' ? (
          <DraftCover draftId={id} style={styles.cover} />
        ) : (
          <StoredImage path={item.project.coverPath} style={styles.cover} />
        )}
        <View style={styles.texts}>
          <ProjectStatusBadge status="draft" />
          <Typography variant="bodyStrong" numberOfLines={2}>
            {title}
          </Typography>
          <Typography variant="caption" tone="muted">
            {t('projects.editedAt', { time: formatRelativeTime(updatedAt) })}
          </Typography>
          {item.type === 'localDraft' && (
            <MetaItem
              tone="warning"
              icon={item.project.needsAttention ? 'alert-circle-outline' : 'cloud-offline-outline'}
              label={t(item.project.needsAttention ? 'projects.needsAttention' : 'projects.notSynced')}
            />
          )}
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        iconSize={20}
        variant="plain"
        tone="muted"
        label={t('projects.actions.deleteNamedDraft', { title })}
        isDisabled={deleteDraft.isPending}
        onPress={() => deleteDraft.run(id)}
      />
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 14,
    padding: 0,
    paddingRight: spacing.xs,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  cover: { width: 72, height: 72, borderRadius: radius.md },
  texts: { flex: 1, gap: 2 },
});
