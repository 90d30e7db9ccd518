import { screen } from "expo-router/testing-library";

import { SECRET_KEYS } from "@/domain/backup/secretKeys";
import { AppError, ERROR_MESSAGES } from "@/domain/errors";
import { getTargetState, updateTargetState } from "@/services/cloud/targets";

import { TEST_WEBDAV_LOGIN } from "../../dev/webDav.fake";
import { readJournal, seedJournal } from "../support/backup";
import { confirmRestore } from "../support/backupScreens";
import { createSealedLetter } from "../support/builders";
import {
  createNewPhone,
  launchWithTarget,
  listDriveFiles,
  RECOVERY_KEY,
} from "../support/cloud/connectedTargets";
import {
  advanceTimers,
  pressControl,
  renderApp,
  setAppState,
  typeText,
} from "../support/renderApp";
import { launchServices, type TestDevice } from "../support/testDevice";

const KEY_PATTERN = /^(\w{4}-){6}\w{4}$/;
const ENDING_LABEL = "Last 4 characters of your key";
const SIGNED_OUT = new AppError("ICLOUD_SIGNED_OUT", "isCloudAvailable returned false");

const renderBackupScreen = (device: TestDevice) => renderApp({ device, url: "/backup" });

async function renderWithLetter() {
  const device = await launchServices();
  await createSealedLetter(device);
  return renderBackupScreen(device);
}

async function connectWebDav(): Promise<void> {
  await pressControl("WebDAV server");
  await typeText("Server URL", TEST_WEBDAV_LOGIN.url);
  await typeText("Username", TEST_WEBDAV_LOGIN.username);
  await typeText("Password", TEST_WEBDAV_LOGIN.password);
  await pressControl("Test connection");
}

/** Chooses encryption and reads the key from the screen, as a user does. */
async function saveRecoveryKey(): Promise<string> {
  await pressControl("Encrypt backups");
  const recoveryKey = String((await screen.findByText(KEY_PATTERN)).props.children);
  await pressControl("I’ve saved it");
  return recoveryKey;
}

test("an encrypted WebDAV backup restores on a new phone with the saved key", async () => {
  const device = await launchServices();
  await seedJournal(device);
  const oldPhone = await renderBackupScreen(device);
  await connectWebDav();
  const recoveryKey = await saveRecoveryKey();
  await typeText(ENDING_LABEL, recoveryKey.slice(-4).toLowerCase());
  await pressControl("Turn on encryption");
  await screen.findByText("Last backup today at 12:00", {}, { timeout: 60_000 });
  const journal = await readJournal(oldPhone);
  oldPhone.unmount();

  const newPhone = await renderBackupScreen(createNewPhone(device));
  await connectWebDav();
  await pressControl("Choose one to restore");
  await pressControl("11 Jan 2027, 12:00");
  await typeText("Recovery key", recoveryKey.toLowerCase().replaceAll("-", " "));
  await pressControl("Unlock backup");
  await confirmRestore();

  expect(await readJournal(newPhone)).toEqual(journal);
});

describe("encryption", () => {
  test("uploads nothing when the choice is closed", async () => {
    const app = await renderWithLetter();
    await pressControl("Cloud drive", "switch");

    await pressControl("Close");
    await advanceTimers(60_000);

    expect(screen.getByText("Choose this to start backing up")).toBeOnTheScreen();
    expect(listDriveFiles(app)).toEqual([]);
  });

  test("declining names who can read the backups, then backs up", async () => {
    await renderWithLetter();
    await pressControl("Cloud drive", "switch");

    await pressControl("Continue without encryption");
    expect(screen.getByText(/^Apple, and anyone who can sign in/)).toBeOnTheScreen();
    await pressControl("Don’t encrypt");

    expect(await screen.findByText("Handed to iCloud today at 12:00")).toBeOnTheScreen();
  });

  test("stores no key until the user shows that they saved it", async () => {
    const app = await renderWithLetter();
    await pressControl("Cloud drive", "switch");
    await saveRecoveryKey();

    await typeText(ENDING_LABEL, "????");
    await pressControl("Turn on encryption");

    expect(screen.getByText(/^That doesn’t match/)).toBeOnTheScreen();
    expect(await app.secureStore.get(SECRET_KEYS.recoveryKey)).toBeNull();
  });

  test("shows the key again, and shares a copy", async () => {
    const app = await renderBackupScreen(await launchWithTarget("icloud", RECOVERY_KEY));

    await pressControl("Encryption");
    await pressControl("Save a copy");

    expect(screen.getByText(RECOVERY_KEY)).toBeOnTheScreen();
    expect(Buffer.from(app.documents.sharedFiles[0]?.bytes ?? []).toString()).toContain(
      RECOVERY_KEY,
    );
  });

  test("reuses the stored key for a second target", async () => {
    await renderBackupScreen(await launchWithTarget("icloud", RECOVERY_KEY));

    await connectWebDav();

    expect(await saveRecoveryKey()).toBe(RECOVERY_KEY);
  });

  test("offers a new key when the stored one is lost", async () => {
    const device = await launchWithTarget("icloud", RECOVERY_KEY);
    await device.secureStore.remove(SECRET_KEYS.recoveryKey);
    await renderBackupScreen(device);

    await pressControl("Encryption");

    expect(screen.getByText(/^The key on this phone can’t be read/)).toBeOnTheScreen();
  });
});

describe("targets", () => {
  test("the cloud drive stays off for a signed-out account", async () => {
    const device = await launchServices();
    jest.spyOn(device.cloudDrive, "connect").mockRejectedValue(SIGNED_OUT);
    await renderBackupScreen(device);

    await pressControl("Cloud drive", "switch");

    expect(await screen.findByText(ERROR_MESSAGES.ICLOUD_SIGNED_OUT)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Cloud drive" })).not.toBeChecked();
  });

  test("Back up now uploads a version", async () => {
    const app = await renderBackupScreen(await launchWithTarget("icloud"));

    await pressControl("Back up now to iCloud Drive");

    expect(await screen.findByText(/It uploads in the background/)).toBeOnTheScreen();
    expect(listDriveFiles(app)).toHaveLength(1);
  });

  test("the summary gives the time of the newest backup", async () => {
    const device = await launchWithTarget("webdav");
    await updateTargetState(device, "webdav", { lastBackupAt: "2027-01-11T09:41:00.000Z" });

    await renderBackupScreen(device);

    expect(await screen.findByText("Newest backup: today at 09:41.")).toBeOnTheScreen();
  });

  test("a failure is shown above the summary, with its target and reason", async () => {
    const device = await launchWithTarget("webdav");
    await updateTargetState(device, "webdav", {
      lastStatus: "failed",
      lastError: "WEBDAV_OFFLINE",
    });

    await renderBackupScreen(device);

    const texts = await screen.findAllByText(/^(Couldn’t back up|You’re offline|Letters outlast)/);
    expect(texts.map((text) => text.props.children)).toEqual([
      "Couldn’t back up to your WebDAV server",
      ERROR_MESSAGES.WEBDAV_OFFLINE,
      "Letters outlast phones",
    ]);
  });

  test("the version list shows a failure, and loads again on request", async () => {
    const device = await launchWithTarget("icloud");
    await renderBackupScreen(device);
    jest.spyOn(device.cloudDrive.directory, "list").mockRejectedValueOnce(SIGNED_OUT);

    await pressControl("Restore from iCloud Drive");
    expect(await screen.findByText(ERROR_MESSAGES.ICLOUD_SIGNED_OUT)).toBeOnTheScreen();
    await pressControl("Try again");

    expect(await screen.findByText("No backups here yet")).toBeOnTheScreen();
  });

  test.each([
    [{ isWaitingForWifi: true }, "Waiting for Wi-Fi"],
    [{ isOnDevice: true }, "This folder is on your phone"],
    [{ missingMediaCount: 2 }, /^2 attachments couldn’t be found/],
  ])("explains the state %j", async (changes, text) => {
    const device = await launchWithTarget("icloud");
    await updateTargetState(device, "icloud", changes);

    await renderBackupScreen(device);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test("the WebDAV form shows each field's error and sends nothing", async () => {
    const app = await renderWithLetter();
    const request = jest.spyOn(app.http, "request");
    await pressControl("WebDAV server");
    await typeText("Server URL", "http://dav.example.test");

    await pressControl("Test connection");

    expect(screen.getByText(ERROR_MESSAGES.WEBDAV_URL_INSECURE)).toBeOnTheScreen();
    expect(screen.getByText(ERROR_MESSAGES.WEBDAV_USERNAME_REQUIRED)).toBeOnTheScreen();
    expect(screen.getByText(ERROR_MESSAGES.WEBDAV_PASSWORD_REQUIRED)).toBeOnTheScreen();
    expect(request).not.toHaveBeenCalled();
  });

  test("the WebDAV form keeps typed text when it is closed", async () => {
    await renderWithLetter();
    await pressControl("WebDAV server");
    await typeText("Server URL", "dav.example.test");

    await pressControl("Close");
    await advanceTimers(1_000);
    await pressControl("WebDAV server");

    expect(screen.getByLabelText("Server URL")).toHaveDisplayValue("dav.example.test");
  });

  test("Remove server forgets the server after a confirmation", async () => {
    const app = await renderBackupScreen(await launchWithTarget("webdav"));
    await pressControl("WebDAV server");

    await pressControl("Remove server");
    await pressControl("Remove");

    expect(await getTargetState(app, "webdav")).toMatchObject({
      isEnabled: false,
      webdavUrl: null,
    });
  });
});

describe("automatic backup", () => {
  test("runs after launch without a dialog", async () => {
    const app = await renderApp({ device: await launchWithTarget("icloud") });
    const { upload } = app.cloudDrive.directory;
    jest.spyOn(app.cloudDrive.directory, "upload").mockImplementationOnce(async (fileUri) => {
      await new Promise((resolve) => setTimeout(resolve, 60_000));
      return upload(fileUri);
    });

    await advanceTimers(10_000);
    expect(app.keepAwake.isActive).toBe(true);
    expect(screen.queryByText("Uploading")).toBeNull();

    await advanceTimers(60_000);
    expect(listDriveFiles(app)).toHaveLength(1);
  });

  test("waits for the foreground", async () => {
    const app = await renderApp({ device: await launchWithTarget("icloud") });

    await setAppState("background");
    await advanceTimers(60_000);
    expect(listDriveFiles(app)).toEqual([]);

    await setAppState("active");
    await advanceTimers(10_000);
    expect(listDriveFiles(app)).toHaveLength(1);
  });

  test("a failure shows on Home until the next launch's retry succeeds", async () => {
    const device = await launchWithTarget("icloud");
    jest.spyOn(device.cloudDrive.directory, "list").mockRejectedValueOnce(SIGNED_OUT);
    const firstLaunch = await renderApp({ device });
    await advanceTimers(60_000);
    expect(screen.getByText("Couldn’t back up to iCloud Drive")).toBeOnTheScreen();
    firstLaunch.unmount();

    await renderApp({ device });
    await advanceTimers(10_000);

    expect(screen.queryByText("Couldn’t back up to iCloud Drive")).toBeNull();
    expect(listDriveFiles(device)).toHaveLength(1);
  });
});
