export interface SharedFile {
  /** With its extension. It may be a user's text, such as a document's title. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface SharingService {
  /** Opens the system's share sheet with `file`. */
  shareFile(file: SharedFile): Promise<void>;
}
