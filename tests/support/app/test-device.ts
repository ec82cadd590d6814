import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

import { FakeDocumentService } from '@/dev/fakes/fake-document-service';
import { FakeFilePicker } from '@/dev/fakes/fake-file-picker';
import { FakeImageProcessor } from '@/dev/fakes/fake-image-processor';
import { FakeMediaStore } from '@/dev/fakes/fake-media-store';
import { FakeNetworkMonitor } from '@/dev/fakes/fake-network-monitor';
import { FakePhotoLibrary } from '@/dev/fakes/fake-photo-library';
import { FakePushService } from '@/dev/fakes/fake-push-service';
import { FakeDatePicker } from '@/dev/fakes/FakeDatePicker';
import { MemoryFileStorage } from '@/dev/fakes/memory-file-storage';

/** Creates the fakes of one phone: every binding but Firebase. They outlive a restart of the app. */
export function createTestDevice() {
  const fileStorage = new MemoryFileStorage();
  const networkMonitor = new FakeNetworkMonitor();
  return {
    fileStorage,
    networkMonitor,
    filePicker: new FakeFilePicker(),
    imageProcessor: new FakeImageProcessor(),
    photoLibrary: new FakePhotoLibrary(fileStorage),
    documentService: new FakeDocumentService(fileStorage),
    mediaStore: new FakeMediaStore({ fileStorage, networkMonitor }),
    pushService: new FakePushService({
      token: `device-${randomUUID()}`,
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
    }),
    DatePicker: FakeDatePicker,
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
