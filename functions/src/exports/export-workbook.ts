import { getSeoulDate } from '@/domain/calendar-date';
import { assessProposals } from '@/domain/quote-comparison';
import { createI18n } from '@/locales/create-i18n';
import { buildExportTable } from '@/locales/export-table';

import { defineCallable } from '../core/callable';
import { assertOwnedBy } from '../core/ownership';
import { readDocument, readQuery } from '../core/reads';
import { queryProjectProposals } from '../proposals/proposal-queries';
import { writeWorkbook } from './write-workbook';

/** Returns the finish schedule, or a comparison, of one of the caller's projects as an .xlsx file. */
export const exportWorkbook = defineCallable('exportWorkbook', 'designer', async (context, input, caller) => {
  const project = await readDocument(context.collections.projects.doc(input.projectId));
  assertOwnedBy(project, 'designerId', caller.userId);

  const today = getSeoulDate(context.clock.now());
  const proposals = await readQuery(queryProjectProposals(context, project));
  const table = buildExportTable(createI18n(input.language).t, {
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
