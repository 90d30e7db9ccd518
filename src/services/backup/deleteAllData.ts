import { deleteConfiguration, deleteJournalRecords } from "@/database/backupRecordRepository";
import { regenerateJournalId } from "@/database/backupStateRepository";
import { readSettings, writeSettings } from "@/database/preferenceRepository";
import { MEDIA_DIRECTORY } from "@/domain/attachment";
import { SECRET_KEYS } from "@/domain/backup/secretKeys";
import { AppError } from "@/domain/errors";
import { DEFAULT_SETTINGS } from "@/domain/settings";

import type { Operation } from "./exclusiveOperation";
import { removePickerFiles } from "../attachments/pickerFiles";
import type { ServiceContext } from "../context";
import { reconcileNotifications } from "../notifications/reconcileNotifications";
import { removeAllTemporaryFiles } from "../storage/temporaryFiles";

/**
 * Removes the records, media, temporary files, notifications, backup targets and secrets, and
 * resets the settings. The app lock stays, so that a journal restored afterwards is not exposed.
 * Rejects with `DELETE_INCOMPLETE` when the records are gone but something else remains.
 */
export async function deleteAllData(context: ServiceContext, operation: Operation): Promise<void> {
  const { database, fileSystem, notifications, secureStore } = context;
  const { onProgress } = operation.startStep("deleting");

  await database.write(async (sql) => {
    const { appLockOn } = await readSettings(sql);
    await deleteJournalRecords(sql);
    await deleteConfiguration(sql);
    await writeSettings(sql, { ...DEFAULT_SETTINGS, appLockOn });
    await regenerateJournalId(sql);
  });
  onProgress?.(0.5);

  const results = await Promise.allSettled([
    ...Object.values(SECRET_KEYS).map((key) => secureStore.remove(key)),
    fileSystem.remove(fileSystem.getDocumentUri(MEDIA_DIRECTORY)),
    removeAllTemporaryFiles(context),
    removePickerFiles(context),
    reconcileNotifications(context),
    notifications.dismissDelivered(),
    database.truncateLog(),
  ]);
  const failure = results.find((result) => result.status === "rejected");
  if (failure) {
    throw new AppError("DELETE_INCOMPLETE", "A removal after the commit failed", {
      cause: failure.reason,
    });
  }
  onProgress?.(1);
}
