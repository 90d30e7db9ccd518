import fs from "node:fs";
import http from "node:http";
import { pipeline } from "node:stream/promises";
import { fileURLToPath } from "node:url";

import { sendAxiosRequest } from "@/platform/cloud/axiosRequest";
import type { Http } from "@/platform/cloud/types";

function waitForResponse(request: http.ClientRequest): Promise<http.IncomingMessage> {
  return new Promise((resolve, reject) => request.on("response", resolve).on("error", reject));
}

/** The app's own axios requests, with Node streams in place of the phone's file transfers. */
export const nodeHttp: Http = {
  request: sendAxiosRequest,

  async upload({ url, headers, fileUri, signal, onProgress }) {
    const filePath = fileURLToPath(fileUri);
    const request = http.request(url, {
      method: "PUT",
      headers: { ...headers, "Content-Length": fs.statSync(filePath).size },
      agent: false,
      signal,
    });
    const source = fs.createReadStream(filePath);
    source.on("data", () => onProgress(source.bytesRead)).pipe(request);
    try {
      return (await waitForResponse(request)).statusCode ?? 0;
    } finally {
      source.destroy();
      request.destroy();
    }
  },

  async download({ url, headers, fileUri, signal, onProgress }) {
    const response = await waitForResponse(http.get(url, { headers, agent: false, signal }));
    if (response.statusCode !== 200) {
      response.destroy();
      throw new Error(`server returned HTTP ${response.statusCode}`);
    }
    const destination = fs.createWriteStream(fileURLToPath(fileUri));
    const completion = pipeline(response, destination);
    response.on("data", () => onProgress(destination.bytesWritten));
    await completion;
  },
};
