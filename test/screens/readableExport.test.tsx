import { screen, waitFor } from "expo-router/testing-library";

import { createMediaFile } from "../support/builders";
import { advanceTimers, pressControl, renderApp } from "../support/renderApp";
import { storeEntries } from "../support/storedEntries";
import { launchWithLetters } from "../support/storedLetters";
import { launchServices } from "../support/testDevice";

const ROW_TITLE = "Export a readable copy";

test("shares a zip with the read letter and without the sealed body", async () => {
  const device = await launchWithLetters([
    { state: "read", body: "<p>An opened body</p>" },
    { state: "sealed", body: "<p>A sealed body</p>" },
  ]);
  const { documents } = await renderApp({ device, url: "/settings" });

  await pressControl(ROW_TITLE);

  await waitFor(() => expect(documents.sharedFiles).toHaveLength(1));
  expect(documents.sharedFiles).toMatchObject([
    { name: "dear-later-journal-2027-01-11.zip", mimeType: "application/zip" },
  ]);
  // The zip is uncompressed, so its bytes show its text.
  const zipText = String(Buffer.concat(documents.sharedFiles.map((file) => file.bytes)));
  expect(zipText).toContain("An opened body");
  expect(zipText).not.toContain("A sealed body");
});

test("Cancel stops the export before anything is shared", async () => {
  const device = await launchWithLetters([{ state: "read" }]);
  const { documents, fileSystem } = await renderApp({ device, url: "/settings" });
  jest
    .spyOn(fileSystem, "getAvailableBytes")
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 2_000, 1e9)));
  await pressControl(ROW_TITLE);
  expect(screen.getByRole("progressbar", { name: "Packing your journal" })).toBeOnTheScreen();

  await pressControl("Cancel");
  await advanceTimers(2_000);

  expect(await screen.findByText(/^Cancelled/)).toBeOnTheScreen();
  expect(documents.sharedFiles).toEqual([]);
});

test("says so when the journal is empty", async () => {
  await renderApp({ url: "/settings" });

  await pressControl(ROW_TITLE);

  expect(await screen.findByText(/nothing to export yet/)).toBeOnTheScreen();
});

test("reports an attachment whose file is missing", async () => {
  const device = await launchServices();
  const photo = await createMediaFile(device);
  await storeEntries(device, [{ photos: [photo] }]);
  await device.fileSystem.remove(device.fileSystem.getDocumentUri(photo.localUri));
  await renderApp({ device, url: "/settings" });

  await pressControl(ROW_TITLE);

  expect(await screen.findByText("1 attachment left out")).toBeOnTheScreen();
});
