import { once } from "node:events";
import http from "node:http";
import type { AddressInfo } from "node:net";
import { inspect } from "node:util";

import { probeServer } from "./probeServer";
import { createWebDavTarget } from "./webDavTarget";
import { TEST_WEBDAV_LOGIN } from "../../../../dev/webDav.fake";
import { registerCleanup } from "../../../../test/support/cleanup";
import { createRandomArchive, downloadBytes } from "../../../../test/support/cloud/archives";
import { nodeHttp } from "../../../../test/support/cloud/nodeHttp";
import { createTestDevice, launchServices } from "../../../../test/support/testDevice";

interface MockReply {
  status: number;
  headers?: Record<string, string>;
  body?: string;
}

const LIMITS = { partSizeBytes: 400, retryDelaysMs: [0, 0] };
const EMPTY_LISTING: MockReply = { status: 207, body: '<multistatus xmlns="DAV:"/>' };

/** Starts a server on 127.0.0.1 that answers each request with `getReply`. */
async function startMockServer(getReply: (method: string) => MockReply) {
  const requests: http.IncomingMessage[] = [];
  const server = http.createServer((request, response) => {
    const { status, headers, body } = getReply(request.method ?? "");
    requests.push(request);
    request.resume().on("end", () => response.writeHead(status, headers).end(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  registerCleanup(async () => {
    server.closeAllConnections();
    await once(server.close(), "close");
  });

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/dav/`;
  const login = { url, username: "作者", password: "pä:ß密Í$" };
  const context = await launchServices({ ...createTestDevice(), http: nodeHttp });
  return { context, login, requests, target: createWebDavTarget(context, login, LIMITS) };
}

describe("against a mock server", () => {
  test.each<[MockReply, string]>([
    [{ status: 401 }, "WEBDAV_AUTHENTICATION_FAILED"],
    [
      { status: 401, headers: { "WWW-Authenticate": 'Digest realm="Basic"' } },
      "WEBDAV_DIGEST_ONLY",
    ],
    [
      { status: 401, headers: { "WWW-Authenticate": 'Digest realm="a", Basic realm="a"' } },
      "WEBDAV_AUTHENTICATION_FAILED",
    ],
    [{ status: 403 }, "WEBDAV_FORBIDDEN"],
    [{ status: 404 }, "WEBDAV_NOT_FOUND"],
    [{ status: 405 }, "WEBDAV_UNSUPPORTED"],
    [{ status: 413 }, "WEBDAV_TOO_LARGE"],
    [{ status: 429 }, "WEBDAV_RATE_LIMITED"],
    [{ status: 503 }, "WEBDAV_SERVER_ERROR"],
    [{ status: 507 }, "WEBDAV_STORAGE_FULL"],
    [{ status: 200, body: "<!doctype html><title>Sign in</title>" }, "WEBDAV_LOGIN_PAGE"],
  ])("reports the reply %j as %s", async (reply, code) => {
    const { context, login } = await startMockServer(() => reply);

    await expect(probeServer(context, login)).rejects.toMatchObject({ code });
  });

  test("sends PROPFIND with UTF-8 credentials and the headers that servers require", async () => {
    const { target, requests } = await startMockServer(() => EMPTY_LISTING);

    await target.list();

    expect(requests[0]?.url).toBe("/dav/DearLater/");
    expect(requests[0]?.headers).toMatchObject({
      authorization: `Basic ${Buffer.from("作者:pä:ß密Í$", "utf8").toString("base64")}`,
      "cache-control": "no-store",
      "content-type": "application/xml; charset=utf-8",
      depth: "1",
    });
  });

  test("fails the connection test on a server that lists files and refuses writes", async () => {
    const { context, login } = await startMockServer((method) =>
      method === "PROPFIND" ? EMPTY_LISTING : { status: 403 },
    );

    await expect(probeServer(context, login)).rejects.toMatchObject({ code: "WEBDAV_FORBIDDEN" });
  });

  test.each([301, 302, 307, 308])("follows no %i redirect", async (status) => {
    const { target, requests } = await startMockServer(() => ({
      status,
      headers: { Location: "/elsewhere/" },
    }));

    await expect(target.list()).rejects.toMatchObject({ code: "WEBDAV_REDIRECT" });

    expect(requests).toHaveLength(1);
  });

  test("starts no file upload to a server that redirects PUT", async () => {
    const { context, target } = await startMockServer((method) =>
      method === "PUT" ? { status: 307, headers: { Location: "/elsewhere" } } : EMPTY_LISTING,
    );
    const archive = await createRandomArchive(context);
    const upload = jest.spyOn(context.http, "upload");
    registerCleanup(() => upload.mockRestore());

    await expect(target.put(archive.uri, archive.name)).rejects.toMatchObject({
      code: "WEBDAV_REDIRECT",
    });

    expect(upload).not.toHaveBeenCalled();
  });

  test("does not commit an upload that the server accepts and does not store", async () => {
    const { context, target, requests } = await startMockServer((method) =>
      method === "PUT" ? { status: 201 } : EMPTY_LISTING,
    );
    const archive = await createRandomArchive(context);

    await expect(target.put(archive.uri, archive.name)).rejects.toMatchObject({
      code: "UPLOAD_INCOMPLETE",
    });

    expect(requests.map(({ method }) => method)).not.toContain("MOVE");
  });
});

describe("against the in-process server", () => {
  async function createFixture() {
    const context = await launchServices();
    const archive = await createRandomArchive(context, { sizeBytes: 1_000 });
    return { context, archive, target: createWebDavTarget(context, TEST_WEBDAV_LOGIN, LIMITS) };
  }

  test("uploads the first part last, under a temporary name", async () => {
    const { context, archive, target } = await createFixture();
    const upload = jest.spyOn(context.http, "upload");

    await target.put(archive.uri, archive.name);

    const suffixes = upload.mock.calls.map(([{ url }]) => url.split(".zip")[1]);
    expect(suffixes).toEqual([".002", ".003", ".001.tmp"]);
  });

  test("does not retry a part that the server has no space for", async () => {
    const { context, archive, target } = await createFixture();
    const upload = jest.spyOn(context.http, "upload").mockResolvedValue(507);

    await expect(target.put(archive.uri, archive.name)).rejects.toMatchObject({
      code: "WEBDAV_STORAGE_FULL",
    });

    expect(upload).toHaveBeenCalledTimes(1);
  });

  test("lists no version after a cancellation between parts", async () => {
    const { archive, target } = await createFixture();
    const controller = new AbortController();

    const result = target.put(archive.uri, archive.name, { signal: controller.signal });
    setTimeout(() => controller.abort());

    await expect(result).rejects.toMatchObject({ code: "CANCELLED" });
    expect(await target.list()).toEqual([]);
  });

  test("retries a part whose download failed", async () => {
    const { context, archive, target } = await createFixture();
    await target.put(archive.uri, archive.name);
    jest.spyOn(context.http, "download").mockRejectedValueOnce(new Error("Connection reset"));

    expect((await downloadBytes(context, target, archive)).equals(archive.bytes)).toBe(true);
  });

  test("refuses a download of another size than the version's", async () => {
    const { context, archive, target } = await createFixture();
    await target.put(archive.uri, archive.name);
    const page = await createRandomArchive(context, { sizeBytes: 7 });
    jest
      .spyOn(context.http, "download")
      .mockImplementationOnce(({ fileUri }) => context.fileSystem.copyFile(page.uri, fileUri));

    await expect(downloadBytes(context, target, archive)).rejects.toMatchObject({
      code: "DOWNLOAD_INCOMPLETE",
    });
  });

  test("keeps the credentials out of a transport error", async () => {
    const { context, target } = await createFixture();
    jest.spyOn(context.http, "request").mockImplementation(async (request) => {
      throw Object.assign(new Error("Network Error"), { config: request });
    });

    const error: unknown = await target.list().catch((thrown: unknown) => thrown);

    expect(error).toMatchObject({ code: "WEBDAV_UNREACHABLE" });
    expect(inspect(error, { depth: null })).not.toContain("Basic");
  });
});
