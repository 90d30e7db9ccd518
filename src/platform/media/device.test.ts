import { ImageManipulator } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Asset, requestPermissionsAsync } from "expo-media-library";

import { createMediaAdapters } from "./device";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const { media } = createMediaAdapters();
const library = launchImageLibraryAsync as jest.Mock;
const camera = launchCameraAsync as jest.Mock;
const cameraPermission = requestCameraPermissionsAsync as jest.Mock;
const libraryPermission = requestPermissionsAsync as jest.Mock;
const createAsset = Asset.create as jest.Mock;

afterEach(() => jest.resetAllMocks());

describe("pickers", () => {
  test("return nothing on cancellation", async () => {
    library.mockResolvedValue({ canceled: true, assets: null });

    expect(await media.pickPhotos("library", 9)).toEqual([]);
    expect(await media.pickVideo("library")).toBeNull();
  });

  test.each([
    [4, true],
    [1, false],
  ])("limit the selection to %i, without a permission", async (maxCount, isMultiple) => {
    library.mockResolvedValue({ assets: [] });

    await media.pickPhotos("library", maxCount);

    expect(library).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit: maxCount, allowsMultipleSelection: isMultiple }),
    );
    expect(libraryPermission).not.toHaveBeenCalled();
  });

  test("mark the content URI of an unknown Android type as an original", async () => {
    library.mockResolvedValue({
      assets: [{ uri: "file:///cache/a.jpg" }, { uri: "content://media/7", type: null }],
    });

    expect(await media.pickPhotos("library", 9)).toMatchObject([
      { isCopy: true },
      { isCopy: false },
    ]);
  });

  test("convert a video's duration to seconds", async () => {
    library.mockResolvedValue({ assets: [{ uri: "file:///cache/a.mov", duration: 12_500 }] });

    expect(await media.pickVideo("library")).toMatchObject({ durationSec: 12.5 });
  });

  test("accept a video without a name, type or duration", async () => {
    library.mockResolvedValue({ assets: [{ uri: "file:///cache/a.mov", fileName: null }] });

    expect(await media.pickVideo("library")).toMatchObject({
      name: null,
      mimeType: null,
      durationSec: null,
    });
  });

  test("report an asset that cannot be downloaded", async () => {
    library.mockRejectedValue(new Error("Cannot load representation"));

    await expect(media.pickVideo("library")).rejects.toMatchObject({
      code: "ATTACHMENT_UNREADABLE",
    });
  });
});

describe("camera", () => {
  test("limits a video to 60 seconds, so that it fits in 200 MB", async () => {
    cameraPermission.mockResolvedValue({ granted: true });
    camera.mockResolvedValue({ canceled: true, assets: null });

    await media.pickVideo("camera");

    expect(camera).toHaveBeenCalledWith(expect.objectContaining({ videoMaxDuration: 60 }));
  });

  test("does not open when the permission is denied", async () => {
    cameraPermission.mockResolvedValue({ granted: false, status: "denied" });

    await expect(media.pickPhotos("camera", 1)).rejects.toMatchObject({ code: "CAMERA_DENIED" });
    expect(camera).not.toHaveBeenCalled();
  });

  test.each([
    ["ERR_USER_REJECTED_PERMISSIONS", "CAMERA_DENIED"],
    ["ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", "CAMERA_UNAVAILABLE"],
  ])("maps %s to %s", async (nativeCode, code) => {
    cameraPermission.mockResolvedValue({ granted: true });
    camera.mockRejectedValue({ code: nativeCode });

    await expect(media.pickVideo("camera")).rejects.toMatchObject({ code });
  });
});

describe("encodePhoto", () => {
  function mockManipulator(width: number, height: number) {
    const saveAsync = jest.fn(async () => ({ uri: "file:///cache/encoded.jpg" }));
    const release = jest.fn();
    const resize = jest.fn().mockReturnThis();
    const renderAsync = async () => ({ width, height, saveAsync, release });
    (ImageManipulator.manipulate as jest.Mock).mockReturnValue({ resize, renderAsync, release });
    return { resize, saveAsync, release };
  }

  test("scales the upright image to 2560 px on its long edge", async () => {
    const { resize } = mockManipulator(3024, 4032);

    await media.encodePhoto("file:///cache/a.heic");

    expect(resize).toHaveBeenCalledWith({ width: 1920, height: 2560 });
  });

  test("re-encodes a small JPEG too, which drops its GPS metadata", async () => {
    const { saveAsync } = mockManipulator(640, 480);

    expect(await media.encodePhoto("file:///cache/a.jpg")).toBe("file:///cache/encoded.jpg");
    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
  });

  test("releases the context and both bitmaps when saving fails", async () => {
    const { saveAsync, release } = mockManipulator(640, 480);
    saveAsync.mockRejectedValue(new Error("ENOSPC"));

    await expect(media.encodePhoto("file:///cache/a.jpg")).rejects.toThrow();
    expect(release).toHaveBeenCalledTimes(3);
  });
});

describe("saveToLibrary", () => {
  test.each(["all", "limited", "none"])(
    "saves with add-only permission and accessPrivileges %s",
    async (accessPrivileges) => {
      libraryPermission.mockResolvedValue({ granted: true, accessPrivileges });
      createAsset.mockResolvedValue({});

      await media.saveToLibrary("file:///media/a.jpg");

      expect(libraryPermission).toHaveBeenCalledWith(true, []);
      expect(createAsset).toHaveBeenCalledWith("file:///media/a.jpg");
    },
  );

  test("reports a denied permission", async () => {
    libraryPermission.mockResolvedValue({ granted: false, status: "denied" });

    await expect(media.saveToLibrary("file:///media/a.jpg")).rejects.toMatchObject({
      code: "PHOTO_LIBRARY_DENIED",
    });
  });

  test("reports a format that the library rejects", async () => {
    libraryPermission.mockResolvedValue({ granted: true });
    createAsset.mockRejectedValue(new Error("unknown media type"));

    await expect(media.saveToLibrary("file:///media/a.mkv")).rejects.toMatchObject({
      code: "PHOTO_LIBRARY_SAVE_FAILED",
    });
  });
});
