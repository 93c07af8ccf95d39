export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Reads the file as UTF-8. */
  readText(): Promise<string>;
}

export interface FileSystem {
  /** Opens the system's file picker. Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes text as UTF-8 to the cache directory and returns the file's URI. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
}
