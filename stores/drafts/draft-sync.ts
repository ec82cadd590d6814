import { attemptAsync, difference, isEqual } from 'es-toolkit';

import { isUploaded, listAttachmentPaths } from '@/domain/attachment';
import { getDraftVersion, hasServerVersion, type ProjectDraft, type ProjectVersion } from '@/domain/draft';
import { getProjectPrefix } from '@/domain/storage-paths';
import { deleteProjectDraft, saveProjectDraft } from '@/repositories/project-drafts';
import type { FirebaseClient } from '@/services/firebase/client';

import type { DraftManager } from './draft-manager';

const RETRY_DELAY_MS = 15_000;

/** Saves each project draft to the server once its editor is closed and its files are uploaded. */
export class DraftSync {
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly manager: DraftManager,
    private readonly firebase: FirebaseClient,
  ) {}

  /** Syncs until the returned function is called. `onConflict` runs when a draft was kept as a separate one. */
  start(onConflict: () => void): () => void {
    const { store } = this.manager;
    let isRunning = true;
    // Includes a draft that is waiting for a retry.
    const queuedIds = new Set<string>();
    const retryTimers = new Set<ReturnType<typeof setTimeout>>();

    const queueReadyDrafts = (): void => {
      for (const { id } of store.listDrafts()) {
        if (!isRunning || queuedIds.has(id) || this.getReadyDraft(id) === null) continue;
        queuedIds.add(id);
        const release = (): void => {
          queuedIds.delete(id);
          queueReadyDrafts();
        };
        void attemptAsync(() => this.enqueue(() => this.syncDraft(id, onConflict))).then(([error]) => {
          if (error === null) release();
          else if (isRunning) retryTimers.add(setTimeout(release, RETRY_DELAY_MS));
        });
      }
    };

    const unsubscribe = store.state.subscribe(queueReadyDrafts);
    queueReadyDrafts();
    return () => {
      isRunning = false;
      unsubscribe();
      for (const timer of retryTimers) clearTimeout(timer);
    };
  }

  /** Whether deleting `projectId` needs the server. */
  isOnServer(projectId: string): boolean {
    const draft = this.manager.store.getDraft(projectId);
    return draft?.type !== 'project' || hasServerVersion(draft);
  }

  /** Deletes a project draft from the server and from this phone, with its files. */
  deleteDraft(projectId: string): Promise<void> {
    const { files, userId } = this.manager;
    return this.enqueue(async () => {
      if (this.isOnServer(projectId))
        void files.removeUploads(await deleteProjectDraft(this.firebase, projectId));
      await this.manager.discardDraft(projectId);
      await files.removeLocalFiles([getProjectPrefix(userId, projectId)]);
    });
  }

  /** Runs tasks one at a time, so a sync that is under way cannot bring back a deleted draft. */
  private enqueue(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([result]);
    return result;
  }

  private getReadyDraft(id: string): { draft: ProjectDraft; version: ProjectVersion } | null {
    const { store } = this.manager;
    const draft = store.getDraft(id);
    if (draft?.type !== 'project' || draft.isPublished || store.isOpen(id)) return null;
    if (!draft.attachments.every((attachment) => isUploaded(attachment, Date.now()))) return null;
    const version = getDraftVersion(draft);
    return version === null ? null : { draft, version };
  }

  private async syncDraft(id: string, onConflict: () => void): Promise<void> {
    const { manager } = this;
    const submitted = this.getReadyDraft(id);
    if (submitted === null) return;
    await manager.recordSubmission(submitted.draft);
    const result = await saveProjectDraft(
      this.firebase,
      manager.userId,
      submitted.draft,
      submitted.version.content,
    );

    if (result === 'saved') {
      const savedPaths = listAttachmentPaths(submitted.draft.attachments);
      manager.store.patchAttachments(id, savedPaths, { isReferenced: true });
      void manager.files.removeUploads(difference(submitted.draft.submittedPaths, savedPaths));
    }
    // A draft that was opened or changed in the meantime syncs again.
    const current = this.getReadyDraft(id);
    if (current === null || !isEqual(current.version, submitted.version)) return;
    if (result === 'saved') {
      manager.store.removeDraft(id);
    } else {
      await manager.forkDraft(current.draft);
      onConflict();
    }
  }
}
