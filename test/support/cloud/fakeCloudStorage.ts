import fs from "node:fs";

/** The iCloud container behind the fake. `remoteFiles` exist in iCloud and are not downloaded. */
export const iCloudContainer = {
  isSignedIn: true,
  isSyncStalled: false,
  localFiles: new Map<string, Buffer>(),
  remoteFiles: new Map<string, Buffer>(),
};

export function resetICloudContainer(): void {
  Object.assign(iCloudContainer, { isSignedIn: true, isSyncStalled: false });
  localFiles.clear();
  remoteFiles.clear();
}

const { localFiles, remoteFiles } = iCloudContainer;

function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

function readLocalFile(name: string): Buffer {
  const bytes = localFiles.get(name);
  if (!bytes) throw createNativeError("ERR_FILE_NOT_FOUND");
  return bytes;
}

const getPlaceholderName = (name: string) => `.${name}.icloud`;
const hasDocumentsDirectory = () => localFiles.size + remoteFiles.size > 0;

export const CloudStorageScope = { Documents: "documents" };

/** Follows react-native-cloud-storage's Swift source. Local paths are plain paths, not URIs. */
export const CloudStorage = {
  isCloudAvailable: async () => iCloudContainer.isSignedIn,
  exists: async (path: string) => (path === "/" ? hasDocumentsDirectory() : localFiles.has(path)),
  stat: async (name: string) => ({ size: readLocalFile(name).length }),
  async readdir() {
    if (!hasDocumentsDirectory()) throw createNativeError("ERR_READ_ERROR");
    return [...localFiles.keys(), ...[...remoteFiles.keys()].map(getPlaceholderName)];
  },
  async triggerSync(name: string) {
    const bytes = remoteFiles.get(name);
    if (!bytes) throw createNativeError("ERR_FILE_NOT_DOWNLOADABLE");
    if (iCloudContainer.isSyncStalled) return;
    setTimeout(() => {
      remoteFiles.delete(name);
      localFiles.set(name, bytes);
    });
  },
  async uploadFile(name: string, localPath: string) {
    localFiles.set(name, fs.readFileSync(localPath));
  },
  async downloadFile(name: string, localPath: string) {
    fs.writeFileSync(localPath, readLocalFile(name), { flag: "wx" });
  },
  async unlink(path: string) {
    const remoteName = [...remoteFiles.keys()].find((name) => getPlaceholderName(name) === path);
    const isDeleted = remoteName ? remoteFiles.delete(remoteName) : localFiles.delete(path);
    if (!isDeleted) throw createNativeError("ERR_DELETE_ERROR");
  },
};
