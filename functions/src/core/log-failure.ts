import * as logger from 'firebase-functions/logger';
import * as z from 'zod';

const errorDetailsSchema = z
  .object({ name: z.string(), code: z.union([z.string(), z.number()]).optional() })
  .catch({ name: 'UnknownError' });

/**
 * Logs that `operation` failed. The error's message is left out, because SMTP servers and push gateways
 * repeat addresses and tokens in it. `details` may hold document ids and counts only.
 */
export function logFailure(
  operation: string,
  error: unknown,
  details: Record<string, string | number> = {},
): void {
  const { name, code } = errorDetailsSchema.parse(error);
  logger.error(`${operation} failed`, { ...details, errorName: name, errorCode: code });
}
