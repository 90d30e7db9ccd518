import fs from "node:fs";
import path from "node:path";

import { normalizeWebDavUrl } from "@/domain/cloud/webDavLogin";
import { probeServer } from "@/services/cloud/webdav/probeServer";
import { createWebDavTarget } from "@/services/cloud/webdav/webDavTarget";

import { startDroppingProxy } from "./support/droppingProxy";
import {
  ASCII_ACCOUNT,
  BODY_LIMIT_BYTES,
  startWebDavServer,
  UNICODE_ACCOUNT,
  type ServerName,
  type WebDavServer,
} from "./support/servers";
import { createRandomArchive, downloadBytes } from "../support/cloud/archives";
import { nodeHttp } from "../support/cloud/nodeHttp";
import { describeTargetContract } from "../support/cloud/targetContract";
import { createTestDevice, launchServices } from "../support/testDevice";

const MIB = 1024 * 1024;

describe.each<ServerName>(["Apache", "nginx", "rclone"])("%s", (serverName) => {
  let server: WebDavServer;

  beforeAll(async () => {
    server = await startWebDavServer(serverName);
  });
  afterAll(() => server.stop());

  async function createFixture({
    account = ASCII_ACCOUNT,
    parentPath = "",
    port = server.port,
    partSizeBytes = 90_000,
  } = {}) {
    const context = await launchServices({ ...createTestDevice(), http: nodeHttp });
    const { urlPath, directory } = server.createCollection(parentPath);
    const login = { ...account, url: normalizeWebDavUrl(`http://127.0.0.1:${port}${urlPath}`) };
    const collectionDirectory = path.join(directory, "DearLater");

    return {
      context,
      login,
      target: createWebDavTarget(context, login, { partSizeBytes, retryDelaysMs: [200, 200] }),
      listRemoteNames: () => [...fs.readdirSync(collectionDirectory)],
      addRemoteFile(name: string, bytes: Buffer) {
        fs.mkdirSync(collectionDirectory, { recursive: true });
        fs.chmodSync(collectionDirectory, 0o777);
        fs.writeFileSync(path.join(collectionDirectory, name), bytes, { mode: 0o644 });
      },
    };
  }

  describeTargetContract(createFixture);

  test("the connection test passes and leaves no file", async () => {
    const { context, login, listRemoteNames } = await createFixture();

    await probeServer(context, login);

    expect(listRemoteNames()).toEqual([]);
  });

  test("reports a wrong password", async () => {
    const account = { ...ASCII_ACCOUNT, password: "wrong" };
    const { context, login } = await createFixture({ account });

    await expect(probeServer(context, login)).rejects.toMatchObject({
      code: "WEBDAV_AUTHENTICATION_FAILED",
    });
  });

  test("reports an address that does not exist", async () => {
    const { context, login } = await createFixture();

    await expect(
      probeServer(context, { ...login, url: `${login.url}missing/` }),
    ).rejects.toMatchObject({ code: "WEBDAV_NOT_FOUND" });
  });

  test("accepts a non-ASCII username and password", async () => {
    const { context, target } = await createFixture({ account: UNICODE_ACCOUNT });
    const archive = await createRandomArchive(context);

    await target.put(archive.uri, archive.name);

    expect((await downloadBytes(context, target, archive)).equals(archive.bytes)).toBe(true);
  });

  test("stores an archive over 64 MiB in two parts by default", async () => {
    const { context, login, listRemoteNames } = await createFixture();
    const target = createWebDavTarget(context, login);
    const archive = await createRandomArchive(context, { sizeBytes: 64 * MIB + 1 });

    await target.put(archive.uri, archive.name);

    expect(listRemoteNames().sort()).toEqual([`${archive.name}.001`, `${archive.name}.002`]);
    expect((await downloadBytes(context, target, archive)).equals(archive.bytes)).toBe(true);
  });

  test("retries a part whose upload was dropped", async () => {
    const port = await startDroppingProxy(server.port, { maxBytes: MIB / 2, dropCount: 1 });
    const { context, target } = await createFixture({ port, partSizeBytes: MIB });
    const archive = await createRandomArchive(context, { sizeBytes: 2 * MIB });

    await target.put(archive.uri, archive.name);

    expect((await downloadBytes(context, target, archive)).equals(archive.bytes)).toBe(true);
  });

  test("lists no version when every attempt is dropped", async () => {
    const port = await startDroppingProxy(server.port, { maxBytes: MIB / 2, dropCount: 3 });
    const { context, target } = await createFixture({ port, partSizeBytes: MIB });
    const archive = await createRandomArchive(context, { sizeBytes: MIB });

    await expect(target.put(archive.uri, archive.name)).rejects.toMatchObject({
      code: "WEBDAV_UNREACHABLE",
    });

    expect(await target.list()).toEqual([]);
  });

  if (serverName !== "rclone") {
    test("reports a part over the body limit, and lists no version", async () => {
      const sizeBytes = BODY_LIMIT_BYTES + 1;
      const { context, target } = await createFixture({
        parentPath: "limited",
        partSizeBytes: sizeBytes,
      });
      const archive = await createRandomArchive(context, { sizeBytes });

      await expect(target.put(archive.uri, archive.name)).rejects.toMatchObject({
        code: "WEBDAV_TOO_LARGE",
      });

      expect(await target.list()).toEqual([]);
    });

    test("stores an archive over the body limit in parts under it", async () => {
      const { context, target } = await createFixture({
        parentPath: "limited",
        partSizeBytes: BODY_LIMIT_BYTES,
      });
      const archive = await createRandomArchive(context, { sizeBytes: 3 * BODY_LIMIT_BYTES });

      await target.put(archive.uri, archive.name);

      expect((await downloadBytes(context, target, archive)).equals(archive.bytes)).toBe(true);
    });
  }
});
