import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useSaveImage } from '@/hooks/useSaveImage';
import { radius } from '@/theme/tokens';

import { StoredImage } from './StoredImage';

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
    <BottomSheet
      isVisible
      title={t('viewer.saveTitle')}
      onClose={onClose}
      footer={
        <Button
          icon="download-outline"
          label={t('viewer.saveToPhotos')}
          onPress={() => {
            onClose();
            saveImage.run(path);
          }}
        />
      }
    >
      <StoredImage path={path} style={styles.preview} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: 180, borderRadius: radius.lg },
});
