import type { FilePicker, PickedFile } from '@/services/bindings';

function pickFiles(accept: string): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple: true });
    input.addEventListener('cancel', () => resolve([]));
    input.addEventListener('change', () => {
      resolve(
        Array.from(input.files ?? [], (file) => ({
          uri: URL.createObjectURL(file),
          fileName: file.name,
          byteLength: file.size,
        })),
      );
    });
    input.click();
  });
}

export const filePicker: FilePicker & { isPermissionDenied: boolean } = {
  isPermissionDenied: false,
  // A file input cannot limit the count, so the app's own limit message handles a larger selection.
  pickImages: async () => (filePicker.isPermissionDenied ? 'permission-denied' : pickFiles('image/*')),
  pickPdfs: () => pickFiles('application/pdf'),
};
