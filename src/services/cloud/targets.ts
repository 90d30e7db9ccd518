import { readTargetState, writeTargetState } from "@/database/backupTargetRepository";
import { SECRET_KEYS } from "@/domain/backup/secretKeys";
import type { TargetKind, TargetState } from "@/domain/cloud/targetState";
import { AppError } from "@/domain/errors";

import type { CloudTarget } from "./cloudTarget";
import { createDriveTarget } from "./driveTarget";
import type { ServiceContext } from "../context";
import { createWebDavTarget } from "./webdav/webDavTarget";

export function getTargetState(context: ServiceContext, kind: TargetKind): Promise<TargetState> {
  return context.database.read((sql) => readTargetState(sql, kind));
}

export function getTargetStates(context: ServiceContext): Promise<Record<TargetKind, TargetState>> {
  return context.database.read(async (sql) => ({
    icloud: await readTargetState(sql, "icloud"),
    webdav: await readTargetState(sql, "webdav"),
  }));
}

export function updateTargetState(
  context: ServiceContext,
  kind: TargetKind,
  changes: Partial<TargetState>,
): Promise<void> {
  return context.database.write(async (sql) =>
    writeTargetState(sql, { ...(await readTargetState(sql, kind)), ...changes }),
  );
}

export async function readWebDavPassword({ secureStore }: ServiceContext): Promise<string> {
  const password = await secureStore.get(SECRET_KEYS.webdavPassword).catch((cause: unknown) => {
    throw new AppError("WEBDAV_PASSWORD_UNAVAILABLE", "secureStore.get failed", { cause });
  });
  if (!password) throw new AppError("WEBDAV_PASSWORD_UNAVAILABLE", "No password is stored");
  return password;
}

/** Rejects with `TARGET_NOT_CONNECTED` unless the target is enabled. */
export async function openTarget(context: ServiceContext, kind: TargetKind): Promise<CloudTarget> {
  const { isEnabled, directoryUri, webdavUrl, username } = await getTargetState(context, kind);
  if (isEnabled && kind === "icloud") {
    return createDriveTarget(context, context.cloudDrive.openDirectory(directoryUri));
  }
  if (isEnabled && webdavUrl !== null && username !== null) {
    const password = await readWebDavPassword(context);
    return createWebDavTarget(context, { url: webdavUrl, username, password });
  }
  throw new AppError("TARGET_NOT_CONNECTED", `Target ${kind} is not enabled`);
}
