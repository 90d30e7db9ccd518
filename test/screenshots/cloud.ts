import type { Page } from "playwright-core";

import type { Scene } from "./scene";
import { TEST_WEBDAV_LOGIN } from "../../dev/webDav.fake";
import type { PreviewPage } from "../browser/support/previewPage";

const clickButton = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true }).click();

async function submitWebDavForm(page: Page, password: string): Promise<void> {
  await clickButton(page, "WebDAV server");
  await page.getByLabel("Server URL").fill(TEST_WEBDAV_LOGIN.url);
  await page.getByLabel("Username").fill(TEST_WEBDAV_LOGIN.username);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await clickButton(page, "Test connection");
}

async function openEncryptionChoice({ page, goto }: PreviewPage): Promise<void> {
  await goto("/backup");
  await page.getByRole("switch", { name: "Cloud drive" }).click();
  await page.getByText("Keep your backups private").waitFor();
}

async function enableEncryptedDrive(preview: PreviewPage): Promise<void> {
  const { page } = preview;
  await openEncryptionChoice(preview);
  await clickButton(page, "Encrypt backups");
  const recoveryKey = await page.getByText(/^(\w{4}-){6}\w{4}$/).innerText();
  await clickButton(page, "I've saved it");
  await page.getByLabel(/^Last 4 characters/).fill(recoveryKey.slice(-4));
  await clickButton(page, "Turn on encryption");
  await page.getByText(/^Handed to iCloud/).waitFor();
}

export const cloudScenes: Scene[] = [
  { name: "cloud-encryption-choice", prepare: openEncryptionChoice },
  {
    name: "cloud-recovery-key",
    async prepare(preview) {
      await openEncryptionChoice(preview);
      await clickButton(preview.page, "Encrypt backups");
    },
  },
  {
    name: "cloud-decline-encryption",
    async prepare(preview) {
      await openEncryptionChoice(preview);
      await clickButton(preview.page, "Continue without encryption");
    },
  },
  { name: "cloud-drive-on", prepare: enableEncryptedDrive },
  {
    name: "cloud-versions",
    async prepare(preview) {
      await enableEncryptedDrive(preview);
      await preview.advanceDays(1);
      await clickButton(preview.page, "Back up now to iCloud Drive");
      await preview.page.getByText("Backup saved to iCloud Drive.").waitFor();
      await clickButton(preview.page, "Restore from iCloud Drive");
      await preview.page.getByText(/^Newest/).waitFor();
    },
  },
  {
    name: "cloud-webdav-wrong-password",
    async prepare({ page, goto }) {
      await goto("/backup");
      await submitWebDavForm(page, "wrong");
      await page.getByText(/^Authentication failed/).waitFor();
    },
  },
  {
    name: "cloud-webdav-failure",
    async prepare({ page, goto }) {
      await goto("/backup");
      await submitWebDavForm(page, TEST_WEBDAV_LOGIN.password);
      await page.getByText("Keep your backups private").waitFor();
      await clickButton(page, "Close");
      await submitWebDavForm(page, "wrong");
      await page.getByText("The last attempt failed").waitFor();
      await clickButton(page, "Close");
    },
  },
];
