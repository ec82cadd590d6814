import * as z from 'zod';

import { timestampSchema } from './field-schemas';

/** `blocks/{designerId}_{repId}` */
export const blockSchema = z.object({
  id: z.string(),
  designerId: z.string(),
  repId: z.string(),
  repName: z.string(),
  repCompany: z.string(),
  createdAt: timestampSchema,
});
export type Block = z.output<typeof blockSchema>;

export function getBlockId(designerId: string, repId: string): string {
  return `${designerId}_${repId}`;
}
