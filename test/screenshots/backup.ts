import type { Scene } from "./scene";
import type { PreviewPage } from "../browser/support/previewPage";

async function importFile({ openRoute, page }: PreviewPage, path: string): Promise<void> {
  await openRoute("/backup");
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Import from zip" }).click();
  await (await chooser).setFiles(path);
}

async function startDeleteAll({ openRoute, page }: PreviewPage): Promise<void> {
  await openRoute("/settings");
  await page.getByRole("button", { name: "Delete all data" }).click();
}

export const backupScenes: Scene[] = [
  { name: "backup", prepare: ({ openRoute }) => openRoute("/backup") },
  { name: "backup-empty", hasSampleData: false, prepare: ({ openRoute }) => openRoute("/backup") },
  {
    name: "backup-progress",
    async prepare({ openRoute, page }) {
      await openRoute("/backup");
      // Each file then takes a second to read, as a video would.
      await page.evaluate(`{
        const { arrayBuffer } = Blob.prototype;
        Blob.prototype.arrayBuffer = function () {
          return new Promise((resolve) => setTimeout(resolve, 1000)).then(() => arrayBuffer.call(this));
        };
      }`);
      await page.getByRole("button", { name: "Export to zip" }).click();
      await page.getByText(/^\d+%$/).waitFor();
    },
  },
  {
    name: "restore-confirmation",
    async prepare(preview) {
      await importFile(preview, "test/fixtures/backup-v1.zip");
      await preview.page.getByText("Restore this backup?").waitFor();
    },
  },
  {
    name: "restore-wrong-key",
    async prepare(preview) {
      const { page } = preview;
      await importFile(preview, "test/fixtures/backup-v1-encrypted.zip");
      await page
        .getByLabel("Recovery key", { exact: true })
        .fill("7K2M-9QXA-01BC-DEFG-HJKM-NPQR-STVV");
      await page.getByRole("button", { name: "Unlock backup" }).click();
      await page.getByText(/doesn’t open this backup/).waitFor();
    },
  },
  {
    name: "restore-refused",
    async prepare(preview) {
      await importFile(preview, "test/fixtures/journal-v1.json");
      await preview.page.getByText("Nothing was restored").waitFor();
    },
  },
  { name: "delete-all", prepare: startDeleteAll },
  {
    name: "delete-all-recovery-key",
    async prepare(preview) {
      await preview.page.evaluate(
        `localStorage.setItem("secure-store:recovery-key", "7K2M-9QXA-01BC-DEFG-HJKM-NPQR-STVW")`,
      );
      await startDeleteAll(preview);
    },
  },
];
