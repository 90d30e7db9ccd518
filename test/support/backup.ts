import { createHash } from "node:crypto";

import { createBackupArchive } from "@/services/backup/createBackupArchive";
import type { ExtractBackupOptions } from "@/services/backup/extractBackup";
import { prepareRestore } from "@/services/backup/prepareRestore";
import type { ServiceContext } from "@/services/context";
import { saveEntry } from "@/services/entries/saveEntry";
import { saveDraft } from "@/services/letters/drafts";
import { openLetter } from "@/services/letters/readLetters";
import { completeGoal } from "@/services/letters/unlockLetters";
import { getSettings, updateSettings } from "@/services/settings/settings";
import { readFileBytes, writeFileBytes } from "@/services/storage/fileContents";

import { buildDraft, buildEntryInput, createMediaFile, createSealedLetter } from "./builders";
import { buildZip, readZipFiles } from "./zipFiles";

export function buildBytes(byteCount: number, seed: string): Uint8Array {
  return new Uint8Array(createHash("shake128", { outputLength: byteCount }).update(seed).digest());
}

/**
 * Stores a letter in each state, a reply, two entries with tags, four attachments and settings.
 * The ids are fixed; `variant` changes the text and the media bytes.
 */
export async function seedJournal(context: ServiceContext, variant = "first"): Promise<void> {
  const createFile = (id: string, overrides = {}) =>
    createMediaFile(context, { id, ...overrides }, buildBytes(300, `${variant} ${id}`));
  const recording = { type: "audio", fileName: "声.m4a", mimeType: "audio/mp4", durationSec: 1.5 };

  for (const id of ["read", "unlocked"]) {
    await createSealedLetter(context, { id, kind: "event", goalText: "Run 10 km", title: id });
    await completeGoal(context, id);
  }
  await openLetter(context, "read");
  await createSealedLetter(context, {
    id: "sealed",
    title: `Sealed ${variant} 💌`,
    body: "<p>Dear <strong>me</strong>, 你好 &amp; مرحبا 😄</p>",
    unlockDate: "2057-01-11",
    attachments: [await createFile("recording", recording), await createFile("letter-photo")],
  });
  await saveDraft(context, buildDraft({ id: "draft", title: "", replyToId: "read" }));
  await saveEntry(
    context,
    buildEntryInput({
      id: "entry-with-photos",
      note: `Line "one"\nline ${variant} 🌱`,
      tagNames: ["Walk", "Café"],
      photos: [await createFile("photo-b"), await createFile("photo-a")],
      location: { latitude: 0, longitude: -122.419416 },
    }),
  );
  await saveEntry(
    context,
    buildEntryInput({ id: "old-entry", date: "1936-02-29", mood: "sad", tagNames: ["Café"] }),
  );
  await updateSettings(context, { lettersView: "list", reminderTime: "07:30" });
}

async function hashMedia({ fileSystem }: ServiceContext, localUri: string) {
  const uri = fileSystem.getDocumentUri(localUri);
  if ((await fileSystem.getFileSize(uri)) === null) return null;
  return createHash("sha256")
    .update(await readFileBytes(fileSystem, uri))
    .digest("hex");
}

/** Reads every record and hashes every media file, without the queries that a backup uses. */
export async function readJournal(context: ServiceContext) {
  const selectAll = <Row = Record<string, unknown>>(statement: string) =>
    context.database.read((sql) => sql.getAll<Row>(statement));
  const attachments = await selectAll<{ id: string; local_uri: string; position: number }>(
    "SELECT * FROM attachments ORDER BY owner_id, position",
  );
  return {
    letters: await selectAll("SELECT * FROM letters ORDER BY id"),
    letterCounts: await selectAll("SELECT * FROM letter_counts WHERE letter_count <> 0"),
    entries: await selectAll("SELECT * FROM entries ORDER BY id"),
    eventTags: await selectAll("SELECT id, name, name_key FROM event_tags ORDER BY id"),
    entryTags: await selectAll("SELECT * FROM entry_tags ORDER BY entry_id, position"),
    // A restore may rename a file and renumber the positions. The bytes and the order remain.
    attachments: await Promise.all(
      attachments.map(async ({ local_uri, position, ...row }) => ({
        ...row,
        sha256: await hashMedia(context, local_uri),
      })),
    ),
    settings: await getSettings(context),
  };
}

export function listMediaFiles({ fileSystem }: ServiceContext): Promise<string[]> {
  return fileSystem.listDirectory(fileSystem.getDocumentUri("media"));
}

export function listTemporaryDirectories({ fileSystem }: ServiceContext): Promise<string[]> {
  return fileSystem.listDirectory(fileSystem.getCacheUri("temporary"));
}

export async function exportZip(context: ServiceContext): Promise<Uint8Array> {
  const uri = context.fileSystem.getCacheUri("exported.zip");
  await createBackupArchive(context, uri);
  return readFileBytes(context.fileSystem, uri);
}

export async function prepareZip(
  context: ServiceContext,
  bytes: Uint8Array,
  options?: ExtractBackupOptions,
) {
  const uri = context.fileSystem.getCacheUri("imported.zip");
  await writeFileBytes(context.fileSystem, uri, bytes);
  return prepareRestore(context, uri, options);
}

export async function restoreZip(...parameters: Parameters<typeof prepareZip>): Promise<void> {
  await (await prepareZip(...parameters)).commit();
}

type JsonRecord = Record<string, unknown>;

export interface DataJson extends JsonRecord {
  letters: JsonRecord[];
  entries: JsonRecord[];
  eventTags: JsonRecord[];
  attachments: JsonRecord[];
  settings: JsonRecord;
}

export async function readDataJson(zip: Uint8Array): Promise<DataJson> {
  return JSON.parse(String((await readZipFiles(zip)).get("data.json")));
}

/** Returns a valid zip in which `path` has `content`, or is removed if `content` is null. */
export async function replaceZipFile(
  zip: Uint8Array,
  path: string,
  content: string | Uint8Array | null,
): Promise<Uint8Array> {
  const files = await readZipFiles(zip);
  if (content === null) files.delete(path);
  else files.set(path, Buffer.from(content));
  return buildZip(files);
}

export async function editDataJson(zip: Uint8Array, edit: (data: DataJson) => unknown) {
  const data = await readDataJson(zip);
  edit(data);
  return replaceZipFile(zip, "data.json", JSON.stringify(data));
}

export function encryptZip(zip: Uint8Array, password: string): Promise<Uint8Array> {
  return buildZip([["backup.zip", zip]], { password, encryptionStrength: 3 });
}
