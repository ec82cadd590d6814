import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportSheet } from '@/components/exports/ExportSheet';
import { FORMAT_ICONS } from '@/components/exports/FormatOption';
import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/ui/Button';
import type { ExportFormat } from '@/domain/export-table';
import type { AssessedProposal } from '@/domain/quote-comparison';
import { hasAcceptedProposal } from '@/domain/selections';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOffline } from '@/hooks/useIsOffline';

interface ScheduleExportBarProps {
  projectId: string;
  proposals: readonly AssessedProposal[];
}

/** The pinned buttons that export the finish schedule. Both open the sheet, where prices can be left out. */
export function ScheduleExportBar({ projectId, proposals }: ScheduleExportBarProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const [requestedFormat, setRequestedFormat] = useState<ExportFormat | null>(null);
  const hasSelections = hasAcceptedProposal(proposals);
  const offlineHint = isOffline ? t('exports.excelOffline') : null;

  return (
    <>
      <ActionBar hint={hasSelections ? offlineHint : t('selections.exportDisabled')}>
        <Button
          variant="outline"
          icon={isLargeText ? undefined : FORMAT_ICONS.xlsx}
          label={t('exports.format.xlsx.title')}
          isDisabled={!hasSelections || isOffline}
          onPress={() => setRequestedFormat('xlsx')}
        />
        <Button
          variant="solid"
          icon={isLargeText ? undefined : FORMAT_ICONS.pdf}
          label={t('selections.schedulePdf')}
          isDisabled={!hasSelections}
          onPress={() => setRequestedFormat('pdf')}
        />
      </ActionBar>
      <ExportSheet
        projectId={projectId}
        proposalIds={null}
        initialFormat={requestedFormat ?? 'pdf'}
        isVisible={requestedFormat !== null}
        onClose={() => setRequestedFormat(null)}
      />
    </>
  );
}
