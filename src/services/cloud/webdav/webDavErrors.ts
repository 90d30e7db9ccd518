import { AppError, type ErrorCode } from "@/domain/errors";
import type { ConnectionType } from "@/platform/cloud/types";

const STATUS_ERROR_CODES: Record<number, ErrorCode> = {
  401: "WEBDAV_AUTHENTICATION_FAILED",
  403: "WEBDAV_FORBIDDEN",
  404: "WEBDAV_NOT_FOUND",
  408: "WEBDAV_TIMEOUT",
  // Apache and nginx answer MKCOL with 409 when the parent collection is missing.
  409: "WEBDAV_NOT_FOUND",
  413: "WEBDAV_TOO_LARGE",
  423: "WEBDAV_SERVER_ERROR",
  429: "WEBDAV_RATE_LIMITED",
  501: "WEBDAV_UNSUPPORTED",
  507: "WEBDAV_STORAGE_FULL",
};

/** NSURLSession and OkHttp reach JavaScript with a description and no error code. */
const TLS_FAILURE = /certificate|trust anchor|SSLHandshake|SSLPeerUnverified|(SSL|TLS) error/i;

function getStatusErrorCode(status: number, authenticateHeader: string): ErrorCode {
  const isDigestOnly =
    /(^|,)\s*Digest\s/i.test(authenticateHeader) && !/(^|,)\s*Basic\b/i.test(authenticateHeader);
  if (status === 401 && isDigestOnly) return "WEBDAV_DIGEST_ONLY";
  if (status >= 300 && status < 400) return "WEBDAV_REDIRECT";
  const defaultCode = status >= 500 ? "WEBDAV_SERVER_ERROR" : "WEBDAV_UNSUPPORTED";
  return STATUS_ERROR_CODES[status] ?? defaultCode;
}

export function createStatusError(method: string, status: number, authenticateHeader = "") {
  const code = getStatusErrorCode(status, authenticateHeader);
  return new AppError(code, `${method} returned status ${status}`);
}

function describeError(error: unknown): string {
  if (typeof error !== "object" || error === null) return "";
  const message = "message" in error ? String(error.message) : "";
  return "cause" in error ? `${message} ${describeError(error.cause)}` : message;
}

/** Has no `cause`: an axios error holds the request, with its Authorization header. */
export function createTransportError(error: unknown, connectionType: ConnectionType): AppError {
  const description = describeError(error).trim();
  const message = `The request failed with connectionType ${connectionType}: ${description}`;
  if (connectionType === "none") return new AppError("WEBDAV_OFFLINE", message);
  const code = TLS_FAILURE.test(description) ? "WEBDAV_CERTIFICATE" : "WEBDAV_UNREACHABLE";
  return new AppError(code, message);
}
