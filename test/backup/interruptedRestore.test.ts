import { removeOrphanedMedia } from "@/services/attachments/mediaFiles";
import type { ServiceContext } from "@/services/context";
import { launchJournal } from "@/services/launch";
import { removeStaleTemporaryFiles } from "@/services/storage/temporaryFiles";

import { createFakeArchives } from "../../dev/archives.fake";
import { loadZipJs } from "../support/adapters/backup";
import {
  exportZip,
  listMediaFiles,
  listTemporaryDirectories,
  readJournal,
  restoreZip,
  seedJournal,
} from "../support/backup";
import { createSealedLetter } from "../support/builders";
import { launchServices, type TestDevice } from "../support/testDevice";

type WriteHook = () => void;

/** Launches the services with `beforeWrite` called before each file or database write. */
async function launchWithWriteHook(device: TestDevice, beforeWrite: WriteHook) {
  let isLaunched = false;
  function addHook<Arguments extends unknown[], Result>(
    write: (...parameters: Arguments) => Promise<Result>,
  ) {
    return async (...parameters: Arguments) => {
      if (isLaunched) beforeWrite();
      return write(...parameters);
    };
  }

  const { createDirectory, copyFile, moveFile, remove, openWriter } = device.fileSystem;
  const fileSystem = {
    ...device.fileSystem,
    createDirectory: addHook(createDirectory),
    copyFile: addHook(copyFile),
    moveFile: addHook(moveFile),
    remove: addHook(remove),
    openWriter: addHook(openWriter),
  };
  const { context } = await launchJournal({
    ...device,
    fileSystem,
    archives: createFakeArchives(fileSystem, loadZipJs),
    async connectSqlite() {
      const connection = await device.connectSqlite();
      return { ...connection, run: addHook(connection.run), execute: addHook(connection.execute) };
    },
  });
  isLaunched = true;
  return context;
}

async function relaunchAndCleanUp(device: TestDevice): Promise<ServiceContext> {
  const context = await launchServices(device);
  await removeOrphanedMedia(context);
  await removeStaleTemporaryFiles(context);
  return context;
}

beforeEach(() => {
  jest.spyOn(console, "error").mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test.each([
  { failure: "one failed write", isKill: false },
  { failure: "a kill", isKill: true },
])("after $failure at any write, the journal is wholly old or wholly new", async ({ isKill }) => {
  // Both journals use the same attachment ids, with different bytes.
  const source = await launchServices();
  await seedJournal(source, "new");
  await createSealedLetter(source);
  const zip = await exportZip(source);
  const newJournal = await readJournal(source);
  const outcomes = new Set<string>();

  for (let failingIndex = 0, hasFailed = true; hasFailed; failingIndex += 1) {
    const device = await launchServices();
    await seedJournal(device, "old");
    const oldJournal = await readJournal(device);
    let writeCount = 0;
    const context = await launchWithWriteHook(device, () => {
      const index = writeCount++;
      // No write succeeds after a kill, so no error handler can clean up.
      if (isKill ? index >= failingIndex : index === failingIndex) throw new Error("Write failed");
    });

    const [{ status }] = await Promise.allSettled([restoreZip(context, zip)]);

    const relaunched = await relaunchAndCleanUp(device);
    expect(await readJournal(relaunched)).toEqual(status === "fulfilled" ? newJournal : oldJournal);
    expect(await listMediaFiles(relaunched)).toHaveLength(4);
    expect(await listTemporaryDirectories(relaunched)).toEqual([]);
    hasFailed = writeCount > failingIndex;
    if (hasFailed) outcomes.add(status);
  }

  expect([...outcomes]).toEqual(["rejected", "fulfilled"]);
});
