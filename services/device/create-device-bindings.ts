import type { DeviceBindings } from '../bindings';
import { documentService } from './document-service';
import { filePicker } from './file-picker';
import { fileStorage } from './file-storage';
import { imageProcessor } from './image-processor';
import { networkMonitor } from './network-monitor';
import { photoLibrary } from './photo-library';

/** The phone's own APIs. */
export function createDeviceBindings(): DeviceBindings {
  return { networkMonitor, filePicker, imageProcessor, fileStorage, photoLibrary, documentService };
}
