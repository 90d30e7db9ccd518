import { screen } from "expo-router/testing-library";

import { press, typeText } from "./renderApp";
import type { TestDevice } from "./testDevice";

export async function importZip(device: TestDevice, zip: Uint8Array): Promise<void> {
  await device.documents.queuePick("backup.zip", zip);
  await press("Import from zip");
}

export async function confirmRestore(): Promise<void> {
  await typeText("Type RESTORE to confirm", "restore");
  await press("Restore backup");
  await screen.findByText("Your journal is restored.");
}

export async function confirmDeleteAll(): Promise<void> {
  await typeText("Type DELETE to confirm", "delete");
  await press("Delete everything");
  await screen.findByText("All data was deleted.");
}
