export interface HttpRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface HttpTextRequest extends HttpRequest {
  method: string;
  body?: string | undefined;
}

export interface HttpFileRequest extends HttpRequest {
  fileUri: string;
  onProgress(transferredBytes: number): void;
}

export interface HttpResponse {
  status: number;
  /** The `WWW-Authenticate` header, or "". */
  authenticateHeader: string;
  body: string;
}

/** Each method rejects on a transport failure and when `signal` aborts. */
export interface Http {
  /** Resolves on any status. It follows no redirect and sends no cookie. */
  request(request: HttpTextRequest): Promise<HttpResponse>;
  /** Sends `fileUri` with PUT, and resolves to any status. The system follows redirects. */
  upload(request: HttpFileRequest): Promise<number>;
  /** Writes a GET response to `fileUri`. Rejects unless 2xx. The system follows redirects. */
  download(request: HttpFileRequest): Promise<void>;
}

export interface RemoteFile {
  name: string;
  /** Null when the provider does not report it, as for an iCloud file that is not downloaded. */
  sizeBytes: number | null;
}

/** A flat directory in the user's cloud drive. */
export interface RemoteDirectory {
  list(): Promise<RemoteFile[]>;
  /** Copies `fileUri` into the directory under its own file name. */
  upload(fileUri: string): Promise<void>;
  download(name: string, destinationUri: string, signal?: AbortSignal): Promise<void>;
  remove(name: string): Promise<void>;
}

interface CloudDriveLocation {
  /** Null for iCloud, which has one container per app. */
  directoryUri: string | null;
  isOnDevice: boolean;
}

export interface CloudDrive {
  provider: "icloud" | "directory";
  /** Checks the account, or opens the directory picker. Returns null when the user cancels. */
  connect(): Promise<CloudDriveLocation | null>;
  openDirectory(directoryUri: string | null): RemoteDirectory;
}

export type ConnectionType = "none" | "cellular" | "other";

export interface Network {
  getConnectionType(): Promise<ConnectionType>;
  /** Calls `listener` when the connection changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface CloudAdapters {
  http: Http;
  cloudDrive: CloudDrive;
  network: Network;
}
