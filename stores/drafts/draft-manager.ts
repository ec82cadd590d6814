import { difference, union } from 'es-toolkit';

import { copyAttachment, listAttachmentPaths, type Attachment } from '@/domain/attachment';
import {
  createProjectDraft,
  createProposalDraft,
  getDraftPrefix,
  getDraftVersion,
  isExpectedVersion,
  type Draft,
  type ProjectDraft,
} from '@/domain/draft';
import { getUserPrefix } from '@/domain/storage-paths';
import type { AppBindings } from '@/services/bindings';
import { AttachmentFiles } from '@/services/drafts/attachment-files';
import { createId } from '@/services/firebase/create-id';

import { DraftStore } from './draft-store';
import { UploadQueue } from './upload-queue';

/** One account's drafts together with their files. Both editors use it. */
export class DraftManager {
  readonly store: DraftStore;
  readonly files: AttachmentFiles;
  readonly uploads: UploadQueue;

  constructor(
    readonly userId: string,
    private readonly bindings: AppBindings,
    freeSpace: () => Promise<void>,
  ) {
    this.store = new DraftStore(userId, freeSpace);
    this.files = new AttachmentFiles(bindings);
    this.uploads = new UploadQueue(this.store, this.files);
  }

  /** Deletes the files of each attachment that the change drops, unless a document may still reference them. */
  editAttachments(draftId: string, change: (attachments: Attachment[]) => Attachment[]): void {
    const draft = this.store.getDraft(draftId);
    if (!draft) return;
    const attachments = change(draft.attachments);
    this.store.patchDraft(draftId, { attachments, editedAt: Date.now() });
    const droppedPaths = difference(listAttachmentPaths(draft.attachments), listAttachmentPaths(attachments));
    void this.files.removeLocalFiles(droppedPaths);
    void this.files.removeUploads(difference(droppedPaths, draft.submittedPaths));
  }

  copyAttachments(attachments: readonly Attachment[], target: Pick<Draft, 'type' | 'id'>): Attachment[] {
    return attachments.map((attachment) => this.copyAttachment(attachment, target));
  }

  /** Stores, before a request leaves, what the server may hold even if its reply never arrives. */
  async recordSubmission(draft: Draft): Promise<void> {
    const submittedPaths = union(draft.submittedPaths, listAttachmentPaths(draft.attachments));
    this.store.patchDraft(draft.id, { submittedPaths });
    if (draft.type === 'project') {
      const version = getDraftVersion(draft);
      if (version !== null && !isExpectedVersion(draft, version)) {
        this.store.patchDraft<ProjectDraft>(draft.id, {
          expectedVersions: [...draft.expectedVersions, version],
        });
      }
    }
    await this.store.flush();
  }

  /** Removes a draft from this phone, with the uploads that no document can reference. */
  async discardDraft(draftId: string): Promise<void> {
    const draft = this.store.getDraft(draftId);
    if (!draft) return;
    this.store.removeDraft(draftId);
    void this.files.removeUploads(difference(listAttachmentPaths(draft.attachments), draft.submittedPaths));
    await this.store.flush();
    await this.files.removeLocalFiles([getDraftPrefix(this.userId, draft)]);
  }

  /** Moves the text and files of `draft` to a new id, when its own id is taken. Resolves to the new id. */
  async forkDraft(draft: Draft): Promise<string> {
    const id = createId(this.bindings.firebase);
    const nowMs = Date.now();
    const fork: Draft =
      draft.type === 'project'
        ? { ...createProjectDraft(id, nowMs), values: draft.values }
        : { ...createProposalDraft(id, draft.projectId, nowMs), values: draft.values };
    const attachments: Attachment[] = [];
    for (const original of draft.attachments) {
      const copy = this.copyAttachment(original, fork);
      await this.files.copyLocalFiles(original, copy);
      attachments.push(copy);
    }
    this.store.putDraft({ ...fork, attachments, editedAt: nowMs });
    await this.discardDraft(draft.id);
    return id;
  }

  async discardAllDrafts(): Promise<void> {
    await this.store.clear();
    await this.files.removeLocalFiles([getUserPrefix(this.userId)]);
  }

  private copyAttachment(attachment: Attachment, target: Pick<Draft, 'type' | 'id'>): Attachment {
    return copyAttachment(attachment, getDraftPrefix(this.userId, target), createId(this.bindings.firebase));
  }
}
