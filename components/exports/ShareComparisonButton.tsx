import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { ExportSheet } from './ExportSheet';

interface ShareComparisonButtonProps {
  projectId: string;
  proposalIds: readonly string[];
}

export function ShareComparisonButton(props: ShareComparisonButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('exports.shareComparison')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ExportSheet {...props} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
