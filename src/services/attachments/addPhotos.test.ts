import type { AttachmentType } from "@/domain/attachment";
import { RESERVED_STORAGE_BYTES } from "@/domain/limits";

import { addPhotos } from "./addPhotos";
import { createMediaFiles, launchAsMember, listFiles } from "../../../test/support/attachments";
import { launchServices, type TestContext } from "../../../test/support/testDevice";
import { writeFileBytes } from "../storage/fileContents";

const EMPTY_LETTER = { ownerType: "letter" as const, attachments: [] };

async function createLetterForm(
  context: TestContext,
  count: number,
  type: AttachmentType = "photo",
) {
  return { ...EMPTY_LETTER, attachments: await createMediaFiles(context, Array(count).fill(type)) };
}

test("stores a photo as a JPEG under a relative localUri", async () => {
  const context = await launchServices();
  await context.media.queuePhotos([new Uint8Array(7)]);

  const { photos } = await addPhotos(context, EMPTY_LETTER, "library");

  const localUri = `media/${photos[0]?.id}.jpg`;
  expect(photos).toMatchObject([{ type: "photo", localUri, mimeType: "image/jpeg", sizeBytes: 7 }]);
  expect(listFiles(context, "documents")).toEqual([localUri]);
});

test("leaves neither the picker's copy nor the encoded one in the cache", async () => {
  const context = await launchServices();
  await context.media.queuePhotos(2);

  await addPhotos(context, EMPTY_LETTER, "library");

  expect(listFiles(context, "cache")).toEqual([]);
});

test("does not remove an original that the picker returned", async () => {
  const context = await launchServices();
  const uri = context.fileSystem.getCacheUri("original.jpg");
  await writeFileBytes(context.fileSystem, uri, new Uint8Array(3));
  jest.spyOn(context.media, "pickPhotos").mockResolvedValue([{ uri, isCopy: false }]);

  await addPhotos(context, EMPTY_LETTER, "library");

  expect(listFiles(context, "cache")).toEqual(["original.jpg"]);
});

test("adds nothing when the picker is cancelled", async () => {
  const context = await launchServices();

  expect(await addPhotos(context, EMPTY_LETTER, "library")).toEqual({ photos: [], errors: [] });
});

test("keeps the readable photos of a selection, in order", async () => {
  const context = await launchServices();
  await context.media.queuePhotos([new Uint8Array(1), new Uint8Array(0), new Uint8Array(3)]);

  expect(await addPhotos(context, EMPTY_LETTER, "library")).toMatchObject({
    photos: [{ sizeBytes: 1 }, { sizeBytes: 3 }],
    errors: [{ code: "PHOTO_UNREADABLE" }],
  });
  expect(listFiles(context, "cache")).toEqual([]);
});

test("refuses before the picker opens when storage is low", async () => {
  const context = await launchServices();
  jest.spyOn(context.fileSystem, "getAvailableBytes").mockResolvedValue(RESERVED_STORAGE_BYTES - 1);
  const pickPhotos = jest.spyOn(context.media, "pickPhotos");

  await expect(addPhotos(context, EMPTY_LETTER, "library")).rejects.toMatchObject({
    code: "STORAGE_FULL",
  });
  expect(pickPhotos).not.toHaveBeenCalled();
});

describe("limits", () => {
  test("omits the photos beyond a non-member's ninth", async () => {
    const context = await launchServices();
    await context.media.queuePhotos(3);

    const { photos, errors } = await addPhotos(
      context,
      await createLetterForm(context, 7),
      "library",
    );

    expect(photos).toHaveLength(2);
    expect(errors).toMatchObject([{ code: "TOO_MANY_ATTACHMENTS" }]);
  });

  test("refuses a non-member's tenth photo", async () => {
    const context = await launchServices();

    await expect(
      addPhotos(context, await createLetterForm(context, 9), "camera"),
    ).rejects.toMatchObject({ code: "TOO_MANY_ATTACHMENTS" });
  });

  test("accepts 20 attachments in a member's letter", async () => {
    const context = await launchAsMember();
    await context.media.queuePhotos(21);

    expect((await addPhotos(context, EMPTY_LETTER, "library")).photos).toHaveLength(20);
  });

  test("accepts 9 photos in a member's entry", async () => {
    const context = await launchAsMember();
    await context.media.queuePhotos(10);

    const { photos } = await addPhotos(context, { ownerType: "entry", attachments: [] }, "library");

    expect(photos).toHaveLength(9);
  });

  test.each([
    [3, 9],
    [15, 5],
  ])("lets a lapsed member with %i videos add %i photos", async (videoCount, expectedCount) => {
    const context = await launchServices();
    const form = await createLetterForm(context, videoCount, "video");
    await context.media.queuePhotos(10);

    expect((await addPhotos(context, form, "library")).photos).toHaveLength(expectedCount);
  });
});
