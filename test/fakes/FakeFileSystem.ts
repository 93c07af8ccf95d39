import type { FileSystem, PickedFile } from '../../src/services/FileSystem';

export class FakeFileSystem implements FileSystem {
  /** The result of pickFile. Null means that the user cancels. */
  pickedFile: PickedFile | null = null;
  readonly textByUri = new Map<string, string>();

  setPickedFile(name: string, text: string) {
    this.pickedFile = { name, sizeBytes: Buffer.byteLength(text), readText: async () => text };
  }

  async pickFile() {
    return this.pickedFile;
  }

  async writeTemporaryFile(fileName: string, text: string) {
    const uri = `file:///cache/${fileName}`;
    this.textByUri.set(uri, text);
    return uri;
  }
}
