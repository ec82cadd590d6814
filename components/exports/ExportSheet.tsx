import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { EXPORT_FORMATS, type ExportFormat } from '@/domain/export-table';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useShareExport } from '@/hooks/useShareExport';

import { FormatOption } from './FormatOption';

interface ExportSheetProps {
  projectId: string;
  /** The proposals to compare, or `null` for the finish schedule. */
  proposalIds: readonly string[] | null;
  initialFormat?: ExportFormat;
  isVisible: boolean;
  onClose: () => void;
}

/** Keep it mounted while it is closed, so that prices that were left out stay left out for the next export. */
export function ExportSheet({
  projectId,
  proposalIds,
  initialFormat = 'pdf',
  isVisible,
  onClose,
}: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [chosenFormat, setChosenFormat] = useState<ExportFormat | null>(null);
  const [includesPrices, setIncludesPrices] = useState(true);
  const shareExport = useShareExport(projectId, proposalIds, closeSheet);
  const format = chosenFormat ?? initialFormat;
  const kind = proposalIds === null ? 'schedule' : 'comparison';
  const needsConnection = (candidate: ExportFormat): boolean => isOffline && candidate === 'xlsx';

  function closeSheet(): void {
    setChosenFormat(null);
    onClose();
  }

  function dismissSheet(): void {
    shareExport.clearError();
    closeSheet();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={dismissSheet}
      title={t(kind === 'schedule' ? 'exports.shareSchedule' : 'exports.shareComparison')}
      caption={t('exports.sheetCaption')}
      footer={
        <>
          {shareExport.errorMessage !== null && <Notice tone="danger" message={shareExport.errorMessage} />}
          <Button
            icon="share-outline"
            label={t(`exports.format.${format}.action`)}
            isDisabled={needsConnection(format)}
            isLoading={shareExport.isPending}
            onPress={() => shareExport.run(format, includesPrices)}
          />
        </>
      }
    >
      {EXPORT_FORMATS.map((option) => (
        <FormatOption
          key={option}
          format={option}
          isSelected={option === format}
          disabledReason={needsConnection(option) ? t('exports.excelOffline') : null}
          onSelect={() => {
            if (!shareExport.isPending) setChosenFormat(option);
          }}
        />
      ))}
      <SwitchRow
        title={t('exports.includePrices')}
        caption={t(includesPrices ? `exports.pricesIncluded.${kind}` : 'exports.pricesLeftOut')}
        value={includesPrices}
        isDisabled={shareExport.isPending}
        onChange={setIncludesPrices}
      />
    </BottomSheet>
  );
}
