import { Buffer } from "buffer";

import type { WebDavLogin } from "@/domain/cloud/webDavLogin";
import { AppError } from "@/domain/errors";
import type {
  CloudAdapters,
  HttpFileRequest,
  HttpResponse,
  RemoteFile,
} from "@/platform/cloud/types";

import { parseMultistatus } from "./multistatus";
import { runRequest } from "./runRequest";
import { createStatusError } from "./webDavErrors";

/** Nutstore, for one, accepts no file directly in its root. */
const COLLECTION_NAME = "DearLater";

const REQUEST_TIMEOUT_MS = 30_000;
/** A server may be silent for a long time while it stores an uploaded part. */
const TRANSFER_IDLE_TIMEOUT_MS = 120_000;

const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?>' +
  '<propfind xmlns="DAV:"><prop><getcontentlength/><resourcetype/></prop></propfind>';

interface RequestOptions {
  headers?: Record<string, string>;
  body?: string;
  /** Statuses outside 2xx that are not a failure. */
  allowedStatuses?: number[];
}

type ProgressListener = HttpFileRequest["onProgress"];

export type WebDavClient = ReturnType<typeof createWebDavClient>;

const isSuccess = (status: number) => status >= 200 && status < 300;

/** Addresses files by name in the app's collection. `login.url` ends with a slash. */
export function createWebDavClient(
  { http, network }: Pick<CloudAdapters, "http" | "network">,
  login: WebDavLogin,
  signal?: AbortSignal,
) {
  const credentials = Buffer.from(`${login.username}:${login.password}`).toString("base64");
  const commonHeaders = { Authorization: `Basic ${credentials}`, "Cache-Control": "no-store" };
  // Without the trailing slash, Apache redirects PROPFIND and nginx refuses MKCOL.
  const collectionUrl = login.url.endsWith(`/${COLLECTION_NAME}/`)
    ? login.url
    : `${login.url}${COLLECTION_NAME}/`;
  const getFileUrl = (name: string) => `${collectionUrl}${encodeURIComponent(name)}`;

  async function sendRequest(
    method: string,
    url: string,
    { headers, body, allowedStatuses = [] }: RequestOptions = {},
  ): Promise<HttpResponse> {
    const request = { method, url, body, headers: { ...commonHeaders, ...headers } };
    const response = await runRequest(
      network,
      { signal, timeoutMs: REQUEST_TIMEOUT_MS },
      (requestSignal) => http.request({ ...request, signal: requestSignal }),
    );
    if (isSuccess(response.status) || allowedStatuses.includes(response.status)) return response;
    throw createStatusError(method, response.status, response.authenticateHeader);
  }

  function transferFile<Result>(
    transfer: (request: HttpFileRequest) => Promise<Result>,
    { name, fileUri }: { name: string; fileUri: string },
    onProgress: ProgressListener,
  ): Promise<Result> {
    const options = { signal, timeoutMs: TRANSFER_IDLE_TIMEOUT_MS };
    return runRequest(network, options, (requestSignal, resetTimeout) =>
      transfer({
        url: getFileUrl(name),
        headers: { ...commonHeaders, "Content-Type": "application/octet-stream" },
        fileUri,
        signal: requestSignal,
        onProgress(transferredBytes) {
          resetTimeout();
          onProgress(transferredBytes);
        },
      }),
    );
  }

  /** Returns null when `url` does not exist. Apache refuses a PROPFIND without `Depth`. */
  async function findFiles(url: string, depth: "0" | "1"): Promise<RemoteFile[] | null> {
    const { status, body } = await sendRequest("PROPFIND", url, {
      headers: { Depth: depth, "Content-Type": "application/xml; charset=utf-8" },
      body: PROPFIND_BODY,
      allowedStatuses: [404],
    });
    if (status === 404) return null;
    if (status !== 207 && !body.includes("multistatus")) {
      throw new AppError("WEBDAV_LOGIN_PAGE", `PROPFIND returned status ${status}, expected 207`);
    }
    return parseMultistatus(body);
  }

  return {
    /** Returns no files while the app's collection does not exist. */
    async listFiles(): Promise<RemoteFile[]> {
      const files = await findFiles(collectionUrl, "1");
      if (!files && !(await findFiles(login.url, "0"))) throw createStatusError("PROPFIND", 404);
      return files ?? [];
    },

    async getFileSize(name: string): Promise<number | null> {
      return (await findFiles(getFileUrl(name), "0"))?.[0]?.sizeBytes ?? null;
    },

    async ensureCollection(): Promise<void> {
      if (!(await findFiles(collectionUrl, "0"))) await sendRequest("MKCOL", collectionUrl);
    },

    async writeText(name: string, body: string): Promise<void> {
      const headers = { "Content-Type": "application/octet-stream" };
      await sendRequest("PUT", getFileUrl(name), { headers, body });
    },

    async readText(name: string): Promise<string> {
      return (await sendRequest("GET", getFileUrl(name))).body;
    },

    /** The system follows redirects here, so the caller first tries a `writeText`. */
    async uploadFile(name: string, fileUri: string, onProgress: ProgressListener): Promise<void> {
      const status = await transferFile(http.upload, { name, fileUri }, onProgress);
      if (!isSuccess(status)) throw createStatusError("PUT", status);
    },

    async downloadFile(name: string, fileUri: string, onProgress: ProgressListener): Promise<void> {
      // A download follows redirects and reports no status, so HEAD checks for both first.
      await sendRequest("HEAD", getFileUrl(name), { allowedStatuses: [405] });
      await transferFile(http.download, { name, fileUri }, onProgress);
    },

    async moveFile(sourceName: string, destinationName: string): Promise<void> {
      const headers = { Destination: getFileUrl(destinationName), Overwrite: "F" };
      await sendRequest("MOVE", getFileUrl(sourceName), { headers });
    },

    async removeFile(name: string): Promise<void> {
      await sendRequest("DELETE", getFileUrl(name), { allowedStatuses: [404] });
    },
  };
}
