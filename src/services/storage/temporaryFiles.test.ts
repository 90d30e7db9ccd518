import { writeFileBytes } from "./fileContents";
import { createTemporaryDirectory, removeStaleTemporaryFiles } from "./temporaryFiles";
import { launchServices } from "../../../test/support/testDevice";

async function createTemporaryFile(context) {
  const uri = (await createTemporaryDirectory(context)).getFileUri("file.txt");
  await writeFileBytes(context.fileSystem, uri, new Uint8Array(3));
  return uri;
}

test("removes a temporary file of an earlier launch", async () => {
  const device = await launchServices();
  const uri = await createTemporaryFile(device);

  await removeStaleTemporaryFiles(await launchServices(device));

  expect(await device.fileSystem.getFileSize(uri)).toBeNull();
});

test("keeps a temporary file of the current launch", async () => {
  const context = await launchServices();
  const uri = await createTemporaryFile(context);

  await removeStaleTemporaryFiles(context);

  expect(await context.fileSystem.getFileSize(uri)).toBe(3);
});
