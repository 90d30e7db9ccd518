export interface FileReader {
  /** Reads up to `length` bytes at `offset`. Returns no bytes at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  /** Writes at `offset`, or after the previous write when it is omitted. */
  write(bytes: Uint8Array, offset?: number): Promise<void>;
  close(): Promise<void>;
}

/** Files are named by URI. A method that creates a file also creates its parent directories. */
export interface FileSystem {
  /** Resolves a `/`-separated, unescaped path in the directory that holds the user's data. */
  getDocumentUri(relativePath: string): string;
  /** Resolves a path in the directory that the system may empty. */
  getCacheUri(relativePath: string): string;
  getAvailableBytes(): Promise<number>;
  /** Returns null when the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  /** Returns the names of the direct children, or none when the directory does not exist. */
  listDirectory(uri: string): Promise<string[]>;
  createDirectory(uri: string): Promise<void>;
  /** Replaces `destinationUri` if it exists. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Replaces `destinationUri` if it exists. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing one is not an error. */
  remove(uri: string): Promise<void>;
  openReader(uri: string): Promise<FileReader>;
  /** Creates an empty file, replacing one that exists. */
  openWriter(uri: string): Promise<FileWriter>;
}
