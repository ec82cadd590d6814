import type { FilePicker, PickedFile } from '@/services/bindings';

export function buildPickedFile(fileName: string, byteLength = 120_000): PickedFile {
  return { uri: `file:///picked/${fileName}`, fileName, byteLength };
}

/** Each picker returns the selection that the test assigns. An empty selection is a cancelled picker. */
export class FakeFilePicker implements FilePicker {
  images: PickedFile[] | 'permission-denied' = [buildPickedFile('lobby.jpg')];
  pdfs: PickedFile[] = [buildPickedFile('floor-plan.pdf')];

  pickImages(): Promise<PickedFile[] | 'permission-denied'> {
    return Promise.resolve(this.images);
  }

  pickPdfs(): Promise<PickedFile[]> {
    return Promise.resolve(this.pdfs);
  }
}
