import { z } from "zod";

import { backupSettingsSchema, DATA_FILE_NAME, SCHEMA_VERSION, type BackupData } from "./format";
import {
  attachmentSchema,
  entrySchema,
  eventTagSchema,
  instantSchema,
  letterSchema,
} from "./recordSchemas";
import { getTagKey } from "../entry";
import { AppError } from "../errors";

const versionSchema = z.object({ schemaVersion: z.int().positive() });

const documentSchema = z.object({
  exportedAt: instantSchema,
  letters: z.array(z.unknown()),
  entries: z.array(z.unknown()),
  eventTags: z.array(z.unknown()),
  attachments: z.array(z.unknown()),
  settings: backupSettingsSchema.prefault({}),
});

function createCorruptError(problem: string): AppError {
  return new AppError("BACKUP_CORRUPT", `${DATA_FILE_NAME} ${problem}`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the user's text.
    throw createCorruptError("is not valid JSON");
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldPath = [path, ...(result.error.issues[0]?.path ?? [])].join(".");
  throw createCorruptError(`has an invalid value at ${fieldPath}`);
}

function toUniqueSet(values: string[], field: string): Set<string> {
  const uniqueValues = new Set(values);
  if (uniqueValues.size < values.length) throw createCorruptError(`repeats a value of ${field}`);
  return uniqueValues;
}

function assertReferences({ letters, entries, eventTags, attachments }: BackupData): void {
  const getIds = (records: { id: string }[]) => records.map((record) => record.id);
  const ownerIds = {
    letter: toUniqueSet(getIds(letters), "letters[].id"),
    entry: toUniqueSet(getIds(entries), "entries[].id"),
  };
  const tagIds = toUniqueSet(getIds(eventTags), "eventTags[].id");
  const tagKeys = eventTags.map((tag) => getTagKey(tag.name));
  const localUris = attachments.map((attachment) => attachment.localUri);
  toUniqueSet(tagKeys, "eventTags[].name");
  toUniqueSet(getIds(attachments), "attachments[].id");
  toUniqueSet(localUris, "attachments[].localUri");

  if (letters.some(({ replyToId }) => replyToId !== null && !ownerIds.letter.has(replyToId))) {
    throw createCorruptError("has an unknown id in letters[].replyToId");
  }
  if (entries.some(({ eventTagIds }) => eventTagIds.some((id) => !tagIds.has(id)))) {
    throw createCorruptError("has an unknown id in entries[].eventTagIds");
  }
  if (attachments.some(({ ownerType, ownerId }) => !ownerIds[ownerType].has(ownerId))) {
    throw createCorruptError("has an unknown id in attachments[].ownerId");
  }
}

/**
 * Validates the text of data.json, fills in the optional fields and sanitises each letter's body.
 * `onRecord` is awaited after each record, with the completed fraction, so the caller can yield.
 * Rejects with `BACKUP_TOO_NEW` or `BACKUP_CORRUPT`.
 */
export async function parseBackupData(
  text: string,
  onRecord?: (fraction: number) => Promise<void>,
): Promise<BackupData> {
  const json = parseJson(text);
  const { schemaVersion } = parseValue(versionSchema, json, "$");
  if (schemaVersion > SCHEMA_VERSION) {
    throw new AppError(
      "BACKUP_TOO_NEW",
      `schemaVersion ${schemaVersion} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`,
    );
  }

  const { exportedAt, settings, ...collections } = parseValue(documentSchema, json, "$");
  const totalCount = Object.values(collections).reduce((sum, values) => sum + values.length, 0);
  let parsedCount = 0;

  async function parseRecords<Value>(name: keyof typeof collections, schema: z.ZodType<Value>) {
    const records: Value[] = [];
    for (const value of collections[name]) {
      records.push(parseValue(schema, value, `$.${name}[${records.length}]`));
      parsedCount += 1;
      await onRecord?.(parsedCount / totalCount);
    }
    return records;
  }

  const data = {
    exportedAt,
    settings,
    letters: await parseRecords("letters", letterSchema),
    entries: await parseRecords("entries", entrySchema),
    eventTags: await parseRecords("eventTags", eventTagSchema),
    attachments: await parseRecords("attachments", attachmentSchema),
  };
  assertReferences(data);
  return data;
}
