import groupBy from "lodash/groupBy";
import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";
import uniqBy from "lodash/uniqBy";

import type { Instant } from "../dates";

export const RETAINED_VERSION_COUNT = 5;

const FILE_NAME =
  /^(dear-later_(\d{8}T\d{6}Z)_([\w-]+?)_(\d+)(_encrypted)?\.zip)(\.\d{3,})?(\.tmp)?$/;
const COMPACT_TIME = /(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z/;

export interface VersionDetails {
  createdAt: Instant;
  journalId: string;
  sizeBytes: number;
  isEncrypted: boolean;
}

interface ListedFile {
  name: string;
  sizeBytes: number | null;
}

interface NamedVersion extends VersionDetails {
  /** The file name of the whole archive. */
  name: string;
}

export interface StoredVersion extends NamedVersion {
  /** The archive, or its parts in order, and any temporary file. */
  fileNames: string[];
  isComplete: boolean;
}

/**
 * The name holds the size because a cloud drive cannot rename a file: only a size that differs
 * from the name shows that a copy was interrupted.
 */
export function formatVersionName(details: VersionDetails): string {
  const { createdAt, journalId, sizeBytes, isEncrypted } = details;
  const time = createdAt.replace(/[-:]|\.\d+/g, "");
  return `dear-later_${time}_${journalId}_${sizeBytes}${isEncrypted ? "_encrypted" : ""}.zip`;
}

/** Returns a name that none of `versions` has, moving the time on by seconds if it must. */
export function createVersionName(details: VersionDetails, versions: StoredVersion[]): string {
  const name = formatVersionName(details);
  if (!versions.some((version) => version.name === name)) return name;
  const createdAt = new Date(Date.parse(details.createdAt) + 1_000).toISOString();
  return createVersionName({ ...details, createdAt }, versions);
}

export function formatPartName(versionName: string, partIndex: number): string {
  return `${versionName}.${String(partIndex + 1).padStart(3, "0")}`;
}

function parseFileName(fileName: string): NamedVersion | null {
  const [, name, time, journalId, size, encryptedSuffix] = FILE_NAME.exec(fileName) ?? [];
  if (!name || !time || !journalId) return null;
  const createdAt = time.replace(COMPACT_TIME, "$1-$2-$3T$4:$5:$6.000Z");
  if (Number.isNaN(Date.parse(createdAt))) return null;
  return { name, createdAt, journalId, sizeBytes: Number(size), isEncrypted: !!encryptedSuffix };
}

function buildVersion(version: NamedVersion, files: ListedFile[]): StoredVersion {
  // A user who joined the parts on the server leaves the whole archive beside them.
  const wholeFile = files.find(({ name }) => name === version.name);
  const ownFiles = wholeFile
    ? [wholeFile]
    : orderBy(files, ({ name }) => Number.parseInt(name.slice(version.name.length + 1), 10));
  const hasEveryName =
    wholeFile !== undefined ||
    ownFiles.every(({ name }, index) => name === formatPartName(version.name, index));
  const hasEveryByte =
    ownFiles.some(({ sizeBytes }) => sizeBytes === null) ||
    sumBy(ownFiles, ({ sizeBytes }) => sizeBytes ?? 0) === version.sizeBytes;
  const fileNames = ownFiles.map(({ name }) => name);
  return { ...version, fileNames, isComplete: hasEveryName && hasEveryByte };
}

/** Groups a directory listing into versions, newest first. Other files are ignored. */
export function groupIntoVersions(files: ListedFile[]): StoredVersion[] {
  const groups = groupBy(files, ({ name }) => parseFileName(name)?.name ?? "");
  const versions = Object.entries(groups).flatMap(([name, versionFiles]) => {
    const version = parseFileName(name);
    return version ? [buildVersion(version, versionFiles)] : [];
  });
  return orderBy(versions, "createdAt", "desc");
}

/** Returns the uploads of `journalId` that stopped before their first file got its final name. */
export function selectAbandonedUploads(versions: StoredVersion[], journalId: string) {
  return versions.filter(({ name, fileNames, ...version }) => {
    const isCommitted = fileNames.includes(name) || fileNames.includes(formatPartName(name, 0));
    return version.journalId === journalId && !isCommitted;
  });
}

function selectFirstOfEachYear(versions: StoredVersion[]): StoredVersion[] {
  return uniqBy(orderBy(versions, "createdAt"), ({ createdAt }) => createdAt.slice(0, 4));
}

/**
 * Returns the versions of `journalId` that are incomplete or past the retained count after one more
 * upload. `earlierVersions` is the listing from before that upload, so the new version stays even
 * when a clock that went back makes it the oldest.
 *
 * A cloud drive lists a file before it has left the phone, and with a full account it never does.
 * Without `isUploadConfirmed`, the first version of each year therefore stays as well.
 */
export function selectExpiredVersions(
  earlierVersions: StoredVersion[],
  journalId: string,
  { isUploadConfirmed }: { isUploadConfirmed: boolean },
): StoredVersion[] {
  const ownVersions = earlierVersions.filter((version) => version.journalId === journalId);
  const completeVersions = ownVersions.filter(({ isComplete }) => isComplete);
  const retainedVersions = [
    ...completeVersions.slice(0, RETAINED_VERSION_COUNT - 1),
    ...(isUploadConfirmed ? [] : selectFirstOfEachYear(completeVersions)),
  ];
  return ownVersions.filter((version) => !retainedVersions.includes(version));
}
