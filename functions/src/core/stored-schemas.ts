import * as z from 'zod';

import { CATEGORIES } from '@/domain/catalog';
import { normalizeConsoleValue, optionalTimestampSchema } from '@/domain/field-schemas';
import { inboxEntrySchema } from '@/domain/notification';
import { PROJECT_STATUSES, projectSchema, projectStatsSchema } from '@/domain/project';
import { proposalSchema } from '@/domain/proposal';
import { ledgerEntrySchema } from '@/domain/wallet';

// The documents of domain/, with the fields that only the server reads.

const CLOSED_STATUSES = ['completed', 'cancelled'] as const;
export type ClosedStatus = (typeof CLOSED_STATUSES)[number];

function normalizeProjectStatus(value: unknown): unknown {
  const status = normalizeConsoleValue(value);
  return status === 'canceled' ? 'cancelled' : status;
}

/**
 * The operator can type anything into `status`, so the parsed status follows the fields that only the
 * server writes: an unpublished project is a draft, and a closed project keeps its `closedStatus`.
 */
export const storedProjectSchema = projectSchema
  .extend({
    status: z.preprocess(normalizeProjectStatus, z.enum(PROJECT_STATUSES)).catch('open'),
    closedStatus: z.enum(CLOSED_STATUSES).nullable().default(null),
    /** The time of the last `updateProject`. */
    editedAt: optionalTimestampSchema,
  })
  .transform((project) => {
    const publishedStatus = project.closedStatus ?? (project.status === 'draft' ? 'open' : project.status);
    return { ...project, status: project.publishedAt === null ? ('draft' as const) : publishedStatus };
  });
export type StoredProject = z.output<typeof storedProjectSchema>;

export const storedProjectStatsSchema = projectStatsSchema.extend({
  /** The region and categories whose reps have all been notified. */
  routedAudience: z.string().nullable().default(null),
  /** Written with each acceptance, and unlike `acceptedCategories` it includes hidden proposals. */
  acceptedProposalIds: z.partialRecord(z.enum(CATEGORIES), z.string()).default({}),
});

export const storedProposalSchema = proposalSchema.extend({
  acceptedAt: optionalTimestampSchema,
  /** The time at which another proposal replaced this one as the accepted one of its category. */
  replacedAt: optionalTimestampSchema,
});
export type StoredProposal = z.output<typeof storedProposalSchema>;

export const storedInboxEntrySchema = inboxEntrySchema.extend({
  /** The user whose details `textParameters` holds, so that an account purge can find the entry. */
  actorId: z.string().nullable().default(null),
  /** True from the creation of an entry that is to be pushed until the gateway has taken the push. */
  isPushPending: z.boolean().default(false),
});
export type StoredInboxEntry = z.output<typeof storedInboxEntrySchema>;

export const storedLedgerEntrySchema = ledgerEntrySchema.extend({
  /** Tells the operator why the typed `status` of a recharge had no effect. */
  statusError: z.string().nullable().default(null),
  operatorMailedAt: optionalTimestampSchema,
});
export type StoredLedgerEntry = z.output<typeof storedLedgerEntrySchema>;

/** `proposalQuotas/{projectId}_{repId}` */
export const proposalQuotaSchema = z.object({ projectId: z.string(), repId: z.string(), count: z.int() });
