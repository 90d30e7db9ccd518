import type { Page } from "playwright-core";

import { DOUBLE_TAP_INTERVAL_MS } from "@/components/usePressGuard";

import samplePhotos from "../../../dev/sampleData/samplePhotos.json";

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

async function chooseFiles(page: Page, buttonName: string, files: ChosenFile[]): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await clickButton(page, buttonName);
  await (await chooser).setFiles(files);
  await page.getByRole("progressbar", { name: "Adding attachments" }).waitFor({ state: "hidden" });
}

export function getSamplePhotos(photoCount: number): Buffer[] {
  return Array.from({ length: photoCount }, (_, index) =>
    Buffer.from(samplePhotos[index % samplePhotos.length] ?? "", "base64"),
  );
}

export async function attachPhotos(page: Page, photos: Buffer[]): Promise<void> {
  await clickButton(page, "Add photo");
  const files = photos.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: "image/jpeg",
    buffer,
  }));
  await chooseFiles(page, "Choose from library", files);
}

export function attachFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  return chooseFiles(page, "Add file", [{ name, mimeType: "application/pdf", buffer }]);
}

/** Records one second of a canvas, and attaches it. */
export async function attachVideo(page: Page, name: string): Promise<void> {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 640, height: 360 });
    const drawing = canvas.getContext("2d") as CanvasRenderingContext2D;
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: "video/webm" });
    const data = new Promise<BlobEvent>((resolve) =>
      recorder.addEventListener("dataavailable", resolve),
    );
    recorder.start();
    for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
      drawing.fillStyle = `hsl(${200 + frameIndex} 40% 65%)`;
      drawing.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
    recorder.stop();
    return [...new Uint8Array(await (await data).data.arrayBuffer())];
  });
  await clickButton(page, "Add video");
  await chooseFiles(page, "Choose from library", [
    { name, mimeType: "video/webm", buffer: Buffer.from(bytes) },
  ]);
}

/** Subscribes from a locked tile in Compose, and returns to the letter. */
export async function subscribeFromCompose(page: Page): Promise<void> {
  await clickButton(page, "Add audio, members only");
  await clickButton(page, /^Subscribe/);
  // This button replaces Subscribe in place, so an immediate click would count as a double tap.
  await page.getByRole("button", { name: "Back to your letter" }).waitFor();
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await clickButton(page, "Back to your letter");
}

/** Opens the recorder, and resolves once it has recorded three seconds. */
export async function startRecording(page: Page): Promise<void> {
  await clickButton(page, "Add audio");
  await clickButton(page, "Start recording");
  await page
    .getByRole("timer")
    .filter({ hasNotText: /0:0[012]/ })
    .waitFor();
}

export async function attachRecording(page: Page): Promise<void> {
  await startRecording(page);
  await clickButton(page, "Stop recording");
  await clickButton(page, "Done");
}

/** Seals the letter in Compose until tomorrow, and opens it the next day. */
export async function sealAndOpen(page: Page, title: string): Promise<void> {
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await clickButton(page, "Tomorrow");
  await clickButton(page, "Seal");
  await clickButton(page, "Seal letter");
  await page.waitForURL("**/letters");
  await page.evaluate("devTools.advanceDays(1)");
  await clickButton(page, new RegExp(`^${title}.*Ready`));
  await page.getByRole("button", { name: "Write back" }).waitFor();
}
