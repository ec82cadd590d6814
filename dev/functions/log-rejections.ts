import * as logger from 'firebase-functions/logger';

/**
 * Makes `cloudFunction` log an error instead of rejecting. The Functions emulator does not retry a rejected trigger:
 * it kills the worker, and the next event or call, which it has already sent to that worker, is lost.
 */
export function logRejections(cloudFunction: object, name: string): object {
  return new Proxy(cloudFunction, {
    async apply(target: (...args: unknown[]) => unknown, _thisValue, args: unknown[]) {
      try {
        await target(...args);
      } catch (error) {
        logger.error(`${name} rejected. Production would retry it.`, error);
      }
    },
  });
}
