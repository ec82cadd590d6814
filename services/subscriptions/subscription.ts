import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ErrorCode } from '@/domain/errors';

import { toCodedError } from '../firebase/errors';
import type { Source, SourceContext } from './source';

/** A connected listener also answers from the cache at first, so only a lasting cache answer means offline. */
export const CACHE_GRACE_PERIOD_MS = 3000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface SubscriptionState<Data> {
  /** The server's data or its mirrored copy; `undefined` while there is neither. */
  data: Data | undefined;
  /** When the server sent `data`. */
  savedAt: number | null;
  /** Whether the mirror has been searched for a copy. */
  isMirrorRead: boolean;
  /** Whether the running listener has confirmed `data`. */
  isFresh: boolean;
  /** Whether the listener has been unable to reach the server for the grace period. */
  isUnreachable: boolean;
  /** Why the listener ended. After `forbidden` there is no data and no automatic retry. */
  errorCode: ErrorCode | null;
}

export const INITIAL_SUBSCRIPTION_STATE: SubscriptionState<never> = {
  data: undefined,
  savedAt: null,
  isMirrorRead: false,
  isFresh: false,
  isUnreachable: false,
  errorCode: null,
};

/** One source's listener, shared by its consumers: it reads and writes the mirror, and retries with backoff. */
export class Subscription<Data> {
  readonly store: StoreApi<SubscriptionState<Data>> = createStore<SubscriptionState<Data>>(
    () => INITIAL_SUBSCRIPTION_STATE,
  );
  private readonly source: Source<Data>;
  private readonly context: SourceContext;
  private consumerCount = 0;
  private failureCount = 0;
  private stopListener: (() => void) | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private graceTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(source: Source<Data>, context: SourceContext) {
    this.source = source;
    this.context = context;
  }

  get isActive(): boolean {
    return this.consumerCount > 0;
  }

  /** Adds a consumer, and returns the function that removes it. The listener runs while there is one. */
  acquire(): () => void {
    this.consumerCount += 1;
    if (this.consumerCount === 1) void this.restoreFromMirror();
    if (this.stopListener === undefined) this.restart();
    return () => {
      this.consumerCount -= 1;
      if (this.isActive) return;
      this.stop();
      this.store.setState({ isFresh: false, isUnreachable: false, errorCode: null });
    };
  }

  /** Listens again at once, keeping the data that is shown. */
  restart(): void {
    this.stop();
    if (!this.isActive) return;
    this.stopListener = this.source.listen(this.context, {
      onData: (data) => {
        this.handleData(data);
      },
      onCacheSnapshot: () => {
        this.handleCacheSnapshot();
      },
      onError: (error) => {
        this.handleError(error);
      },
    });
  }

  private stop(): void {
    this.stopListener?.();
    this.stopListener = undefined;
    clearTimeout(this.retryTimer);
    this.cancelGracePeriod();
  }

  private cancelGracePeriod(): void {
    clearTimeout(this.graceTimer);
    this.graceTimer = undefined;
  }

  private async restoreFromMirror(): Promise<void> {
    if (this.store.getState().data !== undefined) return;
    const entry = await this.context.mirror.read(this.source.key, this.source.schema);
    const { data, errorCode } = this.store.getState();
    const isEntryNeeded = data === undefined && errorCode !== 'forbidden';
    this.store.setState({ ...(isEntryNeeded ? entry : null), isMirrorRead: true });
  }

  private handleData(data: Data): void {
    const entry = { data, savedAt: Date.now() };
    this.cancelGracePeriod();
    this.failureCount = 0;
    this.store.setState({ ...entry, isFresh: true, isUnreachable: false, errorCode: null });
    this.context.mirror.write(this.source.key, entry);
  }

  private handleCacheSnapshot(): void {
    this.graceTimer ??= setTimeout(() => {
      this.store.setState({ isFresh: false, isUnreachable: true });
    }, CACHE_GRACE_PERIOD_MS);
  }

  private handleError(error: unknown): void {
    const errorCode = toCodedError(error).code;
    this.stop();
    if (errorCode === 'forbidden') {
      this.store.setState({ ...INITIAL_SUBSCRIPTION_STATE, errorCode });
      this.context.mirror.write(this.source.key, null);
      return;
    }
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => {
      this.restart();
    }, delayMs);
    this.store.setState({ isFresh: false, isUnreachable: false, errorCode });
  }
}
