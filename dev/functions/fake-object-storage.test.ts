import { describeObjectStorageContract } from '@/tests/support/contracts/object-storage';

import { createFakeObjectStorage } from './fake-object-storage';

const storage = createFakeObjectStorage();

describeObjectStorageContract('The fake', {
  storage,
  putObject(path) {
    storage.objects.set(path, Date.now());
    return Promise.resolve();
  },
});
