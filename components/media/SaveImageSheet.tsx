import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { useSaveImage } from '@/hooks/useSaveImage';

interface SaveImageSheetProps {
  /** The sheet is open while there is a path. */
  path: string | null;
  onClose: () => void;
}

export function SaveImageSheet({ path, onClose }: SaveImageSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveImage = useSaveImage();
  if (path === null) return null;

  return (
    <ActionSheet
      isVisible
      title={t('viewer.image')}
      onClose={onClose}
      actions={[
        { icon: 'download-outline', label: t('viewer.saveToPhotos'), onPress: () => saveImage.run(path) },
      ]}
    />
  );
}
