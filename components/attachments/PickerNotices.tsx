import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { PDF_LIMIT_MEGABYTES } from '@/domain/attachment';
import type { AttachmentEditor } from '@/hooks/useAttachmentEditor';

/** Says why the last selection, or part of it, was not added. */
export function PickerNotices({ editor }: { editor: AttachmentEditor }): ReactNode {
  const { t } = useTranslation();

  if (editor.isPermissionDenied) {
    return (
      <Notice
        tone="warning"
        title={t('media.attachments.permission.title')}
        message={t('media.attachments.permission.message')}
        action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
      />
    );
  }
  const lines = editor.refusals.map(({ fileName, reason }) =>
    t(`media.attachments.refused.${reason}`, {
      name: fileName ?? t('media.attachments.unnamedFile'),
      megabytes: PDF_LIMIT_MEGABYTES,
      maxCount: editor.maxCount,
    }),
  );
  return lines.length > 0 && <Notice tone="danger" message={lines.join('\n')} />;
}
