import { onRequest } from 'firebase-functions/v2/https';

import { FUNCTIONS_REGION } from '@/domain/callables';

import {
  createCallableFunctions,
  createDocumentTrigger,
  isCreation,
  type DocumentChange,
  type FunctionDefinitions,
} from '../core/cloud-functions';
import type { ContextProvider } from '../core/context';
import { applySuspension, SUSPENSIONS } from './apply-suspension';
import { ACCOUNT_DELETIONS, deleteAccount } from './delete-account';
import { renderSignInPage, SIGN_IN_PAGE_HEADERS } from './open-sign-in-link';
import { purgeAccount } from './purge-account';
import { redeemLink } from './redeem-link';
import { requestSignInLink } from './request-sign-in-link';

function isCreationOrDeletion({ before, after }: DocumentChange): boolean {
  return before.exists !== after.exists;
}

export function defineAccountFunctions(getContext: ContextProvider): FunctionDefinitions {
  return {
    ...createCallableFunctions(getContext, [requestSignInLink, redeemLink, deleteAccount]),
    openSignInLink: onRequest({ region: FUNCTIONS_REGION }, (request, response) => {
      const { status, html } = renderSignInPage(getContext().bindings.config, request.query);
      response.status(status).set(SIGN_IN_PAGE_HEADERS).send(html);
    }),
    // Both triggers may write to their own document, so neither runs on an update.
    purgeAccount: createDocumentTrigger(getContext, ACCOUNT_DELETIONS, purgeAccount, isCreation),
    applySuspension: createDocumentTrigger(getContext, SUSPENSIONS, applySuspension, isCreationOrDeletion),
  };
}
