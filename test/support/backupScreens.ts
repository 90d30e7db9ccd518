import { screen, waitFor } from "expo-router/testing-library";
import fs from "node:fs";

import type { SharedFile } from "./adapters/documents";
import { advanceTimers, pressControl, typeText } from "./renderApp";
import type { TestDevice } from "./testDevice";

/** An export of `seedJournal`. jszip starts on a timer, so it cannot run while timers are fake. */
export const SEEDED_ZIP = fs.readFileSync("test/fixtures/backup-v1.zip");

/** Presses "Export to zip", and returns the file that reaches the share sheet. */
export async function exportAndShare({ documents }: TestDevice): Promise<SharedFile> {
  const index = documents.sharedFiles.length;
  await pressControl("Export to zip");
  await waitFor(() => expect(documents.sharedFiles).toHaveLength(index + 1));
  await advanceTimers();
  return documents.sharedFiles[index] as SharedFile;
}

export async function importZip(device: TestDevice, zip: Uint8Array): Promise<void> {
  await advanceTimers();
  await device.documents.queuePick("backup.zip", zip);
  await pressControl("Import from zip");
}

export async function confirmRestore(): Promise<void> {
  await typeText("Type RESTORE to confirm", "restore");
  await pressControl("Restore backup");
  await screen.findByText("Your journal is restored.");
}

export async function confirmDeleteAll(): Promise<void> {
  await typeText("Type DELETE to confirm", "delete");
  await pressControl("Delete everything");
  await screen.findByText("All data was deleted.");
}
