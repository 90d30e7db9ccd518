import fs from "node:fs";
import { fileURLToPath } from "node:url";

import { RESERVED_STORAGE_BYTES } from "@/domain/limits";

import { addFile, addVideo } from "./addFiles";
import { createMediaFiles, launchAsMember, listFiles } from "../../../test/support/attachments";
import { launchServices } from "../../../test/support/testDevice";
import { readFileBytes, writeFileBytes } from "../storage/fileContents";

const EMPTY_LETTER = { ownerType: "letter" as const, attachments: [] };
const BYTES = new Uint8Array([1, 2, 3, 4]);

afterEach(() => jest.useRealTimers());

describe("membership", () => {
  test("refuses a non-member's video", async () => {
    await expect(addVideo(await launchServices(), EMPTY_LETTER, "library")).rejects.toMatchObject({
      code: "ATTACHMENT_REQUIRES_MEMBERSHIP",
    });
  });

  test("refuses a non-member's file", async () => {
    await expect(addFile(await launchServices(), EMPTY_LETTER)).rejects.toMatchObject({
      code: "ATTACHMENT_REQUIRES_MEMBERSHIP",
    });
  });

  test("refuses a member's file for an entry", async () => {
    await expect(
      addFile(await launchAsMember(), { ownerType: "entry", attachments: [] }),
    ).rejects.toMatchObject({ code: "ATTACHMENT_REQUIRES_MEMBERSHIP" });
  });

  test("refuses a member's 21st attachment", async () => {
    const context = await launchAsMember();
    const attachments = await createMediaFiles(context, Array(20).fill("photo"));

    await expect(addFile(context, { ownerType: "letter", attachments })).rejects.toMatchObject({
      code: "TOO_MANY_ATTACHMENTS",
    });
  });
});

describe("addVideo", () => {
  test("returns null when the picker is cancelled", async () => {
    expect(await addVideo(await launchAsMember(), EMPTY_LETTER, "library")).toBeNull();
  });

  test("accepts 200,000,000 bytes, and moves them out of the cache", async () => {
    const context = await launchAsMember();
    fs.truncateSync(fileURLToPath(await context.media.queueVideo(BYTES)), 200_000_000);

    const video = await addVideo(context, EMPTY_LETTER, "library");

    expect(video).toMatchObject({ fileName: "Beach.mp4", sizeBytes: 200_000_000, durationSec: 12 });
    expect(listFiles(context, "cache")).toEqual([]);
  });

  test("refuses 200,000,001 bytes, and leaves no file", async () => {
    const context = await launchAsMember();
    fs.truncateSync(fileURLToPath(await context.media.queueVideo(BYTES)), 200_000_001);

    await expect(addVideo(context, EMPTY_LETTER, "library")).rejects.toMatchObject({
      code: "VIDEO_TOO_LARGE",
    });
    expect([...listFiles(context, "cache"), ...listFiles(context, "documents")]).toEqual([]);
  });

  test.each([
    [null, "Video 2027-01-11.mp4"],
    ["Beach", "Beach.mp4"],
  ])("stores a video named %p as %p", async (name, fileName) => {
    const context = await launchAsMember();
    await context.media.queueVideo(BYTES, { name });

    expect(await addVideo(context, EMPTY_LETTER, "camera")).toMatchObject({ fileName });
  });
});

describe("addFile", () => {
  test("returns null when the picker is cancelled", async () => {
    expect(await addFile(await launchAsMember(), EMPTY_LETTER)).toBeNull();
  });

  test("stores a file that has no extension, type or size", async () => {
    const context = await launchAsMember();
    await context.documents.queuePick("README", BYTES, { mimeType: null, sizeBytes: null });

    const file = await addFile(context, EMPTY_LETTER);

    expect(file).toMatchObject({
      fileName: "README",
      localUri: `media/${file?.id}.bin`,
      mimeType: "application/octet-stream",
      sizeBytes: 4,
    });
  });

  test("copies an original and does not remove it", async () => {
    const context = await launchAsMember();
    const { fileSystem } = context;
    await context.documents.queuePick("Lease.pdf", BYTES, { isCopy: false });

    const file = await addFile(context, EMPTY_LETTER);

    expect(await readFileBytes(fileSystem, fileSystem.getDocumentUri(`${file?.localUri}`))).toEqual(
      BYTES,
    );
    expect(listFiles(context, "cache")).toHaveLength(1);
  });

  test("refuses an original over 200 MB before copying it", async () => {
    const context = await launchAsMember();
    await context.documents.queuePick("Big.zip", BYTES, { isCopy: false, sizeBytes: 200_000_001 });
    const copyFile = jest.spyOn(context.fileSystem, "copyFile");

    await expect(addFile(context, EMPTY_LETTER)).rejects.toMatchObject({ code: "FILE_TOO_LARGE" });
    expect(copyFile).not.toHaveBeenCalled();
  });

  test("refuses a file over 200 MB whose provider reported 0 bytes", async () => {
    const context = await launchAsMember();
    await context.documents.queuePick("Big.zip", BYTES, { isCopy: false, sizeBytes: 0 });
    jest.spyOn(context.fileSystem, "copyFile").mockImplementation(async (_, destinationUri) => {
      await writeFileBytes(context.fileSystem, destinationUri, BYTES);
      fs.truncateSync(fileURLToPath(destinationUri), 200_000_001);
    });

    await expect(addFile(context, EMPTY_LETTER)).rejects.toMatchObject({ code: "FILE_TOO_LARGE" });
    expect(listFiles(context, "documents")).toEqual([]);
  });

  test("refuses an original that does not fit beside the reserve", async () => {
    const context = await launchAsMember();
    await context.documents.queuePick("Lease.pdf", BYTES, { isCopy: false });
    jest
      .spyOn(context.fileSystem, "getAvailableBytes")
      .mockResolvedValue(RESERVED_STORAGE_BYTES + 3);

    await expect(addFile(context, EMPTY_LETTER)).rejects.toMatchObject({ code: "STORAGE_FULL" });
    expect(listFiles(context, "documents")).toEqual([]);
  });

  test("leaves no partial file when the copy fails midway", async () => {
    const context = await launchAsMember();
    await context.documents.queuePick("Lease.pdf", BYTES, { isCopy: false });
    jest.spyOn(context.fileSystem, "copyFile").mockImplementation(async (_, destinationUri) => {
      await writeFileBytes(context.fileSystem, destinationUri, BYTES.subarray(0, 2));
      throw new Error("ENOSPC");
    });

    await expect(addFile(context, EMPTY_LETTER)).rejects.toMatchObject({
      code: "ATTACHMENT_COPY_FAILED",
    });
    expect(listFiles(context, "documents")).toEqual([]);
  });

  test("reports the copied fraction", async () => {
    const context = await launchAsMember();
    await context.documents.queuePick("Lease.pdf", BYTES, { isCopy: false });
    jest.useFakeTimers();
    jest.spyOn(context.fileSystem, "copyFile").mockImplementation(async (_, destinationUri) => {
      await writeFileBytes(context.fileSystem, destinationUri, BYTES.subarray(0, 2));
      await jest.advanceTimersToNextTimerAsync();
      await writeFileBytes(context.fileSystem, destinationUri, BYTES);
    });
    const onProgress = jest.fn();

    await addFile(context, EMPTY_LETTER, onProgress);

    expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
  });
});
