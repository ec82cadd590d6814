import type { Firestore } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';

import { Mirror } from './mirror';
import type { Source } from './source';
import { Subscription } from './subscription';

/** Inactive subscriptions keep their data in memory, so a screen that is opened again renders at once. */
const MAX_SUBSCRIPTION_COUNT = 200;

/** The subscriptions and the mirror of one signed-in account. */
export class SubscriptionRegistry {
  readonly mirror: Mirror;
  /** True while some listener cannot reach the server and none can. */
  readonly isUnreachableStore = createStore<boolean>(() => false);
  private readonly firestore: Firestore;
  private readonly subscriptionsByKey = new Map<string, Subscription<unknown>>();

  constructor(firestore: Firestore, userId: string) {
    this.firestore = firestore;
    this.mirror = new Mirror(userId, (key) => this.subscriptionsByKey.get(key)?.isActive ?? false);
  }

  getSubscription<Data>(source: Source<Data>): Subscription<Data> {
    const subscription = this.subscriptionsByKey.get(source.key) ?? this.createSubscription(source);
    // Reinserting keeps the map in order of use.
    this.subscriptionsByKey.delete(source.key);
    this.subscriptionsByKey.set(source.key, subscription);
    // A key identifies one source, and so one type of data.
    return subscription as Subscription<Data>;
  }

  /** Retries, without waiting for its backoff, each listener that has failed. */
  restartFailed(): void {
    for (const subscription of this.subscriptionsByKey.values()) {
      if (subscription.store.getState().errorCode !== null) subscription.restart();
    }
  }

  private createSubscription(source: Source<unknown>): Subscription<unknown> {
    for (const [key, subscription] of this.subscriptionsByKey) {
      if (this.subscriptionsByKey.size < MAX_SUBSCRIPTION_COUNT) break;
      if (!subscription.isActive) this.subscriptionsByKey.delete(key);
    }
    const subscription = new Subscription(source, { firestore: this.firestore, mirror: this.mirror });
    subscription.store.subscribe(() => {
      this.updateReachability();
    });
    return subscription;
  }

  private updateReachability(): void {
    const states = [...this.subscriptionsByKey.values()].map(({ store }) => store.getState());
    this.isUnreachableStore.setState(
      states.some((state) => state.isUnreachable) && !states.some((state) => state.isFresh),
    );
  }
}
