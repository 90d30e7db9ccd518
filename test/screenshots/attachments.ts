import type { Page } from "playwright-core";

import type { Scene } from "./scene";
import {
  attachFile,
  attachPhotos,
  attachRecording,
  attachVideo,
  clickButton,
  getSamplePhotos,
  sealAndOpen,
  startRecording,
  subscribeFromCompose,
} from "../browser/support/attachments";

function createComposeScene(name: string, prepare: (page: Page) => Promise<unknown>): Scene {
  return {
    name,
    hasSampleData: false,
    async prepare({ page, openRoute }) {
      await openRoute("/compose");
      await prepare(page);
    },
  };
}

async function attachEveryType(page: Page): Promise<void> {
  await subscribeFromCompose(page);
  await attachPhotos(page, getSamplePhotos(5));
  await attachRecording(page);
  await attachVideo(page, "First snow.webm");
  await attachFile(
    page,
    "Lease for the flat on Willow Street, signed.pdf",
    Buffer.alloc(1_400_000),
  );
}

/** A photo is emptied instead, because its 404 response would log a console error. */
function removeMediaFiles(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const cache = await caches.open("preview-files");
    for (const { url } of await cache.keys()) {
      await (url.endsWith(".jpg") ? cache.put(url, new Response("")) : cache.delete(url));
    }
  });
}

async function scrollToButton(page: Page, name: RegExp): Promise<void> {
  await page.getByRole("button", { name }).evaluate((button) => button.scrollIntoView());
}

export const attachmentsScenes: Scene[] = [
  createComposeScene("photos-left-out", async (page) => {
    await attachPhotos(page, [...getSamplePhotos(3), Buffer.from("not a photo")]);
    await scrollToButton(page, /^Remove photo 3/);
  }),
  createComposeScene("photo-removal", async (page) => {
    await attachPhotos(page, getSamplePhotos(3));
    await clickButton(page, "Remove photo 2");
  }),
  createComposeScene("photo-low-storage", async (page) => {
    await page.evaluate("void (navigator.storage.estimate = async () => ({}))");
    await clickButton(page, "Add photo");
    await clickButton(page, "Choose from library");
  }),
  createComposeScene("photo-adding", async (page) => {
    await clickButton(page, "Add photo");
    const chooser = page.waitForEvent("filechooser");
    await clickButton(page, "Choose from library");
    await chooser;
    await page.getByRole("progressbar").evaluate((bar) => bar.scrollIntoView());
  }),
  createComposeScene("photo-viewer", async (page) => {
    await attachPhotos(page, getSamplePhotos(3));
    await clickButton(page, "View photo 2 of 3");
  }),
  createComposeScene("recorder-denied", async (page) => {
    await subscribeFromCompose(page);
    await page.evaluate(
      "void (navigator.mediaDevices.getUserMedia = () => Promise.reject({ name: 'NotAllowedError' }))",
    );
    await clickButton(page, "Add audio");
    await clickButton(page, "Start recording");
  }),
  createComposeScene("recorder-recording", async (page) => {
    await subscribeFromCompose(page);
    await startRecording(page);
  }),
  createComposeScene("recorder-review", async (page) => {
    await subscribeFromCompose(page);
    await startRecording(page);
    await clickButton(page, "Stop recording");
  }),
  createComposeScene("video-sources", async (page) => {
    await subscribeFromCompose(page);
    await clickButton(page, "Add video");
  }),
  createComposeScene("video-viewer", async (page) => {
    await subscribeFromCompose(page);
    await attachVideo(page, "First snow.webm");
    await clickButton(page, "Play First snow.webm");
  }),
  createComposeScene("compose-attachments", async (page) => {
    await attachEveryType(page);
    await scrollToButton(page, /^Remove Lease/);
  }),
  createComposeScene("reader-attachments", async (page) => {
    await attachEveryType(page);
    await sealAndOpen(page, "The first winter");
    await clickButton(page, "Play Voice note");
    await scrollToButton(page, /^Share: Lease/);
  }),
  createComposeScene("reader-missing-files", async (page) => {
    await attachEveryType(page);
    await sealAndOpen(page, "The first winter");
    await removeMediaFiles(page);
    await page.reload();
    await page.getByText(/^Lease/).evaluate((title) => title.scrollIntoView());
  }),
];
