export interface PickedDocument {
  /** A copy in the cache directory, which the caller removes. */
  uri: string;
  name: string;
  mimeType: string | null;
  sizeBytes: number | null;
}

export interface Documents {
  /** Opens the system file picker. Returns null when the user cancels. */
  pick(mimeTypes: string[]): Promise<PickedDocument | null>;
  /** Opens the share sheet. The receiver sees the last segment of `uri` as the file name. */
  share(uri: string, mimeType: string): Promise<void>;
}
