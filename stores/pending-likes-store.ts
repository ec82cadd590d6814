import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** A callable's response can arrive before the snapshot of its write. The tapped value is shown this much longer. */
export const SNAPSHOT_GRACE_PERIOD_MS = 5000;

type SaveLike = (isLiked: boolean) => Promise<void>;

export interface PendingLikesStore extends StoreApi<Partial<Record<string, boolean>>> {
  /**
   * Shows `isLiked` at once and saves it. A proposal has one request in flight, followed by another only if
   * its value changed meanwhile, so the last tap wins. Rejects after dropping the value when a request fails.
   */
  setLike: (proposalId: string, isLiked: boolean, saveLike: SaveLike) => Promise<void>;
}

/** The Like that the designer last tapped, by proposal id, until the listeners have delivered it. */
export function createPendingLikesStore(): PendingLikesStore {
  const store = createStore<Partial<Record<string, boolean>>>(() => ({}));
  const savingIds = new Set<string>();
  const expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function dropLike(proposalId: string): void {
    expiryTimers.delete(proposalId);
    store.setState((likes) => omit(likes, [proposalId]), true);
  }

  async function saveLatestLike(proposalId: string, isLiked: boolean, saveLike: SaveLike): Promise<void> {
    await saveLike(isLiked);
    if (store.getState()[proposalId] !== isLiked) await saveLatestLike(proposalId, !isLiked, saveLike);
  }

  async function setLike(proposalId: string, isLiked: boolean, saveLike: SaveLike): Promise<void> {
    clearTimeout(expiryTimers.get(proposalId));
    store.setState({ [proposalId]: isLiked });
    if (savingIds.has(proposalId)) return;

    savingIds.add(proposalId);
    try {
      await saveLatestLike(proposalId, isLiked, saveLike);
      expiryTimers.set(
        proposalId,
        setTimeout(() => dropLike(proposalId), SNAPSHOT_GRACE_PERIOD_MS),
      );
    } catch (error) {
      dropLike(proposalId);
      throw error;
    } finally {
      savingIds.delete(proposalId);
    }
  }

  return { ...store, setLike };
}
