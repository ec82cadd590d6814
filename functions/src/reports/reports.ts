import * as z from 'zod';

import { optionalTimestampSchema, timestampSchema } from '@/domain/field-schemas';

import { getTypedCollection, type TypedCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

/** `reports/{id}` */
const reportSchema = z.object({
  id: z.string(),
  reporterId: z.string(),
  targetType: z.string(),
  targetId: z.string(),
  /** The designer of the reported project, or the rep of the reported proposal. */
  authorId: z.string(),
  reason: z.string(),
  details: z.string(),
  /** Starts as `open`. Only the operator reads and edits it. */
  status: z.string().catch('open'),
  createdAt: timestampSchema,
  operatorMailedAt: optionalTimestampSchema,
});
type Report = z.output<typeof reportSchema>;

export function getReports(context: ServerContext): TypedCollection<Report> {
  return getTypedCollection(context.firestore, 'reports', reportSchema);
}
