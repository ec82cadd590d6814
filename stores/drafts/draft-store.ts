import { attemptAsync, keyBy, omit, sortBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { Attachment } from '@/domain/attachment';
import { isBlankDraft, withValues, type Draft } from '@/domain/draft';
import { getDraftKey, readDrafts, removeAllDrafts, writeDraft } from '@/services/drafts/draft-storage';

export interface DraftsState {
  draftsById: Record<string, Draft>;
  /** The id of each open editor's draft. */
  openIds: readonly string[];
  isHydrated: boolean;
  /** True while some change exists only in memory. */
  hasWriteFailed: boolean;
}

/** One account's drafts. Every change goes to AsyncStorage at once, so that killing the app loses nothing. */
export class DraftStore {
  readonly state = createStore<DraftsState>(() => ({
    draftsById: {},
    openIds: [],
    isHydrated: false,
    hasWriteFailed: false,
  }));
  /** The latest value for each storage key that is waiting to be written; `null` removes the key. */
  private readonly pendingWrites = new Map<string, Draft | null>();
  private lastFlush = Promise.resolve();
  private isClosed = false;

  /** `freeSpace` runs when a write fails, before the write is tried again. */
  constructor(
    private readonly userId: string,
    private readonly freeSpace: () => Promise<void>,
  ) {}

  async hydrate(): Promise<void> {
    this.isClosed = false;
    const [, drafts] = await attemptAsync(() => readDrafts(this.userId));
    const storedDrafts = keyBy(sortBy(drafts ?? [], ['createdAt']), ({ id }) => id);
    this.state.setState(({ draftsById }) => ({
      draftsById: { ...storedDrafts, ...draftsById },
      isHydrated: true,
    }));
  }

  /** Stores no later change, so an upload that outlives a sign-out cannot overwrite the next login's edits. */
  close(): void {
    this.isClosed = true;
  }

  getDraft(id: string): Draft | undefined {
    return this.state.getState().draftsById[id];
  }

  listDrafts(): Draft[] {
    return Object.values(this.state.getState().draftsById);
  }

  isOpen(id: string): boolean {
    return this.state.getState().openIds.includes(id);
  }

  /** Registers an editor of `draft`, and returns the function to call when that editor closes. */
  openDraft(draft: Draft): () => void {
    this.state.setState(({ draftsById, openIds }) => ({
      draftsById: { [draft.id]: draft, ...draftsById },
      openIds: [...openIds, draft.id],
    }));
    return () => {
      const { openIds } = this.state.getState();
      const closedIndex = openIds.indexOf(draft.id);
      const current = this.getDraft(draft.id);
      const isLastEditor = openIds.lastIndexOf(draft.id) === closedIndex;
      if (isLastEditor && current && (current.editedAt === null || isBlankDraft(current)))
        this.removeDraft(draft.id);
      this.state.setState({ openIds: openIds.filter((_id, index) => index !== closedIndex) });
    };
  }

  putDraft(draft: Draft): void {
    if (draft.editedAt !== null) this.queueWrite(draft, draft);
    this.state.setState(({ draftsById }) => ({ draftsById: { ...draftsById, [draft.id]: draft } }));
  }

  /** Does nothing when the draft is gone. A change by the user also sets `editedAt`. */
  patchDraft<Type extends Draft = Draft>(id: string, changes: Partial<Type>): void {
    const draft = this.getDraft(id);
    if (draft) this.putDraft({ ...draft, ...changes });
  }

  editValues(id: string, values: Draft['values']): void {
    const draft = this.getDraft(id);
    if (draft) this.putDraft({ ...withValues(draft, values), editedAt: Date.now() });
  }

  patchAttachments(id: string, storagePaths: readonly string[], changes: Partial<Attachment>): void {
    const attachments = this.getDraft(id)?.attachments.map((attachment) =>
      storagePaths.includes(attachment.item.storagePath) ? { ...attachment, ...changes } : attachment,
    );
    this.patchDraft(id, { attachments });
  }

  removeDraft(id: string): void {
    const draft = this.getDraft(id);
    if (!draft) return;
    this.queueWrite(draft, null);
    this.state.setState(({ draftsById }) => ({ draftsById: omit(draftsById, [id]) }));
  }

  /** Also removes the entries that could not be read. */
  async clear(): Promise<void> {
    this.pendingWrites.clear();
    this.state.setState({ draftsById: {} });
    await this.flush();
    await removeAllDrafts(this.userId);
  }

  /** Resolves when every earlier change is stored, or has failed and set `hasWriteFailed`. */
  flush(): Promise<void> {
    this.lastFlush = this.lastFlush.then(() => this.writePendingDrafts());
    return this.lastFlush;
  }

  private queueWrite(draft: Draft, value: Draft | null): void {
    if (this.isClosed) return;
    this.pendingWrites.set(getDraftKey(this.userId, draft), value);
    void this.flush();
  }

  /** Writes in order and stops at a failure, so a draft is not removed before its copy is stored. */
  private async writePendingDrafts(): Promise<void> {
    const [error] = await attemptAsync(async () => {
      for (const [key, draft] of [...this.pendingWrites]) {
        await writeDraft(key, draft).catch(async () => {
          await this.freeSpace();
          await writeDraft(key, draft);
        });
        if (this.pendingWrites.get(key) === draft) this.pendingWrites.delete(key);
      }
    });
    const hasWriteFailed = error !== null;
    if (hasWriteFailed !== this.state.getState().hasWriteFailed) this.state.setState({ hasWriteFailed });
  }
}
