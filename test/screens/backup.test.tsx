import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { SECRET_KEYS } from "@/domain/backup/secretKeys";
import { AppError, ERROR_MESSAGES } from "@/domain/errors";
import { runExclusiveOperation } from "@/services/backup/exclusiveOperation";

import {
  listTemporaryDirectories,
  readJournal,
  replaceZipFile,
  seedJournal,
} from "../support/backup";
import {
  confirmDeleteAll,
  confirmRestore,
  exportAndShare,
  importZip,
  SEEDED_ZIP,
} from "../support/backupScreens";
import {
  advanceTimers,
  pressControl,
  renderApp,
  setAppState,
  typeText,
} from "../support/renderApp";
import { launchServices } from "../support/testDevice";
import { buildZip } from "../support/zipFiles";

const RECOVERY_KEY = "7K2M-9QXA-01BC";

async function renderSeededApp(url: string) {
  const device = await launchServices();
  await seedJournal(device);
  return renderApp({ device, url });
}

describe("export", () => {
  test("is disabled for an empty journal", async () => {
    await renderApp({ url: "/backup" });

    expect(await screen.findByRole("button", { name: "Export to zip" })).toBeDisabled();
  });

  test("shares a zip named after the date and time", async () => {
    const app = await renderSeededApp("/backup");

    expect(await exportAndShare(app)).toMatchObject({
      name: "dear-later-backup-2027-01-11-1200.zip",
      mimeType: "application/zip",
    });
  });

  test("keeps only the latest shared file", async () => {
    const app = await renderSeededApp("/backup");

    await exportAndShare(app);
    await advanceTimers(1000);
    await exportAndShare(app);

    expect(await listTemporaryDirectories(app)).toHaveLength(1);
  });

  test("reports a missing attachment", async () => {
    const app = await renderSeededApp("/backup");
    await app.fileSystem.remove(app.fileSystem.getDocumentUri("media/photo-a.jpg"));

    await pressControl("Export to zip");

    expect(await screen.findByText(/^1 attachment couldn’t be found/)).toBeOnTheScreen();
  });

  test("shows progress, and shares nothing after Cancel", async () => {
    const app = await renderSeededApp("/backup");
    const { openReader } = app.fileSystem;
    jest.spyOn(app.fileSystem, "openReader").mockImplementationOnce(async (uri) => {
      await new Promise((resolve) => setTimeout(resolve, 1_000));
      return openReader(uri);
    });
    await pressControl("Export to zip");
    expect(screen.getByRole("progressbar", { name: "Packing your journal" })).toBeOnTheScreen();

    await pressControl("Cancel");
    await advanceTimers(2_000);

    expect(app.documents.sharedFiles).toEqual([]);
    expect(await listTemporaryDirectories(app)).toEqual([]);
  });
});

describe("import", () => {
  test("shows the backup's date and counts, and waits for the typed word", async () => {
    const app = await renderApp({ url: "/backup" });

    await importZip(app, SEEDED_ZIP);

    expect(await screen.findByText(/^Made on 11 January 2027 at 12:00/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Letters: 0 now, 4 in the backup")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Restore backup" })).toBeDisabled();
  });

  test("warns of a missing attachment before the confirmation", async () => {
    const zip = await replaceZipFile(SEEDED_ZIP, "media/photo-a.jpg", null);
    const app = await renderApp({ url: "/backup" });

    await importZip(app, zip);

    expect(await screen.findByText(/^1 attachment is missing/)).toBeOnTheScreen();
  });

  test("changes nothing and leaves no file after Cancel", async () => {
    const app = await renderApp({ url: "/backup" });
    await importZip(app, SEEDED_ZIP);

    await pressControl("Cancel");

    expect((await readJournal(app)).letters).toEqual([]);
    expect(await listTemporaryDirectories(app)).toEqual([]);
  });

  test("excludes an automatic backup while it waits for the confirmation", async () => {
    const app = await renderSeededApp("/backup");
    await importZip(app, SEEDED_ZIP);

    await expect(runExclusiveOperation(app, jest.fn(), { isAutomatic: true })).rejects.toThrow(
      expect.objectContaining({ code: "BACKUP_BUSY" }),
    );
  });

  test("asks for the recovery key until it fits", async () => {
    const zip = await buildZip([["backup.zip", SEEDED_ZIP]]);
    const app = await renderApp({ url: "/backup" });
    // Real key derivation runs on a thread pool, which fake timers cannot wait for.
    const { list, extract } = app.archives;
    jest
      .spyOn(app.archives, "list")
      .mockImplementation(async (uri) =>
        (await list(uri)).map((entry) => ({ ...entry, isEncrypted: entry.path === "backup.zip" })),
      );
    jest.spyOn(app.archives, "extract").mockImplementation(async (uri, directoryUri, options) => {
      if ((options?.password ?? RECOVERY_KEY) === RECOVERY_KEY) return extract(uri, directoryUri);
      throw new AppError("BACKUP_KEY_WRONG", "password was rejected");
    });
    await importZip(app, zip);

    await typeText("Recovery key", "7k2m 9qxa 01bd");
    await pressControl("Unlock backup");
    expect(await screen.findByText(ERROR_MESSAGES.BACKUP_KEY_WRONG)).toBeOnTheScreen();
    await typeText("Recovery key", "7k2m 9qxa 01bc");
    await pressControl("Unlock backup");
    await confirmRestore();

    expect((await readJournal(app)).letters).toHaveLength(4);
  });
});

describe("Delete all data", () => {
  test("waits for the typed word, and says what stays", async () => {
    await renderSeededApp("/settings");

    await pressControl("Delete all data");

    expect(screen.getByText(/Backups stored elsewhere stay.*subscription/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
  });

  test("shows a stored recovery key first", async () => {
    const app = await renderSeededApp("/settings");
    await app.secureStore.set(SECRET_KEYS.recoveryKey, RECOVERY_KEY);

    await pressControl("Delete all data");
    expect(screen.getByText(RECOVERY_KEY)).toBeOnTheScreen();
    await pressControl("I’ve saved it");
    await confirmDeleteAll();

    expect(await app.secureStore.get(SECRET_KEYS.recoveryKey)).toBeNull();
  });

  test("closes a form beneath Settings, so that it cannot save the old draft", async () => {
    const app = await renderSeededApp("/compose?id=draft");
    await typeText("Title", "Typed before the link opened");
    act(() => router.push("/settings"));
    await advanceTimers(2000);

    await pressControl("Delete all data");
    await confirmDeleteAll();
    await setAppState("background");

    expect(router.canDismiss()).toBe(false);
    expect((await readJournal(app)).letters).toEqual([]);
  });

  test("does not start above a form with unsaved changes", async () => {
    await renderSeededApp("/check-in?id=old-entry");
    await typeText("Note", "Not saved yet");
    act(() => router.push("/settings"));

    await pressControl("Delete all data");

    expect(screen.queryByLabelText("Type DELETE to confirm")).toBeNull();
    expect(screen.getByText("Close what you were writing, then try again.")).toBeOnTheScreen();
  });
});
