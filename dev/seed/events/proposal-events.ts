import { compact } from 'es-toolkit';

import { DEFAULT_PROPOSAL_COST } from '@/domain/marketplace-settings';
import type { ProposalContent } from '@/domain/proposal';
import { getProposalPrefix } from '@/domain/storage-paths';
import { handleBlockChange } from '@/functions/src/blocks/handle-block-change';
import { setBlock } from '@/functions/src/blocks/set-block';
import type { ServerContext } from '@/functions/src/core/context';
import { acceptProposal } from '@/functions/src/proposals/accept-proposal';
import { handleProposalChange } from '@/functions/src/proposals/handle-proposal-change';
import { queryProposalsBetween } from '@/functions/src/proposals/proposal-queries';
import { markProposalsViewed, setProposalLike } from '@/functions/src/proposals/review-proposal';
import { sendProposal } from '@/functions/src/proposals/send-proposal';
import { withdrawProposal } from '@/functions/src/proposals/withdraw-proposal';

import { BRANDS } from '../data/brands';
import { PRODUCTS } from '../data/products';
import type { SeedProduct } from '../data/seed-product';
import type { SeedProject } from '../data/projects';
import type { SeedBlock, SeedProposal } from '../data/proposals';
import { createLogin, getDateFromToday, type SeedEvent } from './seed-event';

/** A proposal reaches its status at this fraction of its age. */
const STATUS_CHANGE_AGE_RATIO = 0.95;

function buildContent({ id, repId, productId, terms }: SeedProposal, project: SeedProject): ProposalContent {
  const product: SeedProduct = PRODUCTS[productId];
  const { deliveryDay = project.schedule[0], validUntilDay, ...overrides } = terms;
  return {
    category: product.category,
    brand: BRANDS[product.brandId].name,
    productName: product.name,
    spec: product.spec,
    unitPrice: product.unitPrice,
    unit: product.unit,
    coverage: product.coverageM2 === undefined ? null : { area: product.coverageM2, unit: 'm2' },
    isVatIncluded: false,
    deliveryFee: 0,
    options: product.options,
    deliveryDate: getDateFromToday(deliveryDay),
    deliveryTerms: '현장 도착도',
    validUntil: validUntilDay === undefined ? null : getDateFromToday(validUntilDay),
    message: '도면을 보고 어울릴 제품을 골랐어요. 필요하시면 샘플을 보내 드릴게요.',
    imagePaths: compact([productId, product.interiorImage]).map(
      (imageName) => `${getProposalPrefix(repId, id)}${imageName}.jpg`,
    ),
    ...overrides,
  };
}

async function applyStatus(
  context: ServerContext,
  proposal: SeedProposal,
  project: SeedProject,
): Promise<null> {
  const login = createLogin(project.designerId);
  const proposalId = proposal.id;
  switch (proposal.status) {
    case 'sent':
      return null;
    case 'viewed':
      return markProposalsViewed(context, { login, data: { proposalIds: [proposalId] } });
    case 'liked':
      return setProposalLike(context, { login, data: { proposalId, isLiked: true } });
    case 'accepted': {
      const acceptedOption = PRODUCTS[proposal.productId].options[0] ?? null;
      return acceptProposal(context, {
        login,
        data: { proposalId, acceptedOption, replacedProposalId: null },
      });
    }
    case 'withdrawn':
      await withdrawProposal(context, { login: createLogin(proposal.repId), data: { proposalId } });
      return null;
  }
}

export function createProposalEvents(proposal: SeedProposal, project: SeedProject): SeedEvent[] {
  const sendEvent: SeedEvent = {
    hoursAgo: proposal.sentHoursAgo,
    async run(context) {
      await sendProposal(context, {
        login: createLogin(proposal.repId),
        data: {
          proposalId: proposal.id,
          projectId: project.id,
          expectedCost: DEFAULT_PROPOSAL_COST,
          content: buildContent(proposal, project),
        },
      });
      await handleProposalChange(context, proposal.id);
    },
  };
  const statusEvent: SeedEvent = {
    hoursAgo: proposal.sentHoursAgo * STATUS_CHANGE_AGE_RATIO,
    async run(context) {
      await applyStatus(context, proposal, project);
      await handleProposalChange(context, proposal.id);
    },
  };
  return proposal.status === 'sent' ? [sendEvent] : [sendEvent, statusEvent];
}

export function createBlockEvent({ designerId, repId, hoursAgo }: SeedBlock): SeedEvent {
  return {
    hoursAgo,
    async run(context) {
      await setBlock(context, { login: createLogin(designerId), data: { repId, isBlocked: true } });
      await handleBlockChange(context, { designerId, repId });
      const { docs } = await queryProposalsBetween(context, designerId, repId).get();
      for (const { id } of docs) await handleProposalChange(context, id);
    },
  };
}
