import * as z from 'zod';

import { LANGUAGES } from './catalog';
import { createMultilineSchema, emailSchema, idSchema } from './field-schemas';
import { LIMITS } from './limits';
import { MEDIA_MIME_TYPES, storagePathSchema } from './media';
import { publishedContentSchema, publishedMediaSchema } from './project';
import { proposalContentSchema } from './proposal';
import { profileSchema, PUSH_PLATFORMS } from './user';

export const FUNCTIONS_REGION = 'asia-northeast3';

export const REPORT_REASONS = ['spam', 'inappropriate', 'fraud', 'copyright', 'other'] as const;

/** An id that lets the server read a document one round trip earlier. It never changes the outcome. */
const prefetchHintSchema = idSchema.optional();
const languageSchema = z.enum(LANGUAGES);
const comparedProposalIdsSchema = z.array(idSchema).min(1).max(LIMITS.comparedProposalCount);
const projectInputSchema = z.strictObject({
  projectId: idSchema,
  content: publishedContentSchema,
  media: publishedMediaSchema,
});

const mediaRequestSchema = z.discriminatedUnion('operation', [
  z.strictObject({ operation: z.enum(['read', 'delete']), path: storagePathSchema }),
  z.strictObject({
    operation: z.literal('upload'),
    path: storagePathSchema,
    mime: z.enum(MEDIA_MIME_TYPES),
    byteLength: z.int().positive(),
  }),
]);
export type MediaRequest = z.output<typeof mediaRequestSchema>;

/** The input of every callable function. Ids of new documents come from the client, so a retry acts once. */
export const CALLABLE_INPUT_SCHEMAS = {
  createProfile: z.strictObject({
    profile: profileSchema,
    language: languageSchema,
    hasAcceptedTerms: z.literal(true),
  }),
  /** A `null` registration clears the account's token. */
  registerPushToken: z.strictObject({
    registration: z
      .strictObject({ token: z.string().min(1).max(1024), platform: z.enum(PUSH_PLATFORMS) })
      .nullable(),
  }),
  requestSignInLink: z.strictObject({ email: emailSchema, language: languageSchema }),
  redeemLink: z.strictObject({ code: z.string().max(256) }),
  deleteAccount: z.strictObject({}),

  publishProject: projectInputSchema,
  updateProject: projectInputSchema,
  closeProject: z.strictObject({ projectId: idSchema, status: z.enum(['completed', 'cancelled']) }),
  signMediaUrls: z.strictObject({
    requests: z.array(mediaRequestSchema).min(1).max(LIMITS.signedUrlBatchSize),
  }),
  /** `proposalIds` selects a comparison; `null` selects the finish schedule. */
  exportWorkbook: z.strictObject({
    projectId: idSchema,
    proposalIds: comparedProposalIdsSchema.nullable(),
    includesPrices: z.boolean(),
    language: languageSchema,
  }),

  sendProposal: z.strictObject({
    proposalId: idSchema,
    projectId: idSchema,
    designerId: prefetchHintSchema,
    expectedCost: z.int().positive(),
    content: proposalContentSchema,
  }),
  markProposalsViewed: z.strictObject({ proposalIds: comparedProposalIdsSchema }),
  setProposalLike: z.strictObject({ proposalId: idSchema, isLiked: z.boolean() }),
  /** `replacedProposalId` is the accepted proposal that the designer agreed to replace. */
  acceptProposal: z.strictObject({
    proposalId: idSchema,
    projectId: prefetchHintSchema,
    acceptedOption: z.string().max(LIMITS.nameLength).nullable(),
    replacedProposalId: idSchema.nullable(),
  }),
  withdrawProposal: z.strictObject({ proposalId: idSchema }),
  setBlock: z.strictObject({ repId: idSchema, isBlocked: z.boolean() }),
  createReport: z.strictObject({
    targetType: z.enum(['project', 'proposal']),
    targetId: idSchema,
    reason: z.enum(REPORT_REASONS),
    details: createMultilineSchema(LIMITS.messageLength),
  }),

  /** The ledger entry gets the id `recharge_{requestId}`. */
  requestRecharge: z.strictObject({
    requestId: idSchema,
    packageId: z.string().min(1).max(LIMITS.nameLength),
  }),
  cancelRecharge: z.strictObject({ entryId: idSchema }),
} as const;

export type CallableName = keyof typeof CALLABLE_INPUT_SCHEMAS;
export type CallableInput<Name extends CallableName> = z.output<(typeof CALLABLE_INPUT_SCHEMAS)[Name]>;

interface CallableResults {
  redeemLink: { customToken: string; wasPasswordReset: boolean };
  /** `urls` follows the order of `requests`, with `null` for a refused request. */
  signMediaUrls: { urls: (string | null)[]; expiresInSeconds: number };
  exportWorkbook: { fileName: string; base64: string };
  sendProposal: { balance: number };
  withdrawProposal: { refundedPoints: number };
  requestRecharge: { entryId: string };
}

/** A callable without an entry in `CallableResults` returns `null`. */
export type CallableOutput<Name extends CallableName> = Name extends keyof CallableResults
  ? CallableResults[Name]
  : null;
