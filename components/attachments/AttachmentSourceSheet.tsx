import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { PDF_LIMIT_MEGABYTES } from '@/domain/attachment';
import type { AttachmentEditor } from '@/hooks/useAttachmentEditor';

const SOURCES = [
  { name: 'perspective', icon: 'cube-outline', kind: 'perspective', mime: 'image/jpeg' },
  { name: 'floorplan', icon: 'grid-outline', kind: 'floorplan', mime: 'image/jpeg' },
  { name: 'pdf', icon: 'document-text-outline', kind: 'floorplan', mime: 'application/pdf' },
  { name: 'photo', icon: 'camera-outline', kind: 'photo', mime: 'image/jpeg' },
] as const;

interface AttachmentSourceSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onSelect: AttachmentEditor['pickFiles'];
}

/** Asks which kind of project file to add, which also decides the picker. */
export function AttachmentSourceSheet({ onSelect, ...sheetProps }: AttachmentSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionSheet
      {...sheetProps}
      title={t('media.attachments.addTitle')}
      actions={SOURCES.map(({ name, icon, kind, mime }) => ({
        icon,
        label: t(`media.attachments.source.${name}`),
        caption:
          mime === 'image/jpeg'
            ? t('media.attachments.fromPhotos')
            : t('media.attachments.fromFiles', { megabytes: PDF_LIMIT_MEGABYTES }),
        onPress: () => onSelect(kind, mime),
      }))}
    />
  );
}
