import { attemptAsync, difference, omit, pickBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { isUploaded, listFilePaths, type Attachment } from '@/domain/attachment';
import type { Draft } from '@/domain/draft';
import type { AttachmentFiles } from '@/services/drafts/attachment-files';

import type { DraftStore } from './draft-store';

const MAX_CONCURRENT_UPLOAD_COUNT = 3;

/** A running upload's progress from 0 to 1, or the result of its last attempt. */
export type Transfer = number | 'failed';

/** Uploads the attachments of every draft while the app is online, whichever screen is open. */
export class UploadQueue {
  /** By storage path. It is not stored, so a restart tries each unfinished upload again. */
  readonly transfers = createStore<Partial<Record<string, Transfer>>>(() => ({}));
  private isRunning = false;
  private runCount = 0;

  constructor(
    private readonly store: DraftStore,
    private readonly files: AttachmentFiles,
  ) {}

  /** Starts uploading, failed attachments included, and returns the function that pauses the queue. */
  start(): () => void {
    this.isRunning = true;
    this.runCount += 1;
    this.transfers.setState((transfers) => pickBy(transfers, (transfer) => transfer !== 'failed'), true);
    const unsubscribe = this.store.state.subscribe(() => this.startPendingUploads());
    this.startPendingUploads();
    return () => {
      this.isRunning = false;
      unsubscribe();
    };
  }

  retryUpload(storagePath: string): void {
    if (this.transfers.getState()[storagePath] === 'failed') this.clearTransfer(storagePath);
    this.startPendingUploads();
  }

  startPendingUploads(): void {
    if (!this.isRunning) return;
    for (const draft of this.store.listDrafts()) {
      for (const attachment of draft.attachments) {
        const transfers = this.transfers.getState();
        const runningCount = Object.values(transfers).filter((transfer) => transfer !== 'failed').length;
        if (runningCount >= MAX_CONCURRENT_UPLOAD_COUNT) return;
        const isPending = !(attachment.item.storagePath in transfers) && !isUploaded(attachment, Date.now());
        if (isPending) void this.uploadAttachment(draft, attachment);
      }
    }
  }

  private clearTransfer(storagePath: string): void {
    this.transfers.setState((transfers) => omit(transfers, [storagePath]), true);
  }

  private async uploadAttachment(
    { id: draftId, submittedPaths }: Draft,
    attachment: Attachment,
  ): Promise<void> {
    const { storagePath } = attachment.item;
    const { runCount } = this;
    this.transfers.setState({ [storagePath]: 0 });
    const [error] = await attemptAsync(() =>
      this.files.uploadAttachment(attachment, (fraction) =>
        this.transfers.setState({ [storagePath]: fraction }),
      ),
    );

    const isRemoved = !this.store
      .getDraft(draftId)
      ?.attachments.some(({ item }) => item.storagePath === storagePath);
    if (isRemoved) void this.files.removeUploads(difference(listFilePaths(attachment.item), submittedPaths));
    else if (error === null) this.store.patchAttachments(draftId, [storagePath], { uploadedAt: Date.now() });

    // An upload that began before the last reconnection failed with the old connection, and starts again.
    const hasFailed = error !== null && !isRemoved && runCount === this.runCount;
    if (hasFailed) this.transfers.setState({ [storagePath]: 'failed' });
    else this.clearTransfer(storagePath);
    this.startPendingUploads();
  }
}
