export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Opens the system share sheet. Resolves when the user dismisses it, too. */
  shareFile(file: SharedFile): Promise<void>;
}
