import axios from "axios";

import type { Http } from "./types";

/**
 * Sends requests through axios's fetch adapter, because XMLHttpRequest always follows redirects.
 * Expo installs `expo/fetch` as the global `fetch`, and it honours both options below.
 */
export const sendAxiosRequest: Http["request"] = async ({ method, url, headers, body, signal }) => {
  const response = await axios.request<string>({
    method,
    url,
    headers,
    signal,
    data: body,
    responseType: "text",
    validateStatus: null,
    adapter: "fetch",
    env: { fetch: fetchWithoutRedirectsOrCookies },
  });
  return {
    status: response.status,
    authenticateHeader: String(response.headers["www-authenticate"] ?? ""),
    body: response.data,
  };
};

// axios drops `credentials` with React Native's Request class. With a session cookie, Nextcloud
// would accept a wrong password.
function fetchWithoutRedirectsOrCookies(input: URL | Request | string, init?: RequestInit) {
  return fetch(input, { ...init, redirect: "manual", credentials: "omit" });
}
