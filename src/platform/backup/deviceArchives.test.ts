import { File } from "expo-file-system";
import * as zipArchive from "react-native-zip-archive";

import { deviceArchives } from "./deviceArchives";

jest.mock("react-native-zip-archive", () => ({
  ...jest.requireActual("react-native-zip-archive"),
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  unzipWithPassword: jest.fn(),
  zipWithPassword: jest.fn(),
}));

const mockDeleteFile = jest.fn();
const mockListDirectory = jest.fn((): unknown[] => []);
jest.mock("expo-file-system", () => ({
  File: class {
    exists = true;
    delete = mockDeleteFile;
  },
  Directory: class {
    exists = true;
    list = mockListDirectory;
  },
}));

const native = jest.mocked(zipArchive);
const removeSubscription = jest.fn();
const createNativeError = (code: string) => Object.assign(new Error("Native failure"), { code });

beforeEach(() => {
  jest.clearAllMocks();
  native.subscribe.mockReturnValue({ remove: removeSubscription });
});

test("passes paths without the scheme and percent escapes", async () => {
  await deviceArchives.extract("file:///cache/My%20backup%25.zip", "file:///cache/staging");

  expect(native.unzip).toHaveBeenCalledWith("/cache/My backup%.zip", "/cache/staging", {});
});

test("passes the password and the signal", async () => {
  const { signal } = new AbortController();

  await deviceArchives.extract("file:///a.zip", "file:///b", { password: "KEY", signal });

  expect(native.unzipWithPassword).toHaveBeenCalledWith("/a.zip", "/b", "KEY", { signal });
});

test("encrypts with AES-256 into a new file", async () => {
  await deviceArchives.encrypt("file:///a.zip", "file:///b.zip", "KEY");

  expect(mockDeleteFile).toHaveBeenCalled();
  expect(native.zipWithPassword).toHaveBeenCalledWith(["/a.zip"], "/b.zip", "KEY", {
    encryptionMethod: "AES-256",
    compressionLevel: 0,
  });
});

test("lists files, and a directory only if it has content", async () => {
  const fields = { compressedSize: 0, isEncrypted: false };
  native.listContents.mockResolvedValueOnce([
    { ...fields, path: "media/", size: 0, isDirectory: true },
    { ...fields, path: "media/damaged.jpg", size: 3, isDirectory: true },
    { ...fields, path: "data.json", size: 2, isDirectory: false },
  ]);

  expect(await deviceArchives.list("file:///a.zip")).toEqual([
    { path: "media/damaged.jpg", sizeBytes: 3, isEncrypted: false },
    { path: "data.json", sizeBytes: 2, isEncrypted: false },
  ]);
});

// iOS reports an archive without a central directory as a missing file.
test.each(["ERR_FILE_NOT_FOUND", "ERR_CORRUPT_ARCHIVE", "ERR_UNZIP"])(
  "maps %s from a listing to BACKUP_TRUNCATED",
  async (nativeCode) => {
    native.listContents.mockRejectedValueOnce(createNativeError(nativeCode));

    await expect(deviceArchives.list("file:///a.zip")).rejects.toMatchObject({
      code: "BACKUP_TRUNCATED",
    });
  },
);

test.each([
  ["ERR_WRONG_PASSWORD", "BACKUP_KEY_WRONG"],
  ["ERR_CANCELLED", "CANCELLED"],
  ["ERR_CORRUPT_ARCHIVE", "BACKUP_CORRUPT"],
  ["ERR_UNSAFE_PATH", "BACKUP_CORRUPT"],
  ["ERR_UNZIP", "BACKUP_CORRUPT"],
])("maps %s from an extraction to %s", async (nativeCode, code) => {
  native.unzip.mockRejectedValueOnce(createNativeError(nativeCode));

  await expect(deviceArchives.extract("file:///a.zip", "file:///b")).rejects.toMatchObject({
    code,
  });
});

test("maps ERR_WRONG_PASSWORD to BACKUP_CORRUPT once an output file exists", async () => {
  native.unzipWithPassword.mockRejectedValueOnce(createNativeError("ERR_WRONG_PASSWORD"));
  mockListDirectory.mockReturnValueOnce([new File("file:///b/backup.zip")]);

  await expect(
    deviceArchives.extract("file:///a.zip", "file:///b", { password: "KEY" }),
  ).rejects.toMatchObject({ code: "BACKUP_CORRUPT" });
});

test("maps ERR_ZIP to BACKUP_ENCRYPTION_FAILED", async () => {
  native.zipWithPassword.mockRejectedValueOnce(createNativeError("ERR_ZIP"));

  await expect(deviceArchives.encrypt("file:///a", "file:///b", "KEY")).rejects.toMatchObject({
    code: "BACKUP_ENCRYPTION_FAILED",
  });
});

test("forwards progress events until the task ends", async () => {
  const onProgress = jest.fn();
  native.unzip.mockImplementationOnce(async () => {
    native.subscribe.mock.lastCall?.[0]({ progress: 0.5, filePath: "data.json" });
    return "/b";
  });

  await deviceArchives.extract("file:///a.zip", "file:///b", { onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.5);
  expect(removeSubscription).toHaveBeenCalled();
});
