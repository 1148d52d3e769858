export interface PickedFile {
  name: string;
  /** Known before the content is read, so that an oversized file is never loaded. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** The system's document picker. */
export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
