export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export type ShareResult = 'shared' | 'cancelled';

/** The system's share sheet. */
export interface Share {
  shareText(text: string): Promise<ShareResult>;
  shareFile(file: SharedFile): Promise<ShareResult>;
}
