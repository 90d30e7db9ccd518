import { screen } from "expo-router/testing-library";

import type { AttachmentType } from "@/domain/attachment";
import { AppError } from "@/domain/errors";
import { saveDraft } from "@/services/letters/drafts";

import { createMediaFiles, launchAsMember, listFiles } from "../support/attachments";
import { buildDraft } from "../support/builders";
import { listStoredLetters, sealAndConfirm } from "../support/compose";
import { pressControl, renderApp, typeText, waitForPathname } from "../support/renderApp";
import { launchServices, type TestContext } from "../support/testDevice";

async function renderDraftWith(device: TestContext, types: AttachmentType[]) {
  const attachments = await createMediaFiles(device, types);
  const draft = buildDraft({ attachments, unlockDate: "2027-06-02" });
  await saveDraft(device, draft);
  return renderApp({ device, url: `/compose?id=${draft.id}` });
}

async function choosePhotos(): Promise<void> {
  await pressControl("Add photo");
  await pressControl("Choose from library");
}

test.each([
  ["/compose", "Attachments · 2 of 9"],
  ["/check-in", "Photos · 2 of 9"],
])("adds and counts photos in %s", async (url, expectedLabel) => {
  const app = await renderApp({ url });
  await app.media.queuePhotos(2);

  await choosePhotos();

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test("shows the count of omitted photos", async () => {
  const app = await renderApp({ url: "/compose" });
  await app.media.queuePhotos([new Uint8Array(1), new Uint8Array(0)]);

  await choosePhotos();

  expect(screen.getByText("1 photo was left out")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "View photo 1 of 1" })).toBeOnTheScreen();
});

test("refuses a photo on low storage, and keeps the text on screen", async () => {
  const app = await renderApp({ url: "/compose" });
  await typeText("Title", "Thirty");
  jest.spyOn(app.fileSystem, "getAvailableBytes").mockResolvedValue(0);

  await choosePhotos();

  expect(screen.getByText(/almost out of space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Thirty")).toBeOnTheScreen();
});

test("points to system settings when the camera is denied", async () => {
  const app = await renderApp({ url: "/compose" });
  jest.spyOn(app.media, "pickPhotos").mockRejectedValue(new AppError("CAMERA_DENIED", "denied"));

  await pressControl("Add photo");
  await pressControl("Take a photo");
  await pressControl("Open settings");

  expect(app.system.openSettings).toHaveBeenCalledTimes(1);
});

test("disables Add photo at the ninth photo", async () => {
  await renderDraftWith(await launchServices(), Array(9).fill("photo"));

  expect(await screen.findByRole("button", { name: "Add photo" })).toBeDisabled();
});

describe.each([
  ["photo", "Remove photo 1"],
  ["audio", "Remove Voice note"],
] as const)("removing type %s from a draft", (type, buttonLabel) => {
  test("deletes its file after the confirmation", async () => {
    const app = await renderDraftWith(await launchAsMember(), [type]);

    await pressControl(buttonLabel);
    await pressControl("Remove");

    expect(screen.getByText("Attachments · 0 of 20")).toBeOnTheScreen();
    expect(listFiles(app, "documents")).toEqual([]);
  });

  test("keeps its file when the confirmation is cancelled", async () => {
    const app = await renderDraftWith(await launchAsMember(), [type]);

    await pressControl(buttonLabel);
    await pressControl("Cancel");

    expect(listFiles(app, "documents")).toHaveLength(1);
  });
});

test("adds a member's video with its duration and size", async () => {
  const app = await renderDraftWith(await launchAsMember(), []);
  await app.media.queueVideo(new Uint8Array(4_000), { durationSec: 75 });

  await pressControl("Add video");
  await pressControl("Choose from library");

  expect(screen.getByText("1:15 · 4 KB")).toBeOnTheScreen();
});

test("shows an error for a file over 200 MB", async () => {
  const app = await renderDraftWith(await launchAsMember(), []);
  await app.documents.queuePick("Big.zip", new Uint8Array(1), { sizeBytes: 214_000_000 });

  await pressControl("Add file");

  expect(screen.getByText("This file is over 200 MB. Choose a smaller one.")).toBeOnTheScreen();
});

test.each(["video", "file"])("opens Membership from the locked %s tile", async (type) => {
  await renderApp({ url: "/compose" });

  await pressControl(`Add ${type}, members only`);

  await waitForPathname("/subscribe");
  expect(await screen.findByRole("button", { name: /^Subscribe/ })).toBeOnTheScreen();
});

test("seals a lapsed member's draft with its media", async () => {
  const device = await launchAsMember();
  device.billing.endSubscription();
  const app = await renderDraftWith(device, [...Array(10).fill("photo"), "audio", "video", "file"]);
  await screen.findByRole("button", { name: "Add audio, members only" });

  await sealAndConfirm();

  expect(await listStoredLetters(app)).toMatchObject([{ state: "sealed" }]);
  expect(listFiles(app, "documents")).toHaveLength(13);
});
