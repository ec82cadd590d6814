import { randomBytes, randomUUID } from 'node:crypto';

import type { MediaStore } from '@/services/bindings';

interface MediaStoreFixture {
  store: MediaStore;
  /** Returns the URI of a new local file. */
  writeLocalFile: (content: Buffer) => Promise<string>;
  /** Resolves to `null` when `url` leads to no file. */
  downloadFile: (url: string) => Promise<Buffer | null>;
  /** Loses the connection halfway through the next upload. */
  interruptNextUpload: () => void;
}

/** What the app relies on in any `MediaStore`. */
export function describeMediaStoreContract(name: string, createFixture: () => MediaStoreFixture) {
  describe(`${name} as a MediaStore`, () => {
    const content = randomBytes(2_000_000);
    let fixture: MediaStoreFixture;
    let path: string;
    beforeEach(() => {
      fixture = createFixture();
      path = `users/designer/projects/cafe/${randomUUID()}.pdf`;
    });

    const uploadContent = async (bytes: Buffer, onProgress?: (fraction: number) => void) =>
      fixture.store.upload(await fixture.writeLocalFile(bytes), path, onProgress);
    const downloadContent = async () => fixture.downloadFile(await fixture.store.getUrl(path));

    test('getUrl leads to the uploaded bytes', async () => {
      await uploadContent(content);

      expect((await downloadContent())?.equals(content)).toBe(true);
    });

    test('upload reports progress up to 1', async () => {
      const fractions: number[] = [];

      await uploadContent(content, (fraction) => fractions.push(fraction));

      expect(fractions).toEqual([0.5, 1]);
    });

    test('upload replaces an earlier upload to the same path', async () => {
      await uploadContent(Buffer.from('first'));

      await uploadContent(Buffer.from('second'));

      expect((await downloadContent())?.toString()).toBe('second');
    });

    test('an upload that loses its connection halfway rejects and leaves no partial file', async () => {
      fixture.interruptNextUpload();

      await expect(uploadContent(content)).rejects.toThrow();

      expect(await downloadContent()).toBeNull();
    });

    test('a retry after a lost connection stores the whole file', async () => {
      fixture.interruptNextUpload();
      await expect(uploadContent(content)).rejects.toThrow();

      await uploadContent(content);

      expect((await downloadContent())?.equals(content)).toBe(true);
    });

    test('remove deletes the file', async () => {
      await uploadContent(content);

      await fixture.store.remove(path);

      expect(await downloadContent()).toBeNull();
    });

    test('remove succeeds for a path that holds no file', async () => {
      await expect(fixture.store.remove(path)).resolves.toBeUndefined();
    });
  });
}
