import type { Page } from "playwright-core";

import {
  attachPhotos,
  attachRecording,
  clickButton,
  getSamplePhotos,
  sealAndOpen,
  subscribeFromCompose,
} from "./support/attachments";
import { openPreview } from "./support/openPreview";

async function openCompose() {
  const preview = await openPreview({ reducedMotion: "reduce" });
  await preview.openRoute("/compose");
  return preview;
}

/** A 3000 x 1500 JPEG whose EXIF segment holds orientation 6 and a GPS latitude reference. */
async function createRotatedPhoto(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement("canvas"), { width: 3000, height: 1500 }).toDataURL(
      "image/jpeg",
    ),
  );
  const jpeg = Buffer.from(dataUrl.slice(dataUrl.indexOf(",") + 1), "base64");
  const exifFields = [
    "ffe10040457869660000", // APP1 marker, length, "Exif"
    "4d4d002a00000008", // TIFF header
    "0002", // IFD0 entry count
    "011200030000000100060000", // Orientation
    "882500040000000100000026", // GPS IFD offset
    "00000000",
    "0001", // GPS IFD entry count
    "00010002000000024e000000", // GPSLatitudeRef
    "00000000",
  ];
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from(exifFields.join(""), "hex"),
    jpeg.subarray(2),
  ]);
}

/** Moves two touch points vertically, about the centre of the 390 x 844 viewport. */
async function performPinch(page: Page, distances: { startDistance: number; endDistance: number }) {
  const session = await page.context().newCDPSession(page);
  const { startDistance, endDistance } = distances;
  for (let distance = startDistance; distance <= endDistance; distance += 20) {
    await session.send("Input.dispatchTouchEvent", {
      type: distance === startDistance ? "touchStart" : "touchMove",
      touchPoints: [-1, 1].map((sign, id) => ({ id, x: 195, y: 422 + (sign * distance) / 2 })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("records a voice note, seals it, and plays it when the letter opens", async () => {
  const { page, errors, remoteRequestUrls } = await openCompose();
  await subscribeFromCompose(page);
  await attachRecording(page);
  await sealAndOpen(page, "My voice");

  await clickButton(page, "Play Voice note");

  await page.getByText(/^0:0[1-9] of/).waitFor();
  await page.getByRole("button", { name: "Play Voice note" }).waitFor();
  expect(errors).toEqual([]);
  expect(remoteRequestUrls).toEqual([]);
});

test("seeks to the tapped position of a recording", async () => {
  const { page } = await openCompose();
  await subscribeFromCompose(page);
  await attachRecording(page);
  const slider = page.getByRole("slider", { name: "Voice note" });

  await slider.click();

  await page.getByText(/^0:0[1-9] of/).waitFor();
  expect(Number(await slider.getAttribute("aria-valuenow"))).toBeGreaterThan(0);
});

test("the preview stores a rotated photo upright, at 2560 px and without EXIF data", async () => {
  const { page } = await openCompose();

  await attachPhotos(page, [await createRotatedPhoto(page)]);

  const image = page.getByRole("button", { name: "View photo 1 of 1" }).locator("img");
  const uri = await image.evaluate((element: HTMLImageElement) =>
    element.decode().then(() => element.src),
  );
  const contents = await page.evaluate(
    (url) => fetch(url).then((response) => response.text()),
    uri,
  );
  const size = await image.evaluate((element: HTMLImageElement) => [
    element.naturalWidth,
    element.naturalHeight,
  ]);
  expect(size).toEqual([1280, 2560]);
  expect(contents).not.toContain("Exif");
});

test("zooms a photo on a double tap", async () => {
  const { page } = await openCompose();
  await attachPhotos(page, getSamplePhotos(1));
  await clickButton(page, "View photo 1 of 1");
  const image = page.getByRole("dialog").locator("img");

  await image.dblclick({ delay: 30 });

  await page.waitForFunction(
    (element) => element && element.getBoundingClientRect().width > 2 * window.innerWidth,
    await image.elementHandle(),
  );
  expect((await image.boundingBox())?.width).toBeGreaterThan(780);
});

test("zooms a photo on a pinch", async () => {
  const { page } = await openCompose();
  await attachPhotos(page, getSamplePhotos(2));
  await clickButton(page, "View photo 1 of 2");
  const image = page.getByRole("dialog").locator("img").first();
  await image.hover();

  await performPinch(page, { startDistance: 40, endDistance: 280 });

  expect((await image.boundingBox())?.width).toBeGreaterThan(780);
});
