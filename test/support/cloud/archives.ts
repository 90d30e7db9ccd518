import { randomBytes, randomUUID } from "node:crypto";

import { formatVersionName, type VersionDetails } from "@/domain/cloud/versions";
import type { BackupTarget, BackupVersion } from "@/services/backup/backupTarget";
import type { ServiceContext } from "@/services/context";
import { readFileBytes, writeFileBytes } from "@/services/storage/fileContents";

export function buildVersionName(overrides: Partial<VersionDetails> = {}): string {
  return formatVersionName({
    createdAt: "2027-01-11T12:00:00.000Z",
    journalId: "a1b2c3d4e5f6",
    sizeBytes: 3,
    isEncrypted: false,
    ...overrides,
  });
}

/** Writes a local file of random bytes, and returns it with the name that a backup would give it. */
export async function createRandomArchive(
  { fileSystem }: ServiceContext,
  { sizeBytes = 1_000, createdAt = "2027-01-11T12:00:00.000Z" } = {},
) {
  // The space checks that no path is left percent-encoded.
  const uri = fileSystem.getCacheUri(`test archives/${randomUUID()}.zip`);
  const bytes = randomBytes(sizeBytes);
  await writeFileBytes(fileSystem, uri, bytes);
  return { uri, bytes, sizeBytes, createdAt, name: buildVersionName({ sizeBytes, createdAt }) };
}

export async function downloadBytes(
  { fileSystem }: ServiceContext,
  target: BackupTarget,
  version: BackupVersion,
): Promise<Buffer> {
  const uri = fileSystem.getCacheUri(`test downloads/${randomUUID()}.zip`);
  await target.get(version, uri);
  return Buffer.from(await readFileBytes(fileSystem, uri));
}
