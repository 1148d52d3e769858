export interface SharedFile {
  name: string;
  mimeType: string;
  content: Uint8Array | string;
}

/** The system's share sheet. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareUrl(url: string): Promise<void>;
}
