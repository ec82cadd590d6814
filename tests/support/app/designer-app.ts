import { screen } from '@testing-library/react-native';

import type { TestProject, TestProposal } from '../server/marketplace';
import { sortByRowOffset } from './list-queries';
import { renderApp } from './render-app';
import { pressControl } from './user-actions';

export function renderProjectDetail({ id, designer }: TestProject) {
  return renderApp({ account: designer, initialUrl: `/designer/projects/${id}` });
}

export function renderProposalDetail({ id, designer }: TestProposal) {
  return renderApp({ account: designer, initialUrl: `/designer/proposals/${id}` });
}

export function renderComparison({ id, designer }: TestProject, proposals: readonly { id: string }[]) {
  const ids = proposals.map((proposal) => proposal.id).join(',');
  return renderApp({ account: designer, initialUrl: `/designer/projects/${id}/compare?ids=${ids}` });
}

export async function chooseMenuAction(name: RegExp) {
  await pressControl('More actions');
  await pressControl(name);
}

export function selectForComparison(productName: string) {
  return pressControl(`Select ${productName} to compare`, 'checkbox');
}

/** The products of the mounted proposal rows, from top to bottom. */
export function getListedProducts() {
  const likeButtons = screen.queryAllByLabelText(/^(Like|Unlike) /);
  return sortByRowOffset(likeButtons).map((button) =>
    String(button.props.accessibilityLabel).replace(/^\S+ /, ''),
  );
}
