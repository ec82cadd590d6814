import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldRow } from '@/components/form/FieldRow';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTheme } from '@/contexts/ThemeContext';
import type { Attachment } from '@/domain/attachment';
import { MEDIA_KINDS } from '@/domain/media';
import type { AttachmentEditor } from '@/hooks/useAttachmentEditor';
import { useOpenAttachmentPdf } from '@/hooks/useOpenAttachmentPdf';
import { radius } from '@/theme/tokens';

import { AttachmentImage } from './AttachmentImage';

interface AttachmentSheetProps {
  editor: AttachmentEditor;
  attachment: Attachment;
  name: string;
  hasKinds: boolean;
  onClose: () => void;
}

/** Shows one file larger, with its kind, its position and Remove. */
export function AttachmentSheet({
  editor,
  attachment,
  name,
  hasKinds,
  onClose,
}: AttachmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openPdf = useOpenAttachmentPdf(attachment, name);
  const { storagePath, kind, mime } = attachment.item;
  const index = editor.attachments.indexOf(attachment);
  const total = editor.attachments.length;
  const isPdf = mime === 'application/pdf';

  function removeAttachment(): void {
    onClose();
    editor.remove(storagePath);
  }

  return (
    <BottomSheet
      isVisible
      title={name}
      caption={t('media.attachments.position', { number: index + 1, total })}
      onClose={onClose}
      footer={
        <Button
          variant="dangerTinted"
          icon="trash-outline"
          label={t('common.remove')}
          onPress={removeAttachment}
        />
      }
    >
      {isPdf ? (
        <Button
          variant="tinted"
          icon="document-text-outline"
          label={t('media.attachments.openPdf')}
          isLoading={openPdf.isPending}
          onPress={() => openPdf.run()}
        />
      ) : (
        <AttachmentImage
          attachment={attachment}
          contentFit="contain"
          style={[styles.preview, { backgroundColor: colors.surfaceMuted }]}
        />
      )}
      {hasKinds && !isPdf && (
        <SegmentedControl
          options={MEDIA_KINDS.map((value) => ({ value, label: t(`catalog.mediaKind.${value}`) }))}
          value={kind}
          onChange={(selectedKind) => editor.setKind(storagePath, selectedKind)}
        />
      )}
      {total > 1 && (
        <FieldRow>
          <Button
            variant="outline"
            size="compact"
            icon="arrow-back"
            label={t('media.attachments.moveEarlier')}
            isDisabled={index === 0}
            onPress={() => editor.move(storagePath, index - 1)}
            style={styles.moveButton}
          />
          <Button
            variant="outline"
            size="compact"
            icon="arrow-forward"
            label={t('media.attachments.moveLater')}
            isDisabled={index === total - 1}
            onPress={() => editor.move(storagePath, index + 1)}
            style={styles.moveButton}
          />
        </FieldRow>
      )}
      {total > 2 && (
        <Button
          variant="outline"
          size="compact"
          label={t('media.attachments.moveFirst')}
          isDisabled={index === 0}
          onPress={() => editor.move(storagePath, 0)}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  moveButton: { flexGrow: 1 },
  preview: { height: 200, borderRadius: radius.lg },
});
