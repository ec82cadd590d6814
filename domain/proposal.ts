import * as z from 'zod';

import { HOUR_MS } from './calendar-date';
import { AREA_UNITS, CATEGORIES, PROPOSAL_UNITS } from './catalog';
import {
  calendarDateSchema,
  createDecimalSchema,
  createKrwSchema,
  createMultilineSchema,
  createTagsSchema,
  optionalTimestampSchema,
  requiredNameSchema,
  timestampSchema,
} from './field-schemas';
import { LIMITS } from './limits';
import { storagePathSchema } from './media';
import { PROJECT_STATUSES, quantityRequirementSchema } from './project';
import { encodeValidationMessage } from './validation';

export const PROPOSAL_STATUSES = ['sent', 'viewed', 'liked', 'accepted', 'withdrawn'] as const;
export type ProposalStatus = (typeof PROPOSAL_STATUSES)[number];
export type ProposalBadge = ProposalStatus | 'blocked';

/** The area that one unit covers; for paint, with all coats. */
export const coverageSchema = z.strictObject({
  area: createDecimalSchema(0.0001, LIMITS.quantity, LIMITS.coverageDecimals),
  unit: z.enum(AREA_UNITS),
});

/** What a rep writes. */
export const proposalContentSchema = z.strictObject({
  category: z.enum(CATEGORIES, encodeValidationMessage('required')),
  brand: requiredNameSchema,
  productName: requiredNameSchema,
  spec: createMultilineSchema(LIMITS.specLength),
  unitPrice: createKrwSchema(1, LIMITS.unitPriceKrw),
  unit: z.enum(PROPOSAL_UNITS, encodeValidationMessage('required')),
  coverage: coverageSchema.nullable(),
  isVatIncluded: z.boolean(),
  deliveryFee: createKrwSchema(0, LIMITS.deliveryFeeKrw).nullable(),
  options: createTagsSchema(LIMITS.optionCount),
  deliveryDate: calendarDateSchema,
  deliveryTerms: createMultilineSchema(LIMITS.deliveryTermsLength),
  validUntil: calendarDateSchema.nullable(),
  message: createMultilineSchema(LIMITS.messageLength),
  imagePaths: z
    .array(storagePathSchema)
    .max(LIMITS.proposalImageCount, encodeValidationMessage('tooMany', LIMITS.proposalImageCount)),
});
export type ProposalContent = z.output<typeof proposalContentSchema>;

/** `proposals/{id}`. The `rep*` copies are empty once the rep's account is deleted. */
export const proposalSchema = z.object({
  ...proposalContentSchema.shape,
  id: z.string(),
  projectId: z.string(),
  repId: z.string(),
  designerId: z.string(),
  status: z.enum(PROPOSAL_STATUSES),
  hiddenByBlock: z.boolean(),
  pointsSpent: z.int(),
  acceptedOption: z.string().nullable(),
  quotedRequirement: quantityRequirementSchema.nullable(),
  projectTitle: z.string(),
  /** The project's `areaText`. */
  projectArea: z.string(),
  projectStatus: z.enum(PROJECT_STATUSES),
  repName: z.string(),
  repCompany: z.string(),
  repEmail: z.string().nullable(),
  repPhone: z.string().nullable(),
  createdAt: timestampSchema,
  viewedAt: optionalTimestampSchema,
  likedAt: optionalTimestampSchema,
  refundedAt: optionalTimestampSchema,
});
export type Proposal = z.output<typeof proposalSchema>;

/** The statuses in which a designer can read a proposal that no block hides. */
export const LIVE_PROPOSAL_STATUSES = ['sent', 'viewed', 'liked', 'accepted'] as const;

export function isLiveProposal(proposal: Pick<Proposal, 'status' | 'hiddenByBlock'>): boolean {
  return !proposal.hiddenByBlock && proposal.status !== 'withdrawn';
}

export function getProposalBadge(proposal: Pick<Proposal, 'status' | 'hiddenByBlock'>): ProposalBadge {
  return proposal.hiddenByBlock ? 'blocked' : proposal.status;
}

/** Whether to suggest withdrawing: the designer has not opened it in time, and its points can come back. */
export function isProposalOverdue(
  proposal: Pick<Proposal, 'status' | 'createdAt' | 'refundedAt'>,
  nowMs: number,
): boolean {
  const isRefundable = proposal.status === 'sent' && proposal.refundedAt === null;
  return isRefundable && nowMs - proposal.createdAt >= LIMITS.unopenedProposalHours * HOUR_MS;
}
