import type { TargetKind } from "@/domain/cloud/targetState";
import { runExclusiveOperation } from "@/services/backup/exclusiveOperation";
import { backUpToTarget } from "@/services/cloud/backUpToTarget";
import { connectCloudDrive, testWebDavConnection } from "@/services/cloud/connectTarget";
import { chooseEncryption } from "@/services/cloud/encryption";
import type { ServiceContext } from "@/services/context";

import { TEST_WEBDAV_LOGIN } from "../../../dev/webDav.fake";
import { createSealedLetter } from "../builders";
import { createTestDevice, launchServices, type TestDevice } from "../testDevice";

export const RECOVERY_KEY = "7K2M-9XQ4-B8TD-3HVN-5RCW-1ZPF-6GJA";

/** Connects `kind` and makes the encryption choice: plain, unless `recoveryKey` is given. */
export async function enableTarget(
  context: ServiceContext,
  kind: TargetKind,
  recoveryKey: string | null = null,
): Promise<void> {
  if (kind === "icloud") await connectCloudDrive(context);
  else await testWebDavConnection(context, TEST_WEBDAV_LOGIN);
  await chooseEncryption(context, kind, recoveryKey);
}

/** Launches a journal with one letter and an enabled target. */
export async function launchWithTarget(kind: TargetKind, recoveryKey: string | null = null) {
  const context = await launchServices();
  await createSealedLetter(context);
  await enableTarget(context, kind, recoveryKey);
  return context;
}

export function backUpNow(context: ServiceContext, kind: TargetKind): Promise<void> {
  return runExclusiveOperation(context, (operation) => backUpToTarget(context, operation, kind));
}

/** Returns a fresh install that sees the cloud drive and the WebDAV server of `device`. */
export function createNewPhone({ http, cloudDrive }: TestDevice): TestDevice {
  return { ...createTestDevice(), http, cloudDrive };
}

export function listDriveFiles({ cloudDrive }: TestDevice): string[] {
  return [...cloudDrive.directory.files.keys()];
}
