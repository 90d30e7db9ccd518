import type { Operation } from "../backup/exclusiveOperation";
import { createLocalZipTarget } from "../backup/localZipTarget";
import { getCurrentTime, type ServiceContext } from "../context";
import { writeReadableExport, type ReadableExport } from "./writeReadableExport";

/** Writes the readable export and opens the share sheet with it. */
export async function shareReadableExport(
  context: ServiceContext,
  operation: Operation,
  uses24HourClock: boolean,
): Promise<ReadableExport> {
  const zipUri = operation.directory.getFileUri("journal.zip");
  const options = { ...operation.startStep("archiving"), uses24HourClock };
  const readableExport = await writeReadableExport(context, zipUri, options);

  const name = `dear-later-journal-${getCurrentTime(context).today}.zip`;
  await operation.waitForUser(() => createLocalZipTarget(context).put(zipUri, name));
  return readableExport;
}
