import { useTranslation } from 'react-i18next';

import { formatKrw, formatNumber } from '@/domain/money';
import type { ProjectContent } from '@/domain/project';

import { useFormatters } from './useFormatters';

/** Each function returns `null` when the project states nothing of the kind. */
interface ProjectText {
  /** "Seoul · Seongdong-gu" */
  formatArea: (project: Pick<ProjectContent, 'region' | 'areaText'>) => string | null;
  /** "2 Mar – 30 Apr" */
  formatSchedule: (project: Pick<ProjectContent, 'startDate' | 'endDate'>) => string | null;
  /** "₩30,000,000 – 45,000,000" */
  formatBudget: (project: Pick<ProjectContent, 'budgetMin' | 'budgetMax'>) => string | null;
}

export function useProjectText(): ProjectText {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();

  return {
    formatArea: ({ region, areaText }) => {
      const parts = [region === null ? '' : t(`catalog.region.${region}`), areaText].filter(Boolean);
      return parts.length === 0 ? null : parts.join(' · ');
    },
    formatSchedule: ({ startDate, endDate }) => {
      if (startDate === null)
        return endDate === null ? null : t('projects.until', { date: formatDate(endDate) });
      if (endDate === null) return t('projects.from', { date: formatDate(startDate) });
      return formatDateRange(startDate, endDate);
    },
    formatBudget: ({ budgetMin, budgetMax }) => {
      if (budgetMin === null)
        return budgetMax === null ? null : t('projects.budgetUpTo', { amount: formatKrw(budgetMax) });
      if (budgetMax === null) return t('projects.budgetFrom', { amount: formatKrw(budgetMin) });
      return budgetMin === budgetMax
        ? formatKrw(budgetMax)
        : `${formatKrw(budgetMin)} – ${formatNumber(budgetMax)}`;
    },
  };
}
