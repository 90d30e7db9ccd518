import type { CloudTarget } from "@/services/cloud/cloudTarget";
import type { ServiceContext } from "@/services/context";

import { buildVersionName, createRandomArchive, downloadBytes } from "./archives";

interface TargetFixture {
  context: ServiceContext;
  target: CloudTarget;
  /** Puts a file where the target stores its versions, as another program would. */
  addRemoteFile(name: string, bytes: Buffer): void;
  listRemoteNames(): string[];
}

/** Declares the tests that every versioned target passes. `createFixture` returns an empty one. */
export function describeTargetContract(createFixture: () => Promise<TargetFixture>): void {
  describe("target contract", () => {
    test("lists no versions before the first upload", async () => {
      const { target } = await createFixture();

      expect(await target.list()).toEqual([]);
    });

    test.each([1, 1_000, 250_000])("returns the %i bytes that were put", async (sizeBytes) => {
      const { context, target } = await createFixture();
      const archive = await createRandomArchive(context, { sizeBytes });

      await target.put(archive.uri, archive.name);

      expect((await downloadBytes(context, target, archive)).equals(archive.bytes)).toBe(true);
    });

    test("lists versions newest first, with their time and size", async () => {
      const { context, target } = await createFixture();
      const older = { createdAt: "2026-12-31T23:59:59.000Z", sizeBytes: 250_000 };
      const newer = { createdAt: "2027-01-01T00:00:00.000Z", sizeBytes: 10 };

      for (const details of [older, newer]) {
        const archive = await createRandomArchive(context, details);
        await target.put(archive.uri, archive.name);
      }

      expect(await target.list()).toMatchObject([newer, older]);
    });

    test("leaves the source file and no temporary file", async () => {
      const { context, target } = await createFixture();
      const { fileSystem } = context;
      const archive = await createRandomArchive(context, { sizeBytes: 250_000 });

      await target.put(archive.uri, archive.name);
      await downloadBytes(context, target, archive);

      expect(await fileSystem.getFileSize(archive.uri)).toBe(250_000);
      expect(await fileSystem.listDirectory(fileSystem.getCacheUri("temporary"))).toEqual([]);
    });

    test("ends the progress of an upload at 1", async () => {
      const { context, target } = await createFixture();
      const archive = await createRandomArchive(context);
      const onProgress = jest.fn();

      await target.put(archive.uri, archive.name, { onProgress });

      expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    test("refuses to overwrite a version", async () => {
      const { context, target } = await createFixture();
      const first = await createRandomArchive(context);
      const second = await createRandomArchive(context);
      await target.put(first.uri, first.name);

      await expect(target.put(second.uri, first.name)).rejects.toMatchObject({
        code: "VERSION_EXISTS",
      });

      expect((await downloadBytes(context, target, first)).equals(first.bytes)).toBe(true);
    });

    test("lists neither an unknown file nor a truncated version", async () => {
      const { target, addRemoteFile } = await createFixture();
      addRemoteFile("taxes 100%.zip", Buffer.from("abc"));
      addRemoteFile(buildVersionName({ sizeBytes: 900 }), Buffer.from("abc"));

      expect(await target.list()).toEqual([]);
    });

    test("removes every file of a version and no other", async () => {
      const { context, target, addRemoteFile, listRemoteNames } = await createFixture();
      const archive = await createRandomArchive(context, { sizeBytes: 250_000 });
      const otherNames = [buildVersionName({ journalId: "ffffffffffff" }), "notes.txt"];
      otherNames.forEach((name) => addRemoteFile(name, Buffer.from("abc")));
      await target.put(archive.uri, archive.name);

      await target.remove(archive);

      expect(listRemoteNames().sort()).toEqual(otherNames);
    });

    test("rejects the download of a version that is gone", async () => {
      const { context, target } = await createFixture();
      const archive = await createRandomArchive(context);

      await expect(downloadBytes(context, target, archive)).rejects.toMatchObject({
        code: "VERSION_NOT_FOUND",
      });
    });

    test("stores nothing after a cancellation", async () => {
      const { context, target } = await createFixture();
      const archive = await createRandomArchive(context);
      const controller = new AbortController();
      controller.abort();

      await expect(
        target.put(archive.uri, archive.name, { signal: controller.signal }),
      ).rejects.toMatchObject({ code: "CANCELLED" });

      expect(await target.listAll()).toEqual([]);
    });
  });
}
