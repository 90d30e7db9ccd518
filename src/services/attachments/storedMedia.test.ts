import fs from "node:fs";
import path from "node:path";

import { addPhotos } from "./addPhotos";
import { isAttachmentMissing } from "./exportAttachment";
import { removeOrphanedMedia } from "./mediaFiles";
import { removePickerFiles } from "./pickerFiles";
import { createNodeFileSystem } from "../../../test/support/adapters/fileSystem";
import { listFiles } from "../../../test/support/attachments";
import { buildDraft, createMediaFile, createSealedLetter } from "../../../test/support/builders";
import { launchServices } from "../../../test/support/testDevice";
import { deleteLetter } from "../letters/deleteLetter";
import { getDraft, saveDraft } from "../letters/drafts";
import { writeFileBytes } from "../storage/fileContents";

test("finds a photo after the document directory moves", async () => {
  const context = await launchServices();
  await context.media.queuePhotos(1);
  const { photos } = await addPhotos(context, { ownerType: "letter", attachments: [] }, "library");
  const draft = buildDraft({ attachments: photos });
  await saveDraft(context, draft);

  const movedRoot = path.join(context.rootDirectory, "updated");
  fs.mkdirSync(movedRoot);
  fs.renameSync(path.join(context.rootDirectory, "documents"), path.join(movedRoot, "documents"));
  const updated = await launchServices({ ...context, fileSystem: createNodeFileSystem(movedRoot) });

  const attachments = (await getDraft(updated, draft.id))?.attachments ?? [];
  expect(await Promise.all(attachments.map((file) => isAttachmentMissing(updated, file)))).toEqual([
    false,
  ]);
});

test("deleting a letter removes its files", async () => {
  const context = await launchServices();
  const id = await createSealedLetter(context, { attachments: [await createMediaFile(context)] });

  await deleteLetter(context, id);

  expect(listFiles(context, "documents")).toEqual([]);
});

test("keeps a letter's files when its deletion is rolled back", async () => {
  const context = await launchServices();
  const photo = await createMediaFile(context);
  const id = await createSealedLetter(context, { attachments: [photo] });
  const { write } = context.database;
  jest.spyOn(context.database, "write").mockImplementation((task) =>
    write(async (sql) => {
      await task(sql);
      throw new Error("SQLITE_IOERR");
    }),
  );

  await expect(deleteLetter(context, id)).rejects.toThrow();
  expect(listFiles(context, "documents")).toEqual([photo.localUri]);
});

describe("orphan cleanup", () => {
  test("removes only the files that an earlier launch left without a row", async () => {
    const firstLaunch = await launchServices();
    const photo = await createMediaFile(firstLaunch);
    await createSealedLetter(firstLaunch, { attachments: [photo] });
    await createMediaFile(firstLaunch);

    await removeOrphanedMedia(await launchServices(firstLaunch));

    expect(listFiles(firstLaunch, "documents")).toEqual([photo.localUri]);
  });

  test("keeps a photo that an open form has not saved", async () => {
    const context = await launchServices();
    await context.media.queuePhotos(1);
    await addPhotos(context, { ownerType: "entry", attachments: [] }, "library");

    await removeOrphanedMedia(context);

    expect(listFiles(context, "documents")).toHaveLength(1);
  });

  test("removes nothing after a failed read", async () => {
    const firstLaunch = await launchServices();
    await createMediaFile(firstLaunch);
    const context = await launchServices(firstLaunch);
    jest.spyOn(context.database, "read").mockRejectedValue(new Error("SQLITE_IOERR"));

    await expect(removeOrphanedMedia(context)).rejects.toThrow();
    expect(listFiles(context, "documents")).toHaveLength(1);
  });
});

test("removePickerFiles empties only the libraries' cache directories", async () => {
  const context = await launchServices();
  for (const filePath of ["ImagePicker/a.jpg", "ExpoAudio/b.m4a", "temporary/c.zip"]) {
    await writeFileBytes(
      context.fileSystem,
      context.fileSystem.getCacheUri(filePath),
      new Uint8Array(1),
    );
  }

  await removePickerFiles(context);

  expect(listFiles(context, "cache")).toEqual(["temporary/c.zip"]);
});
