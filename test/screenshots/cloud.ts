import type { Page } from "playwright-core";

import type { Scene } from "./scene";
import { TEST_WEBDAV_LOGIN } from "../../dev/webDav.fake";
import type { TargetState } from "../../src/domain/cloud/targetState";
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

async function openEncryptionChoice({ page, openRoute }: PreviewPage): Promise<void> {
  await openRoute("/backup");
  await page.getByRole("switch", { name: "Cloud drive" }).click();
  await page.getByText("Keep your backups private").waitFor();
}

async function declineEncryption(page: Page): Promise<void> {
  await clickButton(page, "Continue without encryption");
  await clickButton(page, "Don’t encrypt");
}

async function enableEncryptedDrive(preview: PreviewPage): Promise<void> {
  const { page } = preview;
  await openEncryptionChoice(preview);
  await clickButton(page, "Encrypt backups");
  const recoveryKey = await page.getByText(/^(\w{4}-){6}\w{4}$/).innerText();
  await clickButton(page, "I’ve saved it");
  await page.getByLabel(/^Last 4 characters/).fill(recoveryKey.slice(-4));
  await clickButton(page, "Turn on encryption");
  await page.getByText(/^Handed to iCloud/).waitFor();
}

function runSql(page: Page, statement: string): Promise<unknown> {
  return page.evaluate(
    `devTools.context.database.write((sql) => sql.run(${JSON.stringify(statement)}))`,
  );
}

function patchTargetStates(page: Page, changes: Partial<TargetState>): Promise<unknown> {
  const patch = JSON.stringify(changes);
  return runSql(page, `UPDATE backup_targets SET value = json_patch(value, '${patch}')`);
}

/** Backs up to WebDAV, then fails a second backup with a wrong stored password. */
async function failWebDavBackup({ page, openRoute }: PreviewPage): Promise<void> {
  await openRoute("/backup");
  await submitWebDavForm(page, TEST_WEBDAV_LOGIN.password);
  await declineEncryption(page);
  await page.getByText(/^Last backup today/).waitFor();
  await page.evaluate(`localStorage.setItem("secure-store:webdav-password", "wrong")`);
  await clickButton(page, "Back up now to your WebDAV server");
  await clickButton(page, "OK");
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
    name: "cloud-recovery-key-check",
    async prepare(preview) {
      const { page } = preview;
      await openEncryptionChoice(preview);
      await clickButton(page, "Encrypt backups");
      await clickButton(page, "I’ve saved it");
      await page.getByLabel(/^Last 4 characters/).fill("UUUU");
      await clickButton(page, "Turn on encryption");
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
    name: "cloud-automatic-progress",
    async prepare(preview) {
      const { page } = preview;
      await openEncryptionChoice(preview);
      await page.evaluate(`devTools.context.cloudDrive.openDirectory = () => ({
        list: async () => [],
        upload: () => new Promise(() => {}),
      })`);
      await declineEncryption(page);
      await page.getByText("Uploading").waitFor();
    },
  },
  {
    name: "cloud-waiting-for-wifi",
    async prepare(preview) {
      await enableEncryptedDrive(preview);
      await patchTargetStates(preview.page, { isWaitingForWifi: true });
    },
  },
  {
    name: "cloud-directory-on-device",
    async prepare(preview) {
      await enableEncryptedDrive(preview);
      await preview.page.evaluate(`devTools.context.cloudDrive.provider = "directory"`);
      await patchTargetStates(preview.page, { isOnDevice: true });
    },
  },
  {
    name: "cloud-restore-offer",
    async prepare(preview) {
      const { page } = preview;
      await enableEncryptedDrive(preview);
      await runSql(page, "UPDATE backup_state SET journal_id = 'abcdef123456'");
      await patchTargetStates(page, { isEnabled: false });
      await page.getByRole("switch", { name: "Cloud drive", checked: false }).click();
      await page.getByText("There are backups here").waitFor();
    },
  },
  {
    name: "cloud-versions",
    async prepare(preview) {
      await enableEncryptedDrive(preview);
      await preview.advanceDays(1);
      await clickButton(preview.page, "Back up now to iCloud Drive");
      await preview.page.getByText(/It uploads in the background/).waitFor();
      await clickButton(preview.page, "Restore from iCloud Drive");
      await preview.page.getByText(/^Newest/).waitFor();
    },
  },
  {
    name: "cloud-webdav-wrong-password",
    async prepare({ page, openRoute }) {
      await openRoute("/backup");
      await submitWebDavForm(page, "wrong");
      await page.getByText(/^Authentication failed/).waitFor();
    },
  },
  { name: "cloud-webdav-failure", prepare: failWebDavBackup },
  {
    name: "cloud-failure-on-home",
    async prepare(preview) {
      await failWebDavBackup(preview);
      await preview.openRoute("/");
      await preview.page.getByRole("button", { name: "Open Backup" }).waitFor();
    },
  },
];
