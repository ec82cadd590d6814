import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { LoadableView } from '@/components/data/LoadableView';
import { ExportButton } from '@/components/exports/ExportButton';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ProjectGone } from '@/components/projects/ProjectGone';
import type { Category } from '@/domain/catalog';
import { hasAcceptedProposal } from '@/domain/selections';
import { useProjectWithProposals } from '@/hooks/useProjectWithProposals';

import { ScheduleExportBar } from './ScheduleExportBar';
import { SelectionsBoard } from './SelectionsBoard';
import { SelectionsSkeleton } from './SelectionsSkeleton';

export function SelectionsScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const { t } = useTranslation();
  const loadable = useProjectWithProposals(projectId);
  const { data } = loadable;

  function openCategory(category: Category): void {
    router.push({ pathname: '/designer/projects/[projectId]', params: { projectId, category } });
  }

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t('selections.title')}
          caption={data?.project.title}
          right={
            data &&
            hasAcceptedProposal(data.proposals) && <ExportButton projectId={projectId} proposalIds={null} />
          }
        />
      }
      banner={<ConnectionBanner loadable={loadable} />}
      footer={data && <ScheduleExportBar projectId={projectId} proposals={data.proposals} />}
    >
      <ScreenScrollView>
        <LoadableView loadable={loadable} skeleton={<SelectionsSkeleton />} unavailable={<ProjectGone />}>
          {({ project, proposals }) => (
            <SelectionsBoard project={project} proposals={proposals} onOpenCategory={openCategory} />
          )}
        </LoadableView>
      </ScreenScrollView>
    </ScreenFrame>
  );
}
