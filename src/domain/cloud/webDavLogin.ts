import type { ErrorCode } from "../errors";

/** At 4 bytes per character, this stays under the 2,048 bytes that some keychains accept. */
const MAX_PASSWORD_LENGTH = 500;

const PRIVATE_IPV4 = /^(10\.\d+|127\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const PRIVATE_IPV6 = /^\[(::1|f[cd][\da-f]{2}:.*)\]$/;
/** An unqualified name or a `.local` name, which are the names that iOS allows without TLS. */
const PRIVATE_NAME = /^[a-z][\w-]*$|\.local$/;

export interface WebDavLogin {
  url: string;
  username: string;
  password: string;
}

type WebDavLoginErrors = Partial<Record<keyof WebDavLogin, ErrorCode>>;

/** `hostname` is as `URL` normalises it: lower case, with an IPv4 address in dotted decimal. */
function isPrivateHost(hostname: string): boolean {
  return [PRIVATE_IPV4, PRIVATE_IPV6, PRIVATE_NAME].some((pattern) => pattern.test(hostname));
}

function parseUrl(text: string): URL | null {
  const trimmedText = text.trim();
  const absoluteUrl = trimmedText.includes("://") ? trimmedText : `https://${trimmedText}`;
  return URL.canParse(absoluteUrl) ? new URL(absoluteUrl) : null;
}

function getUrlError(text: string): ErrorCode | null {
  const url = parseUrl(text);
  if (!url || !["http:", "https:"].includes(url.protocol) || url.search || url.hash) {
    return "WEBDAV_URL_INVALID";
  }
  if (url.username || url.password) return "WEBDAV_URL_HAS_LOGIN";
  return url.protocol === "http:" && !isPrivateHost(url.hostname) ? "WEBDAV_URL_INSECURE" : null;
}

/** Returns the collection URL for `text`, with a scheme and a trailing slash. */
export function normalizeWebDavUrl(text: string): string {
  const url = parseUrl(text);
  return url ? `${url.origin}${url.pathname.replace(/\/*$/, "/")}` : text;
}

/** Compares scheme, host and port. A stored password is only ever sent to its own origin. */
export function isSameOrigin(firstUrl: string, secondUrl: string | null): boolean {
  const origin = parseUrl(firstUrl)?.origin;
  return origin !== undefined && origin === parseUrl(secondUrl ?? "")?.origin;
}

/** An empty password is valid when `storedUrl` has the same origin: it keeps the stored one. */
export function validateWebDavLogin(
  { url, username, password }: WebDavLogin,
  storedUrl: string | null,
): WebDavLoginErrors {
  const errors: WebDavLoginErrors = {};
  const urlError = getUrlError(url);
  if (urlError) errors.url = urlError;
  if (!username.trim()) errors.username = "WEBDAV_USERNAME_REQUIRED";
  // Basic authentication splits the username from the password at the first colon.
  if (username.includes(":")) errors.username = "WEBDAV_USERNAME_INVALID";
  if (!password && !isSameOrigin(url, storedUrl)) errors.password = "WEBDAV_PASSWORD_REQUIRED";
  if (password.length > MAX_PASSWORD_LENGTH) errors.password = "WEBDAV_PASSWORD_TOO_LONG";
  return errors;
}
