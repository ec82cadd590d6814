import { router } from 'expo-router';

import type { Proposal } from '@/domain/proposal';

export function openNewProject(): void {
  router.push('/designer/projects/new');
}

export function openProject(projectId: string): void {
  router.push({ pathname: '/designer/projects/[projectId]', params: { projectId } });
}

export function openProjectEditor(projectId: string): void {
  router.push({ pathname: '/designer/projects/[projectId]/edit', params: { projectId } });
}

/** `projectId` lets the screen show the proposal from the project's list, at once and offline. */
export function openProposal({ id, projectId }: Pick<Proposal, 'id' | 'projectId'>): void {
  router.push({ pathname: '/designer/proposals/[proposalId]', params: { proposalId: id, projectId } });
}

export function openComparison(projectId: string, proposalIds: readonly string[]): void {
  router.push({
    pathname: '/designer/projects/[projectId]/compare',
    params: { projectId, ids: proposalIds.join(',') },
  });
}
