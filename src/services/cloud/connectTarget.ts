import { readBackupState } from "@/database/backupStateRepository";
import { SECRET_KEYS } from "@/domain/backup/secretKeys";
import { createTargetState, type TargetKind } from "@/domain/cloud/targetState";
import type { StoredVersion } from "@/domain/cloud/versions";
import {
  isSameOrigin,
  normalizeWebDavUrl,
  validateWebDavLogin,
  type WebDavLogin,
} from "@/domain/cloud/webDavLogin";
import { AppError } from "@/domain/errors";

import { createDriveTarget } from "./driveTarget";
import { recordFailureOf, resumeAutomaticBackup } from "./failures";
import { getTargetState, readWebDavPassword, updateTargetState } from "./targets";
import { probeServer } from "./webdav/probeServer";
import { createWebDavTarget } from "./webdav/webDavTarget";
import { runExclusiveOperation } from "../backup/exclusiveOperation";
import type { ServiceContext } from "../context";

// Each change is an exclusive operation, which first cancels an automatic backup that is still
// using the previous settings.

export interface Connection {
  /** The newest version that another journal left on a newly connected target. */
  restorableVersion: StoredVersion | null;
}

async function enableTarget(
  context: ServiceContext,
  kind: TargetKind,
  versions: StoredVersion[],
): Promise<Connection> {
  const { isEnabled, lastBackupAt } = await getTargetState(context, kind);
  const { journalId } = await context.database.read(readBackupState);
  const hasOwnVersion = versions.some((version) => version.journalId === journalId);
  // With another iCloud account or an emptied directory, the recorded backup is not there.
  const backupAt = hasOwnVersion ? lastBackupAt : null;
  await updateTargetState(context, kind, {
    isEnabled: true,
    lastBackupAt: backupAt,
    lastStatus: backupAt === null ? "never" : "ok",
    lastError: null,
  });
  resumeAutomaticBackup(context, kind);
  return { restorableVersion: isEnabled || hasOwnVersion ? null : (versions[0] ?? null) };
}

/** Turns the cloud drive on. Returns null when the user cancels the directory picker. */
export async function connectCloudDrive(context: ServiceContext): Promise<Connection | null> {
  const location = await context.cloudDrive.connect();
  if (!location) return null;

  return runExclusiveOperation(context, async () => {
    const directory = context.cloudDrive.openDirectory(location.directoryUri);
    const versions = await createDriveTarget(context, directory).list();
    const { directoryUri, encryption } = await getTargetState(context, "icloud");
    if (directoryUri !== location.directoryUri) {
      await updateTargetState(context, "icloud", {
        ...createTargetState("icloud"),
        ...location,
        // Declining encryption applies to one location only.
        encryption: encryption === "encrypted" ? encryption : null,
      });
    }
    return enableTarget(context, "icloud", versions);
  });
}

export function disconnectCloudDrive(context: ServiceContext): Promise<void> {
  return runExclusiveOperation(context, () =>
    updateTargetState(context, "icloud", {
      isEnabled: false,
      isWaitingForWifi: false,
      lastStatus: "never",
      lastError: null,
    }),
  );
}

async function saveWebDavLogin(context: ServiceContext, login: WebDavLogin): Promise<void> {
  const { secureStore } = context;
  const { url, username, password } = login;
  const stored = await getTargetState(context, "webdav");

  // The old password goes before the new address is stored, so that a kill in between cannot
  // leave it to be sent to another host.
  if (!isSameOrigin(url, stored.webdavUrl)) await secureStore.remove(SECRET_KEYS.webdavPassword);
  if (url !== stored.webdavUrl || username !== stored.username) {
    await updateTargetState(context, "webdav", {
      ...createTargetState("webdav"),
      webdavUrl: url,
      username,
      encryption: stored.encryption === "encrypted" ? stored.encryption : null,
    });
  }
  await secureStore.set(SECRET_KEYS.webdavPassword, password);
}

/**
 * Tests `input`, in which an empty password stands for the stored one. Success stores it and turns
 * the target on. A failure becomes the target's status, and leaves the stored login as it was.
 */
export function testWebDavConnection(
  context: ServiceContext,
  input: WebDavLogin,
): Promise<Connection> {
  return runExclusiveOperation(context, async () => {
    const { webdavUrl } = await getTargetState(context, "webdav");
    const [errorCode] = Object.values(validateWebDavLogin(input, webdavUrl));
    if (errorCode) throw new AppError(errorCode, "The WebDAV login failed validation");
    const login = {
      url: normalizeWebDavUrl(input.url),
      username: input.username.trim(),
      password: input.password || (await readWebDavPassword(context)),
    };

    const versions = await recordFailureOf(context, "webdav", async () => {
      await probeServer(context, login);
      return createWebDavTarget(context, login).list();
    });
    await saveWebDavLogin(context, login);
    return enableTarget(context, "webdav", versions);
  });
}

/** Forgets the server and its password. The backups on it and the recovery key stay. */
export function disconnectWebDav(context: ServiceContext): Promise<void> {
  return runExclusiveOperation(context, async () => {
    await context.secureStore.remove(SECRET_KEYS.webdavPassword);
    await updateTargetState(context, "webdav", createTargetState("webdav"));
  });
}
