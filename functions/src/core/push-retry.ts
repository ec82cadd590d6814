import type { PushSender } from '../bindings';
import type { ServerContext } from './context';

/**
 * Runs a background `handler`, and rejects afterwards if the push gateway failed, so that Cloud Functions runs it
 * again. The handler's other work is complete by then, and the next run sends only the pushes that are pending.
 */
export async function runWithPushRetry(
  context: ServerContext,
  handler: (context: ServerContext) => Promise<void>,
): Promise<void> {
  let failedBatchCount = 0;
  const pushSender: PushSender = {
    async sendBatch(messages) {
      try {
        return await context.bindings.pushSender.sendBatch(messages);
      } catch (error) {
        failedBatchCount += 1;
        throw error;
      }
    },
  };
  await handler({ ...context, bindings: { ...context.bindings, pushSender } });
  if (failedBatchCount > 0) throw new Error(`The push gateway failed for ${failedBatchCount} batch(es).`);
}
