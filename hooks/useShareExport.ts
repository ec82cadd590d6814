import { useTranslation } from 'react-i18next';

import { useBindings } from '@/contexts/BindingsContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { CodedError } from '@/domain/errors';
import type { ExportFormat } from '@/domain/export-table';
import { buildExportTable } from '@/locales/export-table';
import { exportWorkbook } from '@/repositories/exports';
import { loadEmbeddedImages, sharePdf, shareWorkbook } from '@/services/exports/export-files';
import { renderDocument } from '@/services/exports/render-document';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useFormatters } from './useFormatters';
import { useProjectWithProposals } from './useProjectWithProposals';
import { useToday } from './useToday';

/**
 * Writes the comparison of `proposalIds`, or the finish schedule when it is `null`, and opens the phone's
 * share sheet. The phone writes a PDF and the server writes a workbook. The caller shows `errorMessage`.
 */
export function useShareExport(
  projectId: string,
  proposalIds: readonly string[] | null,
  onShared: () => void,
): AsyncAction<[format: ExportFormat, includesPrices: boolean]> {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const bindings = useBindings();
  const confirm = useConfirm();
  const { company } = useCurrentUser();
  const today = useToday();
  const { data } = useProjectWithProposals(projectId);

  function confirmMissingImages(count: number): Promise<boolean> {
    return confirm({
      icon: 'image-outline',
      title: t('exports.missingImages.title', { count }),
      message: t('exports.missingImages.message'),
      confirmLabel: t('exports.missingImages.confirm'),
    });
  }

  async function exportAsPdf(includesPrices: boolean): Promise<void> {
    if (!data) throw new CodedError('not-found', `Project ${projectId} is not loaded.`);
    const table = buildExportTable(t, {
      ...data,
      proposalIds,
      includesPrices,
      designerCompany: company,
      today,
    });
    const imagePaths = table.rows.flatMap(({ imagePath }) => imagePath ?? []);
    const images = await loadEmbeddedImages(bindings, imagePaths);
    const missingCount = imagePaths.filter((path) => !images.has(path)).length;
    if (missingCount > 0 && !(await confirmMissingImages(missingCount))) return;
    await sharePdf(bindings, renderDocument(table, { t, language, images }), `${table.fileName}.pdf`);
    onShared();
  }

  async function exportAsWorkbook(includesPrices: boolean): Promise<void> {
    const input = { projectId, proposalIds: proposalIds && [...proposalIds], includesPrices, language };
    await shareWorkbook(bindings, await exportWorkbook(bindings.firebase, input));
    onShared();
  }

  return useAsyncAction(
    (format: ExportFormat, includesPrices: boolean) =>
      format === 'pdf' ? exportAsPdf(includesPrices) : exportAsWorkbook(includesPrices),
    'inline',
  );
}
