import { useTranslation } from 'react-i18next';

import type { AttachmentEditor } from './useAttachmentEditor';
import { useIsOffline } from './useIsOffline';

/** Why Publish or Send must wait, or `null` when it need not. */
export function useSubmitHint({ pendingCount }: AttachmentEditor, offlineHint: string): string | null {
  const { t } = useTranslation();
  if (useIsOffline()) return offlineHint;
  return pendingCount > 0 ? t('media.attachments.uploadingHint', { count: pendingCount }) : null;
}
