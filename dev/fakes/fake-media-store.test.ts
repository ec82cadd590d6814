import { describeMediaStoreContract } from '@/tests/support/contracts/media-store';

import { FakeMediaStore } from './fake-media-store';
import { MemoryFileStorage } from './memory-file-storage';

describeMediaStoreContract('FakeMediaStore', () => {
  const fileStorage = new MemoryFileStorage();
  const store = new FakeMediaStore({ fileStorage });
  return {
    store,
    async writeLocalFile(content) {
      await fileStorage.writeBase64('picked', content.toString('base64'));
      return (await fileStorage.getUri('picked')) ?? '';
    },
    downloadFile: (url) => Promise.resolve(url.startsWith('file:') ? fileStorage.readUri(url) : null),
    interruptNextUpload() {
      jest.spyOn(fileStorage, 'importFile').mockRejectedValueOnce(new TypeError('Network request failed'));
    },
  };
});
