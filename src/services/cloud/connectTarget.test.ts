import { SECRET_KEYS } from "@/domain/backup/secretKeys";
import { AppError } from "@/domain/errors";

import { runAutomaticBackups } from "./automaticBackup";
import {
  connectCloudDrive,
  disconnectCloudDrive,
  disconnectWebDav,
  testWebDavConnection,
} from "./connectTarget";
import { getTargetState, getTargetStates } from "./targets";
import { TEST_WEBDAV_LOGIN } from "../../../dev/webDav.fake";
import {
  backUpNow,
  createNewPhone,
  launchWithTarget,
  listDriveFiles,
  RECOVERY_KEY,
} from "../../../test/support/cloud/connectedTargets";
import { launchServices } from "../../../test/support/testDevice";

const OTHER_URL = "https://other.example.test/";

describe("WebDAV", () => {
  test("a passed test turns the target on, with the password only in the secure store", async () => {
    const context = await launchServices();

    await testWebDavConnection(context, { ...TEST_WEBDAV_LOGIN, url: "dav.example.test" });

    const state = await getTargetState(context, "webdav");
    expect(state).toMatchObject({ isEnabled: true, webdavUrl: "https://dav.example.test/" });
    expect(JSON.stringify(state)).not.toContain(TEST_WEBDAV_LOGIN.password);
    expect(await context.secureStore.get(SECRET_KEYS.webdavPassword)).toBe("dear-later");
  });

  test("a passed test clears an earlier failure", async () => {
    const context = await launchServices();
    await expect(
      testWebDavConnection(context, { ...TEST_WEBDAV_LOGIN, password: "wrong" }),
    ).rejects.toMatchObject({ code: "WEBDAV_AUTHENTICATION_FAILED" });

    await testWebDavConnection(context, TEST_WEBDAV_LOGIN);

    expect(await getTargetState(context, "webdav")).toMatchObject({
      lastStatus: "never",
      lastError: null,
    });
  });

  test.each([
    { field: "password", value: "typo", code: "WEBDAV_AUTHENTICATION_FAILED" },
    { field: "url", value: OTHER_URL, code: "WEBDAV_UNREACHABLE" },
  ])("a failed test of another $field keeps the working login", async ({ field, value, code }) => {
    const context = await launchWithTarget("webdav");
    await expect(
      testWebDavConnection(context, { ...TEST_WEBDAV_LOGIN, [field]: value }),
    ).rejects.toMatchObject({ code });

    await backUpNow(context, "webdav");

    expect(await getTargetState(context, "webdav")).toMatchObject({ lastStatus: "ok" });
  });

  test("an empty password keeps the stored one and the backup history", async () => {
    const context = await launchWithTarget("webdav");
    await backUpNow(context, "webdav");
    const stateBefore = await getTargetState(context, "webdav");

    await testWebDavConnection(context, { ...TEST_WEBDAV_LOGIN, password: "" });

    expect(await getTargetState(context, "webdav")).toEqual(stateBefore);
  });

  test("never sends the stored password to another host", async () => {
    const context = await launchWithTarget("webdav");
    const request = jest.spyOn(context.http, "request");

    await expect(
      testWebDavConnection(context, { ...TEST_WEBDAV_LOGIN, url: OTHER_URL, password: "" }),
    ).rejects.toMatchObject({ code: "WEBDAV_PASSWORD_REQUIRED" });

    expect(request).not.toHaveBeenCalled();
  });

  test("clears the old password when the host changes, even if the new one is not saved", async () => {
    const context = await launchWithTarget("webdav");
    const { request } = context.http;
    jest
      .spyOn(context.http, "request")
      .mockImplementation((options) =>
        request({ ...options, url: options.url.replace(OTHER_URL, TEST_WEBDAV_LOGIN.url) }),
      );
    jest.spyOn(context.secureStore, "set").mockRejectedValueOnce(new Error("Keychain locked"));

    await expect(
      testWebDavConnection(context, { ...TEST_WEBDAV_LOGIN, url: OTHER_URL }),
    ).rejects.toThrow("Keychain locked");

    expect(await context.secureStore.get(SECRET_KEYS.webdavPassword)).toBeNull();
  });

  test.each([
    { recoveryKey: null, encryption: null },
    { recoveryKey: RECOVERY_KEY, encryption: "encrypted" },
  ])("a new address with key $recoveryKey has encryption $encryption", async (testCase) => {
    const context = await launchWithTarget("webdav", testCase.recoveryKey);

    await testWebDavConnection(context, { ...TEST_WEBDAV_LOGIN, url: "dav.example.test/shared" });

    expect((await getTargetState(context, "webdav")).encryption).toBe(testCase.encryption);
  });

  test("disconnecting removes the password and keeps the recovery key", async () => {
    const context = await launchWithTarget("webdav", RECOVERY_KEY);

    await disconnectWebDav(context);

    expect(await context.secureStore.get(SECRET_KEYS.webdavPassword)).toBeNull();
    expect(await context.secureStore.get(SECRET_KEYS.recoveryKey)).toBe(RECOVERY_KEY);
  });

  test("a backup reports a password that is no longer stored", async () => {
    const context = await launchWithTarget("webdav");
    await context.secureStore.remove(SECRET_KEYS.webdavPassword);

    await expect(backUpNow(context, "webdav")).rejects.toMatchObject({
      code: "WEBDAV_PASSWORD_UNAVAILABLE",
    });
  });
});

describe("cloud drive", () => {
  test("offers the newest version of another journal", async () => {
    const oldPhone = await launchWithTarget("icloud");
    await backUpNow(oldPhone, "icloud");

    const connection = await connectCloudDrive(await launchServices(createNewPhone(oldPhone)));

    expect(connection?.restorableVersion?.name).toBe(listDriveFiles(oldPhone)[0]);
  });

  test("offers no restore when it is turned off and on again", async () => {
    const context = await launchWithTarget("icloud");
    await backUpNow(context, "icloud");
    await disconnectCloudDrive(context);

    expect(await connectCloudDrive(context)).toEqual({ restorableVersion: null });
  });

  test("backs up an unchanged journal after it reconnects to an emptied drive", async () => {
    const context = await launchWithTarget("icloud");
    await backUpNow(context, "icloud");
    await disconnectCloudDrive(context);
    context.cloudDrive.directory.files.clear();

    await connectCloudDrive(context);
    await runAutomaticBackups(context);

    expect(listDriveFiles(context)).toHaveLength(1);
  });

  test("changes nothing when the picker is cancelled", async () => {
    const context = await launchWithTarget("icloud");
    const statesBefore = await getTargetStates(context);
    jest.spyOn(context.cloudDrive, "connect").mockResolvedValue(null);

    await connectCloudDrive(context);

    expect(await getTargetStates(context)).toEqual(statesBefore);
  });

  test("stays off when the drive cannot be listed", async () => {
    const context = await launchServices();
    context.cloudDrive.directory.failures.set("list", new AppError("ICLOUD_FAILED", "readdir"));

    await expect(connectCloudDrive(context)).rejects.toMatchObject({ code: "ICLOUD_FAILED" });

    expect((await getTargetState(context, "icloud")).isEnabled).toBe(false);
  });
});
