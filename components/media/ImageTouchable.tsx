import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { playSelectionHaptic } from '@/utils/haptics';

import { SaveImageSheet } from './SaveImageSheet';

interface ImageTouchableProps extends TouchableProps {
  /** The full-size image to save. With `null`, this is a plain `Touchable`. */
  imagePath: string | null;
}

/** A control that shows an image. A long press, or the screen reader's action, offers "Save to photos". */
export function ImageTouchable({ imagePath, ...touchableProps }: ImageTouchableProps): ReactNode {
  const { t } = useTranslation();
  const [sheetPath, setSheetPath] = useState<string | null>(null);

  function openSheet(): void {
    playSelectionHaptic();
    setSheetPath(imagePath);
  }

  if (imagePath === null) return <Touchable {...touchableProps} />;
  return (
    <>
      <Touchable
        {...touchableProps}
        onLongPress={openSheet}
        accessibilityActions={[{ name: 'save', label: t('viewer.saveToPhotos') }]}
        onAccessibilityAction={openSheet}
      />
      <SaveImageSheet path={sheetPath} onClose={() => setSheetPath(null)} />
    </>
  );
}
