import { randomUUID } from "node:crypto";

import type { AttachmentFile } from "@/domain/attachment";
import { addToDate } from "@/domain/dates";
import type { EntryInput } from "@/domain/entry";
import type { DraftInput } from "@/domain/letter";
import { getCurrentTime, type ServiceContext } from "@/services/context";
import { sealLetter } from "@/services/letters/sealLetter";
import { writeFileBytes } from "@/services/storage/fileContents";

export function buildDraft(overrides: Partial<DraftInput> = {}): DraftInput {
  return {
    id: randomUUID(),
    title: "A letter",
    body: "<p>Dear me</p>",
    kind: "date",
    unlockDate: null,
    unlockMood: null,
    goalText: null,
    replyToId: null,
    attachments: [],
    ...overrides,
  };
}

export function buildEntryInput(overrides: Partial<EntryInput> = {}): EntryInput {
  return {
    id: randomUUID(),
    date: "2027-01-11",
    mood: "calm",
    note: "",
    tagNames: [],
    photos: [],
    location: null,
    ...overrides,
  };
}

/** Seals a letter at the context's current time, by default until tomorrow. Returns its id. */
export async function createSealedLetter(
  context: ServiceContext,
  overrides: Partial<DraftInput> = {},
): Promise<string> {
  const unlockDate = addToDate(getCurrentTime(context).today, 1, "day");
  const draft = buildDraft({ unlockDate, ...overrides });
  await sealLetter(context, draft);
  return draft.id;
}

/** Writes a file into the media directory, as a form does before its owner is saved. */
export async function createMediaFile(
  context: ServiceContext,
  overrides: Partial<AttachmentFile> = {},
  bytes: Uint8Array = new Uint8Array([1, 2, 3]),
): Promise<AttachmentFile> {
  const id = overrides.id ?? randomUUID();
  const fileName = overrides.fileName ?? "photo.jpg";
  const file: AttachmentFile = {
    id,
    type: "photo",
    localUri: `media/${id}.${fileName.split(".").pop()}`,
    fileName,
    mimeType: "image/jpeg",
    sizeBytes: bytes.length,
    durationSec: null,
    createdAt: getCurrentTime(context).now,
    ...overrides,
  };
  context.createdMediaUris.add(file.localUri);
  await writeFileBytes(context.fileSystem, context.fileSystem.getDocumentUri(file.localUri), bytes);
  return file;
}
