export interface PickedDocument {
  /** A temporary copy, which the caller removes. */
  uri: string;
  name: string;
  mimeType: string | null;
  sizeBytes: number | null;
}

/** A file that a system picker returned. */
export interface PickedFile {
  uri: string;
  /** True for a temporary copy, which the caller moves or removes. False for the user's original. */
  isCopy: boolean;
}

export interface Documents {
  /** Opens the system file picker. Returns null when the user cancels. */
  pick(mimeTypes: string[]): Promise<PickedDocument | null>;
  /** Like `pick`, but returns the original where possible, to check its size before copying. */
  pickInPlace(mimeTypes: string[]): Promise<(Omit<PickedDocument, "uri"> & PickedFile) | null>;
  /** Opens the share sheet. The receiver sees the last segment of `uri` as the file name. */
  share(uri: string, mimeType: string): Promise<void>;
}
