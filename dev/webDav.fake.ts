import { Buffer } from "buffer";

import type { Http, HttpRequest, HttpResponse, HttpTextRequest } from "@/platform/cloud/types";
import type { FileSystem } from "@/platform/fileSystem/types";
import { readFileBytes, writeFileBytes } from "@/services/storage/fileContents";

/** The only server that the browser preview and the screen tests can reach. */
export const TEST_WEBDAV_LOGIN = {
  url: "https://dav.example.test/",
  username: "demo",
  password: "dear-later",
};

const { url: SERVER_URL, username, password } = TEST_WEBDAV_LOGIN;
const AUTHORIZATION = `Basic ${Buffer.from(`${username}:${password}`).toString("base64")}`;

function buildResponse(status: number, body = ""): HttpResponse {
  return { status, body, authenticateHeader: status === 401 ? 'Basic realm="test"' : "" };
}

/** An in-process WebDAV server with one collection, kept in the local directory `directoryUri`. */
export function createFakeWebDav(fileSystem: FileSystem, directoryUri: string): Http {
  const getName = (url: string) => url.slice(url.lastIndexOf("/") + 1);
  const getFileUri = (url: string) => `${directoryUri}/${getName(url)}`;

  function isAuthorized({ url, headers }: HttpRequest): boolean {
    if (!url.startsWith(SERVER_URL)) throw new Error(`No server at url ${url}`);
    return headers.Authorization === AUTHORIZATION;
  }

  async function describeFiles(names: string[]): Promise<HttpResponse> {
    const responses = await Promise.all(
      names.map(async (name) => {
        const size = await fileSystem.getFileSize(getFileUri(name));
        const properties = `<prop><getcontentlength>${size}</getcontentlength></prop>`;
        return `<response><href>${name}</href><propstat>${properties}</propstat></response>`;
      }),
    );
    return buildResponse(207, `<multistatus xmlns="DAV:">${responses.join("")}</multistatus>`);
  }

  async function handleFileRequest({ method, url, headers, body = "" }: HttpTextRequest) {
    const fileUri = getFileUri(url);
    if (method === "PUT") {
      await writeFileBytes(fileSystem, fileUri, Buffer.from(body));
      return buildResponse(201);
    }
    if ((await fileSystem.getFileSize(fileUri)) === null) return buildResponse(404);
    if (method === "PROPFIND") return describeFiles([getName(url)]);
    if (method === "GET") {
      return buildResponse(200, Buffer.from(await readFileBytes(fileSystem, fileUri)).toString());
    }
    if (method === "MOVE")
      await fileSystem.moveFile(fileUri, getFileUri(headers.Destination ?? ""));
    if (method === "DELETE") await fileSystem.remove(fileUri);
    return buildResponse(204);
  }

  return {
    async request(request) {
      if (!isAuthorized(request)) return buildResponse(401);
      if (!request.url.endsWith("/")) return handleFileRequest(request);
      return describeFiles(await fileSystem.listDirectory(directoryUri));
    },
    async upload(request) {
      if (!isAuthorized(request)) return 401;
      await fileSystem.copyFile(request.fileUri, getFileUri(request.url));
      return 201;
    },
    async download(request) {
      if (!isAuthorized(request)) throw new Error("The server returned status 401");
      await fileSystem.copyFile(getFileUri(request.url), request.fileUri);
    },
  };
}
