import { useTranslation } from 'react-i18next';

import type { Project } from '@/domain/project';

import { useIsOffline } from './useIsOffline';

/** Why no proposal for `project` can be accepted now, or `null` when one can. */
export function useAcceptRestriction(project: Pick<Project, 'status'>): string | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (project.status === 'cancelled') return t('proposals.accept.cancelledProject');
  return isOffline ? t('common.offline.actionDisabled') : null;
}
