import type { FileStorage, MediaStore, NetworkMonitor } from '@/services/bindings';

const KEY_PREFIX = 'fake-media-store/';

interface FakeMediaStoreOptions {
  /** Holds the uploaded files. */
  fileStorage: FileStorage;
  /** Without it, the store is always reachable. */
  networkMonitor?: NetworkMonitor;
  getSeedAssetUrl?: (path: string) => string | null;
}

/** Keeps "uploaded" files on the device. Like a real server, it is unreachable while the device is offline. */
export class FakeMediaStore implements MediaStore {
  /** While true, every upload rejects. */
  shouldFailUploads = false;
  /** The paths that hold an uploaded file, in upload order. */
  readonly uploadedPaths = new Set<string>();

  private isConnected = true;
  private pausedUploads: (() => void)[] | null = null;

  constructor(private readonly options: FakeMediaStoreOptions) {
    options.networkMonitor?.subscribe((isConnected) => {
      this.isConnected = isConnected;
      if (!isConnected) this.resumeUploads();
    });
  }

  /** Holds each upload at 50% until `resumeUploads`. Losing the connection fails the held uploads. */
  pauseUploads(): void {
    this.pausedUploads ??= [];
  }

  resumeUploads(): void {
    for (const resumeUpload of this.pausedUploads ?? []) resumeUpload();
    this.pausedUploads = null;
  }

  async upload(localUri: string, path: string, onProgress?: (fraction: number) => void): Promise<void> {
    this.assertConnected();
    onProgress?.(0.5);
    const { pausedUploads } = this;
    if (pausedUploads) await new Promise<void>((resolve) => pausedUploads.push(resolve));
    this.assertConnected();
    if (this.shouldFailUploads)
      throw new Error(`Upload of "${path}" failed because shouldFailUploads is set.`);

    await this.options.fileStorage.importFile(localUri, KEY_PREFIX + path);
    this.uploadedPaths.add(path);
    onProgress?.(1);
  }

  /** As with a presigned URL, the result does not prove that the file exists. */
  async getUrl(path: string): Promise<string> {
    this.assertConnected();
    const uploadedUri = await this.options.fileStorage.getUri(KEY_PREFIX + path);
    return uploadedUri ?? this.options.getSeedAssetUrl?.(path) ?? `fake-media:///${path}`;
  }

  async remove(path: string): Promise<void> {
    this.assertConnected();
    await this.options.fileStorage.remove(KEY_PREFIX + path);
    this.uploadedPaths.delete(path);
  }

  private assertConnected(): void {
    if (!this.isConnected) throw new TypeError('Network request failed');
  }
}
