import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { ExportSheet } from './ExportSheet';

interface ExportButtonProps {
  projectId: string;
  /** The proposals to compare, or `null` for the finish schedule. */
  proposalIds: readonly string[] | null;
}

export function ExportButton(props: ExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t(props.proposalIds === null ? 'exports.shareSchedule' : 'exports.shareComparison')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ExportSheet {...props} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
