import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { ProjectStatus } from '@/domain/project';
import type { Tone } from '@/theme/tokens';

const STATUS_TONES: Record<ProjectStatus, Tone> = {
  draft: 'neutral',
  open: 'primary',
  completed: 'info',
  cancelled: 'danger',
};

export function ProjectStatusBadge({ status }: { status: ProjectStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`catalog.projectStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
