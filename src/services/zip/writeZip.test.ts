import { execFileSync } from "node:child_process";
import { randomFillSync } from "node:crypto";
import { fileURLToPath } from "node:url";

import { writeZip, type ZipEntry } from "./writeZip";
import { launchServices, type TestContext } from "../../../test/support/testDevice";
import { readZipFiles } from "../../../test/support/zipFiles";
import { readFileBytes, writeFileBytes } from "../storage/fileContents";

let context: TestContext;
let zipUri: string;

beforeEach(async () => {
  context = await launchServices();
  zipUri = context.fileSystem.getCacheUri("output.zip");
});

function buildTextEntry(path: string, text: string): ZipEntry {
  return { path, getBytes: () => new TextEncoder().encode(text) };
}

async function createFileEntry(path: string, bytes: Uint8Array) {
  const fileUri = context.fileSystem.getDocumentUri(path);
  await writeFileBytes(context.fileSystem, fileUri, bytes);
  return { path, fileUri, sizeBytes: bytes.length };
}

async function readOutput(): Promise<Map<string, Buffer>> {
  return readZipFiles(await readFileBytes(context.fileSystem, zipUri));
}

test.each([0, 1, 262_144, 262_145, 700_000])("stores a file of %i bytes", async (sizeBytes) => {
  const bytes = randomFillSync(new Uint8Array(sizeBytes));

  await writeZip(context, zipUri, [await createFileEntry("media/a.bin", bytes)]);

  expect((await readOutput()).get("media/a.bin")?.equals(bytes)).toBe(true);
});

test("keeps emoji that cross chunk boundaries", async () => {
  const text = `a${"😄".repeat(200_000)}`;

  await writeZip(context, zipUri, [buildTextEntry("a.txt", text)]);

  expect((await readOutput()).get("a.txt")?.toString()).toBe(text);
});

test("matches content to paths that are numeric or not ASCII", async () => {
  const paths = ["信/é.txt", "2", "1"];

  await writeZip(
    context,
    zipUri,
    paths.map((path) => buildTextEntry(path, path)),
  );

  const files = await readOutput();
  expect(paths.map((path) => files.get(path)?.toString())).toEqual(paths);
});

test("writes a valid archive without entries", async () => {
  await writeZip(context, zipUri, []);

  expect((await readOutput()).size).toBe(0);
});

test("writes more than 65,535 entries", async () => {
  const entries = Array.from({ length: 65_540 }, (_, index) => buildTextEntry(`f${index}`, "x"));

  await writeZip(context, zipUri, entries);

  const summary = execFileSync("unzip", ["-Zt", fileURLToPath(zipUri)], { encoding: "utf8" });
  expect(summary).toMatch(/^65540 files, 65540 bytes uncompressed/);
});

test("reports progress that increases to 1", async () => {
  const fractions: number[] = [];
  const entries = [await createFileEntry("a", new Uint8Array(600_000)), buildTextEntry("b", "b")];

  await writeZip(context, zipUri, entries, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions.length).toBeGreaterThan(3);
  expect(fractions).toEqual([...fractions].sort());
  expect(fractions.at(-1)).toBe(1);
});

test("leaves no file after a cancellation", async () => {
  const controller = new AbortController();
  const entries = [await createFileEntry("a", new Uint8Array(600_000))];
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(writeZip(context, zipUri, entries, options)).rejects.toMatchObject({
    code: "CANCELLED",
  });
  expect(await context.fileSystem.getFileSize(zipUri)).toBeNull();
});

test("rejects when a file is shorter than its sizeBytes", async () => {
  const entry = { ...(await createFileEntry("a", new Uint8Array(3))), sizeBytes: 4 };

  await expect(writeZip(context, zipUri, [entry])).rejects.toMatchObject({
    code: "BACKUP_FILE_UNREADABLE",
  });
});

test("rejects a repeated path", async () => {
  const entries = [buildTextEntry("a", "1"), buildTextEntry("a", "2")];

  await expect(writeZip(context, zipUri, entries)).rejects.toThrow(RangeError);
});
