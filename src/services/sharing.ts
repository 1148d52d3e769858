export interface SharedFile {
  name: string;
  mimeType: string;
  content: Uint8Array | string;
}

/** The system's share sheet. */
export interface Sharing {
  /** Leaves a copy in the cache directory, because the receiving app may read it later. */
  shareFile(file: SharedFile): Promise<void>;
  /** Removes the copies that `shareFile` left. */
  removeSharedFiles(): Promise<void>;
  shareUrl(url: string): Promise<void>;
}
