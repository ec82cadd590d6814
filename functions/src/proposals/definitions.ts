import {
  createCallableFunctions,
  createDocumentTrigger,
  hasChangedField,
  type FunctionDefinitions,
} from '../core/cloud-functions';
import type { ContextProvider } from '../core/context';
import { acceptProposal } from './accept-proposal';
import { handleProposalChange } from './handle-proposal-change';
import { COUNTED_FIELDS } from './project-stats';
import { markProposalsViewed, setProposalLike } from './review-proposal';
import { sendProposal } from './send-proposal';
import { withdrawProposal } from './withdraw-proposal';

export function defineProposalFunctions(getContext: ContextProvider): FunctionDefinitions {
  return {
    ...createCallableFunctions(getContext, [
      sendProposal,
      markProposalsViewed,
      setProposalLike,
      acceptProposal,
      withdrawProposal,
    ]),
    handleProposalChange: createDocumentTrigger(getContext, 'proposals', handleProposalChange, (change) =>
      hasChangedField(change, [...COUNTED_FIELDS, 'likedAt']),
    ),
  };
}
