import { getSeoulDate } from '@/domain/calendar-date';
import { assessProposals } from '@/domain/quote-comparison';
import { buildExportTable } from '@/locales/export-table';

import { defineCallable } from '../core/callable';
import { assertOwnedBy } from '../core/ownership';
import { readDocument, readQuery } from '../core/reads';
import { getTranslator } from '../core/translations';
import { queryProjectProposals } from '../proposals/proposal-queries';
import { writeWorkbook } from './write-workbook';

/** Returns the finish schedule, or a comparison, of one of the caller's projects as an .xlsx file. */
export const exportWorkbook = defineCallable('exportWorkbook', 'designer', async (context, input, caller) => {
  const [project, proposals] = await Promise.all([
    readDocument(context.collections.projects.doc(input.projectId)),
    readQuery(queryProjectProposals(context, { id: input.projectId, designerId: caller.userId })),
  ]);
  assertOwnedBy(project, 'designerId', caller.userId);

  const today = getSeoulDate(context.clock.now());
  const table = buildExportTable(getTranslator(input.language), {
    project,
    proposals: assessProposals(proposals, project, today),
    proposalIds: input.proposalIds,
    includesPrices: input.includesPrices,
    designerCompany: caller.user.company,
    today,
  });
  const workbook = await writeWorkbook(table);
  return { fileName: `${table.fileName}.xlsx`, base64: workbook.toString('base64') };
});
