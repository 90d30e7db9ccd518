import { File } from "expo-file-system";

import { sendAxiosRequest } from "./axiosRequest";
import type { Http } from "./types";

// An iOS background session, the default, waits for a lost connection instead of failing, and
// stores the request with its Authorization header outside the keychain.
const SESSION_TYPE = "foreground";

export const deviceHttp: Http = {
  request: sendAxiosRequest,

  async upload({ url, headers, fileUri, signal, onProgress }) {
    const { status } = await new File(fileUri).upload(url, {
      httpMethod: "PUT",
      sessionType: SESSION_TYPE,
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
    return status;
  },

  async download({ url, headers, fileUri, signal, onProgress }) {
    const file = await File.createDownloadTask(url, new File(fileUri), {
      sessionType: SESSION_TYPE,
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    }).downloadAsync();
    if (!file) throw new Error(`The download to fileUri ${fileUri} was paused`);
  },
};
