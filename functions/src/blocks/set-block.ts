import { getBlockId } from '@/domain/block';
import { CodedError } from '@/domain/errors';

import { countDocuments } from '../core/reads';
import { defineTransactionCallable } from '../core/transaction-callable';
import { queryProposalsBetween } from '../proposals/proposal-queries';

/** Creates or deletes the block. `handleBlockChange` then hides or shows the rep's proposals. */
export const setBlock = defineTransactionCallable('setBlock', 'designer', {
  getReferences: ({ collections }, { repId }, designerId) => [
    collections.users.doc(repId),
    collections.blocks.doc(getBlockId(designerId, repId)),
  ],
  async execute(context, { transaction, input: { repId, isBlocked }, caller }, [rep, block]) {
    const designerId = caller.userId;
    const blockReference = context.collections.blocks.doc(getBlockId(designerId, repId));
    if (!isBlocked) {
      transaction.delete(blockReference);
      return null;
    }

    // A block shows the rep's name and company, so it needs a proposal that has shown them already.
    if ((await countDocuments(queryProposalsBetween(context, designerId, repId).limit(1))) === 0) {
      throw new CodedError('not-found', `Designer ${designerId} has no proposal from rep ${repId}.`);
    }
    if (rep?.deletionRequestedAt !== null) throw new CodedError('not-found', `Rep ${repId} is deleted.`);
    if (block !== null) return null;

    transaction.create(blockReference, {
      id: blockReference.id,
      designerId,
      repId,
      repName: rep.displayName,
      repCompany: rep.company,
      createdAt: context.clock.now(),
    });
    return null;
  },
});
