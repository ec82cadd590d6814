import type { Category } from '@/domain/catalog';
import type { ErrorCode } from '@/domain/errors';
import type { ProposalStatus } from '@/domain/proposal';

const PROPOSAL_COST = 10;
const RECHARGE_POINTS = 100;

export type Outcome = 'ok' | ErrorCode;

export interface ModelProposal {
  projectIndex: number;
  repIndex: number;
  category: Category;
  status: ProposalStatus;
  isLiked: boolean;
  isRefunded: boolean;
  sentOnDay: number;
}

/**
 * The marketplace's rules in memory, written apart from the functions. Each designer has one project, and they
 * share an index. A method returns the outcome that the server must give.
 */
export class MarketplaceModel {
  readonly proposals: ModelProposal[] = [];
  readonly balanceByRep: Map<number, number>;
  readonly deletedReps = new Set<number>();
  readonly deletedDesigners = new Set<number>();
  private readonly cancelledProjects = new Set<number>();
  private readonly blocks = new Set<string>();
  private day = 0;

  constructor(balances: readonly number[]) {
    this.balanceByRep = new Map(balances.entries());
  }

  isHidden({ projectIndex, repIndex }: Pick<ModelProposal, 'projectIndex' | 'repIndex'>) {
    return this.blocks.has(`${projectIndex}_${repIndex}`);
  }

  advanceDay(): Outcome {
    this.day++;
    return 'ok';
  }

  sendProposal(projectIndex: number, repIndex: number, category: Category): Outcome {
    if (this.deletedDesigners.has(projectIndex)) return 'not-found';
    if (this.isHidden({ projectIndex, repIndex })) return 'blocked';
    if (this.cancelledProjects.has(projectIndex)) return 'closed';
    if (this.getProposalsBetween(projectIndex, repIndex).length >= 3) return 'limit';
    if ((this.balanceByRep.get(repIndex) ?? 0) < PROPOSAL_COST) return 'insufficient-points';
    this.addPoints(repIndex, -PROPOSAL_COST);
    const state = { status: 'sent', isLiked: false, isRefunded: false, sentOnDay: this.day } as const;
    this.proposals.push({ projectIndex, repIndex, category, ...state });
    return 'ok';
  }

  viewProposal(proposal: ModelProposal): Outcome {
    if (proposal.status === 'sent' && !this.isHidden(proposal)) proposal.status = 'viewed';
    return 'ok';
  }

  setLike(proposal: ModelProposal, isLiked: boolean): Outcome {
    if (proposal.status === 'withdrawn' || this.isHidden(proposal)) return 'proposal-unavailable';
    proposal.isLiked = isLiked;
    if (isLiked && proposal.status !== 'accepted') proposal.status = 'liked';
    if (!isLiked && proposal.status === 'liked') proposal.status = 'viewed';
    return 'ok';
  }

  findAcceptedProposal({ projectIndex, category }: ModelProposal) {
    return this.proposals.find(
      (other) =>
        other.projectIndex === projectIndex && other.category === category && other.status === 'accepted',
    );
  }

  acceptProposal(proposal: ModelProposal, isReplacementConfirmed: boolean): Outcome {
    if (proposal.status === 'withdrawn' || this.isHidden(proposal)) return 'proposal-unavailable';
    if (this.cancelledProjects.has(proposal.projectIndex)) return 'closed';
    if (proposal.status === 'accepted') return 'ok';
    const replaced = this.findAcceptedProposal(proposal);
    if (replaced && !this.isHidden(replaced) && !isReplacementConfirmed) return 'replacement-required';
    if (replaced) replaced.status = replaced.isLiked ? 'liked' : 'viewed';
    proposal.status = 'accepted';
    return 'ok';
  }

  withdrawProposal(proposal: ModelProposal): Outcome {
    if (proposal.status !== 'sent' && proposal.status !== 'withdrawn') return 'already-viewed';
    proposal.status = 'withdrawn';
    this.refundProposal(proposal);
    return 'ok';
  }

  setBlock(projectIndex: number, repIndex: number, isBlocked: boolean): Outcome {
    if (this.deletedReps.has(repIndex)) return isBlocked ? 'not-found' : 'ok';
    if (isBlocked && this.getProposalsBetween(projectIndex, repIndex).length === 0) return 'not-found';
    if (isBlocked) this.blocks.add(`${projectIndex}_${repIndex}`);
    else this.blocks.delete(`${projectIndex}_${repIndex}`);
    return 'ok';
  }

  cancelProject(projectIndex: number): Outcome {
    if (this.cancelledProjects.has(projectIndex)) return 'ok';
    this.cancelledProjects.add(projectIndex);
    for (const proposal of this.proposals) {
      if (proposal.projectIndex === projectIndex && proposal.sentOnDay === this.day)
        this.refundProposal(proposal);
    }
    return 'ok';
  }

  recharge(repIndex: number, typedStatuses: readonly string[]): Outcome {
    if (typedStatuses.includes('confirmed')) this.addPoints(repIndex, RECHARGE_POINTS);
    return 'ok';
  }

  deleteRep(repIndex: number): Outcome {
    this.deletedReps.add(repIndex);
    return 'ok';
  }

  deleteDesigner(projectIndex: number): Outcome {
    this.deletedDesigners.add(projectIndex);
    return this.cancelProject(projectIndex);
  }

  private getProposalsBetween(projectIndex: number, repIndex: number) {
    return this.proposals.filter(
      (other) => other.projectIndex === projectIndex && other.repIndex === repIndex,
    );
  }

  private addPoints(repIndex: number, amount: number) {
    this.balanceByRep.set(repIndex, (this.balanceByRep.get(repIndex) ?? 0) + amount);
  }

  private refundProposal(proposal: ModelProposal) {
    if (!proposal.isRefunded) this.addPoints(proposal.repIndex, PROPOSAL_COST);
    proposal.isRefunded = true;
  }
}
