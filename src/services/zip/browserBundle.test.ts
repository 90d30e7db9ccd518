import { buildSync } from "esbuild";
import vm from "node:vm";

import { buildBytes } from "../../../test/support/backup";
import { launchServices } from "../../../test/support/testDevice";
import { readZipFiles } from "../../../test/support/zipFiles";
import { readFileBytes, writeFileBytes } from "../storage/fileContents";

test("streams through jszip's browser bundle in a runtime without Node's Buffer", async () => {
  // Like Metro, this build follows the "browser" field and resolves "buffer" to the npm package.
  const { outputFiles, metafile } = buildSync({
    entryPoints: ["src/services/zip/writeZip.ts"],
    bundle: true,
    platform: "browser",
    globalName: "zipModule",
    metafile: true,
    write: false,
  });
  const sandbox = vm.createContext({ setTimeout, setImmediate, performance, Uint8Array });
  vm.runInContext(outputFiles[0]?.text ?? "", sandbox);
  const context = await launchServices();
  const { fileSystem } = context;
  const bytes = buildBytes(600_000, "video");
  const fileUri = fileSystem.getCacheUri("video.mp4");
  const zipUri = fileSystem.getCacheUri("output.zip");
  await writeFileBytes(fileSystem, fileUri, bytes);

  await sandbox.zipModule.writeZip(context, zipUri, [{ path: "a", fileUri, sizeBytes: 600_000 }]);

  expect(Object.keys(metafile.inputs)).toContainEqual(expect.stringMatching(/jszip\.min\.js$/));
  const files = await readZipFiles(await readFileBytes(fileSystem, zipUri));
  expect(files.get("a")?.equals(bytes)).toBe(true);
});
