import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import type { Attachment } from '@/domain/attachment';
import { useUploadStatus } from '@/hooks/useUploadStatus';
import { radius, spacing } from '@/theme/tokens';

import { AttachmentImage } from './AttachmentImage';

const REMOVE_HIT_SLOP = 10;

interface AttachmentTileProps {
  attachment: Attachment;
  name: string;
  /** A word along the bottom edge, such as the kind. */
  caption: string | null;
  onPress: () => void;
  onRemove: () => void;
}

/** One file with its upload. After a failure, pressing it retries. */
export function AttachmentTile({
  attachment,
  name,
  caption,
  onPress,
  onRemove,
}: AttachmentTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, progress, retry } = useUploadStatus(attachment);
  const statusText = t(`media.attachments.status.${status}`);
  const isPdf = attachment.item.mime === 'application/pdf';
  const hasFailed = status === 'failed';
  const scrimStyle = { backgroundColor: colors.photoScrim };

  return (
    <>
      <Touchable
        aria-label={
          hasFailed
            ? t('media.attachments.retryUpload', { name })
            : [name, caption, statusText].filter(Boolean).join(', ')
        }
        onPress={hasFailed ? retry : onPress}
        style={[styles.tile, { backgroundColor: colors.surfaceMuted, borderColor: colors.border }]}
      >
        {!isPdf && <AttachmentImage attachment={attachment} style={StyleSheet.absoluteFill} />}
        {isPdf && status === 'uploaded' && (
          <View style={[styles.overlay, styles.document]}>
            <Icon name="document-text-outline" size={22} tone="primary" />
            <Typography variant="caption" numberOfLines={1} ellipsizeMode="middle">
              {name}
            </Typography>
          </View>
        )}
        {status === 'uploaded' && caption !== null && (
          <View style={[styles.caption, scrimStyle]}>
            <Typography
              variant="caption"
              tone="onPhoto"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.captionText}
            >
              {caption}
            </Typography>
          </View>
        )}
        {status === 'uploading' && (
          <View style={[styles.overlay, scrimStyle]}>
            <Typography
              variant="label"
              tone="onPhoto"
              isTabular
            >{`${Math.round(progress * 100)}%`}</Typography>
            <View style={styles.progress}>
              <ProgressBar value={progress} label={statusText} />
            </View>
          </View>
        )}
        {(hasFailed || status === 'waiting') && (
          <View style={[styles.overlay, scrimStyle]}>
            <Icon name={hasFailed ? 'refresh' : 'cloud-upload-outline'} size={22} tone="onPhoto" />
            <Typography variant="captionStrong" tone="onPhoto" numberOfLines={1}>
              {hasFailed ? t('common.retry') : statusText}
            </Typography>
          </View>
        )}
      </Touchable>
      {hasFailed && (
        <Touchable
          aria-label={t('media.attachments.removeFile', { name })}
          hitSlop={REMOVE_HIT_SLOP}
          onPress={onRemove}
          style={[styles.removeButton, { backgroundColor: colors.dangerTint, borderColor: colors.surface }]}
        >
          <Icon name="close" size={14} tone="danger" />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, borderRadius: radius.md, borderWidth: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', gap: 2 },
  document: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg, gap: 0 },
  caption: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingVertical: 1 },
  captionText: { fontSize: 11 },
  progress: { width: '72%' },
  removeButton: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
