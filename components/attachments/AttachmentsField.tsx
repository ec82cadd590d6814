import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import type { Attachment } from '@/domain/attachment';
import type { AttachmentEditor } from '@/hooks/useAttachmentEditor';
import { radius, spacing } from '@/theme/tokens';

import { AttachmentSheet } from './AttachmentSheet';
import { AttachmentSourceSheet } from './AttachmentSourceSheet';
import { AttachmentTile } from './AttachmentTile';
import { PickerNotices } from './PickerNotices';

/** Above this text size, a file's name and kind need the tile of a three-column grid. */
const MAX_FOUR_COLUMN_FONT_SCALE = 1.1;

interface AttachmentsFieldProps {
  editor: AttachmentEditor;
  label: string;
  /** A project's files have kinds and may be PDFs. A proposal's are plain images. */
  hasKinds?: boolean;
}

export function AttachmentsField({ editor, label, hasKinds = false }: AttachmentsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isSourceSheetVisible, setIsSourceSheetVisible] = useState(false);
  const [selectedPath, setSelectedPath] = useState<string | null>(null);
  const { attachments, error, isPreparing } = editor;
  const selected = attachments.find(({ item }) => item.storagePath === selectedPath);
  const addLabel = t(hasKinds ? 'media.attachments.add' : 'media.attachments.addImages');
  const cellStyle = [styles.cell, fontScale > MAX_FOUR_COLUMN_FONT_SCALE && styles.wideCell];

  function getName(attachment: Attachment): string {
    return (
      attachment.item.fileName ??
      t('media.attachments.unnamed', { number: attachments.indexOf(attachment) + 1 })
    );
  }

  function addFiles(): void {
    if (hasKinds) setIsSourceSheetVisible(true);
    else editor.pickFiles('photo', 'image/jpeg');
  }

  return (
    <Field label={label} isLabelHidden error={error}>
      <View style={styles.grid}>
        {attachments.map((attachment) => {
          const { storagePath, kind } = attachment.item;
          return (
            <View key={storagePath} style={cellStyle}>
              <AttachmentTile
                attachment={attachment}
                name={getName(attachment)}
                caption={hasKinds ? t(`catalog.mediaKind.${kind}`) : null}
                onPress={() => setSelectedPath(storagePath)}
                onRemove={() => editor.remove(storagePath)}
              />
            </View>
          );
        })}
        {attachments.length < editor.maxCount && (
          <View style={cellStyle}>
            <Touchable
              aria-label={isPreparing ? t('media.attachments.preparing') : addLabel}
              disabled={isPreparing}
              onPress={addFiles}
              style={[
                styles.addTile,
                { borderColor: error && attachments.length === 0 ? colors.danger : colors.primary },
              ]}
            >
              {isPreparing ? (
                <ActivityIndicator color={colors.primary} />
              ) : (
                <Icon name="add" size={28} tone="primary" />
              )}
            </Touchable>
          </View>
        )}
      </View>
      <PickerNotices editor={editor} />
      <AttachmentSourceSheet
        isVisible={isSourceSheetVisible}
        onClose={() => setIsSourceSheetVisible(false)}
        onSelect={editor.pickFiles}
      />
      {selected && (
        <AttachmentSheet
          editor={editor}
          attachment={selected}
          name={getName(selected)}
          hasKinds={hasKinds}
          onClose={() => setSelectedPath(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  wideCell: { width: '33.3%' },
  addTile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.md,
  },
});
