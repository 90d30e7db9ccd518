import fs from "node:fs";
import type { Page } from "playwright-core";

import { openPreview } from "./support/openPreview";
import { readDataJson } from "../support/backup";
import { readZipFiles } from "../support/zipFiles";

const getButton = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

async function downloadZip(page: Page): Promise<Buffer> {
  const download = page.waitForEvent("download");
  await getButton(page, "Export to zip").click();
  return fs.readFileSync(await (await download).path());
}

async function chooseZip(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, "Import from zip").click();
  await (await chooser).setFiles({ name: "backup.zip", mimeType: "application/zip", buffer });
}

async function confirmRestore(page: Page): Promise<void> {
  await page.getByLabel("Type RESTORE to confirm").fill("restore");
  await getButton(page, "Restore backup").click();
  await page.getByText("Your journal is restored.").waitFor();
}

async function readContents(zip: Buffer) {
  const media = await readZipFiles(zip);
  media.delete("data.json");
  const hexMedia = [...media].map(([path, bytes]) => [path, bytes.toString("hex")]);
  return { ...(await readDataJson(zip)), exportedAt: null, hexMedia };
}

test("a downloaded zip restores everything after Delete all data", async () => {
  const { page, errors, openRoute, loadSampleData } = await openPreview();
  await loadSampleData();
  await openRoute("/backup");
  const zip = await downloadZip(page);

  await openRoute("/settings");
  await getButton(page, "Delete all data").click();
  await page.getByLabel("Type DELETE to confirm").fill("delete");
  await getButton(page, "Delete everything").click();
  await page.getByText("All data was deleted.").waitFor();
  await openRoute("/backup");
  await page.getByText("Nothing to export yet").waitFor();
  await chooseZip(page, zip);
  await confirmRestore(page);
  await openRoute("/backup");

  const expected = await readContents(zip);
  expect(expected.hexMedia).not.toEqual([]);
  expect(await readContents(await downloadZip(page))).toEqual(expected);
  expect(errors).toEqual([]);
});

test("an encrypted backup restores with its typed recovery key", async () => {
  const { page, openRoute } = await openPreview();
  await openRoute("/backup");

  await chooseZip(page, fs.readFileSync("test/fixtures/backup-v1-encrypted.zip"));
  await page.getByLabel("Recovery key", { exact: true }).fill("7k2m 9qxa 01bc defg hjkm npqr stvw");
  await getButton(page, "Unlock backup").click();
  await confirmRestore(page);

  expect(await page.getByLabel("4 letters").isVisible()).toBe(true);
});
