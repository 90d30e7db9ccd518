import { pathToFileURL } from "node:url";

import { SECRET_KEYS } from "@/domain/backup/secretKeys";

import { runExclusiveOperation } from "./exclusiveOperation";
import { restoreBackup, type RestorePrompts } from "./restoreBackup";
import { listTemporaryDirectories } from "../../../test/support/backup";
import { launchServices, type TestContext } from "../../../test/support/testDevice";

const FIXTURE_URI = pathToFileURL("test/fixtures/backup-v1-encrypted.zip").href;
const FIXTURE_KEY = "7K2M-9QXA-01BC-DEFG-HJKM-NPQR-STVW";

let context: TestContext;

beforeEach(async () => {
  context = await launchServices();
});

function restoreFixture(overrides: Partial<RestorePrompts> = {}): Promise<boolean> {
  const prompts = {
    requestRecoveryKey: async () => FIXTURE_KEY.toLowerCase(),
    confirmRestore: async () => true,
    ...overrides,
  };
  const fetchArchive = (uri: string) => context.fileSystem.copyFile(FIXTURE_URI, uri);
  return runExclusiveOperation(context, (operation) =>
    restoreBackup(context, operation, fetchArchive, prompts),
  );
}

test("asks again after a wrong key", async () => {
  const requestRecoveryKey = jest.fn().mockResolvedValueOnce("AAAA").mockResolvedValue(FIXTURE_KEY);

  expect(await restoreFixture({ requestRecoveryKey })).toBe(true);
  expect(requestRecoveryKey.mock.calls).toEqual([[undefined], ["AAAA"]]);
});

test("leaves no file when the key prompt is cancelled", async () => {
  expect(await restoreFixture({ requestRecoveryKey: async () => null })).toBe(false);
  expect(await listTemporaryDirectories(context)).toEqual([]);
});

test("stores the typed key on a phone without one", async () => {
  await restoreFixture();

  expect(await context.secureStore.get(SECRET_KEYS.recoveryKey)).toBe(FIXTURE_KEY);
});

test("does not replace a stored key", async () => {
  await context.secureStore.set(SECRET_KEYS.recoveryKey, "AAAA-BBBB");

  await restoreFixture();

  expect(await context.secureStore.get(SECRET_KEYS.recoveryKey)).toBe("AAAA-BBBB");
});

test("stores no key when the restore is declined", async () => {
  await restoreFixture({ confirmRestore: async () => false });

  expect(await context.secureStore.get(SECRET_KEYS.recoveryKey)).toBeNull();
});
