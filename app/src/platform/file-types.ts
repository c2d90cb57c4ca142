export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  bytes(): Promise<Uint8Array>;
}
