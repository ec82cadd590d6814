import { isEqual, pick } from 'es-toolkit';

import { getBlockId } from '@/domain/block';
import { getSeoulDate } from '@/domain/calendar-date';
import type { CallableInput } from '@/domain/callables';
import { CodedError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import { getRequirement, type Project } from '@/domain/project';
import { proposalContentSchema, type Proposal, type ProposalContent } from '@/domain/proposal';
import { getProposalPrefix } from '@/domain/storage-paths';

import type { Caller } from '../core/callable';
import type { ServerContext } from '../core/context';
import { assertOwnedBy, assertPathsUnderPrefix } from '../core/ownership';
import { sharesCategory } from '../core/project-visibility';
import { readDocuments, type DocumentReader } from '../core/reads';
import { DEFAULT_SETTINGS, getSettingsReference } from '../core/settings';
import type { StoredProposal } from '../core/stored-schemas';
import { defineTransactionCallable } from '../core/transaction-callable';
import { buildLedgerEntry, postLedgerEntry } from '../wallet/post-ledger-entry';
import { getProjectCopy } from './project-copy';

type SendInput = CallableInput<'sendProposal'>;

function assertIsRetry(proposal: Proposal, input: SendInput, repId: string): void {
  assertOwnedBy(proposal, 'repId', repId);
  const sentContent = pick(proposal, proposalContentSchema.keyof().options);
  if (proposal.projectId !== input.projectId || !isEqual(sentContent, input.content)) {
    throw new CodedError('already-sent', `Proposal ${proposal.id} exists with different content.`);
  }
}

function assertDatesNotPast(content: ProposalContent, now: number): void {
  const today = getSeoulDate(now);
  for (const field of ['deliveryDate', 'validUntil'] as const) {
    const date = content[field];
    if (date !== null && date < today) {
      throw new CodedError('invalid-input', `${field} is ${date}, which is before ${today}.`);
    }
  }
}

/** Repeats the rule by which a rep reads a project. */
async function assertProjectOpenToRep(
  context: ServerContext,
  reader: DocumentReader,
  project: Project,
  { user }: Caller,
): Promise<void> {
  const blockReference = context.collections.blocks.doc(getBlockId(project.designerId, user.id));
  const [block] = await readDocuments(reader, [blockReference]);
  if (block !== null) throw new CodedError('blocked', `The designer of ${project.id} blocks rep ${user.id}.`);
  if (project.status !== 'open')
    throw new CodedError('closed', `Project ${project.id} is ${project.status}.`);
  if (!sharesCategory(user, project)) {
    throw new CodedError('category-unavailable', `Project ${project.id} has no category of rep ${user.id}.`);
  }
}

function buildProposal(input: SendInput, project: Project, caller: Caller, now: number): StoredProposal {
  return {
    ...input.content,
    ...getProjectCopy(project),
    id: input.proposalId,
    projectId: project.id,
    designerId: project.designerId,
    repId: caller.userId,
    repName: caller.user.displayName,
    repCompany: caller.user.company,
    repEmail: caller.email,
    repPhone: caller.user.phone,
    status: 'sent',
    hiddenByBlock: false,
    pointsSpent: input.expectedCost,
    acceptedOption: null,
    quotedRequirement: getRequirement(project, input.content.category),
    createdAt: now,
    viewedAt: null,
    likedAt: null,
    acceptedAt: null,
    replacedAt: null,
    refundedAt: null,
  };
}

function getQuotaId(projectId: string, repId: string): string {
  return `${projectId}_${repId}`;
}

/** Reads only by id and never writes the project, so that many reps can send at once. */
export const sendProposal = defineTransactionCallable('sendProposal', 'rep', {
  getReferences: (context, { proposalId, projectId }, repId) => [
    context.collections.proposals.doc(proposalId),
    context.collections.projects.doc(projectId),
    context.collections.proposalQuotas.doc(getQuotaId(projectId, repId)),
    context.collections.wallets.doc(repId),
    getSettingsReference(context),
  ],
  getPrefetchReferences: ({ collections }, { designerId }, repId) =>
    designerId ? [collections.blocks.doc(getBlockId(designerId, repId))] : [],
  async execute(context, request, [sentProposal, project, quota, wallet, settings]) {
    const { transaction, reader, input, caller } = request;
    const { proposals, proposalQuotas } = context.collections;
    const { proposalId, projectId, expectedCost, content } = input;
    const repId = caller.userId;
    assertPathsUnderPrefix(content.imagePaths, getProposalPrefix(repId, proposalId));
    if (sentProposal !== null) {
      assertIsRetry(sentProposal, input, repId);
      return { balance: wallet?.balance ?? 0 };
    }

    if (project === null || project.status === 'draft') {
      throw new CodedError('not-found', `Project ${projectId} is not published.`);
    }
    await assertProjectOpenToRep(context, reader, project, caller);
    if (!project.categories.includes(content.category)) {
      throw new CodedError(
        'category-unavailable',
        `Project ${projectId} has no category ${content.category}.`,
      );
    }
    const now = context.clock.now();
    assertDatesNotPast(content, now);
    const sentCount = quota?.count ?? 0;
    if (sentCount >= LIMITS.proposalsPerProject) {
      throw new CodedError('limit', `The limit is ${LIMITS.proposalsPerProject} proposals per project.`);
    }
    const { proposalCost } = settings ?? DEFAULT_SETTINGS;
    if (proposalCost !== expectedCost) {
      throw new CodedError(
        'cost-changed',
        `expectedCost is ${expectedCost}, but the cost is ${proposalCost}.`,
      );
    }

    const spend = buildLedgerEntry({
      id: `spend_${proposalId}`,
      repId,
      type: 'spend',
      amount: -proposalCost,
      createdAt: now,
      proposalId,
      projectTitle: project.title,
      productName: content.productName,
    });
    const balance = postLedgerEntry(context, transaction, wallet, spend);
    transaction.create(proposals.doc(proposalId), buildProposal(input, project, caller, now));
    transaction.set(proposalQuotas.doc(getQuotaId(projectId, repId)), {
      projectId,
      repId,
      count: sentCount + 1,
    });
    return { balance };
  },
});
