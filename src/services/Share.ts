export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

/** On Android, cancelled also follows a share whose receiving app sets no activity result. */
export type ShareResult = 'shared' | 'cancelled';

/** The system's share sheet. */
export interface Share {
  shareText(text: string): Promise<ShareResult>;
  shareFile(file: SharedFile): Promise<ShareResult>;
}
