import { getBlockId } from '@/domain/block';
import { CodedError } from '@/domain/errors';

import { assertAccountActive, defineCallable } from '../core/callable';
import { countDocuments, readDocuments } from '../core/reads';
import { queryProposalsBetween } from '../proposals/proposal-queries';

/** Creates or deletes the block. `handleBlockChange` then hides or shows the rep's proposals. */
export const setBlock = defineCallable(
  'setBlock',
  'designer',
  async (context, { repId, isBlocked }, caller) => {
    const { users, blocks } = context.collections;
    const designerId = caller.userId;
    const blockId = getBlockId(designerId, repId);
    if (!isBlocked) {
      await blocks.doc(blockId).delete();
      return null;
    }

    // A block shows the rep's name and company, so it needs a proposal that has shown them already.
    if ((await countDocuments(queryProposalsBetween(context, designerId, repId).limit(1))) === 0) {
      throw new CodedError('not-found', `Designer ${designerId} has no proposal from rep ${repId}.`);
    }
    return context.firestore.runTransaction(async (transaction) => {
      const [designer, rep, block] = await readDocuments(transaction, [
        users.doc(designerId),
        users.doc(repId),
        blocks.doc(blockId),
      ]);
      assertAccountActive(designer);
      if (rep?.deletionRequestedAt !== null) throw new CodedError('not-found', `Rep ${repId} is deleted.`);
      if (block !== null) return null;

      transaction.create(blocks.doc(blockId), {
        id: blockId,
        designerId,
        repId,
        repName: rep.displayName,
        repCompany: rep.company,
        createdAt: context.clock.now(),
      });
      return null;
    });
  },
);
